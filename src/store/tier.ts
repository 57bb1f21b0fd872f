import { create } from 'zustand';

import { DAY_MS } from '../lib/time/span';
import { type Billing, type Entitlement, entitlementSchema, type PlanId } from '../services/billing/billing';
import { storedValue } from '../services/storedValue';
import { localBilling } from './checkout';
import { reportReadFailure, reportWriteFailure } from './failures';

export const billing: Billing = localBilling;

/**
 * `unknown`: no subscription on the phone, and billing not yet asked, so neither ads nor paid features show.
 * `locked`: run out or absent by the phone's own record, which billing has not confirmed.
 * `free`: billing says that there is none.
 */
export type Standing = 'unknown' | 'subscriber' | 'locked' | 'free';

export const useTier = create<{ standing: Standing; entitlement: Entitlement | null }>(() => ({
  standing: 'unknown',
  entitlement: null,
}));

export function isSubscriber(): boolean {
  return useTier.getState().standing === 'subscriber';
}

export function useIsSubscriber(): boolean {
  return useTier((state) => state.standing === 'subscriber');
}

const stored = storedValue('entitlement', 1, entitlementSchema);
let expiryTimer: ReturnType<typeof setTimeout> | undefined;
/** Counts the entitlements applied, so that a late answer from billing can be seen to be out of date. */
let revision = 0;

/** Reverts to free the moment that the entitlement runs out, with or without a connection. */
export function watchExpiry(): void {
  clearTimeout(expiryTimer);
  const { standing, entitlement } = useTier.getState();
  if (standing !== 'subscriber' || entitlement === null) return;
  const leftMs = entitlement.expiresAt - Date.now();
  if (leftMs > 0) {
    // setTimeout overflows past 24 days and fires at once, so a long wait is taken a day at a time.
    expiryTimer = setTimeout(watchExpiry, Math.min(leftMs, DAY_MS));
  } else {
    useTier.setState({ standing: 'locked' });
    void checkEntitlement();
  }
}

function applyEntitlement(entitlement: Entitlement | null): void {
  revision += 1;
  const isLive = entitlement !== null && entitlement.expiresAt > Date.now();
  useTier.setState({ entitlement, standing: isLive ? 'subscriber' : 'free' });
  watchExpiry();
  (isLive ? stored.write(entitlement) : stored.remove()).catch(reportWriteFailure);
}

/** Applies the entitlement stored on the phone, unless billing has answered meanwhile. */
export async function restoreTier(): Promise<void> {
  const askedAt = revision;
  const entitlement = await stored.read().catch(reportReadFailure);
  if (askedAt === revision && entitlement && entitlement.expiresAt > Date.now())
    useTier.setState({ entitlement, standing: 'subscriber' });
  watchExpiry();
}

/** Asks billing. If it cannot answer, the stored entitlement still applies. */
export async function checkEntitlement(): Promise<void> {
  const askedAt = revision;
  try {
    const entitlement = await billing.readEntitlement();
    // A purchase made meanwhile is newer than this answer.
    if (askedAt === revision) applyEntitlement(entitlement);
  } catch {
    // The stored entitlement may have been unreadable at start-up.
    const { standing, entitlement } = useTier.getState();
    if (standing !== 'free' && entitlement === null) await restoreTier();
    if (useTier.getState().standing === 'unknown') useTier.setState({ standing: 'locked' });
  }
}

/** False if the user canceled. */
export async function purchase(plan: PlanId): Promise<boolean> {
  const outcome = await billing.purchase(plan);
  if (outcome !== 'canceled') applyEntitlement(outcome);
  return outcome !== 'canceled';
}

/** False if there was nothing to restore. */
export async function restorePurchases(): Promise<boolean> {
  applyEntitlement(await billing.restore());
  return isSubscriber();
}
