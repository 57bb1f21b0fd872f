import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

/** How far down the window a view starts, which the keyboard's avoidance must be told. */
export function useTopOnScreen(): { top: number; ref: RefObject<View | null>; onLayout: () => void } {
  const ref = useRef<View>(null);
  const [top, setTop] = useState(0);
  return { top, ref, onLayout: () => ref.current?.measureInWindow((_x, y) => setTop(y)) };
}
