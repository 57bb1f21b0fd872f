import { milesBetween, type Point } from '../geo/point';
import type { StateCode } from './book';
import { statesByDistance } from './stateOutlines';

/** `pickedAt` is where the user was when they picked it. It is never stored. */
export type KnownState = { code: StateCode; byHand: boolean; pickedAt?: Point };
export type SettledState = { code: StateCode; how: 'inside' | 'nearest' | 'byHand' | 'last' };

// Reaches the middle of each of the Great Lakes.
const MAX_OFFSHORE_MI = 75;
const CORRECTION_REACH_MI = 10;

/**
 * Whose rules to show. A state picked by hand holds near where it was picked, and wherever it is nearly as close as
 * the nearest state. So it outlasts a day on a border river, but not the drive home.
 */
export function settleState(point: Point | null, known: KnownState | null): SettledState | null {
  if (point === null) return known && { code: known.code, how: known.byHand ? 'byHand' : 'last' };
  const inReach = statesByDistance(point).filter(({ miles }) => miles <= MAX_OFFSHORE_MI);
  const [nearest] = inReach;
  if (known?.byHand) {
    const reachMi = (nearest?.miles ?? 0) + CORRECTION_REACH_MI;
    const isNeighbour = inReach.some(({ code, miles }) => code === known.code && miles <= reachMi);
    const hasStayed = known.pickedAt !== undefined && milesBetween(known.pickedAt, point) <= CORRECTION_REACH_MI;
    if (isNeighbour || hasStayed) return { code: known.code, how: 'byHand' };
  }
  return nearest ? { code: nearest.code, how: nearest.miles === 0 ? 'inside' : 'nearest' } : null;
}
