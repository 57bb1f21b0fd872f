import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

// Android drops a view that draws nothing, unless told not to.
const COVER = <View collapsable={false} style={StyleSheet.absoluteFill} />;

/** Covers its parent as that opens, so that the second half of a double tap presses nothing in it. */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? COVER : null;
}

const useScreenShield = create(() => ({ isUp: false }));

/** Call it from a tap that moves other controls under the finger, so that a double tap does not press one of them. */
export function shieldScreen(): void {
  useScreenShield.setState({ isUp: true });
  setTimeout(() => useScreenShield.setState({ isUp: false }), DOUBLE_TAP_MS);
}

/** Covers its page for a moment after `shieldScreen`. */
export function ScreenShield(): ReactElement | null {
  return useScreenShield((state) => state.isUp) ? COVER : null;
}
