import { milesBetween, type Point } from '../geo/point';
import type { Failure, Slot } from '../loading/slot';
import { HOUR_MS, isRecent, MINUTE_MS } from '../time/span';
import { coldWater, type WaterReport } from '../water/report';
import type { Advisories, Forecast, Site, StationWind } from '../weather/model';
import { isCurrentWind } from '../weather/readings';
import { type Day, judgeDay } from './day';
import type { Evidence, Gap } from './hour';
import { isBetter } from './level';
import { type Notice, noticesFrom } from './notices';

export type BadgeSlots = { forecast: Slot<Forecast>; advisories: Slot<Advisories> };

/** What has been loaded for the place at `anchor`. */
export type BadgeSources = BadgeSlots & {
  anchor: Point | null;
  site: Site | null;
  station: Slot<StationWind | null>;
  water: Slot<WaterReport>;
  /** The slots as they stood when the reload now running began. */
  beforeReload: BadgeSlots | null;
  /** Every request failed to connect. */
  isUnreachable: boolean;
};

type Viewer = {
  now: number;
  point: Point;
  accuracyMi: number | null;
  /** The phone may have travelled since its last fix, and a new one is on its way. */
  isPointInDoubt: boolean;
  isOnline: boolean;
  keepsSaved: boolean;
};

export type Judged = {
  state: 'judged';
  evidence: Evidence;
  today: Day;
  checkedAt: number;
  /** Shown ahead of the advisories or of a reload, so the rest of the day is not to be told yet. */
  isEarly: boolean;
  /** Why saved data is on show, if it is. */
  savedBecause: 'offline' | 'sourceDown' | null;
};

export type NoForecast = { state: 'noForecast' } & ({ cause: Failure } | { cause: 'outdated'; issuedAt: number });

export type Outlook = { notices: Notice[] } & ({ state: 'offline' } | { state: 'checking' } | NoForecast | Judged);

const SAME_PLACE_MI = 1;
const VAGUE_FIX_MI = 3;
const FRESH_MS = 15 * MINUTE_MS;
const SAVED_TRUSTED_MS = 60 * MINUTE_MS;
const FORECAST_MAX_AGE_MS = 18 * HOUR_MS;
// A forecast from the future means that the phone's clock is wrong, and with it the hours that we would judge.
const CLOCK_SLACK_MS = 3 * HOUR_MS;

export function isSamePlace(anchor: Point | null, point: Point): boolean {
  return anchor !== null && milesBetween(anchor, point) < SAME_PLACE_MI;
}

export function isCurrentForecast({ issuedAt }: Forecast, now: number): boolean {
  return now - issuedAt <= FORECAST_MAX_AGE_MS && issuedAt - now <= CLOCK_SLACK_MS;
}

function gapsIn({ forecast, advisories }: BadgeSlots, { now, accuracyMi }: Viewer, isSaved: boolean): Gap[] {
  const gaps: Gap[] = [];
  // Saved advisories older than their forecast had failed by then. Losing the forecast too must not lift that Yellow.
  const hadLoaded = isSaved ? Number(advisories.loadedAt) >= Number(forecast.loadedAt) : advisories.failure === null;
  if (!hadLoaded || !isRecent(advisories.loadedAt, now, SAVED_TRUSTED_MS)) gaps.push('noAdvisories');
  if (isSaved && !isRecent(forecast.loadedAt, now, SAVED_TRUSTED_MS)) gaps.push('oldForecast');
  if ((accuracyMi ?? 0) > VAGUE_FIX_MI) gaps.push('vagueLocation');
  return gaps;
}

function isFresh({ loadedAt, pending }: Slot<unknown>, now: number): boolean {
  return !pending && isRecent(loadedAt, now, FRESH_MS);
}

/** While replies are awaited, the badge may worsen but not improve, and only Red may be news. */
function whileWaiting(latest: Outlook & Judged, sources: BadgeSources, viewer: Viewer): Outlook {
  const { level } = latest.today;
  if (sources.beforeReload !== null) {
    const before = outlookFor({ ...sources, ...sources.beforeReload, beforeReload: null }, viewer);
    const stands = before.state === 'judged' && !before.isEarly && before.savedBecause === null;
    if (stands && (level === before.today.level || isBetter(level, before.today.level))) return before;
  }
  const isFinal = level === 'red' || (level === null && isFresh(sources.forecast, viewer.now));
  if (!isFinal) return { state: 'checking', notices: latest.notices };
  // With the advisories marked as unchecked, no hour or later day can be Green yet.
  const evidence: Evidence = { ...latest.evidence, gaps: ['noAdvisories'] };
  return { ...latest, evidence, today: judgeDay(evidence, 0), isEarly: true };
}

/** What the badge shows: Green only when every Red rule was checked, on fresh data, and none fired. */
export function outlookFor(sources: BadgeSources, viewer: Viewer): Outlook {
  const { forecast, advisories, site } = sources;
  const { now, point } = viewer;
  const isOffline = !viewer.isOnline || sources.isUnreachable;
  const isHere = isSamePlace(sources.anchor, point);
  const hasForecast = isHere && forecast.value !== null;
  const isSaved = viewer.keepsSaved && hasForecast && (isOffline || (forecast.failure !== null && !forecast.pending));
  if (isOffline && !isSaved) return { state: 'offline', notices: [] };
  if (!isHere || viewer.isPointInDoubt) return { state: 'checking', notices: [] };

  const notices = noticesFrom(Object.values(advisories.value?.feeds ?? {}), now);
  const without = (reason: NoForecast): Outlook =>
    forecast.pending && !isOffline ? { state: 'checking', notices } : { ...reason, notices };
  if (forecast.value === null || site === null || (forecast.failure !== null && !isSaved)) {
    return without({ state: 'noForecast', cause: forecast.failure ?? 'malformed' });
  }
  if (!isCurrentForecast(forecast.value, now)) {
    return without({ state: 'noForecast', cause: 'outdated', issuedAt: forecast.value.issuedAt });
  }

  const station = isCurrentWind(sources.station.value, now) ? sources.station.value : null;
  const gaps = gapsIn(sources, viewer, isSaved);
  const cold = sources.water.value && coldWater(sources.water.value, now);
  const evidence = { now, point, zone: site.zone, forecast: forecast.value, notices, station, coldWater: cold, gaps };
  const savedBecause = isOffline ? 'offline' : 'sourceDown';
  const latest: Outlook = {
    state: 'judged',
    notices,
    evidence,
    today: judgeDay(evidence, 0),
    checkedAt: forecast.loadedAt ?? now,
    isEarly: false,
    savedBecause: isSaved ? savedBecause : null,
  };
  const areAdvisoriesIn = advisories.failure === null ? isFresh(advisories, now) : !advisories.pending;
  const isSettled = isOffline || (areAdvisoriesIn && (isSaved || isFresh(forecast, now)));
  return isSettled ? latest : whileWaiting(latest, sources, viewer);
}
