import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatDay, unbroken } from '../../i18n/format';
import { highAndLow, judgeDay } from '../../lib/badge/day';
import type { Evidence } from '../../lib/badge/hour';
import { middleOf } from '../../lib/time/span';
import { SPACE } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { LevelShape } from '../badge/LevelShape';
import { bareText, figureText } from '../badge/phrases';
import { leadingCautions, spokenInFull, summarizeDay } from '../badge/summary';

type Props = { evidence: Evidence; daysAhead: number };

/** One day of Forecast, which opens its hours. */
export function DayRow({ evidence, daysAhead }: Props): ReactElement {
  const navigation = useNavigation();
  const local = useLocalTime();
  const { now, timeZone, units } = local;
  const day = judgeDay(evidence, daysAhead);
  const summary = summarizeDay(day, evidence, local);
  const { highF, lowF } = highAndLow(day, evidence);
  const figures = t('forecast.figures', {
    high: bareText('air', highF, units),
    low: bareText('air', lowF, units),
    wind: figureText(day.findings, 'wind', units),
    gust: figureText(day.findings, 'gust', units),
    rain: figureText(day.findings, 'precipitation', units),
  });
  const cautions = summary.cautions.map(({ kind }) => t(`caution.short.${kind}`));
  const notes = [summary.window?.ashore, ...summary.gaps, ...cautions].filter(Boolean);
  return (
    <Tappable
      aria-label={`${formatDay(day.date.start, now, timeZone)}. ${spokenInFull(summary)} ${figures}`}
      accessibilityHint={t('hours.opens')}
      onPress={() => navigation.navigate('Day', { date: middleOf(day.date) })}
      style={styles.row}
      testID="forecast.day"
    >
      <LevelShape level={day.level} size={28} hasCautions={leadingCautions(summary).length > 0} />
      <View style={styles.words}>
        <AppText>
          <AppText kind="bold">{formatDay(day.date.start, now, timeZone, true)}</AppText>
          {' · '}
          <AppText testID="forecast.level">{summary.word}</AppText>
          {': '}
          <AppText testID="forecast.reason">{unbroken(summary.reason)}</AppText>
        </AppText>
        {summary.window && (
          <AppText kind="bold" testID="forecast.window">
            {unbroken(summary.window.text)}
          </AppText>
        )}
        {notes.length > 0 && (
          <AppText kind="captionStrong" testID="forecast.notes">
            {unbroken(notes.join(' · '))}
          </AppText>
        )}
        <AppText kind="caption" muted>
          {figures}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
