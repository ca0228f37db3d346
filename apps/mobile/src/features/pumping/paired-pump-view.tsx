import {
  formatTimeSince,
  getPumpConnectionState,
  type PairedPump,
  type PumpConnectionState,
} from '@baby-tracker/domain';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { PairingLayout, type PairingMessage } from './pairing-layout';
import { usePumpController, usePumpState } from './pump-provider';
import { useClockValue } from '../../services/use-clock';
import { PumpIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { useOverlays } from '../../ui/feedback/overlays';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useCloseScreen } from '../../ui/layout/use-close-screen';

/** An attempt stays pending while the pump is off, so "connecting" reads as "disconnected" does. */
export const CONNECTION_LABELS: Record<PumpConnectionState, string> = {
  disconnected: 'Not connected',
  connecting: 'Not connected',
  connected: 'Connected',
  session_active: 'Running',
};

const CONNECTED_MESSAGE: PairingMessage = {
  icon: BluetoothConnected,
  title: 'Your pump is connected',
  message: 'Open this app and switch your pump on. The session is logged for you.',
};

const WAITING_MESSAGE: PairingMessage = {
  icon: BluetoothSearching,
  title: 'Waiting for your pump',
  message: 'It reconnects by itself when it’s switched on and near your phone.',
};

export function PairedPumpRows({ pump }: { pump: PairedPump }): ReactNode {
  const { forgetPump } = usePumpController();
  const { askConfirmation } = useOverlays();
  const connectionState = usePumpState(getPumpConnectionState);
  // An idle pump sends no frames, but an open link shows that it is there.
  const timeSince = useClockValue((now) =>
    formatTimeSince(connectionState === 'connected' ? now : pump.lastSeenAt, now),
  );

  async function confirmForgetting(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Forget this pump?',
      message: 'It stops logging for you. The sessions it has saved stay in your history.',
      confirmLabel: 'Forget pump',
    });
    if (isConfirmed) {
      await forgetPump();
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={PumpIcon}
        tone="pump"
        title={pump.name}
        detail={`${CONNECTION_LABELS[connectionState]} · last seen ${timeSince.toLowerCase()}`}
      />
      <ListRow icon={Unlink} tone="danger" title="Forget this pump" onPress={confirmForgetting} />
    </ListGroup>
  );
}

export function PairedPumpView({ pump }: { pump: PairedPump }): ReactNode {
  const isConnected = usePumpState(({ linkStatus }) => linkStatus === 'connected');
  const closeScreen = useCloseScreen();
  return (
    <PairingLayout
      {...(isConnected ? CONNECTED_MESSAGE : WAITING_MESSAGE)}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <PairedPumpRows pump={pump} />
    </PairingLayout>
  );
}
