import { getSleepEndTime, isTimerOverdue } from '../entries';
import type { EntryContent, RecordContent } from '../records';
import { getElapsedSeconds } from '../time';
import { MAX_SLEEP_SECONDS } from '../units';

type SleepTimerContent = RecordContent<'sleep_timer'>;

/** A longer gap means that a sleep was not logged, not that the baby stayed awake. */
const MAX_AWAKE_SECONDS = 12 * 60 * 60;

export function startSleepTimer(entryId: string, now: number): SleepTimerContent {
  return { type: 'sleep_timer', occurredAt: now, payload: { entryId } };
}

export function exceedsSleepLimit(timer: SleepTimerContent, now: number): boolean {
  return getElapsedSeconds(timer.occurredAt, now) > MAX_SLEEP_SECONDS;
}

/** Returns the sleep that `timer` has measured. Check `exceedsSleepLimit` before saving it. */
export function stopSleepTimer(
  { occurredAt }: SleepTimerContent,
  now: number,
): EntryContent<'sleep'> {
  return {
    type: 'sleep',
    occurredAt,
    payload: { durationSeconds: getElapsedSeconds(occurredAt, now), note: '' },
  };
}

/**
 * A long sleep is normal, so the prompt is due only twice: at 3 hours and past the 24-hour limit.
 * `answeredAt` is the time of the last answer for this baby, which may predate `timer`.
 */
export function isSleepPromptDue(
  timer: SleepTimerContent,
  answeredAt: number | undefined,
  now: number,
): boolean {
  const checkedAt = answeredAt ?? timer.occurredAt;
  return (
    (isTimerOverdue(timer, now) && !isTimerOverdue(timer, checkedAt)) ||
    (exceedsSleepLimit(timer, now) && !exceedsSleepLimit(timer, checkedAt))
  );
}

/** Returns null when `lastSleep` is missing or too old to show how long the baby has been awake. */
export function getAwakeSeconds(
  lastSleep: EntryContent<'sleep'> | null,
  now: number,
): number | null {
  if (lastSleep === null) {
    return null;
  }
  const awakeSeconds = getElapsedSeconds(getSleepEndTime(lastSleep), now);
  return awakeSeconds > MAX_AWAKE_SECONDS ? null : awakeSeconds;
}
