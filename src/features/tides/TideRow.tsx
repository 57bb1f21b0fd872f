import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tide } from '../../lib/tides/report';
import { useUnits } from '../../store/preferences';
import { useTextScale } from '../../theme/textScale';
import { SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { Words } from '../../ui/Words';
import { tideHeightText } from './wording';

type Props = { tide: Tide; text: string };

// With less room than this for the words, the height moves to a line of its own.
const MIN_WORDS_WIDTH = 120;

export function TideRow({ tide, text }: Props): ReactElement {
  const units = useUnits();
  const flexBasis = MIN_WORDS_WIDTH * useTextScale().wanted;
  return (
    <View accessible style={styles.row} testID="tides.row">
      <View style={[styles.words, { flexBasis }]}>
        <IconLine icon={tide.type === 'H' ? 'arrow-up' : 'arrow-down'} kind="strong" text={text} />
      </View>
      <Words kind="value">{tideHeightText(tide, units)}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  words: { flexGrow: 1, maxWidth: '100%' },
});
