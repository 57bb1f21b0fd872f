import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatClock, formatWind, type Local } from '../../i18n/format';
import { judgeDay } from '../../lib/badge/day';
import type { Hour } from '../../lib/badge/hour';
import type { Judged } from '../../lib/badge/outlook';
import { worstOf } from '../../lib/badge/reason';
import { bestStretch } from '../../lib/badge/timing';
import { isAfterSunset } from '../../lib/sun/daylight';
import { windIn } from '../../lib/units/convert';
import { useUnits } from '../../store/preferences';
import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Panel } from '../../ui/Panel';
import { useColumnWidth } from '../../ui/useColumnWidth';
import { Words } from '../../ui/Words';
import { LevelShape, toneOf } from './LevelShape';
import { betterText, levelWord, reasonText } from './phrases';

type Props = { judged: Judged };

const MIN_CELL_WIDTH = 48;
const MOST_ACROSS = 12;

function HourCell({ hour, local }: { hour: Hour; local: Local }): ReactElement {
  const { tint } = usePalette()[toneOf(hour.level)];
  const width = useColumnWidth(MIN_CELL_WIDTH, MOST_ACROSS);
  const time = hour.start === local.now ? t('hours.now') : formatClock(hour.start, local.zone);
  const [wind, gust] = [worstOf(hour.findings, 'wind')?.value, worstOf(hour.findings, 'gust')?.value];
  const shown = (mph?: number): string | number =>
    mph === undefined ? t('common.missing') : windIn(mph, local.units).value;
  const said = (mph?: number): string => (mph === undefined ? t('common.notAvailable') : formatWind(mph, local.units));
  const label = t('hours.spoken', { time, level: levelWord(hour.level), wind: said(wind), gust: said(gust) });
  return (
    <View accessible role="img" aria-label={label} style={[styles.slot, { width }]} testID="hours.cell">
      <View style={[styles.cell, { backgroundColor: tint }]}>
        <Words kind="tab" muted>
          {time}
        </Words>
        <LevelShape level={hour.level} size={22} />
        <Words kind="strong">{shown(wind)}</Words>
        <Words kind="caption" muted>
          {shown(gust)}
        </Words>
      </View>
    </View>
  );
}

/** The judged hours. They wrap rather than scroll, so that the worst is never off the screen. */
export function HourStrip({ judged: { today, evidence } }: Props): ReactElement {
  const local = { now: evidence.now, zone: evidence.zone, units: useUnits() };
  const better = bestStretch(today);
  const tomorrow = isAfterSunset(today.date, evidence.point, evidence.now) ? judgeDay(evidence, 1) : null;
  return (
    <Panel title={t('hours.title')} testID="hours.card">
      {better && (
        <Words kind="heading" testID="hours.better">
          {betterText(better, local.zone)}
        </Words>
      )}
      <View style={styles.cells}>
        {today.hours.map((hour) => (
          <HourCell key={hour.end} hour={hour} local={local} />
        ))}
      </View>
      <Words kind="caption" muted>
        {t('hours.legend', { unit: t(`unit.${windIn(0, local.units).unit}`) })}
      </Words>
      {tomorrow && (
        <View style={styles.tomorrow}>
          <LevelShape level={tomorrow.level} size={24} />
          <Words kind="strong" testID="hours.tomorrow">
            {t('timing.tomorrow', { level: levelWord(tomorrow.level), reason: reasonText(tomorrow, local.units) })}
          </Words>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs / 2 },
  slot: { padding: SPACE.xs / 2 },
  cell: { alignItems: 'center', borderRadius: RADIUS.control, paddingVertical: SPACE.xs },
  tomorrow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
