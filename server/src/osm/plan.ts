// Decides which features become launches.
import { AMENITIES, type LaunchForm, type Point, type WaterType } from '@paddling/contract';

import { OperatorError } from '../failures';
import { pointOf, type OsmFeature } from './file';
import { describe, isClosedToPaddlers, isLaunch, nameOf, type Description } from './tags';

export type OsmLaunch = LaunchForm & { osmId: string };
export type Plan = {
  launches: OsmLaunch[];
  /** In the file but not to be shown, so an earlier import of them is withdrawn. */
  droppedIds: string[];
  skipped: { notLaunches: number; closed: number; duplicates: number; withoutPosition: number };
};

type Candidate = Point & Description & { osmId: string };

const SAME_RAMP_M = 25;
const METRES_PER_DEGREE = 111_195;

// Flat metres are exact enough between points this close.
function metresApart(one: Point, other: Point): number {
  const east = (one.lon - other.lon) * Math.cos((one.lat * Math.PI) / 180);
  return Math.hypot(one.lat - other.lat, east) * METRES_PER_DEGREE;
}

/** A ramp is often mapped twice, as a node and as a way. Nodes go first, so the file's order changes nothing. */
function mergeNeighbours(candidates: Candidate[]): Candidate[] {
  // At 0.001° a square is wider than SAME_RAMP_M up to 77° north, so a match is always in the next square at most.
  const squares = new Map<string, Candidate[]>();
  const squareOf = ({ lat, lon }: Point, north = 0, east = 0): string =>
    `${Math.floor(lat * 1000) + north} ${Math.floor(lon * 1000) + east}`;
  const steps = [-1, 0, 1];

  for (const candidate of candidates.toSorted((one, other) => (one.osmId < other.osmId ? -1 : 1))) {
    const twin = steps
      .flatMap((north) => steps.flatMap((east) => squares.get(squareOf(candidate, north, east)) ?? []))
      .find((kept) => metresApart(kept, candidate) <= SAME_RAMP_M);
    if (twin) {
      twin.name ??= candidate.name;
      twin.waterType ??= candidate.waterType;
      twin.putIn ||= candidate.putIn;
      twin.takeOut ||= candidate.takeOut;
      twin.amenities = AMENITIES.filter((each) => twin.amenities.includes(each) || candidate.amenities.includes(each));
    } else {
      squares.set(squareOf(candidate), [...(squares.get(squareOf(candidate)) ?? []), candidate]);
    }
  }
  return [...squares.values()].flat();
}

export function planImport(features: OsmFeature[], waterType: WaterType): Plan {
  const skipped = { notLaunches: 0, closed: 0, duplicates: 0, withoutPosition: 0 };
  const candidates = new Map<string, Candidate>();
  const seenIds = new Set<string>();

  for (const feature of features) {
    const { osmId, tags, number } = feature;
    if (osmId) seenIds.add(osmId);
    if (!isLaunch(tags)) {
      skipped.notLaunches += 1;
    } else if (!osmId) {
      throw new OperatorError(`Feature ${number} has no OpenStreetMap ID. With osmium, export with "-a type,id".`);
    } else if (isClosedToPaddlers(tags)) {
      skipped.closed += 1;
    } else if (candidates.has(osmId)) {
      skipped.duplicates += 1;
    } else {
      const point = pointOf(feature);
      if (point) {
        candidates.set(osmId, { osmId, ...point, ...describe(tags) });
      } else {
        skipped.withoutPosition += 1;
        // An export that left out the geometry says nothing against a launch that was imported before.
        seenIds.delete(osmId);
      }
    }
  }
  if (features.length > 0 && skipped.notLaunches === features.length) {
    throw new OperatorError('No feature is tagged as a launch. Tags such as leisure=slipway must be plain properties.');
  }

  const launches = mergeNeighbours([...candidates.values()]).map((launch) => ({
    osmId: launch.osmId,
    lat: launch.lat,
    lon: launch.lon,
    name: nameOf(launch),
    amenities: launch.amenities,
    waterType: launch.waterType ?? waterType,
    notes: '',
  }));
  skipped.duplicates += candidates.size - launches.length;
  for (const { osmId } of launches) seenIds.delete(osmId);
  return { launches, droppedIds: [...seenIds], skipped };
}
