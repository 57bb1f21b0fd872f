import { push } from '../services/push/push';
import { resetToGps, restoreChosenPlace } from '../store/chosenPlace';
import { useClock } from '../store/clock';
import { conditions } from '../store/conditions';
import { useConnection } from '../store/connection';
import { deleteSavedPlaces, lockSavedPlaces, savePlace, unlockSavedPlaces } from '../store/savedPlaces';
import { checkEntitlement, isSubscriber, restoreTier, type Standing, useTier, watchExpiry } from '../store/tier';

// Lets the badge be drawn first, and makes one write of replies that come together.
const SAVE_DELAY_MS = 100;

/** Reads what a subscriber has stored. It waits for the phone alone, never for billing. */
export async function restoreSubscriber(): Promise<void> {
  await restoreTier();
  if (isSubscriber()) await Promise.all([restoreChosenPlace(), unlockSavedPlaces()]);
}

function onStanding(standing: Standing, before: Standing): void {
  if (standing === 'subscriber') {
    void push.register();
    void unlockSavedPlaces().then(savePlace);
    return;
  }
  if (before === 'subscriber') void push.unregister();
  resetToGps(false);
  lockSavedPlaces();
  // Only on billing's word: a renewal that the phone has not heard of must find its places still there.
  if (standing === 'free') deleteSavedPlaces();
}

function saveAsRepliesCome(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = conditions.store.subscribe(() => {
    clearTimeout(timer);
    if (isSubscriber()) timer = setTimeout(savePlace, SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Keeps the paid features in step with the subscription, until the returned function is called. */
export function followTier(): () => void {
  const stops = [
    useTier.subscribe(({ standing }, before) => {
      if (standing !== before.standing) onStanding(standing, before.standing);
    }),
    // Timers stand still while a phone sleeps.
    useClock.subscribe(watchExpiry),
    useConnection.subscribe(({ isOnline }, before) => {
      if (isOnline && !before.isOnline) void checkEntitlement();
    }),
    saveAsRepliesCome(),
  ];
  void checkEntitlement();
  return () => stops.forEach((stop) => stop());
}
