import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from '../ui/AppText';

/** A bar over the whole app. It takes the top inset, so the screens under it must not. */
export function SampleDataMark({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const look = { backgroundColor: palette.text, padding: SPACE.xs, paddingTop: insets.top + SPACE.xs, flexShrink: 0 };
  return (
    <>
      <AppText kind="captionStrong" color={palette.page} centered style={look} testID="sample.mark">
        {t('common.sampleData')}
      </AppText>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </>
  );
}
