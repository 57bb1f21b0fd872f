import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; onPress: () => void; busy?: boolean; testID?: string };

export function IconButton({ icon, label, busy, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      {busy ? <ActivityIndicator color={palette.primary} aria-hidden /> : <Icon name={icon} color={palette.primary} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.pill },
});
