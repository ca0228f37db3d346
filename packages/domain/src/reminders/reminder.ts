import * as v from 'valibot';

import { idSchema } from '../records';

const reminderSubjectSchema = v.variant('type', [
  v.object({ type: v.literal('feed'), babyId: idSchema }),
  v.object({ type: v.literal('pump_session'), babyId: v.null() }),
  v.object({ type: v.literal('medicine'), babyId: idSchema, medicineName: v.string() }),
]);

/** What a reminder is for. A subject has at most one reminder. */
export type ReminderSubject = v.InferOutput<typeof reminderSubjectSchema>;
export type ReminderType = ReminderSubject['type'];

export const reminderSchema = v.object({
  subject: reminderSubjectSchema,
  intervalHours: v.pipe(v.number(), v.gtValue(0)),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;

export const reminderTargetSchema = v.object({
  entryType: v.picklist(['feed', 'bottle', 'pump_session', 'medicine']),
  /** Absent, not null, for a pump session: iOS stores notification data as a property list. */
  babyId: v.optional(idSchema),
});

/** What a tap on the notification opens. */
export type ReminderTarget = v.InferOutput<typeof reminderTargetSchema>;

const FEEDING_INTERVALS = { hourOptions: [1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6], defaultHours: 3 };

/** A medicine has no default interval, because that would be dosing advice. */
export const REMINDER_INTERVALS: Record<
  ReminderType,
  { hourOptions: number[]; defaultHours: number | null }
> = {
  feed: FEEDING_INTERVALS,
  pump_session: FEEDING_INTERVALS,
  medicine: { hourOptions: [2, 3, 4, 6, 8, 12, 24, 48, 72], defaultHours: null },
};

/** A medicine's name is compared without case and outer spaces. */
export function getSubjectId(subject: ReminderSubject): string {
  const medicineName = subject.type === 'medicine' && subject.medicineName.trim().toLowerCase();
  return [subject.type, subject.babyId, medicineName].filter(Boolean).join(':');
}

export function isSameSubject(first: ReminderSubject, second: ReminderSubject): boolean {
  return getSubjectId(first) === getSubjectId(second);
}
