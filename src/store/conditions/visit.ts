// The loading of one place. Only the controller uses this: it decides when, and for where.
import { carriedTo } from '../../lib/badge/feed';
import { isReloading } from '../../lib/badge/outlook';
import { milesBetween, type Point } from '../../lib/geo/point';
import { isLoadedWithin, type Slot } from '../../lib/loading/slot';
import { surveyPlan } from '../../lib/shore/plan';
import { DAY_MS, isRecent, SECOND_MS } from '../../lib/time/span';
import { NO_ADVISORIES } from '../../lib/weather/advisories';
import { noFacts, type PlaceFacts } from '../../lib/weather/site';
import { type Scope, waitAtMost } from '../../services/deadline';
import { failureOf, SourceError, withSourceLimit } from '../../services/http';
import type { AskNws } from '../../services/nws/ask';
import { type NwsSession, nwsSession } from '../../services/nws/session';
import { isAnchorFor, loadedFrom, type Snapshot, withSnapshotOf } from './snapshots';
import { type Clients, type Loaded, nothingAt, type Source, SOURCES, sourcesWithRole, type ValueOf } from './sources';
import type { Place } from './state';

export type Visit = {
  isFor: (place: Place) => boolean;
  /** Whether the last reload asked about a point close enough to stand for this one. */
  wasAskedNear: (place: Place) => boolean;
  /** Asks again for every source. Resolves when all have ended, with whether NWS could not be reached. */
  reload: (place: Place) => Promise<boolean>;
  retry: (source: Source) => void;
  /** The snapshots, with what has been loaded here saved among them. */
  savedInto: (snapshots: Snapshot[]) => Snapshot[];
  /** Aborts its requests. Nothing of it is heard again. */
  leave: () => void;
};

type Host = { clients: Clients; askNws: AskNws; onChange: (loaded: Loaded) => void; untilDrawn?: () => Promise<void> };

type Run = { id: number; nws: NwsSession; point: Point; now: number; isRetry: boolean };

// Tides and gauges, NOAA's 2 MB listing above all, would take the connection and the processor from the badge.
// So they wait for its verdict, for this long at most, and then for it to be drawn.
const HEAD_START_MS = 3 * SECOND_MS;

const DOUBLE_TAP_MS = SECOND_MS;
// A warning's outline can pass between two points this far apart.
const NOTABLE_MOVE_MI = 0.25;
// From anchor to anchor: the 3 mi that an advisory is carried, and the mile that the user may have drifted.
const NEXT_DOOR_MI = 4;

/** A place's starting point: its snapshot if it has one, and what still holds from the place next door. */
export function arrivalAt(place: Place, saved: Snapshot | undefined, from: Loaded | null): Loaded {
  const loaded = saved ? loadedFrom(saved) : nothingAt(place.point);
  if (from === null || milesBetween(from.anchor, place.point) > NEXT_DOOR_MI) return loaded;
  const { advisories, forecast } = loaded.slots;
  const known = advisories.value ?? NO_ADVISORIES;
  const listings = [...known.listings, ...carriedTo(from.slots.advisories.value?.listings ?? [], place.point)];
  const slots = {
    ...loaded.slots,
    advisories: { ...advisories, value: { ...known, listings } },
    // An outage goes on next door, so a saved badge stays up while that is confirmed.
    forecast: { ...forecast, failure: from.slots.forecast.failure },
  };
  return { ...loaded, slots, beforeReload: slots.forecast.failure && slots };
}

/**
 * A reload does not cancel the one before it, so asking again can shorten a wait but never lengthen it.
 * Each source takes the outcome of its newest load that has ended.
 */
export function startVisit(
  start: Loaded,
  savedFacts: PlaceFacts | undefined,
  { clients, askNws, onChange, untilDrawn }: Host,
): Visit {
  const scope: Scope = new Set();
  let hasLeft = false;
  // A load that was between two requests when the place was left must not send the next.
  const ask: AskNws = (...request) => (hasLeft ? Promise.reject(new SourceError('timeout')) : askNws(...request));
  const plan = surveyPlan(start.anchor);
  const newestBegun = new Map<Source, number>();
  const newestEnded = new Map<Source, number>();
  let loaded = start;
  let facts = savedFacts ? { ...savedFacts, sites: { ...savedFacts.sites } } : noFacts(Date.now());
  let last: { place: Place; at: number } = { place: { point: start.anchor }, at: -Infinity };
  let runs = 0;

  function change(changed: Partial<Loaded>): void {
    loaded = { ...loaded, ...changed };
    if (!hasLeft) onChange(loaded);
  }

  function end<S extends Source>(source: S, id: number, outcome: Partial<Slot<ValueOf<S>>>): void {
    newestEnded.set(source, id);
    const slots = {
      ...loaded.slots,
      [source]: { ...loaded.slots[source], ...outcome, pending: id !== newestBegun.get(source) },
    };
    const before = loaded.beforeReload;
    const { failure } = outcome;
    // A failure counts at once, against the badge that is on show too.
    const failed = failure && { [source]: slots[source] };
    change({ slots, beforeReload: before && isReloading(slots) ? { ...before, ...failed } : null });
  }

  async function load<S extends Source>(source: S, { id, ...run }: Run): Promise<void> {
    const isCurrent = (): boolean => id > (newestEnded.get(source) ?? 0);
    const request = {
      ...clients,
      ...run,
      known: () => loaded.slots[source].value,
      update: (value: ValueOf<S>) => {
        if (isCurrent()) change({ slots: { ...loaded.slots, [source]: { ...loaded.slots[source], value } } });
      },
      setSite: (site: Loaded['site']) => change({ site }),
    };
    const outcome = await withSourceLimit((signal) => SOURCES[source].load({ ...request, signal }), scope).then(
      // Dated from the asking, since a phone can sleep while a reply waits to be read.
      (value) => ({ value, loadedAt: run.now, failure: null }),
      (error: unknown) => ({ failure: failureOf(error) }),
    );
    if (isCurrent()) end(source, id, outcome);
  }

  function begin(sources: Source[], isRetry: boolean): Run {
    const now = Date.now();
    runs += 1;
    for (const source of sources) newestBegun.set(source, runs);
    // Grid cells and marine zones are redrawn from time to time.
    if (!isRecent(facts.learnedAt, now, DAY_MS)) facts = noFacts(now);
    return {
      id: runs,
      nws: nwsSession(ask, { anchor: loaded.anchor, plan, facts }, scope),
      point: last.place.point,
      now,
      isRetry,
    };
  }

  function markPending(sources: Source[]): void {
    const waiting = Object.fromEntries(sources.map((source) => [source, { ...loaded.slots[source], pending: true }]));
    const slots = { ...loaded.slots, ...waiting };
    const isStarting = isReloading(slots) && !isReloading(loaded.slots);
    change({ slots, beforeReload: isStarting ? slots : loaded.beforeReload });
  }

  function isDue(source: Source): boolean {
    const { pending, failure, loadedAt } = loaded.slots[source];
    if (pending) return !newestBegun.has(source);
    return failure !== null || !isLoadedWithin(loadedAt, Date.now(), SOURCES[source].reuseMs ?? 0);
  }

  const wasAskedNear = ({ point }: Place): boolean => milesBetween(last.place.point, point) < NOTABLE_MOVE_MI;

  async function reload(place: Place): Promise<boolean> {
    const isDoubleTap =
      isReloading(loaded.slots) && wasAskedNear(place) && isRecent(last.at, Date.now(), DOUBLE_TAP_MS);
    if (isDoubleTap) return false;
    last = { place, at: Date.now() };
    const [forBadge, cards] = [sourcesWithRole('badge'), sourcesWithRole('card').filter(isDue)];
    const run = begin([...forBadge, ...cards], false);
    // Sent before the state changes, so that drawing the spinner does not delay them.
    const loading = forBadge.map((source) => ({ source, ended: load(source, run) }));
    markPending([...forBadge, ...cards]);
    const awaited = loading.filter(({ source }) => source !== 'station').map(({ ended }) => ended);
    const verdict = Promise.all(awaited).then(() => {
      // With a newer reload running, this one's result is what stays on show meanwhile.
      if (isReloading(loaded.slots)) change({ beforeReload: loaded.slots });
    });
    await waitAtMost(HEAD_START_MS, verdict);
    await untilDrawn?.();
    if (hasLeft) return false;
    await Promise.all([verdict, ...cards.map((source) => load(source, run))]);
    return !hasLeft && loaded.slots.forecast.failure?.cause === 'unreachable';
  }

  return {
    isFor: (place) => isAnchorFor(loaded.anchor, place),
    wasAskedNear,
    reload,
    retry: (source) => {
      if (loaded.slots[source].pending) return;
      const run = begin([source], true);
      markPending([source]);
      void load(source, run);
    },
    savedInto: (snapshots) => withSnapshotOf(snapshots, loaded, { name: last.place.name, facts, now: Date.now() }),
    leave: () => {
      hasLeft = true;
      for (const expire of scope) expire();
    },
  };
}
