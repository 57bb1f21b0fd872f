// The loading of one place. The controller decides when, and for where.
import { milesBetween } from '../../lib/geo/point';
import { type Failure, isLoadedWithin, type Slot } from '../../lib/loading/slot';
import { surveyPlan } from '../../lib/shore/plan';
import { DAY_MS, isRecent, SECOND_MS } from '../../lib/time/span';
import { noFacts } from '../../lib/weather/site';
import { waitAtMost } from '../../services/deadline';
import { failureOf, withSourceLimit } from '../../services/http';
import type { AskNws } from '../../services/nws/ask';
import { nwsSession } from '../../services/nws/session';
import type { WaterQuota } from '../../services/water/quota';
import { usgsSession } from '../../services/water/session';
import { type Round, type Source, SOURCE_NAMES, SOURCES, sourcesWithRole, type ValueOf } from './sources';
import { isReloading, type Loaded, type Place, pooledSlots } from './state';

export type Clients = Pick<Round, 'access' | 'stationLists'> & { askNws: AskNws; quota: WaterQuota };

/** `saved` is the place's own snapshot, and `from` the last place, whose advisories and readings may still hold here. */
type Arrival = { place: Place; saved: Loaded | undefined; from: Loaded | undefined; isPassingThrough: boolean };

export type Visit = {
  /** Asks again for every source that is due. While one reload is in flight, at most one more waits. */
  reload: (isByUser: boolean) => void;
  /** Asks for these alone, leaving out any that are on their way. */
  ask: (sources: Source[]) => void;
  /** Notes a move within the place. Returns whether it is far enough from the last reload's point to need another. */
  driftTo: (place: Place) => boolean;
  /** Aborts its requests. No badge is live again until a later reload has passed. */
  interrupt: (failure?: Failure) => void;
  leave: () => void;
};

// NOAA's 2 MB list of tide stations would slow the badge, so cards wait this long at most for its verdict.
const HEAD_START_MS = 3 * SECOND_MS;
// A warning's outline can pass between two points this far apart.
const NOTABLE_MOVE_MI = 0.25;
const STOPPED = { withinMi: 0.1, forMs: 90 * SECOND_MS };

export function startVisit(arrival: Arrival, clients: Clients, onChange: (loaded: Loaded) => void): Visit {
  const { saved, from } = arrival;
  let { point } = arrival.place;
  let [askedAt, stoppedAt] = [point, point];
  const plan = surveyPlan(saved?.anchor ?? point);
  const { seaMi } = plan;
  const start = saved ?? { anchor: point, name: null, site: null, facts: noFacts(Date.now()) };
  const slots = pooledSlots(saved?.slots, from?.slots, { point, seaMi });
  let loaded: Loaded = { ...start, name: arrival.place.name ?? start.name, slots };
  let requests = new AbortController();
  let isAnotherWaiting = false;
  /** While this runs the phone is only passing through, and rationed sources wait. */
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function update(sources: Source[], change: Partial<Slot<unknown>>): void {
    const changed = Object.fromEntries(sources.map((source) => [source, { ...loaded.slots[source], ...change }]));
    loaded = { ...loaded, slots: { ...loaded.slots, ...changed } };
    onChange(loaded);
  }

  /** The one place where a reply meets what is held. */
  async function load<S extends Source>(source: S, round: Round, aborted: AbortSignal): Promise<void> {
    const row = SOURCES[source];
    const known = (): ValueOf<S> | undefined => loaded.slots[source].value;
    const merged = (reply: ValueOf<S>): ValueOf<S> => (row.merge ? row.merge(known(), reply, round) : reply);
    const ask = (signal: AbortSignal): Promise<ValueOf<S>> => {
      const report = (part: ValueOf<S>): void => void (signal.aborted || update([source], { value: merged(part) }));
      return row.load({ ...round, signal, known, report });
    };
    const outcome = await withSourceLimit(ask, aborted)
      // Dated from the asking, since a phone can sleep while a reply waits to be read.
      .then((reply) => ({ value: merged(reply), loadedAt: round.now, failure: null }))
      .catch((error: unknown) => ({ failure: failureOf(error) }));
    if (aborted.aborted) return;
    update([source], { ...outcome, pending: false, needsCheck: false });
    if (isAnotherWaiting && !isReloading(loaded)) reload(false);
  }

  function ask(wanted: Source[]): void {
    const sources = wanted.filter((source) => !loaded.slots[source].pending);
    const [now, { signal }] = [Date.now(), requests];
    // Grid cells and marine zones are redrawn from time to time.
    if (!isRecent(loaded.facts.learnedAt, now, DAY_MS)) loaded = { ...loaded, facts: noFacts(now) };
    const round: Round = {
      ...{ ...clients, now, point, seaMi },
      nws: nwsSession(clients.askNws, { anchor: loaded.anchor, plan, facts: loaded.facts }, signal),
      usgs: usgsSession({ ...clients, point, now, limit: (work) => withSourceLimit(work, signal) }),
      setSite: (site) => void (loaded = { ...loaded, site }),
      cellElevationKm: async () => {
        if (loaded.slots.forecast.value === undefined) await verdict;
        return loaded.slots.forecast.value?.elevationKm ?? null;
      },
    };
    const begin = (...roles: Parameters<typeof sourcesWithRole>): Promise<unknown> =>
      Promise.all(sourcesWithRole(...roles).map((source) => sources.includes(source) && load(source, round, signal)));
    const verdict = waitAtMost(HEAD_START_MS, begin('badge'));
    void begin('measured', 'caution');
    void verdict.then(() => begin('card'));
    update(sources, { pending: true });
  }

  function isDue(source: Source): boolean {
    const [{ failure, loadedAt, needsCheck }, { reuseMs = 0, isRationed }] = [loaded.slots[source], SOURCES[source]];
    if (isRationed && stopTimer !== undefined) return false;
    return needsCheck || failure !== null || !isLoadedWithin(loadedAt, Date.now(), reuseMs);
  }

  function stopPassing(): void {
    clearTimeout(stopTimer);
    stopTimer = undefined;
  }

  function waitForStop(): void {
    stopPassing();
    stoppedAt = point;
    stopTimer = setTimeout(() => {
      stopPassing();
      ask(SOURCE_NAMES.filter((source) => SOURCES[source].isRationed && isDue(source)));
    }, STOPPED.forMs);
  }

  function reload(isByUser: boolean): void {
    if (isByUser) stopPassing();
    askedAt = point;
    isAnotherWaiting = isReloading(loaded);
    if (!isAnotherWaiting) ask(SOURCE_NAMES.filter(isDue));
  }

  if (arrival.isPassingThrough) waitForStop();
  return {
    reload,
    ask,
    driftTo: (place) => {
      [point, loaded] = [place.point, { ...loaded, name: place.name ?? loaded.name }];
      if (stopTimer !== undefined && milesBetween(stoppedAt, point) > STOPPED.withinMi) waitForStop();
      return milesBetween(askedAt, point) >= NOTABLE_MOVE_MI;
    },
    interrupt: (failure) => {
      requests.abort();
      [requests, isAnotherWaiting] = [new AbortController(), false];
      update(sourcesWithRole('badge'), { pending: false, needsCheck: true, ...(failure && { failure }) });
      update(SOURCE_NAMES, { pending: false });
    },
    leave: () => {
      isAnotherWaiting = false;
      requests.abort();
      stopPassing();
    },
  };
}
