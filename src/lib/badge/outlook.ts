import { milesBetween, type Point } from '../geo/point';
import { type Failure, isLoadedWithin, type Saved, type Slot, statusOf, type Viewer } from '../loading/slot';
import { MINUTE_MS } from '../time/span';
import { type Advisories, NO_ADVISORIES } from '../weather/advisories';
import type { Forecast, OtherSide } from '../weather/forecast';
import type { Site } from '../weather/site';
import { type Day, judgeDay } from './day';
import type { Evidence } from './hour';
import { type Notice, noticesFrom } from './notices';
import { type Gap, isBetter, MEASURES, RULES, worstLevel } from './rules';

/** The sources that Green and Yellow wait for. */
export type BadgeSlots = { forecast: Slot<Forecast>; otherSide: Slot<OtherSide | null>; advisories: Slot<Advisories> };

export type BadgeInputs = BadgeSlots &
  Viewer &
  Pick<Evidence, 'point' | 'station' | 'coldWater' | 'isOffshoreWind'> & {
    /** Where the sources were asked about, within a mile of `point`. */
    anchor: Point;
    site: Site | null;
    /** The slots as they stood before the reload that is running. Null during a place's first load. */
    beforeReload: BadgeSlots | null;
    /** Why the data may not be for where the user is. */
    placeGap: Extract<Gap, 'approximate' | 'elsewhere' | 'noFix'> | null;
  };

export type Judged = Pick<Advisories, 'lacksMarineZone' | 'isSeaUnchecked'> & {
  state: 'judged';
  evidence: Evidence;
  today: Day;
  /** The time of the oldest reply that the color rests on. */
  checkedAt: number;
  advisoriesCheckedAt: number | null;
  /** A marine zone is near, but NWS gives no wind for it. */
  lacksWaterWind: boolean;
  /** Set while the forecast on show is a saved one. */
  saved: Saved | null;
};

export type Outlook = { notices: Notice[] } & (
  { state: 'offline' } | { state: 'checking' } | { state: 'noForecast'; failure: Failure } | Judged
);

const LIVE_TRUSTED_MS = 15 * MINUTE_MS;
const SAVED_TRUSTED_MS = 60 * MINUTE_MS;
/** Within this of the shoreline, each hour takes the worse wind of the two sides. */
export const NEAR_SHORE_MI = 1;

export function isReloading({ forecast, otherSide, advisories }: BadgeSlots): boolean {
  return forecast.pending || otherSide.pending || advisories.pending;
}

/** The user may have walked toward the shore since it was found. */
function isNear({ point, shoreMi }: OtherSide, inputs: BadgeInputs): boolean {
  const gainedMi = Math.max(0, milesBetween(inputs.anchor, point) - milesBetween(inputs.point, point));
  return shoreMi - gainedMi <= NEAR_SHORE_MI;
}

function lacksNeededLayer(forecast: Forecast): boolean {
  return MEASURES.map((measure) => RULES[measure]).some(
    ({ layer, ifMissing }) => layer !== null && ifMissing !== 'unchanged' && forecast[layer].length === 0,
  );
}

/** What the slots say as they stand, with every check that has not passed marked as a gap. */
function judge(inputs: BadgeInputs): Outlook {
  const { now, point, site, otherSide, advisories, station, coldWater, isOffshoreWind, placeGap } = inputs;
  const forecast = statusOf(inputs.forecast, inputs, LIVE_TRUSTED_MS);
  if (forecast.state === 'failed' && inputs.isOffline) return { state: 'offline', notices: [] };
  const { listings, hasUnreadable, lacksMarineZone, isSeaUnchecked } = advisories.value ?? NO_ADVISORIES;
  const notices = noticesFrom(listings, now);
  if (forecast.state === 'failed') return { state: 'noForecast', failure: forecast.failure, notices };
  if (forecast.state === 'loading' || site === null) return { state: 'checking', notices };

  const saved = forecast.state === 'saved' ? { loadedAt: forecast.loadedAt, because: forecast.because } : null;
  const gaps: Gap[] = placeGap === null ? [] : [placeGap];
  const passedAt = [forecast.loadedAt];
  const check = (slot: Slot<unknown>, gap: Gap): void => {
    const { state } = statusOf(slot, inputs, LIVE_TRUSTED_MS);
    // A check older than the saved forecast had already failed by then. Losing the forecast too must not clear that.
    const wasGood = Number(slot.loadedAt) >= forecast.loadedAt && isLoadedWithin(slot.loadedAt, now, SAVED_TRUSTED_MS);
    if (saved === null ? state === 'live' : wasGood) passedAt.push(Number(slot.loadedAt));
    else gaps.push(saved === null && state === 'loading' ? 'checking' : gap);
  };
  check(advisories, 'advisories');
  if (hasUnreadable) gaps.push('advisories');
  const across = otherSide.value;
  const isAcrossNear = !!across && isNear(across, inputs);
  // Until the other side is found or ruled out (null), it may be near.
  const restsOnAcross = across === undefined || isAcrossNear || (across !== null && lacksNeededLayer(forecast.value));
  const isSavedOld = saved !== null && !isLoadedWithin(saved.loadedAt, now, SAVED_TRUSTED_MS);
  // An old saved forecast is old on both sides, and one line says so.
  if (isSavedOld) gaps.push('oldForecast');
  else if (restsOnAcross) check(otherSide, site.isMarine ? 'shoreWind' : 'waterWind');

  const [ownSide, farSide] = site.isMarine ? (['water', 'land'] as const) : (['land', 'water'] as const);
  const evidence: Evidence = {
    now,
    point,
    zone: site.zone,
    own: { side: ownSide, forecast: forecast.value },
    otherSide: across?.forecast ? { side: farSide, forecast: across.forecast, isNear: isAcrossNear } : null,
    notices,
    station,
    coldWater,
    river: null,
    isOffshoreWind,
    gaps,
  };
  const waterWind = site.isMarine ? forecast.value.windMph : across?.forecast?.windMph;
  return {
    state: 'judged',
    notices,
    evidence,
    today: judgeDay(evidence, 0),
    checkedAt: Math.min(...passedAt),
    advisoriesCheckedAt: gaps.includes('advisories') && saved === null ? null : advisories.loadedAt,
    lacksWaterWind: (site.isMarine || (isAcrossNear && otherSide.loadedAt !== null)) && !waterWind?.length,
    lacksMarineZone,
    isSeaUnchecked,
    saved,
  };
}

/** Whether the replies that are in so far call for a worse color than `before`, or take its verdict away. */
function hasWorsened(before: Judged, { today, evidence }: Judged): boolean {
  if (today.level === null) return before.today.level !== null;
  const news = today.findings.filter((each) => each.kind !== 'gap' || !evidence.gaps.includes(each.gap));
  return isBetter(before.today.level, worstLevel(news.map(({ level }) => level)));
}

/**
 * What the badge shows: Green only when every Red rule was checked, on fresh data, and none fired.
 * Red shows as soon as it is known. Any other change waits for the whole reload, so that no order of replies can flash it.
 */
export function outlookFor(inputs: BadgeInputs): Outlook {
  const latest = judge(inputs);
  const checking: Outlook = { state: 'checking', notices: latest.notices };
  const isPartial = (outlook: Judged): boolean => outlook.evidence.gaps.includes('checking');
  if (latest.state === 'noForecast' || latest.state === 'offline') return latest;
  if (latest.state === 'judged' && latest.today.level === 'red') return latest;
  if (inputs.isOffline || !isReloading(inputs))
    return latest.state === 'judged' && isPartial(latest) ? checking : latest;

  if (inputs.beforeReload === null) return checking;
  const { forecast, otherSide, advisories } = inputs.beforeReload;
  const before = judge({ ...inputs, forecast, otherSide, advisories });
  if (before.state !== 'judged' || isPartial(before)) return checking;
  return latest.state === 'judged' && hasWorsened(before, latest) ? checking : before;
}
