import {
  formatFireTime,
  listPlannedNotifications,
  type PlannedReminder,
} from '@baby-tracker/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { useNotificationPermission } from '../../services/use-notification-permission';
import { Button } from '../../ui/controls/button';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { useIsCompact, type Tone } from '../../ui/theme/theme';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

function PermissionCard(): ReactNode {
  const { notifications, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  return (
    <HeroCard tone="bottle">
      <CardLabel icon={BellOff} tone="bottle" label="Reminders can’t reach you" />
      <Text variant="heading" role="alert">
        Notifications are off
      </Text>
      <Text color="textMuted" style={{ marginBottom: 8 }}>
        Allow them to get reminders. Logging works either way.
      </Text>
      {permission === 'requestable' ? (
        <Button
          label="Allow notifications"
          tone="bottle"
          onPress={notifications.requestPermission}
        />
      ) : (
        <Button label="Open settings" tone="bottle" onPress={openSystemSettings} />
      )}
    </HeroCard>
  );
}

function NextReminderCard({
  tone,
  title,
  detail,
}: {
  tone: Tone;
  title: string;
  detail: string;
}): ReactNode {
  const isCompact = useIsCompact();
  return (
    <HeroCard tone={tone}>
      <CardLabel icon={Bell} tone={tone} label="Next reminder" />
      <Text variant={isCompact ? 'title' : 'display'}>{title}</Text>
      <Text color="textMuted">{detail}</Text>
    </HeroCard>
  );
}

/** When the next reminder fires, or why none will. */
export function RemindersHero({ plan }: { plan: PlannedReminder[] }): ReactNode {
  const permission = useNotificationPermission();
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const notification = listPlannedNotifications(plan).find(({ fireTime }) => fireTime > now);
  const hasReminders = plan.length > 0;
  const isPromptPending = permission === 'requestable' && !hasReminders;

  if (permission !== 'granted' && !isPromptPending) {
    return <PermissionCard />;
  }
  if (notification === undefined) {
    return hasReminders ? (
      <NextReminderCard tone="bottle" title="None for now" detail="Your next entry sets it." />
    ) : (
      <NextReminderCard tone="bottle" title="None set" detail="Turn one on if it would help." />
    );
  }
  return (
    <NextReminderCard
      tone={ENTRY_KINDS[notification.target.entryType].tone}
      title={formatFireTime(notification.fireTime, now, formatter)}
      detail={notification.title}
    />
  );
}
