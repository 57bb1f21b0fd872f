import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SafetyStatement } from '../features/safety/SafetyStatement';
import { t } from '../i18n';
import { setPreferences } from '../store/preferences';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { AppText } from '../ui/AppText';

export function DisclaimerScreen(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: palette.page }]}>
      <Page testID="onboarding.screen">
        <View style={styles.heading}>
          <Icon name="kayaking" size={48} color={palette.primary} />
          <AppText kind="title" role="heading" aria-level={1} centered>
            {t('common.appName')}
          </AppText>
        </View>
        <Panel title={t('safety.title')}>
          <SafetyStatement />
          <ActionButton
            label={t('safety.accept')}
            onPress={() => setPreferences({ acceptedSafety: true })}
            testID="onboarding.accept"
          />
          <AppText kind="caption" muted centered>
            {t('safety.locationNext')}
          </AppText>
        </Panel>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { alignItems: 'center', gap: SPACE.xs },
});
