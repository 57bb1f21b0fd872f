import { latSchema, lonSchema } from '@paddling/contract';
import * as v from 'valibot';

import type { TideListing, TideStation } from '../../lib/tides/listing';
import { DAY_MS, isRecent } from '../../lib/time/span';
import { type Access, getJson, readReply, withSourceLimit } from '../http';
import { readRows } from '../replyParts';
import type { StoredValue } from '../storedValue';

const LISTING_FRESH_MS = 30 * DAY_MS;

/** For a program with nowhere to keep the listing. */
export const UNSTORED_LISTING: StoredValue<TideListing> = {
  read: async () => null,
  write: async () => {},
  remove: async () => {},
};

const replySchema = v.object({ stations: v.pipe(v.array(v.unknown()), v.nonEmpty()) });
const rowSchema = v.object({ id: v.string(), name: v.string(), lat: latSchema, lng: lonSchema });

async function download(
  access: Access,
  now: number,
  signal: AbortSignal,
  stored: StoredValue<TideListing>,
): Promise<TideStation[]> {
  const url = `${access.urls.tides}/mdapi/prod/webapi/stations.json?type=tidepredictions`;
  const rows = readRows(rowSchema, readReply(replySchema, await getJson(access, url, signal)).stations);
  const stations = rows.map(({ id, name, lat, lng }) => ({ id, name: name.trim(), lat, lon: lng }));
  // A full disk costs only another download next time.
  stored.write({ loadedAt: now, stations }).catch(() => null);
  return stations;
}

/** NOAA's listing, from the phone where it has one. */
export async function loadStations(
  access: Access,
  now: number,
  signal: AbortSignal,
  stored: StoredValue<TideListing>,
): Promise<TideStation[]> {
  const kept = await stored.read();
  if (kept === null) return download(access, now, signal, stored);
  if (!isRecent(kept.loadedAt, now, LISTING_FRESH_MS)) {
    // Stations hardly change, so the old copy serves meanwhile, and goes on serving if this fails.
    withSourceLimit((ownSignal) => download(access, now, ownSignal, stored)).catch(() => null);
  }
  return kept.stations;
}
