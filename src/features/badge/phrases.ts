// The badge's parts in words. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import {
  formatAge,
  formatClockInWords,
  formatDistance,
  formatTemperature,
  formatWind,
  type Local,
} from '../../i18n/format';
import type { Caution } from '../../lib/badge/cautions';
import type { Day } from '../../lib/badge/day';
import type { Finding } from '../../lib/badge/hour';
import type { Level } from '../../lib/badge/level';
import type { Measure } from '../../lib/badge/limits';
import type { NoForecast } from '../../lib/badge/outlook';
import { type BetterStretch, type Stretch, timingOf } from '../../lib/badge/timing';
import type { Units } from '../../lib/units/convert';

export function levelWord(level: Level | null): string {
  return t(`badge.${level ?? 'grey'}`);
}

export function measureText(measure: Measure, value: number, units: Units): string {
  if (measure === 'air') return formatTemperature(value, units);
  if (measure === 'precipitation') return `${value}%`;
  return measure === 'uv' ? String(value) : formatWind(value, units);
}

export function reasonText({ reason }: Day, units: Units): string {
  if (reason === undefined) return t('cause.noWind');
  if (reason.factor === 'advisory') return reason.notice.event;
  if (!('value' in reason)) return t(`reason.${reason.factor}`);
  const value = measureText(reason.factor, reason.value, units);
  return t(reason.level === 'green' ? 'reason.calm' : `reason.${reason.factor}`, { value });
}

export function causeText(outlook: NoForecast, now: number): string {
  if (outlook.cause !== 'outdated') return t(`cause.${outlook.cause}`);
  return outlook.issuedAt > now ? t('cause.clock') : t('cause.outdated', { age: formatAge(outlook.issuedAt, now) });
}

function stretchText({ from, until }: Stretch, zone: string, startsNow: boolean): string {
  const clock = (instant: number): string => formatClockInWords(instant, zone);
  if (from !== null && until !== null) return t('timing.between', { from: clock(from), until: clock(until) });
  if (from !== null) return t('timing.from', { from: clock(from) });
  if (until !== null) return t(startsNow ? 'timing.now' : 'timing.until', { until: clock(until) });
  return t(startsNow ? 'timing.rest' : 'timing.allDay');
}

/** "Now until 3 pm", "From 1 pm" or "Rest of today". */
export function timingText(finding: Finding, day: Day, { now, zone }: Local): string {
  const stretches = timingOf(finding, day).map((stretch) => stretchText(stretch, zone, day.date.start <= now));
  const text = stretches.join(t('timing.and'));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Green until noon". */
export function betterText(stretch: BetterStretch, zone: string): string {
  const word = levelWord(stretch.level);
  const level = stretch.isMixed ? t('timing.orBetter', { level: word }) : word;
  return t('timing.better', { level, when: stretchText(stretch, zone, false) });
}

export function cautionText(caution: Caution, { zone, units }: Local): string {
  switch (caution.kind) {
    case 'coldWater':
      return t('caution.coldWater', {
        temp: formatTemperature(caution.tempF, units),
        distance: formatDistance(caution.miles, units),
      });
    case 'darkSoon':
      return t('caution.darkSoon', { time: formatClockInWords(caution.at, zone) });
    case 'laterAdvisory':
      return t('caution.laterAdvisory', {
        event: caution.notice.event,
        time: formatClockInWords(caution.notice.start, zone),
      });
    default:
      return t(`caution.${caution.kind}`);
  }
}

/** What was not checked, unless the reason has said it already. */
export function gapTexts(day: Day): string[] {
  const gaps = day.gaps.filter((gap) => gap !== day.reason?.factor).map((gap) => t(`reason.${gap}`));
  return day.level === 'red' && !day.isWindKnown ? [t('badge.windPartlyMissing'), ...gaps] : gaps;
}
