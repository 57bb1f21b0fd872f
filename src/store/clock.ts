import { create } from 'zustand';

export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

/** The present, renewed on each whole minute, on each reply and on return to the app. */
export function useNow(): number {
  return useClock((state) => state.now);
}

export function tick(): void {
  useClock.setState({ now: Date.now() });
}
