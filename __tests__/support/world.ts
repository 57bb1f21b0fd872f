import { setMaxListeners } from 'node:events';

import { answer } from '../../fixtures/answer';
import { nwsPart } from '../../fixtures/nws';
import { outlookFor } from '../../src/lib/badge/outlook';
import { createLoader } from '../../src/store/conditions/loader';
import { headline, localOf, NOW, viewerAt } from './badge';

const NWS = 'http://nws.invalid';
const OTHERS = 'http://others.invalid';
const NOT_FOUND = { status: 404, body: '' };

/** For a file whose worlds run on Jest's clock. */
export function onFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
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
 * The real loader, with NWS's requests answered in memory. A test may change `scene`, `latency(request)`, and
 * `override(request)`, which may give fields of another reply, or 'abort'. `shown` is each badge in turn, however brief.
 */
export function worldOf(scene, { perHost = Infinity, viewer = {}, watches = true, ...settings } = {}) {
  const fetch = async (address, { signal }) => {
    const url = new URL(address);
    const request = { url, part: nwsPart(url), sentAt: Date.now() };
    if (url.origin === NWS) world.requests.push(request);
    const change = world.override(request);
    if (change === 'abort') throw new TypeError('Failed to connect');
    const usual = () => (url.origin === NWS ? answer(world.scene, url, Date.now()) : NOT_FOUND);
    const { status, body, delayMs, bodyDelayMs } = change?.status ? change : { ...usual(), ...change };
    await wait(delayMs ?? world.latency(request), signal);
    return { ok: status === 200, status, text: () => wait(bodyDelayMs, signal).then(() => body) };
  };
  const urls = { nws: NWS, tides: OTHERS, water: OTHERS };
  const loader = createLoader({ urls, fetch, headers: {}, perHost }, () => Date.now());
  const world = {
    scene,
    loader,
    point: { lat: scene.place.lat, lon: scene.place.lon },
    requests: [],
    shown: [],
    shownAt: null,
    latency: () => 0,
    override: () => undefined,
    ...settings,
    state: () => loader.store.getState(),
    asked: (part) => world.requests.filter((request) => request.part === part),
    outlook: () => outlookFor(world.state(), { ...viewerAt(world.point, Date.now()), ...viewer }),
    badge: () => headline(world.outlook(), localOf({ now: Date.now(), place: world.scene.place })),
    /** Lets every reply and time limit pass, and gives the badge. */
    async settle() {
      await jest.runAllTimersAsync();
      return world.badge();
    },
    start(changes = {}, point = world.point) {
      Object.assign(world, { point, scene: { ...world.scene, ...changes }, requests: [], shown: [] });
      void loader.load(point);
    },
    load(changes, point) {
      world.start(changes, point);
      return world.settle();
    },
  };
  if (watches) {
    loader.store.subscribe(() => {
      const badge = world.badge();
      if (badge !== world.shown.at(-1)) Object.assign(world, { shown: [...world.shown, badge], shownAt: Date.now() });
    });
  }
  return world;
}
