import * as Location from 'expo-location';

const ACCURACY = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
const RECENT_FIX_ACCURACY_M = 1000;
const REPORT_EVERY_M = 200;

export async function recentPosition(maxAge: number): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({ maxAge, requiredAccuracy: RECENT_FIX_ACCURACY_M });
  return recent ?? Location.getCurrentPositionAsync(ACCURACY);
}

/** Reports each move until the returned function is called. */
export function watchPositions(onMove: (position: Location.LocationObject) => void): () => void {
  // A failure is left to the timed reload, which asks for a fix too and tells the user if it gets none.
  const watching = Location.watchPositionAsync({ ...ACCURACY, distanceInterval: REPORT_EVERY_M }, onMove).catch(
    () => null,
  );
  return () => void watching.then((subscription) => subscription?.remove());
}
