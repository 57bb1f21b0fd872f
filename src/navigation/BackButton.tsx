import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n';
import { usePalette } from '../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** For the browser, where the navigator's own is too small to tap. Phones keep the system's. */
export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <Tappable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.button}>
      <Icon name="arrow-left" color={palette.primary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
