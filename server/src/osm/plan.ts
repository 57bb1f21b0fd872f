// Decides which features become launches.
import type { LaunchForm, WaterType } from '@paddling/contract';

import { OperatorError } from '../failures';
import { shapeOf, type OsmFeature, type Shape } from './file';
import { dropCopiesOfClosed, mergeCopies, type Candidate } from './neighbors';
import { describe, isClosedToPaddlers, isLaunch, isTaggedPublic, nameOf } from './tags';

export type OsmLaunch = LaunchForm & { osmId: string };
export type Plan = {
  launches: OsmLaunch[];
  /** In the file but not to be shown, so an earlier import of them is withdrawn. */
  droppedIds: string[];
  skipped: { notLaunches: number; closed: number; duplicates: number; withoutPosition: number };
};

export function planImport(features: OsmFeature[], waterType: WaterType): Plan {
  const skipped = { notLaunches: 0, closed: 0, duplicates: 0, withoutPosition: 0 };
  const candidates = new Map<string, Candidate>();
  const closed: Shape[] = [];
  const seenIds = new Set<string>();

  for (const feature of features) {
    const { osmId, tags, number } = feature;
    if (osmId) seenIds.add(osmId);
    if (!isLaunch(tags)) {
      skipped.notLaunches += 1;
      continue;
    }
    if (!osmId) {
      throw new OperatorError(`Feature ${number} has no OpenStreetMap ID. With osmium, export with "-a type,id".`);
    }
    const shape = shapeOf(feature);
    if (isClosedToPaddlers(tags)) {
      skipped.closed += 1;
      if (shape) closed.push(shape);
    } else if (candidates.has(osmId)) {
      skipped.duplicates += 1;
    } else if (shape) {
      candidates.set(osmId, { osmId, ...shape, ...describe(tags), isTaggedPublic: isTaggedPublic(tags) });
    } else {
      skipped.withoutPosition += 1;
      // A missing geometry is no reason to withdraw a launch that was imported before.
      seenIds.delete(osmId);
    }
  }
  if (features.length > 0 && skipped.notLaunches === features.length) {
    throw new OperatorError('No feature is tagged as a launch. Tags such as leisure=slipway must be plain properties.');
  }

  const open = dropCopiesOfClosed([...candidates.values()], closed);
  const launches = mergeCopies(open).map((launch) => ({
    osmId: launch.osmId,
    lat: launch.lat,
    lon: launch.lon,
    name: nameOf(launch),
    amenities: launch.amenities,
    waterType: launch.waterType ?? waterType,
    notes: '',
  }));
  skipped.closed += candidates.size - open.length;
  skipped.duplicates += open.length - launches.length;
  for (const { osmId } of launches) seenIds.delete(osmId);
  return { launches, droppedIds: [...seenIds], skipped };
}
