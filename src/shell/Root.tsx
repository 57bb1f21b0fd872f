import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { Routes } from '../navigation/Routes';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { IS_SAMPLE_DATA } from '../services/addresses';
import { queryClient } from '../services/backend/queryClient';
import { usePreferences } from '../store/preferences';
import { navigationTheme, paperTheme } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';
import { ToastOutlet } from '../ui/Toast';
import { CrashGuard } from './CrashGuard';
import { SampleDataMark } from './SampleDataMark';
import { useStartUp } from './useStartUp';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };
const Frame = IS_SAMPLE_DATA ? SampleDataMark : Fragment;

export function Root(): ReactElement {
  const palette = usePalette();
  const base = useTheme();
  const themes = useMemo(
    () => ({ paper: paperTheme(palette, base), navigation: navigationTheme(palette) }),
    [palette, base],
  );
  const isRestored = useStartUp();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);
  // The system font is better than no badge.
  const isReady = isRestored && (fontsLoaded || fontError !== null);
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={themes.paper}>
        <QueryClientProvider client={queryClient}>
          <View role="main" style={{ flex: 1, backgroundColor: palette.page }}>
            <StatusBar style="auto" />
            {isReady && (
              <Frame>
                <CrashGuard>
                  {acceptedSafety ? (
                    <Routes theme={themes.navigation} documentTitle={{ formatter: () => t('common.appName') }} />
                  ) : (
                    <DisclaimerScreen />
                  )}
                </CrashGuard>
              </Frame>
            )}
            <ToastOutlet />
          </View>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
