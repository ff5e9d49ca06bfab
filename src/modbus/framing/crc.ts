export const CRC_LENGTH = 2;

const INITIAL_CRC = 0xffff;
const REFLECTED_POLYNOMIAL = 0xa001;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = crc & 1 ? (crc >>> 1) ^ REFLECTED_POLYNOMIAL : crc >>> 1;
  }
  return crc;
});

/** Returns the CRC-16/MODBUS of bytes[start..end). */
export function computeCrc(bytes: Uint8Array, start = 0, end = bytes.length): number {
  let crc = INITIAL_CRC;
  for (let index = start; index < end; index++) {
    crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[index]) & 0xff];
  }
  return crc;
}

/** Overwrites the last two bytes of frame with the CRC of the others, low byte first. */
export function writeCrc(frame: Uint8Array): Uint8Array {
  const crcOffset = frame.length - CRC_LENGTH;
  const crc = computeCrc(frame, 0, crcOffset);
  frame[crcOffset] = crc & 0xff;
  frame[crcOffset + 1] = crc >>> 8;
  return frame;
}

/** Returns payload followed by its CRC. */
export function appendCrc(payload: ArrayLike<number>): Uint8Array {
  const frame = new Uint8Array(payload.length + CRC_LENGTH);
  frame.set(payload);
  return writeCrc(frame);
}

/** True if bytes[start..end) ends with the CRC of the bytes before it. */
export function hasValidCrc(bytes: Uint8Array, start = 0, end = bytes.length): boolean {
  return computeCrc(bytes, start, end) === 0;
}
