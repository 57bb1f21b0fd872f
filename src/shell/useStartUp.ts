import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { setLanguage } from '../i18n';
import { watchConnection } from '../services/connection';
import { conditions } from '../store/conditions';
import { restorePreferences, usePreferences } from '../store/preferences';
import { checkEntitlement } from '../store/tier';
import { followTier, restoreSubscriber } from './followTier';

function forwardAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a dialog or the app switcher, with the app still in view.
    if (state === 'background' || state === 'active') conditions.setActive(state === 'active');
    if (state === 'active') void checkEntitlement();
  });
  return () => subscription.remove();
}

/** Reads what is stored on the phone, and forwards the phone's events to the controller. True once it has been read. */
export function useStartUp(): boolean {
  const [isRestored, setRestored] = useState(false);
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);

  useEffect(() => {
    // Beside fonts and storage. It neither prompts nor sends anything before the safety statement is accepted.
    void conditions.locate();
    setLanguage(getLocales()[0].languageTag);
    void Promise.all([restorePreferences(), restoreSubscriber()]).then(() => setRestored(true));
    return watchConnection(conditions.setOnline);
  }, []);

  useEffect(() => (isRestored ? forwardAppState() : undefined), [isRestored]);
  useEffect(() => (isRestored && acceptedSafety ? conditions.start() : undefined), [isRestored, acceptedSafety]);
  useEffect(() => (isRestored ? followTier() : undefined), [isRestored]);
  return isRestored;
}
