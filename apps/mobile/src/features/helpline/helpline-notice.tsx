import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../services/use-is-online';
import { Notice } from '../../ui/feedback/notice';
import { useAccount } from '../account/use-account';
import { useEntitlement } from '../subscription/use-entitlement';

/** Says why a call cannot start now. Shows nothing if the only reason is never having subscribed. */
export function HelplineNotice(): ReactNode {
  const { isExpired } = useAccount();
  const isOnline = useIsOnline();
  const { entitlement, isActive, checkStatus, refetchEntitlement } = useEntitlement();
  const hasLapsed = !isActive && entitlement.expiresAt !== null;
  if (isExpired) {
    return (
      <Notice
        icon={CloudOff}
        message="Sign in again to use the Helpline."
        action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  if (!isOnline) {
    const message = hasLapsed
      ? 'You’re offline, so we can’t check whether your subscription has renewed.'
      : 'You’re offline. You can call as soon as you have a connection.';
    return <Notice icon={CloudOff} message={message} />;
  }
  if (!isActive && checkStatus !== 'confirmed') {
    return (
      <Notice
        icon={CloudOff}
        message="We couldn’t check your subscription."
        action={{ label: 'Check again', onPress: refetchEntitlement }}
      />
    );
  }
  return (
    hasLapsed && <Notice message="Your subscription has ended. Your care plans are still here." />
  );
}
