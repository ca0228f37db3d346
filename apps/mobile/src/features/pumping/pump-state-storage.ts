import { INITIAL_PUMP_STATE, pumpStateSchema, type PumpState } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { AccountStore } from '../../database/account-store';
import type { LocalValue } from '../../database/local-value';
import type { StoreWriter } from '../../database/store-writer';

const CURRENT_STATE: LocalValue<Omit<PumpState, 'closedRangesByDeviceId'>> = {
  key: 'pumpState',
  schema: v.omit(pumpStateSchema, ['closedRangesByDeviceId']),
  defaultValue: INITIAL_PUMP_STATE,
};

/** Grows with each session, so it is stored apart from the value that every "tick" rewrites. */
const CLOSED_RANGES: LocalValue<PumpState['closedRangesByDeviceId']> = {
  key: 'pumpClosedRanges',
  schema: pumpStateSchema.entries.closedRangesByDeviceId,
  defaultValue: INITIAL_PUMP_STATE.closedRangesByDeviceId,
};

export function readPumpState(store: AccountStore): PumpState {
  return {
    ...store.getValue(CURRENT_STATE),
    closedRangesByDeviceId: store.getValue(CLOSED_RANGES),
  };
}

export async function writePumpState(
  writer: StoreWriter,
  { closedRangesByDeviceId, ...currentState }: PumpState,
  storedState: PumpState,
): Promise<void> {
  await writer.setValue(CURRENT_STATE, currentState);
  if (closedRangesByDeviceId !== storedState.closedRangesByDeviceId) {
    await writer.setValue(CLOSED_RANGES, closedRangesByDeviceId);
  }
}
