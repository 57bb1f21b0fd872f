// The table of sources, and the state that the controller keeps of them.
import * as v from 'valibot';

import type { Point } from '../../lib/geo/point';
import { EMPTY_SLOT, type Slot } from '../../lib/loading/slot';
import type { StationListing } from '../../lib/tides/listing';
import { tideReportSchema } from '../../lib/tides/report';
import { MINUTE_MS } from '../../lib/time/span';
import { waterReportSchema } from '../../lib/water/report';
import { thermometerReadingSchema } from '../../lib/water/temperature';
import { advisoriesSchema } from '../../lib/weather/advisories';
import { forecastSchema, otherSideSchema } from '../../lib/weather/forecast';
import type { Site } from '../../lib/weather/site';
import { stationWindSchema } from '../../lib/weather/station';
import type { Access } from '../../services/http';
import { loadAdvisories } from '../../services/nws/advisories';
import { loadForecast, loadOtherSide } from '../../services/nws/forecast';
import type { NwsSession } from '../../services/nws/session';
import { loadStationWind } from '../../services/nws/stationWind';
import type { StoredValue } from '../../services/storedValue';
import { loadThermometer } from '../../services/tides/loadThermometer';
import { loadTides } from '../../services/tides/loadTides';
import { loadWater } from '../../services/water/loadWater';
import type { WaterQuota } from '../../services/water/quota';

/** What the sources' clients share from one place to the next. */
export type Clients = {
  access: Access;
  listings: Record<'tides' | 'thermometers', StoredValue<StationListing>>;
  quota: WaterQuota;
};

export type LoadRequest<T> = Clients & {
  nws: NwsSession;
  point: Point;
  now: number;
  signal: AbortSignal;
  /** The user tapped this source's own retry. */
  isRetry: boolean;
  known: () => T | undefined;
  /** Shows part of the value before the load has ended. */
  update: (value: T) => void;
  setSite: (site: Site) => void;
};

export type SourceRow<T> = {
  /** Reads its value back from a snapshot. */
  schema: v.GenericSchema<unknown, T>;
  /** A `badge` source bears on the color. A `card` source is asked once the badge is in, and has a retry of its own. */
  role: 'badge' | 'card';
  /** A reload leaves a good value alone for this long. */
  reuseMs?: number;
  load: (request: LoadRequest<T>) => Promise<T>;
};

const row = <T>(source: SourceRow<T>): SourceRow<T> => source;

// USGS limits requests per address per hour, and many phones can share a carrier's address.
const READINGS_REUSE_MS = 15 * MINUTE_MS;

const TABLE = {
  forecast: row({ schema: forecastSchema, role: 'badge', load: (request) => loadForecast(request, request.setSite) }),
  advisories: row({ schema: advisoriesSchema, role: 'badge', load: loadAdvisories }),
  otherSide: row({
    schema: v.nullable(otherSideSchema),
    role: 'badge',
    load: (request) =>
      loadOtherSide(request, (where) => request.update({ ...where, forecast: request.known()?.forecast ?? null })),
  }),
  station: row({ schema: v.nullable(stationWindSchema), role: 'badge', load: loadStationWind }),
  tides: row({
    schema: tideReportSchema,
    role: 'card',
    load: ({ access, point, now, signal, listings }) => loadTides(access, point, now, signal, listings.tides),
  }),
  water: row({
    schema: waterReportSchema,
    role: 'card',
    reuseMs: READINGS_REUSE_MS,
    load: ({ access, point, now, signal, quota, isRetry }) => {
      if (isRetry) quota.release();
      return quota.spend(now, () => loadWater(access, point, now, signal));
    },
  }),
  thermometer: row({
    schema: v.nullable(thermometerReadingSchema),
    role: 'card',
    reuseMs: READINGS_REUSE_MS,
    load: ({ access, point, now, signal, listings }) =>
      loadThermometer(access, point, now, signal, listings.thermometers),
  }),
};

export type Source = keyof typeof TABLE;
export type ValueOf<S extends Source> = v.InferOutput<(typeof TABLE)[S]['schema']>;
export type Slots = { [S in Source]: Slot<ValueOf<S>> };

export const SOURCES: { [S in Source]: SourceRow<ValueOf<S>> } = TABLE;
export const SOURCE_NAMES = Object.keys(SOURCES) as Source[];

export function sourcesWithRole(role: SourceRow<unknown>['role']): Source[] {
  return SOURCE_NAMES.filter((source) => SOURCES[source].role === role);
}

export function slotsFrom(slotFor: <S extends Source>(source: S) => Slots[S]): Slots {
  return Object.fromEntries(SOURCE_NAMES.map((source) => [source, slotFor(source)])) as Slots;
}

/** All that has been loaded for one place. */
export type Loaded = {
  /** Where the sources are asked about. The user may drift up to a mile from it. */
  anchor: Point;
  site: Site | null;
  slots: Slots;
  /** The slots as they stood before the reload that is running. Null during the place's first load. */
  beforeReload: Slots | null;
};

export function nothingAt(anchor: Point): Loaded {
  return { anchor, site: null, slots: slotsFrom(() => EMPTY_SLOT), beforeReload: null };
}
