import { useStore } from 'zustand';

import { IS_OFFLINE_CERTAIN } from '../../services/connection';
import { deviceAccess } from '../../services/deviceAccess';
import { storedListing } from '../../services/tides/storedListing';
import { tick } from '../clock';
import { useConnection } from '../connection';
import { createLoader } from './loader';
import type { Conditions } from './state';

/** A reply outranks the phone's word that it is offline. */
async function fetchAndNote(url: string, init: RequestInit): Promise<Response> {
  if (IS_OFFLINE_CERTAIN && !useConnection.getState().isOnline) throw new Error('Offline');
  const response = await deviceAccess.fetch(url, init);
  if (!IS_OFFLINE_CERTAIN) useConnection.setState({ isOnline: true });
  return response;
}

export const conditions = createLoader({ ...deviceAccess, fetch: fetchAndNote }, () => Date.now(), storedListing);

// A reply is judged at the time that it arrives, even if the phone has slept since it was asked for.
conditions.store.subscribe(tick);

export function useConditions<T>(select: (state: Conditions) => T): T {
  return useStore(conditions.store, select);
}
