import { formatTimeSince } from '@baby-tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useCurrentMinute } from '../../services/use-clock';
import { BottleIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { CardLabel, HeroCard, StatCard } from '../../ui/layout/card';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { LastFeed } from '../breastfeeding/last-feed';
import { openEntryForm } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

/** Today's main card when breastfeeding and pumping are both hidden. */
export function BottleHeroCard(): ReactNode {
  const bottle = useLatestEntry(['bottle']);
  if (bottle === undefined) {
    return null;
  }
  return (
    <HeroCard tone="bottle">
      {bottle ? (
        <LastFeed feed={bottle} cardType="bottle" />
      ) : (
        <>
          <CardLabel icon={BottleIcon} tone="bottle" label="First bottle" />
          <Text variant="display">None yet</Text>
        </>
      )}
      <Column style={{ marginTop: 8 }}>
        <Button
          label="Log a bottle"
          icon={Plus}
          tone="bottle"
          onPress={() => openEntryForm('bottle')}
        />
      </Column>
    </HeroCard>
  );
}

export function BottleCard(): ReactNode {
  const { formatVolume } = useFormatter();
  const now = useCurrentMinute();
  const bottle = useLatestEntry(['bottle']);
  if (bottle === undefined) {
    return null;
  }
  return (
    <StatCard
      icon={BottleIcon}
      tone="bottle"
      label="Last bottle"
      value={bottle ? formatVolume(bottle.payload.amountMl) : 'None yet'}
      detail={bottle ? formatTimeSince(bottle.occurredAt, now) : 'Tap to log one'}
      onPress={() => openEntryForm('bottle')}
    />
  );
}
