import { DAY_MS, HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import { useClockValue } from '@baby-tracker/mobile/src/services/use-clock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { phoneConditions } from '../dev-services';
import { PanelButton, PanelSection } from './panel-controls';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export function PhoneSection(): ReactNode {
  const { isAirplaneMode, diskFault, clockOffsetMs } = useStore(phoneConditions);
  const clockText = useClockValue((now) => new Date(now).toLocaleString());
  return (
    <>
      <PanelSection title="Phone">
        <PanelButton
          label="Airplane mode"
          isOn={isAirplaneMode}
          onPress={() => phoneConditions.setState({ isAirplaneMode: !isAirplaneMode })}
        />
        <PanelButton
          label="Disk full"
          isOn={diskFault !== null}
          onPress={() =>
            phoneConditions.setState({ diskFault: diskFault === null ? 'full' : null })
          }
        />
      </PanelSection>
      <PanelSection title="Clock" status={clockText}>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => phoneConditions.setState({ clockOffsetMs: clockOffsetMs + stepMs })}
          />
        ))}
        <PanelButton label="Reset" onPress={() => phoneConditions.setState({ clockOffsetMs: 0 })} />
      </PanelSection>
    </>
  );
}
