// What was not checked or judged, telling a source that failed from one that has nothing here.
import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import type { Judged } from '../../lib/badge/outlook';
import type { Units } from '../../lib/units/convert';
import { isFreshReading } from '../../lib/water/report';
import type { River } from '../../lib/water/river';
import { isCold } from '../../lib/water/temperature';
import { UNCHECKED_SEA_MI } from '../../lib/weather/alerts';
import { STATION_RANGE_MI } from '../../lib/weather/station';
import type { Source } from '../../store/conditions/sources';
import type { ConditionsView } from '../../store/conditions/view';
import { gapText } from './phrases';

type Subject = 'station' | 'waves' | 'river' | 'waterTemp' | 'water' | 'thermometer';
type Status = ConditionsView['sources'][Source];

const OPEN_WATER_MI = 1;

/** Null while the source is live. A saved value is from a source that cannot be checked now. */
function statusText(subject: Subject, { state }: Status): string | null {
  if (state === 'live') return null;
  return t(state === 'loading' ? 'unchecked.awaited' : 'unchecked.failed', {
    subject: t(`unchecked.subject.${subject}`),
  });
}

/** The river that is up, or else the nearest that was compared with its past week. */
export function judgedRiver({ river, sources, now }: ConditionsView): River | null {
  const rivers = 'value' in sources.river ? sources.river.value : [];
  return river ?? rivers.find((each) => isFreshReading(each, now)) ?? null;
}

/** The cautions that a Green card may be lacking. One that is already on the card needs no line. */
export function uncheckedOnGreen({ sources, waterTemp, river }: ConditionsView): string[] {
  // A request under way is about to answer, and a line for it would only flash.
  const isMissing = ({ state, pending }: Status): boolean => state !== 'live' && !(state === 'loading' && pending);
  const thermometers = [sources.water, sources.thermometer].find(isMissing);
  const isPartly =
    waterTemp !== null && sources[waterTemp.source === 'usgs' ? 'water' : 'thermometer'].state === 'live';
  const tempText =
    thermometers &&
    (isPartly
      ? t('unchecked.partly', { subject: t('unchecked.subject.waterTemp') })
      : statusText('waterTemp', thermometers));
  return [
    river === null && isMissing(sources.river) && statusText('river', sources.river),
    !(waterTemp !== null && isCold(waterTemp)) && tempText,
  ].filter((line) => typeof line === 'string');
}

export function uncheckedInWhy(judged: Judged, view: ConditionsView, units: Units): string[] {
  const { today, evidence } = judged;
  const { sources, waterTemp } = view;
  const miles = (distance: number): string => formatDistance(distance, units);
  const waterGrid = evidence.own.side === 'water' ? sources.forecast : sources.otherSide;
  const temps = (['water', 'thermometer'] as const).flatMap((source) => statusText(source, sources[source]) ?? []);
  const hasRiver = judgedRiver(view) !== null;
  return [
    ...[...new Set([...today.gaps, ...today.missing])].map(gapText),
    judged.lacksMarineZone && t('badge.noMarineZone'),
    judged.isSeaUnchecked && t('why.seaUnchecked', { distance: miles(UNCHECKED_SEA_MI.from) }),
    judged.lacksWaterWind && t('why.noWaterWind'),
    today.hours.some(({ skyPct }) => skyPct === null) && t('why.noSky'),
    statusText('station', sources.station) ??
      (evidence.station === null && t('why.noStation', { range: miles(STATION_RANGE_MI) })),
    today.hours.some(({ waveFt }) => waveFt === null) && (statusText('waves', waterGrid) ?? t('why.noWaves')),
    evidence.isOffshoreWind === null && t('why.noOffshoreWind', { distance: miles(OPEN_WATER_MI) }),
    ...temps,
    temps.length === 0 && waterTemp === null && t('why.noWaterTemp'),
    statusText('river', sources.river) ?? t(hasRiver ? 'why.riverLimit' : 'why.noRiver'),
    t('why.never'),
  ].filter((line) => line !== false);
}
