import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClock, type Local } from '../../i18n/format';
import { hasFog, thunderIn } from '../../lib/badge/cautions';
import { type Day, reasonFor } from '../../lib/badge/day';
import { type Evidence, type Hour, worstOf } from '../../lib/badge/hour';
import type { Measure } from '../../lib/badge/rules';
import { useTextScale } from '../../theme/textScale';
import { SPACE } from '../../theme/tokens';
import { useContentWidth } from '../../theme/useContentWidth';
import { IconLine } from '../../ui/IconLine';
import { RowList } from '../../ui/Rows';
import { AppText } from '../../ui/AppText';
import { LevelShape } from '../badge/LevelShape';
import { compassPoint, figureText, levelWord, measureText, windUnitText } from '../badge/phrases';
import { WindArrow } from './HourBars';

const COLUMNS = ['wind', 'gust', 'air', 'precipitation'] as const;
const WIDTHS = { time: 48, wind: 40, gust: 40, air: 38, precipitation: 42 };
// With less room than this, each hour is written out in words.
const TABLE_WIDTH = 340;
const SHAPE_SIZE = 20;

/** What gave the hour its color, and any thunder or fog in it. */
function causeText(hour: Hour, evidence: Evidence): string {
  const reason = hour.level === 'green' ? undefined : reasonFor(hour.level, hour.findings);
  return [
    reason?.kind === 'advisory' && reason.notice.event,
    reason?.kind === 'measure' && t(`measure.${reason.measure}.cause`),
    (reason?.kind === 'gap' || hour.level === null) && t('hours.unchecked'),
    thunderIn(hour, evidence).length > 0 && t('caution.short.thunder'),
    hasFog(hour, evidence) && t('caution.short.fog'),
  ]
    .filter(Boolean)
    .join(', ');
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
  const scale = useTextScale().wanted;
  const time = hour.start === local.now ? t('hours.now') : formatClock(hour.start, local.zone);
  const cause = causeText(hour, evidence);
  const figures = figuresInWords(hour, local);
  const label = t('hours.spokenRow', { time, level: levelWord(hour.level), cause: cause && `, ${cause}`, figures });
  const shape = <LevelShape level={hour.level} size={SHAPE_SIZE} />;
  return (
    <View accessible role="img" aria-label={label} style={styles.row} testID="day.hour">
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
            <AppText kind="caption">{figures}</AppText>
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
  cause: { flex: 1, paddingLeft: SPACE.xs },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  fill: { flex: 1 },
});
