import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './use-account';
import { useIsOnline } from '../../services/use-is-online';
import { Notice } from '../../ui/feedback/notice';

/** One failure is often a passing one, and not worth a notice. */
const MIN_NOTICED_FAILURE_COUNT = 2;

/** Says quietly that entries are not being backed up. Shows nothing while they are. */
export function ConnectionNotice(): ReactNode {
  const { sync, isExpired } = useAccount();
  const isOnline = useIsOnline();
  const isFailing = useStore(
    sync.status,
    ({ failureCount }) => failureCount >= MIN_NOTICED_FAILURE_COUNT,
  );
  if (isExpired) {
    return (
      <Notice
        icon={CloudOff}
        message="Saved on this phone. Sign in again to back up."
        action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  if (!isOnline) {
    return <Notice icon={CloudOff} message="Offline. Entries are saved on this phone." />;
  }
  return (
    isFailing && (
      <Notice icon={CloudOff} message="Saved on this phone. We’ll back up when we can." />
    )
  );
}
