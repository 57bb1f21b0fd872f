import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClock, type Local, unbroken } from '../../i18n/format';
import { hasFog, hasThunder } from '../../lib/badge/cautions';
import { causesOf, type Day } from '../../lib/badge/day';
import { type Evidence, type Finding, type Hour, worstOf } from '../../lib/badge/hour';
import type { Measure } from '../../lib/badge/rules';
import { useTextScale } from '../../theme/textScale';
import { SPACE } from '../../theme/tokens';
import { useContentWidth } from '../../theme/useContentWidth';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { RowList } from '../../ui/Rows';
import { AppText } from '../../ui/AppText';
import { compassPoint, figureText, levelWord, measureText, reasonText, windUnitText } from '../badge/phrases';
import { WindArrow } from './HourBars';
import { HourShape } from './HourMarks';

const COLUMNS = ['wind', 'gust', 'air', 'precipitation'] as const;
const WIDTHS = { time: 48, wind: 40, gust: 40, air: 38, precipitation: 42 };
// With less room than this, each hour is written out in words.
const TABLE_WIDTH = 340;
const SHAPE_SIZE = 20;
const BOLT_SIZE = 16;

/** A cause by name, with its figure if no column holds that. */
function causeText(cause: Finding, { units }: Local): string {
  if (cause.kind === 'gap') return t('hours.unchecked');
  if (cause.kind === 'advisory' || COLUMNS.every((column) => column !== cause.measure)) return reasonText(cause, units);
  const name = t(`measure.${cause.measure}.cause`);
  return cause.origin === 'station' ? t('hours.measured', { cause: name }) : name;
}

/** Every cause of the hour's color, and any thunder or fog in it. */
function causesText(hour: Hour, evidence: Evidence, local: Local): string {
  const causes = [
    ...causesOf(hour.level, hour.findings).map((cause) => causeText(cause, local)),
    hour.level === null && t('hours.unchecked'),
    hasThunder(hour, evidence) && t('caution.short.thunder'),
    hasFog(hour, evidence) && t('caution.short.fog'),
  ];
  return [...new Set(causes)].filter(Boolean).join(', ');
}

function figuresInWords({ findings, windFromDeg }: Hour, { units }: Local): string {
  const said = (measure: Measure): string => {
    const worst = worstOf(findings, measure);
    return worst ? measureText(measure, worst.value, units) : t('common.notAvailable');
  };
  const wind =
    windFromDeg === null
      ? said('wind')
      : t('hours.windFrom', { speed: said('wind'), direction: compassPoint(windFromDeg) });
  return t('hours.figures', { wind, gust: said('gust'), air: said('air'), rain: said('precipitation') });
}

type RowProps = { hour: Hour; evidence: Evidence; local: Local; isTable: boolean };

function HourRow({ hour, evidence, local, isTable }: RowProps): ReactElement {
  const { text } = usePalette();
  const scale = useTextScale().wanted;
  const time = hour.start === local.now ? t('hours.now') : formatClock(hour.start, local.timeZone);
  const cause = causesText(hour, evidence, local);
  const figures = figuresInWords(hour, local);
  const label = t('hours.spokenRow', { time, level: levelWord(hour.level), cause: cause && `, ${cause}`, figures });
  const shape = (
    <View style={styles.shapes}>
      <HourShape hour={hour} evidence={evidence} size={SHAPE_SIZE} />
      {hour.level !== 'green' && hasThunder(hour, evidence) && <Icon name="flash" size={BOLT_SIZE} color={text} />}
    </View>
  );
  return (
    <View accessible role="group" aria-label={label} style={styles.row} testID="day.hour">
      {isTable ? (
        <>
          <AppText style={{ width: WIDTHS.time * scale }}>{time}</AppText>
          {shape}
          <AppText kind="caption" style={styles.cause}>
            {cause}
          </AppText>
          {COLUMNS.map((measure) => (
            <View key={measure} style={[styles.cell, { width: WIDTHS[measure] * scale }]}>
              {measure === 'wind' && (
                <View style={styles.fill}>
                  <WindArrow fromDeg={hour.windFromDeg} size={14} />
                </View>
              )}
              <AppText kind={(worstOf(hour.findings, measure)?.level ?? 'green') === 'green' ? 'body' : 'bold'}>
                {figureText(hour.findings, measure, local.units)}
              </AppText>
            </View>
          ))}
        </>
      ) : (
        <View style={styles.fill}>
          <IconLine icon={shape} kind="bold" text={[time, cause].filter(Boolean).join(' · ')}>
            <AppText kind="caption">{unbroken(figures)}</AppText>
          </IconLine>
        </View>
      )}
    </View>
  );
}

export function HourTable({ day, evidence }: { day: Day; evidence: Evidence }): ReactElement {
  const local = useLocalTime();
  const scale = useTextScale().wanted;
  const isTable = useContentWidth() >= TABLE_WIDTH * scale;
  return (
    <>
      <RowList>
        {isTable && (
          <View aria-hidden style={[styles.row, styles.header]}>
            {COLUMNS.map((measure) => (
              <View key={measure} style={[styles.cell, { width: WIDTHS[measure] * scale }]}>
                <AppText kind="tab" muted>
                  {t(`hours.column.${measure}`)}
                </AppText>
              </View>
            ))}
          </View>
        )}
        {day.hours.map((hour) => (
          <HourRow key={hour.end} hour={hour} evidence={evidence} local={local} isTable={isTable} />
        ))}
      </RowList>
      {isTable && (
        <AppText kind="caption" muted>
          {t('hours.units', { unit: windUnitText(local.units) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm - 1 },
  header: { justifyContent: 'flex-end' },
  shapes: { flexDirection: 'row', alignItems: 'center' },
  cause: { flex: 1, paddingLeft: SPACE.xs },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  fill: { flex: 1 },
});
