import {
  getZonedTime,
  MINUTE_MS,
  roundToDecimals,
  type DiaperKind,
  type EntryContent,
  type LocalDate,
} from '@baby-tracker/domain';

/** The hours at which a day's nine feeds begin, closer together in the evening. */
const FEED_HOURS = [0.6, 3.6, 6.4, 8.7, 11, 13, 16, 18.3, 20.8];
const BOTTLE_INDEX = 4;
const PUMP_INDEXES = [2, 4, 8];
/** After these feeds the baby sleeps until shortly before the next one. */
const SLEEP_INDEXES = [0, 1, 3, 5, 6, 8];
const NAP_INDEXES = [2, 4];
const NAP_MINUTES = 65;
const DIAPER_KINDS: (DiaperKind | null)[] = [
  'wet',
  null,
  'both',
  'wet',
  'dirty',
  'both',
  'wet',
  null,
  'wet',
];

export interface SampleDay {
  date: LocalDate;
  ageDays: number;
  timeZone: string;
  /** Returns a whole number from `min` to `max`. */
  getRandomInteger: (min: number, max: number) => number;
}

function createFeed(
  { ageDays, getRandomInteger }: SampleDay,
  index: number,
  occurredAt: number,
): EntryContent {
  if (index === BOTTLE_INDEX) {
    const amountMl = Math.min(10 + ageDays, 30) * getRandomInteger(2, 4);
    return {
      type: 'bottle',
      occurredAt,
      payload: { amountMl, content: ageDays % 5 === 0 ? 'formula' : 'breast_milk', note: '' },
    };
  }
  return {
    type: 'feed',
    occurredAt,
    payload: {
      leftSeconds: getRandomInteger(7, 14) * 60,
      rightSeconds: getRandomInteger(6, 12) * 60,
      lastSide: index % 2 === 0 ? 'left' : 'right',
      source: 'timer',
      note: getRandomInteger(1, 25) === 1 ? 'Sleepy at first, then a good deep latch.' : '',
    },
  };
}

function createPumpSession(
  { ageDays, getRandomInteger }: SampleDay,
  occurredAt: number,
): EntryContent {
  const baseMl = Math.min(10 + Math.floor(ageDays / 7) * 5, 50);
  const leftMl = baseMl + getRandomInteger(2, 6) * 5;
  const rightMl = baseMl + getRandomInteger(0, 5) * 5;
  const volumeMissing = getRandomInteger(1, 40) === 1;
  const volumes = volumeMissing
    ? { leftMl: null, rightMl: null, totalMl: null }
    : { leftMl, rightMl, totalMl: leftMl + rightMl };
  const endedAt = occurredAt + getRandomInteger(14, 20) * MINUTE_MS;
  return {
    type: 'pump_session',
    occurredAt,
    payload: { ...volumes, volumeMissing, endedAt, source: 'manual', deviceId: null, note: '' },
  };
}

function createSleep(feedTime: number, durationMinutes: number): EntryContent {
  return {
    type: 'sleep',
    occurredAt: feedTime + 32 * MINUTE_MS,
    payload: { durationSeconds: durationMinutes * 60, note: '' },
  };
}

/** A feed, and the diaper, pump session and sleep that follow it. */
function createFeedCycle(day: SampleDay, feedHour: number, index: number): EntryContent[] {
  const feedTime = getZonedTime(
    day.date,
    Math.round(feedHour * 60) + day.getRandomInteger(-8, 8),
    day.timeZone,
  );
  const entries = [createFeed(day, index, feedTime)];
  const kind = DIAPER_KINDS[index] ?? (day.getRandomInteger(1, 3) === 1 ? 'wet' : null);
  if (kind !== null) {
    entries.push({
      type: 'diaper',
      occurredAt: feedTime + 28 * MINUTE_MS,
      payload: { kind, color: kind === 'wet' ? null : 'yellow', note: '' },
    });
  }
  if (PUMP_INDEXES.includes(index)) {
    entries.push(createPumpSession(day, feedTime + 45 * MINUTE_MS));
  }
  if (SLEEP_INDEXES.includes(index)) {
    const minutesToNextFeed = Math.round(((FEED_HOURS[index + 1] ?? 24.6) - feedHour) * 60);
    entries.push(createSleep(feedTime, minutesToNextFeed - day.getRandomInteger(50, 60)));
  }
  if (NAP_INDEXES.includes(index)) {
    entries.push(createSleep(feedTime, NAP_MINUTES));
  }
  return entries;
}

/** A smooth curve near the middle of the WHO standard for girls, after the usual early weight loss. */
function createMeasurement({ date, ageDays, timeZone }: SampleDay): EntryContent {
  const earlyLossKg = ageDays < 10 ? 0.3 : 0.1;
  const weightKg = 3.3 - earlyLossKg + 3.7 * (1 - Math.exp(-ageDays / 115)) + ageDays * 0.0063;
  const heightCm = 49.5 + 14 * (1 - Math.exp(-ageDays / 125)) + ageDays * 0.031;
  const headCm = 34.2 + 9 * (1 - Math.exp(-ageDays / 120)) + ageDays * 0.0055;
  return {
    type: 'growth',
    occurredAt: getZonedTime(date, 12 * 60, timeZone),
    payload: {
      date,
      weightKg: roundToDecimals(weightKg, 2),
      heightCm: roundToDecimals(heightCm, 1),
      headCm: roundToDecimals(headCm, 1),
      note: '',
    },
  };
}

/** Returns about 25 entries. */
export function createSampleDay(day: SampleDay): EntryContent[] {
  const entries = FEED_HOURS.flatMap((feedHour, index) => createFeedCycle(day, feedHour, index));
  const checkupIntervalDays = day.ageDays < 90 ? 14 : 56;
  const hasCheckup =
    day.ageDays === 3 || (day.ageDays > 0 && day.ageDays % checkupIntervalDays === 0);
  return hasCheckup ? [...entries, createMeasurement(day)] : entries;
}
