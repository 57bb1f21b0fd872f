import { HOUR_MS, isRecent } from '../../lib/time/span';
import { SourceError } from '../http';

// USGS limits requests per address per hour, and many phones can share a carrier's address.
const HOLD_MS = HOUR_MS;
const TOO_MANY_REQUESTS = 429;

export type WaterQuota = {
  /** Runs `ask`, unless USGS has said within the hour that it has had too many requests. */
  spend: <T>(now: number, ask: () => Promise<T>) => Promise<T>;
  /** For the user's own retry. */
  release: () => void;
};

export function waterQuota(): WaterQuota {
  let limitedAt: number | null = null;
  return {
    spend: async (now, ask) => {
      if (isRecent(limitedAt, now, HOLD_MS)) throw new SourceError('refused', TOO_MANY_REQUESTS);
      try {
        return await ask();
      } catch (error) {
        if (error instanceof SourceError && error.status === TOO_MANY_REQUESTS) limitedAt = now;
        throw error;
      }
    },
    release: () => {
      limitedAt = null;
    },
  };
}
