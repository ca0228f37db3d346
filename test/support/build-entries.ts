import type { Payload, RecordContent, RecordType } from '@baby-tracker/domain';

/** 2:41 PM in New York on Friday, 8 January 2027. */
export const TEST_NOW = Date.parse('2027-01-08T14:41:00-05:00');
export const TEST_REGION = {
  locale: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  usesImperialUnits: false,
};

type Overrides<Type extends RecordType> = Partial<Payload<Type>> & { occurredAt?: number | string };

/** The builder takes payload overrides, and `occurredAt` as epoch milliseconds or ISO text. */
function createBuilder<Type extends RecordType>(type: Type, defaultPayload: Payload<Type>) {
  return ({ occurredAt = TEST_NOW, ...payload }: Overrides<Type> = {}) =>
    ({
      type,
      occurredAt: new Date(occurredAt).getTime(),
      payload: { ...defaultPayload, ...payload },
    }) as RecordContent<Type>;
}

export const buildBaby = createBuilder('baby', {
  name: 'Mia',
  birthDate: '2026-11-25',
  units: 'metric',
  sex: null,
  dueDate: null,
  birthWeightKg: null,
});
export const buildFeed = createBuilder('feed', {
  leftSeconds: 720,
  rightSeconds: 480,
  lastSide: 'right',
  source: 'timer',
  note: '',
});
export const buildBottle = createBuilder('bottle', {
  amountMl: 90,
  content: 'breast_milk',
  note: '',
});
export const buildPumpSession = createBuilder('pump_session', {
  endedAt: null,
  source: 'manual',
  deviceId: null,
  leftMl: null,
  rightMl: null,
  totalMl: 120,
  volumeMissing: false,
  note: '',
});
export const buildDiaper = createBuilder('diaper', { kind: 'wet', color: null, note: '' });
export const buildGrowth = createBuilder('growth', {
  date: '2027-01-08',
  heightCm: null,
  weightKg: 4.62,
  headCm: null,
  note: '',
});
export const buildSleep = createBuilder('sleep', { durationSeconds: 2880, note: '' });
export const buildMedicine = createBuilder('medicine', {
  name: 'Vitamin D',
  dose: '1 drop',
  note: '',
});
export const buildTemperature = createBuilder('temperature', { celsius: 37, note: '' });
export const buildSolids = createBuilder('solids', { food: 'Banana', note: '' });
export const buildNote = createBuilder('note', { note: 'First smile' });
