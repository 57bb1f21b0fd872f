import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { setLanguage } from '../i18n';
import { watchConnection } from '../services/connection';
import { conditions } from '../store/conditions';
import { restorePreferences, usePreferences } from '../store/preferences';
import { checkEntitlement } from '../store/tier';
import { followTier, restoreSubscriber } from './followTier';

function followAppState(): () => void {
  let isInView = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under Control Center or a dialog. The app stays in view, so neither that nor its end counts.
    if (state !== (isInView ? 'background' : 'active')) return;
    isInView = !isInView;
    conditions.setActive(isInView);
    if (isInView) void checkEntitlement();
  });
  return () => subscription.remove();
}

/** Reads what is stored on the phone, then starts the controller. True once it has been read. */
export function useStartUp(): boolean {
  const [isRestored, setRestored] = useState(false);
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);

  useEffect(() => {
    // Starts while storage is read. It shows no prompt and sends nothing before the safety statement is accepted.
    void conditions.locate();
    setLanguage(getLocales()[0].languageTag);
    void Promise.all([restorePreferences(), restoreSubscriber()]).then(() => setRestored(true));
    return watchConnection(conditions.setOnline);
  }, []);

  useEffect(() => (isRestored ? followAppState() : undefined), [isRestored]);
  useEffect(() => (isRestored && acceptedSafety ? conditions.start() : undefined), [isRestored, acceptedSafety]);
  useEffect(() => (isRestored ? followTier() : undefined), [isRestored]);
  return isRestored;
}
