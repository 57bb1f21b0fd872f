// The lines that the card, tomorrow and a day's hours have in common.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { type Local, unbroken } from '../../i18n/format';
import type { Advisory } from '../../lib/badge/advisories';
import { useTextScale } from '../../theme/textScale';
import { SPACE, TYPE } from '../../theme/tokens';
import { useContentWidth } from '../../theme/useContentWidth';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import type { CautionLine } from './cautionText';
import { LevelShape } from './LevelShape';
import { levelWord, advisoryHours } from './phrases';
import { leadingCautions, type Summary, trailingCautions } from './summary';

/** `id` starts each line's test ID. */
type Props = { summary: Summary; id: string };

const SHAPE_SIZE = 22;
// The first caution is only as large as lets "thunderstorms," fit on a line.
const LONGEST_WORD_EMS = 7.6;
const CAUTION_INSET = 2 * SPACE.lg + SHAPE_SIZE + SPACE.sm;

export const CAUTION_ICONS = {
  thunder: 'flash',
  river: 'waves-arrow-up',
  coldWater: 'thermometer-water',
  offshoreWind: 'weather-windy',
  fog: 'weather-fog',
  waves: 'waves',
  dark: 'weather-night',
} as const;

/** When to go, and a measured wind that has a say in that. */
export function WindowLines({ summary: { window, measured }, id }: Props): ReactElement {
  const { text } = usePalette();
  return (
    <>
      {window && (
        <IconLine
          icon={window.kind === 'best' ? 'clock-outline' : <LevelShape level={window.kind} size={SHAPE_SIZE} />}
          kind="bold"
          color={text}
          text={unbroken(window.text)}
          testID={`${id}.window`}
        >
          {window.ashore !== null && (
            <AppText kind="strong" testID={`${id}.ashore`}>
              {unbroken(window.ashore)}
            </AppText>
          )}
        </IconLine>
      )}
      {measured !== null && (
        <IconLine icon="windsock" kind="strong" color={text} text={unbroken(measured)} testID={`${id}.measured`} />
      )}
    </>
  );
}

export function GapLines({ summary, id }: Props): ReactElement[] {
  const { text } = usePalette();
  return summary.gaps.map((gap) => (
    <IconLine key={gap} icon="help-circle-outline" kind="strong" color={text} text={gap} testID={`${id}.gap`} />
  ));
}

type CautionProps = { cautions: CautionLine[]; id: string; isFirstLarge?: boolean };

export function CautionLines({ cautions, id, isFirstLarge }: CautionProps): ReactElement[] {
  const palette = usePalette();
  const scale = useTextScale().wanted;
  const room = useContentWidth() - CAUTION_INSET;
  const large = (['value', 'heading'] as const).find((kind) => TYPE[kind].fontSize * scale * LONGEST_WORD_EMS <= room);
  return cautions.map(({ kind, text, note }, index) => (
    <IconLine
      key={kind}
      icon={<Icon name={CAUTION_ICONS[kind]} size={SHAPE_SIZE} color={palette.text} />}
      kind={(isFirstLarge && index === 0 && large) || 'bold'}
      text={unbroken(text)}
      testID={`${id}.caution`}
    >
      {note !== null && <AppText kind="caption">{unbroken(note)}</AppText>}
    </IconLine>
  ));
}

/** A day other than the badge's, in short. */
export function DayLines({ summary, id }: Props): ReactElement {
  const { level, word, reason, timing } = summary;
  const leading = leadingCautions(summary);
  return (
    <View style={styles.lines}>
      <IconLine icon={<LevelShape level={level} size={SHAPE_SIZE} hasCautions={leading.length > 0} />}>
        <AppText kind="bold">
          <AppText kind="bold" testID={`${id}.level`}>
            {word}
          </AppText>
          {': '}
          <AppText kind="bold" testID={`${id}.reason`}>
            {unbroken(reason)}
          </AppText>
        </AppText>
        {timing !== null && <AppText testID={`${id}.timing`}>{unbroken(timing)}</AppText>}
      </IconLine>
      <CautionLines cautions={leading} id={id} />
      <WindowLines summary={summary} id={id} />
      <GapLines summary={summary} id={id} />
      <CautionLines cautions={trailingCautions(summary)} id={id} />
    </View>
  );
}

type AdvisoryProps = {
  advisory: Advisory;
  local: Local;
  /** It is the reason just above, so its name is not printed again. */
  isReason?: boolean;
  testID: string;
};

/** An advisory by name, with its own hours. It opens the whole text. */
export function AdvisoryLink({ advisory, local, ...rest }: AdvisoryProps): ReactElement {
  const { event, level, start, isElsewhere } = advisory;
  return <Link {...{ event, level, start, isElsewhere, ...rest }} detail={advisoryHours(advisory, local)} />;
}

type LinkProps = Omit<AdvisoryProps, 'advisory' | 'local'> &
  Pick<Advisory, 'event' | 'level' | 'start' | 'isElsewhere'> & { detail: string };

// Takes plain values, so that a reload redraws only the advisories that have changed.
const Link = memo(function Link({
  event,
  level,
  start,
  isElsewhere,
  detail,
  isReason,
  testID,
}: LinkProps): ReactElement {
  const navigation = useNavigation();
  const { danger, text } = usePalette();
  return (
    <Tappable
      aria-label={`${event}, ${levelWord(level)}. ${detail}`}
      onPress={() => navigation.navigate('Advisory', { event, start, isElsewhere })}
      style={styles.link}
      testID={testID}
    >
      <View style={styles.fill}>
        <IconLine icon={<LevelShape level={level} size={SHAPE_SIZE} />}>
          <AppText kind="bold" color={level === 'red' ? danger.ink : text}>
            {isReason ? t('advisories.read') : event}
          </AppText>
          <AppText kind="caption" muted>
            {unbroken(detail)}
          </AppText>
        </IconLine>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
