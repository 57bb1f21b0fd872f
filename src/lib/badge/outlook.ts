import { milesBetween, type Point } from '../geo/point';
import { type Failure, isLoadedWithin, type Saved, type Slot, statusOf, type Viewer } from '../loading/slot';
import { MINUTE_MS } from '../time/span';
import { type AlertReport, NO_ALERTS } from '../weather/alerts';
import { type Forecast, isOutdated, NEAR_SHORE_MI, type OtherSide } from '../weather/forecast';
import type { Site } from '../weather/site';
import { type Day, judgeDay } from './day';
import { type Evidence, gapOn } from './hour';
import { type Advisory, advisoriesFrom } from './advisories';
import { type Gap, MEASURES, type PlaceGap, RULES } from './rules';

/** The gap to show while a source has not passed, or null if the color does not rest on it here. */
export type GapFor = (inputs: Judgeable) => Gap | null;

export type BadgeInputs = Viewer &
  Pick<Evidence, 'point' | 'station' | 'coldWater' | 'river' | 'isOffshoreWind'> & {
    forecast: Slot<Forecast>;
    otherSide: Slot<OtherSide | null>;
    advisories: Slot<AlertReport>;
    /** Every source that must pass for a Green, the three above among them. */
    checks: { slot: Slot<unknown>; gap: GapFor }[];
    /** Where the sources were asked about, within a mile of `point`. */
    anchor: Point;
    site: Site | null;
    placeGap: PlaceGap | null;
  };

/** Inputs that have a grid to judge, and when that was loaded. */
type Judgeable = BadgeInputs & { site: Site; grid: Forecast; loadedAt: number; saved: Saved | null };

export type Judged = Pick<AlertReport, 'lacksMarineZone' | 'isSeaUnchecked'> & {
  state: 'judged';
  advisories: Advisory[];
  evidence: Evidence;
  today: Day;
  /** The time of the oldest reply that the color rests on. */
  checkedAt: number;
  advisoriesCheckedAt: number | null;
  /** A marine zone is near, but NWS gives no wind for it apart from the land's. */
  lacksWaterWind: boolean;
  /** Set while the forecast on show is a saved one. */
  saved: Saved | null;
};

export type Outlook =
  | Judged
  | ({ advisories: Advisory[] } & (
      { state: 'offline' } | { state: 'checking' } | { state: 'noForecast'; failure: Failure }
    ));

const LIVE_TRUSTED_MS = 15 * MINUTE_MS;
const SAVED_TRUSTED_MS = 60 * MINUTE_MS;

function isOtherSideNear({ otherSide: { value }, anchor, point }: BadgeInputs): boolean {
  if (!value) return false;
  // The user may have walked toward the shore since it was found.
  const gainedMi = Math.max(0, milesBetween(anchor, value.point) - milesBetween(point, value.point));
  return value.shoreMi - gainedMi <= NEAR_SHORE_MI;
}

function lacksNeededLayer(grid: Forecast): boolean {
  return MEASURES.map((measure) => RULES[measure]).some(
    ({ layer, ifMissing }) => layer !== null && ifMissing !== 'unchanged' && grid[layer].length === 0,
  );
}

export const forecastGap: GapFor = ({ saved }) => (saved === null ? 'forecast' : 'oldForecast');

export const otherSideGap: GapFor = (inputs) => {
  const { otherSide, grid, saved, site, now } = inputs;
  // An old saved forecast is old on both sides, and one line says so.
  if (saved !== null && !isLoadedWithin(saved.loadedAt, now, SAVED_TRUSTED_MS)) return null;
  // Until the other side is found or ruled out (null), it may be near.
  const isNeeded = otherSide.value ? isOtherSideNear(inputs) || lacksNeededLayer(grid) : otherSide.value !== null;
  return isNeeded ? gapOn(site.isMarine ? 'land' : 'water') : null;
};

function outcomeOf(
  slot: Slot<unknown>,
  { saved, loadedAt, now, isOffline }: Judgeable,
): 'live' | 'loading' | 'failed' | 'saved' {
  if (saved === null) return statusOf(slot, { now, isOffline, isSubscriber: false }, LIVE_TRUSTED_MS).state;
  // A check older than the saved forecast had already failed by then. Losing the forecast too must not clear that.
  return Number(slot.loadedAt) >= loadedAt && isLoadedWithin(slot.loadedAt, now, SAVED_TRUSTED_MS) ? 'saved' : 'failed';
}

/** Judges what is held, with every check that has not passed marked as a gap. */
function judge(inputs: Judgeable, advisories: Advisory[]): Judged {
  const { now, point, site, grid, saved, otherSide, placeGap } = inputs;
  const { hasUnreadable, lacksMarineZone, isSeaUnchecked } = inputs.advisories.value ?? NO_ALERTS;
  const gaps: Gap[] = placeGap === null ? [] : [placeGap];
  if (hasUnreadable) gaps.push('advisories');
  let checkedAt = inputs.loadedAt;
  for (const check of inputs.checks) {
    const [gap, outcome] = [check.gap(inputs), outcomeOf(check.slot, inputs)];
    if (gap === null) continue;
    if (outcome === 'loading') gaps.push('checking');
    else if (outcome === 'failed') gaps.push(gap);
    else checkedAt = Math.min(checkedAt, Number(check.slot.loadedAt));
  }

  const held = otherSide.value?.forecast;
  const otherGrid = held && (saved !== null || !isOutdated(held, now)) ? held : null;
  const isNear = isOtherSideNear(inputs);
  const { station, coldWater, river, isOffshoreWind } = inputs;
  const evidence: Evidence = {
    ...{ now, point, timeZone: site.timeZone, advisories, station, coldWater, river, isOffshoreWind, gaps },
    own: { side: site.isMarine ? 'water' : 'land', forecast: grid },
    otherSide: otherGrid && { side: site.isMarine ? 'land' : 'water', forecast: otherGrid, isNear },
  };
  const isWaterChecked = site.isMarine || (isNear && otherSide.loadedAt !== null);
  return {
    state: 'judged',
    advisories,
    evidence,
    today: judgeDay(evidence, 0),
    checkedAt,
    advisoriesCheckedAt: gaps.includes('advisories') && saved === null ? null : inputs.advisories.loadedAt,
    lacksWaterWind: isWaterChecked && !(site.isMarine ? grid : held)?.windMph.length,
    lacksMarineZone,
    isSeaUnchecked,
    saved,
  };
}

/** What the sources say as they stand. It is Green only when every check has passed, on fresh data, and no rule fired. */
export function outlookFor(inputs: BadgeInputs): Outlook {
  const { site, point, now, isOffline } = inputs;
  const { value: grid, loadedAt } = inputs.forecast;
  const status = statusOf(inputs.forecast, inputs, LIVE_TRUSTED_MS);
  if (status.state === 'failed' && isOffline) return { state: 'offline', advisories: [] };
  const advisories = advisoriesFrom(inputs.advisories.value?.heldAlerts ?? [], point, now);
  const unjudged: Outlook =
    status.state === 'failed'
      ? { state: 'noForecast', failure: status.failure, advisories }
      : { state: 'checking', advisories };
  if (status.state === 'loading' || grid === undefined || loadedAt === null || site === null) return unjudged;

  const saved = status.state === 'saved' ? { loadedAt, because: status.because } : null;
  const judged = judge({ ...inputs, site, grid, loadedAt, saved }, advisories);
  // After a failure the held grid can still give a Red, though nothing better.
  const holdsRed =
    !isOutdated(grid, now) && judged.today.findings.some((each) => each.kind === 'measure' && each.level === 'red');
  return status.state !== 'failed' || holdsRed ? judged : unjudged;
}
