import { latSchema, lonSchema } from '@paddling/contract';
import * as v from 'valibot';

import type { ListedStation, StationList } from '../../lib/tides/stationList';
import { DAY_MS, isRecent } from '../../lib/time/span';
import { type Access, getJson, readReply, withSourceLimit } from '../http';
import { readRows } from '../replyParts';
import type { StoredValue } from '../storedValue';

/** NOAA's names for its stations with tide predictions, and those with a thermometer. */
type ListType = 'tidepredictions' | 'watertemp';

const LIST_FRESH_MS = 30 * DAY_MS;

/** For a program with nowhere to keep the list. */
export const UNSTORED_LIST: StoredValue<StationList> = {
  read: async () => null,
  write: async () => {},
  remove: async () => {},
};

const replySchema = v.object({ stations: v.pipe(v.array(v.unknown()), v.nonEmpty()) });
const rowSchema = v.object({ id: v.string(), name: v.string(), lat: latSchema, lng: lonSchema });

async function download(
  access: Access,
  type: ListType,
  now: number,
  signal: AbortSignal,
  stored: StoredValue<StationList>,
): Promise<ListedStation[]> {
  const url = `${access.urls.tides}/mdapi/prod/webapi/stations.json?type=${type}`;
  const rows = readRows(rowSchema, readReply(replySchema, await getJson(access, url, signal)).stations);
  const stations = rows.map(({ id, name, lat, lng }) => ({ id, name: name.trim(), lat, lon: lng }));
  // If this fails, the list is downloaded again next time.
  stored.write({ loadedAt: now, stations }).catch(() => null);
  return stations;
}

/** NOAA's station list, from the phone where it has one. */
export async function loadStations(
  access: Access,
  type: ListType,
  now: number,
  signal: AbortSignal,
  stored: StoredValue<StationList>,
): Promise<ListedStation[]> {
  // The phone's copy is only a cache of NOAA's, so one that cannot be read is downloaded again.
  const kept = await stored.read().catch(() => null);
  if (kept === null) return download(access, type, now, signal, stored);
  if (!isRecent(kept.loadedAt, now, LIST_FRESH_MS)) {
    // Stations hardly change, so the old copy is used while a new one downloads, and if that fails.
    withSourceLimit((ownSignal) => download(access, type, now, ownSignal, stored)).catch(() => null);
  }
  return kept.stations;
}
