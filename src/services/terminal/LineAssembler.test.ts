import * as fc from 'fast-check';

import { LineAssembler } from './LineAssembler';

const SILENCE_MS = 50;

/** Each step is a chunk, or a pause in ms. */
function assembleLines(steps) {
  let nowMs = 0;
  const lines = [];
  const assembler = new LineAssembler((line) => lines.push(line));
  for (const step of steps) {
    if (typeof step === 'number') {
      nowMs += step;
    } else {
      assembler.addChunk({ bytes: step, ts: nowMs, startMs: nowMs, endMs: nowMs }, SILENCE_MS);
    }
  }
  assembler.endLine();
  return lines;
}

it.each([
  ['joins the chunks of a frame', ['\x01\x03', 16, '\x02\x00'], ['\x01\x03\x02\x00']],
  ['ends a frame at a silence', ['\xaa\x55', 50, '\xaa\x55'], ['\xaa\x55', '\xaa\x55']],
  ['keeps 0A and 0D inside a frame', ['\x01\x03\x0a\x41\x0d\x42'], ['\x01\x03\x0a\x41\x0d\x42']],
  ['keeps slave ID 10 with its frame', ['\x0a', '\x03\x02'], ['\x0a\x03\x02']],
  ['keeps slave ID 13 with its frame', ['\x0d', '\x83\x02'], ['\x0d\x83\x02']],
  ['ends text at LF', ['one\n\ntwo\n'], ['one\n', '\n', 'two\n']],
  ['ends text at CR', ['one\r', 'two\r'], ['one\r', 'two\r']],
  ['keeps a split CRLF together', ['OK\r', '\n\r\nnext'], ['OK\r\n', '\r\n', 'next']],
  ['joins text that is printed in parts', ['Temp: ', 300, '25\n'], ['Temp: 25\n']],
  ['ends unterminated text after a second', ['25', 1000, '26'], ['25', '26']],
  ['joins a split UTF-8 character', ['25\xc2', 300, '\xb0C'], ['25\xc2\xb0C']],
  ['ends text that follows noise', ['\x00\xffboot\r\nok\r\n'], ['\x00\xffboot\r\n', 'ok\r\n']],
  ['ends Latin-1 text', ['25\xb0C\r\n26\xb0C\r\n'], ['25\xb0C\r\n', '26\xb0C\r\n']],
  ['ends short Latin-1 text at LF', ['25\xb0C\n> '], ['25\xb0C\n', '> ']],
  ['ends short Latin-1 text at CR', ['25\xb0C\r26\xb0C\r'], ['25\xb0C\r', '26\xb0C\r']],
  ['ends a Latin-1 character at CRLF', ['5\xb0\r\n> '], ['5\xb0\r\n', '> ']],
  ['ends GBK text once the next line ends', ['\xce\xc2\n\xb6\xc8\n'], ['\xce\xc2\n', '\xb6\xc8\n']],
  ['keeps 0A after a binary header', ['\xaa\x55\x0a\x41\x02'], ['\xaa\x55\x0a\x41\x02']],
  [
    'does not cut a character at the length limit',
    ['x'.repeat(255) + '\xc2\xb0'],
    ['x'.repeat(255), '\xc2\xb0'],
  ],
])('%s', (_title, steps, expectedLines) => {
  expect(assembleLines(steps).map(({ bytes }) => bytes)).toEqual(expectedLines);
});

it('stamps each line with the time of its first chunk', () => {
  const lines = assembleLines(['on', 10, 'e\ntw', 10, 'o\n']);

  expect(lines.map(({ ts }) => ts)).toEqual([0, 10]);
});

it('preserves every byte, in lines of 1 to 256 bytes', () => {
  const unit = fc.constantFrom(...'aaaa\r\n\x00\xc2\xb0');
  const step = fc.oneof(fc.nat(1200), fc.string({ unit, maxLength: 700, size: 'max' }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const lines = assembleLines(steps).map(({ bytes }) => bytes);

      expect(lines.join('')).toBe(steps.filter((value) => typeof value === 'string').join(''));
      expect(lines.filter(({ length }) => length < 1 || length > 256)).toEqual([]);
    }),
  );
});
