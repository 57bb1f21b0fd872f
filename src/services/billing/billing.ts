import * as v from 'valibot';

const PlanIdSchema = v.picklist(['monthly', 'annual']);
export type PlanId = v.InferOutput<typeof PlanIdSchema>;

export type Plan = { id: PlanId; price: string; trialDays: number };

export const EntitlementSchema = v.object({
  plan: PlanIdSchema,
  trialEndsAt: v.nullable(v.number()),
  expiresAt: v.number(),
  checkedAt: v.number(),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

/** The app stores' billing goes behind this. Every call rejects when the store cannot answer. */
export type Billing = {
  /** True while no money changes hands, which the Paywall must say. */
  isLocal: boolean;
  loadPlans: () => Promise<Plan[]>;
  purchase: (plan: PlanId) => Promise<Entitlement | 'cancelled'>;
  /** Null, here and below, is the store's word that there is no subscription. */
  restore: () => Promise<Entitlement | null>;
  readEntitlement: () => Promise<Entitlement | null>;
};
