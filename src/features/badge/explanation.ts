import { t } from '../../i18n';
import { formatAge, formatDistance, type Local } from '../../i18n/format';
import type { Level } from '../../lib/badge/level';
import { LIMITS, type Measure } from '../../lib/badge/limits';
import type { Judged } from '../../lib/badge/outlook';
import { leadingAdvisory, worstOf } from '../../lib/badge/reason';
import { STATION_RANGE_MI } from '../../lib/weather/readings';
import { measureText, timingText } from './phrases';

/** A null level is a rule that could not be checked in full, and did not fire. */
export type RuleText = {
  id: string;
  level: Level | null;
  title: string;
  when: string | null;
  limit: string;
  source: string;
};

const READING = { wind: 'windMph', gust: 'gustMph', air: 'tempF', precipitation: 'precipPct', uv: 'uv' } as const;
const MEASURES: Measure[] = ['wind', 'gust', 'air', 'precipitation', 'uv'];

function limitText(measure: Measure, { units }: Local): string {
  const { yellow, red } = LIMITS[measure];
  const text = (value: number): string => measureText(measure, value, units);
  if (red === Infinity) return t('why.yellowOnly', { yellow: text(yellow) });
  if (measure === 'air') return t('why.falling', { yellow: text(yellow), red: text(red + 1) });
  return t('why.rising', { yellow: text(yellow), red: text(red) });
}

function measureRule(measure: Measure, { today, evidence }: Judged, local: Local): RuleText {
  const worst = worstOf(today.findings, measure);
  const isWhole = today.hours.every(({ readings }) => readings[READING[measure]] !== null);
  const hasVerdict = worst !== undefined && (isWhole || worst.level !== 'green');
  let source = t('why.fromForecast', { age: formatAge(evidence.forecast.issuedAt, local.now) });
  if (measure === 'uv') source = t('why.fromEstimate');
  if (worst?.isMeasured && evidence.station) source = t('why.fromStation', { name: evidence.station.name });
  const value = hasVerdict ? measureText(measure, worst.value, local.units) : t('why.unchecked');
  return {
    id: measure,
    level: hasVerdict ? worst.level : null,
    title: t('why.rule', { name: t(`why.${measure}`), value }),
    when: hasVerdict ? timingText(worst, today, local) : null,
    limit: limitText(measure, local),
    source,
  };
}

function advisoryRule({ today }: Judged, local: Local): RuleText {
  const leading = leadingAdvisory(today.findings);
  const isChecked = !today.gaps.includes('noAdvisories');
  const events = new Set(today.findings.flatMap((finding) => ('notice' in finding ? finding.notice.event : [])));
  const value = [...events].join(', ') || t(isChecked ? 'why.none' : 'why.unchecked');
  return {
    id: 'advisory',
    level: leading?.level ?? (isChecked ? 'green' : null),
    title: t('why.rule', { name: t('why.advisory'), value }),
    when: leading ? timingText(leading, today, local) : null,
    limit: t('why.advisoryLimit'),
    source: t('why.fromAlerts'),
  };
}

export function ruleTexts(judged: Judged, local: Local): RuleText[] {
  return [advisoryRule(judged, local), ...MEASURES.map((measure) => measureRule(measure, judged, local))];
}

export function uncheckedTexts({ today, evidence }: Judged, lacksMarineZone: boolean, { units }: Local): string[] {
  const lacks = (reading: 'precipPct' | 'skyPct'): boolean =>
    today.hours.some(({ readings }) => readings[reading] === null);
  return [
    !today.isWindKnown && t('cause.noWind'),
    ...today.gaps.map((gap) => t(`reason.${gap}`)),
    lacksMarineZone && t('badge.noMarineZone'),
    lacks('precipPct') && t('why.noPrecipitation'),
    lacks('skyPct') && t('why.noSky'),
    evidence.station === null && t('why.noStation', { range: formatDistance(STATION_RANGE_MI, units) }),
  ].filter((line) => line !== false);
}
