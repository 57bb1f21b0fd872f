import * as Location from 'expo-location';

import type { Point } from '../../lib/geo/point';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { KM_PER_MILE } from '../../lib/units/convert';
import { withDeadline } from '../deadline';

/** `accuracyMi` is null when the phone does not say. */
export type Fix = { point: Point; accuracyMi: number | null };
export type LocationProblem = 'denied' | 'off' | 'noFix';

const RECENT_FIX_MS = 2 * MINUTE_MS;
const RECENT_FIX_ACCURACY_M = 1000;
const FIX_LIMIT_MS = 15 * SECOND_MS;

// Browsers read `maximumAge`, and repeat their first fix for ever without it.
const FRESH_FIX = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };

export function toFix({ latitude, longitude, accuracy }: Location.LocationObjectCoords): Fix {
  return {
    point: { lat: latitude, lon: longitude },
    accuracyMi: accuracy === null ? null : accuracy / 1000 / KM_PER_MILE,
  };
}

async function position(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: RECENT_FIX_MS,
    requiredAccuracy: RECENT_FIX_ACCURACY_M,
  });
  return recent ?? Location.getCurrentPositionAsync(FRESH_FIX);
}

/** Prompts only when `mayAsk`, so that a timer never raises a system dialog. */
export async function findFix(mayAsk: boolean): Promise<Fix | LocationProblem> {
  try {
    const [known, enabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // First, because iOS also reports the permission as denied while location is off.
    if (!enabled) return 'off';
    const { status } = mayAsk && !known.granted ? await Location.requestForegroundPermissionsAsync() : known;
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    return toFix((await withDeadline(FIX_LIMIT_MS, () => new Error('No fix'), position)).coords);
  } catch {
    return 'noFix';
  }
}
