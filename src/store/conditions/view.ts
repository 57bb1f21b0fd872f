// What the screens show: one pure step from the controller's state, and what is on show, to what is shown next.
import { shallow } from 'zustand/shallow';

import { poolAlerts } from '../../lib/badge/feed';
import { levelOf, nextOutlook } from '../../lib/badge/nextOutlook';
import { type BadgeInputs, type Outlook, outlookFor } from '../../lib/badge/outlook';
import { isBetter, type PlaceGap } from '../../lib/badge/rules';
import { isSamePoint, milesBetween, SAME_PLACE_MI } from '../../lib/geo/point';
import { EMPTY_SLOT, type Slot, type Status, statusOf } from '../../lib/loading/slot';
import { offshoreWindAt } from '../../lib/shore/offshoreWind';
import { type Gauge, nearestGauge } from '../../lib/water/report';
import { type River, riverUp, trendAt } from '../../lib/water/river';
import { isCold, type WaterTemp, waterTemperature } from '../../lib/water/temperature';
import type { Site } from '../../lib/weather/site';
import { type StationWind, worstStation } from '../../lib/weather/station';
import { loadedFrom, savesToJudge, type Snapshot } from './snapshots';
import { type Source, SOURCE_NAMES, SOURCES, type ValueOf } from './sources';
import { activePlace, isOffline, isReloading, loadedFor, pooledSlots, slotsFrom, trustedPlace } from './state';
import type { Conditions, Loaded, Place, Slots } from './state';

export type Statuses = { [S in Source]: Status<ValueOf<S>> & { pending: boolean } };

export type ConditionsView = {
  now: number;
  /** The place that the data is about. */
  place: Place;
  site: Site | null;
  /** Set when the data on show was saved for another place. `miles` is null without a fix. */
  savedElsewhere: { miles: number | null } | null;
  outlook: Outlook;
  sources: Statuses;
  /** These readings outlast a move and a failure of their source, while they are fresh and in reach. */
  station: StationWind | null;
  gauge: (Gauge & Pick<River, 'trend'>) | null;
  waterTemp: WaterTemp | null;
  river: River | null;
};

export type ControllerState = Conditions & {
  /** Newest first. Null for anyone but a subscriber. */
  snapshots: Snapshot[] | null;
  /** What is on show. Null while there is no place. */
  view: ConditionsView | null;
};

const SAVED_ADVISORIES_MI = 5;

type Inputs = Omit<BadgeInputs, keyof Slots | 'checks' | 'isOffshoreWind'> & Pick<BadgeInputs, 'station' | 'river'>;
let last: { key: unknown[]; outlook: Outlook } | undefined;

/** Memoized, since most replies that follow the verdict change nothing, and a redraw for each would delay it. */
function outlookOf(inputs: Inputs, slots: Slots): Outlook {
  const checks = SOURCE_NAMES.flatMap((source) => {
    const row = SOURCES[source];
    return row.role === 'badge' ? { slot: slots[source], gap: row.gap } : [];
  });
  const key = [...Object.values(inputs), ...checks.map(({ slot }) => slot)];
  if (last !== undefined && shallow(last.key, key)) return last.outlook;
  // Reading the map would delay the first requests, so it waits for the forecast.
  const isOffshoreWind = slots.forecast.value ? offshoreWindAt(inputs.point) : null;
  last = { key, outlook: outlookFor({ ...slots, ...inputs, checks, isOffshoreWind }) };
  return last.outlook;
}

function placeGapOf(
  { chosen, fix, isCoarse }: Conditions,
  savedElsewhere: ConditionsView['savedElsewhere'],
): PlaceGap | null {
  if (savedElsewhere?.miles === null) return 'noFix';
  if (savedElsewhere !== null && savedElsewhere.miles > SAME_PLACE_MI) return 'elsewhere';
  return chosen === null && (isCoarse || fix?.isVague) ? 'approximate' : null;
}

function judgedView(
  state: ControllerState,
  { anchor, site, slots }: Pick<Loaded, 'anchor' | 'site' | 'slots'>,
  { place, savedElsewhere }: Pick<ConditionsView, 'place' | 'savedElsewhere'>,
): ConditionsView {
  const { now } = state;
  const viewer = { now, isOffline: isOffline(state), isSubscriber: state.snapshots !== null };
  const statuses = SOURCE_NAMES.map((source) => {
    const slot: Slot<unknown> = slots[source];
    return [source, { ...statusOf(slot, viewer), pending: slot.pending && !viewer.isOffline }];
  });
  const sources = Object.fromEntries(statuses) as Statuses;

  // Where nothing is fresh, saved readings stay on show however old, each with its age.
  const asOf = (status: Status<unknown>): number => (status.state === 'saved' ? status.loadedAt : now);
  const [gauges, thermometers] = [slots.water.value ?? null, slots.thermometer.value ?? []];
  const rivers = slots.river.value ?? [];
  const gauge = gauges && (nearestGauge(gauges, now) ?? nearestGauge(gauges, asOf(sources.water)));
  const waterTemp =
    waterTemperature(gauges, thermometers, now, now) ??
    waterTemperature(gauges, thermometers, asOf(sources.water), asOf(sources.thermometer));
  const station = worstStation(slots.station.value ?? [], slots.forecast.value?.elevationKm ?? null, now);
  const river = riverUp(rivers, now);
  const coldWater = waterTemp && isCold(waterTemp) ? waterTemp : null;
  const where = { point: place.point, anchor, site, placeGap: placeGapOf(state, savedElsewhere) };
  const outlook = outlookOf({ ...viewer, ...where, station, river, coldWater }, slots);
  const withTrend = gauge && { ...gauge, trend: trendAt(gauge.id, rivers, now) };
  return { now, place, site, savedElsewhere, outlook, sources, station, gauge: withTrend, waterTemp, river };
}

/** A save, judged beside the bad news that is known here and in the other saves nearby. */
function savedView(state: ControllerState, save: Snapshot, here: Loaded | null): ConditionsView {
  const trusted = trustedPlace(state);
  const isOwn = here !== null && isSamePoint(save.anchor, here.anchor) && here.slots.forecast.value !== undefined;
  const loaded = isOwn ? here : loadedFrom(save, here?.slots.forecast.failure);
  const point = trusted?.point ?? save.anchor;
  const nearby = (state.snapshots ?? []).filter(({ anchor }) => milesBetween(anchor, point) <= SAVED_ADVISORIES_MI);
  const known = [...nearby.map(({ sources }) => sources.advisories?.value), here?.slots.advisories.value];
  const others = known.filter((value) => value !== undefined);
  const { advisories, station } = loaded.slots;
  const miles = trusted && milesBetween(save.anchor, trusted.point);
  const [live, saved] = [here, loaded].map((each) => each?.slots.otherSide.value?.forecast);
  const isNewerWord = !!live?.windMph.length && live.issuedAt >= (saved?.issuedAt ?? -Infinity);
  const slots = {
    ...pooledSlots(loaded.slots, here?.slots, { point: save.anchor, seaMi: Infinity }),
    // What bears on the color counts however far it is from the save.
    advisories: { ...advisories, value: poolAlerts(advisories.value, others, point, Infinity) },
    station: { ...station, value: [...(station.value ?? []), ...(here?.slots.station.value ?? [])] },
    otherSide: (here && isNewerWord && Number(miles) <= SAME_PLACE_MI ? here : loaded).slots.otherSide,
  };
  const place = isOwn && trusted ? trusted : { point: save.anchor, name: save.name ?? undefined };
  return judgedView(state, { ...loaded, slots }, { place, savedElsewhere: isOwn ? null : { miles } });
}

function latestView(state: ControllerState, here: Loaded | null): ConditionsView | null {
  const cause = here?.slots.forecast.failure?.cause;
  const isDown = isOffline(state) || (cause !== undefined && cause !== 'outsideCoverage' && cause !== 'noGrid');
  const point = trustedPlace(state)?.point ?? null;
  const saves = isDown ? savesToJudge(state.snapshots ?? [], point, here, state.now) : [];
  const [nearest, newer] = saves.map((save) => savedView(state, save, here));
  const newerLevel = newer ? levelOf(newer.outlook) : null;
  if (nearest) return newer && newerLevel && !isBetter(newerLevel, levelOf(nearest.outlook)) ? newer : nearest;
  const place = activePlace(state);
  if (place === null) return null;
  const loaded = here ?? { anchor: place.point, site: null, slots: slotsFrom(() => EMPTY_SLOT) };
  return judgedView(state, loaded, { place, savedElsewhere: null });
}

/** The state of each source that has failed, or is drawn apart from the badge. */
function cardStates({ sources }: ConditionsView): string {
  const isDrawn = (source: Source): boolean =>
    SOURCES[source].role === 'card' || ['failed', 'saved'].includes(sources[source].state);
  return SOURCE_NAMES.map((source) => isDrawn(source) && `${sources[source].state} ${sources[source].pending}`).join();
}

export function viewOf(state: ControllerState): ConditionsView | null {
  const [shown, here] = [state.view, loadedFor(state)];
  const latest = latestView(state, here);
  if (latest === null) return null;
  const isUnderWay = isReloading(here) && !isOffline(state);
  const outlook = nextOutlook(shown?.outlook, latest.outlook, isUnderWay);
  if (!isUnderWay || outlook !== shown?.outlook) return { ...latest, outlook };
  // A kept badge keeps its whole view, which spares a redraw for each reply, unless a card has something new to show.
  const hasCardNews = !shown.savedElsewhere && !latest.savedElsewhere && cardStates(shown) !== cardStates(latest);
  return hasCardNews ? { ...latest, outlook } : shown;
}
