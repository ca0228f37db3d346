import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '../../ui/layout/app-stack';
import { AccountProvider } from '../account/account-provider';
import { LockScreenUpdater } from '../lock-screen/lock-screen-updater';
import { PumpProvider } from '../pumping/pump-provider';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import { useSession } from '../session/session-store';

export function AccountLayout(): ReactNode {
  const session = useSession();
  if (session === null) {
    return <Redirect href="/sign-in" />;
  }
  return (
    <AccountProvider key={session.profile.id} session={session}>
      <PumpProvider>
        <AppStack fullScreenRouteName="call" />
      </PumpProvider>
      <ReminderScheduler />
      <LockScreenUpdater />
    </AccountProvider>
  );
}
