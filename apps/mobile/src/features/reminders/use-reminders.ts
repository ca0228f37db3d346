import {
  isSameSubject,
  planReminders,
  reminderSchema,
  type PlannedReminder,
  type Reminder,
  type ReminderSubject,
} from '@baby-tracker/domain';
import { useMemo } from 'react';
import * as v from 'valibot';

import { useReminderRecords } from './use-reminder-records';
import type { LocalValue } from '../../database/local-value';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';
import { useLocalValue } from '../account/use-local-value';
import { useWrites } from '../account/use-writes';
import { useFormatter } from '../forms/use-formatter';

/** Reminders do not sync: each caregiver chooses what their own phone announces. */
const REMINDERS: LocalValue<Reminder[]> = {
  key: 'reminders',
  schema: v.array(reminderSchema),
  defaultValue: [],
};

/** Returns the same array until a reminder, or a record that reminders depend on, changes. */
export function useReminderPlan(): PlannedReminder[] | undefined {
  const [reminders] = useLocalValue(REMINDERS);
  const records = useReminderRecords();
  const formatter = useFormatter();
  return useMemo(
    () => records && planReminders(reminders, records, formatter),
    [formatter, records, reminders],
  );
}

interface ReminderActions {
  /**
   * Asks for the permission, and saves `reminder` even after a denial, so that it works once
   * notifications are allowed. Resolves to whether it was saved.
   */
  saveReminder: (reminder: Reminder) => Promise<boolean>;
  removeReminder: (subject: ReminderSubject) => Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { notifications } = useServices();
  const { store } = useAccount();
  const { runWrite } = useWrites();

  async function replaceReminder(subject: ReminderSubject, reminder?: Reminder): Promise<boolean> {
    const result = await runWrite((writer) => {
      const others = store
        .getValue(REMINDERS)
        .filter((other) => !isSameSubject(other.subject, subject));
      return writer.setValue(REMINDERS, reminder ? [...others, reminder] : others);
    });
    return result !== null;
  }

  return {
    async saveReminder(reminder) {
      await notifications.requestPermission();
      return replaceReminder(reminder.subject, reminder);
    },
    removeReminder: (subject) => replaceReminder(subject),
  };
}
