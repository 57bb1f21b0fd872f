import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FONT } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; color?: string };

/**
 * Always decorative: the text beside it, or its control's label, carries the meaning. It draws the glyph itself, since
 * the library's component would load the embedded font again.
 */
export function Icon({ name, size = 24, color }: Props): ReactElement {
  const palette = usePalette();
  const style = { fontFamily: FONT.icons, fontSize: size, color: color ?? palette.muted };
  return (
    <Text style={style} allowFontScaling={false} selectable={false} aria-hidden>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
