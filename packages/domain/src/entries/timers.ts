import {
  buildCreateChange,
  buildDeleteChange,
  type EntryContent,
  type LocalRecord,
  type RecordChange,
  type RecordContent,
  type TimerType,
} from '../records';
import { HOUR_MS } from '../time';

export type Timer<Type extends TimerType = TimerType> = LocalRecord<Type>;

const TIMER_PROMPT_AFTER_MS = 3 * HOUR_MS;

export function isTimerOverdue(timer: { occurredAt: number }, now: number): boolean {
  return now - timer.occurredAt >= TIMER_PROMPT_AFTER_MS;
}

/** Every phone gives the entry the same ID, so stopping one timer twice yields one entry. */
export function buildFinishTimerChanges(timer: Timer, content: EntryContent): RecordChange[] {
  return [buildCreateChange(timer.payload.entryId, timer, content), buildDeleteChange(timer)];
}

/**
 * Undoes a stop. The deleted entry still marks `timer` as finished, so a copy of the timer with
 * new IDs replaces it.
 */
export function buildResumeTimerChanges(timer: Timer, createId: () => string): RecordChange[] {
  const { type, occurredAt, payload, ownerId } = timer;
  const content = {
    type,
    occurredAt,
    payload: { ...payload, entryId: createId() },
  } as RecordContent;
  return [
    buildDeleteChange({ ownerId, id: payload.entryId }),
    buildCreateChange(createId(), timer, content),
  ];
}
