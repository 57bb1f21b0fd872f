// The badge's parts in words. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import {
  formatAge,
  formatAmount,
  formatClockAndDay,
  formatClockInWords,
  formatNumber,
  formatRange,
  formatTemperature,
  type Local,
} from '../../i18n/format';
import type { Caution } from '../../lib/badge/cautions';
import type { Day } from '../../lib/badge/day';
import { type Evidence, type Finding, isSpeed, worstOf } from '../../lib/badge/hour';
import type { Notice } from '../../lib/badge/notices';
import { type Gap, isMeasure, type Level, type Measure, shownAmount } from '../../lib/badge/rules';
import type { GoWindow, Timing } from '../../lib/badge/timing';
import type { Failure } from '../../lib/loading/slot';
import { isAfterSunset } from '../../lib/sun/daylight';
import type { Span } from '../../lib/time/span';
import { heightIn, type Units, windIn } from '../../lib/units/convert';
import type { Site } from '../../lib/weather/site';

export function levelWord(level: Level | null): string {
  return t(`badge.${level ?? 'grey'}`);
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
export const waveText = (waveFt: number, units: Units): string => formatAmount(heightIn(waveFt, units, 0));

export function compassPoint(degrees: number): string {
  const points = t('weather.compass').split(' ');
  return points[Math.round((degrees / 360) * points.length) % points.length] ?? '';
}

export function gapText(gap: Gap): string {
  return isMeasure(gap) ? t(`measure.${gap}.missing`) : t(`gap.${gap}`);
}

export function reasonText(reason: Finding | undefined, units: Units): string {
  if (reason === undefined) return t('cause.noWind');
  if (reason.kind === 'advisory') return reason.notice.event;
  if (reason.kind === 'gap') return gapText(reason.gap);
  const value = measureText(reason.measure, reason.value, units);
  return t(reason.level === 'green' ? 'badge.calm' : `measure.${reason.measure}.reason`, { value });
}

export function failureText({ cause, issuedAt }: Failure, now: number): string {
  return t(`cause.${cause}`, { age: formatAge(issuedAt ?? now, now) });
}

function whenText({ from, until, isUnbroken }: Timing, day: Day, zone: string): string {
  const clock = (instant: number): string => formatClockInWords(instant, zone);
  if (from !== null && until !== null) return t('timing.between', { from: clock(from), until: clock(until) });
  if (from !== null) return t('timing.from', { from: clock(from) });
  if (day.daysAhead === 0) {
    if (until !== null) return t('timing.nowUntil', { until: clock(until) });
    return t(isUnbroken ? 'timing.rest' : 'timing.again');
  }
  if (until !== null) return t('timing.until', { until: clock(until) });
  return t(isUnbroken ? 'timing.allDay' : 'timing.atTimes');
}

function calmText(day: Day, { now, zone, point }: Evidence): string {
  if (day.daysAhead > 0) return t('timing.calmAllDay');
  if (!isAfterSunset(day.date, point, now)) return t('timing.calmRest');
  return t('timing.calmUntil', { until: formatClockInWords(day.span.end, zone) });
}

/** "Red from 11 am until 5 pm". `reason` is what is printed above it. */
export function timingText(timing: Timing, reason: Finding, day: Day, evidence: Evidence, units: Units): string {
  const line = (when: string): string => t('timing.line', { level: levelWord(reason.level), when });
  if (timing.measured !== undefined) {
    const values = { station: evidence.station?.name ?? '', reading: reasonText(timing.measured, units) };
    const isReason = values.reading === reasonText(reason, units);
    return line(t(isReason ? 'timing.measured' : 'timing.measuredValue', values));
  }
  const text = reason.level === 'green' ? calmText(day, evidence) : line(whenText(timing, day, evidence.zone));
  return isSpeed(reason) && reason.origin === 'water' ? t('timing.onWater', { timing: text }) : text;
}

/** "Green now until 11 am, and from 5 pm". */
export function windowText({ kind, spans }: GoWindow, { now, zone }: Local): string {
  const parts = spans.map((span) => {
    const until = span.endsAtSunset ? t('window.sunset') : formatClockInWords(span.end, zone);
    if (span.start === now) return t('timing.nowUntil', { until });
    return span.endsAtSunset
      ? t('timing.from', { from: formatClockInWords(span.start, zone) })
      : formatRange(span, zone);
  });
  return t('timing.line', { level: t(`window.${kind}`), when: parts.join(t('window.and')) });
}

/** Some of a day's judged hours: "2 to 6 pm", "now until noon", "rest of today". */
export function hoursText(hours: Span, day: Day, { now, zone }: Local): string {
  if (hours.start === day.span.start && hours.end === day.span.end) {
    return t(day.daysAhead === 0 ? 'caution.rest' : 'timing.allDay');
  }
  return hours.start === now
    ? t('timing.nowUntil', { until: formatClockInWords(hours.end, zone) })
    : formatRange(hours, zone);
}

export function cautionText(caution: Caution, day: Day, local: Local): string {
  const during = (what: string, hours: Span): string =>
    t('caution.during', { what, when: hoursText(hours, day, local) });
  switch (caution.kind) {
    case 'thunder':
      return during(t(`caution.thunder.${caution.chance}`), caution.hours);
    case 'fog':
    case 'offshoreWind':
      return during(t(`caution.${caution.kind}`), caution.hours);
    case 'waves':
      return during(t('caution.waves', { height: waveText(caution.waveFt, local.units) }), caution.hours);
    case 'coldWater':
      return t('caution.coldWater', { temp: formatTemperature(caution.tempF, local.units) });
    case 'dark': {
      const { from, until } = caution;
      if (from !== null) return t('caution.darkAfter', { time: formatClockInWords(from, local.zone) });
      if (until !== null) return t('caution.darkUntil', { time: formatClockInWords(until, local.zone) });
      return t(day.daysAhead === 0 ? 'caution.dark' : 'caution.darkAllDay');
    }
  }
}

/** An advisory's own hours, after the waters that it is for. */
export function noticeDetail({ start, end, isEndKnown, waters }: Notice, { now, zone }: Local): string {
  const times = {
    from: formatClockAndDay(start, now, zone),
    until: isEndKnown ? formatClockAndDay(end, now, zone) : '',
  };
  const [known, open] = start > now ? (['between', 'from'] as const) : (['until', 'untilNotice'] as const);
  return [...waters, t(`advisories.${isEndKnown ? known : open}`, times)].join(' · ');
}
