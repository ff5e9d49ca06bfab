import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  nat,
  oneof,
  uint8Array,
} from 'fast-check';

import { replayExchanges } from '../../../test/helpers/services/exchanges';
import { appendCrc } from '../../modbus/framing/crc';
import { encodeRequestFrame } from '../../modbus/framing/framing';
import { formatHex } from '../../models/text/hex';

const PARAMETERS = { seed: 20270107, numRuns: 400 };

const REQUESTS = [
  { slaveId: 1, fc: 3, address: 0x0400, quantity: 2, values: null },
  { slaveId: 1, fc: 1, address: 0x0300, quantity: 24, values: null },
  { slaveId: 1, fc: 6, address: 1, quantity: null, values: [2] },
  { slaveId: 1, fc: 16, address: 1, quantity: 2, values: [2, 3] },
  { slaveId: 255, fc: 43, readDeviceIdCode: 1, objectId: 0 },
  { slaveId: 1, fc: 'custom', functionCode: 0x41, data: [] },
];

const FRAMES = [
  ...REQUESTS.map((request) => encodeRequestFrame(request, 'rtu').bytes),
  appendCrc([1, 3, 4, 0, 1, 0, 2]),
  appendCrc([2, 3, 10, ...appendCrc([1, 3, 4, 9, 9, 9, 9]), 0]),
  appendCrc([1, 1, 3, 1, 2, 3]),
  appendCrc([1, 16, 0, 1, 0, 2]),
  appendCrc([7, 43, 14, 1, 1, 0, 0, 1, 0, 1, 65]),
  appendCrc([1, 0x41, 5]),
  appendCrc([1, 0x83, 2]),
  appendCrc([1, 0x86, 3]),
];

const frames = constantFrom(...FRAMES);
const streams = array(
  oneof(
    frames,
    frames.map((frame) => frame.slice(0, -2)),
    uint8Array({ maxLength: 6 }),
  ),
  { maxLength: 5 },
).map((parts) => Uint8Array.from(parts.flatMap((part) => [...part])));

async function receiveStream(request, stream: Uint8Array, chunkLengths: number[]) {
  const chunks = [];
  for (let offset = 0; offset < stream.length;) {
    const end = offset + (chunkLengths[chunks.length] ?? stream.length);
    chunks.push({ atMs: 30 + chunks.length, hex: formatHex(stream.slice(offset, end)) });
    offset = end;
  }
  const { results } = await replayExchanges({ exchanges: [{ request, chunks }] });
  return { ...results[0], rttMs: 0 };
}

const chunkLengths = array(integer({ min: 1, max: 9 }), { minLength: 5, maxLength: 60 });

it('returns the same result for any chunking of a stream', async () => {
  await assert(
    asyncProperty(
      constantFrom(...REQUESTS),
      streams,
      chunkLengths,
      async (request, stream, lengths) => {
        expect(await receiveStream(request, stream, lengths)).toEqual(
          await receiveStream(request, stream, []),
        );
      },
    ),
    PARAMETERS,
  );
});

it('returns a failure, and never throws, for arbitrary bytes', async () => {
  await assert(
    asyncProperty(
      constantFrom(...REQUESTS),
      uint8Array({ maxLength: 600, size: 'max' }),
      chunkLengths,
      async (request, stream, lengths) => {
        expect((await receiveStream(request, stream, lengths)).status).toMatch(
          /^(timeout|crc|mismatch)$/,
        );
      },
    ),
    PARAMETERS,
  );
});

it('finds any value between arbitrary noise', async () => {
  const noise = uint8Array({ maxLength: 20 });
  await assert(
    asyncProperty(noise, nat(0xffff), noise, chunkLengths, async (before, word, after, lengths) => {
      const stream = Uint8Array.of(
        ...before,
        ...appendCrc([1, 3, 4, word >> 8, word & 0xff, 0, 5]),
        ...after,
      );

      expect(await receiveStream(REQUESTS[0], stream, lengths)).toMatchObject({
        status: 'ok',
        data: [word, 5],
      });
    }),
    PARAMETERS,
  );
});
