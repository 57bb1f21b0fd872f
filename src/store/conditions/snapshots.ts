// A subscriber's saved places: the format, and which are kept.
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { isSamePoint, milesBetween, type Point, pointSchema } from '../../lib/geo/point';
import { EMPTY_SLOT, type Failure, isLoadedWithin } from '../../lib/loading/slot';
import { HOUR_MS, isRecent, MINUTE_MS } from '../../lib/time/span';
import { type PlaceFacts, placeFactsSchema, siteSchema } from '../../lib/weather/site';
import { type Source, SOURCE_NAMES, SOURCES, type ValueOf } from './sources';
import { isAnchorFor, type Loaded, type Place, slotsFrom } from './state';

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
  version: v.literal(3),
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

const MOST_PLACES = 10;
const PASSED_THROUGH = { withinMi: 3, withinMs: 15 * MINUTE_MS };
const SAVES_REACH_MI = 25;
const MUCH_NEWER_MS = 12 * HOUR_MS;

function byDistance(snapshots: Snapshot[], point: Point): Snapshot[] {
  return [...snapshots].sort((a, b) => milesBetween(a.anchor, point) - milesBetween(b.anchor, point));
}

/** The place's own snapshot. */
export function snapshotFor(snapshots: Snapshot[], place: Place): Snapshot | undefined {
  return byDistance(snapshots, place.point).find(({ anchor }) => isAnchorFor(anchor, place));
}

/**
 * With no live forecast: the nearest save within 25 mi that has one for now, then the nearest that is over 12 hours
 * newer. The save at `ownAnchor` counts as the nearest. With no fix, the latest alone.
 */
export function savesToJudge(
  snapshots: Snapshot[],
  point: Point | undefined,
  ownAnchor: Point | undefined,
  now: number,
): Snapshot[] {
  if (point === undefined) return snapshots.slice(0, 1);
  const isOwn = ({ anchor }: Snapshot): number => Number(!!ownAnchor && isSamePoint(anchor, ownAnchor));
  const inReach = byDistance(snapshots, point)
    .filter(({ anchor }) => milesBetween(anchor, point) <= SAVES_REACH_MI)
    .sort((a, b) => isOwn(b) - isOwn(a));
  const [nearest, ...further] = inReach.filter(({ sources }) =>
    sources.forecast?.value?.windMph.some(({ end }) => end > now),
  );
  if (nearest === undefined) return inReach.slice(0, 1);
  return [nearest, ...further.filter(({ savedAt }) => savedAt - nearest.savedAt > MUCH_NEWER_MS).slice(0, 1)];
}

/** Saved values as slots. With a `failure`, every source reads as saved; without, as still to be asked. */
export function loadedFrom({ anchor, site, sources }: Snapshot, failure: Failure | null = null): Loaded {
  const slots = slotsFrom((source) => {
    const slot = { ...EMPTY_SLOT, ...sources[source], failure };
    return {
      ...slot,
      needsCheck: !failure && !isLoadedWithin(slot.loadedAt, Date.now(), SOURCES[source].reuseMs ?? 0),
    };
  });
  return { anchor, site, slots };
}

/** Newest first, one for each place, and at most ten. Of two for a place, the one listed first wins a tie. */
export function newestPlaces(snapshots: Snapshot[]): Snapshot[] {
  return [...snapshots]
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter((each, index, all) => index === all.findIndex(({ anchor }) => isSamePoint(anchor, each.anchor)))
    .slice(0, MOST_PLACES);
}

type About = { name: string | undefined; facts: PlaceFacts; now: number };

/** Null while there is no forecast with wind. */
function takeSnapshot({ anchor, site, slots }: Loaded, about: About, previous?: Snapshot): Snapshot | null {
  const { value: forecast, loadedAt: savedAt } = slots.forecast;
  if (site === null || savedAt === null || !forecast?.windMph.length) return null;
  const held = SOURCE_NAMES.flatMap((source) => {
    const { value, loadedAt } = slots[source];
    return value === undefined ? [] : [[source, { value, loadedAt }]];
  });
  return {
    version: 3,
    name: about.name ?? previous?.name ?? null,
    anchor,
    firstSavedAt: previous?.firstSavedAt ?? about.now,
    savedAt,
    site,
    facts: { ...about.facts, sites: { ...about.facts.sites } },
    sources: Object.fromEntries(held) as SavedSources,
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
