import { randomUUID } from 'node:crypto';

import type { Call } from '@baby-tracker/domain';

import { TEST_NOW } from '../support/build-entries';

export function buildCall(overrides: Partial<Call> = {}): Call {
  return {
    id: randomUUID(),
    topic: 'latch_pain',
    isVoiceOnly: false,
    summary: null,
    status: 'waiting',
    statusReason: null,
    queuePosition: 1,
    consultantName: null,
    createdAt: TEST_NOW,
    startedAt: null,
    connectedAt: null,
    endedAt: null,
    rating: null,
    consultantNote: null,
    ...overrides,
  };
}
