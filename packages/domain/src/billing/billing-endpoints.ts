import * as v from 'valibot';

import { emptySchema, type Endpoint } from '../api';
import { entitlementSchema, STORES } from './entitlement';
import { planSchema } from './plans';

const MAX_PURCHASE_TOKEN_LENGTH = 12_000;
export const MAX_RESTORED_PURCHASE_COUNT = 10;

const purchaseSchema = v.object({
  store: v.picklist(STORES),
  /** The signed transaction (a JWS) from the App Store, or the purchase token from Google Play. */
  purchaseToken: v.pipe(
    v.string(),
    v.maxLength(MAX_PURCHASE_TOKEN_LENGTH),
    v.regex(/^[!-~]+$/, 'Expected printable ASCII characters'),
  ),
});
export type Purchase = v.InferOutput<typeof purchaseSchema>;

export const listPlansEndpoint = {
  method: 'GET',
  path: '/plans',
  access: 'parent',
  request: emptySchema,
  response: v.object({ plans: v.array(planSchema) }),
} satisfies Endpoint;

/** Idempotent. A success always carries an active entitlement, and a refusal changes nothing. */
export const purchaseSubscriptionEndpoint = {
  method: 'POST',
  path: '/subscriptions/purchase',
  access: 'parent',
  request: purchaseSchema,
  response: entitlementSchema,
} satisfies Endpoint;

/** An inactive entitlement in the response means that there was nothing to restore. */
export const restoreSubscriptionEndpoint = {
  method: 'POST',
  path: '/subscriptions/restore',
  access: 'parent',
  request: v.object({
    purchases: v.pipe(v.array(purchaseSchema), v.maxLength(MAX_RESTORED_PURCHASE_COUNT)),
  }),
  response: entitlementSchema,
} satisfies Endpoint;

export const getEntitlementEndpoint = {
  method: 'GET',
  path: '/entitlement',
  access: 'parent',
  request: emptySchema,
  response: entitlementSchema,
} satisfies Endpoint;
