import type { PumpAvailability } from '@baby-tracker/mobile/src/services/pump-transport';
import { useServices } from '@baby-tracker/mobile/src/services/services';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './panel-controls';
import { pumpConditions } from '../pump/dev-pump';
import type { PumpSimulator } from '../pump/pump-simulator';

const TOGGLES = [
  { field: 'isInRange', label: 'In range' },
  { field: 'isDiscoverable', label: 'Discoverable' },
  { field: 'isScanFailing', label: 'Scan fails' },
  { field: 'isRefusingConnections', label: 'Refuses connections' },
] as const;

const AVAILABILITY_OPTIONS: { availability: PumpAvailability; label: string }[] = [
  { availability: 'ready', label: 'Bluetooth on' },
  { availability: 'bluetooth_off', label: 'Bluetooth off' },
  { availability: 'permission_denied', label: 'Bluetooth denied' },
  { availability: 'unsupported', label: 'No Bluetooth' },
];

export function PumpSection(): ReactNode {
  // `createDevServices` injects the simulator on every platform.
  const simulator = useServices().pumpTransport as PumpSimulator;
  const conditions = useStore(pumpConditions);
  const { lastSwitchFrame, frameFormat } = conditions;
  const status =
    lastSwitchFrame === null
      ? 'Pair it first: Settings, Pump pairing.'
      : `Session ${lastSwitchFrame.sessionNo}: ${lastSwitchFrame.event}`;
  return (
    <>
      <PanelSection title="Pump simulator" status={status}>
        <PanelButton label="Pump on" onPress={simulator.switchOn} />
        <PanelButton label="Pump off" onPress={simulator.switchOff} />
        <PanelButton label="Repeat last event" onPress={simulator.repeatLastEvent} />
        <PanelButton label="Garbled frame" onPress={simulator.sendGarbledFrame} />
        {TOGGLES.map(({ field, label }) => (
          <PanelButton
            key={field}
            label={label}
            isOn={conditions[field]}
            onPress={() => pumpConditions.setState({ [field]: !conditions[field] })}
          />
        ))}
        <PanelButton
          label="JSON frames"
          isOn={frameFormat === 'json'}
          onPress={() =>
            pumpConditions.setState({ frameFormat: frameFormat === 'json' ? 'bytes' : 'json' })
          }
        />
      </PanelSection>
      <PanelSection title="Bluetooth">
        {AVAILABILITY_OPTIONS.map(({ availability, label }) => (
          <PanelButton
            key={availability}
            label={label}
            isOn={conditions.availability === availability}
            onPress={() => pumpConditions.setState({ availability })}
          />
        ))}
      </PanelSection>
    </>
  );
}
