import { getRegisterCount, type DataType } from '../../modbus/values/dataTypes';
import { MAX_PROFILE_REGISTER_COUNT } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { quoteCell, shortenCell } from '../cells/cellText';
import { countListedValues, findMentionedBits } from '../cells/remarkCell';
import { getSizedType } from '../cells/typeCell';
import { setChoice, type KeyedChoices } from '../choices';
import type { Answer } from '../questions/question';
import type { RowLocation } from './readLocation';
import { RowReader } from './RowReader';

/** The number of registers that cell gives a row. */
export interface RowLength {
  registerCount: number;
  cell: string;
}

export interface RowSize {
  dataType: DataType;
  arrayAddressCount?: number;
}

interface LengthReading {
  name: KeyedChoices['lengthReadings'];
  label: string;
  size: RowSize;
}

/** The length column's count for one register. */
export const LENGTHS_PER_REGISTER = { registers: 1, bytes: 2, bits: 16 };

/** Two numbers, as in "M1M 20/30", are more often part of a name. */
const MIN_ARRAY_LENGTH = 3;
/** "T1, T2", but not the single voltage "L1-L2". */
const NAME_PAIR_PATTERN = /\b([a-z]+)\d, ?\1\d/i;
/** A range of values, such as "0-3", lists no registers. */
const VALUE_RANGE_PATTERN = /^-?\d+(?!\d| ?[^ -@~…]{4})/;
/** "8 strings" counts, whereas "String 8" names. */
const COUNT_PATTERN = /\b\d+ ?[^ -@]{4}/;

/** Returns the length that the address range or the length column states. If hasBit, the length cell may name that bit instead. */
export function readStatedLength(
  row: RowReader,
  { span }: RowLocation,
  hasBit: boolean,
): RowLength | undefined {
  if (span !== undefined) {
    return { registerCount: span, cell: row.getCell('lastAddress') || row.getCell('address') };
  }
  const cell = row.getCell('length');
  const length = Number(cell) || parseInt(cell, 10);
  if (length > 0) {
    const unit = row.requireChoice('lengthUnit', cell);
    return { registerCount: Math.ceil(length / LENGTHS_PER_REGISTER[unit]), cell };
  }
  const unreadCell =
    length === 0 || (hasBit && findMentionedBits(cell)) ? '' : cell || row.getCell('lastAddress');
  if (unreadCell) {
    row.addWarning('cell', `The length ${quoteCell(unreadCell)} is not understood`);
  }
  return undefined;
}

/** Divides registerCount among the values that the row's text lists, as "Cells 1-4" does. */
export function getElementLength(row: RowReader, registerCount: number): number {
  const valueCount = [row.getCell('label'), row.getCell('labelDetail'), ...row.getRemarks()]
    .map(shortenCell)
    .filter((text) => !VALUE_RANGE_PATTERN.test(text))
    .filter((text) => countListedValues(text) >= MIN_ARRAY_LENGTH || NAME_PAIR_PATTERN.test(text))
    .map(countListedValues)
    .find((count) => count > 1 && registerCount % count === 0);
  return registerCount / (valueCount ?? 1);
}

/** In a file without types, a second word shows as a next row without a label, or as three rows at every other address. */
function findSecondWord(row: RowReader): RowLength | undefined {
  const { view, index } = row;
  if (view.hasColumn('dataType')) {
    return undefined;
  }
  if (row.getAddressStep() === 1) {
    const isContinued =
      !view.getText(index + 1, 'label') && row.getCell('unit') && row.getCell('label');
    return isContinued ? { registerCount: 2, cell: view.getCell(index + 1, 'address') } : undefined;
  }
  const start = [0, -1, -2].find(
    (offset) => row.getAddressStep(offset) === 2 && row.getAddressStep(offset + 1) === 2,
  );
  if (start === undefined) {
    return undefined;
  }
  const addresses = [0, 1, 2].map((offset) => view.getCell(index + start + offset, 'address'));
  return { registerCount: 2, cell: addresses.join(', ') };
}

/**
 * Returns the distance to the next address if the row's text accounts for it: as a number or list of
 * values or, in a row without a type, as a length in registers, bytes or bits.
 */
export function findImpliedLength(row: RowReader, dataType: DataType): RowLength | undefined {
  const step = row.getAddressStep();
  const valueCount = step / getRegisterCount({ dataType });
  if (!(valueCount > 1)) {
    return findSecondWord(row);
  }
  const lengths = row.getCell('dataType') ? [] : [step, 2 * step, 16 * step];
  const remarks = row.getRemarks().map(shortenCell);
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
  return cell ? { registerCount: step, cell } : findSecondWord(row);
}

/** Returns the possible readings of a length that does not fit dataType, the likeliest first. */
function listReadings(row: RowReader, dataType: DataType, length: RowLength): LengthReading[] {
  const { registerCount, cell } = length;
  const elementCount = registerCount / getRegisterCount({ dataType });
  const integerKind = (['uint', 'int', 'bcd'] as const).find(
    (kind) => dataType === 'bool' || dataType.startsWith(kind),
  );
  const sizedType = integerKind && getSizedType(integerKind, registerCount);
  const readings: LengthReading[] = [];
  if (sizedType && cell !== row.getCell('dataType')) {
    readings.push({ name: 'length', label: `One ${sizedType}`, size: { dataType: sizedType } });
  }
  if (Number.isInteger(elementCount) && elementCount <= MAX_PROFILE_REGISTER_COUNT) {
    const size = { dataType, arrayAddressCount: registerCount };
    const index = elementCount < MIN_ARRAY_LENGTH ? readings.length : 0;
    readings.splice(index, 0, { name: 'array', label: `${elementCount} values`, size });
  }
  const step = row.getAddressStep();
  const isLengthPlausible = elementCount > 1 && !(step > 0 && step < registerCount);
  const typeReading: LengthReading = { name: 'type', label: `One ${dataType}`, size: { dataType } };
  return isLengthPlausible ? [...readings, typeReading] : [typeReading, ...readings];
}

/** If length does not fit dataType, returns the reading that the user chose, or the likeliest with a warning. */
export function resolveSize(row: RowReader, dataType: DataType, length?: RowLength): RowSize {
  const typeCount = getRegisterCount({ dataType });
  if (!length || length.registerCount === typeCount) {
    return { dataType };
  }
  const readings = listReadings(row, dataType, length);
  const key = String(row.source.line);
  const chosenReading = readings.find(({ name }) => name === row.choices.lengthReadings?.get(key));
  if (chosenReading) {
    row.requireChoiceForCell('lengthReadings', row.view.labels[row.index], { key });
    return chosenReading.size;
  }
  row.addWarning(
    'length',
    `${quoteCell(length.cell)} gives it ${formatCount(length.registerCount, 'register')}, but ${dataType} takes ${typeCount}`,
    readings.map(({ name, label }): Answer => ({
      label,
      applyTo: (choices) => setChoice(choices, { name: 'lengthReadings', key }, name),
    })),
  );
  return readings[0].size;
}
