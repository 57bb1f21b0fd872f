// What the screens show, as a pure function of the controller's state.
import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/shallow';

import { type BadgeInputs, type Outlook, outlookFor } from '../../lib/badge/outlook';
import { milesBetween, SAME_PLACE_MI } from '../../lib/geo/point';
import { type Slot, type Status, statusOf } from '../../lib/loading/slot';
import { offshoreWindAt } from '../../lib/shore/offshoreWind';
import { type Gauge, nearestGauge } from '../../lib/water/report';
import { type WaterTemp, waterTemperature } from '../../lib/water/temperature';
import { NO_ADVISORIES } from '../../lib/weather/advisories';
import type { Site } from '../../lib/weather/site';
import { isCurrentWind, type StationWind } from '../../lib/weather/station';
import { isAnchorFor, loadedFrom, type Snapshot, standInFor } from './snapshots';
import { type Loaded, nothingAt, type Slots, slotsFrom, type Source, SOURCE_NAMES, type ValueOf } from './sources';
import { activePlace, type Conditions, isOffline, type Place, trustedPlace } from './state';

export type Statuses = { [S in Source]: Status<ValueOf<S>> & { pending: boolean } };

export type ConditionsView = {
  now: number;
  /** The place that the data is about. */
  place: Place;
  site: Site | null;
  /** Set when the place has no data, and one that was saved stands in. `miles` is null without a fix. */
  standIn: { miles: number | null } | null;
  outlook: Outlook;
  sources: Statuses;
  /** A current reading, whatever became of the forecast. */
  station: StationWind | null;
  gauge: Gauge | null;
  waterTemp: WaterTemp | null;
};

/** Gives the last result again while the input's fields or the result are unchanged, so that it is not drawn again. */
function keepingLast<I, R>(compute: (input: I) => R): (input: I) => R {
  let last: { input: I; result: R } | undefined;
  return (input) => {
    if (last !== undefined && shallow(last.input, input)) return last.result;
    const result = compute(input);
    last = { input, result: last !== undefined && isEqual(last.result, result) ? last.result : result };
    return last.result;
  };
}

const judged = keepingLast(outlookFor);
const offshoreWind = keepingLast(offshoreWindAt);
const temperatures = keepingLast((readings: Parameters<typeof waterTemperature>) => waterTemperature(...readings));

/** The snapshot fills in for each source that has nothing. Its advisories count beside any that are known here. */
function filledFrom(snapshot: Snapshot, here: Loaded | null): Loaded {
  const saved = loadedFrom(snapshot);
  if (here === null) return saved;
  const fill = (ours: Slots): Slots => {
    const slots = slotsFrom((source) => {
      // The other side of the shoreline goes with the forecast, so it is always the snapshot's.
      const { value, loadedAt } = (source === 'otherSide' || ours[source].loadedAt === null ? saved.slots : ours)[
        source
      ];
      return { ...ours[source], value, loadedAt };
    });
    const listings = [ours, saved.slots].flatMap(({ advisories }) => (advisories.value ?? NO_ADVISORIES).listings);
    return {
      ...slots,
      advisories: { ...slots.advisories, value: { ...NO_ADVISORIES, ...slots.advisories.value, listings } },
    };
  };
  return { ...saved, slots: fill(here.slots), beforeReload: here.beforeReload && fill(here.beforeReload) };
}

function lacksForecast(state: Conditions, here: Loaded | null): boolean {
  if (here === null) return isOffline(state);
  const { value, failure } = here.slots.forecast;
  const isDown = failure !== null && failure.cause !== 'outsideCoverage' && failure.cause !== 'noGrid';
  return value === undefined && (isOffline(state) || isDown);
}

function placeGapOf(
  { chosen, fix, isCoarse }: Conditions,
  standIn: ConditionsView['standIn'],
): BadgeInputs['placeGap'] {
  if (standIn?.miles === null) return 'noFix';
  if (standIn !== null && standIn.miles > SAME_PLACE_MI) return 'elsewhere';
  return chosen === null && (isCoarse || fix?.isVague) ? 'approximate' : null;
}

function computeView(state: Conditions): ConditionsView | null {
  const { now, snapshots } = state;
  const trusted = trustedPlace(state);
  const here = trusted && state.loaded && isAnchorFor(state.loaded.anchor, trusted) ? state.loaded : null;
  const snapshot = lacksForecast(state, here) ? standInFor(snapshots ?? [], trusted?.point ?? null) : undefined;
  const place = snapshot ? { point: snapshot.anchor, name: snapshot.name ?? undefined } : activePlace(state);
  if (place === null) return null;

  const standIn = snapshot ? { miles: trusted && milesBetween(snapshot.anchor, trusted.point) } : null;
  const placeGap = placeGapOf(state, standIn);
  const { point } = place;
  const { anchor, site, slots, beforeReload } = snapshot
    ? filledFrom(snapshot, here)
    : (here ?? nothingAt(place.point));
  const viewer = { now, isOffline: isOffline(state), isSubscriber: snapshots !== null };
  const statuses = SOURCE_NAMES.map((source) => {
    const slot: Slot<unknown> = slots[source];
    return [source, { ...statusOf(slot, viewer), pending: slot.pending && !viewer.isOffline }];
  });
  const sources = Object.fromEntries(statuses) as Statuses;

  // Saved readings stay on show however old, each with its age.
  const asOf = (status: Status<unknown>): number => (status.state === 'saved' ? status.loadedAt : now);
  const [gauges, thermometer] = [slots.water.value ?? null, slots.thermometer.value ?? null];
  const { nearest, cold } = temperatures([gauges, thermometer, asOf(sources.water), asOf(sources.thermometer)]);
  const station = slots.station.value && isCurrentWind(slots.station.value, now) ? slots.station.value : null;
  const outlook = judged({
    ...viewer,
    point,
    anchor,
    site,
    forecast: slots.forecast,
    otherSide: slots.otherSide,
    advisories: slots.advisories,
    beforeReload,
    station,
    coldWater: cold,
    // Not before the first requests are sent, which reading the map would delay.
    isOffshoreWind: here === null && snapshot === undefined ? null : offshoreWind(point),
    placeGap,
  });
  return {
    now,
    place,
    site,
    standIn,
    outlook,
    sources,
    station,
    gauge: 'value' in sources.water ? nearestGauge(sources.water.value, asOf(sources.water)) : null,
    waterTemp: nearest,
  };
}

/** Null while there is no place to show. */
export const viewOf: (state: Conditions) => ConditionsView | null = keepingLast(computeView);
