export type Failure = 'unreachable' | 'timeout' | 'refused' | 'malformed' | 'outsideCoverage' | 'noGrid';

/** One source's state. `value` and `loadedAt` are those of its last good load, and outlast a failure. */
export type Slot<T> = { value: T | null; loadedAt: number | null; failure: Failure | null; pending: boolean };

export const EMPTY_SLOT: Slot<never> = { value: null, loadedAt: null, failure: null, pending: true };
