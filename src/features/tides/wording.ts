// Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatAmount, formatClock, formatDay, formatDistance, type Local } from '../../i18n/format';
import type { Tide, TideReport } from '../../lib/tides/report';
import { daysBetween } from '../../lib/time/timeZone';
import { heightIn, type Units } from '../../lib/units/convert';

const FEET_DECIMALS = 1;

export function tideHeightText({ heightFt }: Tide, units: Units): string {
  return formatAmount(heightIn(heightFt, units, FEET_DECIMALS));
}

/** "High 3:05 pm". */
export function tideText({ type, time }: Tide, timeZone: string): string {
  return t(`tides.${type}`, { time: formatClock(time, timeZone) });
}

/** As `tideText`, with the day where that is not today. */
export function comingTideText(tide: Tide, { now, timeZone }: Local): string {
  const text = tideText(tide, timeZone);
  const ahead = daysBetween(now, tide.time, timeZone);
  if (ahead === 0) return text;
  return t(ahead === 1 ? 'tides.tomorrow' : 'tides.onDay', { tide: text, day: formatDay(tide.time, now, timeZone) });
}

export function stationText({ station }: TideReport, units: Units): string {
  if (station === null) return t('tides.none');
  return t('tides.stationAway', { name: station.name, distance: formatDistance(station.miles, units) });
}
