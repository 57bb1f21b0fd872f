import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Covers its parent as that opens, so that the second half of a double tap presses nothing in it. */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // Android drops a view that draws nothing, unless told not to.
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
