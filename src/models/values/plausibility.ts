import type { WordOrder } from '../../modbus/values/dataTypes';
import { reorderWords } from '../../modbus/values/values';

/** Measurements, settings and counters nearly always have a magnitude in this range. */
const MIN_PLAUSIBLE_MAGNITUDE = 0.001;
const MAX_PLAUSIBLE_MAGNITUDE = 1e7;
/** The float32 high words, without the sign, of about 0.0001 and 10^9. */
const MEASUREMENT_HIGH_WORDS = { min: 0x38d1, max: 0x4e6e };

/** Ranks competing data types and maps, so its range is narrow, and zero is no evidence. */
export function isPlausibleMagnitude(value: number): boolean {
  return Math.abs(value) >= MIN_PLAUSIBLE_MAGNITUDE && Math.abs(value) < MAX_PLAUSIBLE_MAGNITUDE;
}

/** Tells a float32 from an int32. Few integers look like a float, so its range is wide and includes zero. */
export function isMeasurementFloat(words: number[], wordOrder: WordOrder): boolean {
  const [highWord, lowWord] = reorderWords(words, wordOrder);
  const { min, max } = MEASUREMENT_HIGH_WORDS;
  const magnitude = highWord & 0x7fff;
  return (magnitude >= min && magnitude <= max) || (magnitude === 0 && lowWord === 0);
}
