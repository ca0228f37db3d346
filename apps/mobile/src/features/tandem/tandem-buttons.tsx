import { getRunningSide, setFeedTimerPaused, startFeedTimer } from '@baby-tracker/domain';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useStopTandem } from './use-stop-tandem';
import type { TandemFeed } from './use-tandem-feeds';
import { Button } from '../../ui/controls/button';
import { Row } from '../../ui/layout/stacks';
import { useFeedTimerActions, type FeedTimer } from '../breastfeeding/use-feed-timer';
import { useTimerActions } from '../timers/use-timers';

/** The actions that apply to both babies. `timers` are those that `feeds` have. */
export function TandemButtons({
  feeds,
  timers,
}: {
  feeds: TandemFeed[];
  timers: FeedTimer[];
}): ReactNode {
  const { startTimers } = useTimerActions();
  const { updateFeedTimers } = useFeedTimerActions();
  const stopTandem = useStopTandem(timers);
  const isRunning = timers.some(({ payload }) => getRunningSide(payload) !== null);

  function startFeeds(): Promise<void> {
    return startTimers(
      feeds.map(({ baby, side }) => ({
        baby,
        buildContent: (entryId, now) => startFeedTimer(entryId, side, now),
      })),
    );
  }

  function togglePause(): Promise<void> {
    return updateFeedTimers(timers, (timer, now) => setFeedTimerPaused(timer, isRunning, now));
  }

  if (timers.length === 0) {
    return <Button label="Start both" icon={Play} isIconFilled tone="feed" onPress={startFeeds} />;
  }
  if (timers.length === 1) {
    return <Button label="Stop and save" icon={Check} onPress={stopTandem} />;
  }
  return (
    <Row wraps>
      <Button
        label={isRunning ? 'Pause both' : 'Resume both'}
        variant="tinted"
        onPress={togglePause}
      />
      <Button grows label="Stop both" icon={Check} onPress={stopTandem} />
    </Row>
  );
}
