import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { type Pin, TAG_SIZE } from './mapProps';

// Any larger, and a tag outgrows `TAG_SIZE`. The list has the same facts at full size.
const MAX_TEXT_SCALE = 1.2;
const ICON_SIZE = 32;

/** A pin's count, tag or icon, centered on its point. */
export function PinFace({ pin: { count, tag, icon } }: { pin: Pin }): ReactElement {
  const palette = usePalette();
  if (count !== undefined) {
    return (
      <View style={[styles.count, { backgroundColor: palette.primary }]}>
        <AppText kind="bold" color={palette.onPrimary} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {count}
        </AppText>
      </View>
    );
  }
  if (tag === undefined) return <Icon name={icon} size={ICON_SIZE} color={palette.primary} />;
  return (
    <View style={[styles.tag, { backgroundColor: palette.card, borderColor: palette.primary }]}>
      <AppText kind="captionStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {tag.title}
      </AppText>
      <AppText kind="caption" muted numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {tag.detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  tag: {
    maxWidth: TAG_SIZE.width,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    padding: SPACE.xs,
  },
});
