import { isIntegerType } from '../../modbus/values/dataTypes';
import { isNumericRegister, type RegisterDef } from '../../models/schema/register';
import { isAccessCell } from '../cells/accessCell';
import { isBlankCell, isDittoCell, isErrorCell, quoteCell } from '../cells/cellText';
import { normalizeRanges, RANGE_MARK_SOURCE, splitRangeCell } from '../cells/numberCell';
import { RESERVED_SOURCE } from '../cells/remarkCell';
import { parseTableName } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import { UNIT_SOURCE } from '../cells/unitCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
import type { Field } from './columnNames';
import { readRemarks } from './readText';
import type { RowReader } from './RowReader';

// The last step of a row's conversion. It needs no vocabulary: it reports what no other step has read.

/** The fields whose header says how to read their cells, as "Divisor" and "Length (bytes)" do. */
const HEADER_DEPENDENT_FIELDS: Field[] = [
  'address',
  'scale',
  'offset',
  'unit',
  'length',
  'wordOrder',
  'byteOrder',
  'access',
  'minValue',
  'maxValue',
  'range',
];
/** The part of an address header that gives its notation. The rest may name the section's table. */
const ADDRESS_NOTATION_PATTERN = /hex|[01].?based/;
/** A mention in brackets usually concerns only some models. */
const RESERVED_MENTION_PATTERN = new RegExp(`^[^(（]*(?<![a-z])${RESERVED_SOURCE}(?![a-z])`, 'i');
/** A date, a footnote's mark, a single letter, or the names of bits. */
const NON_SCALING_PATTERN = /^([\d\s,.:/*()TZ-]+|[A-Z])$|^[Bb]it ?\d/;
/** "5…60 s", "max. 60" and "≥ 5", but not "L1-2" or "bits 0-3". Captures the unit. */
const BOUND_PATTERN = new RegExp(
  `(?:(?<![\\w.-]|bits? )-?[\\d.,]{0,8}\\d ?(?:${UNIT_SOURCE} ?)?${RANGE_MARK_SOURCE}|\\b(?:max\\w{0,4}|min(?:im\\w{1,2})?)[.:=]{0,2}|[≤≥]|^\\.{2,3}|最[大小]) ?(?:[-+] ?)?\\d[\\d.,]{0,8}(?![\\d.,-])(?: ?(${UNIT_SOURCE})(?![a-z]))?`,
  'i',
);
const CELL_PARSERS: ((cell: string) => unknown)[] = [
  (cell) => NON_SCALING_PATTERN.test(cell),
  (cell) => splitRangeCell(cell).length > 0,
  isBlankCell,
  parseValueLabelsCell,
  parseTableName,
  isTypeName,
  isAccessCell,
];

function isReported({ warnings }: RowReader, cell: string): boolean {
  return warnings.some(({ reason }) => reason.includes(`“${cell}”`));
}

function getHeaderMeaning(field: Field, cell: string): string | undefined {
  const text = cell.toLowerCase().replace(/\s/g, '');
  return field === 'address' ? ADDRESS_NOTATION_PATTERN.exec(text)?.[0] : text;
}

/** Warns about a cell whose section's header differs from the header that it is read under. */
function checkSectionHeader(row: RowReader): void {
  const { rows, table, columns } = row.view;
  for (const { columnIndex, headerCell } of rows[row.index].layout ?? []) {
    const field = HEADER_DEPENDENT_FIELDS.find((name) => columns[name] === columnIndex);
    const mainCell = table.header[columnIndex] ?? '';
    if (
      field &&
      row.getCell(field) &&
      getHeaderMeaning(field, headerCell) !== getHeaderMeaning(field, mainCell)
    ) {
      row.addWarning(
        'cell',
        `Its column ${quoteCell(headerCell)} is read as ${quoteCell(mainCell)}`,
      );
    }
  }
}

/** True for a plain integer in a file without a place for scales. Beside floats, one without a unit is a code. */
function isScaleOpen(row: RowReader, register: RegisterDef): boolean {
  const { view, choices } = row;
  const { dataType, bitOffset, scale, scaleFactorAddress, unit, valueLabels } = register;
  // Where other unscaled rows say 1, an empty cell says nothing.
  const lacksScaleCell =
    unit !== '' && !row.getText('scale') && view.getSample('scale')?.values.includes('1');
  return (
    (!view.statesScales || lacksScaleCell === true) &&
    isIntegerType(dataType) &&
    bitOffset === null &&
    scale === 1 &&
    scaleFactorAddress === null &&
    Object.keys(valueLabels).length === 0 &&
    (unit !== '' || !view.hasFloats) &&
    [...(choices.typeDefinitions?.values() ?? [])].every((definition) => definition.scale === 1)
  );
}

/** Returns the first remark that no parser understands, and that does not merely name the register. */
function findUnreadRemark(row: RowReader, unit: string): string | undefined {
  const { table, rows, valueIndices } = row.view;
  const nameColumns = table.samples.filter(({ headerMatch }) => headerMatch?.field === 'label');
  const readCells = [
    ...(['label', 'labelDetail', 'group'] as const).map((field) => row.getText(field)),
    ...valueIndices.map((index) => rows[row.index].cells[index]),
    // Under a header such as Description, only a quantity's cell is likely to give a scale.
    ...(unit ? [] : nameColumns.map(({ index }) => rows[row.index].cells[index])),
    // A check mark stands for its header. One with a number, such as a version, was checked for arithmetic.
    ...table.header.filter((cell) => /\d/.test(cell)),
    // Vendors list a command's code, as in "1: Reset", among the units.
    /\d/.test(row.getText('unit')) && row.getText('unit'),
  ];
  return readRemarks(row).find(
    (remark) =>
      !readCells.includes(remark) &&
      !isReported(row, remark) &&
      !CELL_PARSERS.some((parseCell) => parseCell(remark)),
  );
}

/** Warns about a bound in the text of a writable row without limits. One in another unit describes something else. */
function checkUnreadLimits(row: RowReader, register: RegisterDef): void {
  const { isWritable, maxValue, valueLabels, bitOffset, unit } = register;
  if (
    !isWritable ||
    !isNumericRegister(register) ||
    (maxValue ?? bitOffset) !== null ||
    Object.keys(valueLabels).length > 0
  ) {
    return;
  }
  const remark = [row.getCell('label'), ...readRemarks(row)].find((text) => {
    const match = BOUND_PATTERN.exec(normalizeRanges(text));
    return match && (!unit || [undefined, unit].includes(match[1])) && !isReported(row, text);
  });
  if (remark) {
    row.addWarning('limits', `“${remark}” may give limits, which are not enforced`);
  }
}

export function checkUnreadCells(row: RowReader, register: RegisterDef): void {
  const { cells } = row.view.rows[row.index];
  const cell = cells.find((text) => isErrorCell(text) || isDittoCell(text));
  if (cell && !isReported(row, cell)) {
    row.addWarning('cell', `One of its cells holds ${quoteCell(cell)} instead of a value`);
  }
  if (row.view.hasColumn('label') && !row.getCell('label') && /\S{4} \S{4}/.test(register.unit)) {
    row.addWarning(
      'cell',
      `Its unit ${quoteCell(register.unit)} may be its name, in the wrong column`,
    );
  }
  if (RESERVED_MENTION_PATTERN.test(row.getCell('label'))) {
    row.addWarning('reserved', 'Its name suggests that the device does not use it');
  }
  checkSectionHeader(row);
  checkUnreadLimits(row, register);
  const remark = isScaleOpen(row, register) && findUnreadRemark(row, register.unit);
  if (remark && !row.warnings.some(({ cause }) => cause === 'arithmetic')) {
    row.addWarning('remark', `It is read without a scale. Does “${remark}” give one?`);
  }
}
