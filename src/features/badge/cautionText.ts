// Cautions in words. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatClockInWords, formatDistance, formatTemperature, type Local } from '../../i18n/format';
import { type Caution, isCounted } from '../../lib/badge/cautions';
import type { Day } from '../../lib/badge/day';
import type { Spell } from '../../lib/badge/spells';
import { compassPoint, heightText } from './phrases';
import { spellsText } from './timingText';

export type CautionLine = { kind: Caution['kind']; text: string; note: string | null; isCounted: boolean };

/** It names the wind's direction only if that is the same in every hour. */
function offshoreText(spells: Spell[]): string {
  const degrees = spells.flatMap(({ hours }) => hours.flatMap(({ windFromDeg }) => windFromDeg ?? []));
  const [direction, other] = new Set(degrees.map((each) => compassPoint(each, 'full')));
  return direction && !other ? t('caution.offshoreWind', { direction }) : t('caution.shiftingOffshoreWind');
}

function cautionText(caution: Caution, day: Day, { timeZone, units }: Local): string {
  const during = (what: string, spells: Spell[]): string =>
    t('caution.during', { what, when: spellsText(spells, day, timeZone) });
  switch (caution.kind) {
    case 'thunder':
      return during(t(`caution.thunder.${caution.chance}`), caution.spells);
    case 'river': {
      const { trend } = caution.river;
      const height = heightText(caution.upFt, units);
      if (trend === null || trend === 'steady') return t('caution.river', { height });
      return t('caution.riverMoving', { height, trend: t(`water.trend.${trend}`) });
    }
    case 'coldWater':
      return t('caution.coldWater', { temp: formatTemperature(caution.tempF, units) });
    case 'offshoreWind':
      return during(offshoreText(caution.spells), caution.spells);
    case 'fog':
      return during(t('caution.fog'), caution.spells);
    case 'waves':
      return during(t('caution.waves', { height: heightText(caution.waveFt, units) }), caution.spells);
    case 'dark': {
      const { from, until } = caution;
      if (from !== null) return t('caution.darkAfter', { time: formatClockInWords(from, timeZone) });
      if (until !== null) return t('caution.darkUntil', { time: formatClockInWords(until, timeZone) });
      return t(day.daysAhead === 0 ? 'caution.dark' : 'caution.darkAllDay');
    }
  }
}

export function cautionLine(caution: Caution, day: Day, local: Local): CautionLine {
  // The gauge may be on another river than the paddler's.
  const note =
    caution.kind === 'river'
      ? t('caution.riverGauge', {
          name: caution.river.name,
          distance: formatDistance(caution.river.miles, local.units),
        })
      : null;
  return { kind: caution.kind, text: cautionText(caution, day, local), note, isCounted: isCounted(caution) };
}
