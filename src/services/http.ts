import * as v from 'valibot';

import type { Failure, FailureCause } from '../lib/loading/slot';
import { SECOND_MS } from '../lib/time/span';
import type { SourceUrls } from './addresses';
import { untilAborted, withDeadline } from './deadline';

/** How this platform reaches the official sources. */
export type Access = {
  urls: SourceUrls;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  headers: Record<string, string>;
  /** Requests that the platform will run at once to one host. */
  perHost: number;
};

const SOURCE_LIMIT_MS = 10 * SECOND_MS;
// Five times the largest real reply, NOAA's station list.
const MAX_REPLY_CHARS = 10_000_000;

/** Its message is the failure alone, since an address or a body could hold a coordinate. */
export class SourceError extends Error {
  constructor(
    readonly failure: FailureCause,
    readonly status = 0,
    readonly body = '',
  ) {
    super(failure);
  }
}

export class OutdatedError extends SourceError {
  constructor(readonly issuedAt: number) {
    super('outdated');
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof OutdatedError) return { cause: error.failure, issuedAt: error.issuedAt };
  return { cause: error instanceof SourceError ? error.failure : 'malformed' };
}

const timedOut = (): Error => new SourceError('timeout');

/** A source's 10 s, for all of its requests, retries and bodies. */
export function withSourceLimit<T>(work: (signal: AbortSignal) => Promise<T>, parent?: AbortSignal): Promise<T> {
  return withDeadline(SOURCE_LIMIT_MS, timedOut, work, parent);
}

/** The reply as `schema` reads it; anything else is a `SourceError`. */
export function readReply<T>(schema: v.GenericSchema<unknown, T>, reply: unknown): T {
  const parsed = v.safeParse(schema, reply, { abortEarly: true });
  if (!parsed.success) throw new SourceError('malformed');
  return parsed.output;
}

const jsonSchema = v.pipe(v.string(), v.maxLength(MAX_REPLY_CHARS), v.parseJson());

export function getJson(
  access: Access,
  url: string,
  signal: AbortSignal,
  accept = 'application/json',
): Promise<unknown> {
  const fail = (failure: FailureCause) => (): never => {
    throw new SourceError(failure);
  };
  const init: RequestInit = { signal, cache: 'no-store', credentials: 'omit' };
  // On Android an aborted `text()` may never settle, and would hold its place in the request queue for good.
  return untilAborted(signal, timedOut, async () => {
    const response = await access
      .fetch(url, { ...init, headers: { ...access.headers, Accept: accept } })
      .catch(fail('unreachable'));
    const body = await response.text().catch(fail('malformed'));
    if (!response.ok) throw new SourceError('refused', response.status, body);
    return readReply(jsonSchema, body);
  });
}
