// Reads the card's lines back into clock times, as a paddler would, and holds them against the bars and the weather.
import fc from 'fast-check';

import { spoken, summarizeDay } from '../../../src/features/badge/summary';
import { barsWithFigures } from '../../../src/features/forecast/barFigures';
import { unbroken } from '../../../src/i18n/format';
import { judgeDay } from '../../../src/lib/badge/day';
import { alertOf, at, localOf, outlook, spell } from '../../support/badge';

const HOUR = 3_600_000;
const RANK = { green: 0, yellow: 1, red: 2 };
// Seattle's, on 12 and 13 May.
const SUN = [
  { rise: at(5, 36), set: at(20, 36) },
  { rise: at(29, 35), set: at(44, 37) },
];
const WEATHER = [
  { windMph: 12 },
  { windMph: 16 },
  { gustMph: 17 },
  { gustMph: 25 },
  { tempF: 50 },
  { tempF: 35 },
  { precipPct: 60 },
  { thunder: 'chance' },
  { thunder: 'likely' },
  { fog: true },
  { windMph: null },
  { gustMph: null },
];
const EVENTS = ['Small Craft Advisory', 'Heat Advisory', 'Dense Smoke Advisory'];

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const spellsOf = (values, maxLength) =>
  fc.array(fc.tuple(whole(3, 22), whole(1, 5), fc.noBias(fc.constantFrom(...values))), { maxLength, size: 'max' });

const aDay = fc
  .tuple(
    whole(0, 24 * 60 - 1),
    fc.constantFrom(0, 0, 1),
    spellsOf(WEATHER, 6),
    spellsOf(WEATHER.slice(0, 4), 1),
    spellsOf(EVENTS, 1),
    fc.noBias(fc.constantFrom(null, null, null, null, { windMph: 11 }, { gustMph: 28 })),
  )
  .map(([minute, ahead, land, water, alerts, station]) => {
    const spells = (drawn) =>
      drawn.map(([from, length, values]) => spell(from + 24 * ahead, from + length + 24 * ahead, values));
    const listed = spells(alerts).map(({ start, end }, index) => alertOf(alerts[index][2], { start, ends: end }));
    const given = { now: at(0, minute), weather: spells(land), otherSide: spells(water), listed, station };
    const { evidence } = outlook(given);
    const day = judgeDay(evidence, ahead);
    const during = (hour, name) =>
      given.weather.some((each) => each[name] && each.start < hour.end && hour.start < each.end);
    const bars = day.hours.map((hour) => ({
      start: hour.start,
      end: hour.end,
      level: hour.level,
      thunder: during(hour, 'thunder'),
      murk:
        during(hour, 'fog') ||
        listed.some((each) => /Smoke/.test(each.event) && each.start < hour.end && hour.start < each.ends),
    }));
    return { now: given.now, sun: SUN[ahead], bars, summary: summarizeDay(day, evidence, localOf(given)) };
  });

/** The first time that the clock reads `words`, at `after` or later. */
function timeOf(words, after) {
  const [, hour, minute = 0, half] = /^(\d+)(?::(\d+))? ([ap]m)$/.exec(
    { noon: '12 pm', midnight: '12 am' }[words] ?? words,
  );
  let time = at((hour % 12) + (half === 'pm' ? 12 : 0), Number(minute));
  while (time < after) time += 24 * HOUR;
  return time;
}

/** The spans that a phrase names. One without an end runs to `last`. */
function read(phrase, first, last) {
  let reached = first;
  return phrase
    .replace(/ \(.*?\)|, on the water/g, '')
    .split(', and ')
    .map((part) => {
      if (/rest of today|all day/.test(part)) return { start: first, end: last };
      if (/as measured/.test(part)) return { start: first, end: (Math.floor(first / HOUR) + 2) * HOUR };
      const [, isAtTimes, from = 'now', until = 'sunset'] =
        /^(at times )?(?:from )?(?!until)(.+?)(?: (?:until|to) (?:at least )?(.+))?$/.exec(part) ?? [
          null,
          undefined,
          undefined,
          /^until (?:at least )?(.+)$/.exec(part)[1],
        ];
      const fromInFull = /^[\d:]+$/.test(from) ? `${from} ${until.slice(-2)}` : from;
      const start = from === 'now' ? first : timeOf(fromInFull, reached);
      reached = until === 'sunset' ? last : timeOf(until, start + 1);
      return { start, end: reached, isAtTimes: !!isAtTimes };
    });
}

const isIn = (span) => (bar) => bar.start < span.end && span.start < bar.end;
const readOver = (bars, phrase) => read(phrase, bars[0].start, bars.at(-1).end);
const afterFirstWord = (line) => line.slice(line.indexOf(' ') + 1);

const DAYS = fc.sample(aDay, { seed: 20, numRuns: 600 });
const withWindow = DAYS.filter(({ summary }) => summary.window);

/** A phrase's spans hold every bar that `has`, and no other but for those that it names "at times". */
function expectToName(phrase, bars, has) {
  const spans = readOver(bars, phrase);
  const unnamed = bars.filter((bar) => has(bar) && !spans.some((span) => isIn(span)(bar)));
  const wronged = spans
    .flatMap((span) => bars.filter(isIn(span)).slice(0, span.isAtTimes ? 1 : undefined))
    .filter((bar) => !has(bar));
  expect({ phrase, unnamed, wronged }).toEqual({ phrase, unnamed: [], wronged: [] });
}

test('the days drawn have every kind of line', () => {
  const lines = DAYS.flatMap(({ summary }) => [
    summary.timing,
    summary.window?.text,
    summary.window?.ashore,
    spoken(summary),
  ]);
  const kinds = [
    /, and \d/,
    /at times/,
    /at least/,
    /\(cold/,
    /on the water/,
    /measured/,
    /^Best/,
    /^Be ashore/,
    /2 cautions/,
  ];
  expect(kinds.filter((kind) => lines.filter((line) => kind.test(line)).length < 3)).toEqual([]);
});

test("the timing line names the hours of the day's color, and gives no hour a better or a worse one", () => {
  for (const { bars, summary } of DAYS.filter((each) => each.summary.level !== null)) {
    if (summary.level === 'green') expect(bars.filter(({ level }) => level !== 'green')).toEqual([]);
    else expectToName(afterFirstWord(summary.timing), bars, ({ level }) => level === summary.level);
  }
});

test('the thunder caution names the hours with thunder, and no others', () => {
  for (const { bars, summary } of DAYS.filter((each) => each.bars.some(({ thunder }) => thunder))) {
    expectToName(summary.cautions[0].text.replace(/^.*?, /, ''), bars, ({ thunder }) => thunder);
  }
});

test('every window can be used: long enough, in daylight, clear, and no better than its bars', () => {
  for (const { now, sun, bars, summary } of withWindow) {
    const { text } = summary.window;
    const worst = RANK[text.startsWith('Best') ? summary.level : text.split(' ')[0].toLowerCase()];
    for (const span of read(afterFirstWord(text), bars[0].start, sun.set)) {
      expect({
        text,
        isLong: span.end - span.start >= (span.start === now ? HOUR : 2 * HOUR),
        isLit: sun.rise <= span.start && span.end <= sun.set,
        bad: bars
          .filter(isIn(span))
          .filter((bar) => !(RANK[bar.level] <= Math.min(worst, 1)) || bar.thunder || bar.murk),
      }).toEqual({ text, isLong: true, isLit: true, bad: [] });
    }
  }
});

test('a window that ends straight in Red or thunder says when to be ashore', () => {
  for (const { sun, bars, summary } of withWindow) {
    const [{ end }] = read(afterFirstWord(summary.window.text), bars[0].start, sun.set);
    const next = bars.find(({ start }) => start === end);
    if (next?.level === null) continue;
    const said = summary.window.ashore && timeOf(summary.window.ashore.replace('Be ashore by ', ''), bars[0].start);
    expect(said).toBe(next?.level === 'red' || next?.thunder ? end : null);
  }
});

test('a Green day with thunder, fog or darkness always leads with its cautions', () => {
  for (const { now, sun, bars, summary } of DAYS.filter((each) => each.summary.level === 'green')) {
    const isDark = bars[0].start === now && (now < sun.rise || now >= sun.set);
    const count = [bars.some((bar) => bar.thunder), bars.some((bar) => bar.murk), isDark].filter(Boolean).length;
    expect(spoken(summary).split(':')[0]).toBe(
      ['Green', 'Green, 1 caution', 'Green, 2 cautions', 'Green, 3 cautions'][count],
    );
  }
});

test('the tallest bar has its figure, and no figure touches another or a taller bar', () => {
  const heights = fc.array(whole(0, 12), { minLength: 3, maxLength: 24, size: 'max' });
  fc.assert(
    fc.property(heights, whole(9, 40), whole(15, 30), (tops, barWidth, figureWidth) => {
      const labeled = barsWithFigures(tops, barWidth, figureWidth).flatMap((has, index) => (has ? index : []));
      expect(labeled.map((index) => tops[index])).toContain(Math.max(...tops));
      for (const index of labeled) {
        const apart = (other) => Math.abs(other - index) * barWidth;
        expect(labeled.filter((other) => other !== index && apart(other) <= figureWidth)).toEqual([]);
        expect(
          tops.filter((top, other) => top > tops[index] && apart(other) < (barWidth + figureWidth) / 2 - 2),
        ).toEqual([]);
      }
    }),
    { seed: 20 },
  );
});

test('no time, date or figure can break across lines', () => {
  expect(unbroken('Gusts 35 km/h from 5 to 7 pm on Fri, Jan 8, 2 mi away').replaceAll('\u00a0', '~')).toBe(
    'Gusts 35~km/h from 5~to~7~pm on Fri,~Jan~8, 2~mi away',
  );
});
