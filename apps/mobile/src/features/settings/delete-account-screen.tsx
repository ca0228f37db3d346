import { deleteAccountEndpoint } from '@baby-tracker/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Halo } from '../../ui/art/halo';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Notice } from '../../ui/feedback/notice';
import { useOverlays } from '../../ui/feedback/overlays';
import { Icon } from '../../ui/icon';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { useAccount } from '../account/use-account';
import { useServerMutation } from '../account/use-server-query';
import { useSessionStore } from '../session/session-store';
import { ManageSubscriptionRow } from '../subscription/subscription-rows';

export function DeleteAccountScreen(): ReactNode {
  const { profile, store, token } = useAccount();
  const { endSession } = useSessionStore();
  const { askConfirmation } = useOverlays();
  const deletion = useServerMutation(deleteAccountEndpoint, () =>
    endSession(token, () => store.closeAndDelete()),
  );

  async function deleteAccount(): Promise<void> {
    if (
      await askConfirmation({
        title: 'Delete your account?',
        message: `Everything stored for ${profile.email} will be erased for good. This doesn’t cancel a subscription.`,
        confirmLabel: 'Delete for good',
      })
    ) {
      deletion.mutate({});
    }
  }

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <>
          {deletion.error && <Notice tone="danger" message={deletion.error.message} />}
          <Button
            label="Delete my account"
            tone="danger"
            isLoading={deletion.isPending}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <EmptyState
        illustration={
          <Halo tone="danger" size={132}>
            <Icon glyph={Trash} size={32} color="danger" />
          </Halo>
        }
        title="This can’t be undone"
        message={
          profile.role === 'parent'
            ? 'To keep a copy, use Share first.'
            : 'You will no longer be able to take calls.'
        }
      />
      {profile.role === 'parent' && (
        <ListGroup>
          <ListRow
            icon={Smartphone}
            title="Everything is erased"
            detail="Babies, entries and calls, on our server and all your phones"
          />
          <ListRow
            icon={Users}
            title="Caregivers lose access"
            detail="What you logged for another family stays, without your name"
          />
          <ListRow
            icon={CreditCard}
            title="A subscription is not cancelled"
            detail="Cancel it in the App Store or Google Play to stop payments"
          />
          <ManageSubscriptionRow />
        </ListGroup>
      )}
    </Screen>
  );
}
