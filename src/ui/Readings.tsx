import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { SPACE } from '../theme/tokens';
import { useColumnWidth } from './useColumnWidth';
import { Words } from './Words';

/** A null value shows as a dash. */
export type Reading = { label: string; value: string | null; unit?: string; testID?: string };

type Props = { readings: Reading[] };

const MIN_TILE_WIDTH = 80;
const MOST_ACROSS = 3;

/** Three across, or fewer where large text needs the room. */
export function Readings({ readings }: Props): ReactElement {
  const width = useColumnWidth(MIN_TILE_WIDTH, MOST_ACROSS);
  return (
    <View style={styles.grid}>
      {readings.map((reading) => (
        <View key={reading.label} accessible testID={reading.testID} style={[styles.tile, { width }]}>
          <Words kind="label" muted>
            {reading.label}
          </Words>
          <View style={styles.amount}>
            <Words kind="value">{reading.value ?? t('common.missing')}</Words>
            {reading.value !== null && reading.unit !== undefined && (
              <Words kind="captionStrong" muted>
                {reading.unit}
              </Words>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  tile: { paddingRight: SPACE.xs },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
});
