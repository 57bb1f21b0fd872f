import { SECOND_MS } from '../../lib/time/span';
import { isAtHeightOf, recentWorst, type Station, STATION_RANGE_MI, type StationWind } from '../../lib/weather/station';
import { waitAtMost } from '../deadline';
import { isRefusal } from './ask';
import { parseObservations, parseStations } from './parse/stations';
import type { NwsSession } from './session';
import { surveyShore } from './shore';

type Request = {
  nws: NwsSession;
  now: number;
  signal: AbortSignal;
  cellElevationKm: () => Promise<number | null>;
  /** Called with each station's wind as it arrives, so that one that fails or hangs cannot hide another's gale. */
  report: (winds: StationWind[]) => void;
};

const STATIONS = { wanted: 3, most: 6 };
// Five-minute readings, many without wind, for 90 minutes and the 20 before those.
const READINGS_ASKED = 22;
const SURVEY_WAIT_MS = SECOND_MS;

async function stationsInRange({ nws, signal }: Request): Promise<Station[]> {
  const { gridPath } = await nws.ownSite();
  if (gridPath === null || nws.facts.stations !== null) return nws.facts.stations ?? [];
  const listed = parseStations(await nws.ask(`${gridPath}/stations`, signal, 'station'), nws.anchor);
  const inRange = listed.filter(({ miles }) => miles <= STATION_RANGE_MI);
  // A real list runs to dozens, so an empty one is asked for again.
  if (listed.length > 0) nws.facts.stations = inRange;
  return inRange;
}

/** The wind at the three nearest stations that have a current one. Fails if any request does. */
export async function loadStationWinds(request: Request): Promise<StationWind[]> {
  const { nws, now, signal, cellElevationKm, report } = request;
  // The badge's own requests are sent as the survey ends, and on Android they need all five slots.
  await waitAtMost(SURVEY_WAIT_MS, surveyShore(nws));
  const [inRange, cellKm] = await Promise.all([stationsInRange(request), cellElevationKm()]);
  const unasked = inRange.filter((station) => isAtHeightOf(station, cellKm)).slice(0, STATIONS.most);

  /** Asks the next station, and the one after it if that is silent. */
  async function readNext(): Promise<StationWind[]> {
    const station = unasked.shift();
    if (station === undefined) return [];
    const path = `/stations/${encodeURIComponent(station.id)}/observations?limit=${READINGS_ASKED}`;
    const wind = await nws.ask(path, signal, 'station').then(
      (reply) => recentWorst(parseObservations(reply, station), now),
      (error: unknown) => (isRefusal(error, 404) ? null : Promise.reject(error)),
    );
    if (wind === null) return readNext();
    report([wind]);
    return [wind];
  }
  const asking = Array.from({ length: STATIONS.wanted }, readNext);
  await Promise.allSettled(asking);
  return (await Promise.all(asking)).flat();
}
