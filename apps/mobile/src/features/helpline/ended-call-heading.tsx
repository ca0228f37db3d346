import {
  CALL_TOPIC_LABELS,
  formatCallDuration,
  getCallTime,
  joinDetails,
  type Call,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useCurrentMinute } from '../../services/use-clock';
import { IconBadge } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { CALL_TOPIC_STYLES } from '../call/call-topics';
import { useFormatter } from '../forms/use-formatter';

/** An ended call's topic, consultant, time and duration. */
export function EndedCallHeading({ call }: { call: Call }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const { topic, consultantName } = call;
  const { icon, tone } = CALL_TOPIC_STYLES[topic];
  return (
    <Row gap={12}>
      <IconBadge glyph={icon} tone={tone} />
      <Column flex={1} gap={2}>
        <Text variant="label">{CALL_TOPIC_LABELS[topic]}</Text>
        {consultantName !== null && <Text variant="caption">With {consultantName}</Text>}
        <Text variant="caption" color="textMuted">
          {joinDetails([formatRelativeTime(getCallTime(call), now), formatCallDuration(call)])}
        </Text>
      </Column>
    </Row>
  );
}
