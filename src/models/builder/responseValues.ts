import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  DATA_TYPES,
  getRegisterCount,
  isIntegerType,
  WORD_ORDERS,
  type DataType,
} from '../../modbus/values/dataTypes';
import { createId } from '../schema/id';
import type { Profile } from '../schema/profile';
import { createRegister, isNumericRegister, type RegisterDef } from '../schema/register';
import { getTableFunctionCode, type TableAddress } from '../text/address';
import { formatDataType, formatWordOrder } from '../text/dataTypeText';
import { formatHexNumber } from '../text/hex';
import { formatRegisterValue, getRawValue } from '../values/registerValue';
import type { RequestOutcome } from './requestOutcome';

export type DisplayFormat = Pick<RegisterDef, 'dataType' | 'wordOrder'>;

/** Consecutive registers or bits that a slave returned. */
export interface ValueBlock extends TableAddress {
  slaveId: number;
  values: number[];
}

/** One way to read the start of a block. */
export interface Interpretation extends DisplayFormat {
  /** Such as "float32 CD AB". */
  formatName: string;
  text: string;
}

/** Text comes last, because it can fill a screen. */
const REGISTER_DATA_TYPES: DataType[] = [
  ...DATA_TYPES.filter((dataType) => isNumericRegister({ dataType })),
  'string',
];

const BIT_FORMAT: DisplayFormat = { dataType: 'bool', wordOrder: 'AB_CD' };

/** Returns text such as "4000 0000". */
export function formatWords(words: readonly number[]): string {
  return words.map((word) => formatHexNumber(word, 4)).join(' ');
}

/** Returns null unless the outcome is a successful read of registers or bits. */
export function getValueBlock({ request, result }: RequestOutcome): ValueBlock | null {
  return result.status === 'ok' && 'address' in request && result.data.length > 0
    ? {
        slaveId: result.slaveId,
        fc: getTableFunctionCode(request.fc),
        address: request.address,
        values: result.data,
      }
    : null;
}

export function sliceBlock(block: ValueBlock, start: number, end?: number): ValueBlock {
  return { ...block, address: block.address + start, values: block.values.slice(start, end) };
}

/** Returns how many of the block's addresses one value occupies. Text takes them all. */
export function getValueLength({ fc, values }: ValueBlock, dataType: DataType): number {
  return isBitFunctionCode(fc) ? 1 : getRegisterCount({ dataType, registerCount: values.length });
}

/** True if the block starts with words that no value of an integer type has, such as a BCD digit above 9. */
function hasInvalidPattern({ values }: ValueBlock, format: DisplayFormat): boolean {
  return (
    isIntegerType(format.dataType) &&
    Number.isNaN(getRawValue(format, values.slice(0, getRegisterCount(format))))
  );
}

/** Returns the block's first value, or null if the block is too short for the type. Bits ignore format. */
export function formatFirstValue(block: ValueBlock, format: DisplayFormat): string | null {
  const length = getValueLength(block, format.dataType);
  if (length > block.values.length) {
    return null;
  }
  if (hasInvalidPattern(block, format)) {
    return 'invalid';
  }
  const valueFormat = isBitFunctionCode(block.fc) ? BIT_FORMAT : format;
  return formatRegisterValue(valueFormat, block.values.slice(0, length)).replace(/\p{Cc}/gu, '·');
}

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

/** Returns profile with one more register, which reads the block's first value from the block's slave. */
export function appendRegister(
  profile: Profile,
  block: ValueBlock,
  { dataType, wordOrder }: DisplayFormat,
  label: string,
): Profile {
  const register = createRegister({
    id: createId(),
    label,
    fc: block.fc,
    address: block.address,
    dataType,
    wordOrder,
    slaveId: block.slaveId === profile.slaveId ? null : block.slaveId,
    registerCount: dataType === 'string' ? block.values.length : null,
  });
  return { ...profile, registers: [...profile.registers, register] };
}
