const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. `seed` is the hash of the text that precedes `text`. */
export function hashText(text: string, seed = FNV_OFFSET_BASIS): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/**
 * Returns a version 8 (custom layout) UUID. It holds `sourceTime` and `repeatIndex` in full, so
 * `contentHash` only has to separate entries that start at the same instant. A version 5 UUID
 * would cost a SHA-1 for each row, which is too slow without a JIT compiler.
 */
export function formatRecordId(
  sourceTime: number,
  repeatIndex: number,
  contentHash: number,
): string {
  const time = formatHex(sourceTime, 12);
  const repeat = formatHex(repeatIndex, 6);
  return `${time.slice(0, 8)}-${time.slice(8)}-8${repeat.slice(0, 3)}-8${repeat.slice(3)}-${formatHex(contentHash, 12)}`;
}
