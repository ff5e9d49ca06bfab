import { appendCrc } from '../../modbus/framing/crc';
import { LINE_ENDING_TEXT, type LineEnding } from '../schema/lineEnding';
import type { Settings } from '../schema/settings';
import { parseHex } from './hex';
import type { ParseResult } from './parseResult';

/** A payload of this many bytes occupies the bus for 4.3 s at 9600 baud. */
export const MAX_PAYLOAD_LENGTH = 4096;

/** Bytes as the user types them, in the Terminal or in a quick message's raw step. */
export interface RawPayload {
  inputMode: Settings['inputMode'];
  text: string;
  suffix: LineEnding | 'crc';
}

function appendSuffix(bytes: Uint8Array, suffix: RawPayload['suffix']): Uint8Array {
  return suffix === 'crc'
    ? appendCrc(bytes)
    : Uint8Array.from([...bytes, ...new TextEncoder().encode(LINE_ENDING_TEXT[suffix])]);
}

/** Returns the hex or UTF-8 bytes of text, then the suffix. Empty hex gives no bytes at all. */
export function encodeRawPayload({ inputMode, text, suffix }: RawPayload): ParseResult<Uint8Array> {
  const body = inputMode === 'hex' ? parseHex(text) : new TextEncoder().encode(text);
  if (body === null) {
    return { error: 'Invalid hex' };
  }
  const bytes = inputMode === 'hex' && body.length === 0 ? body : appendSuffix(body, suffix);
  return bytes.length > MAX_PAYLOAD_LENGTH
    ? { error: `This is ${bytes.length} bytes. Send at most ${MAX_PAYLOAD_LENGTH} at a time.` }
    : { value: bytes };
}
