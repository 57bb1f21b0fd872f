import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tide } from '../../lib/tides/report';
import { useUnits } from '../../store/preferences';
import { SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { Words } from '../../ui/Words';
import { tideHeightText } from './wording';

type Props = { tide: Tide; text: string };

export function TideRow({ tide, text }: Props): ReactElement {
  const units = useUnits();
  return (
    <View accessible style={styles.row} testID="tides.row">
      <View style={styles.words}>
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
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  words: { maxWidth: '100%' },
});
