import {
  findPlan,
  idSchema,
  isEntitlementActive,
  type Purchase,
  type Store,
} from '@baby-tracker/domain';
import { and, eq } from 'drizzle-orm';
import * as v from 'valibot';

import { profiles } from '../accounts/tables';
import type { ServerContext } from '../server-context';
import type { StoreSubscription, Verification } from './purchase-verifier';
import { catchStoreFailure } from './store-request';
import { entitlements } from './tables';

export type PurchaseRefusal = Exclude<Verification['status'], 'verified'> | 'inactive' | 'in_use';
type Redemption = 'granted' | PurchaseRefusal;

async function isExistingAccount(
  { database }: ServerContext,
  accountId: string | null,
): Promise<boolean> {
  return (
    v.is(idSchema, accountId) && (await database.$count(profiles, eq(profiles.id, accountId))) > 0
  );
}

/** A purchase belongs to its buyer's account or, if that does not exist, to its first claimant. */
async function bindSubscription(
  context: ServerContext,
  accountId: string,
  { buyerAccountId, replacedPurchaseId, ...subscription }: StoreSubscription & { store: Store },
): Promise<Redemption> {
  const isBuyer = buyerAccountId === accountId;
  if (!isBuyer && (await isExistingAccount(context, buyerAccountId))) {
    return 'in_use';
  }
  const values = { ...subscription, accountId, verifiedAt: context.clock.getNow() };
  return context.database.transaction(async (transaction) => {
    const [row] = await transaction
      .insert(entitlements)
      .values(values)
      .onConflictDoUpdate({
        target: [entitlements.store, entitlements.purchaseId],
        set: values,
        // The App Store keeps the purchase ID when a customer resubscribes from a new account.
        setWhere: isBuyer ? undefined : eq(entitlements.accountId, accountId),
      })
      .returning();
    if (row === undefined) {
      return 'in_use';
    }
    if (replacedPurchaseId !== null) {
      await transaction
        .update(entitlements)
        .set({ isReplaced: true })
        .where(
          and(eq(entitlements.store, row.store), eq(entitlements.purchaseId, replacedPurchaseId)),
        );
    }
    return row.isReplaced ? 'inactive' : 'granted';
  });
}

/** Grants the entitlement to `accountId` if the store confirms the purchase. Idempotent. */
export async function redeemPurchase(
  context: ServerContext,
  accountId: string,
  { store, purchaseToken }: Purchase,
): Promise<Redemption> {
  const verification = await catchStoreFailure(
    context.logger,
    context.purchaseVerifiers[store].verifyPurchase(purchaseToken),
  );
  if (verification.status !== 'verified') {
    return verification.status;
  }
  const { subscription } = verification;
  if (findPlan(subscription.productId) === null) {
    return 'invalid';
  }
  if (!isEntitlementActive(subscription, context.clock.getNow())) {
    return 'inactive';
  }
  const redemption = await bindSubscription(context, accountId, { ...subscription, store });
  if (redemption === 'granted') {
    await context.socketHub.sendToAccounts([accountId], { type: 'entitlement_changed' });
  }
  return redemption;
}
