import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '../../lib/badge/rules';
import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';

type Props = {
  level: Level | null;
  size: number;
  /** Drawn on a band of its own color. */
  isOnBand?: boolean;
  /** Green holds "!" in place of its tick. */
  hasCautions?: boolean;
};

const LOOKS = {
  green: { tone: 'good', icon: 'check-circle' },
  yellow: { tone: 'caution', icon: 'alert' },
  red: { tone: 'danger', icon: 'close-octagon' },
  gray: { tone: 'neutral', icon: 'help-box-outline' },
} as const;

export function toneOf(level: Level | null): Tone {
  return LOOKS[level ?? 'gray'].tone;
}

/** Each verdict has a shape of its own, so that none rests on color. */
export function LevelShape({ level, size, isOnBand, hasCautions }: Props): ReactElement {
  const tone = toneOf(level);
  const icon = level === 'green' && hasCautions ? 'alert-circle' : LOOKS[level ?? 'gray'].icon;
  const palette = usePalette();
  const { solid, onSolid } = palette[tone];
  if (level !== 'yellow' || isOnBand || palette.isDark)
    return <Icon name={icon} size={size} color={isOnBand ? onSolid : solid} />;
  // Yellow alone has no edge against a pale card.
  return (
    <View>
      <Icon name="triangle" size={size} color={solid} />
      <View style={StyleSheet.absoluteFill}>
        <Icon name="alert-outline" size={size} color={onSolid} />
      </View>
    </View>
  );
}
