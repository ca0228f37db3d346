import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useLockScreenTimers } from './use-lock-screen-timers';
import type { LocalValue } from '../../database/local-value';
import { useServices } from '../../services/services';
import { useNotificationPermission } from '../../services/use-notification-permission';
import { Notice } from '../../ui/feedback/notice';
import { useLocalValue } from '../account/use-local-value';

const HAS_ANSWERED_LOCK_SCREEN_OFFER: LocalValue<boolean> = {
  key: 'hasAnsweredLockScreenOffer',
  schema: v.boolean(),
  defaultValue: false,
};

/** Offers the permission beside a running timer, so that starting or stopping one never prompts. */
export function LockScreenOffer(): ReactNode {
  const { lockScreen, notifications } = useServices();
  const permission = useNotificationPermission();
  const timers = useLockScreenTimers() ?? [];
  const [hasAnswered, setHasAnswered] = useLocalValue(HAS_ANSWERED_LOCK_SCREEN_OFFER);
  const needsPermission = lockScreen.requiresNotificationPermission && permission === 'requestable';

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await setHasAnswered(true);
  }

  if (!needsPermission || hasAnswered || timers.length === 0) {
    return null;
  }
  return (
    <Notice
      icon={Smartphone}
      message="See timers on your lock screen."
      action={{ label: 'Turn on', onPress: requestPermission }}
    />
  );
}
