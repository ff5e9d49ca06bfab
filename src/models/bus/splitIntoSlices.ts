import type { LinkTiming } from '../connection/linkTiming';

/** A slice is written this long before the previous one has left the UART, so that the wire has no pause. */
export const SLICE_LEAD_MS = 100;

const SLICE_DURATION_MS = 600;
/**
 * The longest Modbus RTU frame. The last slice is always longer, as is every slice over BLE, where
 * only a longer write is paced by the module's acknowledgements.
 */
const MIN_SLICE_LENGTH = 256;
const MAX_CONTINUATION_BYTE_COUNT = 3;

function isUtf8ContinuationByte(byte: number): boolean {
  return (byte & 0xc0) === 0x80;
}

/**
 * Splits a long payload into writes that take about 0.5 s each, because a write cannot be cancelled
 * once the adapter has it. A slice does not end inside a UTF-8 character, which the log could not decode.
 */
export function splitIntoSlices(bytes: Uint8Array, { characterTimeMs }: LinkTiming): Uint8Array[] {
  const blockCount = Math.floor(SLICE_DURATION_MS / (MIN_SLICE_LENGTH * characterTimeMs));
  const sliceLength = MIN_SLICE_LENGTH * Math.max(1, blockCount);
  const slices: Uint8Array[] = [];
  let remainingBytes = bytes;
  while (remainingBytes.length > sliceLength + MIN_SLICE_LENGTH) {
    let length = sliceLength;
    while (
      sliceLength - length < MAX_CONTINUATION_BYTE_COUNT &&
      isUtf8ContinuationByte(remainingBytes[length])
    ) {
      length--;
    }
    slices.push(remainingBytes.subarray(0, length));
    remainingBytes = remainingBytes.subarray(length);
  }
  return [...slices, remainingBytes];
}
