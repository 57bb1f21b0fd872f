// A subscriber's saved places: the format, and which are kept.
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { milesBetween, type Point, pointSchema, SAME_PLACE_MI } from '../../lib/geo/point';
import { EMPTY_SLOT } from '../../lib/loading/slot';
import { isRecent, MINUTE_MS } from '../../lib/time/span';
import { type PlaceFacts, placeFactsSchema, siteSchema } from '../../lib/weather/site';
import { type Loaded, slotsFrom, type Source, SOURCE_NAMES, SOURCES, type ValueOf } from './sources';

type SavedSources = { [S in Source]?: { value?: ValueOf<S>; loadedAt: number | null } };

// Each is optional, so that a file written before a source was added still opens.
const savedSourcesSchema = v.object(
  Object.fromEntries(
    SOURCE_NAMES.map((source) => {
      const value: v.GenericSchema = SOURCES[source].schema;
      return [source, v.optional(v.object({ value: v.optional(value), loadedAt: v.nullable(v.number()) }))];
    }),
  ),
) as v.GenericSchema<unknown, SavedSources>;

/** One place's file. It holds what the sources said and never a verdict, so that it is judged afresh when opened. */
export const snapshotSchema = v.object({
  version: v.literal(2),
  /** As the subscriber chose it; null for a place found by GPS. */
  name: v.nullable(v.string()),
  anchor: pointSchema,
  firstSavedAt: v.number(),
  /** When its forecast was loaded. */
  savedAt: v.number(),
  site: siteSchema,
  facts: placeFactsSchema,
  sources: savedSourcesSchema,
});
export type Snapshot = v.InferOutput<typeof snapshotSchema>;

type Wanted = { point: Point; name?: string };

const MOST_PLACES = 10;
const PASSED_THROUGH = { withinMi: 3, withinMs: 15 * MINUTE_MS };
const STAND_IN_MI = 25;

const isSamePoint = (a: Point, b: Point): boolean => a.lat === b.lat && a.lon === b.lon;

/** A place chosen by name is its own point exactly. The phone's may drift by up to a mile. */
export function isAnchorFor(anchor: Point, { point, name }: Wanted): boolean {
  return name === undefined ? milesBetween(anchor, point) < SAME_PLACE_MI : isSamePoint(anchor, point);
}

function nearestTo(point: Point, snapshots: Snapshot[]): Snapshot | undefined {
  return [...snapshots].sort((a, b) => milesBetween(a.anchor, point) - milesBetween(b.anchor, point))[0];
}

/** The place's own snapshot. */
export function snapshotFor(snapshots: Snapshot[], place: Wanted): Snapshot | undefined {
  return nearestTo(
    place.point,
    snapshots.filter(({ anchor }) => isAnchorFor(anchor, place)),
  );
}

/** What to show for a place that has no data: the nearest snapshot within 25 mi, or with no place the latest. */
export function standInFor(snapshots: Snapshot[], point: Point | null): Snapshot | undefined {
  if (point === null) return snapshots[0];
  return nearestTo(
    point,
    snapshots.filter(({ anchor }) => milesBetween(anchor, point) <= STAND_IN_MI),
  );
}

/** Saved values, with every source still to be asked. */
export function loadedFrom({ anchor, site, sources }: Snapshot): Loaded {
  return { anchor, site, slots: slotsFrom((source) => ({ ...EMPTY_SLOT, ...sources[source] })), beforeReload: null };
}

/** Newest first, one for each place, and at most ten. Of two for a place, the one listed first wins a tie. */
export function newestPlaces(snapshots: Snapshot[]): Snapshot[] {
  return [...snapshots]
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter((each, index, all) => index === all.findIndex(({ anchor }) => isSamePoint(anchor, each.anchor)))
    .slice(0, MOST_PLACES);
}

type About = { name: string | undefined; facts: PlaceFacts; now: number };

/** Null while there is no good forecast. A source with nothing good keeps what `previous` had. */
function takeSnapshot({ anchor, site, slots }: Loaded, about: About, previous?: Snapshot): Snapshot | null {
  // NWS can answer 200 with a grid that has no wind.
  const isGood = (source: Source): boolean =>
    slots[source].value !== undefined && (source !== 'forecast' || !!slots.forecast.value?.windMph.length);
  const good = SOURCE_NAMES.filter(isGood).map((source) => {
    const { value, loadedAt } = slots[source];
    return [source, { value, loadedAt }];
  });
  const sources: SavedSources = { ...previous?.sources, ...Object.fromEntries(good) };
  const savedAt = sources.forecast?.loadedAt ?? null;
  if (site === null || savedAt === null) return null;
  return {
    version: 2,
    name: about.name ?? previous?.name ?? null,
    anchor,
    firstSavedAt: previous?.firstSavedAt ?? about.now,
    savedAt,
    site,
    facts: { ...about.facts, sites: { ...about.facts.sites } },
    sources,
  };
}

function holdsTheSame(a: Snapshot, b: Snapshot): boolean {
  return a.name === b.name && SOURCE_NAMES.every((source) => shallow(a.sources[source], b.sources[source]));
}

/** The list with what is loaded saved in it. A place that the phone only passed through gives up its slot. */
export function withSnapshotOf(snapshots: Snapshot[], loaded: Loaded, about: About): Snapshot[] {
  const previous = snapshots.find(({ anchor }) => isSamePoint(anchor, loaded.anchor));
  const snapshot = takeSnapshot(loaded, about, previous);
  if (snapshot === null || (previous !== undefined && holdsTheSame(previous, snapshot))) return snapshots;
  const lastGps = snapshot.name === null ? snapshots.find(({ name }) => name === null) : undefined;
  const wasPassedThrough =
    lastGps !== undefined &&
    (milesBetween(lastGps.anchor, snapshot.anchor) <= PASSED_THROUGH.withinMi ||
      isRecent(lastGps.firstSavedAt, about.now, PASSED_THROUGH.withinMs));
  const replaced = previous ?? (wasPassedThrough ? lastGps : undefined);
  return newestPlaces([snapshot, ...snapshots.filter((each) => each !== replaced)]);
}
