import { getRegisterCount } from '../../modbus/values/dataTypes';
import { quoteCell, shortenCell } from '../cells/cellText';
import { countListedValues } from '../cells/remarkCell';
import { isUnsizedInteger } from '../cells/typeCell';
import { findRowsAtSameAddress, readBitField } from './readBitField';
import type { RowFormat } from './readFormat';
import { readRemarks, readUnusedCells } from './readText';
import type { RowReader } from './RowReader';

/** Two numbers, as in "M1M 20/30", are more often part of a name. */
const MIN_ARRAY_LENGTH = 3;
/** A range of values, such as "0-3", lists no registers. */
const VALUE_RANGE_PATTERN = /^[-\d]/;

/** Warns about a value that shares registers with an adjacent row, unless one of them names its bits. */
export function checkOverlap(row: RowReader, format: RowFormat): void {
  const registerCount = getRegisterCount(format);
  const previousType = row.view.parseType(row.view.getText(row.index - 1, 'dataType'))?.dataType;
  const previousCount =
    previousType && !isUnsizedInteger(previousType)
      ? getRegisterCount({ dataType: previousType })
      : 1;
  const [previousStep, nextStep] = [row.getAddressStep(-1), row.getAddressStep()];
  if (nextStep > 0 && nextStep < registerCount) {
    const nextAddress = quoteCell(row.view.getCell(row.index + 1, 'address'));
    row.addWarning(
      'overlap',
      `As ${format.dataType} it takes ${registerCount} registers, but the next row is at ${nextAddress}`,
    );
  } else if (previousStep > 0 && previousStep < previousCount) {
    row.addWarning('overlap', `It starts inside the ${previousType} of the row above`);
  } else if (
    format.bitOffset === undefined &&
    (previousStep === 0 || nextStep === 0) &&
    findRowsAtSameAddress(row).some((other) => format.dataType === 'bool' || !readBitField(other))
  ) {
    const address = quoteCell(row.getCell('address'));
    row.addWarning('overlap', `It shares ${address} with another row, but names no bits`);
  }
}

/** Warns about a row that names as many values as fit before the next address. */
export function checkArray(row: RowReader, format: RowFormat): void {
  const valueCount = row.getAddressStep() / getRegisterCount(format);
  const cell =
    valueCount >= MIN_ARRAY_LENGTH &&
    [
      row.getCell('label'),
      row.getCell('labelDetail'),
      ...readUnusedCells(row).map(shortenCell),
    ].find((text) => !VALUE_RANGE_PATTERN.test(text) && countListedValues(text) === valueCount);
  if (cell) {
    row.addWarning(
      'length',
      `${quoteCell(cell)} names ${valueCount} values, but only the first is read`,
    );
  }
}

/** Warns about a row without a type whose remark has the distance to the next address, in registers, bytes or bits. */
export function checkMentionedLength(row: RowReader, format: RowFormat): void {
  const step = row.getCell('dataType') ? NaN : row.getAddressStep();
  const lengths = [step, 2 * step, 16 * step];
  const remark =
    step > getRegisterCount(format) &&
    readRemarks(row).find((text) => lengths.includes(Number(/\d+/.exec(text))));
  if (remark) {
    row.addWarning('length', `${quoteCell(remark)} may give it ${step} registers`);
  }
}
