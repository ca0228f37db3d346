import { formatCount, SECOND_MS, signOutEndpoint } from '@baby-tracker/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { countUnsyncedRecords } from '../../database/sync-repository';
import { useOverlays } from '../../ui/feedback/overlays';
import { ListRow } from '../../ui/layout/list';
import { useAccount } from '../account/use-account';
import { useSessionStore } from '../session/session-store';

const REVOKE_TIMEOUT_MS = 5 * SECOND_MS;

export function SignOutRow(): ReactNode {
  const { api, profile, store, sync, token } = useAccount();
  const { endSession } = useSessionStore();
  const { askConfirmation } = useOverlays();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function countUnsynced(): Promise<number> {
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(store.reader);
    return pendingCount + rejectedCount;
  }

  async function confirmSignOut(): Promise<boolean> {
    const unsyncedCount = await countUnsynced();
    return (
      unsyncedCount === 0 ||
      askConfirmation({
        title: `${formatCount(unsyncedCount, 'change isn’t', 'changes aren’t')} backed up`,
        message: `Your log stays on this phone, and is backed up the next time you sign in here as ${profile.email}.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      })
    );
  }

  async function signOut(): Promise<void> {
    setIsSigningOut(true);
    await sync.requestSync();
    if (await confirmSignOut()) {
      await api.sendRequest(signOutEndpoint, {}, REVOKE_TIMEOUT_MS);
      // The count is read again, because logging is possible until the screens have closed.
      await endSession(token, async () =>
        (await countUnsynced()) === 0 ? store.closeAndDelete() : store.close(),
      );
    }
    setIsSigningOut(false);
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      detail={isSigningOut ? 'Backing up first' : profile.email}
      onPress={signOut}
    />
  );
}
