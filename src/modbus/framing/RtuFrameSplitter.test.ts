import * as fc from 'fast-check';

import { formatHex, parseHex } from '../../models/text/hex';
import { hasExpectedHeader } from '../pdu/matchResponse';
import { appendCrc } from './crc';
import type { Segment } from './FrameSplitter';
import { RtuFrameSplitter } from './RtuFrameSplitter';

const REQUEST = '01 03 00 00 00 01 84 0A';
const RESPONSE = '01 03 02 00 FD 79 C5';

function createSplitter() {
  const segments: Segment[] = [];
  const splitter = new RtuFrameSplitter({
    expectsResponse: (header) => {
      const previous = segments.at(-1);
      return previous?.kind === 'request' && hasExpectedHeader(previous.request, header);
    },
    handleSegment: (segment) => segments.push(segment),
  });
  const getTexts = () => segments.map(({ kind, bytes }) => `${kind} ${formatHex(bytes)}`);
  return { splitter, segments, getTexts };
}

function splitStream(stream: Uint8Array, chunkLengths = [stream.length]) {
  const fixture = createSplitter();
  for (let offset = 0, index = 0; offset < stream.length; index++) {
    const end = offset + chunkLengths[index % chunkLengths.length];
    fixture.splitter.addChunk(stream.subarray(offset, end), 0);
    offset = end;
  }
  fixture.splitter.handleSilence(Infinity);
  return fixture;
}

const splitHex = (hex: string) => splitStream(parseHex(hex)!).getTexts();

const smallByte = fc.constantFrom(0, 0, 1, 2, 3, 4, 6, 16, 0x42, 0x83, 0xfa);
const streamArbitrary = fc
  .array(
    fc.oneof(
      fc.array(smallByte, { minLength: 6, maxLength: 6 }).map(appendCrc),
      fc.array(smallByte, { minLength: 2 }).map(appendCrc),
      fc.uint8Array({ maxLength: 250 }).map((data) => appendCrc([1, 3, data.length, ...data])),
      fc.array(smallByte),
      fc.uint8Array({ maxLength: 700, size: 'max' }),
    ),
  )
  .map((parts) => Uint8Array.from(parts.flatMap((part) => [...part])));

it('returns the same segments for any chunking', () => {
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 70 }), { minLength: 1 });
  fc.assert(
    fc.property(streamArbitrary, chunkLengths, (stream, lengths) => {
      expect(splitStream(stream, lengths).getTexts()).toEqual(splitStream(stream).getTexts());
    }),
    { numRuns: 300 },
  );
});

it('assigns every byte to exactly one segment', () => {
  fc.assert(
    fc.property(streamArbitrary, (stream) => {
      expect(splitStream(stream, [7]).segments.flatMap(({ bytes }) => [...bytes])).toEqual([
        ...stream,
      ]);
    }),
  );
});

it('synchronises to a stream that starts in the middle of a frame', () => {
  expect(splitHex(`00 FD 79 C5 ${REQUEST} ${RESPONSE}`)).toEqual([
    'noise 00 FD 79 C5',
    `request ${REQUEST}`,
    `response ${RESPONSE}`,
  ]);
});

it('recovers at silence from noise that declares a long frame', () => {
  const { splitter, getTexts } = createSplitter();

  splitter.addChunk(parseHex(`07 03 F0 ${REQUEST}`)!, 100);
  splitter.handleSilence(0);

  expect(getTexts()).toEqual(['noise 07 03 F0', `request ${REQUEST}`]);
});

it('does not split a frame at a short silence', () => {
  const { splitter, getTexts } = createSplitter();

  splitter.addChunk(parseHex('01 03 00 00 00')!, 100);
  splitter.handleSilence(0);
  splitter.addChunk(parseHex('01 84 0A')!, 300);

  expect(getTexts()).toEqual([`request ${REQUEST}`]);
});

it('does not read a response and a trailing 00 as a request', () => {
  expect(splitHex(`${RESPONSE} 00`)).toEqual([`response ${RESPONSE}`, 'noise 00']);
});

it('splits the exchange of a vendor function code', () => {
  expect(splitHex('01 42 80 11 01 42 80 11')).toEqual([
    'request 01 42 80 11',
    'response 01 42 80 11',
  ]);
});
