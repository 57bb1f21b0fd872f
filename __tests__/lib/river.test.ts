import fc from 'fast-check';

import { pointAt } from '../../src/lib/geo/point';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/span';
import { judgeRiver, poolRivers, riverUp, trendAt } from '../../src/lib/water/river';
import { hasShared, sharedText } from '../support/shared';

const NOW = Date.parse('2027-01-06T15:00Z');
const RAMP = { lat: 39.77, lon: -86.16 };

/** One height an hour, back from now. */
const hourly = (hours, feetAt) =>
  Array.from({ length: hours }, (_, ago) => ({ time: NOW - ago * HOUR_MS, feet: feetAt(ago) }));

test.each([
  [4.1, 1],
  [4.09, null],
])('a river that kept to 3.1 ft and now reads %d is up by %s', (feet, upFt) => {
  expect(judgeRiver(hourly(168, (ago) => (ago === 0 ? feet : 3.1)))).toMatchObject({ time: NOW, upFt });
});

test('the median swing of an even count of days is the mean of the middle two', () => {
  // Today's swing is the largest, so the middle two of the six are 1 and 2.
  const swings = [9, 0, 0, 1, 2, 3];
  const week = (now) => hourly(144, (ago) => (ago === 0 ? now : 10 - (ago % 2) * swings[Math.floor(ago / 24)]));
  expect([judgeRiver(week(12.5)).upFt, judgeRiver(week(12.49)).upFt]).toEqual([2.5, null]);
});

test('it takes five days of heights, and looks back no more than seven', () => {
  const rise = (ago) => (ago === 0 ? 9 : 3);
  expect([judgeRiver([]), judgeRiver(hourly(96, rise)), judgeRiver(hourly(97, rise)).upFt]).toEqual([null, null, 6]);
  expect(judgeRiver(hourly(200, (ago) => (ago < 168 ? 9 : 3))).upFt).toBeNull();
});

test.each([
  [4.35, 'rising'],
  [4.34, 'steady'],
  [4.26, 'steady'],
  [4.25, 'falling'],
])('from 4.3 ft an hour ago, %d is %s', (feet, trend) => {
  const between = { time: NOW - 30 * MINUTE_MS, feet: 7 };
  expect(judgeRiver([between, ...hourly(168, (ago) => [feet, 4.3][ago] ?? 1)]).trend).toBe(trend);
});

test('there is no trend across a gap', () => {
  expect(judgeRiver(hourly(168, () => 3).toSpliced(1, 1)).trend).toBeNull();
});

test('a 10 ft tide is never up, from neaps to springs', () => {
  const wave = (hours, period) => Math.cos((2 * Math.PI * hours) / period);
  // The moon's and the sun's tides, whose range runs from 5 ft to 10 ft and back in 14.8 days.
  const tide = (hours) => 3.75 * wave(hours, 12.4206) + 1.25 * wave(hours, 12);
  const heights = Array.from({ length: 37 * 96 }, (_, step) => ({ time: step * 15 * MINUTE_MS, feet: tide(step / 4) }));
  const verdicts = new Set();
  for (let end = 7 * 96; end < heights.length; end += 2)
    verdicts.add(judgeRiver(heights.slice(end - 7 * 96, end)).upFt);
  expect([...verdicts]).toEqual([null]);
});

test("neither the gauge's datum nor the order of the heights changes the verdict", () => {
  const hundredths = fc.array(fc.nat(60), { minLength: 168, maxLength: 168 });
  fc.assert(
    fc.property(hundredths, fc.nat(300), fc.integer({ min: -200, max: 9000 }), (noise, rise, datum) => {
      const week = (zero) => hourly(168, (ago) => zero + (noise[ago] + (ago < 3 ? rise : 0)) / 100);
      expect(judgeRiver(week(datum).reverse())).toEqual(judgeRiver(week(0)));
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('rivers that are held', () => {
  const river = (id, miles, upFt, time = NOW) => ({
    id,
    name: id,
    point: pointAt(RAMP, miles, 0),
    miles,
    time,
    upFt,
    trend: 'rising',
  });

  test('one that is up stays up until a newer height says otherwise', () => {
    const after = (...later) => riverUp(poolRivers([[river('a', 5, 3)], later], RAMP, Infinity), NOW)?.id;
    expect([after(), after(river('b', 1, null)), after(river('a', 5, null, NOW - 1))]).toEqual(['a', 'a', 'a']);
    expect([after(river('a', 5, null, NOW + 1)), after(river('b', 1, 2))]).toEqual([undefined, 'b']);
  });

  test('one goes when a move puts it out of reach', () => {
    const from = (miles, seaMi) => poolRivers([[river('a', 2, 3)]], pointAt(RAMP, miles, 180), seaMi);
    expect(from(7, 1.1)).toMatchObject([{ miles: expect.closeTo(9) }]);
    expect([from(9, 1.1), from(2, 1)]).toEqual([[], []]);
  });

  test('only a fresh one counts, and its trend only at its own gauge', () => {
    const rivers = [river('a', 2, 3)];
    const late = NOW + 6 * HOUR_MS + 1;
    expect([trendAt('a', rivers, NOW), trendAt('b', rivers, NOW)]).toEqual(['rising', null]);
    expect([trendAt('a', rivers, late), riverUp(rivers, late)]).toEqual([null, null]);
  });
});

(hasShared ? test : test.skip)('on real gauges, it fires in exactly the hours that their manifest lists', () => {
  const rowsOf = (file, separator) =>
    sharedText(`recordings/water/levels/${file}`)
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(separator));
  const manifest = rowsOf('MANIFEST.tsv', '\t');
  expect(manifest).toHaveLength(8);
  for (const [file, , , , , , , judged, firing, , spells] of manifest) {
    const heights = rowsOf(file, ',').map(([time, feet]) => ({ time: Date.parse(time), feet: Number(feet) }));
    const verdicts = heights
      .filter(({ time }) => time % HOUR_MS === 0)
      .flatMap(
        (end) => judgeRiver(heights.filter(({ time }) => time <= end.time && time > end.time - 8 * DAY_MS)) ?? [],
      );
    const spans = (spells.match(/\S+\/\S+/g) ?? []).map((spell) =>
      spell.split('/').map((hour) => Date.parse(hour.replace('Z', ':00Z'))),
    );
    const listed = verdicts.filter(({ time }) => spans.some(([from, to]) => time >= from && time <= to));
    expect([file, verdicts.length, listed.length]).toEqual([file, Number(judged), Number(firing)]);
    expect(verdicts.filter(({ upFt }) => upFt !== null)).toEqual(listed);
  }
});
