import { buildBottle } from '@baby-tracker/test/support/build-entries';
import {
  buildRecord,
  TEST_BABY_ID,
  TEST_WRITE_TIME,
} from '@baby-tracker/test/support/build-record';
import { describe, expect, test } from 'vitest';

import {
  applyRecordChange,
  buildCreateChange,
  buildDeleteChange,
  buildUndoChange,
  buildUpdateChange,
  getRecordScope,
} from './record-changes';

const STAMP = { accountId: 'caregiver', clientId: 'phone', time: TEST_WRITE_TIME + 1000 };
const BOTTLE = {
  ...buildRecord('parent', buildBottle({ amountMl: 120 })),
  type: 'bottle' as const,
};
const DELETED_BOTTLE = { ...BOTTLE, deletedAt: TEST_WRITE_TIME };

describe('getRecordScope', () => {
  const baby = { ownerId: 'parent', id: TEST_BABY_ID };

  test("puts a diaper in the log of the baby's owner", () => {
    expect(getRecordScope('diaper', baby, 'caregiver')).toEqual({
      ownerId: 'parent',
      babyId: TEST_BABY_ID,
    });
  });

  test.each(['pump_session', 'pump_timer'] as const)("puts a %s in its author's log", (type) => {
    expect(getRecordScope(type, baby, 'caregiver')).toEqual({ ownerId: 'caregiver', babyId: null });
  });
});

describe('applyRecordChange', () => {
  const createChange = buildCreateChange(BOTTLE.id, BOTTLE, buildBottle({ amountMl: 60 }));
  const amountChange = buildUpdateChange(BOTTLE, { payload: { amountMl: 60 } });

  test('stamps a new record with its author, client and time', () => {
    expect(applyRecordChange(undefined, createChange, STAMP)).toMatchObject({
      ownerId: 'parent',
      createdBy: 'caregiver',
      createdAt: STAMP.time,
      updatedAt: STAMP.time,
      updatedByClientId: 'phone',
    });
  });

  test('treats a repeated create as an update', () => {
    expect(applyRecordChange(BOTTLE, createChange, STAMP)).toMatchObject({
      id: BOTTLE.id,
      createdAt: BOTTLE.createdAt,
      payload: { amountMl: 60 },
    });
  });

  test('keeps the amount when only the time is edited', () => {
    const change = buildUpdateChange(BOTTLE, { occurredAt: 5000 });

    expect(applyRecordChange(BOTTLE, change, STAMP)).toMatchObject({
      occurredAt: 5000,
      payload: { amountMl: 120 },
    });
  });

  test('keeps a payload field that only a newer app knows', () => {
    const storedRecord = { ...BOTTLE, payload: { ...BOTTLE.payload, isWarmed: true } };

    expect(applyRecordChange(storedRecord, amountChange, STAMP)?.payload.isWarmed).toBe(true);
  });

  test('increases updatedAt when the clock is behind', () => {
    const record = applyRecordChange(BOTTLE, amountChange, { ...STAMP, time: 0 });

    expect(record?.updatedAt).toBe(BOTTLE.updatedAt + 1);
  });

  test('turns a deleted record into a tombstone with its payload', () => {
    expect(applyRecordChange(BOTTLE, buildDeleteChange(BOTTLE), STAMP)).toMatchObject({
      deletedAt: STAMP.time,
      payload: BOTTLE.payload,
    });
  });

  test.each([amountChange, buildDeleteChange(BOTTLE)])(
    'ignores $kind of a missing record',
    (change) => {
      expect(applyRecordChange(undefined, change, STAMP)).toBeNull();
    },
  );
});

describe('buildUndoChange', () => {
  test.each([
    ['did not exist', undefined],
    ['was deleted', DELETED_BOTTLE],
  ])('deletes a record that %s before', (_description, previousRecord) => {
    expect(buildUndoChange(BOTTLE, previousRecord).kind).toBe('delete');
  });

  test('restores edited values', () => {
    const editedRecord = { ...BOTTLE, ...buildBottle({ occurredAt: 5000, amountMl: 60 }) };

    const record = applyRecordChange(editedRecord, buildUndoChange(BOTTLE, BOTTLE), STAMP);

    expect(record).toMatchObject({ occurredAt: BOTTLE.occurredAt, payload: BOTTLE.payload });
  });

  test('restores a deleted record', () => {
    const record = applyRecordChange(DELETED_BOTTLE, buildUndoChange(BOTTLE, BOTTLE), STAMP);

    expect(record?.deletedAt).toBeNull();
  });
});
