import * as v from 'valibot';

import { timestampSchema } from '../records';

export const STORES = ['app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

/** Access to the Helpline. The nullable fields are null for an account that never subscribed. */
export const entitlementSchema = v.object({
  isActive: v.boolean(),
  productId: v.nullable(v.string()),
  store: v.nullable(v.picklist(STORES)),
  expiresAt: v.nullable(timestampSchema),
  willRenew: v.boolean(),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  isActive: false,
  productId: null,
  store: null,
  expiresAt: null,
  willRenew: false,
};

/** A stored or cached entitlement holds only until its `expiresAt`. */
export function isEntitlementActive(
  { isActive, expiresAt }: Pick<Entitlement, 'isActive' | 'expiresAt'>,
  now: number,
): boolean {
  return isActive && expiresAt !== null && expiresAt > now;
}
