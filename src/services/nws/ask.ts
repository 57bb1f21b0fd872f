import PQueue from 'p-queue';

import type { Point } from '../../lib/geo/point';
import { roundTo } from '../../lib/units/convert';
import { type Access, getJson, SourceError } from '../http';

// Where the platform queues requests, what the badge waits on longest goes first.
const PRIORITY = { badge: 2, probe: 1, station: 0 };
const RETRY_PAUSES_MS = [150, 600];

export type AskNws = (path: string, signal: AbortSignal, purpose?: keyof typeof PRIORITY) => Promise<unknown>;

/** NWS redirects a point with more than four decimals. */
export function pointText({ lat, lon }: Point): string {
  return `${roundTo(lat, 4)},${roundTo(lon, 4)}`;
}

export function isRefusal(error: unknown, status: number, words = ''): boolean {
  return error instanceof SourceError && error.status === status && error.body.includes(words);
}

/** NWS's answer for a point abroad, as a probe from a border shore can be. */
export function isOutOfBounds(error: unknown): boolean {
  return isRefusal(error, 400, 'out of bounds');
}

export function nwsAsker(access: Access): AskNws {
  const queue = new PQueue({ concurrency: access.perHost });
  // One place is kept from probes and stations, or a few that hang would hold up the grid and the advisories.
  const extras = new PQueue({ concurrency: Math.max(1, access.perHost - 1) });
  return async (path, signal, purpose = 'badge') => {
    const request = (): Promise<unknown> => getJson(access, access.urls.nws + path, signal, 'application/geo+json');
    const turn = { priority: PRIORITY[purpose] };
    const send = (): Promise<unknown> => queue.add(request, turn);
    const attempt = purpose === 'badge' ? send : (): Promise<unknown> => extras.add(send, turn);
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return await attempt();
      } catch (error) {
        if (!(error instanceof SourceError && error.status >= 500)) throw error;
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
    }
    return attempt();
  };
}
