import { MAX_READ_REGISTER_COUNT } from '../../modbus/pdu/limits';
import { getRegisterCount, type DataType } from '../../modbus/values/dataTypes';
import { quoteCell } from '../cells/cellText';
import { getTypeRegisterCount, type TypeCell } from '../cells/typeCell';
import { isProblem } from '../importSource';
import { findTypedWordPair } from '../rows/findWordPair';
import { readBitField } from '../rows/readBitField';
import { readFormat, type RowFormat } from '../rows/readFormat';
import { readLocation } from '../rows/readLocation';
import { RowReader } from '../rows/RowReader';

function countRegisters(format: RowFormat): number {
  return format.arrayAddressCount ?? getRegisterCount(format);
}

/** Returns the type that the row above states, or the one that the user chose if neither row states any. */
function getPreviousType(
  { view, index, choices }: RowReader,
  { dataType }: RowFormat,
): TypeCell | null {
  const cell = view.getCell(index - 1, 'dataType');
  const hasChosenType = !view.getCell(index, 'dataType') && dataType === choices.dataType;
  return hasChosenType && !cell ? { dataType } : view.parseType(cell);
}

/** A file may list each register of a long value, with the type only in the first. Returns that type for the others. */
function findEnclosingType({ view, index, choices }: RowReader): DataType | undefined {
  const firstIndex = view.findFilledRowIndex(index, 'dataType');
  const distance = view.getAddressDistance(firstIndex, index, choices.radix === 'hex');
  if (!(distance > 0 && distance < MAX_READ_REGISTER_COUNT)) {
    return undefined;
  }
  const firstRow = new RowReader(view, choices, firstIndex);
  const location = readLocation(firstRow, false);
  const format = isProblem(location) ? location : readFormat(firstRow, location, null);
  return !isProblem(format) && distance < countRegisters(format) ? format.dataType : undefined;
}

/** Warns about a value that shares registers with another row, unless one of them names its bits. */
export function checkOverlap(row: RowReader, format: RowFormat): void {
  const registerCount = countRegisters(format);
  const previousType = getPreviousType(row, format);
  const previousCount = getTypeRegisterCount(previousType) ?? 1;
  const [previousStep, nextStep] = [row.getAddressStep(-1), row.getAddressStep()];
  const isWholeValue = format.bitOffset === undefined;
  const enclosingType =
    previousStep > 0 && previousStep < previousCount
      ? previousType?.dataType
      : isWholeValue && !row.getCell('dataType') && findEnclosingType(row);
  if (nextStep > 0 && nextStep < registerCount && !findTypedWordPair(row)) {
    const nextAddress = quoteCell(row.view.getCell(row.index + 1, 'address'));
    row.addWarning(
      'overlap',
      `As ${format.dataType} it takes ${registerCount} registers, but the next row is at ${nextAddress}`,
    );
  } else if (enclosingType) {
    row.addWarning('overlap', `It starts inside the ${enclosingType} of a row above`);
  } else if (
    isWholeValue &&
    (previousStep === 0 || nextStep === 0) &&
    row.findAdjacentRows(0).some((other) => format.dataType === 'bool' || !readBitField(other))
  ) {
    const address = quoteCell(row.getCell('address'));
    row.addWarning('overlap', `It shares ${address} with another row, but names no bits`);
  }
}
