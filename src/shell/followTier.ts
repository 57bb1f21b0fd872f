import { push } from '../services/push/push';
import { resetToGps, restoreChosenPlace } from '../store/chosenPlace';
import { useClock } from '../store/clock';
import { useConnection } from '../store/connection';
import { checkEntitlement, isSubscriber, restoreTier, useTier, watchExpiry } from '../store/tier';

/** Reads what a subscriber has stored. It waits for the phone alone, never for billing. */
export async function restoreSubscriber(): Promise<void> {
  await restoreTier();
  if (isSubscriber()) await restoreChosenPlace();
}

/** Keeps the paid features in step with the subscription, until the returned function is called. */
export function followTier(): () => void {
  const stops = [
    useTier.subscribe(({ standing }, before) => {
      if (standing === before.standing) return;
      if (standing === 'subscriber') void push.register();
      else resetToGps(false);
      if (before.standing === 'subscriber') void push.unregister();
    }),
    // Timers stand still while a phone sleeps.
    useClock.subscribe(watchExpiry),
    useConnection.subscribe(({ isOnline }, before) => {
      if (isOnline && !before.isOnline) void checkEntitlement();
    }),
  ];
  void checkEntitlement();
  return () => stops.forEach((stop) => stop());
}
