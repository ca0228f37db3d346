import type { KeyObject } from 'node:crypto';

import { MINUTE_MS } from '@baby-tracker/domain';
import { SignJWT } from 'jose';
import * as v from 'valibot';

import type { Clock } from '../server-context';
import type { PurchaseVerifier, StoreSubscription, Verification } from './purchase-verifier';
import { parseStoreResponse, STORE_TIMEOUT_MS } from './store-request';

const API_TOKEN_LIFETIME_MS = 5 * MINUTE_MS;
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
const UNKNOWN_TRANSACTION_STATUS_CODES = [400, 404];

interface AppStoreSettings {
  /** Queried in order, until one returns the transaction. */
  apiUrls: string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Decodes without checking the signature. Only what Apple's API returns over TLS grants access. */
const jwsPayloadSchema = v.pipe(
  v.string(),
  v.transform((jws) => Buffer.from(jws.split('.')[1] ?? '', 'base64url').toString()),
  v.parseJson(),
);

const signedTransactionSchema = v.pipe(
  jwsPayloadSchema,
  v.object({
    originalTransactionId: v.pipe(v.string(), v.digits()),
    productId: v.string(),
    expiresDate: v.number(),
    revocationDate: v.optional(v.number()),
    appAccountToken: v.optional(v.pipe(v.string(), v.toLowerCase())),
  }),
);

const lastTransactionSchema = v.object({
  status: v.number(),
  signedTransactionInfo: signedTransactionSchema,
  signedRenewalInfo: v.pipe(
    jwsPayloadSchema,
    v.object({ autoRenewStatus: v.number(), gracePeriodExpiresDate: v.optional(v.number()) }),
  ),
});

const statusResponseSchema = v.object({
  data: v.array(v.object({ lastTransactions: v.array(lastTransactionSchema) })),
});

function convertTransaction({
  status,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: v.InferOutput<typeof lastTransactionSchema>): StoreSubscription {
  const isInGracePeriod = status === GRACE_PERIOD_STATUS;
  const gracePeriodEnd = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    purchaseId: transaction.originalTransactionId,
    productId: transaction.productId,
    buyerAccountId: transaction.appAccountToken ?? null,
    replacedPurchaseId: null,
    isActive:
      (status === ACTIVE_STATUS || isInGracePeriod) && transaction.revocationDate === undefined,
    expiresAt: gracePeriodEnd ?? transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === 1,
  };
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreVerifier(settings: AppStoreSettings, clock: Clock): PurchaseVerifier {
  function signApiToken(): Promise<string> {
    const now = clock.getNow();
    return new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + API_TOKEN_LIFETIME_MS))
      .sign(settings.privateKey);
  }

  async function getSubscription(purchaseId: string): Promise<Verification> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const headers = { authorization: `Bearer ${await signApiToken()}` };
    for (const apiUrl of settings.apiUrls) {
      const url = new URL(`/inApps/v1/subscriptions/${purchaseId}`, apiUrl);
      const response = await fetch(url, { headers, signal });
      if (UNKNOWN_TRANSACTION_STATUS_CODES.includes(response.status)) {
        continue;
      }
      const { data } = await parseStoreResponse(statusResponseSchema, response);
      const subscription = data
        .flatMap((group) => group.lastTransactions.map(convertTransaction))
        .find((candidate) => candidate.purchaseId === purchaseId);
      if (subscription !== undefined) {
        return { status: 'verified', subscription };
      }
    }
    return { status: 'invalid' };
  }

  async function verifyPurchase(purchaseToken: string): Promise<Verification> {
    const claim = v.safeParse(signedTransactionSchema, purchaseToken);
    if (!claim.success) {
      return { status: 'invalid' };
    }
    const { originalTransactionId, appAccountToken = null } = claim.output;
    const verification = await getSubscription(originalTransactionId);
    // A transaction ID can be guessed, so the caller must also know the buyer's random account ID.
    if (
      verification.status === 'verified' &&
      verification.subscription.buyerAccountId !== appAccountToken
    ) {
      return { status: 'invalid' };
    }
    return verification;
  }

  return { verifyPurchase, getSubscription };
}
