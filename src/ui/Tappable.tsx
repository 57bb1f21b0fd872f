import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { OPACITY, TOUCH_SIZE } from '../theme/tokens';
import { shielded } from './TapShield';

type Props = Omit<PressableProps, 'style' | 'onPress'> & { onPress: () => void; style?: StyleProp<ViewStyle> };

/** The base of every control: big enough for a thumb, dimmed while pressed, and shielded from a double tap. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={shielded(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
