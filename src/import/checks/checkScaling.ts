import { isIntegerType } from '../../modbus/values/dataTypes';
import { isNumericRegister } from '../../models/schema/register';
import { hasUnappliedArithmetic, hasUnappliedOperand, mentionsScale } from '../cells/arithmetic';
import { quoteCell, shortenCell } from '../cells/cellText';
import { hasAmbiguousNumber } from '../cells/numberCell';
import { applyScaleMode, parseScaleCell } from '../cells/scaleCell';
import { UNIT_SOURCE } from '../cells/unitCell';
import { findRangeUnit } from '../rows/readRange';
import type { RowValue } from '../rows/readScaling';
import { RowReader } from '../rows/RowReader';

const IDENTITY_FORMULAS = ['', 'x', '1'];
/** "35.5", but not "35.0". */
const FRACTION_PATTERN = /^-?\d+[.,]\d*[1-9]/;
/** What tells the rows of a series apart, as in "Voltage L2" and "Current B". */
const SERIES_MARK_PATTERN = /\d+|\b[A-Z]\b/g;
/** A scale or unit cell such as "0.1", "x10" and "0.01 kWh", but not a state such as "10=On". */
const MERGED_SCALE_PATTERN = /^[^=:]{0,3}(0[.,]\d|10)[^=:]{0,12}$/;
/** A quantity such as "0.5 °C". */
const STEP_PATTERN = /^0[.,]5 ?[^\d\s]/;
/** Captures the unit at the end of a remark such as "Unit: 0.1 ms". */
const STATED_UNIT_PATTERN = new RegExp(`\\bunit ?[:=] ?[\\d.,]{0,8} ?(${UNIT_SOURCE})$`, 'i');
/** An identifier such as "FlowGain" or "W_SF". */
const IDENTIFIER_PATTERN = /[a-z]{2}[A-Z][a-z]|_/;
const MAX_MERGED_ROW_COUNT = 32;
/** Two kana, Han or Hangul characters, or at least four other letters. */
const WORD_PATTERN = /[\u3040-\uD7AF]{2}|[^ -@]{4,}/g;

function sharesWord(label: string, otherLabel: string): boolean {
  const words = label.toLowerCase().match(WORD_PATTERN) ?? [];
  return words.some((word) => otherLabel.toLowerCase().includes(word));
}

/** In a table copied from a PDF, a remark that spanned several similar rows is left in any one of them. */
function checkMergedRemark(row: RowReader): void {
  const { view, index } = row;
  const getRemark = (rowIndex: number): string => view.getCell(rowIndex, 'description');
  const isInBlock = (rowIndex: number): boolean =>
    Math.abs(rowIndex - index) < MAX_MERGED_ROW_COUNT / 2 &&
    view.rows[rowIndex]?.section === view.rows[index].section &&
    view.getText(rowIndex, 'dataType') === row.getText('dataType') &&
    view.getText(rowIndex, 'unit') === row.getText('unit');
  if (view.statesScales || !view.hasColumn('description') || row.getText('description')) {
    return;
  }
  for (const step of [-1, 1]) {
    let otherIndex = index + step;
    while (isInBlock(otherIndex) && !getRemark(otherIndex)) {
      otherIndex += step;
    }
    if (
      isInBlock(otherIndex) &&
      sharesWord(view.getCell(otherIndex, 'label'), row.getCell('label')) &&
      mentionsScale(getRemark(otherIndex))
    ) {
      row.addWarning(
        'arithmetic',
        `${quoteCell(getRemark(otherIndex))}, on line ${view.rows[otherIndex].line}, may also apply to it`,
      );
    }
  }
}

/** Two scale columns that fill different rows complement each other, so choosing one does not dismiss the other. */
function checkOtherScaleColumns(row: RowReader, scale: number): void {
  for (const columnIndex of row.view.otherScaleIndices) {
    const cell = row.source.cells[columnIndex] ?? '';
    const { number = scale } =
      parseScaleCell(shortenCell(cell), row.choices.decimalSeparator).value ?? {};
    if (number !== scale && applyScaleMode(number, 'divide') !== scale) {
      row.addWarning('scale', `The scale is ${scale}, but another column says ${quoteCell(cell)}`);
    }
  }
}

/** A merged cell that was saved as CSV leaves the scale only in the first row of a series such as L1, L2 and L3. */
function checkMergedScale(row: RowReader): void {
  const { view, index } = row;
  const getScaleText = (rowIndex: number): string =>
    view.getText(rowIndex, 'scale') ||
    (view.hasColumn('scale') ? '' : view.getText(rowIndex, 'unit'));
  const getSeriesName = (rowIndex: number): string =>
    view.getCell(rowIndex, 'label').replace(SERIES_MARK_PATTERN, '');
  if (getScaleText(index) || !(view.hasColumn('scale') || view.hasColumn('unit'))) {
    return;
  }
  const seriesName = getSeriesName(index);
  let firstIndex = index - 1;
  while (firstIndex > index - MAX_MERGED_ROW_COUNT && !getScaleText(firstIndex)) {
    firstIndex--;
  }
  const text = getScaleText(firstIndex);
  if (seriesName && MERGED_SCALE_PATTERN.test(text) && getSeriesName(firstIndex) === seriesName) {
    row.addWarning(
      'scale',
      `It has no scale, but ${quoteCell(view.labels[firstIndex])} above it has ${quoteCell(text)}`,
    );
  }
}

function findScaleNote({ view, source }: RowReader): string | undefined {
  const { scaleNotes } = view.notes;
  return scaleNotes.get(source.section) ?? scaleNotes.get(view.table);
}

function checkArithmetic(row: RowReader, { dataType, scale, offset, unit }: RowValue): void {
  const applied = { scale, offset, isInteger: isIntegerType(dataType) };
  const [label, formula] = [row.getCell('label'), row.getCell('formula')];
  const cell =
    (!IDENTITY_FORMULAS.includes(formula) && formula) ||
    (hasUnappliedOperand(label, applied) && label) ||
    [...row.getRemarks(), unit].find((text) => hasUnappliedArithmetic(text, label, applied)) ||
    (applied.isInteger && scale === 1 && !row.getCell('scale') && findScaleNote(row));
  if (cell) {
    row.addWarning('arithmetic', `“${cell}” may describe a calculation that was not applied`);
  }
}

/** An unscaled integer cannot have a limit, default or step such as 35.5. */
function checkFractionalValue(row: RowReader): void {
  const value = row.view.valueIndices
    .map((columnIndex) => row.source.cells[columnIndex] ?? '')
    .find((cell) => FRACTION_PATTERN.test(cell) && !hasAmbiguousNumber(cell));
  if (value) {
    row.addWarning('scale', `It has no scale, but its value ${quoteCell(value)} has decimals`);
  }
}

/** Warns if a remark states another unit than the unit cell. */
function checkStatedUnit(row: RowReader, unit: string): void {
  const normalizeUnit = (text: string): string => text.normalize('NFKC').toLowerCase();
  for (const remark of unit ? row.getRemarks() : []) {
    const statedUnit = STATED_UNIT_PATTERN.exec(remark)?.[1];
    if (statedUnit && normalizeUnit(statedUnit) !== normalizeUnit(unit)) {
      row.addWarning(
        'scale',
        `Its unit is ${quoteCell(unit)}, but a remark says ${quoteCell(statedUnit)}`,
      );
    }
  }
}

/** Warns if a row without a unit has one in a range outside the range column, which may also describe something else. */
function checkMissingUnit(row: RowReader, unit: string): void {
  const remark = !unit && row.getRemarks().map(shortenCell).find(findRangeUnit);
  if (remark) {
    row.addWarning('cell', `It has no unit, but ${quoteCell(remark)} may give one`);
  }
}

/** Warns if the unit is the identifier of another row, which then holds the scale or the unit. */
function checkUnitReference(row: RowReader, unit: string): void {
  const { view } = row;
  const [index] = IDENTIFIER_PATTERN.test(unit) ? view.findRowsByName(unit) : [];
  if (index !== undefined && view.getCell(index, 'unit') !== unit) {
    row.addWarning(
      'scale',
      `Its unit ${quoteCell(unit)} names another row, which may hold its scale`,
    );
  }
}

/** Warns if any cell suggests another scaling than the one that was read. */
export function checkScaling(row: RowReader, value: RowValue): void {
  if (!isNumericRegister(value) || value.scaleFactorAddress !== null) {
    return;
  }
  checkArithmetic(row, value);
  checkOtherScaleColumns(row, value.scale);
  checkStatedUnit(row, value.unit);
  checkMissingUnit(row, value.unit);
  checkUnitReference(row, value.unit);
  if (value.scale === 1) {
    checkMergedScale(row);
  }
  if (value.scale === 1 && isIntegerType(value.dataType)) {
    checkMergedRemark(row);
    checkFractionalValue(row);
  }
  const cell = row.getCell('scale');
  if (STEP_PATTERN.test(cell)) {
    row.addWarning('scale', `${quoteCell(cell)} may be the step of a setting, and not its scale`);
  }
}
