import { useStore } from 'zustand';

import { deviceAccess } from '../../services/deviceAccess';
import { storedListing } from '../../services/tides/storedListing';
import { tick } from '../clock';
import { createLoader } from './loader';
import type { Conditions } from './state';

export const conditions = createLoader(deviceAccess, () => Date.now(), storedListing);

// A reply is judged at the time that it arrives, even if the phone has slept since it was asked for.
conditions.store.subscribe(tick);

export function useConditions<T>(select: (state: Conditions) => T): T {
  return useStore(conditions.store, select);
}
