export type Point = { lat: number; lon: number };

const CELLS_PER_DEGREE = 100;

/**
 * Rounding moves a point by at most 0.49 mi, so a search returns everything within the radius plus this margin of the
 * rounded point. The phone, which knows the exact point, measures from there and drops what is beyond the radius.
 */
export const CELL_MARGIN_MI = 0.5;

export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0, so that a cell has one spelling.
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;
}

/** The only form in which a search position leaves the phone. */
export function roundToCell({ lat, lon }: Point): Point {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
