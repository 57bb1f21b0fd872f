import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { photoAddress } from '../../services/backend/browse';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';

type Props = { uri: string; number: number };

/** Shown whole, since a crop could cut off the very thing it was taken for. */
export function Photo({ uri, number }: Props): ReactElement {
  const palette = usePalette();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    return (
      <View style={[styles.failed, { backgroundColor: palette.neutral.tint }]}>
        <AppText kind="caption" centered>
          {t('photos.failed')}
        </AppText>
        <ActionButton
          look="outlined"
          label={t('common.retry')}
          spokenLabel={t('photos.retry', { number })}
          onPress={() => setFailed(false)}
        />
      </View>
    );
  }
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

/** The server withholds a hidden post's photos, even from its owner. */
export function PostPhotos({ photoUrls, isHidden }: { photoUrls: string[]; isHidden: boolean }): ReactElement[] {
  return (isHidden ? [] : photoUrls).map((url, index) => (
    <Photo key={url} uri={photoAddress(url)} number={index + 1} />
  ));
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.control },
  // The top is kept clear for a form's remove button.
  failed: { gap: SPACE.sm, padding: SPACE.xs, paddingTop: TOUCH_SIZE, borderRadius: RADIUS.control },
});
