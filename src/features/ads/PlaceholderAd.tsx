import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';

// A standard phone banner, which does not grow with the text size.
const BANNER_HEIGHT = 50;
const MAX_TEXT_SCALE = 1.2;

/** The local `AdSlot`. It makes no request. */
export function PlaceholderAd(): ReactElement {
  const { neutral, border } = usePalette();
  return (
    <View
      accessible
      testID="ad.banner"
      style={[styles.banner, { backgroundColor: neutral.tint, borderTopColor: border }]}
    >
      <AppText kind="label" muted maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('ads.label')}
      </AppText>
      <AppText kind="caption" muted maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('ads.placeholder')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
  },
});
