import { getElapsedSeconds, type Call } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useHelpline } from './use-helpline';
import { useQueueStatus } from './use-queue-status';
import { useAccount } from '../account/use-account';
import { TimerBanner } from '../timers/timer-banner';

export function openCallScreen({ id, status }: Call): void {
  router.navigate(status === 'active' ? { pathname: '/call', params: { id } } : '/waiting');
}

function QueueBanner({ call }: { call: Call }): ReactNode {
  const { ordinalPosition, isConnected, getWaitSeconds } = useQueueStatus(call);
  return (
    <TimerBanner
      icon={isConnected ? Video : WifiOff}
      tone={isConnected ? 'pump' : 'bottle'}
      title={isConnected ? `Helpline · ${ordinalPosition} in line` : 'Helpline · reconnecting'}
      detail={isConnected ? 'We’ll open the call for you' : 'Check your connection'}
      getSeconds={getWaitSeconds}
      onPress={() => openCallScreen(call)}
    />
  );
}

function ActiveCallBanner({ call }: { call: Call }): ReactNode {
  const { store } = useAccount();
  const { connectedAt, consultantName } = call;
  return (
    <TimerBanner
      icon={Video}
      tone="diaper"
      title="Return to your call"
      detail={`With ${consultantName ?? 'your consultant'}`}
      getSeconds={() =>
        connectedAt === null ? 0 : getElapsedSeconds(connectedAt, store.getServerTime())
      }
      onPress={() => openCallScreen(call)}
    />
  );
}

/** Shows the parent's open request, if she has one. */
export function CallBanner(): ReactNode {
  const call = useHelpline().data?.latestCall;
  if (call?.status === 'waiting') {
    return <QueueBanner call={call} />;
  }
  return call?.status === 'active' && <ActiveCallBanner call={call} />;
}
