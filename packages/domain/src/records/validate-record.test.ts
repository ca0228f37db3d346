import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildPumpSession,
  buildSleep,
  buildTemperature,
} from '@baby-tracker/test/support/build-entries';
import { buildRecord, TEST_BABY_ID } from '@baby-tracker/test/support/build-record';
import { describe, expect, test } from 'vitest';

import { MAX_PAYLOAD_DEPTH, MAX_UNKNOWN_FIELDS_LENGTH, validateRecord } from './validate-record';

const OWNER_ID = '00000000-0000-4000-8000-0000000000a1';
const DIAPER = buildRecord(OWNER_ID, buildDiaper());

function buildRejection(reasonPart: string) {
  return { status: 'invalid', reason: expect.stringContaining(reasonPart) };
}

function extendDiaperPayload(fields: Record<string, unknown>) {
  return { ...DIAPER, payload: { ...DIAPER.payload, ...fields } };
}

describe('envelope', () => {
  test.each([
    ['id', OWNER_ID.toUpperCase()],
    ['type', 'Diaper!'],
    ['occurredAt', -1],
    ['createdAt', 1.5],
    ['updatedAt', Number.MAX_SAFE_INTEGER],
    ['payload', []],
  ])('rejects the %s %j', (fieldName, value) => {
    const result = validateRecord({ ...DIAPER, [fieldName]: value });

    expect(result).toEqual(buildRejection(`record.${fieldName}:`));
  });

  test.each([
    ['a diaper without a babyId', buildDiaper(), null],
    ['a pump session with a babyId', buildPumpSession(), TEST_BABY_ID],
    ['a baby whose babyId is not its id', buildBaby(), OWNER_ID],
  ])('rejects %s', (_description, content, babyId) => {
    const result = validateRecord(buildRecord(OWNER_ID, content, { babyId }));

    expect(result).toEqual(buildRejection('record.babyId'));
  });
});

describe.each([
  ['leftSeconds', 0, 5400, buildFeed],
  ['amountMl', 1, 500, buildBottle],
  ['leftMl', 0, 500, buildPumpSession],
  ['totalMl', 0, 1000, buildPumpSession],
  ['weightKg', 0.3, 30, buildGrowth],
  ['heightCm', 20, 130, buildGrowth],
  ['headCm', 20, 60, buildGrowth],
  ['durationSeconds', 0, 86_400, buildSleep],
  ['celsius', 30, 45, buildTemperature],
])('payload.%s', (fieldName, min, max, buildContent) => {
  test.each([min, max])('accepts %d', (value) => {
    const record = buildRecord(OWNER_ID, buildContent({ [fieldName]: value }));

    expect(validateRecord(record)).toEqual({ status: 'valid', record });
  });

  test.each([min - 1, max + 1])('rejects %d', (value) => {
    const record = buildRecord(OWNER_ID, buildContent({ [fieldName]: value }));

    expect(validateRecord(record)).toEqual(buildRejection(`payload.${fieldName}:`));
  });
});

describe('text', () => {
  test('is cleaned in known and unknown fields', () => {
    const result = validateRecord(extendDiaperPayload({ note: 'a\0', tags: [{ 'b\0': 'c\0' }] }));

    expect(result).toEqual({
      status: 'valid',
      record: extendDiaperPayload({ note: 'a', tags: [{ b: 'c' }] }),
    });
  });

  test('is truncated where a reason quotes it', () => {
    const result = validateRecord(extendDiaperPayload({ kind: 'x'.repeat(10_000) }));

    expect(result).toEqual({ status: 'invalid', reason: expect.stringMatching(/^.{1,250}$/) });
  });
});

describe('data of a newer app', () => {
  test('preserves an unknown type', () => {
    const record = { ...DIAPER, type: 'bath', payload: { minutes: 10 } };

    expect(validateRecord(record)).toEqual({ status: 'valid', record });
  });

  test('preserves an unknown payload field', () => {
    const record = extendDiaperPayload({ hasRash: true });

    expect(validateRecord(record)).toEqual({ status: 'valid', record });
  });

  test('rejects a payload that nests too deeply', () => {
    const tags = JSON.parse('['.repeat(MAX_PAYLOAD_DEPTH) + ']'.repeat(MAX_PAYLOAD_DEPTH));

    expect(validateRecord(extendDiaperPayload({ tags }))).toEqual(buildRejection('nests deeper'));
  });

  test('rejects unknown fields that are too long', () => {
    const record = extendDiaperPayload({ photo: 'x'.repeat(MAX_UNKNOWN_FIELDS_LENGTH) });

    expect(validateRecord(record)).toEqual(buildRejection('unknown payload fields exceed'));
  });

  test('applies the length limit to a field named like a member of Object.prototype', () => {
    const record = extendDiaperPayload({ toString: 'x'.repeat(MAX_UNKNOWN_FIELDS_LENGTH) });

    expect(validateRecord(record)).toEqual(buildRejection('unknown payload fields exceed'));
  });
});
