import type { KeyObject } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@baby-tracker/domain';
import { SignJWT } from 'jose';
import * as v from 'valibot';

import type { Clock } from '../server-context';
import type { PurchaseVerifier, Verification } from './purchase-verifier';
import { parseStoreResponse, STORE_TIMEOUT_MS } from './store-request';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_MS = 5 * MINUTE_MS;
const TOKEN_RENEWAL_MARGIN_MS = MINUTE_MS;
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

/** A cancelled subscription stops renewing, and keeps its access until it expires. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface GooglePlaySettings {
  apiUrl: string;
  tokenUrl: string;
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  acceptsTestPurchases: boolean;
}

const tokenResponseSchema = v.object({ access_token: v.string(), expires_in: v.number() });

const subscriptionPurchaseSchema = v.object({
  subscriptionState: v.string(),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.integer())),
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
    }),
  ),
  linkedPurchaseToken: v.optional(v.string()),
  externalAccountIdentifiers: v.optional(
    v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }),
  ),
  testPurchase: v.optional(v.object({})),
});

function convertPurchase(
  purchaseToken: string,
  purchase: v.InferOutput<typeof subscriptionPurchaseSchema>,
): Verification {
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    return { status: 'pending' };
  }
  // A deferred change of plan lists both plans. The current one has the later expiry.
  const [lineItem] = purchase.lineItems.toSorted(
    (first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0),
  );
  if (lineItem?.expiryTime === undefined) {
    return { status: 'invalid' };
  }
  return {
    status: 'verified',
    subscription: {
      purchaseId: purchaseToken,
      productId: lineItem.productId,
      buyerAccountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
      isActive: ACTIVE_STATES.includes(purchase.subscriptionState),
      expiresAt: lineItem.expiryTime,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    },
  };
}

/** Uses `purchases.subscriptionsv2.get` of the Google Play Developer API, as a service account. */
export function createGooglePlayVerifier(
  settings: GooglePlaySettings,
  clock: Clock,
): PurchaseVerifier {
  let cachedToken: { accessToken: string; expiresAt: number } | null = null;

  async function getAccessToken(signal: AbortSignal): Promise<string> {
    const now = clock.getNow();
    if (cachedToken !== null && now < cachedToken.expiresAt - TOKEN_RENEWAL_MARGIN_MS) {
      return cachedToken.accessToken;
    }
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.clientEmail)
      .setAudience(settings.tokenUrl)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + ASSERTION_LIFETIME_MS))
      .sign(settings.privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = await fetch(settings.tokenUrl, { method: 'POST', body, signal });
    const token = await parseStoreResponse(tokenResponseSchema, response);
    cachedToken = {
      accessToken: token.access_token,
      expiresAt: now + token.expires_in * SECOND_MS,
    };
    return cachedToken.accessToken;
  }

  async function verifyToken(purchaseToken: string): Promise<Verification> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const headers = { authorization: `Bearer ${await getAccessToken(signal)}` };
    const url = new URL(
      `/androidpublisher/v3/applications/${settings.packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      settings.apiUrl,
    );
    const response = await fetch(url, { headers, signal });
    if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) {
      return { status: 'invalid' };
    }
    if (response.status === 401) {
      cachedToken = null;
    }
    const purchase = await parseStoreResponse(subscriptionPurchaseSchema, response);
    if (purchase.testPurchase !== undefined && !settings.acceptsTestPurchases) {
      return { status: 'invalid' };
    }
    return convertPurchase(purchaseToken, purchase);
  }

  return { verifyPurchase: verifyToken, getSubscription: verifyToken };
}
