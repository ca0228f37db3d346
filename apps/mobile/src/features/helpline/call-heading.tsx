import { formatDuration, getElapsedSeconds, joinDetails, type Call } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { TOPIC_APPEARANCES } from './call-topics';
import { useCurrentMinute } from '../../services/use-clock';
import { IconBadge } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';

/** An ended call's topic, consultant, time and duration. */
export function CallHeading({ call }: { call: Call }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const { label, icon, tone } = TOPIC_APPEARANCES[call.topic];
  const { consultantName, createdAt, startedAt, connectedAt, endedAt } = call;
  const duration =
    connectedAt === null || endedAt === null
      ? 'not connected'
      : formatDuration(getElapsedSeconds(connectedAt, endedAt));
  return (
    <Row gap={12}>
      <IconBadge glyph={icon} tone={tone} />
      <Column flex={1} gap={2}>
        <Text variant="label">{joinDetails([label, consultantName])}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([formatRelativeTime(startedAt ?? createdAt, now), duration])}
        </Text>
      </Column>
    </Row>
  );
}
