// A subscriber's saved places: the format, and which are kept.
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { isSamePoint, milesBetween, type Point, pointSchema } from '../../lib/geo/point';
import { EMPTY_SLOT, type Failure } from '../../lib/loading/slot';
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

const copyOf = (facts: PlaceFacts): PlaceFacts => ({ ...facts, sites: { ...facts.sites } });

function byDistance(snapshots: Snapshot[], point: Point): Snapshot[] {
  return [...snapshots].sort((a, b) => milesBetween(a.anchor, point) - milesBetween(b.anchor, point));
}

/** The place's own snapshot. */
export function snapshotFor(snapshots: Snapshot[], place: Place): Snapshot | undefined {
  return byDistance(snapshots, place.point).find(({ anchor }) => isAnchorFor(anchor, place));
}

/**
 * With no live forecast: the nearest save within 25 mi that has one for now, then the nearest that is over 12 hours
 * newer. The place's own counts as the nearest. With no fix, the latest alone.
 */
export function savesToJudge(snapshots: Snapshot[], point: Point | null, here: Loaded | null, now: number): Snapshot[] {
  if (point === null) return snapshots.slice(0, 1);
  const own = snapshots.filter(({ anchor }) => here && isSamePoint(anchor, here.anchor));
  const near = byDistance(snapshots, point).filter(({ anchor }) => milesBetween(anchor, point) <= SAVES_REACH_MI);
  const inReach = [...new Set([...own, ...near])];
  const hasForecast = ({ sources }: Snapshot): boolean =>
    !!sources.forecast?.value?.windMph.some(({ end }) => end > now);
  const [nearest, ...further] = inReach.filter(hasForecast);
  if (nearest === undefined) return inReach.slice(0, 1);
  return [nearest, ...further.filter(({ savedAt }) => savedAt - nearest.savedAt > MUCH_NEWER_MS).slice(0, 1)];
}

/** Saved values as slots. With a `failure`, every source reads as saved; without, as still to be asked. */
export function loadedFrom({ anchor, name, site, facts, sources }: Snapshot, failure: Failure | null = null): Loaded {
  const slots = slotsFrom((source) => ({ ...EMPTY_SLOT, ...sources[source], failure, needsCheck: !failure }));
  return { anchor, name, site, facts: copyOf(facts), slots };
}

/** Newest first, one for each place, and at most ten. Of two for a place, the one listed first wins a tie. */
export function newestPlaces(snapshots: Snapshot[]): Snapshot[] {
  return [...snapshots]
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter((each, index, all) => index === all.findIndex(({ anchor }) => isSamePoint(anchor, each.anchor)))
    .slice(0, MOST_PLACES);
}

/** Null while there is no forecast with wind. */
function takeSnapshot({ slots, site, facts, ...place }: Loaded, firstSavedAt: number): Snapshot | null {
  const { value: forecast, loadedAt: savedAt } = slots.forecast;
  if (site === null || savedAt === null || !forecast?.windMph.length) return null;
  const held = SOURCE_NAMES.filter((source) => slots[source].value !== undefined);
  const sources = held.map((source) => [source, { value: slots[source].value, loadedAt: slots[source].loadedAt }]);
  const saved = Object.fromEntries(sources) as SavedSources;
  return { version: 3, ...place, firstSavedAt, savedAt, site, facts: copyOf(facts), sources: saved };
}

function holdsTheSame(a: Snapshot, b: Snapshot): boolean {
  return a.name === b.name && SOURCE_NAMES.every((source) => shallow(a.sources[source], b.sources[source]));
}

/** The list with what is loaded saved in it. A place that the phone only passed through gives up its slot. */
export function withSnapshotOf(snapshots: Snapshot[], loaded: Loaded, now: number): Snapshot[] {
  const previous = snapshots.find(({ anchor }) => isSamePoint(anchor, loaded.anchor));
  const snapshot = takeSnapshot(loaded, previous?.firstSavedAt ?? now);
  if (snapshot === null || (previous !== undefined && holdsTheSame(previous, snapshot))) return snapshots;
  const lastGps = snapshot.name === null ? snapshots.find(({ name }) => name === null) : undefined;
  const wasPassedThrough =
    lastGps !== undefined &&
    (milesBetween(lastGps.anchor, snapshot.anchor) <= PASSED_THROUGH.withinMi ||
      isRecent(lastGps.firstSavedAt, now, PASSED_THROUGH.withinMs));
  const replaced = previous ?? (wasPassedThrough ? lastGps : undefined);
  return newestPlaces([snapshot, ...snapshots.filter((each) => each !== replaced)]);
}
