import { useEffect, useMemo } from 'react';

import type { StateCode } from '../lib/rules/book';
import { type SettledState, settleState } from '../lib/rules/settleState';
import { useActivePlace } from '../store/place';
import { restoreKnownState, setKnownState, useKnownStates } from '../store/rulesState';

type RulesState = {
  isRestored: boolean;
  state: SettledState | null;
  /** Null goes back to the state found from the place. */
  pick: (code: StateCode | null) => void;
};

export function useRulesState(): RulesState {
  const place = useActivePlace();
  const point = place?.point ?? null;
  const owner = place?.name === undefined ? 'phone' : 'searched';
  const known = useKnownStates((states) => states[owner]);
  const isRestored = useKnownStates((states) => states.isRestored);
  const state = useMemo(() => (isRestored ? settleState(point, known) : null), [isRestored, point, known]);

  useEffect(() => void restoreKnownState(), []);
  useEffect(() => {
    if (state === null || state.how === 'byHand') return;
    if (known?.code !== state.code || known.byHand) setKnownState(owner, { code: state.code, byHand: false });
  }, [state, known, owner]);

  return {
    isRestored,
    state,
    pick: (code) => setKnownState(owner, code && { code, byHand: true, pickedAt: point ?? undefined }),
  };
}
