import { t } from '../../i18n';
import { formatAmount, formatDistance } from '../../i18n/format';
import { heightIn, type Units } from '../../lib/units/convert';

const FEET_PER_MILE = 5280;

/** In feet or meters, to the nearest ten, where miles or kilometers would round to almost nothing. */
export function distanceText(miles: number, units: Units): string {
  if (miles >= 0.1) return formatDistance(miles, units);
  const { value, unit } = heightIn(miles * FEET_PER_MILE, units, 0);
  return formatAmount({ value: Math.max(10, Math.round(value / 10) * 10), unit });
}

/** "within 10 mi", or "within 10 mi of Seattle, WA". */
export function withinText(radiusMi: number, units: Units, place?: string): string {
  const radius = formatDistance(radiusMi, units);
  return place === undefined ? t('nearby.within', { radius }) : t('nearby.withinOf', { radius, place });
}

/** Joins short facts into one line, skipping the absent ones. */
export function factLine(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
