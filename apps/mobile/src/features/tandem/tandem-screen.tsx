import { selectTandemPair, switchFeedTimerSide, type Baby } from '@baby-tracker/domain';
import { Redirect } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';

import { TandemButtons } from './tandem-buttons';
import { TandemColumn } from './tandem-column';
import { useTandemFeeds } from './use-tandem-feeds';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/tokens';
import { useBabies } from '../babies/babies-provider';
import { BabyChip } from '../babies/baby-chips';
import { useRouteBaby } from '../babies/use-route-baby';
import { useFeedTimerActions } from '../breastfeeding/use-feed-timer';
import { useCloseAfterTimer } from '../timers/use-close-after-timer';
import { useActiveTimers, useTimerActions } from '../timers/use-timers';

interface PairProps {
  pair: [Baby, Baby];
  onChooseBaby: (baby: Baby) => void;
}

function PairChooser({ pair, onChooseBaby }: PairProps): ReactNode {
  const { babies } = useBabies();
  return (
    babies.length > pair.length && (
      <Row wraps role="group" aria-label="Babies to feed">
        <Text variant="caption" color="textMuted">
          Pick two
        </Text>
        {babies.map((baby) => (
          <BabyChip
            key={baby.id}
            role="checkbox"
            baby={baby}
            isSelected={pair.includes(baby)}
            onPress={() => onChooseBaby(baby)}
          />
        ))}
      </Row>
    )
  );
}

function TandemTimers({ pair, onChooseBaby }: PairProps): ReactNode {
  const { updateFeedTimers } = useFeedTimerActions();
  const { discardTimers } = useTimerActions();
  const [isSwapped, setIsSwapped] = useState(false);
  const feeds = useTandemFeeds(pair, isSwapped);
  const timers = feeds?.flatMap(({ timer }) => timer ?? []) ?? [];
  const hasTimer = timers.length > 0;
  useCloseAfterTimer(hasTimer);

  if (feeds === undefined) {
    return <Screen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title="Tandem"
          tone="feed"
          closeAction="minimize"
          action={
            hasTimer && (
              <Button
                label="Discard"
                variant="plain"
                tone="feed"
                onPress={() => discardTimers(timers)}
              />
            )
          }
        />
      }
      footer={
        <DoubleTapGuard state={hasTimer}>
          <TandemButtons feeds={feeds} timers={timers} />
        </DoubleTapGuard>
      }
    >
      {timers.length < pair.length && <PairChooser pair={pair} onChooseBaby={onChooseBaby} />}
      <Row gap={16} align="stretch" style={{ flexGrow: 1 }}>
        {feeds.map((feed) => (
          <TandemColumn key={feed.baby.id} feed={feed} />
        ))}
      </Row>
      {/* A toast covers this row. Over the Stop buttons, its Undo would take a tap meant for them. */}
      <Row justify="center" style={{ minHeight: TOUCH_TARGET.minimum }}>
        <Chip
          icon={ArrowLeftRight}
          label="Switch sides"
          onPress={() =>
            hasTimer ? updateFeedTimers(timers, switchFeedTimerSide) : setIsSwapped(!isSwapped)
          }
        />
      </Row>
    </Screen>
  );
}

/** Two babies' feed timers. Babies who are feeding come first in the pair, then the last chosen. */
export function TandemScreen(): ReactNode {
  const { babies } = useBabies();
  const routeBaby = useRouteBaby();
  const timers = useActiveTimers('feed_timer');
  const [chosenIds, setChosenIds] = useState([routeBaby.id]);
  if (timers === undefined) {
    return <Screen />;
  }
  const pair = selectTandemPair(babies, [...timers.map(({ babyId }) => babyId), ...chosenIds]);
  if (pair === null) {
    return <Redirect href="/breastfeed" />;
  }
  return <TandemTimers pair={pair} onChooseBaby={({ id }) => setChosenIds([id, ...chosenIds])} />;
}
