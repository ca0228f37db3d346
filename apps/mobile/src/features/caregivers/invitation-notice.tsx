import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { findOpenInvitation, getPersonName, useFamily } from './use-family';
import { Notice } from '../../ui/feedback/notice';

export function InvitationNotice(): ReactNode {
  const invitation = findOpenInvitation(useFamily().data);
  return (
    invitation && (
      <Notice
        icon={Users}
        tone="sleep"
        message={`${getPersonName(invitation)} invited you to share their log.`}
        action={{ label: 'View', onPress: () => router.navigate('/caregivers') }}
      />
    )
  );
}
