import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { type Amount, temperatureIn, type Units, windIn } from '../../lib/units/convert';
import type { Reading } from '../../ui/Readings';

type Name = 'wind' | 'gust' | 'air' | 'high' | 'low' | 'precipitation' | 'uv' | 'direction';

export function tile(name: Name, value: string | number | null, unit?: string): Reading {
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return { label: t(`weather.${name}`), value: text, unit, testID: `weather.${name}` };
}

function amountTile(name: Name, amount: Amount | null): Reading {
  return amount === null ? tile(name, null) : tile(name, amount.value, t(`unit.${amount.unit}`));
}

export function windTile(name: Name, mph: number | null, units: Units): Reading {
  return amountTile(name, mph === null ? null : windIn(mph, units));
}

export function temperatureTile(name: Name, tempF: number | null, units: Units): Reading {
  return amountTile(name, tempF === null ? null : temperatureIn(tempF, units));
}

export function compassPoint(degrees: number): string | null {
  const points = t('weather.compass').split(' ');
  return points[Math.round((degrees / 360) * points.length) % points.length] ?? null;
}

// NWS's own bands of sky cover.
const SKIES = [
  { upToPct: 5, name: 'clear' },
  { upToPct: 25, name: 'mostlyClear' },
  { upToPct: 50, name: 'partlyCloudy' },
  { upToPct: 87, name: 'mostlyCloudy' },
] as const;

export function skyText(skyPct: number): string {
  return t(`weather.skies.${SKIES.find(({ upToPct }) => skyPct <= upToPct)?.name ?? 'overcast'}`);
}
