import { Big } from 'big.js';

import { CODECS } from '../../modbus/values/codecs';
import type { IntegerLimits } from '../../modbus/values/integerEncodings';
import { encodeValue, type NumericDataType } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { formatScaledValue, type ValueFormat } from './registerValue';

/** minValue and maxValue are scaled values. */
type ValueInputFormat = ValueFormat & Partial<Pick<RegisterDef, 'minValue' | 'maxValue'>>;

/** A constructor of its own, whose quotients keep every digit of the smallest float64. */
const PreciseBig = Big();
PreciseBig.DP = 350;

function encodeInteger(
  rawValue: Big,
  dataType: NumericDataType,
  { min, max }: IntegerLimits,
  format: ValueFormat,
): ParseResult<number[]> {
  const encodeRaw = (raw: bigint): number[] => encodeValue(raw, dataType, format.wordOrder);
  // A negative scale reverses the order of the scaled values.
  const formatAscending = (rawValues: bigint[]): string[] =>
    rawValues
      .map((raw) => formatScaledValue(format, encodeRaw(raw)))
      .sort((first, second) => new Big(first).cmp(second));

  if (rawValue.lt(String(min)) || rawValue.gt(String(max))) {
    return { error: `The ${dataType} range is ${formatAscending([min, max]).join(' to ')}` };
  }
  const [inner, outer] = [Big.roundDown, Big.roundUp].map((mode) =>
    BigInt(rawValue.toFixed(0, mode)),
  );
  return inner === outer
    ? { value: encodeRaw(inner) }
    : { error: `The nearest possible values are ${formatAscending([inner, outer]).join(' and ')}` };
}

/** Accepts a value that the type holds exactly, or that reads back as it was typed, as 0.1 does. */
function encodeFloat(
  rawValue: Big,
  dataType: NumericDataType,
  format: ValueFormat,
): ParseResult<number[]> {
  const { wordOrder } = format;
  // Adding 0 turns -0 into 0.
  const float64 = rawValue.toNumber() + 0;
  const storedValue = dataType === 'float32' ? Math.fround(float64) : float64;
  if (!Number.isFinite(storedValue)) {
    return { error: `This number is too large for ${dataType}` };
  }
  const words = encodeValue(storedValue, dataType, wordOrder);
  return rawValue.eq(storedValue) || rawValue.eq(formatScaledValue({ dataType, wordOrder }, words))
    ? { value: words }
    : { error: `The nearest possible value is ${formatScaledValue(format, words)}` };
}

/**
 * Returns the words that hold text, a value in engineering units, or the reason why none do. It
 * never clamps, wraps or rounds. A bool takes 0 or 1.
 */
export function parseValueInput(text: string, format: ValueInputFormat): ParseResult<number[]> {
  const { dataType, bitCount, minValue = null, maxValue = null } = format;
  if (dataType === 'string' || bitCount) {
    return { error: 'Bit fields and text are read-only' };
  }
  const normalized = normalizeNumberText(text);
  if (normalized.error !== undefined) {
    return { error: normalized.error };
  }
  const value = new PreciseBig(normalized.value);
  if (minValue !== null && value.lt(minValue)) {
    return { error: `The minimum is ${minValue}` };
  }
  if (maxValue !== null && value.gt(maxValue)) {
    return { error: `The maximum is ${maxValue}` };
  }
  const { scale = 1, offset = 0 } = format;
  const rawValue = dataType === 'bool' ? value : value.minus(offset).div(scale);
  const codec = CODECS[dataType];
  return codec.kind === 'float'
    ? encodeFloat(rawValue, dataType, format)
    : encodeInteger(rawValue, dataType, codec.limits, format);
}
