import { generateKeyPairSync } from 'node:crypto';

import { startMockServer, verifyJwt } from './mock-server';

const BUNDLE_ID = 'com.example.tracker';
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY';

export const APP_STORE_STATUSES = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

export function encodeJws(payload: object) {
  const parts = [JSON.stringify({ alg: 'ES256' }), JSON.stringify(payload), 'signature'];
  return parts.map((part) => Buffer.from(part).toString('base64url')).join('.');
}

/** "Get All Subscription Statuses" of the App Store Server API, in both of its environments. */
export async function startAppStoreMock() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionsByPath = new Map();

  function isAuthorized(authorization = '') {
    const jwt = verifyJwt(authorization.replace('Bearer ', ''), publicKey);
    return (
      jwt?.header.alg === 'ES256' &&
      jwt.header.kid === KEY_ID &&
      jwt.claims.iss === ISSUER_ID &&
      jwt.claims.aud === 'appstoreconnect-v1' &&
      jwt.claims.bid === BUNDLE_ID &&
      jwt.claims.exp - jwt.claims.iat <= 3600
    );
  }

  function startEnvironment(environment: string) {
    return startMockServer((request) => {
      if (!isAuthorized(request.headers.authorization)) {
        return { status: 401 };
      }
      const state = subscriptionsByPath.get(request.url);
      if (state?.environment !== environment) {
        return { status: 404, body: { errorCode: 4040010 } };
      }
      if (state.isUnavailable) {
        return { status: 500, body: { errorCode: 5000001 } };
      }
      const lastTransaction = {
        originalTransactionId: state.transaction.originalTransactionId,
        status: state.status,
        signedTransactionInfo: encodeJws(state.transaction),
        signedRenewalInfo: encodeJws(state.renewal),
      };
      const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }];
      return { status: 200, body: { environment, bundleId: BUNDLE_ID, data } };
    });
  }

  function addSubscription({ accountId, productId, expiresAt, isTestPurchase = false }) {
    const originalTransactionId = String(2_000_000_000 + subscriptionsByPath.size);
    const transaction = {
      originalTransactionId,
      productId,
      appAccountToken: accountId,
      expiresDate: expiresAt,
    };
    const state = {
      environment: isTestPurchase ? 'Sandbox' : 'Production',
      status: APP_STORE_STATUSES.active,
      transaction,
      renewal: { autoRenewStatus: 1 },
      isUnavailable: false,
    };
    subscriptionsByPath.set(`/inApps/v1/subscriptions/${originalTransactionId}`, state);
    return {
      state,
      purchase: { store: 'app_store', purchaseToken: encodeJws(transaction) },
      setExpiry: (time: number) => {
        transaction.expiresDate = time;
      },
      refundPurchase: () => {
        state.status = APP_STORE_STATUSES.revoked;
      },
    };
  }

  const environment = {
    APP_STORE_API_URL: await startEnvironment('Production'),
    APP_STORE_SANDBOX_API_URL: await startEnvironment('Sandbox'),
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return { environment, addSubscription };
}
