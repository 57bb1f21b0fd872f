import { nearestFirst } from '../../lib/geo/nearest';
import type { Point } from '../../lib/geo/point';
import { SECOND_MS } from '../../lib/time/span';
import {
  type Gauge,
  GAUGE_REACH_MI,
  isFreshReading,
  PARAMETERS,
  type WaterReading,
  type WaterReport,
} from '../../lib/water/report';
import { GAUGE_TEMP_REACH_MI } from '../../lib/water/temperature';
import { withDeadline } from '../deadline';
import { type Access, SourceError } from '../http';
import { loadReadings, type SensorReading } from './readings';
import { loadSites, MAX_SITES, type GaugeSite } from './sites';

const NEAREST_KEPT = 50;
// Short, so that names which never come do not run the readings out of time.
const NAMES_LIMIT_MS = 3 * SECOND_MS;

/** A site can have two sensors for one parameter. */
function newestOfEach(readings: WaterReading[]): WaterReading[] {
  const newestFirst = [...readings].sort((a, b) => b.time - a.time);
  return PARAMETERS.flatMap((wanted) => newestFirst.find(({ parameter }) => parameter === wanted) ?? []);
}

function gaugesNear(point: Point, sensors: SensorReading[]): Gauge[] {
  const gauges = new Map<string, Gauge>();
  for (const { siteId, miles, reading } of nearestFirst(sensors, point, GAUGE_REACH_MI)) {
    const readings = newestOfEach([...(gauges.get(siteId)?.readings ?? []), reading]);
    gauges.set(siteId, { id: siteId, name: null, miles, readings });
  }
  return [...gauges.values()];
}

function givesWaterTemp({ miles, readings }: Gauge): boolean {
  return miles <= GAUGE_TEMP_REACH_MI && readings.some(({ parameter }) => parameter === 'temp');
}

/** The surface gauges around `point` that have fresh readings. */
export async function loadWater(access: Access, point: Point, now: number, signal: AbortSignal): Promise<WaterReport> {
  const sensors = (await loadReadings(access, point, signal)).filter(({ reading }) => isFreshReading(reading, now));
  const gauges = gaugesNear(point, sensors)
    .filter((gauge, rank) => rank < NEAREST_KEPT || givesWaterTemp(gauge))
    .slice(0, MAX_SITES);
  if (gauges.length === 0) return { gauges };
  const ids = gauges.map(({ id }) => id);
  const sites = await withDeadline(
    NAMES_LIMIT_MS,
    () => new SourceError('timeout'),
    (namesSignal) => loadSites(access, ids, namesSignal),
    // The readings stand without the sites' names and types.
  ).catch(() => new Map<string, GaugeSite>());
  return {
    gauges: gauges
      .filter(({ id }) => sites.get(id)?.isSurface ?? true)
      .map((gauge) => ({ ...gauge, name: sites.get(gauge.id)?.name ?? null })),
  };
}
