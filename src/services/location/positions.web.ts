// In a browser, expo-location repeats its first fix, and its watcher mixes its own ids up with the browser's.
import type { LocationLastKnownOptions, LocationObject } from 'expo-location';

const WATCHED_WAIT_MS = 1000;

let watched: LocationObject | null = null;

export function recentPosition({ maxAge }: LocationLastKnownOptions): Promise<LocationObject> {
  // While it is being watched, a browser has nothing new to say until it moves.
  const options = { maximumAge: maxAge, timeout: watched === null ? undefined : WATCHED_WAIT_MS };
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, (error) => (watched ? resolve(watched) : reject(error)), options),
  );
}

export function watchPositions(onMove: (position: LocationObject) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    (position) => onMove((watched = position)),
    () => (watched = null),
  );
  return () => {
    navigator.geolocation.clearWatch(id);
    watched = null;
  };
}
