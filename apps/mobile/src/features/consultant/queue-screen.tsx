import { CALL_TOPIC_LABELS, type Call } from '@baby-tracker/domain';
import { router, usePathname } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import {
  ConnectionBadge,
  QueueNotice,
  SIGN_IN_RECOVERY,
  useConnectionStatus,
} from './connection-status';
import { ConsultantOnly } from './consultant-only';
import { PastCalls } from './past-calls';
import { EmptyQueue, QueueSkeleton } from './queue-placeholders';
import { useOpenAssignedCall } from './use-open-assigned-call';
import { useQueue, type Queue } from './use-queue';
import { useRequestAlerts } from './use-request-alerts';
import { WaitingCalls } from './waiting-calls';
import { Button, IconButton } from '../../ui/controls/button';
import { FailureView } from '../../ui/feedback/failure-view';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { TabHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { KeepAwake } from '../call/keep-awake';
import { openCall } from '../call/open-call';

function ActiveCallCard({ call }: { call: Call }): ReactNode {
  return (
    <HeroCard tone="diaper">
      <CardLabel icon={PhoneCall} tone="diaper" label="Your call is in progress" />
      <Text variant="display" style={{ marginBottom: 8 }}>
        {CALL_TOPIC_LABELS[call.topic]}
      </Text>
      <Button label="Return to the call" tone="diaper" onPress={() => openCall(call.id)} />
    </HeroCard>
  );
}

/** `isLive` is true while `queue` follows the server. */
function LoadedQueue({ queue, isLive }: { queue: Queue; isLive: boolean }): ReactNode {
  const { activeCall, waitingCalls } = queue;
  const canAccept = isLive && activeCall === null;
  useOpenAssignedCall(activeCall);
  useRequestAlerts(queue, canAccept);
  return (
    <>
      {activeCall !== null && <ActiveCallCard call={activeCall} />}
      {activeCall === null && waitingCalls.length === 0 && <EmptyQueue />}
      <WaitingCalls queue={queue} canAccept={canAccept} />
      <PastCalls showsError={isLive} />
    </>
  );
}

function QueueContent(): ReactNode {
  const { data: queue, error, refetch } = useQueue();
  const status = useConnectionStatus();
  const isLive = status === 'connected' && error === null;
  const header = (
    <TabHeader title="Queue">
      <ConnectionBadge status={status} />
      <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/account')} />
    </TabHeader>
  );

  if (queue === undefined && error !== null) {
    const recovery =
      status === 'expired'
        ? SIGN_IN_RECOVERY
        : { message: error.message, actionLabel: 'Try again', onAction: refetch };
    return (
      <Screen header={header} isScrollable={false}>
        <FailureView title="We couldn’t load the queue" {...recovery} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <QueueNotice status={status} isStale={queue !== undefined && !isLive} />
      {queue === undefined ? <QueueSkeleton /> : <LoadedQueue queue={queue} isLive={isLive} />}
    </Screen>
  );
}

export function QueueScreen(): ReactNode {
  // A locked phone gets no alerts, so the screen stays awake under the note form and Settings too.
  const isCallOpen = usePathname() === '/call';
  return (
    <ConsultantOnly>
      <QueueContent />
      {!isCallOpen && <KeepAwake />}
    </ConsultantOnly>
  );
}
