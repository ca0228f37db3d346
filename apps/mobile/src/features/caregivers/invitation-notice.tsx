import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { getPersonName, useFamily } from './use-family';
import { Notice } from '../../ui/feedback/notice';

export function InvitationNotice(): ReactNode {
  const invitation = useFamily().data?.inviters.find(({ isAccepted }) => !isAccepted);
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
