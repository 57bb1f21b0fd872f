import { loadAsync } from 'expo-font';
import { startTransition, useEffect, useState } from 'react';

/** Null in a phone's release, which has its fonts embedded. A browser and Expo Go have to load them. */
function loadFonts(): Promise<unknown> | null {
  if (__DEV__ || process.env.EXPO_OS === 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would bundle the files in a release too.
    const { FONT_FILES } = require('../theme/fontFiles') as typeof import('../theme/fontFiles');
    // On failure the app goes on in the system's font.
    return loadAsync(FONT_FILES).catch(() => null);
  }
  return null;
}

// Starts before the first render, so that the fonts do not compete with the first request.
const loading = loadFonts();

export function useFontsReady(): boolean {
  const [isReady, setReady] = useState(loading === null);
  // A transition, so that drawing the first screen does not delay the location fix.
  useEffect(() => void loading?.then(() => startTransition(() => setReady(true))), []);
  return isReady;
}
