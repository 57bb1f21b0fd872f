import { useEffect, useMemo, useState } from 'react';

import type { StateCode } from '../lib/boatingRules/book';
import { type SettledState, settleState, whereaboutsOf } from '../lib/boatingRules/settleState';
import { type Place, useActivePlace } from '../store/conditions';
import {
  notePlace,
  pickAt,
  pickState,
  type PlaceKind,
  restoreKnownStates,
  undoPick,
  useKnownStates,
} from '../store/rulesState';

type RulesState = {
  isRestored: boolean;
  state: SettledState | null;
  /** Null goes back to the state found from the place. */
  pick: (code: StateCode | null) => void;
};

// The first look-up decodes every state's outline, so it waits until the first badge has had time to appear.
const FIRST_LOOKUP_DELAY_MS = 1000;

const kindOf = (place: Place | null): PlaceKind => (place?.name === undefined ? 'phone' : 'searched');

function useIsRestored(): boolean {
  useEffect(() => void restoreKnownStates(), []);
  return useKnownStates((states) => states.status !== 'reading');
}

/** Keeps the stored state in step with the active place, whichever screen is open. Mount it once, after start-up. */
export function useRememberState(): void {
  const place = useActivePlace();
  const hasPlace = place !== null;
  const isRestored = useIsRestored();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    if (!hasPlace) return undefined;
    const timer = setTimeout(() => setDue(true), FIRST_LOOKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasPlace]);
  useEffect(() => {
    if (isRestored) notePlace(kindOf(place), place && isDue ? whereaboutsOf(place.point) : null);
  }, [isRestored, isDue, place]);
}

/** The state whose rules apply at the active place. */
export function useRulesState(): RulesState {
  const place = useActivePlace();
  const kind = kindOf(place);
  const point = place?.point;
  const here = useMemo(() => (point ? whereaboutsOf(point) : null), [point]);
  const isRestored = useIsRestored();
  const { last, picks } = useKnownStates();
  return {
    isRestored,
    state: isRestored ? settleState(here, pickAt(picks, kind, here), last) : null,
    pick: (code) => (code === null ? undoPick(kind, here) : pickState(kind, code, here)),
  };
}
