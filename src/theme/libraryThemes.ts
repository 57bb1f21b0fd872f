import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { FONT, type Palette } from './tokens';

/** `base` is passed in, since importing one of Paper's themes by name bundles all of Paper. */
export function paperTheme(palette: Palette, base: MD3Theme): MD3Theme {
  return {
    ...base,
    dark: palette.isDark,
    fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.card,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.border,
      error: palette.danger.ink,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  const { primary, page, card, text, border } = palette;
  const base = palette.isDark ? DarkTheme : DefaultTheme;
  const face = (fontFamily: string): Theme['fonts']['bold'] => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: palette.isDark,
    colors: { ...base.colors, primary, background: page, card, text, border },
    fonts: { regular: face(FONT.regular), medium: face(FONT.bold), bold: face(FONT.bold), heavy: face(FONT.bold) },
  };
}
