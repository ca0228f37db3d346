import {
  getSubjectId,
  isSameSubject,
  listReminderSubjects,
  type PlannedReminder,
  type ReminderRecords,
  type ReminderSubject,
} from '@baby-tracker/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ReminderCard } from './reminder-card';
import { RemindersHero } from './reminders-hero';
import { useReminderRecords } from './use-reminder-records';
import { useReminderPlan } from './use-reminders';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/feedback/notice';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { startLogging } from '../entries/entry-kinds';

function ReminderSections({
  plan,
  records,
}: {
  plan: PlannedReminder[];
  records: ReminderRecords;
}): ReactNode {
  const subjects = listReminderSubjects(plan, records);
  const feedingSubjects = subjects.filter(({ type }) => type !== 'medicine');

  function renderCard(subject: ReminderSubject): ReactNode {
    return (
      <ReminderCard
        key={getSubjectId(subject)}
        subject={subject}
        reminder={plan.find((reminder) => isSameSubject(reminder.subject, subject))}
      />
    );
  }

  return (
    <>
      {feedingSubjects.length > 0 && (
        <Section title="Feeds and pumping">{feedingSubjects.map(renderCard)}</Section>
      )}
      {!records.hiddenTypes.includes('medicine') && (
        <Section title="Medicine and vitamins">
          {subjects.filter(({ type }) => type === 'medicine').map(renderCard)}
          <ListGroup>
            <ListRow
              icon={Plus}
              title="Log a medicine"
              detail="It shows here after its first dose"
              onPress={() => startLogging('medicine')}
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}

/** expo-notifications cannot read this permission, so the row stays after it is granted. */
function ExactAlarmRow(): ReactNode {
  const { openExactAlarmSettings } = useServices().notifications;
  return (
    openExactAlarmSettings && (
      <ListGroup>
        <ListRow
          icon={AlarmClock}
          tone="bottle"
          title="Get them on time"
          detail="They can be an hour late or more unless this app is allowed under “Alarms & reminders”"
          onPress={openExactAlarmSettings}
        />
      </ListGroup>
    )
  );
}

export function RemindersScreen(): ReactNode {
  const records = useReminderRecords();
  const plan = useReminderPlan();
  return (
    <Screen header={<StackHeader title="Reminders" />}>
      {plan && records && (
        <>
          <RemindersHero plan={plan} />
          <ReminderSections plan={plan} records={records} />
          <Section title="Good to know">
            <ExactAlarmRow />
            <Notice
              icon={Users}
              message="Reminders are for this phone only. Entries from another phone move them when this app is open and online."
            />
          </Section>
        </>
      )}
    </Screen>
  );
}
