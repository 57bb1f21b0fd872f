import { push } from '../services/push/push';
import { resetToGps, restoreChosenPlace } from '../store/chosenPlace';
import { conditions } from '../store/conditions';
import { deleteSavedPlaces, keepSnapshotsSaved, unlockSavedPlaces } from '../store/savedPlaces';
import { checkEntitlement, isSubscriber, restoreTier, type Standing, useTier, watchExpiry } from '../store/tier';

async function unlockPaidData(): Promise<void> {
  await Promise.all([restoreChosenPlace(), unlockSavedPlaces()]);
}

/** Reads what a subscriber has stored. It never waits for billing. */
export async function restoreSubscriber(): Promise<void> {
  await restoreTier();
  if (isSubscriber()) await unlockPaidData();
}

function onStanding(standing: Standing, before: Standing): void {
  if (standing === 'subscriber') {
    void push.register();
    void unlockPaidData();
    return;
  }
  if (before === 'subscriber') void push.unregister();
  conditions.setSnapshots(null);
  // A start-up that could not reach billing, or read its record, deletes nothing.
  if (before === 'subscriber' || standing === 'free') resetToGps(false);
  // Only once billing confirms it, since the subscription may have been renewed while the phone was offline.
  if (standing === 'free') deleteSavedPlaces();
}

/** Keeps the paid features in step with the subscription, until the returned function is called. */
export function followTier(): () => void {
  const stops = [
    useTier.subscribe(({ standing }, before) => {
      if (standing !== before.standing) onStanding(standing, before.standing);
    }),
    conditions.store.subscribe(({ now, isOnline }, before) => {
      // Timers pause while a phone sleeps, so the expiry is also checked whenever the clock moves on.
      if (now !== before.now) watchExpiry();
      if (isOnline && !before.isOnline) void checkEntitlement();
    }),
    keepSnapshotsSaved(),
  ];
  void checkEntitlement();
  return () => stops.forEach((stop) => stop());
}
