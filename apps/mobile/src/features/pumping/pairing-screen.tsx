import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useState, type ReactNode } from 'react';

import { PairedPumpRows, PairedPumpView } from './paired-pump-view';
import { ManualLoggingButton, PairingLayout, type PairingMessage } from './pairing-layout';
import { usePumpController, usePumpState } from './pump-provider';
import { PumpScanView } from './pump-scan-view';
import { usePumpAvailability } from './use-pump-availability';
import type { DiscoveredPump, PumpAvailability } from '../../services/pump-transport';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/button';
import { playSuccessHaptic } from '../../ui/haptics';

const UNAVAILABLE_MESSAGES: Record<Exclude<PumpAvailability, 'ready'>, PairingMessage> = {
  bluetooth_off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    // The settings link opens this app's page, which has no Bluetooth switch.
    message:
      'Your pump needs it. Turn it on in your phone’s quick controls, or from the main page of Settings.',
  },
  permission_denied: {
    icon: Bluetooth,
    title: 'Allow Bluetooth',
    message: 'The app needs your permission to find your pump nearby. You can give it in settings.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t available',
    message: 'This phone can’t connect to a pump. The timer works with any pump.',
  },
};

function PairingFlow(): ReactNode {
  const { pairPump, cancelPairing } = usePumpController();
  const [attempt, setAttempt] = useState<{ pump: DiscoveredPump; hasFailed: boolean } | null>(null);

  async function startAttempt(pump: DiscoveredPump): Promise<void> {
    setAttempt({ pump, hasFailed: false });
    const result = await pairPump(pump);
    if (result === 'paired') {
      playSuccessHaptic();
    } else {
      setAttempt(result === 'failed' ? { pump, hasFailed: true } : null);
    }
  }

  if (attempt === null) {
    return <PumpScanView onChoose={startAttempt} />;
  }
  const { pump, hasFailed } = attempt;
  return (
    <PairingLayout
      icon={hasFailed ? BluetoothOff : BluetoothSearching}
      title={`${hasFailed ? 'We couldn’t connect' : 'Connecting'} to ${pump.name}`}
      message={
        hasFailed
          ? 'Check that it’s on, nearby and not connected to another phone.'
          : 'Keep it close by for a few seconds.'
      }
      footer={
        <>
          <Button
            label={hasFailed ? 'Try again' : 'Connecting'}
            isLoading={!hasFailed}
            onPress={() => startAttempt(pump)}
          />
          {hasFailed ? (
            <Button label="Search again" variant="plain" onPress={() => setAttempt(null)} />
          ) : (
            <Button label="Cancel" variant="plain" onPress={cancelPairing} />
          )}
        </>
      }
    />
  );
}

export function PairingScreen(): ReactNode {
  const { openSystemSettings } = useServices();
  const availability = usePumpAvailability();
  const pairedPump = usePumpState((state) => state.pairedPump);

  if (availability !== null && availability !== 'ready') {
    const canBeEnabled = availability !== 'unsupported';
    return (
      <PairingLayout
        {...UNAVAILABLE_MESSAGES[availability]}
        footer={
          <>
            {canBeEnabled && <Button label="Open settings" onPress={openSystemSettings} />}
            <ManualLoggingButton variant={canBeEnabled ? 'plain' : 'filled'} />
          </>
        }
      >
        {pairedPump && <PairedPumpRows pump={pairedPump} />}
      </PairingLayout>
    );
  }
  if (pairedPump !== null) {
    return <PairedPumpView pump={pairedPump} />;
  }
  return availability === 'ready' ? (
    <PairingFlow />
  ) : (
    <PairingLayout
      icon={Bluetooth}
      title="Pair your pump"
      message="With Bluetooth, a compatible pump logs its sessions for you."
      footer={<ManualLoggingButton />}
    />
  );
}
