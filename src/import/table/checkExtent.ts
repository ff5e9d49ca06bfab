import { getRegisterCount } from '../../modbus/values/dataTypes';
import { quoteCell, shortenCell } from '../cells/cellText';
import { countListedValues } from '../cells/remarkCell';
import { isUnsizedInteger } from '../cells/typeCell';
import { findRowsAtSameAddress, readBitField } from './readBitField';
import type { RowFormat } from './readFormat';
import { readRemarks } from './readText';
import type { RowReader } from './RowReader';

/** Two numbers, as in "M1M 20/30", are more often part of a name. */
const MIN_ARRAY_LENGTH = 3;
/** A range of values, such as "0-3", lists no registers. */
const VALUE_RANGE_PATTERN = /^-?\d+(?!\d| ?[^ -@~…]{4})/;
/** "8 strings" counts, whereas "String 8" names. */
const COUNT_PATTERN = /\b\d+ ?[^ -@]{4}/;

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

/**
 * Warns if the row's text accounts for the unread registers before the next address: as a number or
 * list of values or, in a row without a type, as a length in registers, bytes or bits.
 */
export function checkAddressGap(row: RowReader, format: RowFormat): void {
  const step = row.getAddressStep();
  const valueCount = step / getRegisterCount(format);
  if (!(valueCount > 1)) {
    return;
  }
  const lengths = row.getCell('dataType') ? [] : [step, 2 * step, 16 * step];
  const remarks = readRemarks(row).map(shortenCell);
  const mayListValues = (text: string): boolean =>
    valueCount >= MIN_ARRAY_LENGTH && !VALUE_RANGE_PATTERN.test(text);
  const cell =
    remarks.find((text) => {
      const number = Number(/\d+/.exec(text));
      return (
        lengths.includes(number) ||
        (number === valueCount && mayListValues(text) && COUNT_PATTERN.test(text))
      );
    }) ??
    [row.getCell('label'), row.getCell('labelDetail'), ...remarks].find(
      (text) => mayListValues(text) && countListedValues(text) === valueCount,
    );
  if (cell) {
    row.addWarning(
      'length',
      `${quoteCell(cell)} may give it ${step} registers, but only one ${format.dataType} is read`,
    );
  }
}
