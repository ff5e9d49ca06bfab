import { getBleTiming, getUsbTiming } from '../connection/linkTiming';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { splitIntoSlices } from './splitIntoSlices';

it.each([
  ['does not split 256 bytes at 1200 baud', 1200, new Uint8Array(256), [256]],
  ['splits 600 bytes at 1200 baud', 1200, new Uint8Array(600), [256, 344]],
  ['does not split 4096 bytes at 115200 baud', 115200, new Uint8Array(4096), [4096]],
  ['ends a slice before a UTF-8 character', 1200, Buffer.from('€'.repeat(200)), [255, 345]],
  ['splits binary data that resembles UTF-8', 1200, new Uint8Array(600).fill(0x80), [253, 347]],
])('%s', (_title, baudRate, bytes, expectedLengths) => {
  const slices = splitIntoSlices(bytes, getUsbTiming({ ...DEFAULT_SERIAL_CONFIG, baudRate }));

  expect(slices.map(({ length }) => length)).toEqual(expectedLengths);
});

it.each([257, 513, 768, 769, 4096])(
  'keeps each BLE slice of %i bytes long enough to be acknowledged',
  (byteCount) => {
    const slices = splitIntoSlices(new Uint8Array(byteCount), getBleTiming('rtu'));

    expect(Math.min(...slices.map(({ length }) => length))).toBeGreaterThan(256);
  },
);
