// Over the few miles that a map shows, the earth is flat enough.
import { MILES_PER_DEGREE, type Point, wrapLongitude } from './point';

type Offset = { eastMi: number; northMi: number };

export function degreesAcross(center: Point, miles: number): { latDeg: number; lonDeg: number } {
  const latDeg = miles / MILES_PER_DEGREE;
  return { latDeg, lonDeg: Math.min(360, latDeg / Math.cos((center.lat * Math.PI) / 180)) };
}

export function offsetFrom(center: Point, point: Point): Offset {
  const mile = degreesAcross(center, 1);
  return {
    eastMi: wrapLongitude(point.lon - center.lon) / mile.lonDeg,
    northMi: (point.lat - center.lat) / mile.latDeg,
  };
}

export function movedBy(center: Point, { eastMi, northMi }: Offset): Point {
  const mile = degreesAcross(center, 1);
  return { lat: center.lat + northMi * mile.latDeg, lon: wrapLongitude(center.lon + eastMi * mile.lonDeg) };
}
