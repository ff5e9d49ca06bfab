import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  getRegisterCount,
  isUnsignedType,
  type DataType,
  type WordOrder,
} from '../../modbus/values/dataTypes';
import { TABLE_NAMES } from '../../models/text/address';
import { formatCount } from '../../models/text/countText';
import type { BitRange } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { isUnsizedInteger, type TypeCell, type UnsizedType } from '../cells/typeCell';
import { parseOrderCells } from '../cells/wordOrderCell';
import type { TypeDefinition } from '../choices';
import { isProblem, type RowProblem } from '../importSource';
import { checkAddressGap, checkOverlap } from './checkExtent';
import type { RowLocation } from './readLocation';
import { readRemarks } from './readText';
import type { RowReader } from './RowReader';

interface RowType extends Omit<TypeCell, 'dataType'> {
  dataType: DataType;
  /** The scale that a vendor's type name implies. */
  typeScale?: number;
}

export interface RowFormat extends Partial<BitRange>, Pick<RowType, 'dataType' | 'typeScale'> {
  wordOrder: WordOrder;
  registerCount?: number;
}

/** The length column's count for one register. */
export const LENGTHS_PER_REGISTER = { registers: 1, bytes: 2, bits: 16 };

/** Keyed by register count. */
const INTEGER_TYPES: Record<UnsizedType, Partial<Record<number, DataType>>> = {
  int: { 1: 'int16', 2: 'int32', 4: 'int64' },
  uint: { 1: 'uint16', 2: 'uint32', 4: 'uint64' },
  bcd: { 1: 'bcd16', 2: 'bcd32' },
};

const NEGATIVE_PATTERN = /^\[?[-−][0.,]*[1-9]/;
const SIGNED_PATTERN = /^(s|signed|y|yes|j|ja|true|x|1)$/i;
const UNSIGNED_PATTERN = /^(u|unsigned|n|no|nein|false|0)?$/i;
/** The words with which a remark names an encoding, and the "type wordOrder" texts that they contradict. */
const ENCODING_CONFLICTS = [
  { mention: /\bbcd/i, formats: /^u?int/ },
  { mention: /\bsign(ed)?\b|[ck]omplement\b|有符号|补码/i, formats: /^uint/ },
  { mention: /\b(low word|lsw) first|\bswapped|\bcd.?ab\b/i, formats: /(32|48|64) AB_CD/ },
  { mention: /\b(high word|msw) first|\bab.?cd\b/i, formats: /(32|48|64) CD_AB/ },
];
/** Several bits, such as "bool32" or "bit[8]". */
const BIT_ARRAY_PATTERN = /(bool|bit)\D*([2-9]|[1-9]\d+)\W?$/i;
const WORD_TYPE_PATTERN = /^[dq]?word$/i;

/** Returns the register count that the address range or the length column states. */
function readStatedCount(row: RowReader, { span }: RowLocation): number | undefined {
  const cell = row.getCell('length');
  const length = Number(cell) || parseInt(cell, 10);
  if (span !== undefined || !(length > 0)) {
    return span;
  }
  return Math.ceil(length / LENGTHS_PER_REGISTER[row.requireChoice('lengthUnit', cell)]);
}

/** Returns the cell that shows that the raw value can be negative. */
function findSignedCell(row: RowReader): string | undefined {
  const minimum = row.getCell('minValue') || row.getCell('range') || row.getCell('valueLabels');
  // A negative offset or scale gives an unsigned value a negative minimum.
  const hasNegativeRawValues =
    NEGATIVE_PATTERN.test(minimum) &&
    !NEGATIVE_PATTERN.test(row.getCell('offset')) &&
    !NEGATIVE_PATTERN.test(row.getCell('scale'));
  if (hasNegativeRawValues) {
    return minimum;
  }
  return SIGNED_PATTERN.test(row.getCell('sign')) ? row.getCell('sign') : undefined;
}

function applySign(row: RowReader, dataType: DataType): DataType {
  const registerCount = getRegisterCount({ dataType });
  const isSigned = INTEGER_TYPES.uint[registerCount] === dataType && findSignedCell(row);
  return (isSigned && INTEGER_TYPES.int[registerCount]) || dataType;
}

function applyDefinition(
  row: RowReader,
  { dataType, scale }: TypeDefinition,
): RowType | RowProblem {
  if (dataType === 'skip') {
    return { reason: 'You chose to leave out rows of its type' };
  }
  return Number.isFinite(scale) && scale !== 0
    ? { dataType: applySign(row, dataType), typeScale: scale }
    : { reason: 'The scale that you gave its type must be a number other than 0' };
}

/** Returns undefined for an int or uint without a length. A length that fits no type gets a warning later. */
function resolveWidth(
  { dataType }: TypeCell,
  statedCount: number | undefined,
): DataType | undefined {
  if (!isUnsizedInteger(dataType)) {
    return dataType;
  }
  const types = INTEGER_TYPES[dataType];
  return statedCount === undefined ? undefined : (types[statedCount] ?? types[1]);
}

function readType(row: RowReader, statedCount: number | undefined): RowType | RowProblem {
  const { view, index } = row;
  const cell = row.getCell('dataType');
  const type = view.parseType(cell);
  const isTableName =
    view.getTypeTable(index) && !row.choices.typeDefinitions?.has(cell.toLowerCase());
  if (cell === '' || isTableName) {
    const dataType = row.requireChoice('dataType', view.labels[index]);
    return applyDefinition(row, { dataType, scale: 1 });
  }
  const dataType = type && resolveWidth(type, statedCount);
  if (!dataType) {
    return applyDefinition(row, row.requireChoiceForCell('typeDefinitions', cell));
  }
  // WORD and DWORD give only a width.
  return { ...type, dataType: WORD_TYPE_PATTERN.test(cell) ? applySign(row, dataType) : dataType };
}

function readWordOrder(row: RowReader, type: RowType): WordOrder {
  const [word, byte] = (['wordOrder', 'byteOrder'] as const).map((field) => ({
    cell: row.getCell(field),
    headerKeyword: row.view.getHeaderKeyword(field),
  }));
  const statedOrder = word.cell || byte.cell ? parseOrderCells(word, byte) : undefined;
  const dependsOnOrder = getRegisterCount(type) > 1 || (byte.cell && type.dataType !== 'bool');
  return (
    type.wordOrder ??
    statedOrder ??
    (dependsOnOrder ? row.requireChoice('wordOrder', type.dataType) : 'AB_CD')
  );
}

function readTextRegisterCount(row: RowReader, { textLength }: RowType): number | undefined {
  if (textLength === undefined) {
    return undefined;
  }
  const unit = row.requireChoice('textLengthUnit', row.getCell('dataType'));
  return unit === 'registers' ? textLength : Math.ceil(textLength / 2);
}

function readBitTableFormat(row: RowReader, { fc, span = 1 }: RowLocation): RowFormat {
  const typeCell = row.getCell('dataType');
  const type = row.view.parseType(typeCell);
  const conflictingCell = [
    (type ? type.dataType !== 'bool' : BIT_ARRAY_PATTERN.test(typeCell)) && typeCell,
    span > 1 && row.getCell('address'),
    parseInt(row.getCell('length'), 10) > 1 && row.getCell('length'),
  ].find(Boolean);
  if (conflictingCell) {
    row.addWarning(
      'coil',
      `A ${TABLE_NAMES[fc]} is one bit, but the row says ${quoteCell(conflictingCell)}`,
    );
  }
  return { dataType: 'bool', wordOrder: readWordOrder(row, { dataType: 'bool' }) };
}

/** Returns a cell that contradicts the row's format, or a sign cell that is not understood. */
function findEncodingConflict(
  row: RowReader,
  { dataType, wordOrder }: RowFormat,
): string | undefined {
  const signCell = UNSIGNED_PATTERN.test(row.getCell('sign')) ? undefined : row.getCell('sign');
  return (
    (isUnsignedType(dataType) && (findSignedCell(row) ?? signCell)) ||
    readRemarks(row).find((remark) =>
      ENCODING_CONFLICTS.some(
        ({ mention, formats }) => formats.test(`${dataType} ${wordOrder}`) && mention.test(remark),
      ),
    )
  );
}

function checkFormat(row: RowReader, format: RowFormat, statedCount: number | undefined): void {
  const { dataType, bitOffset } = format;
  const registerCount = getRegisterCount(format);
  if (statedCount !== undefined && statedCount !== registerCount) {
    const cell = quoteCell(
      row.getCell('length') || row.getCell('lastAddress') || row.getCell('address'),
    );
    row.addWarning(
      'length',
      `${cell} gives it ${formatCount(statedCount, 'register')}, but ${dataType} takes ${registerCount}`,
    );
  }
  const encodingCell = bitOffset === undefined && findEncodingConflict(row, format);
  if (encodingCell) {
    row.addWarning(
      'sign',
      `It is read as ${dataType}, but the row says ${quoteCell(encodingCell)}`,
    );
  }
  checkOverlap(row, format);
  checkAddressGap(row, format);
}

export function readFormat(
  row: RowReader,
  location: RowLocation,
  bitField: BitRange | null,
): RowFormat | RowProblem {
  if (isBitFunctionCode(location.fc)) {
    return readBitTableFormat(row, location);
  }
  const statedCount = readStatedCount(row, location);
  const type = readType(row, statedCount);
  if (isProblem(type)) {
    return type;
  }
  const { dataType, typeScale } = type;
  const size =
    dataType === 'string'
      ? { registerCount: statedCount ?? readTextRegisterCount(row, type) }
      : bitField;
  const format = {
    ...size,
    dataType: dataType === 'bool' && bitField ? 'uint16' : dataType,
    wordOrder: readWordOrder(row, type),
    typeScale,
  };
  if (!row.view.isSharedCsv) {
    checkFormat(row, format, statedCount);
  }
  return format;
}
