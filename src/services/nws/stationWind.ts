import type { StationWind } from '../../lib/weather/model';
import { isCurrentWind, STATION_RANGE_MI } from '../../lib/weather/readings';
import { parseObservation, parseStations } from './parse/stations';
import { type NwsPlace, siteOf } from './place';

// Readings are often hours old, so the nearest few are asked together.
const STATIONS_ASKED = 3;

/** The nearest station in range with a current reading, or null. Fails only if none has one and a request failed. */
export async function loadStationWind(place: NwsPlace, now: number, signal: AbortSignal): Promise<StationWind | null> {
  const { gridPath } = await siteOf(place);
  if (gridPath === null) return null;
  place.stations ??= parseStations(await place.ask(`${gridPath}/stations`, signal, 'station'), place.anchor)
    .filter(({ miles }) => miles <= STATION_RANGE_MI)
    .slice(0, STATIONS_ASKED);

  const errors: unknown[] = [];
  const asking = place.stations.map((station) =>
    place
      .ask(`/stations/${encodeURIComponent(station.id)}/observations/latest`, signal, 'station')
      .then((reply) => parseObservation(reply, station))
      .catch((error: unknown) => void errors.push(error)),
  );
  for (const answer of asking) {
    const reading = (await answer) ?? null;
    if (isCurrentWind(reading, now)) return reading;
  }
  if (errors.length > 0) throw errors[0];
  return null;
}
