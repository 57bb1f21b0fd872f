import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { judgeDay } from '../../lib/badge/day';
import type { Judged } from '../../lib/badge/outlook';
import { figuresFor } from '../../lib/weather/dayFigures';
import { SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { Readings } from '../../ui/Readings';
import { Spinner } from '../../ui/Spinner';
import { Words } from '../../ui/Words';
import { LevelShape } from '../badge/LevelShape';
import { gapTexts, levelWord, reasonText, timingText } from '../badge/phrases';
import { temperatureTile, tile, windTile } from './tiles';

type Props = { judged: Judged; daysAhead: number };

export function DayRow({ judged: { evidence, isEarly }, daysAhead }: Props): ReactElement {
  const local = useLocalTime();
  const { now, zone, units } = local;
  const day = judgeDay(evidence, daysAhead);
  const { highF, lowF, windMph, gustMph, precipPct } = figuresFor(day, evidence.forecast);
  return (
    <Panel title={formatDay(day.date.start, now, zone)} testID="forecast.day">
      {isEarly && day.level === 'yellow' ? (
        <Spinner label={t('advisories.checking')} />
      ) : (
        <View accessible style={styles.verdict}>
          <LevelShape level={day.level} size={36} />
          <View style={styles.words}>
            <Words kind="heading" testID="forecast.level">
              {levelWord(day.level)}
            </Words>
            <Words kind="strong" testID="forecast.reason">
              {reasonText(day, units)}
            </Words>
            {day.reason && (
              <Words kind="caption" muted>
                {timingText(day.reason, day, local)}
              </Words>
            )}
          </View>
        </View>
      )}
      {!isEarly &&
        gapTexts(day).map((line) => <IconLine key={line} icon="help-circle-outline" kind="caption" text={line} />)}
      <Readings
        readings={[
          windTile('wind', windMph, units),
          windTile('gust', gustMph, units),
          tile('precipitation', precipPct, '%'),
          temperatureTile('high', highF, units),
          temperatureTile('low', lowF, units),
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
