import { setMaxListeners } from 'node:events';

import { answer } from '../../fixtures/answer';
import { nwsPart } from '../../fixtures/nws';
import { UNSTORED_LIST } from '../../src/services/tides/stations';
import { createController } from '../../src/store/conditions/controller';
import { headline, localOf, NOW } from './badge';

const NWS = 'http://nws.invalid';
const OTHERS = 'http://others.invalid';

/** For a file whose worlds run on Jest's clock. */
export function onFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

function wait(ms, signal) {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new Error('Aborted'));
    if (!ms) return resolve(undefined);
    setTimeout(resolve, ms);
    setMaxListeners(0, signal);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/**
 * The real controller, with its requests answered in memory. A test may change `scene`, `latency(request)`, `problem`
 * (why there is no fix) and `override(request)`, which may give fields of another reply, or 'abort'.
 * `requests` holds those to NWS, and `shown` each badge in turn, however brief.
 */
export function worldOf(scene, { perHost = Infinity, isSubscriber = false, watches = true, ...settings } = {}) {
  const fetch = async (address, { signal }) => {
    const url = new URL(address);
    const request = { url, part: nwsPart(url), sentAt: Date.now() };
    (url.origin === NWS ? world.requests : world.otherRequests).push(request);
    const change = world.override(request);
    if (change === 'abort') throw new TypeError('Failed to connect');
    const usual = () => answer(world.scene, url, Date.now());
    const { status, body, delayMs, bodyDelayMs, isDeaf, onRead } = change?.status ? change : { ...usual(), ...change };
    // A deaf reply comes even if its request is aborted.
    const heeded = isDeaf ? new AbortController().signal : signal;
    await wait(delayMs ?? world.latency(request), heeded);
    const text = async () => {
      await wait(bodyDelayMs, heeded);
      if (!signal.aborted) onRead?.();
      return body;
    };
    return { ok: status === 200, status, text };
  };
  const fix = () => ({ point: world.point, isVague: false, time: Date.now() });
  const watchers = new Set();
  const controller = createController({
    access: { urls: { nws: NWS, tides: OTHERS, water: OTHERS }, fetch, headers: {}, perHost },
    stationLists: { tides: UNSTORED_LIST, thermometers: UNSTORED_LIST },
    isOfflineCertain: settings.isOfflineCertain ?? false,
    findFix: async (isByUser) => {
      world.searches.push(isByUser);
      if (world.fixDelayMs) await new Promise((resolve) => setTimeout(resolve, world.fixDelayMs));
      return world.problem ?? { fix: fix(), isCoarse: world.isCoarse };
    },
    watchFixes: (onFix) => {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
  });
  const isBusy = ({ isLocating, loaded }) =>
    isLocating || Object.values(loaded?.slots ?? {}).some(({ pending }) => pending);
  const world = {
    scene,
    controller,
    watchers,
    point: { lat: scene.place.lat, lon: scene.place.lon },
    problem: null,
    isCoarse: false,
    fixDelayMs: 0,
    searches: [],
    requests: [],
    otherRequests: [],
    shown: [],
    shownAt: null,
    stop: null,
    latency: () => 0,
    override: () => undefined,
    ...settings,
    state: () => controller.store.getState(),
    slots: () => world.state().loaded.slots,
    view: () => world.state().view,
    asked: (part) => world.requests.filter((request) => request.part === part),
    outlook: () => world.view().outlook,
    local: () => localOf({ now: world.state().now, place: world.scene.place }),
    badge: () => (world.view() === null ? 'no place' : headline(world.outlook(), world.local())),
    /** Lets some time pass, and gives the badge. */
    async pass(ms) {
      await jest.advanceTimersByTimeAsync(ms);
      return world.badge();
    },
    /** Lets every reply and time limit pass, and gives the badge. */
    async settle() {
      await jest.advanceTimersByTimeAsync(0);
      for (let timers = 0; isBusy(world.state()); timers += 1) {
        if (timers === 300) throw new Error('Loading never ends');
        await jest.advanceTimersToNextTimerAsync();
      }
      return world.badge();
    },
    /** The phone moves, and says so. */
    moveTo({ lat, lon }) {
      world.point = { lat, lon };
      if (world.problem === null) for (const onFix of [...watchers]) onFix(fix());
    },
    /** Opens the app or, once it is open, taps refresh. */
    start(changes = {}, point = undefined) {
      Object.assign(world, { scene: { ...world.scene, ...changes }, requests: [], shown: [] });
      if (point) world.moveTo(point);
      if (world.stop === null) world.stop = controller.start();
      else void controller.reload(true);
    },
    load(changes, point) {
      world.start(changes, point);
      return world.settle();
    },
  };
  if (isSubscriber) controller.setSnapshots([]);
  if (watches) {
    controller.store.subscribe(() => {
      const badge = world.badge();
      if (badge === 'no place' || badge === world.shown.at(-1)) return;
      Object.assign(world, { shown: [...world.shown, badge], shownAt: Date.now() });
    });
  }
  return world;
}
