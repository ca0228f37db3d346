import { randomUUID } from 'node:crypto';

import { startCoturn } from './start-coturn';
import { expectRemoteVideo, readConnectionStats, startCall } from '../e2e/support/calls';
import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';

test.use({
  serverOptions: async ({}, provide) => {
    const secret = randomUUID();
    const { url, stopCoturn } = await startCoturn(secret);
    await provide({
      environment: { TURN_URLS: url, TURN_SECRET: secret, TURN_RELAY_ONLY: 'true' },
    });
    await stopCoturn();
  },
});

async function readSelectedCandidateTypes(phone: Phone) {
  const stats = await readConnectionStats(phone);
  const statsById = new Map(stats.map((entry) => [entry.id, entry]));
  const transport = stats.find((entry) => entry.type === 'transport');
  const pair = statsById.get(transport.selectedCandidatePairId);
  return {
    local: statsById.get(pair.localCandidateId).candidateType,
    remote: statsById.get(pair.remoteCandidateId).candidateType,
  };
}

test('a relay-only call carries video through coturn', async ({ server, openPhone }) => {
  const { parent, consultant } = await startCall({ server, openPhone });

  for (const phone of [parent, consultant]) {
    await expectRemoteVideo(phone);
    expect(await readSelectedCandidateTypes(phone)).toEqual({ local: 'relay', remote: 'relay' });
  }
});
