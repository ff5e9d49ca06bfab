import { formatHex } from '../text/hex';
import { encodeRawPayload } from '../text/rawPayload';
import { addToHistory, getInputPayload } from './terminalInput';

const TEXT = { text: 'AT', inputMode: 'text', lineEnding: 'crlf', hexSuffix: 'none' };
const HEX = { ...TEXT, inputMode: 'hex' };

const encodeTerminalInput = (input) => encodeRawPayload(getInputPayload(input));

it.each([
  ['text with no line ending', { ...TEXT, lineEnding: 'none' }, '41 54'],
  ['text with CR', { ...TEXT, lineEnding: 'cr' }, '41 54 0D'],
  ['text as UTF-8', { ...TEXT, text: '°', lineEnding: 'lf' }, 'C2 B0 0A'],
  ['text without a CRC', { ...TEXT, hexSuffix: 'crc' }, '41 54 0D 0A'],
  ['empty text as its line ending', { ...TEXT, text: '' }, '0D 0A'],
  ['hex with its own line ending', { ...HEX, text: '01', hexSuffix: 'lf' }, '01 0A'],
  ['hex without the line ending of text', { ...HEX, text: '01aB ff' }, '01 AB FF'],
  [
    'hex with its CRC',
    { ...HEX, text: '010300000001', hexSuffix: 'crc' },
    '01 03 00 00 00 01 84 0A',
  ],
  ['empty hex without a CRC', { ...HEX, text: ' ', hexSuffix: 'crc' }, ''],
])('encodes %s', (_title, input, expectedHex) => {
  expect(formatHex(encodeTerminalInput(input).value)).toBe(expectedHex);
});

it.each(['1 3', '010', '0G', '0x01'])('rejects the hex "%s"', (text) => {
  expect(encodeTerminalInput({ ...HEX, text })).toEqual({ error: 'Invalid hex' });
});

it('rejects more than 4096 bytes', () => {
  expect(encodeTerminalInput({ ...TEXT, text: 'x'.repeat(4095) })).toEqual({
    error: 'This is 4097 bytes. Send at most 4096 at a time.',
  });
});

describe('addToHistory', () => {
  const createHistory = (texts) =>
    texts
      .reduce((history, text) => addToHistory(history, { ...TEXT, text }), [])
      .map(({ text }) => text);

  it('moves a repeated input to the front', () => {
    expect(createHistory(['a', 'b', 'a'])).toEqual(['a', 'b']);
  });

  it('skips blank input', () => {
    expect(createHistory(['a', ''])).toEqual(['a']);
  });

  it('keeps the newest 20 inputs', () => {
    expect(createHistory([...'abcdefghijklmnopqrstuv']).join('')).toBe('vutsrqponmlkjihgfedc');
  });
});
