import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useRememberState } from '../hooks/useRulesState';
import { t } from '../i18n';
import { Routes } from '../navigation/Routes';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { IS_SAMPLE_DATA } from '../services/addresses';
import { queryClient } from '../services/backend/queryClient';
import { onFailure } from '../store/failures';
import { usePreferences } from '../store/preferences';
import { navigationTheme, paperTheme } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';
import { TapShield } from '../ui/TapShield';
import { showToast, ToastOutlet } from '../ui/Toast';
import { CrashGuard } from './CrashGuard';
import { SampleDataMark } from './SampleDataMark';
import { useFontsReady } from './useFontsReady';
import { useStartUp } from './useStartUp';

const Frame = IS_SAMPLE_DATA ? SampleDataMark : Fragment;

/** A separate component, so that a new location fix does not re-render the whole app. */
function RememberState(): null {
  useRememberState();
  return null;
}

export function Root(): ReactElement {
  const palette = usePalette();
  const hasFonts = useFontsReady();
  const base = useTheme();
  const themes = useMemo(
    () => ({ paper: paperTheme(palette, base), navigation: navigationTheme(palette) }),
    [palette, base],
  );
  useEffect(() => onFailure(showToast), []);
  const isRestored = useStartUp();
  const acceptedSafety = usePreferences((state) => state.acceptedSafety);
  const isReady = isRestored && hasFonts;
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
            {isRestored && acceptedSafety && <RememberState />}
            <ToastOutlet />
            <TapShield />
          </View>
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
