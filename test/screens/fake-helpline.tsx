import {
  DAY_MS,
  getCallEndpoint,
  getEntitlementEndpoint,
  getHelplineEndpoint,
  HELPLINE_PLANS,
  leaveCallEndpoint,
  listCallHistoryEndpoint,
  listPlansEndpoint,
  NO_ENTITLEMENT,
  purchaseSubscriptionEndpoint,
  rateCallEndpoint,
  requestCallEndpoint,
  restoreSubscriptionEndpoint,
  type Call,
} from '@baby-tracker/domain';

import { buildCall } from './build-call';
import { pressControl, renderApp, runAndFlush } from './render-app';
import { TEST_NOW } from '../support/build-entries';

export const ACTIVE_ENTITLEMENT = {
  isActive: true,
  productId: 'helpline_monthly',
  store: 'app_store',
  expiresAt: TEST_NOW + 30 * DAY_MS,
  willRenew: true,
};

function handleHelplineEndpoints({ handleEndpoint }, state) {
  function grantEntitlement() {
    state.entitlement = ACTIVE_ENTITLEMENT;
    return state.entitlement;
  }

  handleEndpoint(listPlansEndpoint, () => ({ plans: HELPLINE_PLANS }));
  handleEndpoint(getEntitlementEndpoint, () => state.entitlement);
  handleEndpoint(purchaseSubscriptionEndpoint, grantEntitlement);
  handleEndpoint(restoreSubscriptionEndpoint, ({ purchases }) =>
    purchases.length > 0 ? grantEntitlement() : state.entitlement,
  );
  handleEndpoint(getHelplineEndpoint, () => ({
    isConsultantOnline: state.isConsultantOnline,
    latestCall: state.call,
    serverTime: TEST_NOW,
  }));
  handleEndpoint(requestCallEndpoint, (request) => {
    state.call = buildCall(request);
    return state.call;
  });
  handleEndpoint(getCallEndpoint, () => state.call);
  handleEndpoint(leaveCallEndpoint, () =>
    Object.assign(state.call, {
      status: 'cancelled',
      statusReason: 'parent_left',
      endedAt: TEST_NOW,
    }),
  );
  handleEndpoint(rateCallEndpoint, ({ rating }) => Object.assign(state.call, { rating }));
  handleEndpoint(listCallHistoryEndpoint, () => ({
    calls: state.call?.status === 'ended' ? [state.call] : [],
    nextCursor: null,
  }));
}

/** Opens the Helpline tab. `helpline` is the fake server's state, which a test reads and changes. */
export async function renderHelpline(initialState = {}, appOptions = {}) {
  const helpline = {
    entitlement: NO_ENTITLEMENT,
    isConsultantOnline: true,
    call: null,
    ...initialState,
  };
  const app = await renderApp({
    ...appOptions,
    prepareFakes(fakes) {
      handleHelplineEndpoints(fakes.server, helpline);
      appOptions.prepareFakes?.(fakes);
    },
  });
  await pressControl('tab', 'Helpline');
  return {
    ...app,
    helpline,
    /** Changes the latest call on the server, and announces that on the socket. */
    updateCall(changes: Partial<Call>) {
      Object.assign(helpline.call, changes);
      return runAndFlush(() => app.server.sendMessage({ type: 'helpline_changed' }));
    },
    async relaunchApp() {
      app.killApp();
      await app.launchApp();
    },
  };
}
