import { MINUTE_MS } from '../time/span';

export type FailureCause =
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'malformed'
  | 'outsideCoverage'
  | 'noGrid'
  | 'noWind'
  | 'outdated'
  | 'wrongClock';

/** `issuedAt` dates a forecast that was turned down as outdated. */
export type Failure = { cause: FailureCause; issuedAt?: number };

/** What is known of one source. */
export type Slot<T> = {
  /** The latest good value, which outlasts a failure. Undefined until there is one. */
  value?: T;
  /** When the last load that passed was begun. */
  loadedAt: number | null;
  /** How the last load ended. It stays set during the next one. */
  failure: Failure | null;
  pending: boolean;
  /** No load has ended since the place was opened, or since the app was offline, away or without a fix. */
  needsCheck: boolean;
};

export const EMPTY_SLOT: Slot<never> = { loadedAt: null, failure: null, pending: false, needsCheck: true };

export type Viewer = { now: number; isOffline: boolean; isSubscriber: boolean };

export type Saved = { loadedAt: number; because: 'offline' | 'sourceDown' };

export type Status<T> =
  | { state: 'loading' }
  | { state: 'failed'; failure: Failure }
  | { state: 'live'; value: T; loadedAt: number }
  | ({ state: 'saved'; value: T } & Saved);

/** The age is measured at the end of the present minute, since the answer stays on screen until then. */
export function isLoadedWithin(loadedAt: number | null, now: number, maxAgeMs: number): boolean {
  const endOfMinute = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
  // A load dated in the future means that the clock has been set back, so its true age is unknown.
  return loadedAt !== null && loadedAt < endOfMinute && endOfMinute - loadedAt <= maxAgeMs;
}

/** A source's status, for the badge, the banner and every card. A live value over `maxAgeMs` old counts as loading. */
export function statusOf<T>(slot: Slot<T>, viewer: Viewer, maxAgeMs?: number): Status<T> {
  const { value, loadedAt, pending, needsCheck } = slot;
  const failure: Failure | null = viewer.isOffline ? { cause: 'unreachable' } : slot.failure;
  const isReconnecting = !viewer.isOffline && (pending || needsCheck) && failure?.cause === 'unreachable';
  const hasValue = value !== undefined && loadedAt !== null;
  if (failure === null) {
    const isLive =
      hasValue && !needsCheck && (maxAgeMs === undefined || isLoadedWithin(loadedAt, viewer.now, maxAgeMs));
    return isLive ? { state: 'live', value, loadedAt } : { state: 'loading' };
  }
  if (viewer.isSubscriber && hasValue) {
    return { state: 'saved', value, loadedAt, because: viewer.isOffline || isReconnecting ? 'offline' : 'sourceDown' };
  }
  return isReconnecting ? { state: 'loading' } : { state: 'failed', failure };
}
