import * as v from 'valibot';
import { create } from 'zustand';

import { t } from '../i18n';
import { STATE_CODES } from '../lib/rules/book';
import type { KnownState } from '../lib/rules/settleState';
import { storedValue } from '../services/storedValue';
import { reportFailure } from './failures';

/** The phone's own state is stored. That of a searched place is not, since no lookup history is kept. */
type StateOwner = 'phone' | 'searched';

type KnownStates = Record<StateOwner, KnownState | null> & { isRestored: boolean };

const stored = storedValue('rulesState', 1, v.object({ code: v.picklist(STATE_CODES), byHand: v.boolean() }));

export const useKnownStates = create<KnownStates>(() => ({ phone: null, searched: null, isRestored: false }));

export async function restoreKnownState(): Promise<void> {
  if (useKnownStates.getState().isRestored) return;
  useKnownStates.setState({ phone: await stored.read(), isRestored: true });
}

export function setKnownState(owner: StateOwner, known: KnownState | null): void {
  useKnownStates.setState({ [owner]: known });
  if (owner === 'searched') return;
  const saving = known ? stored.write({ code: known.code, byHand: known.byHand }) : stored.remove();
  saving.catch(() => reportFailure(t('rules.saveFailed')));
}
