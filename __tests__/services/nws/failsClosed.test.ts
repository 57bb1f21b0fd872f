import fc from 'fast-check';

import { answer } from '../../../fixtures/answer';
import { json } from '../../../fixtures/reply';
import { INLAND, RAMP } from '../../../fixtures/scenarios';
import { standIn } from '../../../fixtures/standIn';
import { conditionsAt } from '../../../scripts/lib/conditionsAt';
import { listen } from '../../../scripts/lib/listen';
import { explain } from '../../../src/features/badge/explanation';
import { advisoryHours } from '../../../src/features/badge/phrases';
import { summarize } from '../../../src/features/badge/summary';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import { GREEN, headline, localOf, NOW, UNCHECKED } from '../../support/badge';
import { RECORDED, recording, replay, repliesOf } from '../../support/recordings';
import { hasShared } from '../../support/shared';
import { onFakeClock, worldOf } from '../../support/world';

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));

describe('a bad reply over HTTP', () => {
  const UNREADABLE = 'Insufficient data: The National Weather Service sent a forecast that cannot be read';
  const PARTS = {
    points: UNREADABLE,
    grid: UNREADABLE,
    alerts: UNCHECKED,
    marineAlerts: UNCHECKED,
    waterGrid: 'Yellow: Wind on the water unavailable',
  };

  async function loadFrom(handler) {
    const server = await listen(handler);
    const urls = { nws: server.url, tides: server.url, water: server.url };
    const view = await conditionsAt(RAMP.place, { urls, fetch, headers: {}, perHost: Infinity }).finally(server.close);
    return headline(view.outlook, localOf());
  }

  const serving = (faults) => standIn((url) => answer({ ...RAMP, faults }, url, Date.now()));

  describe.each(['html', 'truncated', 'empty', 'wrongShape'])('%s', (fault) => {
    test.each([...Object.entries(PARTS), ['stations', GREEN]])('from %s gives %s', async (part, expected) => {
      expect(await loadFrom(serving({ [part]: fault }))).toBe(expected);
    });
  });

  test('alerts that are cut off by a dropped connection are not an empty list', async () => {
    const dropping = (request, response) => {
      if (!request.url.startsWith('/alerts')) return serving({})(request, response);
      response.writeHead(200, { 'Content-Length': 999 }).write('{"features":[]}', () => response.destroy());
    };
    expect(await loadFrom(dropping)).toBe(UNCHECKED);
  });

  test('every NWS request asks for GeoJSON', async () => {
    const accepted = new Set();
    const noting = (request, response) => {
      if (/^\/(points|gridpoints|alerts|stations)\b/.test(request.url)) accepted.add(request.headers.accept);
      serving({})(request, response);
    };
    expect([await loadFrom(noting), ...accepted]).toEqual([GREEN, 'application/geo+json']);
  });
});

describe('the order in which replies arrive', () => {
  onFakeClock();

  const rarely = (arbitrary) => fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
  const alert = fc.record({
    event: fc.constantFrom('Gale Warning', 'Small Craft Advisory', 'Heat Advisory'),
    on: fc.constantFrom('land', 'water'),
  });
  const fault = fc.tuple(
    fc.constantFrom('points', 'grid', 'alerts', 'marineAlerts', 'waterGrid'),
    fc.constantFrom('down', 'html', 'slow'),
  );
  const weather = fc.constantFrom({ windMph: 12 }, { gustMph: 25 }, { windMph: null }, { tempF: null });
  const scene = fc
    .tuple(rarely(weather), rarely(fc.array(alert, { minLength: 1, maxLength: 2 })), rarely(fault), rarely(weather))
    .map(([values, alerts, spoiled, water]) => ({
      waterWeather: () => water ?? {},
      weather: () => values ?? {},
      alerts,
      faults: Object.fromEntries(spoiled ? [spoiled] : []),
    }));
  const setting = fc.record({
    lon: fc.constantFrom(RAMP.place.lon, -122.345),
    perHost: fc.constantFrom(5, Infinity),
    delays: fc.array(whole(1, 500), { minLength: 23, maxLength: 23 }),
  });

  /** Every badge shown during the last of some loads, which ends as it does when all replies come at once. */
  async function shownDuring(scenes, { lon, perHost, delays }, minutesApart = 0) {
    const play = async (latency) => {
      jest.setSystemTime(NOW);
      const world = worldOf({ ...RAMP, place: { ...RAMP.place, lon } }, { perHost, latency });
      for (const each of scenes) {
        jest.setSystemTime(Date.now() + minutesApart * MINUTE_MS);
        await world.load(each);
      }
      const { badge, shown } = { badge: world.badge(), shown: world.shown };
      const chips = world.outlook().advisories.map(({ event, waters }) => [event, waters]);
      world.stop();
      return { badge, chips, shown };
    };
    let sent = 0;
    const [prompt, shuffled] = [await play(() => 0), await play(() => delays[sent++ % delays.length])];
    expect([shuffled.badge, shuffled.chips]).toEqual([prompt.badge, prompt.chips]);
    expect(shuffled.badge).not.toBe('checking');
    return shuffled.shown;
  }

  const check = (...property) => fc.assert(fc.asyncProperty(...property), { seed: 5, numRuns: 50 });
  const mild = (shown) => shown.filter((badge) => /^(Green|Yellow)/.test(badge));

  test('never changes a first load, in which Green and Yellow come only as the last word', async () => {
    await check(scene, setting, async (drawn, how) => {
      const shown = await shownDuring([drawn], how);
      expect(mild(shown.slice(0, -1))).toEqual([]);
    });
  });

  test('never changes a reload, and never brings back a Green that is old or has gone', async () => {
    await check(scene, scene, setting, fc.constantFrom(1, 16), async (before, after, how, minutes) => {
      const shown = await shownDuring([before, after], how, minutes);
      const stillFresh = minutes < 15 ? 1 : 0;
      // A check that fails turns a fresh Green to Yellow at once, ahead of the other replies.
      const between = mild(shown.slice(stillFresh, -1)).filter(
        (badge) => !stillFresh || !badge.endsWith('unavailable'),
      );
      expect(between).toEqual([]);
    });
  });
});

(hasShared ? describe : describe.skip)('damaged copies of the recordings', () => {
  onFakeClock();

  const DAMAGE = [undefined, null, '', 'text', '12', true, [], {}, [null]];
  const READ = /^(properties|features|geometry|values?|validTime|uom|\d+|wind|temperature|sky|weather|updateTime|elev)/;

  /** Drops, nulls or retypes one field, reached by a walk that favors the parts that the app reads. */
  function damage(reply, { turns, value }) {
    let [holder, key] = [{ reply }, 'reply'];
    for (const turn of turns) {
      const inner = holder[key];
      const keys = typeof inner === 'object' && inner !== null ? Object.keys(inner) : [];
      const favored = keys.filter((each) => READ.test(each)).slice(0, 20);
      const choices = favored.length > 0 && turn % 5 > 0 ? favored : keys;
      if (choices.length === 0) break;
      [holder, key] = [inner, choices[Math.floor(turn / 5) % choices.length]];
    }
    holder[key] = structuredClone(value);
  }

  const wound = fc.record({
    part: fc.constantFrom('points', 'grid', 'grid', 'grid', 'alerts', 'stations'),
    turns: fc.array(whole(0, 9999), { minLength: 1, maxLength: 6 }),
    value: fc.constantFrom(...DAMAGE),
  });

  test('no damage to one field of a lone Small Craft Advisory leaves a calm day Green', async () => {
    const [{ properties }] = recording('marine-2026-11-08/alerts-zone-ANZ338.json').features;
    const badges = new Set();
    for (const field of Object.keys(properties)) {
      for (const value of DAMAGE) {
        jest.setSystemTime(Date.parse('2026-11-08T14:22:15Z'));
        const reply = json({ features: [{ properties: { ...properties, [field]: value } }] });
        const override = ({ part }) => (part === 'alerts' ? reply : undefined);
        const world = worldOf(INLAND, { override, watches: false });
        badges.add(await world.load());
        world.stop();
      }
    }
    expect([...badges].sort()).toEqual(['Red: 12', 'Red: Small Craft Advisory', 'Red: text', UNCHECKED]);
  });

  // Each is Yellow or Red for something other than precipitation; Taunton six hours on, only for its advisory.
  test.each([...Object.keys(RECORDED).map((folder) => [folder, 0]), ['taunton-2026-07-15', 6]])(
    '%s, %i hours on, never crashes and is never Green',
    async (folder, hours) => {
      const { time, place } = RECORDED[folder];
      const { observation, ...intact } = repliesOf(folder);
      const text = JSON.stringify(intact);
      await fc.assert(
        fc.asyncProperty(fc.array(wound, { minLength: 1, maxLength: 6 }), async (wounds) => {
          const replies = { ...JSON.parse(text), observation };
          for (const each of wounds) damage(replies[each.part], each);
          // A list that is emptied is a good reply with nothing in force.
          fc.pre(hours === 0 || replies.alerts.features?.length !== 0);
          jest.setSystemTime(time + hours * HOUR_MS);
          const world = worldOf({ place }, { override: ({ url }) => replay(replies, url), watches: false });
          expect(await world.load()).toMatch(/^(Yellow|Red|Insufficient data)/);
          const [shown, local] = [world.outlook(), localOf({ now: Date.now(), place })];
          const words = [
            summarize(shown, local),
            shown.state === 'judged' && explain(shown, world.view(), local),
            shown.advisories.map((advisory) => advisoryHours(advisory, local)),
          ];
          world.stop();
          expect(JSON.stringify(words)).not.toMatch(/NaN|undefined|Invalid|\[missing/);
        }),
        { seed: 7, numRuns: 25 },
      );
    },
  );
});
