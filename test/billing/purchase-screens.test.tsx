import { completePendingPayment } from '@baby-tracker/dev/app/billing/sandbox-billing-client';
import {
  DAY_MS,
  getEntitlementEndpoint,
  purchaseSubscriptionEndpoint,
  restoreSubscriptionEndpoint,
  SECOND_MS,
} from '@baby-tracker/domain';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ACTIVE_ENTITLEMENT, renderHelpline } from '../screens/fake-helpline';
import { Refusal } from '../screens/fake-server';
import { pressButton, pressControl, renderApp, runAndFlush } from '../screens/render-app';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a month';
const FINISHED_TRANSACTION = {
  purchase: { store: 'app_store', purchaseToken: 'token' },
  status: 'finished',
};

function querySubscribeButton() {
  return screen.queryByRole('button', { name: /^Subscribe/ });
}

describe('a purchase that does not complete', () => {
  test.each([
    ['declined', 'Your payment method was declined.'],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['pending', /^Your payment is pending/],
  ])('a %s payment shows its message and keeps the plans', async (nextPayment, message) => {
    const app = await renderHelpline();
    app.billing.setState({ nextPayment });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeEnabled();
  });

  test('a pending payment blocks a second purchase, even after a restart', async () => {
    const app = await renderHelpline();
    const requestPurchase = jest.spyOn(app.services.billingClient, 'requestPurchase');
    app.billing.setState({ nextPayment: 'pending' });
    await pressButton(SUBSCRIBE_LABEL);
    await app.relaunchApp();
    await pressControl('tab', 'Helpline');

    await pressButton(SUBSCRIBE_LABEL);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the server', new Error()],
    ['the store’s API', new Refusal(503, 'store_unavailable')],
  ])('a payment made while %s is unreachable blocks a second purchase', async (_name, error) => {
    const app = await renderHelpline();
    const requestPurchase = jest.spyOn(app.services.billingClient, 'requestPurchase');
    app.server.handleEndpoint(purchaseSubscriptionEndpoint, () => Promise.reject(error));
    await pressButton(SUBSCRIBE_LABEL);
    await pressButton('Start video call');

    await pressButton(SUBSCRIBE_LABEL);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('a refusal by the server shows its message and changes no state', async () => {
    const app = await renderHelpline();
    app.server.handleEndpoint(purchaseSubscriptionEndpoint, () =>
      Promise.reject(new Refusal(402, 'purchase_invalid', 'The server’s reason.')),
    );
    await pressButton('Start video call');

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent('The server’s reason.');
    expect(app.billing.getState().transaction.status).toBe('unfinished');
    expect(app.helpline.call).toBeNull();
  });

  test('a pending payment is verified when it completes on another tab', async () => {
    const app = await renderHelpline();
    app.billing.setState({ nextPayment: 'pending' });
    await pressButton(SUBSCRIBE_LABEL);
    await pressControl('tab', 'Today');

    await runAndFlush(() => completePendingPayment(app.billing));

    expect(app.helpline.entitlement.isActive).toBe(true);
  });

  test('a purchase that did not reach the server is reported as safe', async () => {
    const app = await renderHelpline();
    app.server.handleEndpoint(purchaseSubscriptionEndpoint, () => Promise.reject(new Error()));

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen();
  });

  test('a purchase that did not reach the server is verified at the next launch', async () => {
    const app = await renderHelpline();
    app.server.handleEndpoint(purchaseSubscriptionEndpoint, () => Promise.reject(new Error()));
    await pressButton(SUBSCRIBE_LABEL);
    app.server.handleEndpoint(purchaseSubscriptionEndpoint, () => ACTIVE_ENTITLEMENT);

    await app.relaunchApp();

    expect(app.billing.getState().transaction.status).toBe('finished');
  });

  test('prices that failed to load can be loaded again', async () => {
    const app = await renderHelpline(
      {},
      { prepareFakes: ({ billing }) => billing.setState({ isStoreDown: true }) },
    );
    app.billing.setState({ isStoreDown: false });

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });
});

describe('restore', () => {
  test('grants the subscription of the store account', async () => {
    const app = await renderHelpline();
    app.billing.setState({ transaction: FINISHED_TRANSACTION });

    await pressButton('Restore purchase');

    expect(screen.getByText(/^You’re subscribed/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeNull();
  });

  test('says when there is nothing to restore', async () => {
    await renderHelpline();

    await pressButton('Restore purchase');

    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  test('shows the refusal of a purchase that another account holds', async () => {
    const app = await renderHelpline();
    app.server.handleEndpoint(restoreSubscriptionEndpoint, () =>
      Promise.reject(new Refusal(409, 'purchase_in_use', 'It belongs to another account.')),
    );

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent('It belongs to another account.');
  });
});

describe('the cached entitlement', () => {
  test('applies after the server has been silent for 10 s', async () => {
    const app = await renderHelpline({ entitlement: ACTIVE_ENTITLEMENT });
    app.server.handleEndpoint(getEntitlementEndpoint, () => new Promise(() => undefined));
    await app.relaunchApp();
    await pressControl('tab', 'Helpline');
    await act(() => jest.advanceTimersByTimeAsync(8 * SECOND_MS));
    expect(screen.getByText('Checking your subscription…')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

    expect(screen.getByRole('button', { name: 'Start video call' })).toBeEnabled();
    expect(querySubscribeButton()).toBeNull();
  });

  test('holds offline before its expiry', async () => {
    const app = await renderHelpline({ entitlement: ACTIVE_ENTITLEMENT });
    await app.setAirplaneMode(true);
    await app.relaunchApp();

    await pressControl('tab', 'Helpline');

    expect(screen.getByText(/^You’re offline. You can call/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeNull();
  });

  test('does not hold offline after its expiry', async () => {
    const app = await renderHelpline({ entitlement: ACTIVE_ENTITLEMENT });
    await app.setAirplaneMode(true);
    await app.advanceClock(31 * DAY_MS);
    await app.relaunchApp();

    await pressControl('tab', 'Helpline');

    expect(screen.getByText(/can’t check whether your subscription has renewed/)).toBeOnTheScreen();
    expect(querySubscribeButton()).toBeDisabled();
  });

  test('is replaced by a renewal when it expires while the app is open', async () => {
    const app = await renderHelpline({ entitlement: ACTIVE_ENTITLEMENT });
    app.helpline.entitlement = {
      ...ACTIVE_ENTITLEMENT,
      expiresAt: ACTIVE_ENTITLEMENT.expiresAt + 30 * DAY_MS,
    };

    await app.advanceClock(31 * DAY_MS);

    expect(screen.getByText(/^We’re here/)).toBeOnTheScreen();
  });
});

test('Settings links to the store that bills the subscription', async () => {
  await renderHelpline({ entitlement: { ...ACTIVE_ENTITLEMENT, store: 'google_play' } });
  await pressControl('tab', 'Today');
  await pressButton('Settings');

  await pressControl('link', /^Manage subscription/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

test.each([
  ['Terms', 'Your subscription'],
  ['Privacy', 'What we store'],
])('%s opens when signed out', async (linkLabel, heading) => {
  await renderApp({ isSignedIn: false });

  await pressButton(linkLabel);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
