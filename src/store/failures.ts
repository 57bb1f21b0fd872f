import { create } from 'zustand';

import { t } from '../i18n';

// Each report is a new object, so listeners also hear of a message that repeats.
const useLastFailure = create<{ message: string }>(() => ({ message: '' }));

/** For a store's background work, such as a write to storage, which has no screen to show its error on. */
export function reportFailure(message: string): void {
  useLastFailure.setState({ message });
}

export function reportReadFailure(): void {
  reportFailure(t('common.readFailed'));
}

export function reportWriteFailure(): void {
  reportFailure(t('common.saveFailed'));
}

/** Calls `listener` with each reported message, until the returned function is called. */
export function onFailure(listener: (message: string) => void): () => void {
  return useLastFailure.subscribe(({ message }) => listener(message));
}
