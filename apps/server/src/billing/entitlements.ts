import {
  HOUR_MS,
  isEntitlementActive,
  NO_ENTITLEMENT,
  type Entitlement,
} from '@baby-tracker/domain';
import { and, desc, eq } from 'drizzle-orm';

import type { ServerContext } from '../server-context';
import { catchStoreFailure } from './store-request';
import { entitlements } from './tables';

/** An inactive subscription can become active again, as when a failed payment is retried. */
const INACTIVE_REFRESH_INTERVAL_MS = HOUR_MS;

type EntitlementRow = typeof entitlements.$inferSelect;

function listRows({ database }: ServerContext, accountId: string): Promise<EntitlementRow[]> {
  return database
    .select()
    .from(entitlements)
    .where(and(eq(entitlements.accountId, accountId), eq(entitlements.isReplaced, false)))
    .orderBy(desc(entitlements.expiresAt));
}

/** Leaves `row` as it is if its store is unavailable or not configured. */
async function refreshRow(context: ServerContext, row: EntitlementRow): Promise<void> {
  const verification = await catchStoreFailure(
    context.logger,
    context.purchaseVerifiers[row.store].getSubscription(row.purchaseId),
  );
  if (verification.status === 'unavailable' || verification.status === 'not_configured') {
    return;
  }
  const { productId, isActive, willRenew, expiresAt } =
    verification.status === 'verified'
      ? verification.subscription
      : { ...row, isActive: false, willRenew: false };
  await context.database
    .update(entitlements)
    .set({ productId, isActive, willRenew, expiresAt, verifiedAt: context.clock.getNow() })
    .where(and(eq(entitlements.store, row.store), eq(entitlements.purchaseId, row.purchaseId)));
  if (isActive !== row.isActive || expiresAt !== row.expiresAt) {
    await context.socketHub.sendToAccounts([row.accountId], { type: 'entitlement_changed' });
  }
}

function isRefreshDue(row: EntitlementRow, now: number): boolean {
  return now >= (row.isActive ? row.expiresAt : row.verifiedAt + INACTIVE_REFRESH_INTERVAL_MS);
}

/** Sends no store request. */
export async function getStoredEntitlement(
  context: ServerContext,
  accountId: string,
): Promise<Entitlement> {
  const rows = await listRows(context, accountId);
  const activeRow = rows.find((candidate) =>
    isEntitlementActive(candidate, context.clock.getNow()),
  );
  const row = activeRow ?? rows[0];
  if (row === undefined) {
    return NO_ENTITLEMENT;
  }
  const { productId, store, expiresAt, willRenew } = row;
  return { isActive: row === activeRow, productId, store, expiresAt, willRenew };
}

/** Queries the stores for purchases that have reached their expiry, so a renewal takes effect. */
export async function getEntitlement(
  context: ServerContext,
  accountId: string,
): Promise<Entitlement> {
  const rows = await listRows(context, accountId);
  const dueRows = rows.filter((row) => isRefreshDue(row, context.clock.getNow()));
  await Promise.all(dueRows.map((row) => refreshRow(context, row)));
  return getStoredEntitlement(context, accountId);
}

/** Queries the stores for every purchase of the account, so a refund takes effect too. */
export async function refreshEntitlement(
  context: ServerContext,
  accountId: string,
): Promise<Entitlement> {
  const rows = await listRows(context, accountId);
  await Promise.all(rows.map((row) => refreshRow(context, row)));
  return getStoredEntitlement(context, accountId);
}
