import * as Location from 'expo-location';

import { type Fix, toFix } from './fix';

const REPORT_EVERY_M = 200;

/** Reports each move until the returned function is called. */
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Balanced, distanceInterval: REPORT_EVERY_M, mayShowUserSettingsDialog: false },
    ({ coords }) => onFix(toFix(coords)),
    // The timed reload asks for a fix too, and tells the user if it gets none.
  ).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
