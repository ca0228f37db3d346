import { acceptInvitationEndpoint, endSharingEndpoint, type Sharing } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { SharingCard } from './sharing-card';
import { getPersonName, useFamilyUpdate } from './use-family';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Row } from '../../ui/layout/stacks';
import { useServerMutation } from '../account/use-server-query';

export function InvitationCard({ invitation }: { invitation: Sharing }): ReactNode {
  return (
    <SharingCard
      title={`${getPersonName(invitation)} invited you to log together`}
      detail={invitation.email}
    />
  );
}

export function InvitationButtons({ invitation }: { invitation: Sharing }): ReactNode {
  const updateFamily = useFamilyUpdate();
  const acceptance = useServerMutation(acceptInvitationEndpoint, updateFamily);
  const refusal = useServerMutation(endSharingEndpoint, updateFamily);
  const error = acceptance.error ?? refusal.error;
  const input = { sharingId: invitation.id };
  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Row wraps>
        <Button
          label="Decline"
          variant="tinted"
          isDisabled={acceptance.isPending}
          isLoading={refusal.isPending}
          onPress={() => refusal.mutate(input)}
        />
        <Button
          grows
          label="Accept"
          isDisabled={refusal.isPending}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(input)}
        />
      </Row>
    </>
  );
}
