import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import type { Units } from '../../lib/units/convert';

/** "within 10 mi", or "within 10 mi of Seattle, WA". */
export function withinText(radiusMi: number, units: Units, place?: string): string {
  const radius = formatDistance(radiusMi, units);
  return place === undefined ? t('nearby.within', { radius }) : t('nearby.withinOf', { radius, place });
}

/** Short facts on one line, less any that are absent. */
export function factLine(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
