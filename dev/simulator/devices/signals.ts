import { unpackWords } from '../../../src/modbus/packing';

/** Returns a value within center ± amplitude: a sine of periodMs with a smaller, faster ripple. */
export function computeWave(
  timeMs: number,
  center: number,
  amplitude: number,
  periodMs: number,
): number {
  const angle = (2 * Math.PI * timeMs) / periodMs;
  return center + amplitude * (0.8 * Math.sin(angle) + 0.2 * Math.sin(7.3 * angle));
}

/** Returns two words, high word first. */
export function encodeFloat32(value: number): number[] {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setFloat32(0, value);
  return unpackWords(bytes, 0, 2);
}
