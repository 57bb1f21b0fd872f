import * as Location from 'expo-location';

import type { Point } from '../../lib/geo/point';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { KM_PER_MILE } from '../../lib/units/convert';
import { withDeadline } from '../deadline';
import { recentPosition, watchPositions } from './positions';

/** `accuracyMi` is null when the phone does not say. */
export type Fix = { point: Point; accuracyMi: number | null };
export type LocationProblem = 'denied' | 'off' | 'noFix';

export const RECENT_FIX_MS = 2 * MINUTE_MS;
const FIX_LIMIT_MS = 15 * SECOND_MS;

function toFix({ coords: { latitude, longitude, accuracy } }: Location.LocationObject): Fix {
  return {
    point: { lat: latitude, lon: longitude },
    accuracyMi: accuracy === null ? null : accuracy / 1000 / KM_PER_MILE,
  };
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
    const tooSlow = (): Error => new Error('No fix');
    return toFix(await withDeadline(FIX_LIMIT_MS, tooSlow, () => recentPosition(RECENT_FIX_MS)));
  } catch {
    return 'noFix';
  }
}

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  return watchPositions((position) => onFix(toFix(position)));
}
