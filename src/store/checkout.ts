import { create } from 'zustand';

import type { Plan } from '../services/billing/billing';
import { createLocalBilling } from '../services/billing/localBilling';
import { conditions } from './conditions';

/** The purchase that local billing is asking the user to confirm, if any. */
export const useCheckout = create<{ asking: { plan: Plan; answer: (isConfirmed: boolean) => void } | null }>(() => ({
  asking: null,
}));

export const localBilling = createLocalBilling({
  clock: () => Date.now(),
  isOnline: () => conditions.store.getState().isOnline,
  confirm: (plan) =>
    new Promise((resolve) => {
      const answer = (isConfirmed: boolean): void => {
        useCheckout.setState({ asking: null });
        resolve(isConfirmed);
      };
      useCheckout.setState({ asking: { plan, answer } });
    }),
});
