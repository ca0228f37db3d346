import type { Sharing } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { OnboardingHeader } from './onboarding-header';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { InvitationButtons, InvitationCard } from '../caregivers/invitation';
import { SharingTerms } from '../caregivers/sharing-terms';

export function InvitationScreen({ invitation }: { invitation: Sharing }): ReactNode {
  return (
    <Screen
      header={<OnboardingHeader title="You’re invited" />}
      footer={<InvitationButtons invitation={invitation} />}
    >
      <InvitationCard invitation={invitation} />
      <SharingTerms />
      <Text variant="caption" color="textMuted" align="center">
        You can leave at any time, in Settings.
      </Text>
    </Screen>
  );
}
