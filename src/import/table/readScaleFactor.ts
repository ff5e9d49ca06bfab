import { quoteCell } from '../cells/cellText';
import { isProblem } from '../importSource';
import { readLocation, type RowLocation } from './readLocation';
import type { RowReader } from './RowReader';

/** The end of a name such as "W_SF" or "Power scale factor". */
const EXPONENT_NAME_PATTERN = /.[ _](sf|scale ?factor)$/i;
/** SunSpec lists up to this many values above the exponent that they share. */
const MAX_SHARED_VALUE_COUNT = 8;

function isExponentRow({ view }: RowReader, index: number): boolean {
  return (
    /^sunssf$/i.test(view.getText(index, 'dataType')) ||
    EXPONENT_NAME_PATTERN.test(view.labels[index] ?? '')
  );
}

/** Returns the index of the row that the scale cell names, by its label or its address. */
function findReferencedRow(row: RowReader): number | undefined {
  const { view, index } = row;
  const addressCell = row.getCell('scaleFactorAddress');
  const cell = addressCell || row.getCell('scale').replace(/^10 ?\^ ?\(?(.*?)\)?$/, '$1');
  if (!/\D{2}|\d{4}/.test(cell) && !addressCell) {
    return undefined;
  }
  const indices = view
    .findRowsByName(cell)
    .filter(
      (other) => other !== index && (addressCell || /\D/.test(cell) || isExponentRow(row, other)),
    );
  const sectionIndices = indices.filter(
    (other) => view.rows[other].section === view.rows[index].section,
  );
  const candidates = sectionIndices.length > 0 ? sectionIndices : indices;
  if (candidates.length > 1) {
    row.addWarning(
      'scaleFactor',
      `Several rows are named ${quoteCell(cell)}; the next one is used`,
    );
  }
  return candidates.find((other) => other > index) ?? candidates.at(-1);
}

/** A file without a scale column may still list an exponent directly below its values. */
function findUnreferencedRow(row: RowReader): number | undefined {
  const { view, index } = row;
  if (view.hasColumn('scale') || row.getCell('unit') === '' || isExponentRow(row, index)) {
    return undefined;
  }
  for (let other = index + 1; other <= index + MAX_SHARED_VALUE_COUNT; other++) {
    if (isExponentRow(row, other)) {
      row.addWarning(
        'scaleFactor',
        `${quoteCell(view.labels[other])} follows it and is used as its power of ten, though the file does not say so`,
      );
      return other;
    }
    if (view.getCell(other, 'unit') !== row.getCell('unit')) {
      return undefined;
    }
  }
  return undefined;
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
  return null;
}
