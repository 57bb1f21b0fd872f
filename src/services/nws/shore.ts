import { milesToCoast } from '../../lib/geo/coast';
import { type Point, pointAt } from '../../lib/geo/point';
import type { MarineZone, Shore } from '../../lib/weather/model';
import { isOutOfBounds, pointText } from './ask';
import { parseZones } from './parse/places';
import type { NwsPlace } from './place';

// Lake Okeechobee is a marine zone, and the outlines put its west shore 60 mi from the sea.
const SURELY_INLAND_MI = 65;
const CLOSE_MI = 5;
// From here out the first probes will probably miss, so the second go with them and save a round trip.
const LIKELY_MISS_MI = 2.5;
const BEARINGS = [0, 60, 120, 180, 240, 300];

type Ring = { miles: number; turnDeg: number };
type Probe = { point: Point; miles: number };
type Answer = Probe & { zones: MarineZone[] | null; errors: unknown[] };

const FIRST: Ring[] = [
  { miles: 1, turnDeg: 0 },
  { miles: 3, turnDeg: 30 },
];
const SECOND: Ring[] = [
  { miles: 0.4, turnDeg: 30 },
  { miles: 5, turnDeg: 0 },
];

async function askProbe(place: NwsPlace, probe: Probe, signal: AbortSignal): Promise<Answer> {
  const key = pointText(probe.point);
  try {
    if (!place.probed.has(key)) {
      place.probed.set(key, parseZones(await place.ask(`/zones?type=coastal&point=${key}`, signal, 'probe')));
    }
  } catch (error) {
    if (!isOutOfBounds(error)) return { ...probe, zones: null, errors: [error] };
    place.probed.set(key, null);
  }
  return { ...probe, zones: place.probed.get(key) ?? null, errors: [] };
}

function askRings(place: NwsPlace, rings: Ring[], signal: AbortSignal): Promise<Answer>[] {
  return rings.flatMap(({ miles, turnDeg }) =>
    BEARINGS.map((bearing) =>
      askProbe(place, { point: pointAt(place.anchor, miles, bearing + turnDeg), miles }, signal),
    ),
  );
}

/**
 * NWS has no call for the nearest marine zone, so ask which zone holds each of some points around the place.
 * `onZone` hears of each zone as it is found. Only a survey without errors is remembered.
 */
export async function surveyShore(
  place: NwsPlace,
  onZone: (zone: MarineZone) => void,
  signal: AbortSignal,
): Promise<{ shore: Shore; errors: unknown[] }> {
  if (place.facts.shore !== null) {
    place.facts.shore.zones.forEach(onZone);
    return { shore: place.facts.shore, errors: [] };
  }
  const hear = (asked: Promise<Answer>[]): Promise<Answer[]> =>
    Promise.all(
      asked.map(async (asking) => {
        const answer = await asking;
        answer.zones?.forEach(onZone);
        return answer;
      }),
    );

  const coastMi = milesToCoast(place.anchor);
  const isClose = coastMi <= CLOSE_MI;
  const first = coastMi > SURELY_INLAND_MI ? [] : askRings(place, FIRST, signal);
  const early = isClose && coastMi > LIKELY_MISS_MI ? askRings(place, SECOND, signal) : null;
  const answers = await hear(first);
  if (isClose && !answers.some(({ zones }) => zones?.length)) {
    answers.push(...(await hear(early ?? askRings(place, SECOND, signal))));
  }

  answers.sort((a, b) => a.miles - b.miles);
  const zones = new Map(answers.flatMap((answer) => answer.zones ?? []).map((zone) => [zone.id, zone]));
  const land = answers.filter((answer) => answer.zones?.length === 0).map(({ point }) => point);
  const shore = { zones: [...zones.values()], land, isClose };
  const errors = answers.flatMap((answer) => answer.errors);
  if (errors.length === 0) place.facts.shore = shore;
  return { shore, errors };
}
