// Tries again by itself after a failed check.
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { type Source, sourcesWithRole } from './sources';
import { activePlace, type Conditions, isPending, isReloading } from './state';

export type Healer = {
  /** Call whenever what is loaded changes, or a search for the phone ends. */
  review: (state: Conditions) => void;
  /** Call when a reload begins, since that is the retry. `isAfresh` goes back to the shortest wait. */
  cancel: (isAfresh?: boolean) => void;
};

/** `stuck` is a lost fix, or a connection that carries nothing. */
type Trouble = 'stuck' | 'badge' | 'measured';

// NWS's rate limit and most of its 500s pass in seconds. The wait doubles with each failure in a row.
const FIRST_WAIT_MS = 5 * SECOND_MS;
// The phone sends no event when it is no longer stuck, and trying then costs NWS nothing.
const LONGEST_WAIT_MS = { stuck: 12 * SECOND_MS, badge: 10 * MINUTE_MS, measured: 10 * MINUTE_MS };

function healthOf(state: Conditions): Trouble | 'well' | 'unknown' {
  const { loaded, locationProblem, isOnline, isUnreachable } = state;
  if (activePlace(state) === null) return locationProblem === 'noFix' ? 'stuck' : 'unknown';
  if (loaded === null || isReloading(loaded)) return 'unknown';
  if (loaded.slots.forecast.failure?.cause === 'outsideCoverage') return 'well';
  const hasFailed = (source: Source): boolean => loaded.slots[source].failure !== null;
  if (sourcesWithRole('badge').some(hasFailed)) return isOnline && isUnreachable ? 'stuck' : 'badge';
  if (isPending(loaded, sourcesWithRole('measured'))) return 'unknown';
  return sourcesWithRole('measured').some(hasFailed) ? 'measured' : 'well';
}

export function createHealer(retry: (trouble: Trouble) => void): Healer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let last: { trouble: Trouble; waitMs: number } | null = null;

  function cancel(isAfresh = false): void {
    clearTimeout(timer);
    timer = undefined;
    if (isAfresh) last = null;
  }

  function review(state: Conditions): void {
    const trouble = healthOf(state);
    if (trouble === 'well') return cancel(true);
    if (trouble === 'unknown' || (timer !== undefined && trouble === last?.trouble)) return;
    cancel(trouble !== last?.trouble);
    last = { trouble, waitMs: Math.min(last ? last.waitMs * 2 : FIRST_WAIT_MS, LONGEST_WAIT_MS[trouble]) };
    timer = setTimeout(() => {
      cancel();
      retry(trouble);
    }, last.waitMs);
  }

  return { review, cancel };
}
