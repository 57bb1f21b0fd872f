import { summarize } from '../../src/features/badge/summary';
import { pointAt } from '../../src/lib/geo/point';
import { HOUR_MS } from '../../src/lib/time/span';
import { US_UNITS } from '../../src/lib/units/convert';
import { NO_ALERTS } from '../../src/lib/weather/alerts';
import { initialConditions, slotsFrom } from '../../src/store/conditions/state';
import { viewOf } from '../../src/store/conditions/view';

/** Hours from midnight on 12 May 2027 in Seattle, where the sun rises at 5:36 am and sets at 8:36 pm. */
export const at = (hour, minute = 0) => Date.parse('2027-05-12T00:00-07:00') + (hour * 60 + minute) * 60_000;

export const NOW = at(9, 10);
export const SEATTLE = { point: { lat: 47.603, lon: -122.33 }, timeZone: 'America/Los_Angeles' };

const CALM = {
  windMph: 6,
  gustMph: 9,
  windFromDeg: 230,
  tempF: 68,
  skyPct: 90,
  precipPct: 10,
  visibilityMi: 10,
  waveFt: 0,
};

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
    highF: [],
    lowF: [],
    thunder: hours
      .filter(({ values }) => values.thunder)
      .map(({ span, values }) => ({ ...span, chance: values.thunder })),
    fog: spans('fog'),
    ...overrides,
  };
}

export const alertOf = (event, overrides = {}) => ({
  id: `${event} ${overrides.start ?? ''}`,
  hazardIds: [],
  codes: [],
  outline: null,
  areaIds: [],
  sentAt: at(3),
  gustMph: null,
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

export const heldAlert = (each, overrides = {}) => ({
  alert: each,
  feed: 'here',
  water: null,
  listedAt: NOW,
  listedNear: SEATTLE.point,
  absentSince: null,
  ...overrides,
});

export const loaded = (value, loadedAt = NOW) => ({
  value,
  loadedAt,
  failure: null,
  pending: false,
  needsCheck: false,
});

export const alertReportOf = (listed = [], listedAt = NOW) => ({
  ...NO_ALERTS,
  heldAlerts: listed.map((each) => heldAlert(each, { listedAt })),
});

const PIER = { id: 'PIER', name: 'Pier', miles: 2, point: null, elevationKm: null, windMph: null, gustMph: null };

/** The cell across the shoreline, which lies to the west. */
export const otherSideOf = (forecast, shoreMi = 0.2) => ({
  point: pointAt(SEATTLE.point, shoreMi + 0.3, 270),
  shoreMi,
  cellPoint: null,
  forecast,
});

/**
 * The controller's state with everything just loaded. `across` is the weather across the shoreline, if there is one.
 * `slots` overrides fields of the slots, and `state` fields of the state. `shown` describes what was on show before.
 */
export function stateOf({ now = NOW, place = SEATTLE, weather, grid, listed, station, otherSide, ...given } = {}) {
  const { slots = {}, state, shoreMi, isAfloat = false, shown, isSubscriber } = given;
  const values = {
    forecast: forecastOf(weather, now, grid),
    otherSide: otherSide === undefined ? null : otherSideOf(otherSide && forecastOf(otherSide, now), shoreMi),
    advisories: alertReportOf(listed, now),
    station: station ? [{ ...PIER, time: now, ...station }] : [],
    tides: { station: null, tides: [], until: now },
    water: { gauges: [] },
  };
  return {
    ...initialConditions(),
    now,
    fix: { point: place.point, isVague: false },
    view: shown ? viewOf(stateOf(shown)) : null,
    snapshots: isSubscriber ? [] : null,
    loaded: {
      anchor: place.point,
      name: null,
      facts: { learnedAt: now, sites: {}, stations: null },
      site: { name: null, timeZone: place.timeZone, gridPath: '/gridpoints/TST/1,1', isMarine: isAfloat, areaIds: [] },
      slots: slotsFrom((name) => ({ ...loaded(name in values ? values[name] : [], now), ...slots[name] })),
    },
    ...state,
  };
}

export const outlook = (given) => viewOf(stateOf(given)).outlook;

export const localOf = ({ now = NOW, place = SEATTLE, units = US_UNITS } = {}) => ({
  now,
  timeZone: place.timeZone,
  units,
});

/** A summary with its window and cautions as plain text. */
export const inWords = (summary) =>
  summary && { ...summary, window: summary.window?.text ?? null, cautions: summary.cautions.map(({ text }) => text) };

/** All that the card says. */
export const card = (given = {}) => inWords(summarize(outlook(given), localOf(given)));

/** "Red: Gusts 22 mph", or the state that shows in place of a badge. */
export function headline(shown, local) {
  const summary = summarize(shown, local);
  return summary === null ? shown.state : `${summary.word}: ${summary.reason}`;
}

export const badge = (given = {}) => headline(outlook(given), localOf(given));

/** A slot whose first load is under way, or has failed. */
export const AWAITED = { value: undefined, loadedAt: null, failure: null, pending: true, needsCheck: true };
export const failed = (cause) => ({ ...AWAITED, failure: { cause }, pending: false, needsCheck: false });
export const REFUSED = { failure: { cause: 'refused' } };

export const GREEN = 'Green: Wind up to 6 mph';
export const NO_WIND = 'Insufficient data: No wind forecast for some or all hours';
export const UNCHECKED = 'Yellow: Advisories unavailable';
export const DOWN = 'Insufficient data: The National Weather Service forecast is down';
export const LATE = 'Insufficient data: The National Weather Service did not answer in time';
