import { appendCrc } from '../../modbus/framing/crc';
import { LINE_ENDING_TEXT, type LineEnding } from '../schema/lineEnding';
import type { Settings } from '../schema/settings';
import { parseHex } from '../text/hex';
import type { ParseResult } from '../text/parseResult';

const MAX_SEND_LENGTH = 4096;
const MAX_HISTORY_LENGTH = 20;

/** lineEnding applies to text only, so that a remembered CRLF never corrupts a hex frame. */
export interface TerminalInput extends Pick<Settings, 'inputMode' | 'lineEnding'> {
  text: string;
  /** What follows hex input. */
  hexSuffix: LineEnding | 'crc';
}

function encodeBytes({ text, inputMode, lineEnding, hexSuffix }: TerminalInput): Uint8Array | null {
  const encoder = new TextEncoder();
  if (inputMode === 'text') {
    return encoder.encode(text + LINE_ENDING_TEXT[lineEnding]);
  }
  const bytes = parseHex(text);
  if (bytes === null || bytes.length === 0) {
    return bytes;
  }
  return hexSuffix === 'crc'
    ? appendCrc(bytes)
    : Uint8Array.from([...bytes, ...encoder.encode(LINE_ENDING_TEXT[hexSuffix])]);
}

/** Returns the bytes to send, which may be none, or the reason for refusal. */
export function encodeTerminalInput(input: TerminalInput): ParseResult<Uint8Array> {
  const bytes = encodeBytes(input);
  if (bytes === null) {
    return { error: 'Invalid hex' };
  }
  return bytes.length > MAX_SEND_LENGTH
    ? { error: `This is ${bytes.length} bytes. Send at most ${MAX_SEND_LENGTH} at a time.` }
    : { value: bytes };
}

/** Returns history with input first, once. Blank input is not recorded. */
export function addToHistory(history: TerminalInput[], input: TerminalInput): TerminalInput[] {
  if (input.text.trim() === '') {
    return history;
  }
  const otherInputs = history.filter(
    ({ text, inputMode }) => text !== input.text || inputMode !== input.inputMode,
  );
  return [input, ...otherInputs].slice(0, MAX_HISTORY_LENGTH);
}
