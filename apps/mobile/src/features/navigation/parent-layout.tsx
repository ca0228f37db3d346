import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '../../ui/layout/app-stack';
import { useAccount } from '../account/use-account';
import { BabiesProvider, useStoredBabies } from '../babies/babies-provider';
import { FeedTimerPrompts } from '../breastfeeding/feed-timer-prompts';
import { CallHistoryCache } from '../helpline/call-history-cache';
import { CallNavigator } from '../helpline/call-navigator';
import { PumpPrompts } from '../pumping/pump-prompts';
import { ReminderTapHandler } from '../reminders/reminder-tap-handler';
import { SleepTimerPrompts } from '../sleep/sleep-timer-prompts';
import { SubscriptionSync } from '../subscription/subscription-sync';

export const PARENT_LAYOUT_SETTINGS = { anchor: '(tabs)' };

/** Every screen below this layout has an active baby. */
export function ParentLayout(): ReactNode {
  const { profile } = useAccount();
  const babies = useStoredBabies();
  if (profile.role === 'consultant') {
    return <Redirect href="/queue" />;
  }
  if (babies === undefined) {
    return null;
  }
  return (
    <BabiesProvider babies={babies} fallback={<Redirect href="/onboarding" />}>
      <AppStack />
      <CallNavigator />
      <CallHistoryCache />
      <SubscriptionSync />
      <FeedTimerPrompts />
      <PumpPrompts />
      <SleepTimerPrompts />
      <ReminderTapHandler />
    </BabiesProvider>
  );
}
