import { create } from 'zustand';

import { MINUTE_MS } from '../lib/time/span';

export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

/** The present, to the minute. */
export function useNow(): number {
  return useClock((state) => state.now);
}

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE_MS);

/** Moves the clock on if the minute has changed. Every screen is drawn again when it does. */
export function tick(): void {
  const now = Date.now();
  if (minuteOf(now) !== minuteOf(useClock.getState().now)) useClock.setState({ now });
}
