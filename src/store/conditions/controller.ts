import { createStore, type StoreApi } from 'zustand/vanilla';

import { isReloading } from '../../lib/badge/outlook';
import { isRecent, MINUTE_MS } from '../../lib/time/span';
import type { Access } from '../../services/http';
import type { Fix, FoundFix, LocationProblem } from '../../services/location/fix';
import { queuedAsker } from '../../services/nws/ask';
import { waterQuota } from '../../services/water/quota';
import { createHealer } from './healing';
import { type Snapshot, snapshotFor } from './snapshots';
import { type Clients, type Loaded, type Source, SOURCES } from './sources';
import { type Conditions, initialConditions, isOffline, type NamedPlace, trustedPlace } from './state';
import { arrivalAt, startVisit, type Visit } from './visit';

/** What the controller needs of the phone. The command line and the tests bring their own. */
export type Platform = Pick<Clients, 'access' | 'listings'> & {
  /** False where the phone can say that it is offline when it is not, so that requests are still tried. */
  isOfflineCertain: boolean;
  /** Where there is a screen, gives it time to draw the verdict. */
  untilDrawn?: () => Promise<void>;
  findFix: (mayAsk: boolean) => Promise<FoundFix | LocationProblem>;
  watchFixes: (onFix: (fix: Fix) => void) => () => void;
};

/** Wherever it appears, `isByUser` allows the system's permission dialog, which a timer must never raise. */
export type Controller = {
  store: StoreApi<Conditions>;
  /** Loads, and keeps the conditions true until the returned function is called. Nothing is sent before this. */
  start: () => () => void;
  /** The one reload: finds the phone again, and asks again for every source. Resolves when the verdict is in. */
  reload: (isByUser?: boolean) => Promise<void>;
  /** A card's source is asked alone. Any other brings the whole reload, so that no retry can check only part of the badge. */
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

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE_MS);

/** The one owner of the place, the loading and the retrying. It is free of React Native. */
export function createController(platform: Platform): Controller {
  const store = createStore<Conditions>(initialConditions);
  const get = store.getState;
  const healer = createHealer(() => isActive && void reload());
  let isStarted = false;
  let isActive = true;
  let visit: Visit | null = null;
  let reloadedAt = Date.now();
  /** When the app was last known to be running in the foreground. */
  let awakeAt = Date.now();
  let repliesHeard = 0;
  let search: Promise<void> | null = null;
  let stopWatching: (() => void) | null = null;

  function set(change: Partial<Conditions>): void {
    const now = Date.now();
    store.setState(minuteOf(now) > minuteOf(get().now) ? { ...change, now } : change);
  }

  const access: Access = {
    ...platform.access,
    fetch: async (url, init) => {
      if (platform.isOfflineCertain && !get().isOnline) throw new Error('Offline');
      const response = await platform.access.fetch(url, init);
      repliesHeard += 1;
      // A reply outranks the phone's word that it is offline, unless that word is certain.
      if (isOffline(get())) set({ isOnline: get().isOnline || !platform.isOfflineCertain, isUnreachable: false });
      return response;
    },
  };
  const clients = { access, listings: platform.listings, quota: waterQuota() };
  const host = { clients, askNws: queuedAsker(access), onChange, untilDrawn: platform.untilDrawn };

  function withSaved(snapshots: Snapshot[] | null): Snapshot[] | null {
    return snapshots && visit ? visit.savedInto(snapshots) : snapshots;
  }

  function onChange(loaded: Loaded): void {
    set({ loaded, snapshots: withSaved(get().snapshots) });
    healer.review(get());
  }

  function leave(): void {
    visit?.leave();
    visit = null;
  }

  function load(): void {
    const place = trustedPlace(get());
    if (!isStarted || place === null) return;
    if (!visit?.isFor(place)) {
      leave();
      const saved = snapshotFor(get().snapshots ?? [], place);
      visit = startVisit(arrivalAt(place, saved, get().loaded), saved?.facts, host);
    }
    healer.cancel();
    reloadedAt = Date.now();
    const heardBefore = repliesHeard;
    void visit.reload(place).then((hasFailedToConnect) => {
      if (hasFailedToConnect && repliesHeard === heardBefore) set({ isUnreachable: true });
    });
  }

  /** Every change of place comes through here, so none can leave the old place's badge up, or skip its load. */
  function movePlace(change: Partial<Conditions>, isAskedFor = false): void {
    const hadPlace = trustedPlace(get()) !== null;
    set(change);
    const place = trustedPlace(get());
    if (place !== null && !(hadPlace && visit?.isFor(place) && (!isAskedFor || visit.wasAskedNear(place)))) load();
    watchIfNeeded();
  }

  function watchIfNeeded(): void {
    if (isStarted && get().fix !== null && get().chosen === null) {
      stopWatching ??= platform.watchFixes((fix) => movePlace({ fix, isFixInDoubt: false }));
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  async function searchForFix(isByUser: boolean): Promise<void> {
    // A prompt must not sit behind the system's dialog, saying that permission was refused.
    const mayPrompt = isByUser && get().locationProblem === 'denied';
    set(mayPrompt ? { isLocating: true, locationProblem: null } : { isLocating: true });
    const found = await platform.findFix(isByUser);
    search = null;
    const outcome =
      typeof found === 'string' ? { fix: null, locationProblem: found } : { ...found, locationProblem: null };
    movePlace({ ...outcome, isLocating: false, isFixInDoubt: false }, true);
    if (isStarted) healer.review(get());
  }

  /** Joins a search that is under way, and asks for permission after it if that is all that it lacked. */
  async function locate(isByUser = false): Promise<void> {
    if (search !== null) {
      await search;
      if (!isByUser || get().locationProblem !== 'denied') return;
    }
    search ??= searchForFix(isByUser);
    await search;
  }

  /** Returns whether time has passed unseen: in the background, asleep, or by a change of the clock. */
  function wake(): boolean {
    const { now, loaded } = get();
    const isSetBack = minuteOf(Date.now()) < minuteOf(now);
    const wasAway = !isRecent(awakeAt, Date.now(), AWAY_MS);
    awakeAt = Date.now();
    if (isSetBack) {
      // What was loaded would now look newer than it is, so the place starts afresh.
      leave();
      set({ now: awakeAt, loaded: loaded && arrivalAt({ point: loaded.anchor }, undefined, loaded) });
    }
    set(wasAway ? { isFixInDoubt: true } : {});
    return wasAway || isSetBack;
  }

  function verdictIsIn(): Promise<void> {
    return new Promise((resolve) => {
      const check = (): void => {
        const { loaded } = get();
        if (isStarted && loaded !== null && isReloading(loaded.slots)) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      check();
    });
  }

  async function reload(isByUser = false): Promise<void> {
    if (isByUser) healer.reset();
    wake();
    reloadedAt = Date.now();
    // The fix in hand is loaded while a new one is found. If that shows a move, it starts a load of its own.
    load();
    if (get().chosen === null) await locate(isByUser);
    await verdictIsIn();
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
    watchIfNeeded();
    void reload(true);
    return () => {
      isStarted = false;
      stopTicking();
      healer.cancel();
      watchIfNeeded();
      leave();
      search = null;
      isActive = true;
      set({ loaded: null });
    };
  }

  return {
    store,
    start,
    reload,
    locate,
    retry: (source) => {
      if (SOURCES[source].role === 'badge') void reload(true);
      else visit?.retry(source);
    },
    choose: (chosen, isByUser = false) => {
      if (chosen === null && get().chosen === null) return;
      healer.reset();
      // The phone is not followed while a place is chosen, so its last fix is dropped on the way back.
      movePlace(chosen === null ? { chosen, fix: null } : { chosen });
      if (chosen === null) void locate(isByUser);
    },
    setOnline: (isOnline) => {
      const isBack = isOnline && !get().isOnline;
      set(isBack ? { isOnline, isUnreachable: false } : { isOnline });
      if (isBack && isStarted) void reload();
    },
    setActive: (isNowActive) => {
      if (isActive) wake();
      isActive = isNowActive;
      if (isActive && isStarted) void reload();
    },
    setSnapshots: (snapshots) => set({ snapshots: withSaved(snapshots) }),
  };
}
