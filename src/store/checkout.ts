import { create } from 'zustand';

import type { Plan } from '../services/billing/billing';
import { createLocalBilling } from '../services/billing/localBilling';
import { useConnection } from './connection';

/** The local billing's question, while it waits for an answer. */
export const useCheckout = create<{ asking: { plan: Plan; answer: (isConfirmed: boolean) => void } | null }>(() => ({
  asking: null,
}));

export const localBilling = createLocalBilling({
  clock: () => Date.now(),
  isOnline: () => useConnection.getState().isOnline,
  confirm: (plan) =>
    new Promise((resolve) => {
      const answer = (isConfirmed: boolean): void => {
        useCheckout.setState({ asking: null });
        resolve(isConfirmed);
      };
      useCheckout.setState({ asking: { plan, answer } });
    }),
});
