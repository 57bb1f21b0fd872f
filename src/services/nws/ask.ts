import PQueue from 'p-queue';

import type { Point } from '../../lib/geo/point';
import { roundTo } from '../../lib/units/convert';
import { type Access, getJson, SourceError } from '../http';

// Where the platform queues requests, those that the badge waits for go first.
const PRIORITY = { badge: 2, probe: 1, station: 0 };
const RETRY_PAUSES_MS = [150, 600];
// With at most 15 distinct requests in a failing reload, this caps it at 30.
const RETRIES_PER_RELOAD = 15;

export type Purpose = keyof typeof PRIORITY;
export type AskNws = (path: string, signal: AbortSignal, purpose?: Purpose) => Promise<unknown>;

/** NWS redirects a point with more than four decimals. */
export function pointText({ lat, lon }: Point): string {
  return `${roundTo(lat, 4)},${roundTo(lon, 4)}`;
}

export function isRefusal(error: unknown, status: number, words = ''): boolean {
  return error instanceof SourceError && error.status === status && error.body.includes(words);
}

/** Sends each request once, in order of priority where the platform limits how many run together. */
export function queuedAsker(access: Access): AskNws {
  const all = new PQueue({ concurrency: access.perHost });
  // Probes and stations may not fill every slot, or a few that hang would hold up the grid and the advisories.
  const extras = new PQueue({ concurrency: Math.max(1, access.perHost - 1) });
  return (path, signal, purpose = 'badge') => {
    const options = { priority: PRIORITY[purpose] };
    const request = (): Promise<unknown> => getJson(access, access.urls.nws + path, signal, 'application/geo+json');
    const send = (): Promise<unknown> => all.add(request, options);
    return purpose === 'badge' ? send() : extras.add(send, options);
  };
}

/** For one reload: tries again after a 5xx, until the reload's retries are spent. */
export function retryingAsker(ask: AskNws): AskNws {
  let retriesLeft = RETRIES_PER_RELOAD;
  return async (path, signal, purpose) => {
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return await ask(path, signal, purpose);
      } catch (error) {
        if (!(error instanceof SourceError && error.status >= 500) || retriesLeft === 0) throw error;
        retriesLeft -= 1;
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
    }
    return ask(path, signal, purpose);
  };
}
