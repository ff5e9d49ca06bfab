import type { LineEnding } from '../schema/lineEnding';
import type { Settings } from '../schema/settings';
import type { RawPayload } from '../text/rawPayload';

const MAX_HISTORY_LENGTH = 20;

/** lineEnding applies to text only, so that a remembered CRLF never corrupts a hex frame. */
export interface TerminalInput extends Pick<Settings, 'inputMode' | 'lineEnding'> {
  text: string;
  /** The line ending or CRC that is appended to hex input. */
  hexSuffix: LineEnding | 'crc';
}

export function getInputPayload({
  inputMode,
  text,
  lineEnding,
  hexSuffix,
}: TerminalInput): RawPayload {
  return { inputMode, text, suffix: inputMode === 'hex' ? hexSuffix : lineEnding };
}

/** Returns the changes that make the input send payload. The other mode keeps its own suffix. */
export function getRecallChanges({ inputMode, text, suffix }: RawPayload): Partial<TerminalInput> {
  return inputMode === 'hex' || suffix === 'crc'
    ? { inputMode, text, hexSuffix: suffix }
    : { inputMode, text, lineEnding: suffix };
}

/** Returns history with payload first, once. Blank text is not recorded. */
export function addToHistory(history: RawPayload[], payload: RawPayload): RawPayload[] {
  if (payload.text.trim() === '') {
    return history;
  }
  const otherPayloads = history.filter(
    ({ text, inputMode }) => text !== payload.text || inputMode !== payload.inputMode,
  );
  return [payload, ...otherPayloads].slice(0, MAX_HISTORY_LENGTH);
}
