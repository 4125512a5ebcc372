/** NaN, NRes, +INF, −INF and a reserved code. They are special only with an exponent of 0. */
const SFLOAT_SPECIAL_VALUES = [0x07ff, 0x0800, 0x07fe, 0x0802, 0x0801];

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasFlag(flags: number, mask: number): boolean {
  return (flags & mask) !== 0;
}

/** Decodes an IEEE 11073 SFLOAT: bits 0-11 are the mantissa and bits 12-15 a power of ten, both signed. */
export function decodeSfloat(word: number): number | null {
  if (SFLOAT_SPECIAL_VALUES.includes(word)) {
    return null;
  }
  const mantissa = (word << 20) >> 20;
  const exponent = (word << 16) >> 28;
  // Dividing by a power of ten is exact where multiplying by its inverse is not.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/[0-9a-f]{2}/gi) ?? [], pair => parseInt(pair, 16));
}
