import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

type Props = { label?: string; testID?: string };

/** A loading row that says what it waits for. */
export function Spinner({ label = t('common.loading'), testID }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row} testID={testID}>
      <ActivityIndicator color={palette.primary} aria-hidden />
      <AppText muted>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
