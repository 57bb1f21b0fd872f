// The small signs that go with an hour, for what its wind does not show.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t, type TextKey } from '../../i18n';
import { hasFog, hasThunder } from '../../lib/badge/cautions';
import { causesOf, type Day } from '../../lib/badge/day';
import type { Evidence, Hour } from '../../lib/badge/hour';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { LevelShape } from '../badge/LevelShape';
import { CAUTION_ICONS } from '../badge/SummaryLines';

type Mark = { icon: IconName; label: TextKey };
type Props = { hour: Hour; evidence: Evidence; size: number };

const THUNDER: Mark = { icon: CAUTION_ICONS.thunder, label: 'caution.short.thunder' };
const FOG: Mark = { icon: CAUTION_ICONS.fog, label: 'caution.short.fog' };
/** By the measure, or the kind of finding, that gives an hour its color. */
const CAUSES: Partial<Record<string, Mark>> = {
  advisory: { icon: 'bell', label: 'hours.advisory' },
  air: { icon: 'snowflake', label: 'measure.air.cause' },
  precipitation: { icon: 'water', label: 'measure.precipitation.cause' },
  uv: { icon: 'white-balance-sunny', label: 'measure.uv.cause' },
};
const KEY_ICON_SIZE = 14;

/** Thunder, the first cause of the color that the bar's height does not show, and fog. */
function marksOf(hour: Hour, evidence: Evidence): Mark[] {
  const [cause] = causesOf(hour.level, hour.findings).flatMap(
    (each) => CAUSES[each.kind === 'measure' ? each.measure : each.kind] ?? [],
  );
  return [hasThunder(hour, evidence) && THUNDER, cause, hasFog(hour, evidence) && FOG].filter((mark) => !!mark);
}

/** The hour's verdict. A Green hour with thunder has the bolt in place of its tick. */
export function HourShape({ hour, evidence, size }: Props): ReactElement {
  const { text } = usePalette();
  if (hour.level === 'green' && hasThunder(hour, evidence))
    return <Icon name={THUNDER.icon} size={size} color={text} />;
  return <LevelShape level={hour.level} size={size} />;
}

/** The marks under a bar, less a bolt that `HourShape` has drawn. */
export function HourMarks({ hour, evidence, size }: Props): ReactElement[] {
  const { text } = usePalette();
  return marksOf(hour, evidence)
    .filter((mark) => mark !== THUNDER || hour.level !== 'green')
    .map(({ icon }) => <Icon key={icon} name={icon} size={size} color={text} />);
}

type KeyProps = { day: Day; evidence: Evidence; caption: string | null };

/** Names the marks that a day's bars have, after the caption if there is one. */
export function MarksKey({ day, evidence, caption }: KeyProps): ReactElement | null {
  const { text } = usePalette();
  const marks = [...new Set(day.hours.flatMap((hour) => marksOf(hour, evidence)))];
  if (marks.length === 0 && caption === null) return null;
  return (
    <View style={styles.key} testID="hours.key">
      {caption !== null && (
        <AppText kind="caption" muted>
          {caption}
        </AppText>
      )}
      {marks.map(({ icon, label }) => (
        <View key={icon} style={styles.entry}>
          <Icon name={icon} size={KEY_ICON_SIZE} color={text} />
          <AppText kind="caption" muted>
            {t(label)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
