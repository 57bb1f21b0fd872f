// The lines that the card, tomorrow and a day's hours have in common.
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Local } from '../../i18n/format';
import type { Notice } from '../../lib/badge/notices';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { LevelShape } from './LevelShape';
import { levelWord, noticeDetail } from './phrases';
import type { Summary } from './summary';

/** `id` starts each line's test ID. */
type Props = { summary: Summary; id: string };

const SHAPE_SIZE = 22;

const CAUTION_ICONS = {
  thunder: 'flash',
  fog: 'weather-fog',
  coldWater: 'snowflake',
  offshoreWind: 'weather-windy',
  waves: 'waves',
  dark: 'weather-night',
} as const;

export function WindowLine({ summary: { window }, id }: Props): ReactElement | null {
  const { text } = usePalette();
  if (window === null) return null;
  const icon = window.kind === 'best' ? 'clock-outline' : <LevelShape level={window.kind} size={SHAPE_SIZE} />;
  return <IconLine icon={icon} kind="bold" color={text} text={window.text} testID={`${id}.window`} />;
}

export function GapLines({ summary, id }: Props): ReactElement[] {
  const { text } = usePalette();
  return summary.gaps.map((gap) => (
    <IconLine key={gap} icon="help-circle-outline" kind="strong" color={text} text={gap} testID={`${id}.gap`} />
  ));
}

export function CautionLines({ summary, id }: Props): ReactElement[] {
  const palette = usePalette();
  return summary.cautions.map(({ kind, text }) => (
    <IconLine
      key={kind}
      icon={CAUTION_ICONS[kind]}
      kind="bold"
      color={palette.text}
      text={text}
      testID={`${id}.caution`}
    />
  ));
}

/** A day other than the badge's, in short. */
export function DayLines({ summary, id }: Props): ReactElement {
  const { level, word, reason, timing } = summary;
  return (
    <View style={styles.lines}>
      <IconLine icon={<LevelShape level={level} size={SHAPE_SIZE} />}>
        <AppText kind="bold">
          <AppText kind="bold" testID={`${id}.level`}>
            {word}
          </AppText>
          {': '}
          <AppText kind="bold" testID={`${id}.reason`}>
            {reason}
          </AppText>
        </AppText>
        {timing !== null && <AppText testID={`${id}.timing`}>{timing}</AppText>}
      </IconLine>
      <WindowLine summary={summary} id={id} />
      <GapLines summary={summary} id={id} />
      <CautionLines summary={summary} id={id} />
    </View>
  );
}

type AdvisoryProps = { notice: Notice; local: Local; testID: string };

/** An advisory by name, with its own hours. It opens the whole text. */
export const AdvisoryLink = memo(function AdvisoryLink({ notice, local, testID }: AdvisoryProps): ReactElement {
  const navigation = useNavigation();
  const { danger, text } = usePalette();
  const { event, level, start } = notice;
  const detail = noticeDetail(notice, local);
  return (
    <Tappable
      aria-label={`${event}, ${levelWord(level)}. ${detail}`}
      onPress={() => navigation.navigate('Advisory', { event, start })}
      style={styles.link}
      testID={testID}
    >
      <View style={styles.fill}>
        <IconLine icon={<LevelShape level={level} size={SHAPE_SIZE} />}>
          <AppText kind="bold" color={level === 'red' ? danger.ink : text}>
            {event}
          </AppText>
          <AppText kind="caption" muted>
            {detail}
          </AppText>
        </IconLine>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}, isEqual);

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
