import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { setLanguage } from '../i18n';
import { milesToCoast } from '../lib/geo/coast';
import { watchConnection } from '../services/connection';
import { useConnection } from '../store/connection';
import { locate } from '../store/place';
import { restorePreferences, usePreferences } from '../store/preferences';
import { followTier, restoreSubscriber } from './followTier';
import { keepCurrent } from './keepCurrent';

/** True once what is stored on the phone has been read. */
export function useStartUp(): boolean {
  const [isRestored, setRestored] = useState(false);
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);

  useEffect(() => {
    // Beside fonts and storage. It neither prompts nor sends anything before the safety statement is accepted.
    void locate(false);
    // The first measure decodes the coastline. Done while the phone finds itself, it does not delay the probes.
    milesToCoast({ lat: 0, lon: 0 });
    setLanguage(getLocales()[0].languageTag);
    void Promise.all([restorePreferences(), restoreSubscriber()]).then(() => setRestored(true));
    return watchConnection((isOnline) => useConnection.setState({ isOnline }));
  }, []);

  useEffect(() => (isRestored && acceptedSafety ? keepCurrent() : undefined), [isRestored, acceptedSafety]);
  useEffect(() => (isRestored ? followTier() : undefined), [isRestored]);
  return isRestored;
}
