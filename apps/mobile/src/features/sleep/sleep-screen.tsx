import {
  describeEntry,
  formatDuration,
  joinDetails,
  startSleepTimer,
  type Baby,
  type Entry,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { AsleepReadout, AwakeReadout } from './sleep-readouts';
import { useSleepTimer, useStopSleep, type SleepTimer } from './use-sleep-timer';
import { useCurrentMinute } from '../../services/use-clock';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered, Row } from '../../ui/layout/stacks';
import { useIsCompact } from '../../ui/theme/theme';
import { BabyChips } from '../babies/baby-chips';
import { useRouteBaby } from '../babies/use-route-baby';
import { openEntryForm } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';
import { TimerHeader } from '../timers/timer-header';
import { useCloseAfterTimer } from '../timers/use-close-after-timer';
import { useTimerActions } from '../timers/use-timers';

function PreviousSleep({ sleep }: { sleep: Entry<'sleep'> }): ReactNode {
  const formatter = useFormatter();
  const startText = formatter.formatRelativeTime(sleep.occurredAt, useCurrentMinute());
  const { detail } = describeEntry(sleep, formatter);
  return (
    <ListGroup>
      <ListRow
        icon={Moon}
        tone="sleep"
        title={`Previous sleep, ${startText}`}
        detail={joinDetails([formatDuration(sleep.payload.durationSeconds), detail])}
        onPress={() => openEntryForm('sleep', sleep)}
      />
    </ListGroup>
  );
}

function SleepButtons({ timer, baby }: { timer: SleepTimer | null; baby: Baby }): ReactNode {
  const { startTimer, discardTimer } = useTimerActions();
  const stopSleep = useStopSleep();
  return (
    <DoubleTapGuard state={timer === null}>
      {timer ? (
        <Row wraps>
          <Button label="Discard" variant="tinted" onPress={() => discardTimer(timer)} />
          <Button grows label="Stop and save" icon={Check} onPress={() => stopSleep(timer)} />
        </Row>
      ) : (
        <Button
          label="Start sleep"
          icon={Play}
          isIconFilled
          tone="sleep"
          onPress={() => startTimer(baby, startSleepTimer)}
        />
      )}
    </DoubleTapGuard>
  );
}

function BabySleepScreen({ baby }: { baby: Baby }): ReactNode {
  const timer = useSleepTimer(baby);
  const lastSleep = useLatestEntry(['sleep'], baby);
  const haloSize = useIsCompact() ? 104 : 232;
  useCloseAfterTimer(Boolean(timer));
  if (timer === undefined || lastSleep === undefined) {
    return <Screen />;
  }
  return (
    <Screen
      header={<TimerHeader type="sleep" baby={baby} />}
      footer={<SleepButtons timer={timer} baby={baby} />}
    >
      <BabyChips
        justify="center"
        babyId={baby.id}
        onChange={({ id }) => router.setParams({ babyId: id })}
      />
      <Centered gap={8}>
        <Row style={{ marginBottom: haloSize / 12 }}>
          <StickerHalo name="moon" tone="sleep" size={haloSize} />
        </Row>
        {timer ? (
          <AsleepReadout timer={timer} baby={baby} />
        ) : (
          <AwakeReadout lastSleep={lastSleep} baby={baby} />
        )}
      </Centered>
      {lastSleep && <PreviousSleep sleep={lastSleep} />}
    </Screen>
  );
}

export function SleepScreen(): ReactNode {
  const baby = useRouteBaby();
  // Without the key, choosing a baby who is awake would count as the end of the other's timer.
  return <BabySleepScreen key={baby.id} baby={baby} />;
}
