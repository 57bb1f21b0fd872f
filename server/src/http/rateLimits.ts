import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../failures';
import type { Settings } from '../settings';
import { HOUR_MS, MINUTE_MS } from '../time';

// A mobile carrier puts many people behind one address.
const PEOPLE_AT_AN_ADDRESS = 200;

// Per person. Each instance counts in its own memory, and separately for each route.
const RATE_LIMITS = {
  // A place is searched for as it is typed.
  search: { max: 20, timeWindow: MINUTE_MS },
  write: { max: 2, timeWindow: MINUTE_MS },
  signIn: { max: 2, timeWindow: HOUR_MS },
  other: { max: 30, timeWindow: MINUTE_MS },
};
export type RateLimitGroup = keyof typeof RATE_LIMITS;

export function rateLimitFor(group: RateLimitGroup, settings: Settings): RateLimitOptions {
  return { ...RATE_LIMITS[group], max: RATE_LIMITS[group].max * PEOPLE_AT_AN_ADDRESS * settings.rateLimitFactor };
}

export async function limitRates(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    ...rateLimitFor('other', settings),
    errorResponseBuilder: (_request, { after, ttl }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`, { retryAfterMs: ttl }),
  });
}
