import {
  buildUpdateChange,
  describeEntry,
  formatCompactDuration,
  formatDuration,
  getAwakeSeconds,
  getElapsedSeconds,
  joinDetails,
  startSleepTimer,
  type Baby,
  type Entry,
} from '@baby-tracker/domain';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';

import { useSleepTimer, useStopSleep, type SleepTimer } from './use-sleep-timer';
import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { Halo } from '../../ui/art/halo';
import { Sticker } from '../../ui/art/sticker';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { Field } from '../../ui/fields/field';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Centered, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useWrites } from '../account/use-writes';
import { useRouteBaby } from '../babies/use-route-baby';
import { openEntryForm } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';
import { TimerHeader } from '../timers/timer-header';
import { useCloseAfterTimer } from '../timers/use-close-after-timer';
import { useTimerActions } from '../timers/use-timers';

function AsleepReadout({ timer, baby }: { timer: SleepTimer; baby: Baby }): ReactNode {
  const { clock } = useServices();
  const { saveChanges } = useWrites();
  const isCompact = useIsCompact();
  const startText = useFormatter().formatRelativeTime(timer.occurredAt, useCurrentMinute());
  const [isChoosingStart, setIsChoosingStart] = useState(false);

  function correctStart(time: number): void {
    void saveChanges([buildUpdateChange(timer, { occurredAt: Math.min(time, clock.getNow()) })]);
  }

  return (
    <>
      <Text variant="label" color="sleep" align="center">
        {baby.payload.name} is asleep
      </Text>
      <Stopwatch
        variant={isCompact ? 'timerCompact' : 'timer'}
        getSeconds={(now) => getElapsedSeconds(timer.occurredAt, now)}
      />
      <Row wraps justify="center">
        <Chip
          icon={Pencil}
          label={`Started ${startText}`}
          tone="sleep"
          isSelected={isChoosingStart}
          onPress={() => setIsChoosingStart(!isChoosingStart)}
        />
        <Chip
          icon={Sunrise}
          label="Woke up earlier"
          onPress={() => openEntryForm('sleep', timer)}
        />
      </Row>
      {isChoosingStart && (
        <Field isActive>
          <TimeChooser
            time={timer.occurredAt}
            onChange={correctStart}
            onClose={() => setIsChoosingStart(false)}
          />
        </Field>
      )}
    </>
  );
}

function AwakeReadout({
  lastSleep,
  baby,
}: {
  lastSleep: Entry<'sleep'> | null;
  baby: Baby;
}): ReactNode {
  const { name } = baby.payload;
  const isCompact = useIsCompact();
  const awakeSeconds = getAwakeSeconds(lastSleep, useCurrentMinute());
  return (
    <>
      <Text variant="label" color="sleep" align="center">
        {awakeSeconds === null ? `Start when ${name} falls asleep` : `${name} has been awake for`}
      </Text>
      {awakeSeconds === null ? (
        <Text variant={isCompact ? 'timerCompact' : 'timer'} color="textMuted">
          00:00
        </Text>
      ) : (
        <Text variant="amount">{formatCompactDuration(awakeSeconds)}</Text>
      )}
    </>
  );
}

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

export function SleepScreen(): ReactNode {
  const baby = useRouteBaby();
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
      <Centered gap={8}>
        <Row style={{ marginBottom: haloSize / 12 }}>
          <Halo tone="sleep" size={haloSize}>
            <Sticker name="moon" size={haloSize * 0.58} />
          </Halo>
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
