import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSamePlace } from '../../lib/badge/outlook';
import type { Point } from '../../lib/geo/point';
import type { Snapshot } from '../../lib/saved/snapshot';
import { DAY_MS, isRecent, SECOND_MS } from '../../lib/time/span';
import type { PlaceFacts } from '../../lib/weather/model';
import { withDeadline } from '../../services/deadline';
import { type Access, failureOf, withSourceLimit } from '../../services/http';
import { loadAdvisories } from '../../services/nws/advisories';
import { nwsAsker } from '../../services/nws/ask';
import { loadForecast } from '../../services/nws/forecast';
import { type NwsPlace, nwsPlace } from '../../services/nws/place';
import { loadStationWind } from '../../services/nws/stationWind';
import { loadTides } from '../../services/tides/loadTides';
import { UNSTORED_LISTING } from '../../services/tides/stations';
import { loadWater } from '../../services/water/loadWater';
import { canReuseWater, waterQuota } from '../../services/water/quota';
import { type Conditions, fromSnapshot, isLoading, NO_CONDITIONS, type Source, SOURCES } from './state';

type Loader = {
  store: StoreApi<Conditions>;
  /** Loads every source, afresh if the point is a mile from the last place. Resolves when all have ended. */
  load: (point: Point) => Promise<void>;
  retry: (source: Source) => Promise<void>;
  /** Drops all that is known and any reply still to come, and starts on a place from what was saved of it. */
  begin: (point: Point, saved?: Snapshot) => void;
  facts: () => PlaceFacts | null;
};

type Visit = { place: NwsPlace; point: Point };
type Job = Visit & { now: number; signal: AbortSignal; set: (change: Partial<Conditions>) => void };

const HEAD_START_MS = 3 * SECOND_MS;

const noFacts = (now: number): PlaceFacts => ({ learnedAt: now, site: null, shore: null });

const decidesBadge = (source: Source): boolean => source === 'forecast' || source === 'advisories';

/** Resolves when the badge's requests have ended, or have had their head start. */
function afterHeadStart(running: Promise<void>[]): Promise<unknown> {
  const allEnded = (): Promise<unknown> => Promise.all(running);
  return withDeadline(HEAD_START_MS, () => new Error('Head start over'), allEnded).catch(() => null);
}

/** Runs the sources side by side into one store. It is free of React Native, so that the command line uses it too. */
export function createLoader(platform: Access, clock: () => number, tideListing = UNSTORED_LISTING): Loader {
  const store = createStore<Conditions>(() => NO_CONDITIONS);
  const latestRun = new Map<Source, object>();
  let visit: Visit | null = null;
  let hasHeardBack = false;

  const access: Access = {
    ...platform,
    fetch: async (url, init) => {
      const response = await platform.fetch(url, init);
      hasHeardBack = true;
      return response;
    },
  };
  const ask = nwsAsker(access);
  const quota = waterQuota();

  const jobs: { [S in Source]: (job: Job) => Promise<Conditions[S]['value']> } = {
    forecast: ({ place, set, signal }) => loadForecast(place, (site) => set({ site }), signal),
    advisories: ({ place, point, now, set, signal }) => {
      const onProgress = (value: Conditions['advisories']['value'], isWhole: boolean): void => {
        const slot = store.getState().advisories;
        // An entry that cannot be read could be anything, so the last good check no longer vouches for the list.
        set({ advisories: { ...slot, value, loadedAt: isWhole ? slot.loadedAt : null } });
      };
      return loadAdvisories({ place, point, now, known: store.getState().advisories.value, onProgress }, signal);
    },
    station: ({ place, now, signal }) => loadStationWind(place, now, signal),
    water: ({ point, now, signal }) => quota.spend(now, () => loadWater(access, point, now, signal)),
    tides: ({ point, now, signal }) => loadTides(access, point, now, signal, tideListing),
  };

  async function run(source: Source, current: Visit, turn?: Promise<unknown>): Promise<void> {
    const token = {};
    latestRun.set(source, token);
    if (turn !== undefined) await turn;
    if (latestRun.get(source) !== token) return;
    const set = (change: Partial<Conditions>): void => {
      if (latestRun.get(source) === token) store.setState(change);
    };
    // Dated from the asking, since a phone can sleep while a reply waits to be read.
    const now = clock();
    const outcome = await withSourceLimit<unknown>((signal) => jobs[source]({ ...current, now, signal, set })).then(
      (value) => ({ value, loadedAt: now, failure: null }),
      (error: unknown) => ({ failure: failureOf(error) }),
    );
    const before = store.getState();
    const after = { ...before, [source]: { ...before[source], ...outcome, pending: false } };
    const hasFailedToConnect = isLoading(after) ? after.isUnreachable : after.forecast.failure === 'unreachable';
    set({ ...after, isUnreachable: hasFailedToConnect && !hasHeardBack });
  }

  async function start(sources: readonly Source[]): Promise<void> {
    const current = visit;
    if (current === null) return;
    const state = store.getState();
    const { forecast, advisories } = state;
    const beforeReload = forecast.pending || advisories.pending ? state.beforeReload : { forecast, advisories };
    const waiting = Object.fromEntries(sources.map((source) => [source, { ...state[source], pending: true }]));
    const forBadge = sources.filter(decidesBadge).map((source) => run(source, current));
    const others = sources
      .filter((source) => !decidesBadge(source))
      // Tides and water, NOAA's 2 MB listing above all, would take the connection and the processor from the badge.
      .map((source) => run(source, current, source === 'station' ? undefined : afterHeadStart(forBadge)));
    store.setState({ ...waiting, beforeReload });
    await Promise.all([...forBadge, ...others]);
  }

  function begin(point: Point, saved?: Snapshot): NwsPlace {
    latestRun.clear();
    const place = nwsPlace(ask, saved?.anchor ?? point, saved?.facts ?? noFacts(clock()));
    visit = { place, point };
    store.setState(saved === undefined ? { ...NO_CONDITIONS, anchor: point } : fromSnapshot(saved));
    return place;
  }

  function load(point: Point): Promise<void> {
    const now = clock();
    let place = visit !== null && isSamePlace(visit.place.anchor, point) ? visit.place : begin(point);
    // Grid cells and marine zones are redrawn from time to time.
    if (!isRecent(place.facts.learnedAt, now, DAY_MS)) place = nwsPlace(ask, place.anchor, noFacts(now));
    visit = { place, point };
    hasHeardBack = false;
    const { water } = store.getState();
    const keepsWater = !water.pending && canReuseWater(water, now);
    return start(SOURCES.filter((source) => source !== 'water' || !keepsWater));
  }

  function retry(source: Source): Promise<void> {
    if (source === 'water') quota.release();
    return start([source]);
  }

  return { store, load, retry, begin, facts: () => visit?.place.facts ?? null };
}
