import { milesBetween, type Point } from './point';

// No degree of latitude is shorter than this, so it safely rules places out before the costly measure.
const MIN_MILES_PER_DEGREE = 68;

/** Those within `maxMiles` of `from`, nearest first, each with its distance. */
export function nearestFirst<T extends Point>(places: T[], from: Point, maxMiles: number): (T & { miles: number })[] {
  return places
    .filter(({ lat }) => Math.abs(lat - from.lat) * MIN_MILES_PER_DEGREE <= maxMiles)
    .map((place) => ({ ...place, miles: milesBetween(from, place) }))
    .filter(({ miles }) => miles <= maxMiles)
    .sort((a, b) => a.miles - b.miles);
}
