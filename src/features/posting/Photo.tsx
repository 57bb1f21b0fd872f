import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconLine } from '../../ui/IconLine';

type Props = { uri: string; number: number };

/** Shown whole, since a crop could cut off the very thing it was taken for. */
export function Photo({ uri, number }: Props): ReactElement {
  const palette = usePalette();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return <IconLine icon="image-off-outline" kind="caption" text={t('photos.failed')} />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={t('photos.numbered', { number })}
      resizeMode="contain"
      onError={() => setFailed(true)}
      style={[styles.photo, { backgroundColor: palette.neutral.tint }]}
      testID="photo"
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
