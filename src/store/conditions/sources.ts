// The table of sources. Loading, retrying, saving, and what the badge waits for all follow from it.
import * as v from 'valibot';

import { poolAlerts } from '../../lib/badge/feed';
import { forecastGap, type GapFor, otherSideGap } from '../../lib/badge/outlook';
import type { Point } from '../../lib/geo/point';
import type { StationList } from '../../lib/tides/stationList';
import { tideReportSchema } from '../../lib/tides/report';
import { MINUTE_MS } from '../../lib/time/span';
import { poolGauges, waterReportSchema } from '../../lib/water/report';
import { poolRivers, riverSchema } from '../../lib/water/river';
import { poolThermometers, thermometerReadingSchema } from '../../lib/water/temperature';
import { alertReportSchema } from '../../lib/weather/alerts';
import { forecastSchema, otherSideSchema } from '../../lib/weather/forecast';
import type { Site } from '../../lib/weather/site';
import { poolStations, stationWindSchema } from '../../lib/weather/station';
import type { Access } from '../../services/http';
import { loadAlerts } from '../../services/nws/alerts';
import { loadForecast, loadOtherSide } from '../../services/nws/forecast';
import { mergeGrid, mergeOtherSide } from '../../services/nws/heldGrid';
import type { NwsSession } from '../../services/nws/session';
import { loadStationWinds } from '../../services/nws/stationWind';
import type { StoredValue } from '../../services/storedValue';
import { loadThermometers } from '../../services/tides/loadThermometer';
import { loadTides } from '../../services/tides/loadTides';
import { loadRiver } from '../../services/water/loadRiver';
import { loadWater } from '../../services/water/loadWater';
import type { UsgsSession } from '../../services/water/session';

/** Where the user is, and how far that is from the sea or a Great Lake. */
export type Here = { point: Point; seaMi: number };

/** What the sources that are asked together share. */
export type Round = Here & {
  now: number;
  access: Access;
  stationLists: Record<'tides' | 'thermometers', StoredValue<StationList>>;
  nws: NwsSession;
  usgs: UsgsSession;
  setSite: (site: Site) => void;
  cellElevationKm: () => Promise<number | null>;
};

type Request<T> = Round & {
  signal: AbortSignal;
  known: () => T | undefined;
  /** Makes part of a reply count before the load has ended, and even if it then fails. */
  report: (part: T) => void;
};

/**
 * - `badge`: Green and Yellow wait for it, and until it passes the badge shows its `gap`.
 * - `measured`: can raise the color, and never delays it.
 * - `caution`: asked at the same moment as the badge, and retried alone.
 * - `card`: asked once the verdict is in, and retried alone.
 */
type Role = { role: 'badge'; gap: GapFor } | { role: 'measured' | 'caution' | 'card' };

type SourceRow<T> = Role & {
  /** Reads its value back from a snapshot. */
  schema: v.GenericSchema<unknown, T>;
  load: (request: Request<T>) => Promise<T>;
  /** What to hold once a reply has come; by default the reply. It throws if the reply is not a good check. */
  merge?: (held: T | undefined, reply: T, round: Round) => T;
  /** Adds what still holds here of another place's value. Without it, nothing outlasts a move. */
  pool?: (own: T | undefined, nearby: T, here: Here) => T;
  /** A reload leaves a good value alone for this long. */
  reuseMs?: number;
  /** It draws on USGS's hourly allowance, which a drive must not spend. */
  isRationed?: boolean;
};

const row = <T>(source: SourceRow<T>): SourceRow<T> => source;

/** For instruments' readings, which are joined in the same way after a reply and after a move. */
function readings<T>(join: (values: T[], point: Point, seaMi: number) => T): Pick<SourceRow<T>, 'merge' | 'pool'> {
  return {
    merge: (held, reply, { point, seaMi }) => join(held ? [held, reply] : [reply], point, seaMi),
    pool: (own, nearby, { point, seaMi }) => join(own ? [nearby, own] : [nearby], point, seaMi),
  };
}

// Gauges and thermometers report about this often.
const CAUTION = { role: 'caution', reuseMs: 15 * MINUTE_MS } as const;
const USGS = { ...CAUTION, isRationed: true };

const TABLE = {
  forecast: row({
    role: 'badge',
    gap: forecastGap,
    schema: forecastSchema,
    load: loadForecast,
    merge: (held, reply, { now }) => mergeGrid(held, reply, now),
  }),
  advisories: row({
    role: 'badge',
    gap: () => 'advisories',
    schema: alertReportSchema,
    load: loadAlerts,
    pool: (own, nearby, { point }) => poolAlerts(own, [nearby], point),
  }),
  otherSide: row({
    role: 'badge',
    gap: otherSideGap,
    schema: v.nullable(otherSideSchema),
    load: loadOtherSide,
    merge: (held, reply, { now }) => mergeOtherSide(held, reply, now),
  }),
  station: row({
    role: 'measured',
    schema: v.array(stationWindSchema),
    load: loadStationWinds,
    ...readings(poolStations),
  }),
  water: row({
    ...USGS,
    schema: waterReportSchema,
    load: ({ usgs, report }) => loadWater(usgs, report),
    ...readings(poolGauges),
  }),
  river: row({
    ...USGS,
    schema: v.array(riverSchema),
    load: ({ usgs, seaMi }) => loadRiver(usgs, seaMi),
    ...readings(poolRivers),
  }),
  thermometer: row({
    ...CAUTION,
    schema: v.array(thermometerReadingSchema),
    load: ({ access, point, now, signal, stationLists, report }) =>
      loadThermometers(access, point, now, signal, stationLists.thermometers, report),
    ...readings(poolThermometers),
  }),
  tides: row({
    role: 'card',
    schema: tideReportSchema,
    load: ({ access, point, now, signal, stationLists }) => loadTides(access, point, now, signal, stationLists.tides),
  }),
};

export type Source = keyof typeof TABLE;
export type ValueOf<S extends Source> = v.InferOutput<(typeof TABLE)[S]['schema']>;

export const SOURCES: { [S in Source]: SourceRow<ValueOf<S>> } = TABLE;
export const SOURCE_NAMES = Object.keys(SOURCES) as Source[];

export function sourcesWithRole(...roles: Role['role'][]): Source[] {
  return SOURCE_NAMES.filter((source) => roles.includes(SOURCES[source].role));
}
