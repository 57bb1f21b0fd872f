export type Tone = 'neutral' | 'good' | 'caution' | 'danger';

/** `ink` is text on `tint` or on a card; `solid` fills a shape and `onSolid` draws on it. */
export type ToneColors = { ink: string; tint: string; solid: string; onSolid: string };

export type Palette = Record<Tone, ToneColors> & {
  isDark: boolean;
  page: string;
  card: string;
  border: string;
  text: string;
  muted: string;
  primary: string;
  onPrimary: string;
  scrim: string;
};

export const LIGHT: Palette = {
  isDark: false,
  page: '#f5f7fb',
  card: '#ffffff',
  border: '#d9e2ec',
  text: '#102a43',
  muted: '#486581',
  primary: '#0073ad',
  onPrimary: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.5)',
  neutral: { ink: '#486581', tint: '#e9eef4', solid: '#486581', onSolid: '#ffffff' },
  good: { ink: '#0d7a4a', tint: '#e6f4ed', solid: '#0d7a4a', onSolid: '#ffffff' },
  caution: { ink: '#8a4b08', tint: '#fff4e6', solid: '#ffd000', onSolid: '#102a43' },
  danger: { ink: '#ba1b1b', tint: '#fde8e8', solid: '#ba1b1b', onSolid: '#ffffff' },
};

export const DARK: Palette = {
  isDark: true,
  page: '#0b1622',
  card: '#152536',
  border: '#2d3f52',
  text: '#f0f4f8',
  muted: '#bcccdc',
  primary: '#4dabf7',
  onPrimary: '#0b1622',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutral: { ink: '#bcccdc', tint: '#1f3144', solid: '#bcccdc', onSolid: '#0b1622' },
  good: { ink: '#51cf66', tint: '#1a3d24', solid: '#51cf66', onSolid: '#0b1622' },
  caution: { ink: '#ffe8cc', tint: '#3d2e14', solid: '#ffd000', onSolid: '#0b1622' },
  danger: { ink: '#ff6b6b', tint: '#3d1515', solid: '#ff6b6b', onSolid: '#0b1622' },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, pill: 999 } as const;
export const TOUCH_SIZE = 48;
export const PAGE_MAX_WIDTH = 720;
export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

// iOS knows an embedded font by its PostScript name, and Android by its file's.
export const FONT =
  process.env.EXPO_OS === 'ios'
    ? { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold', icons: 'MaterialDesignIcons' }
    : {
        regular: 'Inter_400Regular',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
        icons: 'MaterialCommunityIcons',
      };

export const TYPE = {
  verdict: { fontFamily: FONT.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  bold: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  label: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  tab: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 14 },
} as const;
