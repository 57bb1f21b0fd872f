import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '../../lib/loading/slot';
import { isRecent, MINUTE_MS } from '../../lib/time/span';
import type { Access } from '../../services/http';
import { queuedAsker } from '../../services/nws/ask';
import { waterQuota } from '../../services/water/quota';
import { createHealer } from './healing';
import { createLocator, type Gps } from './locator';
import { loadedFrom, type Snapshot, snapshotFor, withSnapshotOf } from './snapshots';
import { type Source, SOURCE_NAMES, SOURCES, sourcesWithRole } from './sources';
import { initialConditions, isBusy, isOffline, isPending, loadedFor, trustedPlace } from './state';
import type { Loaded, NamedPlace, Place } from './state';
import { type ControllerState, viewOf } from './view';
import { type Clients, startVisit, type Visit } from './visit';

/** What the controller needs of the phone. The command line and the tests bring their own. */
export type Platform = Gps &
  Pick<Clients, 'access' | 'stationLists'> & {
    /** False where the phone can say that it is offline when it is not, so that requests are still tried. */
    isOfflineCertain: boolean;
  };

/** `isByUser` allows the system's permission dialog, which a timer must never raise. */
export type Controller = {
  store: StoreApi<ControllerState>;
  /** Loads, and keeps the conditions true until the returned function is called. Nothing is sent before this. */
  start: () => () => void;
  /** The one reload: finds the phone again, and asks again for every source. Resolves when it is no longer busy. */
  reload: (isByUser?: boolean) => Promise<void>;
  /** A source that bears on the color brings the whole reload, so that no retry checks only part of the badge. */
  retry: (source: Source) => void;
  locate: (isByUser?: boolean) => Promise<void>;
  /** Null goes back to the phone's own place. */
  choose: (place: NamedPlace | null, isByUser?: boolean) => void;
  setOnline: (isOnline: boolean) => void;
  setActive: (isActive: boolean) => void;
  /** A subscriber's saved places, or null when they are not one. */
  setSnapshots: (snapshots: Snapshot[] | null) => void;
};

const RELOAD_EVERY_MS = 10 * MINUTE_MS;
const AWAY_MS = 2 * MINUTE_MS;
// A mile's move this soon after the last means that the phone is only passing through.
const PASSING_MS = 3 * MINUTE_MS;
const UNREACHABLE: Failure = { cause: 'unreachable' };

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE_MS);

/** The one owner of the place, the loading and the retrying. It is free of React Native. */
export function createController(platform: Platform): Controller {
  const store = createStore<ControllerState>(() => ({ ...initialConditions(), snapshots: null, view: null }));
  const get = store.getState;
  const locator = createLocator(platform, get, movePlace);
  const healer = createHealer((trouble) => {
    if (isActive && trouble === 'measured') visit?.ask(sourcesWithRole('measured'));
    else if (isActive) void reload();
  });
  let isStarted = false;
  let isActive = true;
  let visit: Visit | null = null;
  let hasHeardReply = false;
  let reloadedAt = Date.now();
  let movedAt: number | null = null;
  /** When the app was last known to be running in the foreground. */
  let awakeAt = Date.now();

  function set(change: Partial<ControllerState>): void {
    const now = Date.now();
    const next = { ...get(), ...(minuteOf(now) > minuteOf(get().now) && { now }), ...change };
    if (next.snapshots && next.loaded) next.snapshots = withSnapshotOf(next.snapshots, next.loaded, now);
    store.setState({ ...next, view: viewOf(next) });
  }

  const access: Access = {
    ...platform.access,
    fetch: async (url, init) => {
      if (platform.isOfflineCertain && !get().isOnline) throw new Error('Offline');
      const response = await platform.access.fetch(url, init);
      hasHeardReply = true;
      // A reply proves that there is a connection, even if the phone has said otherwise.
      if (isOffline(get())) set({ isOnline: get().isOnline || !platform.isOfflineCertain, isUnreachable: false });
      return response;
    },
  };
  const clients = { access, stationLists: platform.stationLists, askNws: queuedAsker(access), quota: waterQuota() };

  function onLoaded(loaded: Loaded): void {
    const { failure, needsCheck } = loaded.slots.forecast;
    const isCutOff =
      failure?.cause === 'unreachable' && !needsCheck && !hasHeardReply && !isPending(loaded, SOURCE_NAMES);
    set({ loaded, ...(isCutOff && { isUnreachable: true }) });
    healer.review(get());
  }

  function arriveAt(place: Place): Visit {
    const { loaded, snapshots } = get();
    const isMove = loaded !== null && place.name === undefined;
    const isPassingThrough = isMove && isRecent(movedAt, Date.now(), PASSING_MS);
    movedAt = isMove ? Date.now() : null;
    const [saved, latest] = [snapshotFor(snapshots ?? [], place), snapshots?.[0]].map(
      (each) => each && loadedFrom(each),
    );
    visit?.leave();
    return startVisit({ place, saved, from: loaded ?? latest, isPassingThrough }, clients, onLoaded);
  }

  function load(isByUser = false): void {
    const place = trustedPlace(get());
    if (!isStarted || place === null) return;
    if (visit === null || loadedFor(get()) === null) visit = arriveAt(place);
    healer.cancel();
    reloadedAt = Date.now();
    hasHeardReply = false;
    visit.reload(isByUser);
  }

  /** Every change of place comes through here, so none can leave the old place's badge up, or skip its load. */
  function movePlace(change: Partial<ControllerState>, isSearchResult = false): void {
    const hadPlace = trustedPlace(get()) !== null;
    set(change);
    const place = trustedPlace(get());
    if (place === null && hadPlace) visit?.interrupt();
    // A reload runs on the fix in hand while a new one is found. If that shows a move, it needs another.
    const isSamePlace = place !== null && loadedFor(get()) !== null;
    const hasDrifted = isSamePlace && visit?.driftTo(place);
    if (place !== null && (!hadPlace || !isSamePlace || (hasDrifted && isSearchResult))) load();
    locator.setWatching(isStarted && get().fix !== null && get().chosen === null);
    if (isStarted && isSearchResult) healer.review(get());
  }

  /** Returns whether time has passed unseen: in the background, asleep, or by a change of the clock. */
  function wake(): boolean {
    const isSetBack = minuteOf(Date.now()) < minuteOf(get().now);
    const wasAway = !isRecent(awakeAt, Date.now(), AWAY_MS);
    awakeAt = Date.now();
    if (wasAway || isSetBack) visit?.interrupt();
    set({ ...(wasAway && { isFixInDoubt: true }), ...(isSetBack && { now: awakeAt }) });
    return wasAway || isSetBack;
  }

  async function reload(isByUser = false): Promise<void> {
    if (isByUser) healer.cancel(true);
    wake();
    reloadedAt = Date.now();
    load(isByUser);
    if (get().chosen === null) await locator.find(isByUser);
    await new Promise<void>((resolve) => {
      const check = (): void => void (isBusy(get()) || resolve(unsubscribe()));
      const unsubscribe = store.subscribe(check);
      check();
    });
  }

  /** Hours, advisories, sunset and midnight all turn on a whole minute, so the badge is judged again on each. */
  function everyMinute(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => void (timer = setTimeout(onMinute, MINUTE_MS - (Date.now() % MINUTE_MS)));
    const onMinute = (): void => {
      wait();
      if (!isActive) return set({});
      const isDue = !isRecent(reloadedAt, Date.now(), RELOAD_EVERY_MS - MINUTE_MS);
      if (wake() || isDue) void reload();
    };
    wait();
    return () => clearTimeout(timer);
  }

  function start(): () => void {
    isStarted = true;
    const stopTicking = everyMinute();
    void reload(true);
    return () => {
      [isStarted, isActive] = [false, true];
      stopTicking();
      healer.cancel(true);
      locator.setWatching(false);
      visit?.leave();
      visit = null;
      set({ loaded: null });
    };
  }

  return {
    store,
    start,
    reload,
    locate: locator.find,
    retry: (source) => {
      const { role, isRationed } = SOURCES[source];
      if (role === 'badge' || role === 'measured' || get().view?.savedElsewhere) return void reload(true);
      if (isRationed) clients.quota.release();
      // USGS's sources share their requests, so they are retried together.
      visit?.ask(isRationed ? SOURCE_NAMES.filter((other) => SOURCES[other].isRationed) : [source]);
    },
    choose: (chosen, isByUser = false) => {
      if (chosen === null && get().chosen === null) return;
      // The phone is not followed while a place is chosen, so its last fix is dropped on the way back.
      movePlace(chosen === null ? { chosen, fix: null } : { chosen });
      if (chosen === null) void locator.find(isByUser);
    },
    setOnline: (isOnline) => {
      if (isOnline === get().isOnline) return;
      if (!isOnline) set({ isOnline });
      visit?.interrupt(UNREACHABLE);
      if (isOnline) set({ isOnline, isUnreachable: false });
      if (isOnline && isStarted) void reload();
    },
    setActive: (isNowActive) => {
      if (isActive) wake();
      isActive = isNowActive;
      if (isActive && isStarted) void reload();
    },
    setSnapshots: (snapshots) => set({ snapshots }),
  };
}
