import type { Point } from '@paddling/contract';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import * as v from 'valibot';

export type { Point };

/** For what the phone stores. The contract's own schemas are not loaded until a community screen needs them. */
export const pointSchema: v.GenericSchema<unknown, Point> = v.object({ lat: v.number(), lon: v.number() });

export function milesBetween(a: Point, b: Point): number {
  return distance([a.lon, a.lat], [b.lon, b.lat], { units: 'miles' });
}

export function isSamePoint(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** A move of this much loads a place afresh. */
export const SAME_PLACE_MI = 1;

export const MILES_PER_DEGREE = milesBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** Into -180 to 180, for the Aleutians. */
export function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}

export function pointAt(from: Point, miles: number, bearingDeg: number): Point {
  const [lon = NaN, lat = NaN] = destination([from.lon, from.lat], miles, bearingDeg, { units: 'miles' }).geometry
    .coordinates;
  return { lat, lon: wrapLongitude(lon) };
}
