import { useNavigation } from '@react-navigation/native';

import { currentSession } from '../../store/session';

/** The screens that Sign-in can go on to. */
export type AfterSignIn = 'LaunchForm' | 'HazardForm' | 'MyContributions';

type Gate = {
  /** Opens the screen, by way of Sign-in for a guest. */
  open: (screen: AfterSignIn) => void;
  /** Acts at once for a user. A guest is sent to Sign-in, and comes back here. */
  run: (action: () => void, next?: AfterSignIn) => void;
};

export function useSignedIn(): Gate {
  const navigation = useNavigation();
  const run: Gate['run'] = (action, next) => {
    void currentSession().then((session) => (session ? action() : navigation.navigate('SignIn', { next })));
  };
  return { run, open: (screen) => run(() => navigation.navigate(screen), screen) };
}
