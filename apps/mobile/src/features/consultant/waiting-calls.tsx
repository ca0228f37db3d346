import {
  CALL_TOPIC_LABELS,
  getElapsedSeconds,
  joinDetails,
  type QueuedCall,
} from '@baby-tracker/domain';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useAcceptCall } from './use-accept-call';
import type { Queue } from './use-queue';
import { useClockValue } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { CALL_TOPIC_STYLES } from '../call/call-topics';
import { formatWaitTime } from '../call/format-wait-time';

interface WaitingCallProps {
  call: QueuedCall;
  clockOffsetMs: number;
  buttonProps: {
    accessibilityLabel: string;
    isDisabled: boolean;
    isLoading: boolean;
    onPress: () => void;
  };
}

function useWaitTime({ createdAt }: QueuedCall, clockOffsetMs: number): string {
  const seconds = useClockValue((now) => getElapsedSeconds(createdAt, now + clockOffsetMs));
  return formatWaitTime(seconds);
}

function NextCallCard({ call, clockOffsetMs, buttonProps }: WaitingCallProps): ReactNode {
  const { icon, tone } = CALL_TOPIC_STYLES[call.topic];
  const waitTime = useWaitTime(call, clockOffsetMs);
  return (
    <HeroCard tone={tone}>
      <CardLabel icon={icon} tone={tone} label={`Next · waiting ${waitTime}`} />
      <Column gap={2} style={{ marginBottom: 8 }}>
        <Text variant="display">{CALL_TOPIC_LABELS[call.topic]}</Text>
        <Text color="textMuted">
          {call.isParentConnected
            ? joinDetails([
                call.isVoiceOnly ? 'Voice call' : 'Video call',
                call.hasSummary && 'feeding summary attached',
              ])
            : 'You can accept once this parent reconnects.'}
        </Text>
      </Column>
      <Button {...buttonProps} label="Accept" icon={call.isVoiceOnly ? Phone : Video} tone={tone} />
    </HeroCard>
  );
}

function WaitingCallRow({ call, clockOffsetMs, buttonProps }: WaitingCallProps): ReactNode {
  const waitTime = useWaitTime(call, clockOffsetMs);
  return (
    <ListRow
      {...CALL_TOPIC_STYLES[call.topic]}
      title={CALL_TOPIC_LABELS[call.topic]}
      detail={joinDetails([
        `Waiting ${waitTime}`,
        call.isVoiceOnly && 'voice only',
        !call.isParentConnected && 'reconnecting',
      ])}
      trailing={<Button {...buttonProps} label="Accept" variant="tinted" size="minimum" />}
    />
  );
}

interface WaitingCallsProps {
  queue: Queue;
  canAccept: boolean;
}

export function WaitingCalls({ queue, canAccept }: WaitingCallsProps): ReactNode {
  const { pendingCallId, acceptCall } = useAcceptCall();
  const [nextCall, ...laterCalls] = queue.waitingCalls;

  function getCallProps(call: QueuedCall): WaitingCallProps {
    const isLoading = pendingCallId === call.id;
    const isAvailable = canAccept && call.isParentConnected && pendingCallId === null;
    return {
      call,
      clockOffsetMs: queue.clockOffsetMs,
      buttonProps: {
        accessibilityLabel: `Accept: ${CALL_TOPIC_LABELS[call.topic]}`,
        isDisabled: !isAvailable && !isLoading,
        isLoading,
        onPress: () => acceptCall(call),
      },
    };
  }

  return (
    <>
      {nextCall && <NextCallCard key={nextCall.id} {...getCallProps(nextCall)} />}
      {laterCalls.length > 0 && (
        <Section title="Also waiting">
          <ListGroup>
            {laterCalls.map((call) => (
              <WaitingCallRow key={call.id} {...getCallProps(call)} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
