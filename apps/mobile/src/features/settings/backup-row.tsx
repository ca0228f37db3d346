import { formatCount } from '@baby-tracker/domain';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCurrentMinute } from '../../services/use-clock';
import { useIsOnline } from '../../services/use-is-online';
import { LAST_SYNCED_AT } from '../../sync/sync-logs';
import { ListRow } from '../../ui/layout/list';
import { useAccount } from '../account/use-account';
import { useLocalValue } from '../account/use-local-value';
import { useUnsyncedCounts } from '../account/use-unsynced-counts';
import { useFormatter } from '../forms/use-formatter';

/** The sync status, in a parent's words. */
export function BackupRow(): ReactNode {
  const { sync, isExpired } = useAccount();
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const isOnline = useIsOnline();
  const isSyncing = useStore(sync.status, (status) => status.isSyncing);
  const [lastSyncedAt] = useLocalValue(LAST_SYNCED_AT);
  const counts = useUnsyncedCounts();
  if (counts === undefined) {
    return null;
  }
  if (isExpired) {
    return (
      <ListRow
        icon={CloudOff}
        tone="bottle"
        title="Sign in again to back up"
        detail="Your entries are saved on this phone"
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  if (counts.pendingCount > 0) {
    const title = `${formatCount(counts.pendingCount, 'change')} saved on this phone`;
    if (!isOnline) {
      return (
        <ListRow
          icon={CloudOff}
          tone="bottle"
          title={title}
          detail="We’ll back up when you’re online"
        />
      );
    }
    return (
      <ListRow
        icon={CloudUpload}
        tone="bottle"
        title={title}
        detail={isSyncing ? 'Backing up now' : 'Tap to back up now'}
        onPress={() => sync.requestSync()}
      />
    );
  }
  if (counts.rejectedCount > 0) {
    return (
      <ListRow
        icon={CloudAlert}
        tone="danger"
        title={`${formatCount(counts.rejectedCount, 'entry', 'entries')} only on this phone`}
        detail="Marked in History for you to check"
        onPress={() => router.dismissTo('/history')}
      />
    );
  }
  return (
    <ListRow
      icon={CloudCheck}
      tone="diaper"
      title="Everything is backed up"
      detail={
        lastSyncedAt === null ? undefined : `Last checked ${formatRelativeTime(lastSyncedAt, now)}`
      }
    />
  );
}
