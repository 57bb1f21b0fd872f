import fc from 'fast-check';

import { declutter } from '../../src/features/map/declutter';

const CENTER = { lat: 0, lon: 0 };
const MILES_PER_DEGREE = 69.09;
const degrees = fc.integer({ min: -150, max: 150 }).map((thousandths) => thousandths / 1000);

test('at any zoom, no pin lies on another, and every pin can be opened', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(degrees, degrees), { maxLength: 40 }),
      fc.integer({ min: 5, max: 300 }),
      (points, pxPerMi) => {
        const opened = [];
        const pins = points.map(([lat, lon], id) => ({
          id,
          point: { lat, lon },
          tag: {},
          onPress: () => opened.push(id),
        }));
        const drawn = declutter(
          { center: CENTER, pins, onCluster: (all) => all.forEach((pin) => pin.onPress()) },
          pxPerMi,
        );
        drawn.forEach((pin) => pin.onPress());
        expect(opened.sort((a, b) => a - b)).toEqual(pins.map(({ id }) => id));

        const size = ({ tag }) => (tag ? { lon: 104, lat: 56 } : { lon: 48, lat: 48 });
        const areApart = (a, b, axis) =>
          Math.abs(a.point[axis] - b.point[axis]) * MILES_PER_DEGREE * pxPerMi >
          (size(a)[axis] + size(b)[axis]) / 2 - 1;
        const covered = drawn.filter((a) =>
          drawn.some((b) => a !== b && !areApart(a, b, 'lat') && !areApart(a, b, 'lon')),
        );
        expect(covered).toEqual([]);
      },
    ),
    { seed: 21 },
  );
});
