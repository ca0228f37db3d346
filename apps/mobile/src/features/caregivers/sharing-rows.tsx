import { endSharingEndpoint, formatCount, type Sharing } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { getPersonName, useFamilyUpdate } from './use-family';
import { countUnsyncedRecords } from '../../database/sync-repository';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/controls/button';
import { useOverlays } from '../../ui/feedback/overlays';
import { ListRow } from '../../ui/layout/list';
import { useIsCompact } from '../../ui/theme/theme';
import { useAccount } from '../account/use-account';
import { useServerMutation } from '../account/use-server-query';

interface SharingRowProps {
  sharing: Sharing;
  actionLabel: string;
  /** Resolves to whether the sharing should end. */
  confirmEnd: () => Promise<boolean>;
}

function SharingRow({ sharing, actionLabel, confirmEnd }: SharingRowProps): ReactNode {
  const ending = useServerMutation(endSharingEndpoint, useFamilyUpdate());
  const isCompact = useIsCompact();
  const name = getPersonName(sharing);
  const status = sharing.isAccepted ? sharing.email : 'Not accepted yet';

  async function endSharing(): Promise<void> {
    if (await confirmEnd()) {
      ending.mutate({ sharingId: sharing.id });
    }
  }

  return (
    <ListRow
      leading={!isCompact && <Avatar name={name} tone={sharing.isAccepted ? 'sleep' : 'neutral'} />}
      title={sharing.isAccepted ? name : sharing.email}
      detail={ending.error?.message ?? status}
      detailColor={ending.error ? 'danger' : undefined}
      trailing={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${name}`}
          variant="plain"
          tone="danger"
          isLoading={ending.isPending}
          onPress={endSharing}
        />
      }
    />
  );
}

/** Someone whom this account has invited. */
export function CaregiverRow({ sharing }: { sharing: Sharing }): ReactNode {
  const { askConfirmation } = useOverlays();
  const message = sharing.isAccepted
    ? 'They lose access at once, and your log is cleared from their phone. What they have already backed up stays.'
    : 'They will no longer be able to accept your invitation.';
  return (
    <SharingRow
      sharing={sharing}
      actionLabel="Remove"
      confirmEnd={() =>
        askConfirmation({
          title: `Remove ${getPersonName(sharing)}?`,
          message,
          confirmLabel: 'Remove',
        })
      }
    />
  );
}

/** An owner whose log this account has joined. */
export function InviterRow({ sharing }: { sharing: Sharing }): ReactNode {
  const { store, sync } = useAccount();
  const { askConfirmation, showToast } = useOverlays();

  async function confirmLeaving(): Promise<boolean> {
    if (!(await sync.requestSync())) {
      showToast({
        message: 'Connect to the internet first, so your latest entries reach them.',
        isError: true,
      });
      return false;
    }
    const { rejectedCount } = await countUnsyncedRecords(store.reader);
    const outcome =
      rejectedCount === 0
        ? 'What you logged stays with them.'
        : `${formatCount(rejectedCount, 'entry', 'entries')} marked in History could not be backed up and may be lost.`;
    return askConfirmation({
      title: `Leave ${getPersonName(sharing)}’s log?`,
      message: `It will be cleared from this phone. ${outcome}`,
      confirmLabel: 'Leave',
    });
  }

  return <SharingRow sharing={sharing} actionLabel="Leave" confirmEnd={confirmLeaving} />;
}
