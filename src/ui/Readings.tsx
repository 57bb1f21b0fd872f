import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '../i18n';
import { useTextScale } from '../theme/textScale';
import { PAGE_MAX_WIDTH, SPACE } from '../theme/tokens';
import { Words } from './Words';

/** A null value shows as a dash. */
export type Reading = { label: string; value: string | null; unit?: string; testID?: string };

type Props = { readings: Reading[] };

const MIN_TILE_WIDTH = 84;
const MOST_ACROSS = 3;

export function spokenReading({ label, value, unit = '' }: Reading): string {
  return value === null ? `${label} ${t('common.notAvailable')}` : `${label} ${value} ${unit}`.trim();
}

/** Three across, or fewer where large text needs the room. */
export function Readings({ readings }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) - 4 * SPACE.lg;
  const fitting = Math.floor(room / (MIN_TILE_WIDTH * useTextScale().wanted));
  const width = `${Math.floor(100 / Math.max(1, Math.min(MOST_ACROSS, fitting)))}%` as const;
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
