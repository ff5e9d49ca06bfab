import { decodeCustomRequest, decodeRequest } from '../pdu/decodeRequest';
import { encodeRequest } from '../pdu/encodeRequest';
import type { Message } from '../pdu/message';
import type { ModbusRequest } from '../pdu/request';
import { asciiCodec } from './ascii';
import type { FrameCodec } from './FrameCodec';
import { rtuCodec } from './rtu';

export const FRAMINGS = ['rtu', 'ascii'] as const;
export type Framing = (typeof FRAMINGS)[number];

export const FRAME_CODECS: Record<Framing, FrameCodec> = { rtu: rtuCodec, ascii: asciiCodec };

/** A request at each layer: its fields, its message and its bytes on the wire. */
export interface RequestFrame {
  request: ModbusRequest;
  message: Message;
  bytes: Uint8Array;
  framing: Framing;
}

/** Throws RangeError if request exceeds a protocol limit. */
export function encodeRequestFrame(request: ModbusRequest, framing: Framing): RequestFrame {
  const message = encodeRequest(request);
  return { request, message, bytes: FRAME_CODECS[framing].encodeFrame(message), framing };
}

/** Returns null unless bytes is a valid frame in one of the framings. Any PDU counts as a request. */
export function decodeRequestFrame(bytes: Uint8Array): RequestFrame | null {
  for (const framing of FRAMINGS) {
    const message = FRAME_CODECS[framing].decodeFrame(bytes);
    if (message !== null) {
      const request = decodeRequest(message) ?? decodeCustomRequest(message);
      return { request, message, bytes, framing };
    }
  }
  return null;
}
