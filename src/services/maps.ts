import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { writeCoordinates } from '../lib/geo/coordinateText';
import type { Point } from '../lib/geo/point';

/** Android's map view crashes without a key. */
export function canShowMaps(): boolean {
  return Platform.OS !== 'android' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY);
}

/** Hands the point to the phone's maps app, and rejects if it has none. */
export async function openDirections(to: Point): Promise<void> {
  const pair = writeCoordinates(to).replace(' ', '');
  const geoUri = `geo:${pair}?q=${pair}`;
  if (Platform.OS === 'android') await startActivityAsync('android.intent.action.VIEW', { data: geoUri });
  else await Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${pair}` : geoUri);
}
