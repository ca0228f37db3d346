import { calculateCrc16, PUMP_BYTE_FRAME, type PumpFrame } from '@baby-tracker/domain';

export type PumpFrameFormat = 'bytes' | 'json';

function encodeByteFrame({ event, sessionNo, ts }: PumpFrame): Uint8Array {
  const { eventOffset, sessionNoOffset, tsOffset, checksumOffset, eventCodes } = PUMP_BYTE_FRAME;
  const bytes = new Uint8Array(PUMP_BYTE_FRAME.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, PUMP_BYTE_FRAME.marker);
  view.setUint8(eventOffset, eventCodes[event]);
  view.setUint32(sessionNoOffset, sessionNo, true);
  view.setUint32(tsOffset, ts, true);
  view.setUint16(checksumOffset, calculateCrc16(bytes.subarray(0, checksumOffset)), true);
  return bytes;
}

export function encodePumpFrame(frame: PumpFrame, format: PumpFrameFormat): Uint8Array {
  return format === 'bytes'
    ? encodeByteFrame(frame)
    : new TextEncoder().encode(JSON.stringify(frame));
}

/** Inverts one byte, which invalidates a frame of either format. `byteIndex` wraps around. */
export function corruptFrame(bytes: Uint8Array, byteIndex: number): Uint8Array {
  return bytes.map((byte, index) => (index === byteIndex % bytes.length ? byte ^ 0xff : byte));
}
