import type { Formatter } from '../format';
import type { EntryType, TimerType } from '../records';
import { HOUR_MS } from '../time';
import {
  getSubjectId,
  isSameSubject,
  type Reminder,
  type ReminderTarget,
  type ReminderType,
} from './reminder';
import {
  describeSubject,
  getEntrySubject,
  isSubjectAvailable,
  type ReminderEntry,
  type ReminderRecords,
} from './reminder-subjects';

export interface ReminderNotification {
  /** Includes `fireTime`, so a delivered notification leaves the plan once its reminder moves. */
  id: string;
  fireTime: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

type ReminderOutcome =
  | { status: 'planned'; notification: ReminderNotification }
  | { status: 'timer_running' | 'no_entry'; notification: null };

export type PlannedReminder = Reminder & ReminderOutcome;

const TIMER_TYPES: Record<ReminderType, TimerType | null> = {
  feed: 'feed_timer',
  pump_session: 'pump_timer',
  medicine: null,
};

function buildNotificationBody(type: ReminderType, lastTimeText: string): string {
  switch (type) {
    case 'feed':
      return `Last feed: ${lastTimeText}. Tap to log the next one.`;
    case 'pump_session':
      return `Last session: ${lastTimeText}. Tap to log the next one.`;
    case 'medicine':
      // This phone may not have synced a dose that another caregiver logged.
      return `Last dose logged: ${lastTimeText}. Check that no one has given it since.`;
  }
}

/** Returns the type of `lastEntry`, or the other type of feed if that type is hidden. */
function getTargetType(
  lastEntry: ReminderEntry,
  hiddenTypes: readonly EntryType[],
): ReminderTarget['entryType'] {
  if (!hiddenTypes.includes(lastEntry.type)) {
    return lastEntry.type;
  }
  return lastEntry.type === 'feed' ? 'bottle' : 'feed';
}

function planReminder(
  { subject, intervalHours }: Reminder,
  { babies, entries, timers, hiddenTypes }: ReminderRecords,
  { formatRelativeTime }: Formatter,
): ReminderOutcome {
  const { type, babyId } = subject;
  if (timers.some((timer) => timer.type === TIMER_TYPES[type] && timer.babyId === babyId)) {
    return { status: 'timer_running', notification: null };
  }
  const lastEntry = entries.find((entry) => isSameSubject(getEntrySubject(entry), subject));
  if (lastEntry === undefined) {
    return { status: 'no_entry', notification: null };
  }
  const fireTime = lastEntry.occurredAt + intervalHours * HOUR_MS;
  return {
    status: 'planned',
    notification: {
      id: `${getSubjectId(subject)}:${fireTime}`,
      fireTime,
      title: describeSubject(subject, babies),
      body: buildNotificationBody(type, formatRelativeTime(lastEntry.occurredAt, fireTime)),
      target: {
        entryType: getTargetType(lastEntry, hiddenTypes),
        ...(babyId !== null && { babyId }),
      },
    },
  };
}

/**
 * Counts each reminder from the start of its subject's last entry. A notification stays in the plan
 * after its `fireTime`, until the next entry. A missing baby or a hidden activity has no reminder.
 */
export function planReminders(
  reminders: readonly Reminder[],
  records: ReminderRecords,
  formatter: Formatter,
): PlannedReminder[] {
  return reminders
    .filter(({ subject }) => isSubjectAvailable(subject, records))
    .map((reminder) => ({ ...reminder, ...planReminder(reminder, records, formatter) }));
}

/** Earliest first. */
export function listPlannedNotifications(plan: readonly PlannedReminder[]): ReminderNotification[] {
  return plan
    .flatMap(({ notification }) => notification ?? [])
    .sort((first, second) => first.fireTime - second.fireTime);
}
