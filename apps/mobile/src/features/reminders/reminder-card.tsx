import {
  describeReminderStatus,
  describeSubject,
  formatReminderInterval,
  getSubjectId,
  REMINDER_ENTRY_NOUNS,
  REMINDER_INTERVALS,
  type PlannedReminder,
  type ReminderSubject,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useReminderActions } from './use-reminders';
import { useCurrentMinute } from '../../services/use-clock';
import { useNotificationPermission } from '../../services/use-notification-permission';
import { SwitchRow } from '../../ui/controls/switch-row';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useBabies } from '../babies/babies-provider';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

interface ReminderCardProps {
  subject: ReminderSubject;
  /** Undefined while the reminder is off. */
  reminder: PlannedReminder | undefined;
}

export function ReminderCard({ subject, reminder }: ReminderCardProps): ReactNode {
  const { babies } = useBabies();
  const { saveReminder, removeReminder } = useReminderActions();
  const permission = useNotificationPermission();
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const { icon, tone } = ENTRY_KINDS[subject.type];

  function openIntervalSheet(): void {
    router.navigate({ pathname: '/sheets/reminder', params: { subjectId: getSubjectId(subject) } });
  }

  async function toggleReminder(isOn: boolean): Promise<void> {
    const { defaultHours } = REMINDER_INTERVALS[subject.type];
    if (!isOn) {
      await removeReminder(subject);
    } else if (defaultHours === null) {
      openIntervalSheet();
    } else {
      await saveReminder({ subject, intervalHours: defaultHours });
    }
  }

  function describeStatus(): string {
    if (reminder === undefined) {
      return 'Off';
    }
    return permission === 'granted'
      ? describeReminderStatus(reminder, now, formatter)
      : 'Silent until notifications are on';
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={icon}
        tone={tone}
        title={describeSubject(subject, babies)}
        detail={describeStatus()}
        isOn={reminder !== undefined}
        onChange={toggleReminder}
      />
      {reminder && (
        <ListRow
          icon={Hourglass}
          title={`After ${formatReminderInterval(reminder.intervalHours)}`}
          detail={
            subject.type === 'medicine'
              ? 'From the last dose'
              : `From the last ${REMINDER_ENTRY_NOUNS[subject.type]}’s start`
          }
          onPress={openIntervalSheet}
        />
      )}
    </ListGroup>
  );
}
