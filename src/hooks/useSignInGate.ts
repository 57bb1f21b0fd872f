import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { currentSession, useSessionStore } from '../store/session';

/** The screens that Sign-in can go on to. */
export type AfterSignIn = 'LaunchForm' | 'HazardForm' | 'MyContributions';

type Gate = {
  /** Opens the screen, by way of Sign-in for a guest. */
  open: (screen: AfterSignIn) => void;
  /** Acts at once for a user. A guest is sent to Sign-in, and the action runs if they come back signed in. */
  run: (action: () => void) => void;
};

export function useSignInGate(): Gate {
  const navigation = useNavigation();
  const waiting = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (useSessionStore.getState().session) waiting.current?.();
      waiting.current = undefined;
    }, []),
  );
  const open = async (next: AfterSignIn): Promise<void> => {
    if (await currentSession()) navigation.navigate(next);
    else navigation.navigate('SignIn', { next });
  };
  const run = async (action: () => void): Promise<void> => {
    if (await currentSession()) return action();
    waiting.current = action;
    navigation.navigate('SignIn', {});
  };
  return { open: (screen) => void open(screen), run: (action) => void run(action) };
}
