import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Point } from '../../lib/geo/point';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { KM_PER_MILE } from '../../lib/units/convert';
import { withDeadline } from '../deadline';
import { recentPosition, watchPositions } from './positions';

export type Fix = {
  point: Point;
  /** The phone's own estimate of its error is over 3 mi. */
  isVague: boolean;
};
/** `isCoarse`: the user allows only an approximate location, whatever accuracy the phone then claims for it. */
export type FoundFix = { fix: Fix; isCoarse: boolean };
export type LocationProblem = 'denied' | 'off' | 'noFix';

const FIX_LIMIT_MS = 15 * SECOND_MS;
const VAGUE_FROM_M = 3 * KM_PER_MILE * 1000;
const RECENT_FIX = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 1000 };
// Android renews an approximate location only every ten minutes, and to within 2 km.
const RECENT_COARSE_FIX = { maxAge: 10 * MINUTE_MS };

function toFix({ coords: { latitude, longitude, accuracy } }: Location.LocationObject): Fix {
  return { point: { lat: latitude, lon: longitude }, isVague: (accuracy ?? 0) > VAGUE_FROM_M };
}

/** Prompts only when `mayAsk`, so that a timer never raises a system dialog. */
export async function findFix(mayAsk: boolean): Promise<FoundFix | LocationProblem> {
  try {
    const [known, enabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // First, because iOS also reports the permission as denied while location is off.
    if (!enabled) return 'off';
    const permission = mayAsk && !known.granted ? await Location.requestForegroundPermissionsAsync() : known;
    if (permission.status !== Location.PermissionStatus.GRANTED) return 'denied';
    const isCoarse = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    const position = await withDeadline(
      FIX_LIMIT_MS,
      () => new Error('No fix'),
      () => recentPosition(isCoarse ? RECENT_COARSE_FIX : RECENT_FIX),
    );
    return { fix: toFix(position), isCoarse };
  } catch {
    return 'noFix';
  }
}

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  return watchPositions((position) => onFix(toFix(position)));
}

/** Rejects where there are no settings to open, as in a browser. */
export async function openLocationSettings(scope: 'app' | 'device'): Promise<void> {
  if (scope === 'device' && Platform.OS === 'android')
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  else await Linking.openSettings();
}
