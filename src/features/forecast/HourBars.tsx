import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatClock, type Local } from '../../i18n/format';
import type { Day } from '../../lib/badge/day';
import { type Evidence, type Hour, worstOf } from '../../lib/badge/hour';
import { RULES } from '../../lib/badge/rules';
import { spellsOf } from '../../lib/badge/spells';
import { useTextScale } from '../../theme/textScale';
import { SPACE, TYPE } from '../../theme/tokens';
import { useContentWidth } from '../../theme/useContentWidth';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { AppText } from '../../ui/AppText';
import { toneOf } from '../badge/LevelShape';
import { figureText, levelWord, measureText } from '../badge/phrases';
import { spellsText } from '../badge/timingText';
import { barsWithFigures } from './barFigures';
import { HourMarks, HourShape } from './HourMarks';

type Props = { day: Day; evidence: Evidence; local: Local };

export const BARS_PADDING = SPACE.md;
const BARS_HEIGHT = 56;
const MOST_BAR_WIDTH = 72;
const MOST_MARK_SIZE = 16;
const GUST_OPACITY = 0.45;
const FIGURE_WIDTH = 14;
const TIME_WIDTH = 42;
const LEAST_HOURS_PER_TIME = 3;

const speedOf = ({ findings }: Hour, measure: 'wind' | 'gust'): number => worstOf(findings, measure)?.value ?? 0;
// A grid can lack gusts, or give them under the wind.
const topMeasureOf = (hour: Hour): 'wind' | 'gust' => (speedOf(hour, 'wind') > speedOf(hour, 'gust') ? 'wind' : 'gust');
const topOf = (hour: Hour): number => speedOf(hour, topMeasureOf(hour));

/** Points the way that the wind blows. */
export function WindArrow({
  fromDeg,
  size,
  color,
}: {
  fromDeg: number | null;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <View style={{ width: size, height: size, transform: [{ rotate: `${fromDeg ?? 0}deg` }] }}>
      {fromDeg !== null && <Icon name="arrow-down-thick" size={size} color={color} />}
    </View>
  );
}

/** The bars as a screen reader hears them: each run of one color, then the strongest wind. */
export function spokenBars(day: Day, local: Local): string {
  const runs = [...new Set(day.hours.map(({ level }) => level))]
    .flatMap((level) => spellsOf(day, (hour) => hour.level === level).map((spell) => ({ level, spell })))
    .sort((a, b) => a.spell.start - b.spell.start)
    .map(({ level, spell }) =>
      t('timing.line', { level: levelWord(level), when: spellsText([spell], day, local.timeZone) }),
    );
  const peak = (measure: 'wind' | 'gust'): string => {
    const worst = worstOf(day.findings, measure);
    return worst ? measureText(measure, worst.value, local.units) : t('common.notAvailable');
  };
  return `${runs.join('; ')}. ${t('hours.spokenPeak', { wind: peak('wind'), gust: peak('gust') })}.`;
}

/** One bar an hour, all in view: the gust above the wind. Where labels would collide, there are fewer of them. */
export function HourBars({ day: { hours }, evidence, local }: Props): ReactElement {
  const palette = usePalette();
  const scale = useTextScale().wanted;
  const room = useContentWidth() - 2 * (BARS_PADDING + 1);
  const width = Math.min(room / hours.length, MOST_BAR_WIDTH * scale);
  const markSize = Math.min(Math.floor(width) - 1, MOST_MARK_SIZE);
  const tops = hours.map(topOf);
  const perMph = BARS_HEIGHT / Math.max(RULES.gust.red, ...tops);
  const hasFigure = barsWithFigures(tops, width, FIGURE_WIDTH * scale);
  const timeStep = Math.max(LEAST_HOURS_PER_TIME, Math.ceil((TIME_WIDTH * scale) / width));
  const labelHeight = TYPE.tab.lineHeight * scale;
  const figureWidth = Math.max(width, 2 * FIGURE_WIDTH * scale);
  return (
    <View aria-hidden>
      <View style={styles.row}>
        {hours.map((hour, index) => {
          const { solid } = palette[toneOf(hour.level)];
          const windHeight = Math.max(2, speedOf(hour, 'wind') * perMph);
          return (
            <View key={hour.end} style={[styles.column, { width }]} testID={`hours.bar.${hour.level ?? 'gray'}`}>
              <View style={[styles.bar, { height: Math.max(...tops) * perMph + labelHeight + 2 }]}>
                {hasFigure[index] && (
                  <AppText
                    kind="tab"
                    centered
                    style={[styles.figure, { width: figureWidth, bottom: topOf(hour) * perMph + 1 }]}
                  >
                    {figureText(hour.findings, topMeasureOf(hour), local.units)}
                  </AppText>
                )}
                <View
                  style={[
                    styles.gust,
                    { height: Math.max(0, topOf(hour) * perMph - windHeight), backgroundColor: solid },
                  ]}
                />
                <View style={{ height: windHeight, backgroundColor: solid }} />
              </View>
              <HourShape hour={hour} evidence={evidence} size={markSize} />
              <WindArrow fromDeg={hour.windFromDeg} size={markSize} />
              <HourMarks hour={hour} evidence={evidence} size={markSize} />
            </View>
          );
        })}
      </View>
      <View style={{ height: labelHeight }}>
        {hours.map(
          ({ start }, index) =>
            index % timeStep === 0 &&
            index * width + TIME_WIDTH * scale <= room + BARS_PADDING && (
              <AppText key={start} kind="tab" muted style={[styles.time, { left: index * width }]}>
                {start === local.now ? t('hours.now') : formatClock(start, local.timeZone)}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: 2 },
  column: { alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch', justifyContent: 'flex-end', marginHorizontal: 1 },
  gust: { opacity: GUST_OPACITY, borderTopLeftRadius: SPACE.xs, borderTopRightRadius: SPACE.xs },
  figure: { position: 'absolute', alignSelf: 'center' },
  time: { position: 'absolute' },
});
