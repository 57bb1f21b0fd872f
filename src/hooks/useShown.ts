import { isSamePlace } from '../lib/badge/outlook';
import { type Shown, shownFrom } from '../lib/loading/shown';
import type { Slot } from '../lib/loading/slot';
import { useConditions } from '../store/conditions';
import type { Conditions } from '../store/conditions/state';
import type { Place } from '../store/place';
import { useIsSubscriber } from '../store/tier';

/** What to show at `place` of a source that stands apart from the badge. */
export function useShown<T>(place: Place, select: (state: Conditions) => Slot<T>): Shown<T> {
  const slot = useConditions(select);
  const keepsSaved = useIsSubscriber();
  const anchor = useConditions((state) => state.anchor);
  return isSamePlace(anchor, place.point) ? shownFrom(slot, keepsSaved) : { state: 'loading' };
}
