import type { Config } from '../config';
import type { Clock } from '../server-context';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier';

const UNCONFIGURED_VERIFIER: PurchaseVerifier = {
  verifyPurchase: () => Promise.resolve({ status: 'not_configured' }),
  getSubscription: () => Promise.resolve({ status: 'not_configured' }),
};

function configureAppStore(config: Config, clock: Clock): PurchaseVerifier {
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKey,
  } = config;
  if (!bundleId || !issuerId || !keyId || !privateKey) {
    return UNCONFIGURED_VERIFIER;
  }
  const apiUrls = config.ACCEPT_TEST_PURCHASES
    ? [config.APP_STORE_API_URL, config.APP_STORE_SANDBOX_API_URL]
    : [config.APP_STORE_API_URL];
  return createAppStoreVerifier({ apiUrls, bundleId, issuerId, keyId, privateKey }, clock);
}

function configureGooglePlay(config: Config, clock: Clock): PurchaseVerifier {
  const {
    GOOGLE_PLAY_API_URL: apiUrl,
    GOOGLE_PLAY_TOKEN_URL: tokenUrl,
    GOOGLE_PLAY_PACKAGE_NAME: packageName,
    GOOGLE_PLAY_CLIENT_EMAIL: clientEmail,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey,
    ACCEPT_TEST_PURCHASES: acceptsTestPurchases,
  } = config;
  if (!packageName || !clientEmail || !privateKey) {
    return UNCONFIGURED_VERIFIER;
  }
  return createGooglePlayVerifier(
    { apiUrl, tokenUrl, packageName, clientEmail, privateKey, acceptsTestPurchases },
    clock,
  );
}

/** A store without credentials in `config` refuses every purchase. */
export function createStoreVerifiers(config: Config, clock: Clock): PurchaseVerifiers {
  return {
    app_store: configureAppStore(config, clock),
    google_play: configureGooglePlay(config, clock),
  };
}
