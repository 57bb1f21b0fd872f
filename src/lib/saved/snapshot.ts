import * as v from 'valibot';

import { type BadgeSources, isCurrentForecast, isSamePlace } from '../badge/outlook';
import { milesBetween, type Point } from '../geo/point';
import type { Slot } from '../loading/slot';
import { type TideReport, tideReportSchema } from '../tides/report';
import { waterReportSchema } from '../water/report';
import {
  AdvisoriesSchema,
  ForecastSchema,
  type PlaceFacts,
  PlaceFactsSchema,
  PointSchema,
  SiteSchema,
  StationWindSchema,
} from '../weather/model';

const MOST_PLACES = 10;

type Kept<T> = Pick<Slot<T>, 'value' | 'loadedAt'>;

function keptSchema<T>(value: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, Kept<T>> {
  return v.object({ value: v.nullable(value), loadedAt: v.nullable(v.number()) });
}

/** One place's file. It holds what the sources said and never a verdict, so that it is judged afresh when opened. */
export const SnapshotSchema = v.object({
  version: v.literal(1),
  /** As the subscriber chose it; null for a place found by GPS. */
  name: v.nullable(v.string()),
  anchor: PointSchema,
  savedAt: v.number(),
  site: SiteSchema,
  facts: PlaceFactsSchema,
  forecast: keptSchema(ForecastSchema),
  advisories: keptSchema(AdvisoriesSchema),
  station: keptSchema(v.nullable(StationWindSchema)),
  tides: keptSchema(tideReportSchema),
  water: keptSchema(waterReportSchema),
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

type Wanted = { point: Point; name?: string };

/** A place chosen by name is its own point exactly. The phone's may drift by up to a mile. */
export function isMadeFor(anchor: Point | null, { point, name }: Wanted): boolean {
  return name === undefined ? isSamePlace(anchor, point) : anchor?.lat === point.lat && anchor.lon === point.lon;
}

export function snapshotFor(snapshots: Snapshot[], place: Wanted): Snapshot | undefined {
  return snapshots
    .filter(({ anchor }) => isMadeFor(anchor, place))
    .sort((a, b) => milesBetween(a.anchor, place.point) - milesBetween(b.anchor, place.point))[0];
}

export function sharesAnchor(a: { anchor: Point | null }, b: Snapshot): boolean {
  return isMadeFor(a.anchor, { point: b.anchor, name: '' });
}

/** Newest first, one for each place, and the oldest beyond ten left out. Of two for a place, the earlier listed wins a tie. */
export function newestPlaces<T extends { snapshot: Snapshot }>(entries: T[]): T[] {
  return [...entries]
    .sort((a, b) => b.snapshot.savedAt - a.snapshot.savedAt)
    .filter((entry, index, all) => index === all.findIndex(({ snapshot }) => sharesAnchor(snapshot, entry.snapshot)))
    .slice(0, MOST_PLACES);
}

export type Loaded = BadgeSources & { tides: Slot<TideReport> };

/** What to save now, or null while there is no good forecast. A source with nothing good keeps what `previous` had. */
export function takeSnapshot(
  loaded: Loaded,
  about: { name: string | undefined; facts: PlaceFacts; now: number },
  previous: Snapshot | undefined,
): Snapshot | null {
  const keep = <T>({ value, loadedAt }: Slot<T>, earlier: Kept<T> | undefined): Kept<T> =>
    value === null && earlier !== undefined ? earlier : { value, loadedAt };
  const { anchor, site } = loaded;
  const fetched = loaded.forecast.value;
  // NWS can answer 200 with a forecast that is days old, or has no wind.
  const isGood = fetched !== null && isCurrentForecast(fetched, about.now) && fetched.windMph.length > 0;
  const forecast = isGood ? keep(loaded.forecast, undefined) : previous?.forecast;
  if (anchor === null || site === null || forecast === undefined || forecast.loadedAt === null) return null;
  return {
    version: 1,
    name: about.name ?? previous?.name ?? null,
    anchor,
    savedAt: forecast.loadedAt,
    site,
    facts: { ...about.facts },
    forecast,
    advisories: keep(loaded.advisories, previous?.advisories),
    station: keep(loaded.station, previous?.station),
    tides: keep(loaded.tides, previous?.tides),
    water: keep(loaded.water, previous?.water),
  };
}
