import { decodeValue, encodeValue } from '../../../src/modbus/values/values';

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

/** Returns two words, high word first. As on a real meter, the value is not rounded. */
export function encodeFloat32(value: number): number[] {
  return encodeValue(value, 'float32', 'AB_CD');
}

export function decodeFloat32(words: number[]): number {
  return Number(decodeValue(words, 'float32', 'AB_CD'));
}
