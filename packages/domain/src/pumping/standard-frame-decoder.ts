import * as v from 'valibot';

import { parseJsonAs } from '../text';
import { calculateCrc16 } from './crc16';
import { PUMP_FRAME_EVENTS, type PumpFrame, type PumpFrameDecoder } from './pump-frame';
import { PUMP_BYTE_FRAME } from './pump-profile';

const uint32Schema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(0xffff_ffff));

const jsonFrameSchema = v.object({
  event: v.picklist(PUMP_FRAME_EVENTS),
  sessionNo: uint32Schema,
  ts: uint32Schema,
});

function decodeJsonFrame(bytes: Uint8Array): PumpFrame | null {
  // Every field that is read is ASCII, so the bytes need no UTF-8 decoding.
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return parseJsonAs(jsonFrameSchema, text);
}

function decodeByteFrame(bytes: Uint8Array): PumpFrame | null {
  const { eventOffset, sessionNoOffset, tsOffset, checksumOffset, eventCodes } = PUMP_BYTE_FRAME;
  if (bytes.length !== PUMP_BYTE_FRAME.length) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const expectedChecksum = calculateCrc16(bytes.subarray(0, checksumOffset));
  const event = PUMP_FRAME_EVENTS.find((name) => eventCodes[name] === view.getUint8(eventOffset));
  if (event === undefined || view.getUint16(checksumOffset, true) !== expectedChecksum) {
    return null;
  }
  return {
    event,
    sessionNo: view.getUint32(sessionNoOffset, true),
    ts: view.getUint32(tsOffset, true),
  };
}

export const standardPumpFrameDecoder: PumpFrameDecoder = {
  decodeFrame: (bytes) =>
    bytes[0] === PUMP_BYTE_FRAME.marker ? decodeByteFrame(bytes) : decodeJsonFrame(bytes),
};
