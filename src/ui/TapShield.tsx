import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { TOUCH_SIZE } from '../theme/tokens';

const DOUBLE_TAP_MS = 350;

const useShield = create<{ area: ViewStyle | null }>(() => ({ area: null }));

function areaAround(event?: GestureResponderEvent): ViewStyle {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX === undefined || pageY === undefined) return { width: '100%', height: '100%' };
  return { left: pageX - TOUCH_SIZE, top: pageY - TOUCH_SIZE, width: 2 * TOUCH_SIZE, height: 2 * TOUCH_SIZE };
}

/**
 * Wraps a press handler so that the second half of a double tap presses nothing, whatever the first half put under the
 * finger: a new screen, a sheet, or what a sheet was hiding. A press with no position shields the whole window.
 */
export function shielded(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    useShield.setState({ area: areaAround(event) });
    onPress();
  };
}

/** Draws the shield. Each native window needs one as its last child: the app's root, and a sheet's modal. */
export function TapShield(): ReactElement | null {
  const area = useShield((state) => state.area);
  useEffect(() => {
    if (area === null) return undefined;
    const timer = setTimeout(() => useShield.setState({ area: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [area]);
  if (area === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      {/* Android removes a view that draws nothing, unless it is not collapsable. */}
      <View collapsable={false} style={area} testID="tap.shield" />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
});
