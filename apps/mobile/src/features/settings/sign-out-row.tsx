import { formatCount, SECOND_MS, signOutEndpoint } from '@baby-tracker/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { countUnsyncedRecords } from '../../database/sync-repository';
import type { ApiResult } from '../../services/network';
import { useOverlays } from '../../ui/feedback/overlays';
import { ListRow } from '../../ui/layout/list';
import { useAccount } from '../account/use-account';
import { useSessionStore } from '../session/session-store';

/** On a dead connection, a sync would fail only after its own, much longer timeout. */
const SYNC_TIMEOUT_MS = 3 * SECOND_MS;
const REVOKE_TIMEOUT_MS = 5 * SECOND_MS;

export function SignOutRow(): ReactNode {
  const { api, isExpired, profile, store, sync, token } = useAccount();
  const { endSession, retainedSessions } = useSessionStore();
  const { askConfirmation } = useOverlays();
  const [progressText, setProgressText] = useState<string | null>(null);

  async function countUnsynced(): Promise<number> {
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(store.reader);
    return pendingCount + rejectedCount;
  }

  function syncWithTimeout(): Promise<unknown> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolve, SYNC_TIMEOUT_MS);
      void sync
        .requestSync()
        .then(resolve)
        .finally(() => clearTimeout(timeout));
    });
  }

  async function confirmSignOut(): Promise<boolean> {
    const unsyncedCount = await countUnsynced();
    if (unsyncedCount === 0) {
      return askConfirmation({
        title: 'Sign out?',
        message: `To sign in again, you’ll need a connection and a code sent to ${profile.email}.`,
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
      });
    }
    return askConfirmation({
      title: `${formatCount(unsyncedCount, 'change isn’t', 'changes aren’t')} backed up`,
      message: `Your log stays on this phone, and is backed up the next time you sign in here as ${profile.email}.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    });
  }

  async function releaseDatabase(revocation: ApiResult<unknown>): Promise<void> {
    // A server that refuses the token may have lost the account in a restore.
    const mayBeOnlyCopy = isExpired === true || revocation.status === 'refused';
    // The count is read again, because logging is possible until the screens have closed.
    if (!mayBeOnlyCopy && (await countUnsynced()) === 0) {
      return store.closeAndDelete();
    }
    if (revocation.status !== 'ok') {
      await retainedSessions.addSession({ token, profile });
    }
    return store.close();
  }

  async function signOut(): Promise<void> {
    setProgressText('Backing up first');
    await syncWithTimeout();
    if (await confirmSignOut()) {
      setProgressText('Signing out');
      const revocation = await api.sendRequest(signOutEndpoint, {}, REVOKE_TIMEOUT_MS);
      await endSession(token, () => releaseDatabase(revocation));
    }
    setProgressText(null);
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      detail={progressText ?? profile.email}
      onPress={signOut}
    />
  );
}
