import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { startMockServer, verifyJwt } from './mock-server';

const PACKAGE_NAME = 'com.example.tracker';
const CLIENT_EMAIL = 'service-account@example.com';
const TOKENS_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens`;

/** Google's OAuth 2.0 token endpoint for service accounts, and `purchases.subscriptionsv2.get`. */
export async function startGooglePlayMock() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptionsByPath = new Map();

  const tokenUrl = await startMockServer((_request, body) => {
    const form = new URLSearchParams(body);
    const jwt = verifyJwt(form.get('assertion'), publicKey);
    const isValidGrant =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.header.alg === 'RS256' &&
      jwt.claims.iss === CLIENT_EMAIL &&
      jwt.claims.aud === tokenUrl &&
      jwt.claims.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      jwt.claims.exp - jwt.claims.iat <= 3600;
    return isValidGrant
      ? { status: 200, body: { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 } }
      : { status: 400, body: { error: 'invalid_grant' } };
  });

  const apiUrl = await startMockServer((request) => {
    if (request.headers.authorization !== `Bearer ${accessToken}`) {
      return { status: 401 };
    }
    const state = subscriptionsByPath.get(request.url);
    if (state === undefined) {
      return { status: 400 };
    }
    return state.isUnavailable ? { status: 503 } : { status: 200, body: state.resource };
  });

  function addSubscription({ accountId, productId, expiresAt, isTestPurchase = false }) {
    const purchaseToken = randomUUID();
    const lineItem = {
      productId,
      expiryTime: new Date(expiresAt).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: true },
    };
    const resource = {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [lineItem],
      externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
      testPurchase: isTestPurchase ? {} : undefined,
    };
    const state = { resource, isUnavailable: false };
    subscriptionsByPath.set(`${TOKENS_PATH}/${purchaseToken}`, state);
    return {
      state,
      purchase: { store: 'google_play', purchaseToken },
      setExpiry: (time: number) => {
        lineItem.expiryTime = new Date(time).toISOString();
      },
      refundPurchase: () => {
        resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
      },
    };
  }

  const environment = {
    GOOGLE_PLAY_API_URL: apiUrl,
    GOOGLE_PLAY_TOKEN_URL: tokenUrl,
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return { environment, addSubscription };
}
