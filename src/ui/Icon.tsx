import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '../theme/usePalette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = { name: IconName; size?: number; color?: string };

/** Always decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 24, color }: Props): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? palette.muted} aria-hidden />;
}
