import { BROADCAST_SLAVE_ID, MAX_PDU_LENGTH } from '../pdu/limits';
import { getRequestPduLength, getResponsePduLength, READ_HEADER_LENGTH } from '../pdu/pduLength';
import { CRC_LENGTH, hasValidCrc, writeCrc } from './crc';
import type { FrameCodec } from './FrameCodec';

/** The slave ID and the CRC. */
const RTU_OVERHEAD_LENGTH = 1 + CRC_LENGTH;
export const MIN_RTU_FRAME_LENGTH = RTU_OVERHEAD_LENGTH + 1;
export const MAX_RTU_FRAME_LENGTH = RTU_OVERHEAD_LENGTH + MAX_PDU_LENGTH;

/** Modbus over Serial Line V1.02, section 2.5.1: the slave ID, the PDU and a CRC. */
export const rtuCodec = {
  charactersPerByte: 1,
  addressDependentIndices: [2, 3, 6, 7],
  encodeFrame({ slaveId, pdu }) {
    const frame = new Uint8Array(pdu.length + RTU_OVERHEAD_LENGTH);
    frame[0] = slaveId;
    frame.set(pdu, 1);
    return writeCrc(frame);
  },
  decodeFrame(bytes) {
    const { length } = bytes;
    return length >= MIN_RTU_FRAME_LENGTH && length <= MAX_RTU_FRAME_LENGTH && hasValidCrc(bytes)
      ? { slaveId: bytes[0], pdu: bytes.subarray(1, -CRC_LENGTH) }
      : null;
  },
  decodeHeader: (bytes, offset) => ({
    slaveId: bytes[offset],
    pdu: bytes.subarray(offset + 1, offset + 1 + READ_HEADER_LENGTH),
  }),
  getFrameLength: (pduLength) => pduLength + RTU_OVERHEAD_LENGTH,
} satisfies FrameCodec;

/** Returns the length that the request at bytes[offset] declares; see getRequestPduLength. */
export function getRtuRequestLength(bytes: Uint8Array, offset: number): number | null {
  const pduLength = getRequestPduLength(bytes, offset + 1);
  return pduLength === null ? null : pduLength + RTU_OVERHEAD_LENGTH;
}

/** Returns the length that the response at bytes[offset] declares; see getResponsePduLength. */
export function getRtuResponseLength(bytes: Uint8Array, offset: number): number | null {
  const pduLength = getResponsePduLength(bytes, offset + 1);
  return pduLength === null || bytes[offset] === BROADCAST_SLAVE_ID
    ? null
    : pduLength + RTU_OVERHEAD_LENGTH;
}
