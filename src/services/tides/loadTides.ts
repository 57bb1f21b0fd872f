import { nearestFirst } from '../../lib/geo/nearest';
import type { Point } from '../../lib/geo/point';
import type { StationList } from '../../lib/tides/stationList';
import { TIDE_STATION_REACH_MI, type TideReport } from '../../lib/tides/report';
import type { Access } from '../http';
import type { StoredValue } from '../storedValue';
import { isStationRefusal } from './dataApi';
import { loadPredictions, predictionSpan } from './predictions';
import { loadStations } from './stations';

/** The nearest station's highs and lows. Any failure is a `SourceError`, never a report without a station. */
export async function loadTides(
  access: Access,
  point: Point,
  now: number,
  signal: AbortSignal,
  stationList: StoredValue<StationList>,
): Promise<TideReport> {
  const stations = await loadStations(access, 'tidepredictions', now, signal, stationList);
  const [nearest, second] = nearestFirst(stations, point, TIDE_STATION_REACH_MI);
  const until = predictionSpan(now).end;
  if (nearest === undefined) return { station: null, tides: [], until };
  const reportFrom = async ({ id, name, miles }: typeof nearest): Promise<TideReport> => ({
    station: { id, name, miles },
    tides: await loadPredictions(access, id, now, signal),
    until,
  });
  try {
    return await reportFrom(nearest);
  } catch (error) {
    // A few listed stations have no predictions.
    if (second !== undefined && isStationRefusal(error)) return reportFrom(second);
    throw error;
  }
}
