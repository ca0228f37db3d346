import type { PumpFrame } from '@baby-tracker/domain';
import type { PumpAvailability } from '@baby-tracker/mobile/src/services/pump-transport';

import type { PumpFrameFormat } from './encode-pump-frame';

/** Plain JSON. Every field but `lastSwitchFrame` is a control, changed with `store.setState`. */
export interface PumpSimulatorState {
  availability: PumpAvailability;
  /** While false, the link drops, an attempt stays pending and a scan finds nothing. */
  isInRange: boolean;
  /** While false, a scan finds nothing. */
  isDiscoverable: boolean;
  /** While true, a scan fails. */
  isScanFailing: boolean;
  /** While true, each new connection attempt fails. */
  isRefusingConnections: boolean;
  frameFormat: PumpFrameFormat;
  /** The latest "on" or "off", whether or not the phone received it. */
  lastSwitchFrame: PumpFrame | null;
}

export const INITIAL_PUMP_SIMULATOR_STATE: PumpSimulatorState = {
  availability: 'ready',
  isInRange: true,
  isDiscoverable: true,
  isScanFailing: false,
  isRefusingConnections: false,
  frameFormat: 'bytes',
  lastSwitchFrame: null,
};
