import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import type { Pin } from './mapProps';

// Any larger, and tags cover each other and the map. The list has the same facts at full size.
const MAX_TEXT_SCALE = 1.2;

/** A pin drawn as words, centered on its point. */
export function PinTag({ title, detail }: NonNullable<Pin['tag']>): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette.card, borderColor: palette.primary }]}>
      <AppText kind="captionStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </AppText>
      <AppText kind="caption" muted maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.control, padding: SPACE.xs },
});
