import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { OnboardingHeader } from './onboarding-header';
import { MotherAndBaby } from '../../ui/art/mother-and-baby';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Screen } from '../../ui/layout/screen';
import { useAccount } from '../account/use-account';

/** Shown on a new phone until its first sync has finished. */
export function RestoreScreen(): ReactNode {
  const { sync, isExpired } = useAccount();
  const { failureCount, isSyncing, pullProgress } = useStore(sync.status);
  if (pullProgress !== null) {
    return (
      <Screen>
        <EmptyState
          illustration={<MotherAndBaby size={200} />}
          title="Bringing back your entries"
          message="This happens once on each new phone."
        >
          <ProgressBar label="Restoring your entries" fraction={pullProgress} />
        </EmptyState>
      </Screen>
    );
  }
  if (failureCount === 0) {
    return (
      <Screen>
        <EmptyState illustration={<MotherAndBaby size={200} />} title="Getting things ready" />
      </Screen>
    );
  }
  return (
    <Screen
      header={<OnboardingHeader title="Almost there" />}
      footer={
        isExpired ? (
          <Button label="Sign in again" onPress={() => router.navigate('/sign-in')} />
        ) : (
          <Button label="Try again" isLoading={isSyncing} onPress={() => sync.requestSync()} />
        )
      }
    >
      <EmptyState
        illustration={<StickerHalo name="cloud" tone="sleep" />}
        title="We can’t reach your log yet"
        message={
          isExpired
            ? 'Your entries are safe. Sign in again to bring them to this phone.'
            : 'Your entries are safe. Check your connection, and we’ll keep trying.'
        }
      />
    </Screen>
  );
}
