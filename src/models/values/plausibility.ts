import { isIntegerType, type DataType } from '../../modbus/values/dataTypes';
import type { Range } from '../schema/range';

/** Measurements, settings and counters nearly always have a magnitude in this range. */
const TYPICAL_MAGNITUDE_RANGE = { min: 0.001, max: 1e7 };
/** It can be wider, because few arbitrary words are such a float, while many are a large integer. */
const FLOAT_MAGNITUDE_RANGE = { min: 0.0001, max: 1e9 };

function hasMagnitudeIn(value: number, { min, max }: Range): boolean {
  return Math.abs(value) >= min && Math.abs(value) < max;
}

/** True if value is evidence that its words hold dataType. Zero is none, since it fits every type. */
export function isPlausibleValue(value: number, dataType: DataType): boolean {
  return isIntegerType(dataType)
    ? isTypicalValue(value)
    : hasMagnitudeIn(value, FLOAT_MAGNITUDE_RANGE);
}

/** Of two plausible values of the same words, a typical one is the more likely. */
export function isTypicalValue(value: number): boolean {
  return hasMagnitudeIn(value, TYPICAL_MAGNITUDE_RANGE);
}
