import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

type Props = {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a pill that opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  chosen?: boolean;
  icon?: IconName;
  testID?: string;
};

export function Pill({ label, role = 'radio', chosen = false, icon, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const ink = chosen ? palette.onPrimary : palette.text;
  const colors = {
    backgroundColor: chosen ? palette.primary : palette.card,
    borderColor: chosen ? palette.primary : palette.border,
  };
  return (
    <Tappable
      {...rest}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[styles.pill, colors]}
    >
      {icon && <Icon name={icon} size={18} color={chosen ? ink : palette.primary} />}
      <AppText kind="strong" color={ink}>
        {label}
      </AppText>
    </Tappable>
  );
}

type GroupProps = PropsWithChildren<{ label: string; role?: 'radiogroup' | 'group' }>;

export function PillGroup({ label, role = 'radiogroup', children }: GroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
});
