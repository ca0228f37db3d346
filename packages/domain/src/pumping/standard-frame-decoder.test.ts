import { encodePumpFrame } from '@baby-tracker/dev/app/pump/encode-pump-frame';
import { expect, test } from 'vitest';

import { calculateCrc16 } from './crc16';
import { PUMP_FRAME_EVENTS } from './pump-frame';
import { standardPumpFrameDecoder } from './standard-frame-decoder';

const { decodeFrame } = standardPumpFrameDecoder;
const DOCUMENTED_FRAME = { event: 'on', sessionNo: 7, ts: 1799437260 };
const DOCUMENTED_BYTES = Buffer.from('b10107000000cc3b416b1ac1', 'hex');

test('calculateCrc16 returns the check value of CRC-16/CCITT-FALSE', () => {
  expect(calculateCrc16(Buffer.from('123456789'))).toBe(0x29b1);
});

test('decodeFrame reads the documented byte frame', () => {
  expect(decodeFrame(DOCUMENTED_BYTES)).toEqual(DOCUMENTED_FRAME);
});

test.each(PUMP_FRAME_EVENTS)('decodeFrame reads the largest byte frame of event "%s"', (event) => {
  const frame = { event, sessionNo: 0xffff_ffff, ts: 0xffff_ffff };

  expect(decodeFrame(encodePumpFrame(frame, 'bytes'))).toEqual(frame);
});

test('decodeFrame reads a JSON frame and omits its unknown fields', () => {
  const bytes = Buffer.from('{"event":"on","sessionNo":7,"ts":1799437260,"mode":"süß"}');

  expect(decodeFrame(bytes)).toEqual(DOCUMENTED_FRAME);
});

test('decodeFrame drops a byte frame with any one bit inverted', () => {
  const corruptedFrames = Array.from({ length: DOCUMENTED_BYTES.length * 8 }, (_, bitIndex) =>
    DOCUMENTED_BYTES.map((byte, index) =>
      index === Math.floor(bitIndex / 8) ? byte ^ (1 << (bitIndex % 8)) : byte,
    ),
  );

  expect(corruptedFrames.filter((bytes) => decodeFrame(bytes) !== null)).toEqual([]);
});

test.each([
  ['an empty value', new Uint8Array()],
  ['a truncated byte frame', DOCUMENTED_BYTES.subarray(0, 11)],
  ['a byte frame with a trailing byte', Uint8Array.of(...DOCUMENTED_BYTES, 0)],
  ['an unknown event code with a valid checksum', Buffer.from('b10907000000cc3b416be5e8', 'hex')],
  ['JSON truncated to 20 bytes', Buffer.from('{"event":"on","sessi')],
  ['JSON that is not an object', Buffer.from('null')],
  ['an unknown event name', Buffer.from('{"event":"pause","sessionNo":7,"ts":1}')],
  ['a negative sessionNo', Buffer.from('{"event":"on","sessionNo":-1,"ts":1}')],
  ['a ts in milliseconds', Buffer.from('{"event":"on","sessionNo":7,"ts":1799437260000}')],
])('decodeFrame drops %s', (_, bytes) => {
  expect(decodeFrame(bytes)).toBeNull();
});
