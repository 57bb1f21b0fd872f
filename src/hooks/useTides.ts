import type { Shown } from '../lib/loading/shown';
import { nextTides, type TideReport } from '../lib/tides/report';
import { useNow } from '../store/clock';
import { useConditions } from '../store/conditions';
import type { Place } from '../store/place';
import { useShown } from './useShown';

/** A report whose tides have all passed counts as none. */
export function useTides(place: Place): Shown<TideReport> {
  const shown = useShown(place, (state) => state.tides);
  const isPending = useConditions((state) => state.tides.pending);
  const now = useNow();
  const hasRunOut = shown.state === 'ready' && shown.value.station !== null && nextTides(shown.value, now).length === 0;
  return hasRunOut ? { state: isPending ? 'loading' : 'failed' } : shown;
}
