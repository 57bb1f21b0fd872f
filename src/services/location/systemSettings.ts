import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Rejects where there are no settings to open, as in a browser. */
export async function openLocationSettings(scope: 'app' | 'device'): Promise<void> {
  if (scope === 'device' && Platform.OS === 'android')
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  else await Linking.openSettings();
}
