export * from './crc16';
export * from './pump-form';
export * from './pump-frame';
export * from './pump-machine';
export * from './pump-profile';
export { isPumpSessionRunning, startPumpTimer, stopPumpTimer } from './pump-session';
export {
  getPumpConnectionState,
  getRunningPumpSession,
  INITIAL_PUMP_STATE,
  listOpenPumpSessionIds,
  pumpStateSchema,
  type PairedPump,
  type PumpConnectionState,
  type PumpState,
} from './pump-state';
export type { PumpTransition } from './session-transitions';
export * from './standard-frame-decoder';
