import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { t, type TextKey } from '../i18n';
import { Icon, type IconName } from '../ui/Icon';

export function tab(title: TextKey, icon: IconName): () => BottomTabNavigationOptions {
  return () => ({ title: t(title), tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> });
}

export function titled(title: TextKey): () => { title: string } {
  return () => ({ title: t(title) });
}
