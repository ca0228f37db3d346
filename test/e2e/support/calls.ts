import { DEV_CONSULTANT } from '@baby-tracker/dev/dev-accounts';
import { createSandboxPurchase } from '@baby-tracker/dev/sandbox-purchase';
import { purchaseSubscriptionEndpoint, requestCallEndpoint } from '@baby-tracker/domain';

import { createParent } from './accounts';
import { expect } from './fixtures';
import type { Phone } from './phone';
import { createUniqueEmail, type TestAccount, type TestServer } from '../../support/test-server';

const MIN_FRAME_COUNT = 2;

export function createConsultant(server: TestServer, displayName = DEV_CONSULTANT.displayName) {
  return server.createAccount({ role: 'consultant', displayName });
}

export async function createSubscriber(server: TestServer, purchaseOverrides = {}) {
  const account = await createParent(server, { email: createUniqueEmail() });
  const purchase = createSandboxPurchase({
    outcome: 'renewing',
    productId: 'helpline_monthly',
    accountId: account.id,
    purchasedAt: server.clock.getNow(),
    ...purchaseOverrides,
  });
  await server.sendRequest(account, purchaseSubscriptionEndpoint, purchase);
  return account;
}

/** Returns the ID of the waiting request. */
export async function requestCall(server: TestServer, account: TestAccount, request = {}) {
  const { body } = await server.sendRequest(account, requestCallEndpoint, {
    topic: 'latch_pain',
    ...request,
  });
  return body.id as string;
}

/** Makes `phone` the one that joins the account's waiting request. */
export async function assignRequest(phone: Phone) {
  await phone.tapButton(/^Helpline · 1st in line/);
  await phone.tapButton(/^Use this phone/);
  await phone.getText(/microphone ready$/i).waitFor();
}

/** Opens both phones, accepts the parent's request, and waits until the call has connected. */
export async function startCall(
  { server, openPhone },
  { request = {}, parentOptions = {}, consultantOptions = {} } = {},
) {
  const account = await createSubscriber(server);
  const callId = await requestCall(server, account, request);
  const [parent, consultant]: Phone[] = await Promise.all([
    openPhone({ account, ...parentOptions }),
    openPhone({ account: await createConsultant(server), ...consultantOptions }),
  ]);
  await assignRequest(parent);
  await consultant.tapButton(/^Accept/);
  for (const phone of [parent, consultant]) {
    await phone.getButton('Hang up').waitFor();
    await phone.getByRole('timer').waitFor();
  }
  return { parent, consultant, callId };
}

/** Returns the statistics of the phone's latest peer connection. */
export function readConnectionStats({ page }: Phone) {
  return page.evaluate(async () => {
    const report = await window.devControls?.webRtcHistory?.connections.at(-1)?.getStats();
    return [...(report?.values() ?? [])];
  });
}

async function readInboundStats(phone: Phone, kind: 'audio' | 'video') {
  const stats = await readConnectionStats(phone);
  return stats.find((entry) => entry.type === 'inbound-rtp' && entry.kind === kind);
}

export async function expectRemoteAudio(phone: Phone) {
  await expect
    .poll(async () => (await readInboundStats(phone, 'audio'))?.packetsReceived ?? 0)
    .toBeGreaterThan(0);
}

/** The phone decodes the other side's frames, and its video view plays them. */
export async function expectRemoteVideo(phone: Phone) {
  const video = phone.page.locator('video[data-source="remote"]');
  await expect
    .poll(async () => (await readInboundStats(phone, 'video'))?.framesDecoded ?? 0)
    .toBeGreaterThan(MIN_FRAME_COUNT);
  await expect.poll(() => video.evaluate((element) => element.videoWidth)).toBeGreaterThan(0);
}

/** Counts the camera and microphone tracks that the app has opened and not stopped. */
export function countLiveTracks({ page }: Phone) {
  return page.evaluate(
    () =>
      window.devControls.webRtcHistory.streams
        .flatMap((stream) => stream.getTracks())
        .filter((track) => track.readyState === 'live').length,
  );
}
