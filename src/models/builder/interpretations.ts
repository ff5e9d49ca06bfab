import { isBitFunctionCode } from '../../modbus/pdu/request';
import { CODECS } from '../../modbus/values/codecs';
import {
  DATA_TYPES,
  getRegisterCount,
  isIntegerType,
  WORD_ORDERS,
  type DataType,
} from '../../modbus/values/dataTypes';
import { isNumericRegister } from '../schema/register';
import { formatDataType, formatWordOrder } from '../text/dataTypeText';
import { isPlausibleValue, isTypicalValue } from '../values/plausibility';
import type { ValueBlock } from '../values/valueBlock';
import type { DisplayFormat } from './displayFormat';
import { BIT_FORMAT, formatFirstValue, hasInvalidPattern } from './responseValues';

/** One way to read the start of a block. */
export interface Interpretation extends DisplayFormat {
  /** The type and order, such as "float32 CD AB". */
  formatName: string;
  text: string;
}

/** Text comes last, because it can fill a screen. */
const REGISTER_DATA_TYPES: DataType[] = [
  ...DATA_TYPES.filter((dataType) => isNumericRegister({ dataType })),
  'string',
];

/** The types that devices commonly use. Arbitrary words are least likely to look right as the first. */
const COMMON_DATA_TYPES: DataType[] = [
  'string',
  'float32',
  'float64',
  'uint16',
  'int16',
  'uint32',
  'int32',
  'uint64',
  'int64',
];

const MAX_SHORT_FLOAT_LENGTH = '-1234.5'.length;
/** The four bytes of a float are often printable, so text needs five. */
const PLAUSIBLE_TEXT_PATTERN = /^[ -~]{5,}$/;

/** Returns dataType in each order that gives a different result. One register and text have no register order. */
function listFormats(dataType: DataType): Omit<Interpretation, 'text'>[] {
  const typeName = formatDataType(dataType);
  return getRegisterCount({ dataType }) === 1
    ? [
        { dataType, wordOrder: 'AB_CD', formatName: typeName },
        { dataType, wordOrder: 'BA_DC', formatName: `${typeName} BA` },
      ]
    : WORD_ORDERS.map((wordOrder) => ({
        dataType,
        wordOrder,
        formatName: `${typeName} ${formatWordOrder(wordOrder)}`,
      }));
}

/** Returns the block's first value in every type that fits, in every distinct order. */
export function listInterpretations(block: ValueBlock): Interpretation[] {
  const formats = isBitFunctionCode(block.fc)
    ? [{ ...BIT_FORMAT, formatName: 'bool' }]
    : REGISTER_DATA_TYPES.flatMap(listFormats);
  return formats.flatMap((format) => {
    const text = formatFirstValue(block, format);
    return text === null || hasInvalidPattern(block, format) ? [] : { ...format, text };
  });
}

function isPlausible({ dataType, wordOrder, text }: Interpretation): boolean {
  if (dataType === 'string') {
    return PLAUSIBLE_TEXT_PATTERN.test(text);
  }
  // Devices rarely swap bytes, so that takes the evidence of a float with few digits.
  const swapsBytes = wordOrder === 'BA_DC' || wordOrder === 'DC_BA';
  const isShortFloat = !isIntegerType(dataType) && text.length <= MAX_SHORT_FLOAT_LENGTH;
  if (!COMMON_DATA_TYPES.includes(dataType) || (swapsBytes && !isShortFloat)) {
    return false;
  }
  return getRegisterCount({ dataType }) === 1 || isPlausibleValue(Number(text), dataType);
}

/** A very small or very large float follows all the other interpretations. */
function getPlausibilityRank({ dataType, text }: Interpretation): number {
  const isAtypicalFloat = CODECS[dataType].kind === 'float' && !isTypicalValue(Number(text));
  return COMMON_DATA_TYPES.indexOf(dataType) + (isAtypicalFloat ? COMMON_DATA_TYPES.length : 0);
}

/** Returns the interpretations that could be a device's value, the most likely first. */
export function selectPlausibleInterpretations(
  interpretations: Interpretation[],
): Interpretation[] {
  return interpretations
    .filter(isPlausible)
    .sort((first, second) => getPlausibilityRank(first) - getPlausibilityRank(second));
}
