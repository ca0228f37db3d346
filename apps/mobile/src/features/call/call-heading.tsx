import { CALL_TOPIC_LABELS, getElapsedSeconds, type Call } from '@baby-tracker/domain';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardLabel } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { Stopwatch } from '../timers/stopwatch';

interface CallHeadingProps {
  call: Call;
  peerName: string;
  isPeerMuted: boolean;
  clockOffsetMs: number;
}

/** An opaque card, which keeps its contrast over any video. */
export function CallHeading({
  call: { topic, connectedAt },
  peerName,
  isPeerMuted,
  clockOffsetMs,
}: CallHeadingProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card gap={2} style={styles.card}>
      <Text variant={isCompact ? 'label' : 'heading'} role="heading" numberOfLines={2}>
        {peerName}
      </Text>
      <Row wraps style={styles.details}>
        <Text variant="caption" color="textMuted">
          {CALL_TOPIC_LABELS[topic]}
        </Text>
        {connectedAt !== null && (
          <Stopwatch
            variant="captionStrong"
            getSeconds={(now) => getElapsedSeconds(connectedAt, now + clockOffsetMs)}
            style={styles.digits}
          />
        )}
        {isPeerMuted && <CardLabel icon={MicOff} tone="bottle" label="Muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', paddingHorizontal: 18, paddingVertical: 12 },
  details: { rowGap: 2 },
  digits: { fontVariant: ['tabular-nums'] },
});
