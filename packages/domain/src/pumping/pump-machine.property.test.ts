import { corruptFrame, encodePumpFrame } from '@baby-tracker/dev/app/pump/encode-pump-frame';
import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { createPumpHarness } from '@baby-tracker/test/support/pump-harness';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { validateRecord } from '../records';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { PumpFrame } from './pump-frame';
import type { PumpEvent } from './pump-machine';
import { standardPumpFrameDecoder } from './standard-frame-decoder';

const RUN_OPTIONS = { seed: 20270108, numRuns: 300 };

const transmissionArbitrary = fc.record({
  intervalMinutes: fc.integer({ min: 1, max: 15 }),
  outcome: fc.constantFrom('delivered', 'delivered', 'dropped', 'corrupted'),
  corruptedByteIndex: fc.nat(60),
  delayMs: fc.constantFrom(0, 700, 3 * MINUTE_MS, 25 * MINUTE_MS),
  repeatDelaysMs: fc.subarray([0, MINUTE_MS, HOUR_MS, 5 * HOUR_MS, 30 * DAY_MS]),
  precedingEvent: fc.constantFrom<PumpEvent>(
    { type: 'app_started' },
    { type: 'link_changed', linkStatus: 'disconnected' },
    { type: 'link_changed', linkStatus: 'connected' },
  ),
});

const scenarioArbitrary = fc.record({
  format: fc.constantFrom('bytes', 'json'),
  clockErrorMs: fc.constantFrom(0, 2 * MINUTE_MS, -HOUR_MS, DAY_MS, -400 * DAY_MS),
  sessions: fc.array(
    fc.record({
      isCounterReset: fc.boolean(),
      on: transmissionArbitrary,
      ticks: fc.array(transmissionArbitrary, { maxLength: 4 }),
      off: transmissionArbitrary,
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Scenario = ValueOf<typeof scenarioArbitrary>;
type Transmission = ValueOf<typeof transmissionArbitrary>;

function buildTimeline({ format, clockErrorMs, sessions }: Scenario) {
  const timeline: { time: number; event: PumpEvent }[] = [];
  let time = TEST_NOW;
  let sessionNo = 0;

  function transmitFrame(event: PumpFrame['event'], transmission: Transmission) {
    const { outcome, corruptedByteIndex, delayMs, repeatDelaysMs } = transmission;
    timeline.push({ time, event: transmission.precedingEvent });
    time += transmission.intervalMinutes * MINUTE_MS;
    const ts = (time + clockErrorMs) / SECOND_MS;
    const bytes = encodePumpFrame({ event, sessionNo, ts }, format);
    const frame = standardPumpFrameDecoder.decodeFrame(
      outcome === 'corrupted' ? corruptFrame(bytes, corruptedByteIndex) : bytes,
    );
    if (outcome === 'dropped' || frame === null) {
      return;
    }
    for (const repeatDelayMs of [0, ...repeatDelaysMs]) {
      timeline.push({
        time: time + delayMs + repeatDelayMs,
        event: { type: 'frame_received', frame },
      });
    }
  }

  for (const { isCounterReset, on, ticks, off } of sessions) {
    // With frames lost, only a gap of over 3 hours separates two sessions that share a sessionNo.
    time += isCounterReset ? 4 * HOUR_MS : 0;
    sessionNo = isCounterReset ? 1 : sessionNo + 1;
    transmitFrame('on', on);
    ticks.forEach((tick) => transmitFrame('tick', tick));
    transmitFrame('off', off);
  }
  timeline.push({ time: time + 31 * DAY_MS, event: { type: 'app_started' } });
  return timeline.sort((first, second) => first.time - second.time);
}

function runScenario(scenario: Scenario) {
  const harness = createPumpHarness();
  harness.dispatchEvent({ type: 'pump_paired', deviceId: 'pump-1', name: 'Pump' }, TEST_NOW);
  buildTimeline(scenario).forEach(({ event, time }) => harness.dispatchEvent(event, time));
  return harness.listSessions();
}

function assertForAllScenarios(assertScenario: (scenario: Scenario) => void) {
  fc.assert(fc.property(scenarioArbitrary, assertScenario), RUN_OPTIONS);
}

test('one record is saved for each session of which an "on" or a "tick" arrived', () => {
  assertForAllScenarios((scenario) => {
    const expectedCount = scenario.sessions.filter(({ on, ticks }) =>
      [on, ...ticks].some(({ outcome }) => outcome === 'delivered'),
    ).length;

    expect(runScenario(scenario)).toHaveLength(expectedCount);
  });
});

test('no session is left running', () => {
  assertForAllScenarios((scenario) => {
    expect(runScenario(scenario).map(({ payload }) => payload.endedAt)).not.toContain(null);
  });
});

test('no session has a negative duration', () => {
  assertForAllScenarios((scenario) => {
    for (const { occurredAt, payload } of runScenario(scenario)) {
      expect(payload.endedAt).toBeGreaterThanOrEqual(occurredAt);
    }
  });
});

test("every session passes the server's validation", () => {
  assertForAllScenarios((scenario) => {
    for (const session of runScenario(scenario)) {
      expect(validateRecord(session)).toMatchObject({ status: 'valid' });
    }
  });
});
