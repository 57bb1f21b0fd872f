import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { reloadPost } from '../../hooks/usePosts';
import { t } from '../../i18n';
import { photoAddress } from '../../services/backend/browse';
import { type KindName, photoUrlsOf, type PostOf } from '../../services/backend/posts';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';

type Props = {
  uri: string;
  number: number;
  /** The server withholds a hidden post's photos, even from its owner. */
  isWithheld?: boolean;
  onRetry?: () => void;
};

/** Shown whole, since a crop could cut off what the photo is meant to show. */
export function Photo({ uri, number, isWithheld, onRetry }: Props): ReactElement {
  const palette = usePalette();
  const [hasFailed, setFailed] = useState(false);
  const retry = (): void => {
    setFailed(false);
    onRetry?.();
  };
  if (isWithheld || hasFailed) {
    return (
      <View style={[styles.missing, { backgroundColor: palette.neutral.tint }]}>
        <AppText kind="caption" centered>
          {isWithheld ? t('photos.withheld', { number }) : t('photos.failed')}
        </AppText>
        {!isWithheld && (
          <ActionButton
            look="outlined"
            label={t('common.retry')}
            spokenLabel={t('photos.retry', { number })}
            onPress={retry}
          />
        )}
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

/** Retry loads the post again too: a photo also fails when its post has been hidden or edited meanwhile. */
export function PostPhotos({ post }: { post: PostOf<KindName> }): ReactElement[] {
  return (post.status === 'hidden' ? [] : photoUrlsOf(post)).map((url, index) => (
    <Photo key={url} uri={photoAddress(url)} number={index + 1} onRetry={() => reloadPost(post.id)} />
  ));
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.control },
  // The top is kept clear for a form's remove button.
  missing: { gap: SPACE.sm, padding: SPACE.xs, paddingTop: TOUCH_SIZE, borderRadius: RADIUS.control },
});
