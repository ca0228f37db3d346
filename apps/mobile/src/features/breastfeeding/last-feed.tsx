import { describeEntry, formatTimeSince, joinDetails, type Entry } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useClockValue, useCurrentMinute } from '../../services/use-clock';
import { Touchable } from '../../ui/controls/touchable';
import { CardLabel } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { ENTRY_KINDS, openEntryForm } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

const CARD_TITLES = { feed: 'Last feed', bottle: 'Last bottle' };

interface LastFeedProps {
  feed: Entry<'feed' | 'bottle'>;
  /** The type whose title, icon and color the surrounding card has. */
  cardType: 'feed' | 'bottle';
}

/** The large answer of Today's main card: the time since `feed`. */
export function LastFeed({ feed, cardType }: LastFeedProps): ReactNode {
  const formatter = useFormatter();
  const { icon, tone } = ENTRY_KINDS[cardType];
  const startText = formatter.formatRelativeTime(feed.occurredAt, useCurrentMinute());
  const label = joinDetails([CARD_TITLES[cardType], startText]);
  const timeSince = useClockValue((now) => formatTimeSince(feed.occurredAt, now));
  const { title, detail } = describeEntry(feed, formatter);
  const description = joinDetails([feed.type === 'bottle' && title, detail]);
  return (
    <Touchable
      label={`${label}, ${timeSince}, ${description}`}
      onPress={() => openEntryForm(feed.type, feed)}
    >
      <CardLabel icon={icon} tone={tone} label={label} />
      <Text variant="display" style={{ marginTop: 8, marginBottom: 2 }}>
        {timeSince}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Touchable>
  );
}
