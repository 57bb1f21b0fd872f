import { create } from 'zustand';

/** What the phone says. A request can still fail to connect. */
export const useConnection = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnection((state) => state.isOnline);
}
