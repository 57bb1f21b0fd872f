// Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import {
  formatAge,
  formatAmount,
  formatDistance,
  formatNumber,
  formatTemperature,
  type Local,
} from '../../i18n/format';
import { heightIn, roundTo, type Units } from '../../lib/units/convert';
import type { Gauge, WaterReading } from '../../lib/water/report';
import type { River } from '../../lib/water/river';

const GAGE_FEET_DECIMALS = 2;

/** "Level 4.37 ft". */
export function readingText({ parameter, value, isIceAffected }: WaterReading, units: Units): string {
  const name = t(`water.parameter.${parameter}`);
  const label = isIceAffected ? t('water.withIce', { name }) : name;
  if (parameter === 'temp') return `${label} ${formatTemperature(value, units)}`;
  if (parameter === 'gage' || parameter === 'elevation') {
    return `${label} ${formatAmount(heightIn(value, units, GAGE_FEET_DECIMALS))}`;
  }
  const unit = parameter === 'ph' ? '' : ` ${t(`water.unit.${parameter}`)}`;
  return `${label} ${formatNumber(roundTo(value, 1))}${unit}`;
}

/** Each of a gauge's readings, with the trend beside the level: "Level 4.37 ft, rising". */
export function readingTexts({ readings, trend }: Gauge & Pick<River, 'trend'>, units: Units): string[] {
  return readings.map((reading) => {
    const text = readingText(reading, units);
    return reading.parameter === 'gage' && trend !== null ? `${text}, ${t(`water.trend.${trend}`)}` : text;
  });
}

export function gaugeText({ id, name, miles, readings }: Gauge, { now, units }: Local): string {
  // The oldest, so that no reading looks fresher than it is.
  const age = formatAge(Math.min(...readings.map(({ time }) => time)), now);
  const sentences = [
    t('water.gauge', { name: name ?? t('water.unnamed', { id }), distance: formatDistance(miles, units), age }),
    readings.some(({ isProvisional }) => isProvisional) && t('water.provisional'),
    readings.some(({ parameter }) => parameter === 'gage') && t('water.notDepth'),
    readings.some(({ parameter }) => parameter === 'elevation') && t('water.aboveDatum'),
    readings.some(({ isIceAffected }) => isIceAffected) && t('water.ice'),
    name === null && t('water.unknownType'),
  ];
  return sentences.filter(Boolean).join(' ');
}
