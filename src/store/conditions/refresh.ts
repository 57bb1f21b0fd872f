import { isSamePlace } from '../../lib/badge/outlook';
import { activePlace, locate, usePlace } from '../place';
import { conditions } from './index';

let refreshedAt = 0;

export function lastRefreshedAt(): number {
  return refreshedAt;
}

function loadActivePlace(): void {
  const place = activePlace(usePlace.getState());
  refreshedAt = Date.now();
  if (place !== null) void conditions.load(place.point);
}

/** Loads the active place if it is a mile or more from the one on show. */
export function followPlace(): void {
  const place = activePlace(usePlace.getState());
  if (place !== null && !isSamePlace(conditions.store.getState().anchor, place.point)) loadActivePlace();
}

/** Finds the phone again, then reloads every source. */
export async function refresh(mayAsk = false): Promise<void> {
  const before = conditions.store.getState().anchor;
  if (usePlace.getState().chosen === null) await locate(mayAsk);
  // A move has started its own load already.
  if (conditions.store.getState().anchor === before) loadActivePlace();
}
