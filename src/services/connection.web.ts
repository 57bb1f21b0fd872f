export const IS_OFFLINE_CERTAIN: boolean = true;

// In Chromium, NetInfo listens for a change of network type, which going offline does not always bring.
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, report));
  report();
  return () => events.forEach((name) => window.removeEventListener(name, report));
}
