import * as v from 'valibot';

/** A plan has no price, because the store states it in the buyer's currency. */
export const planSchema = v.object({
  productId: v.string(),
  title: v.string(),
  monthCount: v.number(),
});
export type Plan = v.InferOutput<typeof planSchema>;

/** The products that grant the entitlement. Each has the same `productId` in both stores. */
export const HELPLINE_PLANS: Plan[] = [
  { productId: 'helpline_monthly', title: 'Monthly', monthCount: 1 },
  { productId: 'helpline_quarterly', title: '3 months', monthCount: 3 },
];

export function findPlan(productId: string): Plan | null {
  return HELPLINE_PLANS.find((plan) => plan.productId === productId) ?? null;
}
