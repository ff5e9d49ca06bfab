import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount, type DataType, type WordOrder } from '../../modbus/values/dataTypes';
import { TABLE_NAMES } from '../../models/text/address';
import type { BitRange } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { getSizedType, isUnsizedInteger, type TypeCell } from '../cells/typeCell';
import { parseOrderCells } from '../cells/wordOrderCell';
import { findSignedCell } from '../checks/checkFormat';
import type { TypeDefinition } from '../choices';
import { isProblem, type RowProblem } from '../importSource';
import { findTypedWordPair } from './findWordPair';
import {
  findImpliedLength,
  getElementLength,
  readStatedLength,
  resolveSize,
  type RowLength,
  type RowSize,
} from './readLength';
import type { RowLocation } from './readLocation';
import { RowReader } from './RowReader';

interface RowType extends Omit<TypeCell, 'dataType'> {
  dataType: DataType;
  /** The scale that a vendor's type name implies. */
  typeScale?: number;
}

export interface RowFormat extends Partial<BitRange>, RowSize, Pick<RowType, 'typeScale'> {
  wordOrder: WordOrder;
  registerCount?: number;
}

/** Several bits, such as "bool32" or "bit[8]". */
const BIT_ARRAY_PATTERN = /(bool|bit)\D*([2-9]|[1-9]\d+)\W?$/i;
/** "WORD", "DWORD" and "QWORD" give only a width, so the row's other cells give the sign. */
const WORD_TYPE_PATTERN = /^[dq]?word$/i;

function applySign(row: RowReader, dataType: DataType): DataType {
  const registerCount = getRegisterCount({ dataType });
  const isSigned = getSizedType('uint', registerCount) === dataType && findSignedCell(row);
  return (isSigned && getSizedType('int', registerCount)) || dataType;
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

/** Returns undefined for an int or uint without a length. A length other than the type's gets a warning later. */
function resolveWidth(
  row: RowReader,
  { dataType }: TypeCell,
  statedCount: number | undefined,
): DataType | undefined {
  if (!isUnsizedInteger(dataType)) {
    return dataType;
  }
  return statedCount === undefined
    ? undefined
    : (getSizedType(dataType, getElementLength(row, statedCount)) ?? getSizedType(dataType, 1));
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
  const dataType = type && resolveWidth(row, type, statedCount);
  if (!dataType) {
    return applyDefinition(row, row.requireChoiceForCell('typeDefinitions', cell));
  }
  return { ...type, dataType: WORD_TYPE_PATTERN.test(cell) ? applySign(row, dataType) : dataType };
}

function readWordOrder(row: RowReader, type: RowType): WordOrder {
  const [word, byte] = (['wordOrder', 'byteOrder'] as const).map((field) => ({
    cell: row.getCell(field),
    headerKeyword: row.view.getHeaderKeyword(field),
  }));
  const cell = `${word.cell} ${byte.cell}`.trim();
  const statedOrder = type.wordOrder ?? (cell ? parseOrderCells(word, byte) : undefined);
  const dependsOnOrder = getRegisterCount(type) > 1 || (byte.cell && type.dataType !== 'bool');
  if (statedOrder || !dependsOnOrder) {
    return statedOrder ?? 'AB_CD';
  }
  const pair = findTypedWordPair(row);
  if (pair) {
    return pair.isHigh ? 'AB_CD' : 'CD_AB';
  }
  // One answer cannot settle a column whose cells differ.
  const columnCells = row.view.getSample(word.cell ? 'wordOrder' : 'byteOrder')?.cells;
  return cell && columnCells?.some((other) => other !== columnCells[0])
    ? row.requireChoiceForCell('namedOrders', cell)
    : row.requireChoice('wordOrder', type.dataType);
}

/** Returns the distance to the next address, with a warning, because it may include a gap. */
function inferTextRegisterCount(row: RowReader): number | undefined {
  const step = row.getAddressStep();
  if (!(step > 1)) {
    return undefined;
  }
  row.addWarning(
    'length',
    `It states no length, so all ${step} registers up to the next row are read`,
  );
  return step;
}

function readTextRegisterCount(row: RowReader, { textLength }: RowType): number | undefined {
  if (textLength === undefined) {
    return inferTextRegisterCount(row);
  }
  const unit = row.requireChoice('textLengthUnit', row.getCell('dataType'));
  return unit === 'registers' ? textLength : Math.ceil(textLength / 2);
}

/** A row that spans several bits becomes an array of them. */
function readBitTableFormat(row: RowReader, { fc, span }: RowLocation): RowFormat {
  const typeCell = row.getCell('dataType');
  const type = row.view.parseType(typeCell);
  const length = [
    { cell: row.getCell('lastAddress') || row.getCell('address'), bitCount: Number(span) },
    { cell: typeCell, bitCount: type ? 1 : Number(BIT_ARRAY_PATTERN.exec(typeCell)?.[2]) },
    { cell: row.getCell('length'), bitCount: parseInt(row.getCell('length'), 10) },
  ].find(({ bitCount }) => bitCount > 1);
  const hasNumberType = type !== null && type.dataType !== 'bool';
  const cell = hasNumberType ? typeCell : length?.cell;
  if (cell) {
    row.addWarning('coil', `A ${TABLE_NAMES[fc]} is one bit, but the row says ${quoteCell(cell)}`);
  }
  const step = row.getAddressStep();
  const isArray = length && !hasNumberType && !(step > 0 && step < length.bitCount);
  return {
    dataType: 'bool',
    wordOrder: readWordOrder(row, { dataType: 'bool' }),
    arrayAddressCount: isArray ? length.bitCount : undefined,
  };
}

function readNumberSize(row: RowReader, type: RowType, statedLength?: RowLength): RowSize {
  const { dataType, elementCount } = type;
  const length = elementCount
    ? { registerCount: elementCount * getRegisterCount(type), cell: row.getCell('dataType') }
    : (statedLength ?? findImpliedLength(row, dataType));
  return row.view.isSharedCsv ? { dataType } : resolveSize(row, dataType, length);
}

export function readFormat(
  row: RowReader,
  location: RowLocation,
  bitField: BitRange | null,
): RowFormat | RowProblem {
  if (isBitFunctionCode(location.fc)) {
    return readBitTableFormat(row, location);
  }
  const length = readStatedLength(row, location, bitField !== null);
  const type = readType(row, length?.registerCount);
  if (isProblem(type)) {
    return type;
  }
  const dataType = type.dataType === 'bool' && bitField ? 'uint16' : type.dataType;
  const size =
    dataType === 'string'
      ? { dataType, registerCount: length?.registerCount ?? readTextRegisterCount(row, type) }
      : { ...bitField, ...readNumberSize(row, { ...type, dataType }, length) };
  const wordOrder = readWordOrder(row, { ...type, dataType: size.dataType });
  return { ...size, wordOrder, typeScale: type.typeScale };
}
