import { encodeValue } from '../../../src/modbus/values/values';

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

/** Returns two words, high word first. The simulated devices resolve 0.01. */
export function encodeFloat32(value: number): number[] {
  return encodeValue(Number(value.toFixed(2)), 'float32', 'AB_CD');
}
