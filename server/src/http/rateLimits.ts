import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../failures';
import type { Settings } from '../settings';
import { HOUR_MS, MINUTE_MS } from '../time';

// For one address, counted in each instance's memory. Each route of a named pace has a count of its own.
const PACES = {
  search: { max: 120, timeWindow: MINUTE_MS },
  write: { max: 30, timeWindow: MINUTE_MS },
  signIn: { max: 30, timeWindow: HOUR_MS },
  other: { max: 600, timeWindow: MINUTE_MS },
};
export type Pace = keyof typeof PACES;

export function rateLimitFor(pace: Pace, settings: Settings): RateLimitOptions {
  return { ...PACES[pace], max: PACES[pace].max * settings.rateLimitFactor };
}

export async function limitRates(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    ...rateLimitFor('other', settings),
    errorResponseBuilder: (_request, { after, ttl }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`, { retryAfterMs: ttl }),
  });
}
