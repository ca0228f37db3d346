import { getHelplineEndpoint } from '@baby-tracker/domain';

import { signIn } from './support/accounts';
import {
  countLiveTracks,
  createConsultant,
  createSubscriber,
  expectRemoteAudio,
  expectRemoteVideo,
  startCall,
} from './support/calls';
import { expect, test } from './support/fixtures';

/** The parent connects to the returned `instance`, and the consultant to `server`. */
async function startCrossInstanceCall(fixtures) {
  const instance = await fixtures.server.startInstance();
  return {
    instance,
    ...(await startCall(fixtures, { parentOptions: { serverUrl: instance.url } })),
  };
}

test('acceptance 10: both phones join an accepted call, and hanging up asks for a rating', async ({
  server,
  openPhone,
}) => {
  const account = await createSubscriber(server);
  const [parent, consultant] = await Promise.all([openPhone({ account }), openPhone()]);
  await signIn(consultant, server, (await createConsultant(server)).email);
  await parent.openTab('Helpline');
  await parent.tapButton('Start video call');

  await consultant.tapButton('Accept: Latch pain');
  await expectRemoteVideo(parent);
  await expectRemoteVideo(consultant);
  await parent.tapButton('Hang up');

  await expect(parent.getText('How was your call?')).toBeVisible();
  await expect(consultant.getByRole('textbox', 'Care plan')).toBeVisible();
  const { body } = await server.sendRequest(account, getHelplineEndpoint);
  expect(body.latestCall.status).toBe('ended');
  expect(await Promise.all([parent, consultant].map(countLiveTracks))).toEqual([0, 0]);
});

test('a call connects across two server instances', async ({ server, openPhone }) => {
  const { parent, consultant } = await startCrossInstanceCall({ server, openPhone });

  await expectRemoteVideo(consultant);
  await expectRemoteVideo(parent);
});

test('a call resumes after a server instance restarts', async ({ server, openPhone }) => {
  const { instance, parent, consultant } = await startCrossInstanceCall({ server, openPhone });
  await expectRemoteVideo(consultant);

  await instance.app.close();
  await consultant.getText('Reconnecting…').waitFor();
  await server.startInstance(Number(new URL(instance.url).port));

  await expectRemoteVideo(consultant);
  await expectRemoteVideo(parent);
});

test('an app that restarts without a camera rejoins with one-way video', async ({
  server,
  openPhone,
}) => {
  const { parent, consultant } = await startCall({ server, openPhone });

  await consultant.setDevState('call', { isCameraDenied: true });
  await consultant.relaunchApp();

  await expectRemoteVideo(consultant);
  await expect(parent.getText('Their camera is off')).toBeVisible();
});

test('a voice-only call carries audio and opens no camera', async ({ server, openPhone }) => {
  const { parent, consultant } = await startCall(
    { server, openPhone },
    { request: { isVoiceOnly: true } },
  );

  await expectRemoteAudio(parent);
  await expectRemoteAudio(consultant);
  expect(await Promise.all([parent, consultant].map(countLiveTracks))).toEqual([1, 1]);
});
