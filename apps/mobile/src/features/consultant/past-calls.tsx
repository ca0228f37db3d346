import {
  CALL_TOPIC_LABELS,
  formatCallDuration,
  getCallTime,
  getLocalDate,
  joinDetails,
  type Call,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMinute, useRegionSettings, useToday } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { CALL_TOPIC_STYLES } from '../call/call-topics';
import { useCallHistory } from '../call/use-call-history';
import { useFormatter } from '../forms/use-formatter';

/** "Latch pain · 22 min". */
export function formatCallTitle(call: Call): string {
  return joinDetails([CALL_TOPIC_LABELS[call.topic], formatCallDuration(call)]);
}

function CallSection({ title, calls }: { title: string; calls: Call[] }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  if (calls.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {calls.map((call) => (
          <ListRow
            key={call.id}
            {...CALL_TOPIC_STYLES[call.topic]}
            title={formatCallTitle(call)}
            detail={joinDetails([
              formatRelativeTime(getCallTime(call), now),
              call.consultantNote === null ? 'note missing' : 'note written',
            ])}
            detailColor={call.consultantNote === null ? 'feed' : 'textMuted'}
            onPress={() =>
              router.navigate({ pathname: '/sheets/call-note', params: { id: call.id } })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** `showsError` is false while the screen already explains a lost connection. */
export function PastCalls({ showsError }: { showsError: boolean }): ReactNode {
  const history = useCallHistory();
  const { timeZone } = useRegionSettings();
  const today = useToday();
  const calls = history.data ?? [];

  function isToday(call: Call): boolean {
    return getLocalDate(getCallTime(call), timeZone) === today;
  }

  return (
    <>
      <CallSection title="Your calls today" calls={calls.filter(isToday)} />
      <CallSection title="Earlier calls" calls={calls.filter((call) => !isToday(call))} />
      {showsError && history.isError && (
        <Notice
          message="We couldn’t load your calls."
          action={{ label: 'Try again', onPress: history.refetch }}
        />
      )}
      {history.hasNextPage && (
        <Button
          label="Show more"
          variant="tinted"
          isLoading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </>
  );
}
