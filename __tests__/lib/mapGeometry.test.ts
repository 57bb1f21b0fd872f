import fc from 'fast-check';

import { readCoordinates, writeCoordinates } from '../../src/lib/geo/coordinateText';
import { movedBy, offsetFrom } from '../../src/lib/geo/flatMap';
import { milesBetween, pointAt } from '../../src/lib/geo/point';
import { nearestFirst } from '../../src/lib/geo/nearest';

const SEEDED = { seed: 5 };
const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
const points = fc.record({ lat: between(-15, 72), lon: between(-180, 180) });

describe('typed coordinates', () => {
  test.each([
    '39.77, -86.16',
    ' 39.77   -86.16\n',
    '(39.77,-86.16)',
    '\ufeff+39.77;\u00a0−86.16',
    '39.77° N, 86.16° W',
    '39.77n 86.16w',
  ])('%j is read', (text) => expect(readCoordinates(text)).toEqual({ lat: 39.77, lon: -86.16 }));

  test.each([
    '',
    '39.77',
    '39,77, -86,16',
    '91, 0',
    '0, 181',
    '39.77 N, -86.16 W',
    '86.16 W, 39.77 N',
    "39°46' -86°9'",
  ])('%j is refused', (text) => expect(readCoordinates(text)).toBeNull());

  test('what is written reads back within a few feet', () => {
    fc.assert(
      fc.property(points, (point) => milesBetween(point, readCoordinates(writeCoordinates(point))) < 0.001),
      SEEDED,
    );
  });
});

describe('the flat map', () => {
  test('keeps distances to 1% out to 25 miles, and can be undone', () => {
    const property = fc.property(points, between(1, 25), between(0, 360), (center, miles, bearing) => {
      const point = pointAt(center, miles, bearing);
      const offset = offsetFrom(center, point);
      expect(Math.abs(Math.hypot(offset.eastMi, offset.northMi) / miles - 1)).toBeLessThan(0.01);
      expect(milesBetween(movedBy(center, offset), point)).toBeLessThan(1e-6);
    });
    fc.assert(property, SEEDED);
  });

  test('east is east across the date line', () => {
    expect(offsetFrom({ lat: 52, lon: 179.99 }, { lat: 52, lon: -179.99 }).eastMi).toBeCloseTo(0.85, 2);
  });
});

test('a radius keeps exactly what lies inside it, nearest first', () => {
  const spokes = fc.uniqueArray(fc.tuple(fc.integer({ min: 0, max: 200 }), between(0, 360)), { selector: ([n]) => n });
  const property = fc.property(points, spokes, (center, chosen) => {
    const items = chosen.map(([tenths, bearing]) => ({ tenths, ...pointAt(center, tenths / 10 + 0.05, bearing) }));
    const inside = chosen.map(([tenths]) => tenths).filter((tenths) => tenths < 100);
    expect(nearestFirst(items, center, 10).map(({ tenths }) => tenths)).toEqual(inside.sort((a, b) => a - b));
  });
  fc.assert(property, SEEDED);
});
