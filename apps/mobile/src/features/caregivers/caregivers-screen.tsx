import type { Family } from '@baby-tracker/domain';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';

import { InvitationButtons, InvitationCard } from './invitation';
import { SharingCard } from './sharing-card';
import { CaregiverRow, InviterRow } from './sharing-rows';
import { SharingTerms } from './sharing-terms';
import { findOpenInvitation, useCachedFamily, useFamily } from './use-family';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Skeleton } from '../../ui/feedback/skeleton';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stacks';
import { useAccount } from '../account/use-account';

function SharingLists({ caregivers, inviters }: Family): ReactNode {
  const { profile } = useAccount();
  const joinedLogs = inviters.filter(({ isAccepted }) => isAccepted);
  return (
    <>
      {profile.displayName === '' && caregivers.length + joinedLogs.length > 0 && (
        <Notice
          message="Your name shows on the entries you log."
          action={{ label: 'Add it', onPress: () => router.navigate('/sheets/display-name') }}
        />
      )}
      {caregivers.length > 0 && (
        <Section title="In your log">
          <ListGroup>
            {caregivers.map((sharing) => (
              <CaregiverRow key={sharing.id} sharing={sharing} />
            ))}
          </ListGroup>
        </Section>
      )}
      {joinedLogs.length > 0 && (
        <Section title="Shared with you">
          <ListGroup>
            {joinedLogs.map((sharing) => (
              <InviterRow key={sharing.id} sharing={sharing} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function SharingListSkeleton(): ReactNode {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading caregivers"
      gap={8}
      style={{ marginTop: 8 }}
    >
      <Skeleton height={24} width={120} />
      <Skeleton height={70} />
    </Column>
  );
}

export function CaregiversScreen(): ReactNode {
  const { data: family, error, isPending, refetch } = useFamily();
  const cachedFamily = useCachedFamily();
  const invitation = findOpenInvitation(family);
  return (
    <Screen
      header={<StackHeader title="Caregivers" />}
      footer={
        invitation ? (
          <InvitationButtons key={invitation.id} invitation={invitation} />
        ) : (
          <Button
            label="Invite a caregiver"
            icon={UserRoundPlus}
            onPress={() => router.navigate('/sheets/invite')}
          />
        )
      }
    >
      {invitation ? (
        <InvitationCard invitation={invitation} />
      ) : (
        <SharingCard
          title="Log the day together"
          detail="A partner, grandparent or nanny sees each feed, nap and diaper as it happens."
        />
      )}
      {error && (
        <Notice message={error.message} action={{ label: 'Retry', onPress: () => refetch() }} />
      )}
      {isPending ? <SharingListSkeleton /> : <SharingLists {...(family ?? cachedFamily)} />}
      <Section title="What is shared">
        <SharingTerms />
      </Section>
    </Screen>
  );
}
