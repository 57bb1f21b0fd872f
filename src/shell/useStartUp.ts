import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { setLanguage } from '../i18n';
import { watchConnection } from '../services/connection';
import { useConnection } from '../store/connection';
import { locate } from '../store/place';
import { restorePreferences, usePreferences } from '../store/preferences';

/** True once what is stored on the phone has been read. */
export function useStartUp(): boolean {
  const [isRestored, setRestored] = useState(false);
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);
  useEffect(() => {
    setLanguage(getLocales()[0].languageTag);
    void restorePreferences().then(() => setRestored(true));
    return watchConnection((isOnline) => useConnection.setState({ isOnline }));
  }, []);
  useEffect(() => {
    if (acceptedSafety) void locate(true);
  }, [acceptedSafety]);
  return isRestored;
}
