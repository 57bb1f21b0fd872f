import type { Point } from '../geo/point';
import type { StateCode } from './book';
import { statesByDistance } from './stateOutlines';

export type FoundState = { code: StateCode; how: 'inside' | 'nearest' };
/** A state picked by hand. `pickedIn` is the state that the place was in then: null if abroad, absent if not yet known. */
export type StatePick = { code: StateCode; pickedIn?: StateCode | null };
export type SettledState = { code: StateCode; how: FoundState['how'] | 'byHand' | 'last' };

/** `nearby` is the found state, and any other that is close enough for the place to count as on its border. */
export type Whereabouts = { found: FoundState | null; nearby: StateCode[] };

// Reaches the middle of each of the Great Lakes.
const MAX_OFFSHORE_MI = 75;
const BORDER_TOLERANCE_MI = 10;

export function whereaboutsOf(point: Point): Whereabouts {
  const inReach = statesByDistance(point).filter(({ miles }) => miles <= MAX_OFFSHORE_MI);
  const [nearest] = inReach;
  if (nearest === undefined) return { found: null, nearby: [] };
  return {
    found: { code: nearest.code, how: nearest.miles === 0 ? 'inside' : 'nearest' },
    nearby: inReach.filter(({ miles }) => miles <= nearest.miles + BORDER_TOLERANCE_MI).map(({ code }) => code),
  };
}

/**
 * A pick holds until the place moves to another state. Crossing a border river is not such a move, and neither is
 * following the picked state's border past a third state.
 */
function pickHolds({ code, pickedIn }: StatePick, { nearby }: Whereabouts): boolean {
  if (pickedIn === undefined) return true;
  const hasStayed = pickedIn === null ? nearby.length === 0 : nearby.includes(pickedIn);
  const isOnPickedBorder = nearby.length > 1 && nearby.includes(code);
  return hasStayed || isOnPickedBorder;
}

/** The pick to keep now that the place is `here`. One that was made without a fix counts as made at the first fix. */
export function pickAfterMove(pick: StatePick | null, here: Whereabouts): StatePick | null {
  if (pick === null || !pickHolds(pick, here)) return null;
  return pick.pickedIn === undefined ? { ...pick, pickedIn: here.found?.code ?? null } : pick;
}

/** Whose rules to show. `here` is null without a location fix, and `last` is the state of the last one. */
export function settleState(
  here: Whereabouts | null,
  pick: StatePick | null,
  last: StateCode | null,
): SettledState | null {
  if (pick !== null && (here === null || pickHolds(pick, here))) return { code: pick.code, how: 'byHand' };
  if (here !== null) return here.found;
  return last && { code: last, how: 'last' };
}
