import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

const SHOWN_MS = 4000;

const useToast = create<{ text: string | null }>(() => ({ text: null }));

export function showToast(text: string): void {
  useToast.setState({ text });
}

export function ToastOutlet(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const text = useToast((state) => state.text);
  if (text === null) return null;
  return (
    <Snackbar
      key={text}
      visible
      elevation={0}
      // Overrides Paper's default, with which the toast would block taps on what is beneath it.
      pointerEvents="none"
      duration={SHOWN_MS}
      onDismiss={() => useToast.setState({ text: null })}
      wrapperStyle={{ paddingBottom: insets.bottom + TOUCH_SIZE + SPACE.md }}
      style={{ borderRadius: RADIUS.control }}
      testID="toast"
    >
      <AppText color={palette.page}>{text}</AppText>
    </Snackbar>
  );
}
