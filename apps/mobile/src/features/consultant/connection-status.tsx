import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '../../services/use-is-online';
import { Notice } from '../../ui/feedback/notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { useAccount } from '../account/use-account';

const STATUS_BADGES = {
  connected: { label: 'Connected', tone: 'diaper' },
  connecting: { label: 'Connecting', tone: 'bottle' },
  offline: { label: 'Offline', tone: 'danger' },
  expired: { label: 'Signed out', tone: 'danger' },
} as const;

export const SIGN_IN_RECOVERY = {
  message: 'Sign in again to take calls.',
  actionLabel: 'Sign in',
  onAction: (): void => router.navigate('/sign-in'),
};

type ConnectionStatus = keyof typeof STATUS_BADGES;

export function useConnectionStatus(): ConnectionStatus {
  const { socket, isExpired } = useAccount();
  const { isConnected } = useStore(socket.status);
  const isOnline = useIsOnline();
  if (isExpired) {
    return 'expired';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isConnected ? 'connected' : 'connecting';
}

export function ConnectionBadge({ status }: { status: ConnectionStatus }): ReactNode {
  const { label, tone } = STATUS_BADGES[status];
  const { tint, strong } = useToneColors(tone);
  useAnnouncement(label);
  return (
    <Row style={[styles.badge, { backgroundColor: tint }]}>
      <View style={[styles.dot, { backgroundColor: strong }]} />
      <Text variant="labelSmall" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

interface QueueNoticeProps {
  status: ConnectionStatus;
  /** True while the queue on the screen may be out of date. */
  isStale: boolean;
}

export function QueueNotice({ status, isStale }: QueueNoticeProps): ReactNode {
  if (status === 'expired') {
    const { message, actionLabel, onAction } = SIGN_IN_RECOVERY;
    return (
      <Notice
        icon={CloudOff}
        message={message}
        action={{ label: actionLabel, onPress: onAction }}
      />
    );
  }
  return (
    isStale && <Notice icon={CloudOff} message="New requests will appear once you’re connected." />
  );
}

const styles = StyleSheet.create({
  badge: { gap: 6, minHeight: 38, paddingHorizontal: 14, borderRadius: RADIUS.pill },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
