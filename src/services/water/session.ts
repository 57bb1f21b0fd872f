import { nearestFirst } from '../../lib/geo/nearest';
import type { Point } from '../../lib/geo/point';
import { SECOND_MS } from '../../lib/time/span';
import { type Gauge, GAUGE_REACH_MI, isFreshReading } from '../../lib/water/report';
import type { Height } from '../../lib/water/river';
import { GAUGE_TEMP_REACH_MI } from '../../lib/water/temperature';
import { withDeadline } from '../deadline';
import { type Access, SourceError } from '../http';
import type { WaterQuota } from './quota';
import { loadReadings, loadWeek, type SensorReading } from './readings';
import { type GaugeSite, loadSites, MAX_SITES } from './sites';

const NEAREST_KEPT = 50;
// Short, since the readings wait for their names.
const NAMES_LIMIT_MS = 3 * SECOND_MS;

type Limit = <T>(work: (signal: AbortSignal) => Promise<T>) => Promise<T>;
type Options = { access: Access; point: Point; now: number; quota: WaterQuota; limit: Limit };

export type UsgsSession = {
  now: number;
  /** The sites that have fresh readings, nearest first and not yet named. */
  gauges: () => Promise<Gauge[]>;
  /** Their names and types, by id. */
  sites: () => Promise<Map<string, GaugeSite>>;
  week: (seriesId: string) => Promise<Height[]>;
};

function givesWaterTemp({ miles, readings }: Gauge): boolean {
  return miles <= GAUGE_TEMP_REACH_MI && readings.some(({ parameter }) => parameter === 'temp');
}

function gaugesNear(point: Point, now: number, sensors: SensorReading[]): Gauge[] {
  const gauges = new Map<string, Gauge>();
  for (const { siteId: id, lat, lon, miles, reading } of nearestFirst(sensors, point, GAUGE_REACH_MI)) {
    if (!isFreshReading(reading, now)) continue;
    const readings = [...(gauges.get(id)?.readings ?? []), reading];
    gauges.set(id, { id, point: { lat, lon }, miles, name: null, readings });
  }
  return [...gauges.values()].filter((gauge, rank) => rank < NEAREST_KEPT || givesWaterTemp(gauge)).slice(0, MAX_SITES);
}

/** One reload's requests to USGS, each under `limit`. The gauges and sites are asked for on first use, then shared. */
export function usgsSession({ access, point, now, quota, limit }: Options): UsgsSession {
  const ask: Limit = (work) => quota.spend(now, () => limit(work));

  async function askSites(gauges: Gauge[]): Promise<Map<string, GaugeSite>> {
    if (gauges.length === 0) return new Map();
    const ids = gauges.map(({ id }) => id);
    const timeout = (): Error => new SourceError('timeout');
    return ask((parent) => withDeadline(NAMES_LIMIT_MS, timeout, (signal) => loadSites(access, ids, signal), parent));
  }

  let gauges: Promise<Gauge[]> | undefined;
  let sites: Promise<Map<string, GaugeSite>> | undefined;
  const session: UsgsSession = {
    now,
    gauges: () => (gauges ??= ask(async (signal) => gaugesNear(point, now, await loadReadings(access, point, signal)))),
    sites: () => (sites ??= session.gauges().then(askSites)),
    week: (seriesId) => ask((signal) => loadWeek(access, seriesId, signal)),
  };
  return session;
}
