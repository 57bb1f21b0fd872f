// The words of Why. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatAge, formatDistance, type Local } from '../../i18n/format';
import { type MeasureFinding, worstOf } from '../../lib/badge/hour';
import type { Judged } from '../../lib/badge/outlook';
import { isBetter, type Level, type Measure, MEASURES, RULES } from '../../lib/badge/rules';
import { overlaps } from '../../lib/time/span';
import type { WaterTemp } from '../../lib/water/temperature';
import { UNCHECKED_SEA_MI } from '../../lib/weather/advisories';
import { STATION_RANGE_MI } from '../../lib/weather/station';
import { gapText, measureText, noticeDetail } from './phrases';
import { ruleTimingText } from './timingText';

export type FiredRule = { id: string; level: Level; title: string; when: string; limit: string };

export type Explanation = { fired: FiredRule[]; passed: string[]; sources: string[]; unchecked: string[] };

const OPEN_WATER_MI = 1;

function limitText(measure: Measure, { units }: Local): string {
  const { worse, yellow, red } = RULES[measure];
  const limits = { yellow: measureText(measure, yellow, units), red: measureText(measure, red ?? yellow, units) };
  return t(`why.${worse}.${red === null ? 'yellowOnly' : 'both'}`, limits);
}

function valueText({ measure, value }: MeasureFinding, { units }: Local): string {
  return t(`measure.${measure}.reason`, { value: measureText(measure, value, units) });
}

function firedRules({ today, evidence }: Judged, worst: MeasureFinding[], local: Local): FiredRule[] {
  const advisories = evidence.notices
    .filter((notice) => overlaps(notice, today.span))
    .map((notice) => ({
      id: `advisory ${notice.event} ${notice.start}`,
      level: notice.level,
      title: notice.event,
      when: noticeDetail(notice, local),
      limit: t(`why.advisoryLimit.${notice.level}`),
    }));
  const measures = worst
    .filter(({ level }) => level !== 'green')
    .map((finding) => {
      const { measure, level, origin } = finding;
      const timing = ruleTimingText(finding, today, evidence);
      const when = origin === 'advisory' ? t('why.announced', { timing }) : timing;
      return { id: measure, level, title: valueText(finding, local), when, limit: limitText(measure, local) };
    });
  return [...advisories, ...measures].sort(
    (a, b) => Number(isBetter(a.level, b.level)) - Number(isBetter(b.level, a.level)),
  );
}

function sourceTexts(
  { evidence, advisoriesCheckedAt }: Judged,
  waterTemp: WaterTemp | null,
  { now, units }: Local,
): string[] {
  const { own, otherSide, station, coldWater } = evidence;
  const reading = (name: string | null, miles: number, time: number): Record<string, string> => ({
    name: name ?? '',
    distance: formatDistance(miles, units),
    age: formatAge(time, now),
  });
  const temps = [...new Set([waterTemp, coldWater])].filter((temp) => temp !== null);
  return [
    ...[own, ...(otherSide ? [otherSide] : [])].map(({ side, forecast }) =>
      t(`why.source.${side}`, { age: formatAge(forecast.issuedAt, now) }),
    ),
    advisoriesCheckedAt !== null && t('why.source.advisories', { age: formatAge(advisoriesCheckedAt, now) }),
    station !== null && t('why.source.station', reading(station.name, station.miles, station.time)),
    ...temps.map(({ source, name, miles, time }) => t(`why.source.${source}`, reading(name, miles, time))),
    t('why.source.uv'),
  ].filter((line) => line !== false);
}

function uncheckedTexts(judged: Judged, waterTemp: WaterTemp | null, { units }: Local): string[] {
  const { today, evidence } = judged;
  return [
    ...[...new Set([...today.gaps, ...today.missing])].map(gapText),
    judged.lacksMarineZone && t('badge.noMarineZone'),
    judged.isSeaUnchecked && t('why.seaUnchecked', { distance: formatDistance(UNCHECKED_SEA_MI.from, units) }),
    judged.lacksWaterWind && t('why.noWaterWind'),
    today.hours.some(({ skyPct }) => skyPct === null) && t('why.noSky'),
    evidence.station === null && t('why.noStation', { range: formatDistance(STATION_RANGE_MI, units) }),
    today.hours.some(({ waveFt }) => waveFt === null) && t('why.noWaves'),
    evidence.isOffshoreWind === null && t('why.noOffshoreWind', { distance: formatDistance(OPEN_WATER_MI, units) }),
    waterTemp === null && t('why.noWaterTemp'),
    t('why.never'),
  ].filter((line) => line !== false);
}

export function explain(judged: Judged, waterTemp: WaterTemp | null, local: Local): Explanation {
  const { findings, missing, gaps } = judged.today;
  const worst = MEASURES.flatMap((measure) => worstOf(findings, measure) ?? []);
  const hasNoAdvisories =
    !gaps.includes('advisories') && !gaps.includes('checking') && findings.every(({ kind }) => kind !== 'advisory');
  return {
    fired: firedRules(judged, worst, local),
    passed: [
      ...(hasNoAdvisories ? [t('why.noAdvisories')] : []),
      ...worst
        .filter(({ level, measure }) => level === 'green' && !missing.includes(measure))
        .map((each) => valueText(each, local)),
    ],
    sources: sourceTexts(judged, waterTemp, local),
    unchecked: uncheckedTexts(judged, waterTemp, local),
  };
}
