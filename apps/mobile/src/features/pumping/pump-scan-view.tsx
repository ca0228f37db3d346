import { formatCount } from '@baby-tracker/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ManualLoggingButton, PairingLayout, type PairingMessage } from './pairing-layout';
import { usePumpScan, type ScanStatus } from './use-pump-scan';
import type { DiscoveredPump } from '../../services/pump-transport';
import { PumpIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { ListGroup, ListRow } from '../../ui/layout/list';

const MESSAGES_WITHOUT_RESULTS: Record<ScanStatus, PairingMessage> = {
  scanning: {
    icon: BluetoothSearching,
    title: 'Looking for your pump',
    message: 'Switch it on and keep it close by.',
  },
  finished: {
    icon: PumpIcon,
    title: 'No pump found',
    message:
      'Check that it’s on and nearby. Only compatible pumps show up here, but the timer works with any pump.',
  },
  failed: {
    icon: BluetoothOff,
    title: 'We couldn’t search',
    message: Platform.select({
      android:
        'Turn Bluetooth off and on, then search again. Android 11 and earlier also need Location turned on.',
      default: 'Turn Bluetooth off and on, then search again.',
    }),
  },
};

function describeResults(pumpCount: number): PairingMessage {
  return {
    icon: Bluetooth,
    title: `${formatCount(pumpCount, 'pump')} nearby`,
    message: 'Choose yours to pair it.',
  };
}

export function PumpScanView({
  onChoose,
}: {
  onChoose: (pump: DiscoveredPump) => unknown;
}): ReactNode {
  const { status, pumps, restartScan } = usePumpScan();
  const isScanning = status === 'scanning';
  const hasResults = pumps.length > 0;
  return (
    <PairingLayout
      {...(hasResults ? describeResults(pumps.length) : MESSAGES_WITHOUT_RESULTS[status])}
      footer={
        <>
          <Button
            label={isScanning ? 'Searching' : 'Search again'}
            variant={isScanning || hasResults ? 'tinted' : 'filled'}
            isLoading={isScanning}
            onPress={restartScan}
          />
          {!hasResults && <ManualLoggingButton />}
        </>
      }
    >
      {hasResults && (
        <ListGroup>
          {pumps.map((pump) => (
            <ListRow
              key={pump.deviceId}
              icon={PumpIcon}
              tone="pump"
              title={pump.name}
              detail="Tap to connect"
              onPress={() => onChoose(pump)}
            />
          ))}
        </ListGroup>
      )}
    </PairingLayout>
  );
}
