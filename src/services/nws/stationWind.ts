import { SECOND_MS } from '../../lib/time/span';
import { isCurrentWind, type Station, STATION_RANGE_MI, type StationWind } from '../../lib/weather/station';
import { waitAtMost } from '../deadline';
import { isRefusal } from './ask';
import { parseObservations, parseStations } from './parse/stations';
import type { NwsSession } from './session';
import { surveyShore } from './shore';

type Request = { nws: NwsSession; now: number; signal: AbortSignal; known: () => StationWind | null | undefined };

// Readings are often hours old, so the nearest few stations are asked together.
const STATIONS_ASKED = 3;
// Ninety minutes of five-minute readings, many of which have no wind.
const READINGS_ASKED = 18;
const SURVEY_WAIT_MS = SECOND_MS;

/** The newest wind of the nearest station that has a current one, or null. Fails only if none has and a request failed. */
export async function loadStationWind({ nws, now, signal, known }: Request): Promise<StationWind | null> {
  // The badge's own requests are sent as the survey ends, and on Android they need all five slots.
  await waitAtMost(SURVEY_WAIT_MS, surveyShore(nws));
  const { gridPath } = await nws.ownSite();
  if (gridPath === null) return null;
  nws.facts.stations ??= parseStations(await nws.ask(`${gridPath}/stations`, signal, 'station'), nws.anchor)
    .filter(({ miles }) => miles <= STATION_RANGE_MI)
    .slice(0, STATIONS_ASKED);

  const errors: unknown[] = [];
  const read = (station: Station): Promise<StationWind[]> =>
    nws
      .ask(`/stations/${encodeURIComponent(station.id)}/observations?limit=${READINGS_ASKED}`, signal, 'station')
      .then((reply) => parseObservations(reply, station))
      .catch((error: unknown) => {
        // A failure must not swap this station's gale for the next one's calm.
        const last = known();
        if (!isRefusal(error, 404)) errors.push(error);
        return last?.name === station.name ? [last] : [];
      });
  for (const asking of nws.facts.stations.map(read)) {
    const reading = (await asking).find((each) => isCurrentWind(each, now));
    if (reading !== undefined) return reading;
  }
  if (errors.length > 0) throw errors[0];
  return null;
}
