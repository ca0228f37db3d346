import {
  describeReminderStatus,
  describeSubject,
  formatReminderInterval,
  getSubjectId,
  listReminderSubjects,
  planReminders,
  REMINDER_ENTRY_NOUNS,
  REMINDER_INTERVALS,
  type ReminderRecords,
  type ReminderSubject,
} from '@baby-tracker/domain';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useReminderRecords } from './use-reminder-records';
import { useReminderActions, useReminderPlan } from './use-reminders';
import { useCurrentMinute } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/feedback/notice';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { Sheet } from '../../ui/layout/sheet';
import { Column, Row } from '../../ui/layout/stacks';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Text } from '../../ui/text';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

interface IntervalFormProps {
  subject: ReminderSubject;
  records: ReminderRecords;
  initialHours: number | null;
}

function IntervalForm({ subject, records, initialHours }: IntervalFormProps): ReactNode {
  const [intervalHours, setIntervalHours] = useState(initialHours);
  const { saveReminder } = useReminderActions();
  const closeAfterSave = useDiscardGuard(intervalHours !== initialHours);
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const { icon, tone } = ENTRY_KINDS[subject.type];
  const question = `How long after the last ${REMINDER_ENTRY_NOUNS[subject.type]}?`;
  const reminder = intervalHours === null ? null : { subject, intervalHours };
  const [preview] = reminder ? planReminders([reminder], records, formatter) : [];

  async function submitForm(): Promise<void> {
    if (reminder && (await saveReminder(reminder))) {
      closeAfterSave();
    }
  }

  return (
    <Sheet
      title="Reminder"
      icon={Bell}
      tone={tone}
      footer={<Button label="Save reminder" isDisabled={!reminder} onPress={submitForm} />}
    >
      <HeroCard tone={tone}>
        <CardLabel icon={icon} tone={tone} label={describeSubject(subject, records.babies)} />
        <Text variant="title">
          {reminder ? `After ${formatReminderInterval(reminder.intervalHours)}` : 'Choose when'}
        </Text>
        <Text color="textMuted">
          {preview ? describeReminderStatus(preview, now, formatter) : question}
        </Text>
      </HeroCard>
      {subject.type === 'medicine' && (
        <Notice message="Follow the label or your doctor. The app gives no dosing advice." />
      )}
      <Row wraps role="radiogroup" aria-label={question}>
        {REMINDER_INTERVALS[subject.type].hourOptions.map((hours) => (
          <Column key={hours} style={styles.option}>
            <Chip
              role="radio"
              label={formatReminderInterval(hours)}
              tone={tone}
              isSelected={hours === intervalHours}
              onPress={() => setIntervalHours(hours)}
            />
          </Column>
        ))}
      </Row>
    </Sheet>
  );
}

/** Sets the interval of the reminder for the `subjectId` parameter. */
export function ReminderSheet(): ReactNode {
  const { subjectId } = useLocalSearchParams<{ subjectId?: string }>();
  const records = useReminderRecords();
  const plan = useReminderPlan();
  if (records === undefined || plan === undefined) {
    return null;
  }
  const subject = listReminderSubjects(plan, records).find(
    (candidate) => getSubjectId(candidate) === subjectId,
  );
  if (subject === undefined) {
    return (
      <Sheet title="Reminder" icon={Bell}>
        <Notice message="This baby or medicine is no longer in your log." />
      </Sheet>
    );
  }
  const reminder = plan.find((candidate) => getSubjectId(candidate.subject) === subjectId);
  return (
    <IntervalForm
      subject={subject}
      records={records}
      initialHours={reminder?.intervalHours ?? REMINDER_INTERVALS[subject.type].defaultHours}
    />
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: '30%' },
});
