import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ title?: string; tone?: Tone; style?: StyleProp<ViewStyle>; testID?: string }>;

/** A bordered card; with a tone, a tinted status card. */
export function Panel({ title, tone, style, testID, children }: Props): ReactElement {
  const palette = usePalette();
  const colors = tone
    ? { backgroundColor: palette[tone].tint, borderColor: palette[tone].solid }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <View testID={testID} style={[styles.panel, colors, style]}>
      {title !== undefined && (
        <AppText kind="overline" muted role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
});
