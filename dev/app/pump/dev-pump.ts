import type { Clock } from '@baby-tracker/mobile/src/services/clock';
import type { StoreApi } from 'zustand/vanilla';

import { createPumpSimulator, type PumpSimulator } from './pump-simulator';
import { INITIAL_PUMP_SIMULATOR_STATE } from './pump-simulator-state';
import { createDevStore, exposeDevControl } from '../dev-stores';
import type { PhoneConditions } from '../fakes/simulated-phone';

export const pumpConditions = createDevStore('pump', INITIAL_PUMP_SIMULATOR_STATE);

export function createDevPump(clock: Clock, phone: StoreApi<PhoneConditions>): PumpSimulator {
  const simulator = createPumpSimulator(pumpConditions, clock.getNow);
  // A real pump would have ticked during the time that a jump of the dev clock skips.
  phone.subscribe(simulator.sendTick);
  return exposeDevControl('pumpSimulator', simulator);
}
