import fc from 'fast-check';
import * as v from 'valibot';

import { outlookFor } from '../../../src/lib/badge/outlook';
import { milesBetween, pointAt } from '../../../src/lib/geo/point';
import { newestPlaces, snapshotFor, SnapshotSchema, takeSnapshot } from '../../../src/lib/saved/snapshot';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import { fromSnapshot } from '../../../src/store/conditions/state';
import FORMAT_1 from './format1.json';

const SEED = { seed: 61, numRuns: 300 };
const SAVED = v.parse(SnapshotSchema, FORMAT_1);
const { anchor, savedAt, facts } = SAVED;

function openedOffline(snapshot, now, keepsSaved = true) {
  const viewer = { now, point: anchor, accuracyMi: null, isPointInDoubt: false, isOnline: false, keepsSaved };
  const outlook = outlookFor(fromSnapshot(snapshot), viewer);
  return outlook.state === 'judged' ? outlook.today.level : outlook.state;
}

test('a file of format 1 opens whole', () => {
  expect(SAVED).toEqual(FORMAT_1);
  expect(openedOffline(SAVED, savedAt)).toBe('green');
});

test('a saved Green lasts an hour, then is Yellow, then grey; a free user never sees it', () => {
  expect(openedOffline(SAVED, savedAt + HOUR_MS)).toBe('green');
  fc.assert(
    fc.property(fc.integer({ min: 61, max: 14 * 24 * 60 }), fc.constantFrom(1, -1), (minutes, direction) => {
      const now = savedAt + direction * minutes * MINUTE_MS;
      expect(openedOffline(SAVED, now)).not.toBe('green');
      expect(openedOffline(SAVED, now, false)).toBe('offline');
    }),
    SEED,
  );
  expect(openedOffline(SAVED, SAVED.forecast.value.issuedAt + 19 * HOUR_MS)).toBe('noForecast');
});

test('a forecast saved before its advisories had ever loaded is not Green', () => {
  const loaded = {
    ...fromSnapshot(SAVED),
    advisories: { value: null, loadedAt: null, failure: 'refused', pending: false },
  };
  expect(openedOffline(takeSnapshot(loaded, { facts, now: savedAt }, undefined), savedAt)).toBe('yellow');
});

test("the phone's place takes a snapshot within a mile, and a chosen place only its own", () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 3, noNaN: true }), fc.integer({ min: 0, max: 359 }), (miles, bearing) => {
      const point = pointAt(anchor, miles, bearing);
      expect(snapshotFor([SAVED], { point })).toBe(milesBetween(anchor, point) < 1 ? SAVED : undefined);
      expect(snapshotFor([SAVED], { point, name: 'Next door' })).toBeUndefined();
    }),
    SEED,
  );
  expect(snapshotFor([SAVED], { point: anchor, name: 'Seattle, WA' })).toBe(SAVED);
  const farther = { ...SAVED, anchor: pointAt(anchor, 0.5, 0) };
  expect(snapshotFor([farther, SAVED], { point: anchor })).toBe(SAVED);
});

test('the ten newest places are kept, each once and at its newest', () => {
  const visits = fc.uniqueArray(fc.record({ place: fc.nat(14), at: fc.nat(999) }), {
    selector: ({ at }) => at,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(visits, (list) => {
      const entries = list.map(({ place, at }) => ({ snapshot: { anchor: { lat: place, lon: 0 }, savedAt: at } }));
      const latest = new Map([...list].sort((a, b) => a.at - b.at).map(({ place, at }) => [place, at]));
      const expected = [...latest.values()].sort((a, b) => b - a).slice(0, 10);
      expect(newestPlaces(entries).map(({ snapshot }) => snapshot.savedAt)).toEqual(expected);
    }),
    SEED,
  );
});

test.each([
  ['days old', { issuedAt: savedAt - 72 * HOUR_MS }],
  ['without wind', { windMph: [] }],
])('a forecast that comes %s does not replace the saved one, nor start a snapshot', (_name, change) => {
  const now = savedAt + HOUR_MS;
  const loaded = { ...fromSnapshot(SAVED), forecast: { value: { ...SAVED.forecast.value, ...change }, loadedAt: now } };
  expect(takeSnapshot(loaded, { facts, now }, SAVED)).toEqual(SAVED);
  expect(takeSnapshot(loaded, { facts, now }, undefined)).toBeNull();
});
