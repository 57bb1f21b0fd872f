import { type Fix, toFix } from './fix';

// expo-location's web watcher mixes its own ids up with the browser's, and can drop every fix.
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(toFix(coords)));
  return () => navigator.geolocation.clearWatch(id);
}
