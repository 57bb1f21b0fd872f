// In a browser, expo-location repeats its first fix, and its watcher mixes its own ids up with the browser's.
import type { LocationObject } from 'expo-location';

export function recentPosition(maximumAge: number): Promise<LocationObject> {
  return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge }));
}

export function watchPositions(onMove: (position: LocationObject) => void): () => void {
  const id = navigator.geolocation.watchPosition(onMove);
  return () => navigator.geolocation.clearWatch(id);
}
