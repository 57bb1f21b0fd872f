// A load's replies come in a rush, and drawing each in turn would hold up the verdict that follows them.
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isReloading } from '../../lib/badge/outlook';
import type { Conditions } from './state';

const BATCH_MS = 80;

/** Whether all that changed is that some reply came in, with the verdict still awaited. */
function isPartOfLoad({ loaded, snapshots: _snapshots, ...rest }: Conditions, before: Conditions): boolean {
  if (loaded === null || loaded.anchor !== before.loaded?.anchor) return false;
  return isReloading(loaded.slots) && isReloading(before.loaded.slots) && shallow({ ...before, ...rest }, before);
}

/** A copy of the store for screens to read. It follows at once, except that a load's early replies come in batches. */
export function batchedCopyOf(store: StoreApi<Conditions>): StoreApi<Conditions> {
  const copy = createStore<Conditions>(() => store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  const catchUp = (): void => {
    clearTimeout(timer);
    timer = undefined;
    copy.setState(store.getState(), true);
  };
  store.subscribe((state, before) => {
    if (isPartOfLoad(state, before)) timer ??= setTimeout(catchUp, BATCH_MS);
    else catchUp();
  });
  return copy;
}
