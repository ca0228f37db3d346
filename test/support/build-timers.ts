import { randomUUID } from 'node:crypto';

import { startFeedTimer, type Payload } from '@baby-tracker/domain';

import { TEST_NOW } from './build-entries';

/** A timer that has run on the left since `TEST_NOW`, unless `payload` says otherwise. */
export function buildFeedTimer(payload: Partial<Payload<'feed_timer'>> = {}) {
  const timer = startFeedTimer(randomUUID(), 'left', TEST_NOW);
  return { ...timer, payload: { ...timer.payload, ...payload } };
}

export function buildTimer(type: 'pump_timer' | 'sleep_timer') {
  return { type, occurredAt: TEST_NOW, payload: { entryId: randomUUID() } };
}
