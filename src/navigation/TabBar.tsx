import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Tappable } from '../ui/Tappable';
import { AppText } from '../ui/AppText';

const ICON_SIZE = 24;
// Five labels must share the width of a small phone.
const MAX_LABEL_SCALE = 1.1;
// VoiceOver has no trait for a tab, and would not call it tappable.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const look = { backgroundColor: palette.card, borderTopColor: palette.border, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, look]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;
        const color = focused ? palette.primary : palette.muted;
        return (
          <Tappable
            key={route.key}
            role={TAB_ROLE}
            aria-label={options?.title}
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, focused && { borderTopColor: color }]}
          >
            {options?.tabBarIcon?.({ focused, color, size: ICON_SIZE })}
            <AppText kind="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {options?.title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs, borderTopWidth: 3, borderTopColor: 'transparent' },
});
