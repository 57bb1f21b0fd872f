import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { SECOND_MS } from '../../lib/time/span';

const ACCURACY = {
  // Android's Balanced goes by masts and Wi-Fi, so it finds nothing on water that has neither.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
};
// Only Android reads the time, which lets its receiver rest between fixes.
const REPORT_EVERY = { distanceInterval: 200, timeInterval: 30 * SECOND_MS };

export async function recentPosition(recent: Location.LocationLastKnownOptions): Promise<Location.LocationObject> {
  return (await Location.getLastKnownPositionAsync(recent)) ?? Location.getCurrentPositionAsync(ACCURACY);
}

/** Reports each move until the returned function is called. */
export function watchPositions(onMove: (position: Location.LocationObject) => void): () => void {
  // A failure is left to the timed reload, which asks for a fix too and tells the user if it gets none.
  const watching = Location.watchPositionAsync({ ...ACCURACY, ...REPORT_EVERY }, onMove).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
