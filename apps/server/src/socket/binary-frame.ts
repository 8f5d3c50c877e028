const FINAL_BINARY = 0x82;

/** Stand in the length's place when it follows in two bytes, or in eight. */
const [SHORT_LENGTH, LONG_LENGTH] = [126, 127];

/**
 * A WebSocket frame (RFC 6455, section 5.2) as Latin-1 text, a character to a byte. ws writes the
 * header and the payload apart, and pins are sent often enough for that to show. A buffer for each
 * frame would lie outside the heap, where a rush of them sets off one full collection after another.
 */
export function binaryFrame({ buffer, byteOffset, length }: Uint8Array): string {
  const header = String.fromCharCode(FINAL_BINARY, ...lengthBytes(length));
  return header + Buffer.from(buffer, byteOffset, length).toString('latin1');
}

function lengthBytes(length: number): number[] {
  if (length < SHORT_LENGTH) return [length];
  const byte = (index: number): number => (length >>> (8 * index)) & 0xff;
  if (length <= 0xffff) return [SHORT_LENGTH, byte(1), byte(0)];
  return [LONG_LENGTH, 0, 0, 0, 0, byte(3), byte(2), byte(1), byte(0)];
}
