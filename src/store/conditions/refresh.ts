import { isMadeFor } from '../../lib/saved/snapshot';
import { activePlace, locate, type Place, usePlace } from '../place';
import { savedFor } from '../savedPlaces';
import { conditions } from './index';

let refreshedAt = 0;

export function lastRefreshedAt(): number {
  return refreshedAt;
}

function isOnShow(place: Place): boolean {
  return isMadeFor(conditions.store.getState().anchor, place);
}

function loadActivePlace(): void {
  const place = activePlace(usePlace.getState());
  refreshedAt = Date.now();
  if (place === null) return;
  if (!isOnShow(place)) conditions.begin(place.point, savedFor(place));
  void conditions.load(place.point);
}

/** Loads the active place if it is not the one on show. */
export function followPlace(): void {
  const place = activePlace(usePlace.getState());
  if (place !== null && !isOnShow(place)) loadActivePlace();
}

/** Finds the phone again, then reloads every source. */
export async function refresh(mayAsk = false): Promise<void> {
  const before = conditions.store.getState().anchor;
  if (usePlace.getState().chosen === null) await locate(mayAsk);
  // A move has started its own load already.
  if (conditions.store.getState().anchor === before) loadActivePlace();
}
