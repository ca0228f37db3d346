import { formatStopwatch, getElapsedSeconds, joinDetails } from '@baby-tracker/domain';
import type { LockScreenTimer } from '@baby-tracker/mobile/src/services/lock-screen';
import { useClockValue, useCurrentMinute } from '@baby-tracker/mobile/src/services/use-clock';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './panel-controls';
import { lockScreenStore, notificationsStore } from '../browser/notification-stores';
import { tapReminder } from '../fakes/fake-notifications';

const PERMISSIONS = ['requestable', 'granted', 'blocked'] as const;

function PermissionSection(): ReactNode {
  const state = useStore(notificationsStore);
  const deniesPrompt = state.promptResult !== 'granted';
  return (
    <PanelSection title="Notification permission">
      {PERMISSIONS.map((permission) => (
        <PanelButton
          key={permission}
          label={permission}
          isOn={permission === state.permission}
          onPress={() => notificationsStore.setState({ permission })}
        />
      ))}
      <PanelButton
        label="Deny the prompt"
        isOn={deniesPrompt}
        onPress={() =>
          notificationsStore.setState({ promptResult: deniesPrompt ? 'granted' : 'blocked' })
        }
      />
      <PanelButton
        label="Refuse scheduling"
        isOn={state.refusesScheduling}
        onPress={() => notificationsStore.setState({ refusesScheduling: !state.refusesScheduling })}
      />
    </PanelSection>
  );
}

function RemindersSection(): ReactNode {
  const { reminders } = useStore(notificationsStore);
  const now = useCurrentMinute();
  return (
    <PanelSection
      title="Reminders"
      status={reminders.length === 0 ? 'None scheduled.' : 'Press one to tap its notification.'}
    >
      {reminders.map((reminder) => (
        <PanelButton
          key={reminder.id}
          label={joinDetails([
            reminder.title,
            reminder.fireTime > now ? new Date(reminder.fireTime).toLocaleString() : 'delivered',
          ])}
          onPress={() => tapReminder(notificationsStore, reminder)}
        />
      ))}
    </PanelSection>
  );
}

function describeTimer({ title, detail, stopwatch }: LockScreenTimer, now: number): string {
  const elapsedText =
    stopwatch.status === 'paused'
      ? stopwatch.elapsedText
      : formatStopwatch(getElapsedSeconds(stopwatch.zeroTime, now));
  return joinDetails([title, detail, elapsedText]);
}

function setIsAndroid(isAndroid: boolean): void {
  lockScreenStore.setState({ requiresNotificationPermission: isAndroid });
  notificationsStore.setState({ hasExactAlarmSetting: isAndroid });
  location.reload();
}

function LockScreenSection(): ReactNode {
  const { timers, isDisabled, requiresNotificationPermission } = useStore(lockScreenStore);
  const text = useClockValue((now) => timers.map((timer) => describeTimer(timer, now)).join('\n'));
  return (
    <PanelSection title="Lock screen" status={text || 'No timers.'}>
      <PanelButton
        label="Android’s permissions"
        isOn={requiresNotificationPermission}
        onPress={() => setIsAndroid(!requiresNotificationPermission)}
      />
      <PanelButton
        label="Live Activities off"
        isOn={isDisabled}
        onPress={() => lockScreenStore.setState({ isDisabled: !isDisabled, timers: [] })}
      />
    </PanelSection>
  );
}

/** A phone keeps its real notifications and lock screen, so only the browser has these fakes. */
export function NotificationsSection(): ReactNode {
  return (
    Platform.OS === 'web' && (
      <>
        <PermissionSection />
        <RemindersSection />
        <LockScreenSection />
      </>
    )
  );
}
