import { milesBetween, type Point } from './point';

// A degree of latitude is never shorter.
const MIN_MILES_PER_DEGREE = 68;

/** Those within `maxMiles` of `from`, nearest first, each with its distance. */
export function nearestFirst<T extends Point>(places: T[], from: Point, maxMiles: number): (T & { miles: number })[] {
  return places
    .filter(({ lat }) => Math.abs(lat - from.lat) * MIN_MILES_PER_DEGREE <= maxMiles)
    .map((place) => ({ ...place, miles: milesBetween(from, place) }))
    .filter(({ miles }) => miles <= maxMiles)
    .sort((a, b) => a.miles - b.miles);
}
