import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTextScale } from '../theme/textScale';
import { TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = TextProps & { kind?: keyof typeof TYPE; muted?: boolean; color?: string; centered?: boolean };

// Large type is legible already, and at twice its size a single word no longer fits a small phone.
const MAX_FONT_SIZE = 44;

/** All of the app's text. */
export function AppText({ kind = 'body', muted, color, centered, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const face = TYPE[kind];
  const maxScale = rest.maxFontSizeMultiplier ?? MAX_FONT_SIZE / face.fontSize;
  const scale = Math.min(useTextScale().toApply, maxScale);
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        face,
        { fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale },
        { color: color ?? (muted ? palette.muted : palette.text) },
        kind === 'value' && styles.figures,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
