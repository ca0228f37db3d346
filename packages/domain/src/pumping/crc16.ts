const POLYNOMIAL = 0x1021;

/** CRC-16/CCITT-FALSE: initial value 0xFFFF, no reflection, no final XOR. */
export function calculateCrc16(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      const isTopBitSet = (crc & 0x8000) !== 0;
      crc = (isTopBitSet ? (crc << 1) ^ POLYNOMIAL : crc << 1) & 0xffff;
    }
  }
  return crc;
}
