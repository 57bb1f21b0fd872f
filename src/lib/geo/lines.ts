import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';

import { MILES_PER_DEGREE, type Point, wrapLongitude } from './point';

/**
 * Miles to the nearest of some lines, on a flat map centered on the point: within 1% up to 100 mi.
 * Turf's own measure takes hundreds of milliseconds over a coastline.
 */
export function milesToLines({ lat, lon }: Point, lines: Position[][]): number {
  const eastward = Math.cos((lat * Math.PI) / 180);
  let nearest = Infinity;
  for (const line of lines) {
    let [ax, ay] = [NaN, NaN];
    for (const position of line) {
      const bx = wrapLongitude((position[0] ?? NaN) - lon) * eastward;
      const by = (position[1] ?? NaN) - lat;
      const dx = bx - ax;
      const dy = by - ay;
      // A line's first point has no segment yet, and one on the far side of the globe wraps across the whole map.
      if (Math.abs(dx) < 90 * eastward) {
        const along = Math.max(0, Math.min(1, -(ax * dx + ay * dy) / (dx * dx + dy * dy) || 0));
        nearest = Math.min(nearest, (ax + along * dx) ** 2 + (ay + along * dy) ** 2);
      }
      ax = bx;
      ay = by;
    }
  }
  return Math.sqrt(nearest) * MILES_PER_DEGREE;
}

/** Zero inside any of the rings, which need not be closed. */
export function milesToOutline(point: Point, rings: Position[][]): number {
  const closed = rings.map((ring) => [...ring, ...ring.slice(0, 1)]);
  const holdsPoint = (ring: Position[]): boolean =>
    ring.length > 3 && booleanPointInPolygon([point.lon, point.lat], { type: 'Polygon', coordinates: [ring] });
  return closed.some(holdsPoint) ? 0 : milesToLines(point, closed);
}
