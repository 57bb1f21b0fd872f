import { summarize } from '../../src/features/badge/summary';
import { outlookFor } from '../../src/lib/badge/outlook';
import { HOUR_MS } from '../../src/lib/time/span';
import { US_UNITS } from '../../src/lib/units/convert';

/** Hours from midnight on 12 May 2027 in Seattle, where the sun rises at 5:36 am and sets at 8:36 pm. */
export const at = (hour, minute = 0) => Date.parse('2027-05-12T00:00-07:00') + (hour * 60 + minute) * 60_000;

export const NOW = at(9, 10);
export const SEATTLE = { point: { lat: 47.603, lon: -122.33 }, zone: 'America/Los_Angeles' };

const CALM = { windMph: 6, gustMph: 9, windFromDeg: 230, tempF: 68, skyPct: 90, precipPct: 10, visibilityMi: 10 };

/** A spell of weather between two of Seattle's hours. */
export const spell = (from, until, values) => ({ ...values, start: at(from), end: at(until) });

/** Three calm days, but for `weather`: values for every hour, or a list of spells. Null leaves a value out. */
export function forecastOf(weather = {}, now = NOW, overrides = {}) {
  const spells = [weather].flat();
  const hours = Array.from({ length: 72 }, (_, index) => {
    const start = (Math.floor(now / HOUR_MS) + index - 2) * HOUR_MS;
    const holding = spells.filter((each) => !(start < each.start || start >= each.end));
    return { span: { start, end: start + HOUR_MS }, values: Object.assign({}, CALM, ...holding) };
  });
  const layer = (name) =>
    hours.filter(({ values }) => values[name] !== null).map(({ span, values }) => ({ ...span, value: values[name] }));
  const spans = (name) => hours.filter(({ values }) => values[name]).map(({ span }) => span);
  return {
    issuedAt: now - HOUR_MS,
    elevationKm: 0,
    ...Object.fromEntries(Object.keys(CALM).map((name) => [name, layer(name)])),
    thunder: spans('thunder'),
    fog: spans('fog'),
    ...overrides,
  };
}

export const advisory = (event, overrides = {}) => ({
  id: `${event} ${overrides.start ?? ''}`,
  hazardIds: [],
  event,
  severity: 'Minor',
  start: at(6),
  ends: at(60),
  expires: at(10),
  headline: null,
  description: null,
  instruction: null,
  ...overrides,
});

export const feed = (listed, water = null) => ({
  query: 'point=0,0',
  water,
  seen: listed.map((each) => ({ advisory: each, wasAbsent: false })),
});

export const loaded = (value, loadedAt = NOW) => ({ value, loadedAt, failure: null, pending: false });
export const advisoriesOf = (listed = []) => ({ feeds: { here: feed(listed) }, lacksMarineZone: false });

/** The outlook with everything just loaded. `slots` overrides fields of the slots, and `sources` whole ones. */
export function outlook({ now = NOW, place = SEATTLE, weather, grid, listed, station, ...overrides } = {}) {
  const { slots = {}, sources, viewer } = overrides;
  const reading = station && { name: 'Pier', miles: 2, measuredAt: now, windMph: null, gustMph: null, ...station };
  return outlookFor(
    {
      anchor: place.point,
      site: { name: null, zone: place.zone, gridPath: '/gridpoints/TST/1,1', isMarine: false },
      forecast: { ...loaded(forecastOf(weather, now, grid), now), ...slots.forecast },
      advisories: { ...loaded(advisoriesOf(listed), now), ...slots.advisories },
      station: loaded(reading ?? null, now),
      water: loaded(null, now),
      beforeReload: null,
      isUnreachable: false,
      ...sources,
    },
    { ...viewerAt(place.point, now), ...viewer },
  );
}

export const viewerAt = (point, now) => ({
  now,
  point,
  accuracyMi: null,
  isPointInDoubt: false,
  isOnline: true,
  keepsSaved: false,
});

export const localOf = ({ now = NOW, place = SEATTLE, units = US_UNITS } = {}) => ({ now, zone: place.zone, units });

/** All that the card says. */
export const card = (given = {}) => summarize(outlook(given), given.lacksMarineZone ?? false, localOf(given));

/** "Red: Gusts 22 mph", or the state that shows in place of a badge. */
export function headline(shown, local) {
  if (shown.state === 'checking' || shown.state === 'offline') return shown.state;
  const { word, reason } = summarize(shown, false, local);
  return `${word}: ${reason}`;
}

export const badge = (given = {}) => headline(outlook(given), localOf(given));

export const GREEN = 'Green: Wind up to 6 mph';
export const NO_WIND = 'Insufficient data: No wind forecast for some or all hours';
export const UNCHECKED = 'Yellow: Advisories unavailable';
