import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

type Props = {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'outlined' | 'destructive';
  /** Shows a spinner. */
  busy?: boolean;
  /** Defaults to `busy`. */
  disabled?: boolean;
  /** For a screen reader, where several buttons share a label. */
  spokenLabel?: string;
  testID?: string;
};

export function ActionButton({
  label,
  look = 'filled',
  busy,
  disabled = busy,
  spokenLabel,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, edge, ink } = {
    filled: { fill: palette.primary, edge: palette.primary, ink: palette.onPrimary },
    outlined: { fill: palette.card, edge: palette.border, ink: palette.text },
    destructive: { fill: palette.danger.solid, edge: palette.danger.solid, ink: palette.danger.onSolid },
  }[look];
  return (
    <Tappable
      {...rest}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      <AppText kind="strong" color={ink} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
