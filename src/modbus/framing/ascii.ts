import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { MAX_PDU_LENGTH } from '../pdu/limits';
import type { FrameCodec } from './FrameCodec';

const COLON = 0x3a;
/** The colon, two digits each for the slave ID and the LRC, and CRLF. */
const OVERHEAD_LENGTH = 7;
const MAX_FRAME_LENGTH = OVERHEAD_LENGTH + 2 * MAX_PDU_LENGTH;

const FRAME_PATTERN = /^:((?:[0-9A-F]{2}){3,})\r\n$/i;
/** The slave ID, the function code and the byte count, as far as they are present. */
const HEADER_PATTERN = /^:((?:[0-9A-F]{2}){1,3})/i;
/** A colon always starts a new frame, so it also ends a line that lost its CRLF. */
const LINE_PATTERN = /^:[^:\n]*(?:\n|(?=:))/;

/** Returns the two's complement of the sum of bytes. It is 0 if bytes ends with its own LRC. */
function computeLrc(bytes: Uint8Array): number {
  return -bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

function decodeFrameText(bytes: Uint8Array, offset: number): string {
  return latin1toString(bytes.subarray(offset, offset + MAX_FRAME_LENGTH));
}

/** Returns the length of the possible frame at bytes[offset], or null if none starts there. */
export function measureAsciiLine(bytes: Uint8Array, offset: number): number | 'incomplete' | null {
  if (bytes[offset] !== COLON) {
    return null;
  }
  const text = decodeFrameText(bytes, offset);
  return (
    LINE_PATTERN.exec(text)?.[0].length ?? (text.length < MAX_FRAME_LENGTH ? 'incomplete' : null)
  );
}

/**
 * Modbus over Serial Line V1.02, section 2.5.2: a colon, then the slave ID, the PDU and an LRC as
 * hex digits, then CRLF.
 */
export const asciiCodec: FrameCodec = {
  charactersPerByte: 2,
  addressDependentIndices: [5, 6, 7, 8, 13, 14],
  encodeFrame({ slaveId, pdu }) {
    const bytes = Uint8Array.of(slaveId, ...pdu, 0);
    bytes[bytes.length - 1] = computeLrc(bytes);
    return latin1fromString(`:${toHex(bytes).toUpperCase()}\r\n`);
  },
  decodeFrame(frame) {
    const match = frame.length <= MAX_FRAME_LENGTH && FRAME_PATTERN.exec(decodeFrameText(frame, 0));
    const bytes = match && fromHex(match[1]);
    return bytes && computeLrc(bytes) === 0
      ? { slaveId: bytes[0], pdu: bytes.subarray(1, -1) }
      : null;
  },
  decodeHeader(frame, offset) {
    const match = HEADER_PATTERN.exec(decodeFrameText(frame, offset));
    const bytes = match && fromHex(match[1]);
    return bytes && { slaveId: bytes[0], pdu: bytes.subarray(1) };
  },
  getFrameLength: (pduLength) => OVERHEAD_LENGTH + 2 * pduLength,
};
