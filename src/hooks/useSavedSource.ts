import { useConditions } from '../store/conditions';
import type { Source } from '../store/conditions/state';
import { useIsOnline } from '../store/connection';
import { useIsSubscriber } from '../store/tier';

type SavedSource = { loadedAt: number; because: 'offline' | 'sourceDown' };

/** The phone says so, or every request has failed to connect. */
export function useIsOffline(): boolean {
  const isUnreachable = useConditions((state) => state.isUnreachable);
  return !useIsOnline() || isUnreachable;
}

/** When and why a subscriber is seeing a source's saved value, if they are. */
export function useSavedSource(source: Source): SavedSource | null {
  const { loadedAt, failure } = useConditions((state) => state[source]);
  const isOffline = useIsOffline();
  if (!useIsSubscriber() || loadedAt === null) return null;
  if (isOffline) return { loadedAt, because: 'offline' };
  return failure === null ? null : { loadedAt, because: 'sourceDown' };
}
