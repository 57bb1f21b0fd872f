import type { Position } from 'geojson';
import { feature } from 'topojson-client';

import { milesToLines, US_OUTLINES } from './outlines';
import type { Point } from './point';

// The nation's outline also runs along Canada and Mexico. These boxes hold dry stretches of that, and no shore.
const LAND_BORDERS = [
  { west: -116.9, east: -98, south: 25, north: 50 },
  { west: -122, east: -90, south: 48, north: 50 },
  { west: -74.3, east: -68, south: 44.95, north: 48 },
];

function isLandBorder([lon = NaN, lat = NaN]: Position): boolean {
  return LAND_BORDERS.some(({ west, east, south, north }) => lon > west && lon < east && lat > south && lat < north);
}

function traceShores(): Position[][] {
  const rings = feature(US_OUTLINES, US_OUTLINES.objects.nation).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  return rings.flatMap((ring) => {
    const stretches: Position[][] = [[]];
    for (const position of ring) {
      if (isLandBorder(position)) stretches.push([]);
      else stretches.at(-1)?.push(position);
    }
    return stretches.filter((stretch) => stretch.length > 1);
  });
}

let shores: Position[][] | undefined;

/** To the sea or a Great Lake, by outlines that can be a few miles out and omit small bays and islands. */
export function milesToCoast(point: Point): number {
  shores ??= traceShores();
  return milesToLines(point, shores);
}
