import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '../../lib/badge/level';
import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';

type Props = { level: Level | null; size: number };

const LOOKS = {
  green: { tone: 'good', icon: 'check-circle' },
  yellow: { tone: 'caution', icon: 'triangle' },
  red: { tone: 'danger', icon: 'close-octagon' },
  grey: { tone: 'neutral', icon: 'help-box-outline' },
} as const;

export function toneOf(level: Level | null): Tone {
  return LOOKS[level ?? 'grey'].tone;
}

/** Each verdict has a shape of its own, so that none rests on colour. */
export function LevelShape({ level, size }: Props): ReactElement {
  const { tone, icon } = LOOKS[level ?? 'grey'];
  const colors = usePalette()[tone];
  return (
    <View testID={`shape.${icon}`}>
      <Icon name={icon} size={size} color={colors.solid} />
      {level === 'yellow' && (
        // Yellow alone has no edge against a pale card.
        <View style={StyleSheet.absoluteFill}>
          <Icon name="alert-outline" size={size} color={colors.onSolid} />
        </View>
      )}
    </View>
  );
}
