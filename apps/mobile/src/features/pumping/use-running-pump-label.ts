import { listOpenPumpSessionIds } from '@baby-tracker/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';

import { usePumpState } from './pump-provider';
import type { RunningPump } from './use-running-pumps';
import { PumpIcon } from '../../ui/art/activity-icons';
import type { Glyph } from '../../ui/icon';

interface RunningPumpLabel {
  icon: Glyph;
  title: string;
  /** Says how the session will end. */
  hint: string;
}

const LABELS = {
  timer: {
    icon: PumpIcon,
    title: 'Pumping',
    hint: 'The timer keeps going if you lock your phone.',
  },
  connected: {
    icon: Bluetooth,
    title: 'Pump is running',
    hint: 'Switch your pump off and the session is saved.',
  },
  reconnecting: {
    icon: BluetoothSearching,
    title: 'Pumping · reconnecting',
    hint: 'We’re still timing this session.\nKeep your phone near, with Bluetooth on.',
  },
  untracked: {
    icon: BluetoothOff,
    title: 'Pump session in progress',
    hint: 'This phone isn’t connected to that pump.\nStop the session here if it’s over.',
  },
} satisfies Record<string, RunningPumpLabel>;

export function useRunningPumpLabel(pump: RunningPump): RunningPumpLabel {
  const isTracked = usePumpState((state) => listOpenPumpSessionIds(state).includes(pump.id));
  const isConnected = usePumpState(({ linkStatus }) => linkStatus === 'connected');
  if (pump.type === 'pump_timer') {
    return LABELS.timer;
  }
  if (!isTracked) {
    return LABELS.untracked;
  }
  return isConnected ? LABELS.connected : LABELS.reconnecting;
}
