import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT, type Palette } from './tokens';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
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
