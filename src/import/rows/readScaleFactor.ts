import { quoteCell } from '../cells/cellText';
import { isProblem } from '../importSource';
import { readLocation, type RowLocation } from './readLocation';
import { RowReader } from './RowReader';

/** "85" and "40085", but not "100". */
const ADDRESS_LIKE_SCALE_PATTERN = /^(?!10*$)\d{2,}$/;
/** "10^W_SF" and "10^(W_SF)". Captures the exponent's name. */
const POWER_PATTERN = /^10 ?\^ ?\(?(.*?)\)?$/;
/** A name such as "W_SF", or an address such as "40085". */
const REFERENCE_PATTERN = /\D{2}|\d{4}/;
/** SunSpec lists up to this many values above the exponent that they share. */
const MAX_SHARED_VALUE_COUNT = 8;

/** Returns those of indices that are in the row's section and SunSpec model. A model starts with its length register. */
function filterByBlock({ view, index }: RowReader, indices: number[]): number[] {
  const modelIndices = ['L', 'Length'].flatMap((name) => view.findRowsByName(name));
  const startIndex = Math.max(...modelIndices.filter((other) => other <= index));
  const endIndex = Math.min(...modelIndices.filter((other) => other > index));
  return indices.filter(
    (other) =>
      other > startIndex &&
      other < endIndex &&
      view.rows[other].section === view.rows[index].section,
  );
}

/** Returns the index of the row that the scale cell names, by its label or its address. */
function findReferencedRow(row: RowReader): number | undefined {
  const { view, index } = row;
  const addressCell = row.getCell('scaleFactorAddress');
  const cell = addressCell || row.getCell('scale').replace(POWER_PATTERN, '$1');
  if (!REFERENCE_PATTERN.test(cell) && !addressCell) {
    return undefined;
  }
  const indices = view
    .findRowsByName(cell)
    .filter(
      (other) =>
        other !== index && (addressCell || /\D/.test(cell) || view.exponentIndices.has(other)),
    );
  const blockIndices = indices.length > 1 ? filterByBlock(row, indices) : [];
  const candidates = blockIndices.length > 0 ? blockIndices : indices;
  if (candidates.length > 1) {
    row.addWarning(
      'scaleFactor',
      `Several rows are named ${quoteCell(cell)}; the next one is used`,
    );
  }
  return candidates.find((other) => other > index) ?? candidates.at(-1);
}

/** Returns the index of the exponent that follows the row and other values of its unit. */
function findFollowingExponent(row: RowReader): number | undefined {
  const { view, index } = row;
  for (let other = index + 1; other <= index + MAX_SHARED_VALUE_COUNT; other++) {
    if (view.exponentIndices.has(other)) {
      return other;
    }
    if (view.getCell(other, 'unit') !== row.getCell('unit')) {
      return undefined;
    }
  }
  return undefined;
}

/** A file without a scale column may still list an exponent under its value's name, or directly below its values. */
function findUnreferencedRow(row: RowReader): number | undefined {
  const { view, index } = row;
  const isUnitless = view.hasColumn('unit') && row.getCell('unit') === '';
  if (
    view.exponentIndices.size === 0 ||
    view.hasColumn('scale') ||
    isUnitless ||
    view.exponentIndices.has(index)
  ) {
    return undefined;
  }
  const other = view.findRowsByName(`${view.labels[index]}_SF`).at(0) ?? findFollowingExponent(row);
  if (other !== undefined) {
    row.addWarning(
      'scaleFactor',
      `${quoteCell(view.labels[other])} is used as its power of ten, though the file does not say so`,
    );
  }
  return other;
}

/** Warns if the scale equals the address of an int16 without a unit or scale, which may be its exponent. */
function checkAddressLikeScale(row: RowReader): void {
  const { view } = row;
  const cell = row.getCell('scale');
  const mayBeExponent = (index: number): boolean =>
    view.getCell(index, 'address') === cell &&
    view.parseType(view.getCell(index, 'dataType'))?.dataType === 'int16' &&
    view.getCell(index, 'unit') + view.getCell(index, 'scale') === '';
  if (
    ADDRESS_LIKE_SCALE_PATTERN.test(cell) &&
    view.findRowsByName(cell).slice(0, 1).some(mayBeExponent)
  ) {
    row.addWarning(
      'scaleFactor',
      `${quoteCell(cell)} names another row, which may hold its power of ten`,
    );
  }
}

/** Returns the address of the register that holds the row's power of ten, or null. */
export function readScaleFactorAddress(row: RowReader, { fc }: RowLocation): number | null {
  const addressCell = row.getCell('scaleFactorAddress');
  if (row.view.isSharedCsv) {
    return addressCell ? Number(addressCell) : null;
  }
  const index = findReferencedRow(row) ?? findUnreferencedRow(row);
  const location = index === undefined ? null : readLocation(row.getOtherRow(index), false);
  if (location && !isProblem(location) && location.fc === fc) {
    return location.address;
  }
  if (addressCell) {
    row.addWarning('scaleFactor', `No row of its table has the address ${quoteCell(addressCell)}`);
  }
  checkAddressLikeScale(row);
  return null;
}
