import { Big } from 'big.js';

import { CODECS } from '../../modbus/values/codecs';
import { createBitMask } from '../../modbus/values/integerEncodings';
import { encodeValue, type NumericDataType } from '../../modbus/values/values';
import { showsBitPattern, type RegisterDef } from '../schema/register';
import { formatDataType } from '../text/dataTypeText';
import { countDecimals } from '../text/decimalText';
import { formatHexNumber } from '../text/hex';
import {
  findAmbiguousPointError,
  normalizeNumberText,
  padAmbiguousDecimal,
} from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { getBitCount, getFieldEncoding, getRawLimits, replaceBits } from './bitField';
import { formatScaledValue, getRawValue, type ValueFormat } from './registerValue';

/** minValue and maxValue are scaled values. */
type ValueInputFormat = ValueFormat &
  Partial<Pick<RegisterDef, 'minValue' | 'maxValue' | 'displayFormat'>>;

type NumericFormat = ValueFormat & { dataType: NumericDataType };

const HEX_PREFIX_PATTERN = /0x/i;

/** These types do not store a positive number as its binary digits. */
const NON_BINARY_TYPES: NumericDataType[] = ['float32', 'float64', 'bcd16', 'bcd32', 'mod10k32'];

/** A constructor of its own, whose quotients keep every digit of the smallest float64. */
const PreciseBig = Big();
PreciseBig.DP = 350;

function encodeInteger(
  rawValue: Big,
  format: NumericFormat,
  currentWords: readonly number[],
): ParseResult<number[]> {
  const { dataType, wordOrder, bitCount } = format;
  const fieldEncoding = getFieldEncoding(format);
  const { min, max } = getRawLimits(format);
  const encodeRaw = (raw: bigint): number[] =>
    bitCount
      ? replaceBits(format, currentWords, fieldEncoding.encode(raw, bitCount))
      : encodeValue(raw, dataType, wordOrder);
  // A negative scale reverses the order of the scaled values.
  const formatAscending = (rawValues: bigint[]): string[] =>
    rawValues
      .map((raw) => formatScaledValue(format, encodeRaw(raw)))
      .sort((first, second) => new Big(first).cmp(second));

  if (rawValue.lt(String(min)) || rawValue.gt(String(max))) {
    const typeName = bitCount ? `${bitCount}-bit` : formatDataType(dataType);
    return { error: `The ${typeName} range is ${formatAscending([min, max]).join(' to ')}` };
  }
  const [inner, outer] = [Big.roundDown, Big.roundUp].map((mode) =>
    BigInt(rawValue.toFixed(0, mode)),
  );
  return inner === outer
    ? { value: encodeRaw(inner) }
    : { error: `The nearest possible values are ${formatAscending([inner, outer]).join(' and ')}` };
}

/** Accepts a value that the type holds exactly, or that reads back as it was typed, as 0.1 does. */
function encodeFloat(rawValue: Big, format: NumericFormat): ParseResult<number[]> {
  const { dataType, wordOrder } = format;
  // Adding 0 turns -0 into 0.
  const float64 = rawValue.toNumber() + 0;
  const storedValue = dataType === 'float32' ? Math.fround(float64) : float64;
  if (!Number.isFinite(storedValue)) {
    return { error: `This number is too large for ${dataType}` };
  }
  const words = encodeValue(storedValue, dataType, wordOrder);
  return rawValue.eq(storedValue) || rawValue.eq(formatScaledValue({ dataType, wordOrder }, words))
    ? { value: words }
    : {
        error: `The nearest possible value is ${padAmbiguousDecimal(formatScaledValue(format, words))}`,
      };
}

function findLimitError(
  value: Big,
  { minValue = null, maxValue = null }: ValueInputFormat,
): { error: string } | null {
  if (minValue !== null && value.lt(minValue)) {
    return { error: `The minimum is ${padAmbiguousDecimal(String(minValue))}` };
  }
  return maxValue !== null && value.gt(maxValue)
    ? { error: `The maximum is ${padAmbiguousDecimal(String(maxValue))}` }
    : null;
}

function encodeBitPattern(
  bits: bigint,
  format: ValueInputFormat,
  currentWords: readonly number[],
): ParseResult<number[]> {
  const maxBits = createBitMask(getBitCount(format));
  if (bits > maxBits) {
    return { error: `The maximum is 0x${formatHexNumber(maxBits, 1)}` };
  }
  const words = replaceBits(format, currentWords, bits);
  if (Number.isNaN(getRawValue(format, words))) {
    return { error: `This is not a valid ${formatDataType(format.dataType)} value` };
  }
  return findLimitError(new Big(formatScaledValue(format, words)), format) ?? { value: words };
}

/**
 * Returns the words that hold text, a value in engineering units, or the reason why none do. It
 * never clamps, wraps or rounds. A bool takes 0 or 1. For a register that is shown as hex or bits,
 * text that starts with 0x is the bit pattern. A bit field keeps the other bits of currentWords.
 */
export function parseValueInput(
  text: string,
  format: ValueInputFormat,
  currentWords: readonly number[] = [],
): ParseResult<number[]> {
  const { dataType, scale = 1, offset = 0 } = format;
  if (dataType === 'string') {
    return { error: 'Text is read-only' };
  }
  // With a scale such as 0.001, the app itself shows 2 as "2.000".
  const showsThreeDecimals = Math.max(countDecimals(scale), countDecimals(offset)) === 3;
  const normalized: ParseResult<string> =
    (showsThreeDecimals ? null : findAmbiguousPointError(text)) ?? normalizeNumberText(text);
  if (normalized.error !== undefined) {
    return { error: normalized.error };
  }
  const isHex = HEX_PREFIX_PATTERN.test(text);
  if (isHex && showsBitPattern(format)) {
    return encodeBitPattern(BigInt(normalized.value), format, currentWords);
  }
  const isScaled = scale !== 1 || offset !== 0;
  if (isHex && (isScaled || NON_BINARY_TYPES.includes(dataType))) {
    const context = isScaled ? 'With a scale or offset' : `For ${formatDataType(dataType)}`;
    return { error: `${context}, hex could mean the number or its bits. Enter a decimal number.` };
  }
  const value = new PreciseBig(normalized.value);
  const rawValue = dataType === 'bool' ? value : value.minus(offset).div(scale);
  return (
    findLimitError(value, format) ??
    (CODECS[dataType].kind === 'float'
      ? encodeFloat(rawValue, { ...format, dataType })
      : encodeInteger(rawValue, { ...format, dataType }, currentWords))
  );
}
