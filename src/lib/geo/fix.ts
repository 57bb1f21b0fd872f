import { MINUTE_MS } from '../time/span';
import type { Point } from './point';

export type Fix = {
  point: Point;
  /** The phone's own estimate of its error is over 3 mi. */
  isVague: boolean;
  /** The position's own timestamp. */
  time: number;
};
/** `isCoarse`: the user allows only an approximate location, whatever accuracy the phone then claims for it. */
export type FoundFix = { fix: Fix; isCoarse: boolean };
export type LocationProblem = 'denied' | 'off' | 'noFix';

/** An older position is no fix. Android renews an approximate one only every ten minutes. */
export function maxFixAgeMs(isCoarse: boolean): number {
  return (isCoarse ? 10 : 2) * MINUTE_MS;
}
