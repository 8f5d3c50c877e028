const FINAL_BINARY = 0x82;

/** Stand in the length's place when it follows in two bytes, or in eight. */
const [SHORT_LENGTH, LONG_LENGTH] = [126, 127];

/**
 * A WebSocket frame (RFC 6455, section 5.2) as one buffer. ws writes the header and the payload
 * apart, through a corked stream, and pins are sent often enough for that to show.
 */
export function binaryFrame(payload: Uint8Array): Buffer {
  const { length } = payload;
  const headerBytes = length < SHORT_LENGTH ? 2 : length <= 0xffff ? 4 : 10;
  const frame = Buffer.allocUnsafe(headerBytes + length);
  frame[0] = FINAL_BINARY;
  if (headerBytes === 2) {
    frame[1] = length;
  } else if (headerBytes === 4) {
    frame[1] = SHORT_LENGTH;
    frame.writeUInt16BE(length, 2);
  } else {
    frame[1] = LONG_LENGTH;
    frame.writeBigUInt64BE(BigInt(length), 2);
  }
  frame.set(payload, headerBytes);
  return frame;
}
