import {
  CALL_DISCONNECTION_TIMEOUT_MS,
  CALL_TOPIC_LABELS,
  getReadingMinutes,
  leaveCallEndpoint,
  MINUTE_MS,
  type Call,
  type CallTopic,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { DeviceStatusRow } from './device-status-row';
import { HelplineHeader } from './helpline-header';
import { QueuePosition } from './queue-position';
import { useHelpline, useSetLatestCall } from './use-helpline';
import { useQueueStatus } from './use-queue-status';
import { useClockValue } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered, Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { MAX_TITLE_FONT_SCALE } from '../../ui/theme/tokens';
import { useAccount } from '../account/use-account';
import { useServerMutation } from '../account/use-server-query';
import { useArticleLibrary } from '../articles/use-article-library';
import { formatWaitTime } from '../call/format-wait-time';
import { useMediaCheck } from '../call/use-media-check';

const ARTICLE_IDS: Record<CallTopic, string> = {
  latch_pain: 'deeper-latch',
  low_supply: 'low-supply',
  pumping: 'pumping-basics',
  other: 'getting-enough',
};

function SuggestedArticleRow({ topic }: { topic: CallTopic }): ReactNode {
  const article = useArticleLibrary().articles.find(({ id }) => id === ARTICLE_IDS[topic]);
  return (
    article && (
      <ListRow
        icon={BookOpen}
        tone="feed"
        title={article.title}
        detail={`Read while you wait · ${getReadingMinutes(article)} min`}
        onPress={() => router.navigate({ pathname: '/article', params: { id: article.id } })}
      />
    )
  );
}

/** The server has already requeued the request, so a retry prepares this phone for the next join. */
function JoinFailureNotice({ isVoiceOnly }: { isVoiceOnly: boolean }): ReactNode {
  const { socket } = useAccount();
  const checkMedia = useMediaCheck();
  const [hasRetried, setHasRetried] = useState(false);

  async function retryConnection(): Promise<void> {
    socket.connect();
    setHasRetried((await checkMedia({ isVoiceOnly })) !== null);
  }

  return hasRetried ? (
    <Notice tone="diaper" icon={Check} message="Ready to try again. You kept your place in line." />
  ) : (
    <Notice
      tone="danger"
      message="Connection problem — retry"
      action={{ label: 'Retry', onPress: retryConnection }}
    />
  );
}

function QueueProgress({ call }: { call: Call }): ReactNode {
  const { ordinalPosition, isConnected, getWaitSeconds } = useQueueStatus(call);
  const waitTime = formatWaitTime(useClockValue(getWaitSeconds));
  const title = isConnected ? `You’re ${ordinalPosition} in line` : 'Reconnecting…';
  const connectedMessage = useHelpline().data?.isConsultantOnline
    ? 'You can keep logging while you wait.'
    : 'No consultant is online right now.';
  useAnnouncement(title);
  return (
    <Centered gap={16}>
      <QueuePosition label={ordinalPosition} tone={isConnected ? 'pump' : 'bottle'} />
      <Column gap={4}>
        <Text
          variant="title"
          role="heading"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Column>
          <Text color="textMuted" align="center">
            {CALL_TOPIC_LABELS[call.topic]} · waiting {waitTime}
          </Text>
          <Text color="textMuted" align="center">
            {isConnected
              ? connectedMessage
              : `We’ll hold your place for ${CALL_DISCONNECTION_TIMEOUT_MS / MINUTE_MS} minutes.`}
          </Text>
        </Column>
      </Column>
    </Centered>
  );
}

export function QueueView({ call }: { call: Call }): ReactNode {
  const leaveMutation = useServerMutation(leaveCallEndpoint, useSetLatestCall());
  return (
    <Screen
      header={<HelplineHeader closeAction="minimize" />}
      footer={
        <>
          {leaveMutation.error && <Notice tone="danger" message={leaveMutation.error.message} />}
          <Text variant="caption" color="textMuted" align="center">
            If your baby is hard to wake or is struggling to breathe, call emergency services now.
          </Text>
          <Button
            label="Leave the queue"
            variant="tinted"
            isLoading={leaveMutation.isPending}
            onPress={() => leaveMutation.mutate({ callId: call.id })}
          />
        </>
      }
    >
      {call.statusReason === 'join_failed' && <JoinFailureNotice isVoiceOnly={call.isVoiceOnly} />}
      <QueueProgress call={call} />
      <ListGroup>
        <DeviceStatusRow call={call} />
        <SuggestedArticleRow topic={call.topic} />
      </ListGroup>
    </Screen>
  );
}
