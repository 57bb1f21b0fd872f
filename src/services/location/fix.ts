import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { type Fix, type FoundFix, type LocationProblem, maxFixAgeMs } from '../../lib/geo/fix';
import { SECOND_MS } from '../../lib/time/span';
import { KM_PER_MILE } from '../../lib/units/convert';
import { withDeadline } from '../deadline';
import { recentPosition, watchPositions } from './positions';

const FIX_LIMIT_MS = 15 * SECOND_MS;
const VAGUE_FROM_M = 3 * KM_PER_MILE * 1000;
const PRECISE_WITHIN_M = 1000;

function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: Location.LocationObject): Fix {
  return { point: { lat: latitude, lon: longitude }, isVague: (accuracy ?? 0) > VAGUE_FROM_M, time: timestamp };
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
      () => recentPosition({ maxAge: maxFixAgeMs(isCoarse), ...(!isCoarse && { requiredAccuracy: PRECISE_WITHIN_M }) }),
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
