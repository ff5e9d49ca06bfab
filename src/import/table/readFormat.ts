import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount, type DataType, type WordOrder } from '../../modbus/values/dataTypes';
import type { RegisterDef } from '../../models/schema/register';
import { formatCount } from '../../models/text/countText';
import { parseBitCell } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { findMentionedBits } from '../cells/remarkCell';
import { isUnsizedInteger, parseTypeCell, type TypeCell } from '../cells/typeCell';
import { parseOrderCells } from '../cells/wordOrderCell';
import type { TypeMeaning } from '../choices';
import { isProblem, type RowProblem } from '../importSource';
import type { RowLocation } from './readLocation';
import { requireChoice, type RowReader } from './RowReader';

interface RowType extends Omit<TypeCell, 'dataType'> {
  dataType: DataType;
  /** The scale that a vendor's type name implies. */
  typeScale?: number;
}

type BitField = Partial<Pick<RegisterDef, 'bitOffset' | 'bitCount'>>;

export interface RowFormat extends BitField, Pick<RowType, 'dataType' | 'typeScale'> {
  wordOrder: WordOrder;
  registerCount?: number;
}

/** Keyed by register count. */
const INTEGER_TYPES: Record<'int' | 'uint', Partial<Record<number, DataType>>> = {
  int: { 1: 'int16', 2: 'int32', 4: 'int64' },
  uint: { 1: 'uint16', 2: 'uint32', 4: 'uint64' },
};

const NEGATIVE_PATTERN = /^[-−][0.,]*[1-9]/;
/** The start of "signed", "yes", "ja", "true", "x" or "1". */
const SIGNED_CELL_PATTERN = /^[syjtx1]/i;
const WORD_TYPE_PATTERN = /^[dq]?word$/i;

/** Returns the register count that the address range or the length column states. */
function readStatedCount(row: RowReader, { span }: RowLocation): number | undefined {
  const length = parseInt(row.getCell('length'), 10);
  return span ?? (length > 0 ? Math.ceil(length / row.conventions.lengthPerRegister) : undefined);
}

function describeSizeConflict(statedCount: number, dataType: DataType): RowProblem {
  return {
    reason: `It covers ${formatCount(statedCount, 'register')}, but ${dataType} takes ${getRegisterCount({ dataType })}`,
  };
}

function hasSignedValues(row: RowReader): boolean {
  const minimumOrRange = row.getCell('minValue') || row.getCell('valueLabels');
  // A negative offset gives an unsigned value a negative minimum.
  const hasNegativeRawValues =
    NEGATIVE_PATTERN.test(minimumOrRange) && !NEGATIVE_PATTERN.test(row.getCell('offset'));
  return hasNegativeRawValues || SIGNED_CELL_PATTERN.test(row.getCell('sign'));
}

function applySign(row: RowReader, dataType: DataType): DataType {
  const isSigned = dataType.startsWith('uint') && hasSignedValues(row);
  return (isSigned && INTEGER_TYPES.int[getRegisterCount({ dataType })]) || dataType;
}

/** One choice covers many rows, so it is checked against what each row says. */
function applyChosenType(
  row: RowReader,
  { dataType, scale }: TypeMeaning,
  statedCount: number | undefined,
): RowType | RowProblem {
  if (dataType === 'skip') {
    return { reason: 'You chose to leave out rows of its type' };
  }
  if (!scale) {
    return { reason: 'The scale that you gave its type must be a number other than 0' };
  }
  const registerCount = getRegisterCount({ dataType });
  if (dataType !== 'string' && statedCount && statedCount !== registerCount) {
    return describeSizeConflict(statedCount, dataType);
  }
  const addressStep = row.getAddressStep();
  if (addressStep > 0 && addressStep < registerCount) {
    return { reason: `As ${dataType}, it would overlap the next row` };
  }
  return { dataType: applySign(row, dataType), typeScale: scale };
}

/** Returns undefined for an int or uint whose width the file does not determine. */
function resolveIntegerWidth(
  row: RowReader,
  { dataType }: TypeCell,
  statedCount: number | undefined,
): DataType | undefined {
  if (!isUnsizedInteger(dataType)) {
    return dataType;
  }
  const defaultCount = row.conventions.hasShortInt ? 1 : undefined;
  const registerCount = statedCount ?? defaultCount;
  return registerCount === undefined ? undefined : INTEGER_TYPES[dataType][registerCount];
}

function readType(row: RowReader, statedCount: number | undefined): RowType | RowProblem {
  const cell = row.getCell('dataType');
  if (cell === '') {
    const dataType = row.getChoice('dataType', cell);
    return dataType
      ? applyChosenType(row, { dataType, scale: 1 }, statedCount)
      : requireChoice('dataType');
  }
  const type = parseTypeCell(cell);
  const dataType = type && resolveIntegerWidth(row, type, statedCount);
  if (dataType) {
    // WORD and DWORD give only a width.
    return {
      ...type,
      dataType: WORD_TYPE_PATTERN.test(cell) ? applySign(row, dataType) : dataType,
    };
  }
  const meaning = row.getChoice('typeMeanings', cell)?.get(cell.toLowerCase());
  return meaning
    ? applyChosenType(row, meaning, statedCount)
    : {
        reason: `The type ${quoteCell(cell)} ${type ? 'could have 16 or 32 bits' : 'is not known'}`,
        missingChoice: 'typeMeanings',
      };
}

function readBitField(row: RowReader, bit: number | undefined): BitField | RowProblem {
  const cell = row.getCell('bit');
  if (cell === '') {
    const mentionedBits = mayBeUnnamedBit(row) ? findMentionedBits(row.getCell('label')) : null;
    return bit === undefined ? (mentionedBits ?? {}) : { bitOffset: bit, bitCount: 1 };
  }
  const bitField = parseBitCell(cell);
  return bitField
    ? { ...bitField, bitCount: Number(row.getCell('bitCount') || bitField.bitCount) }
    : { reason: `The bit ${quoteCell(cell)} is not understood` };
}

/** True if the file has no bit column and an adjacent row has the same address. */
function mayBeUnnamedBit(row: RowReader): boolean {
  return !row.view.hasColumn('bit') && (row.getAddressStep(-1) === 0 || row.getAddressStep() === 0);
}

function readWordOrder(row: RowReader, type: RowType): WordOrder | undefined {
  const [word, byte] = (['wordOrder', 'byteOrder'] as const).map((field) => ({
    cell: row.getCell(field),
    headerKeyword: row.view.getHeaderKeyword(field),
  }));
  const statedOrder = word.cell || byte.cell ? parseOrderCells(word, byte) : undefined;
  const dependsOnOrder = getRegisterCount(type) > 1 || byte.cell !== '';
  return (
    type.wordOrder ??
    statedOrder ??
    (dependsOnOrder ? row.getChoice('wordOrder', type.dataType) : 'AB_CD')
  );
}

function readTextLength(
  row: RowReader,
  { textLength }: RowType,
  statedCount: number | undefined,
): { registerCount: number } | RowProblem {
  if (statedCount) {
    return { registerCount: statedCount };
  }
  if (textLength === undefined) {
    return { reason: 'It is text with no length' };
  }
  const unit = row.getChoice('textLengthUnit', row.getCell('dataType'));
  return unit
    ? { registerCount: unit === 'registers' ? textLength : Math.ceil(textLength / 2) }
    : requireChoice('textLengthUnit');
}

export function readFormat(row: RowReader, location: RowLocation): RowFormat | RowProblem {
  const { fc, span } = location;
  if (isBitFunctionCode(fc)) {
    const isWideType = /32|64|string/.test(parseTypeCell(row.getCell('dataType'))?.dataType ?? '');
    return (span ?? 1) > 1 || isWideType
      ? { reason: 'A coil or discrete input is one bit, but this row describes more' }
      : { dataType: 'bool', wordOrder: readWordOrder(row, { dataType: 'bool' }) ?? 'AB_CD' };
  }
  const statedCount = readStatedCount(row, location);
  const type = readType(row, statedCount);
  if (isProblem(type)) {
    return type;
  }
  const { dataType, typeScale } = type;
  if (dataType !== 'string' && span && span !== getRegisterCount(type)) {
    return describeSizeConflict(span, dataType);
  }
  const size =
    dataType === 'string'
      ? readTextLength(row, type, statedCount)
      : readBitField(row, location.bit ?? type.bit);
  if (isProblem(size)) {
    return size;
  }
  const isRegisterBit = dataType === 'bool' && 'bitOffset' in size;
  if (dataType === 'bool' && !isRegisterBit && mayBeUnnamedBit(row)) {
    return { reason: 'It shares its register with another row, but names no bit' };
  }
  const wordOrder = readWordOrder(row, type);
  return wordOrder
    ? { ...size, dataType: isRegisterBit ? 'uint16' : dataType, wordOrder, typeScale }
    : requireChoice('wordOrder');
}
