import {
  buildUpdateChange,
  formatCompactDuration,
  getAwakeSeconds,
  getElapsedSeconds,
  type Baby,
  type Entry,
} from '@baby-tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';

import type { SleepTimer } from './use-sleep-timer';
import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Field } from '../../ui/fields/field';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useWrites } from '../account/use-writes';
import { openEntryForm } from '../entries/entry-kinds';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';

export function AsleepReadout({ timer, baby }: { timer: SleepTimer; baby: Baby }): ReactNode {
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

export function AwakeReadout({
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
