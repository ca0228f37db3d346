import { SECOND_MS } from '../time';

// docs/pump-protocol.md describes this profile for pump makers.

export const PUMP_SERVICE_UUID = '8f4c0001-6b2d-4e7a-9c35-d1a07be45f92';
export const PUMP_EVENT_CHARACTERISTIC_UUID = '8f4c0002-6b2d-4e7a-9c35-d1a07be45f92';

/** Large enough for a JSON frame. The byte frame fits the minimum MTU of 23. */
export const PUMP_REQUESTED_MTU = 185;
export const PUMP_TICK_INTERVAL_MS = 30 * SECOND_MS;

/** The layout of the byte frame. Byte 0 is `marker`, and integers are unsigned little-endian. */
export const PUMP_BYTE_FRAME = {
  length: 12,
  marker: 0xb1,
  eventOffset: 1,
  sessionNoOffset: 2,
  tsOffset: 6,
  checksumOffset: 10,
  eventCodes: { on: 1, tick: 2, off: 3 },
} as const;
