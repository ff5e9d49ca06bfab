import type { LineEnding } from '../schema/lineEnding';
import type { Settings } from '../schema/settings';
import type { ParseResult } from '../text/parseResult';
import { encodeRawPayload } from '../text/rawPayload';

const MAX_HISTORY_LENGTH = 20;

/** lineEnding applies to text only, so that a remembered CRLF never corrupts a hex frame. */
export interface TerminalInput extends Pick<Settings, 'inputMode' | 'lineEnding'> {
  text: string;
  /** What follows hex input. */
  hexSuffix: LineEnding | 'crc';
}

/** Returns the bytes to send, which may be none, or the reason for refusal. */
export function encodeTerminalInput(input: TerminalInput): ParseResult<Uint8Array> {
  const { inputMode, text, lineEnding, hexSuffix } = input;
  return encodeRawPayload({
    inputMode,
    text,
    suffix: inputMode === 'hex' ? hexSuffix : lineEnding,
  });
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
