// In a browser, expo-location repeats its first fix, and its watcher mixes its own ids up with the browser's.
import type { LocationLastKnownOptions, LocationObject } from 'expo-location';

const WATCHED_WAIT_MS = 1000;

let watched: LocationObject | null = null;
let newestStamp = -Infinity;

/** A browser's timestamps need not be on the page's clock, so each is dated against the newest that it has given. */
function onPageClock({ coords, timestamp }: LocationObject): LocationObject {
  newestStamp = Math.max(newestStamp, timestamp);
  return { coords, timestamp: Date.now() - (newestStamp - timestamp) };
}

export async function recentPosition({ maxAge }: LocationLastKnownOptions): Promise<LocationObject> {
  // While it is being watched, a browser has nothing new to say until it moves.
  const options = { maximumAge: maxAge, timeout: watched === null ? undefined : WATCHED_WAIT_MS };
  const position = await new Promise<LocationObject>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, (error) => (watched ? resolve(watched) : reject(error)), options),
  );
  return onPageClock(position);
}

export function watchPositions(onMove: (position: LocationObject) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    (position) => onMove(onPageClock((watched = position))),
    () => (watched = null),
  );
  return () => {
    navigator.geolocation.clearWatch(id);
    watched = null;
  };
}
