import { buildUpdateChange, type Timer } from '@baby-tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { usePumpState } from './pump-provider';
import { useRunningPumpLabel } from './use-running-pump-label';
import { useRunningPumpActions, type RunningPump } from './use-running-pumps';
import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { PumpIcon } from '../../ui/art/activity-icons';
import { Halo } from '../../ui/art/halo';
import { Chip } from '../../ui/controls/chip';
import { Icon, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useWrites } from '../account/use-writes';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';
import { Stopwatch } from '../timers/stopwatch';

function ReadoutTitle({ icon, title }: { icon: Glyph; title: string }): ReactNode {
  return (
    <>
      {!useIsCompact() && (
        <Halo tone="pump" size={164}>
          <Icon glyph={icon} size={48} color="pump" />
        </Halo>
      )}
      <Text variant="label" color="pump" align="center" style={{ marginTop: 8 }}>
        {title}
      </Text>
    </>
  );
}

function StartTimeEditor({ timer }: { timer: Timer<'pump_timer'> }): ReactNode {
  const { clock } = useServices();
  const { formatRelativeTime } = useFormatter();
  const { saveChanges } = useWrites();
  const [isChoosing, setIsChoosing] = useState(false);

  function saveStartTime(time: number): void {
    void saveChanges([buildUpdateChange(timer, { occurredAt: Math.min(time, clock.getNow()) })]);
  }

  return (
    <>
      <Chip
        icon={Pencil}
        label={`Started ${formatRelativeTime(timer.occurredAt, useCurrentMinute())}`}
        isSelected={isChoosing}
        onPress={() => setIsChoosing(!isChoosing)}
      />
      {isChoosing && (
        <TimeChooser
          time={timer.occurredAt}
          onChange={saveStartTime}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function RunningReadout({ pump }: { pump: RunningPump }): ReactNode {
  const { icon, title, hint } = useRunningPumpLabel(pump);
  const { getPumpSeconds } = useRunningPumpActions();
  return (
    <>
      <ReadoutTitle icon={icon} title={title} />
      <Stopwatch
        variant={useIsCompact() ? 'timerCompact' : 'timer'}
        getSeconds={(now) => getPumpSeconds(pump, now)}
      />
      {pump.type === 'pump_timer' && <StartTimeEditor timer={pump} />}
      <Text variant="caption" color="textMuted" align="center">
        {hint}
      </Text>
    </>
  );
}

export function IdleReadout(): ReactNode {
  const isPumpConnected = usePumpState(({ linkStatus }) => linkStatus === 'connected');
  return (
    <>
      <ReadoutTitle icon={PumpIcon} title="Ready when you are" />
      <Text variant={useIsCompact() ? 'timerCompact' : 'timer'} color="textMuted">
        00:00
      </Text>
      {isPumpConnected && (
        <Text variant="caption" color="textMuted" align="center">
          Switch your pump on and this starts by itself.
        </Text>
      )}
    </>
  );
}
