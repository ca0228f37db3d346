import { getElapsedSeconds, type Call } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useHelpline } from './use-helpline';
import { useQueueStatus } from './use-queue-status';
import { useAccount } from '../account/use-account';
import { openCall } from '../call/open-call';
import { useCallAssignment } from '../call/use-call-assignment';
import { TimerBanner } from '../timers/timer-banner';

export function openCallScreen({ id, status }: Call): void {
  if (status === 'active') {
    openCall(id);
  } else {
    router.navigate('/waiting');
  }
}

interface BannerProps {
  call: Call;
  isOnThisPhone: boolean;
}

function QueueBanner({ call, isOnThisPhone }: BannerProps): ReactNode {
  const { ordinalPosition, isConnected, getWaitSeconds } = useQueueStatus(call);
  const connectedDetail = isOnThisPhone ? 'Keep the app open' : 'Tap to take it here';
  return (
    <TimerBanner
      icon={isConnected ? Video : WifiOff}
      tone={isConnected ? 'pump' : 'bottle'}
      title={isConnected ? `Helpline · ${ordinalPosition} in line` : 'Helpline · reconnecting'}
      detail={isConnected ? connectedDetail : 'Check your connection'}
      getSeconds={getWaitSeconds}
      onPress={() => openCallScreen(call)}
    />
  );
}

function ActiveCallBanner({ call, isOnThisPhone }: BannerProps): ReactNode {
  const { store } = useAccount();
  const { connectedAt, consultantName } = call;
  return (
    <TimerBanner
      icon={Video}
      tone="diaper"
      title={isOnThisPhone ? 'Return to your call' : 'Call on your other phone'}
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
  const isOnThisPhone = useCallAssignment().assignedCallId === call?.id;
  if (call?.status === 'waiting') {
    return <QueueBanner call={call} isOnThisPhone={isOnThisPhone} />;
  }
  return (
    call?.status === 'active' && <ActiveCallBanner call={call} isOnThisPhone={isOnThisPhone} />
  );
}
