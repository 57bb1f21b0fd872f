// Tries again by itself after a failed check.
import { isReloading } from '../../lib/badge/outlook';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { sourcesWithRole } from './sources';
import { activePlace, type Conditions } from './state';

export type Healer = {
  /** Call whenever what is loaded changes, or a search for the phone ends. */
  review: (state: Conditions) => void;
  /** Call when a load begins, since that is the retry. */
  cancel: () => void;
  /** The next failure is retried after the shortest wait again. */
  reset: () => void;
};

// NWS's rate limit and most of its 500s pass in seconds. The wait doubles with each failure in a row.
const FIRST_WAIT_MS = 5 * SECOND_MS;
const LONGEST_WAIT_MS = 10 * MINUTE_MS;
// Nothing tells of a lost fix, or a connection that carries nothing, coming back. Trying costs NWS nothing.
const LONGEST_STUCK_WAIT_MS = 12 * SECOND_MS;

function healthOf(state: Conditions): 'unknown' | 'well' | 'failed' | 'stuck' {
  const { loaded, locationProblem, isOnline, isUnreachable } = state;
  if (activePlace(state) === null) return locationProblem === 'noFix' ? 'stuck' : 'unknown';
  if (loaded === null || isReloading(loaded.slots)) return 'unknown';
  if (loaded.slots.forecast.failure?.cause === 'outsideCoverage') return 'well';
  const slots = sourcesWithRole('badge').map((source) => loaded.slots[source]);
  const ended = slots.filter(({ pending }) => !pending);
  if (ended.some(({ failure }) => failure !== null)) return isOnline && isUnreachable ? 'stuck' : 'failed';
  return ended.length === slots.length ? 'well' : 'unknown';
}

export function createHealer(retry: () => void): Healer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failuresInARow = 0;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function reset(): void {
    failuresInARow = 0;
  }

  function review(state: Conditions): void {
    const health = healthOf(state);
    if (health === 'well') return reset();
    if (health === 'unknown' || timer !== undefined) return;
    const longestMs = health === 'stuck' ? LONGEST_STUCK_WAIT_MS : LONGEST_WAIT_MS;
    const waitMs = Math.min(FIRST_WAIT_MS * 2 ** failuresInARow, longestMs);
    failuresInARow += 1;
    timer = setTimeout(() => {
      cancel();
      retry();
    }, waitMs);
  }

  return { review, cancel, reset };
}
