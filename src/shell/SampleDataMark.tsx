import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Words } from '../ui/Words';

export function SampleDataMark(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const look = { backgroundColor: palette.text, padding: SPACE.xs, paddingTop: insets.top + SPACE.xs, flexShrink: 0 };
  return (
    <Words kind="captionStrong" color={palette.page} centered style={look} testID="sample.mark">
      {t('common.sampleData')}
    </Words>
  );
}
