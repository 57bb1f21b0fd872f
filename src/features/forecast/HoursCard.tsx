import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { type Day, isEvening, judgeDay } from '../../lib/badge/day';
import type { Evidence } from '../../lib/badge/hour';
import type { Judged } from '../../lib/badge/outlook';
import { middleOf } from '../../lib/time/span';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { windUnitText } from '../badge/phrases';
import { spokenInFull, summarizeDay } from '../badge/summary';
import { DayLines } from '../badge/SummaryLines';
import { BARS_PADDING, HourBars, spokenBars } from './HourBars';
import { MarksKey } from './HourMarks';

/** A day's bars, which open its hours. Tomorrow's come with its verdict, since the badge speaks only for today. */
function HoursCard({ day, evidence }: { day: Day; evidence: Evidence }): ReactElement {
  const navigation = useNavigation();
  const { primary } = usePalette();
  const local = useLocalTime();
  const summary = day.daysAhead === 0 ? null : summarizeDay(day, evidence, local);
  const legend = t('hours.bars', { unit: windUnitText(local.units) });
  const heading = summary ? `${t('time.tomorrow')}. ${spokenInFull(summary)}` : '';
  return (
    <Tappable
      aria-label={`${heading} ${t('hours.title')}: ${spokenBars(day, local)}`.trim()}
      accessibilityHint={t('hours.opens')}
      onPress={() => navigation.navigate('Day', { date: middleOf(day.date) })}
      testID={summary ? 'tomorrow.card' : 'hours.card'}
    >
      <Panel style={styles.card}>
        <View style={styles.header}>
          <AppText kind="overline" muted>
            {summary ? t('time.tomorrow') : legend}
          </AppText>
          <View style={styles.link}>
            <AppText kind="captionStrong" color={primary}>
              {t('hours.title')}
            </AppText>
            <Icon name="chevron-right" size={18} color={primary} />
          </View>
        </View>
        {summary && <DayLines summary={summary} id="tomorrow" />}
        <HourBars day={day} evidence={evidence} local={local} />
        <MarksKey day={day} evidence={evidence} caption={summary && legend} />
      </Panel>
    </Tappable>
  );
}

/** Today's hours, and in the evening tomorrow's, which take their place after sunset. */
export const HoursCards = memo(function HoursCards({ judged: { today, evidence } }: { judged: Judged }): ReactElement {
  const hasTomorrow = isEvening(today, evidence);
  const isTodayOver = hasTomorrow && today.isNight;
  return (
    <>
      {!isTodayOver && <HoursCard day={today} evidence={evidence} />}
      {hasTomorrow && <HoursCard day={judgeDay(evidence, 1)} evidence={evidence} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: BARS_PADDING, gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
