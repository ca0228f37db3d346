import { formatCount, type Formatter } from '../format';
import { addDays, getLocalDate } from '../time';
import type { PlannedReminder } from './plan-reminders';
import type { ReminderType } from './reminder';

export const REMINDER_ENTRY_NOUNS: Record<ReminderType, string> = {
  feed: 'feed',
  pump_session: 'session',
  medicine: 'dose',
};

/** "1 hour", "2½ hours". `intervalHours` is a multiple of 0.5. */
export function formatReminderInterval(intervalHours: number): string {
  return Number.isInteger(intervalHours)
    ? formatCount(intervalHours, 'hour')
    : `${Math.floor(intervalHours)}½ hours`;
}

/** "3:05 PM" on the day of `now`, otherwise "Tomorrow, 3:05 PM" or "Jan 10, 3:05 PM". */
export function formatFireTime(fireTime: number, now: number, formatter: Formatter): string {
  const tomorrow = addDays(getLocalDate(now, formatter.timeZone), 1);
  return getLocalDate(fireTime, formatter.timeZone) === tomorrow
    ? `Tomorrow, ${formatter.formatTime(fireTime)}`
    : formatter.formatRelativeTime(fireTime, now);
}

/** Describes the fire time of `reminder`, or why it has none. */
export function describeReminderStatus(
  reminder: PlannedReminder,
  now: number,
  formatter: Formatter,
): string {
  switch (reminder.status) {
    case 'timer_running':
      return 'Waits while the timer runs';
    case 'no_entry':
      return `Starts with the next ${REMINDER_ENTRY_NOUNS[reminder.subject.type]} you log`;
    case 'planned': {
      const { fireTime } = reminder.notification;
      return `${fireTime > now ? 'Next' : 'Was due'}: ${formatFireTime(fireTime, now, formatter)}`;
    }
  }
}
