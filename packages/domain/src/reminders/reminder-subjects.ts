import type { Timer } from '../entries';
import { filterByType, type Baby, type Entry, type EntryType } from '../records';
import { getSubjectId, type Reminder, type ReminderSubject, type ReminderTarget } from './reminder';

export type ReminderEntry = Entry<ReminderTarget['entryType']>;

/** The part of the log that reminders depend on. */
export interface ReminderRecords {
  babies: Baby[];
  /** The recent entries of every baby, newest first. */
  entries: ReminderEntry[];
  timers: Timer[];
  /** The entry types that are switched off on this phone. */
  hiddenTypes: EntryType[];
}

/** A bottle counts as a feed. */
export function getEntrySubject(entry: ReminderEntry): ReminderSubject {
  const { babyId } = entry;
  if (babyId === null) {
    return { type: 'pump_session', babyId };
  }
  return entry.type === 'medicine'
    ? { type: 'medicine', babyId, medicineName: entry.payload.name }
    : { type: 'feed', babyId };
}

/** Whether the subject can be logged. Pumping belongs to the parent, but needs a baby too. */
export function isSubjectAvailable(
  { type, babyId }: ReminderSubject,
  { babies, hiddenTypes }: ReminderRecords,
): boolean {
  const entryTypes: EntryType[] = type === 'feed' ? ['feed', 'bottle'] : [type];
  return (
    entryTypes.some((entryType) => !hiddenTypes.includes(entryType)) &&
    babies.some(({ id }) => babyId === null || babyId === id)
  );
}

/** Lists each baby's feeds, pumping, and every medicine that is recent or has a reminder. */
export function listReminderSubjects(
  reminders: readonly Reminder[],
  records: ReminderRecords,
): ReminderSubject[] {
  const { babies, entries } = records;
  // An imported dose can lack a name.
  const doses = filterByType(entries, 'medicine').filter(({ payload }) => payload.name !== '');
  const subjects: ReminderSubject[] = [
    ...babies.map(({ id }) => ({ type: 'feed' as const, babyId: id })),
    { type: 'pump_session', babyId: null },
    ...doses.map(getEntrySubject),
    ...reminders.map(({ subject }) => subject),
  ];
  const subjectsById = new Map(subjects.map((subject) => [getSubjectId(subject), subject]));
  return [...subjectsById.values()].filter((subject) => isSubjectAvailable(subject, records));
}

/** "Mia’s next feed", "Your next pump" or "Vitamin D for Mia". */
export function describeSubject(subject: ReminderSubject, babies: readonly Baby[]): string {
  if (subject.type === 'pump_session') {
    return 'Your next pump';
  }
  const babyName = babies.find(({ id }) => id === subject.babyId)?.payload.name ?? 'Baby';
  return subject.type === 'feed'
    ? `${babyName}’s next feed`
    : `${subject.medicineName} for ${babyName}`;
}
