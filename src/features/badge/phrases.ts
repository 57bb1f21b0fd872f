// The badge's parts in words. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatAge, formatAmount, formatClockAndDay, formatNumber, type Local } from '../../i18n/format';
import { type Finding, worstOf } from '../../lib/badge/hour';
import type { Advisory } from '../../lib/badge/advisories';
import { type Gap, isMeasure, type Level, type Measure, shownAmount } from '../../lib/badge/rules';
import type { Failure } from '../../lib/loading/slot';
import { heightIn, type Units, windIn } from '../../lib/units/convert';
import type { Site } from '../../lib/weather/site';
import type { StationWind } from '../../lib/weather/station';

export function levelWord(level: Level | null): string {
  return t(`badge.${level ?? 'gray'}`);
}

export function placeLabel(name: string | null | undefined, site: Site | null): string | null {
  return name ?? (site?.name ? t('badge.near', { name: site.name }) : null);
}

/** "22 mph". */
export function measureText(measure: Measure, value: number, units: Units): string {
  return formatAmount(shownAmount(measure, value, units));
}

/** The worst value without its unit, for a table or a tile: "22", "68°", "10%", or a dash. */
export function figureText(findings: Finding[], measure: Measure, units: Units): string {
  return bareText(measure, worstOf(findings, measure)?.value ?? null, units);
}

export function bareText(measure: Measure, value: number | null, units: Units): string {
  if (value === null) return t('common.missing');
  const amount = shownAmount(measure, value, units);
  const symbol = amount.unit === null ? '' : t(`unit.${amount.unit}`);
  return formatNumber(amount.value) + (/^[°%]/.exec(symbol)?.[0] ?? '');
}

export const windUnitText = (units: Units): string => t(`unit.${windIn(0, units).unit}`);
export const heightText = (feet: number, units: Units): string => formatAmount(heightIn(feet, units, 0));

/** "SW", or in full "Southwest". */
export function compassPoint(degrees: number, form: 'short' | 'full' = 'short'): string {
  const points = t(`weather.compass.${form}`).split(' ');
  return points[Math.round((degrees / 360) * points.length) % points.length] ?? '';
}

export function gapText(gap: Gap): string {
  return isMeasure(gap) ? t(`measure.${gap}.missing`) : t(`gap.${gap}`);
}

export function reasonText(reason: Finding | undefined, units: Units): string {
  if (reason === undefined) return t('cause.noWind');
  if (reason.kind === 'advisory') return reason.advisory.event;
  if (reason.kind === 'gap') return gapText(reason.gap);
  const value = measureText(reason.measure, reason.value, units);
  return t(reason.level === 'green' ? 'badge.calm' : `measure.${reason.measure}.reason`, { value });
}

export function failureText({ cause, issuedAt }: Failure, now: number): string {
  return t(`cause.${cause}`, { age: formatAge(issuedAt ?? now, now) });
}

/** "wind 14 mph, gusts 28 mph". */
export function stationWindText({ windMph, gustMph }: StationWind, units: Units): string {
  return [
    windMph !== null && t('weather.measuredWind', { value: measureText('wind', windMph, units) }),
    gustMph !== null && t('weather.measuredGust', { value: measureText('gust', gustMph, units) }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Tells one advisory from the others in a list. */
export const advisoryKey = ({ event, start, level, isElsewhere }: Advisory): string =>
  [event, start, level, isElsewhere].join(' ');

/** An advisory's own hours, after the waters that it is for. */
export function advisoryHours(
  { start, end, isEndKnown, waters, isElsewhere }: Advisory,
  { now, timeZone }: Local,
): string {
  const times = {
    from: formatClockAndDay(start, now, timeZone),
    until: isEndKnown ? formatClockAndDay(end, now, timeZone) : '',
  };
  const [known, open] = start > now ? (['between', 'from'] as const) : (['until', 'untilNotice'] as const);
  const where = isElsewhere ? [t('advisories.elsewhere'), ...waters] : waters;
  return [...where, t(`advisories.${isEndKnown ? known : open}`, times)].join(' · ');
}
