// Finds the phone and follows it.
import { type Fix, type FoundFix, type LocationProblem, maxFixAgeMs } from '../../lib/geo/fix';
import { isRecent } from '../../lib/time/span';
import type { Conditions } from './state';

export type Gps = {
  findFix: (mayAsk: boolean) => Promise<FoundFix | LocationProblem>;
  watchFixes: (onFix: (fix: Fix) => void) => () => void;
};

export type Locator = {
  /** Joins a search that is under way. `isByUser` allows the system's permission dialog, which a timer must never raise. */
  find: (isByUser?: boolean) => Promise<void>;
  setWatching: (isWanted: boolean) => void;
};

export function createLocator(
  gps: Gps,
  get: () => Conditions,
  onChange: (change: Partial<Conditions>, isSearchResult?: boolean) => void,
): Locator {
  let search: Promise<void> | null = null;
  let stopWatching: (() => void) | null = null;

  /** The newer of the held fix and this one, or null if neither is recent. Phones pass on cached positions of any age. */
  function currentOf(fix: Fix | null, isCoarse: boolean): Fix | null {
    const [held, now, maxAgeMs] = [get().fix, Date.now(), maxFixAgeMs(isCoarse)];
    const recentHeld = held !== null && isRecent(held.time, now, maxAgeMs) ? held : null;
    return fix !== null && fix.time >= (recentHeld?.time ?? now - maxAgeMs) ? fix : recentHeld;
  }

  function outcomeOf(found: FoundFix | LocationProblem): Partial<Conditions> {
    if (found === 'denied' || found === 'off') return { fix: null, locationProblem: found };
    const { fix: given, isCoarse } = found === 'noFix' ? { fix: null, isCoarse: get().isCoarse } : found;
    const fix = currentOf(given, isCoarse);
    return { fix, isCoarse, locationProblem: fix === null ? 'noFix' : null };
  }

  async function runSearch(isByUser: boolean): Promise<void> {
    // A prompt must not sit behind the system's dialog, saying that permission was refused.
    const mayPrompt = isByUser && get().locationProblem === 'denied';
    onChange(mayPrompt ? { isLocating: true, locationProblem: null } : { isLocating: true });
    const found = await gps.findFix(isByUser);
    search = null;
    onChange({ ...outcomeOf(found), isLocating: false, isFixInDoubt: false }, true);
  }

  async function find(isByUser = false): Promise<void> {
    if (search !== null) {
      await search;
      if (!isByUser || get().locationProblem !== 'denied') return;
    }
    await (search ??= runSearch(isByUser));
  }

  function onWatched(fix: Fix): void {
    if (currentOf(fix, get().isCoarse) === fix) onChange({ fix, isFixInDoubt: false });
  }

  function setWatching(isWanted: boolean): void {
    if (!isWanted) stopWatching?.();
    stopWatching = isWanted ? (stopWatching ?? gps.watchFixes(onWatched)) : null;
  }

  return { find, setWatching };
}
