import * as v from 'valibot';

const planIdSchema = v.picklist(['monthly', 'annual']);
export type PlanId = v.InferOutput<typeof planIdSchema>;

export type Plan = { id: PlanId; price: string; trialDays: number };

export const entitlementSchema = v.object({
  plan: planIdSchema,
  trialEndsAt: v.nullable(v.number()),
  expiresAt: v.number(),
  checkedAt: v.number(),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** The app stores' billing goes behind this. Every call rejects when the store cannot answer. */
export type Billing = {
  /** True while no money changes hands, which the Paywall must say. */
  isLocal: boolean;
  loadPlans: () => Promise<Plan[]>;
  purchase: (plan: PlanId) => Promise<Entitlement | 'canceled'>;
  /** This and `readEntitlement` give null when the store confirms that there is no subscription. */
  restore: () => Promise<Entitlement | null>;
  readEntitlement: () => Promise<Entitlement | null>;
};
