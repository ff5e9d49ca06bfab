import type { Message } from '../pdu/message';

/** Converts between a message and its bytes on the wire. */
export interface FrameCodec {
  charactersPerByte: number;
  /** The indices of the address and the checksum in the frame of a read request. */
  addressDependentIndices: readonly number[];
  encodeFrame(message: Message): Uint8Array;
  /** Returns null unless bytes is one whole frame with a valid checksum. */
  decodeFrame(bytes: Uint8Array): Message | null;
  /** Returns the slave ID and the first PDU bytes of a frame that may be incomplete or corrupt. */
  decodeHeader(bytes: Uint8Array, offset: number): Message | null;
  getFrameLength(pduLength: number): number;
}
