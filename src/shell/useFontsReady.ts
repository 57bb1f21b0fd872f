import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { startTransition, useEffect, useState } from 'react';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

// Begun as the module runs, so that they are in before the first request. The system's font is better than no badge.
const loading = loadAsync(FONTS).catch(() => null);

export function useFontsReady(): boolean {
  const [isReady, setReady] = useState(false);
  // As a transition, the first screen's drawing gives way to the location fix.
  useEffect(() => void loading.then(() => startTransition(() => setReady(true))), []);
  return isReady;
}
