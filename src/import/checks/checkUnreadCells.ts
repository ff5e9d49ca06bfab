import { isBitFunctionCode } from '../../modbus/pdu/request';
import { isIntegerType } from '../../modbus/values/dataTypes';
import { isNumericRegister, type RegisterDef } from '../../models/schema/register';
import { isAccessCell } from '../cells/accessCell';
import { isBlankCell, isDittoCell, isErrorCell, quoteCell } from '../cells/cellText';
import { isPlainDescription } from '../cells/plainDescription';
import { mentionsBound, splitRangeCell } from '../cells/rangeCell';
import { RESERVED_MENTION_PATTERN, UNUSED_TEXT_PATTERN } from '../cells/remarkCell';
import { parseTableName } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
import type { Field } from '../columns/columnNames';
import { readUnitRemark } from '../rows/readText';
import { RowReader } from '../rows/RowReader';

// The last step of a row's conversion. It reports what no other step has read.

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
/** The notation in an address header, such as "hex". The rest may name the section's table. */
const ADDRESS_NOTATION_PATTERN = /hex|[01].?based/;
/** "Slave 2", "unit ID 7", "Address (ID): 7" and "unit 100" at the end of a text, but not the device name "Indoor unit 2". */
const SLAVE_MENTION_PATTERN =
  /(^slave|\b(slave|unit) ?id|\bid\)|\bunit(?= \d{3}))[ :=#]{1,3}\d{1,3}$/i;
/** "…" and "???". */
const PLACEHOLDER_LABEL_PATTERN = /^[.…?]+$/;
/** The indices of the two bytes in one register, as in "Name[4,5]". */
const BYTE_INDICES_PATTERN = /\w\[\d*[02468], ?\d*[13579]\]$/;
/** A date, a footnote's mark such as "(1)", a single letter, or a list such as "Bit 0: Run". */
const NON_SCALING_PATTERN = /^([\d\s,.:/*()TZ-]+|[A-Z])$|^[Bb]it ?\d/;
/** The characters by which "R/W" differs from "RW". */
const HEADER_SEPARATOR_PATTERN = /\s|(?<=[a-z])[/_-](?=[a-z])/g;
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
  const text = cell.toLowerCase().replace(HEADER_SEPARATOR_PATTERN, '');
  return field === 'address' ? ADDRESS_NOTATION_PATTERN.exec(text)?.[0] : text;
}

/** Warns about a cell whose section's header differs from the header that it is read under. */
function checkSectionHeader(row: RowReader): void {
  const { table, columns } = row.view;
  for (const { columnIndex, headerCell } of row.source.layout ?? []) {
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

function isUnscaledInteger(register: RegisterDef): boolean {
  const { dataType, bitOffset, scale, scaleFactorAddress, valueLabels } = register;
  return (
    isIntegerType(dataType) &&
    bitOffset === null &&
    scale === 1 &&
    scaleFactorAddress === null &&
    Object.keys(valueLabels).length === 0
  );
}

/** Returns the remarks that may give a scale: all of them in a file that states no scales, and otherwise the one in the unit cell. */
function listScaleRemarks(row: RowReader, unit: string): string[] {
  const { view, choices } = row;
  // Where other unscaled rows say 1, an empty cell says nothing.
  const lacksScaleCell =
    unit !== '' && !row.getText('scale') && view.getSample('scale')?.values.includes('1');
  // Beside floats, an integer without a unit is a code.
  const isScaleOpen =
    (!view.statesScales || lacksScaleCell === true) &&
    (unit !== '' || !view.hasFloats) &&
    [...(choices.typeDefinitions?.values() ?? [])].every((definition) => definition.scale === 1);
  if (isScaleOpen) {
    return row.getRemarks();
  }
  return row.getCell('scale') ? [] : [readUnitRemark(row)].filter(Boolean);
}

/** True if remark's column has a known name, which shows that its language is a known one. */
function hasKnownLanguage({ view, source }: RowReader, remark: string): boolean {
  return view.table.samples.some(
    ({ index, headerMatch }) =>
      source.cells[index] === remark &&
      (headerMatch?.field === 'label' || headerMatch?.field === 'description'),
  );
}

/** Returns the first remark that no parser understands, and that does not merely name or describe the register. */
function findUnreadRemark(row: RowReader, unit: string): string | undefined {
  const remarks = listScaleRemarks(row, unit);
  if (remarks.length === 0) {
    return undefined;
  }
  const { table, valueIndices } = row.view;
  const nameColumns = table.samples.filter(({ headerMatch }) => headerMatch?.field === 'label');
  const readCells = [
    ...(['label', 'labelDetail', 'group'] as const).map((field) => row.getText(field)),
    ...valueIndices.map((index) => row.source.cells[index]),
    // Under a header such as Description, only a quantity's cell is likely to give a scale.
    ...(unit ? [] : nameColumns.map(({ index }) => row.source.cells[index])),
    // A check mark stands for its header. One with a number, such as a version, was checked for arithmetic.
    ...table.header.filter((cell) => /\d/.test(cell)),
    // Vendors list a command's code, as in "1: Reset", among the units.
    /\d/.test(row.getText('unit')) && row.getText('unit'),
  ];
  return remarks.find(
    (remark) =>
      !readCells.includes(remark) &&
      !isReported(row, remark) &&
      !(hasKnownLanguage(row, remark) && isPlainDescription(remark, unit)) &&
      !CELL_PARSERS.some((parseCell) => parseCell(remark)),
  );
}

/** Warns about a bound in the text of a writable row without limits. One in another unit describes something else. */
function checkUnreadLimits(row: RowReader, register: RegisterDef): void {
  const { isWritable, maxValue, valueLabels, bitOffset, unit } = register;
  if (!isWritable || !isNumericRegister(register) || (maxValue ?? bitOffset) !== null) {
    return;
  }
  // The numbers in a list of states are no bounds, and any remark may hold that list.
  const texts =
    Object.keys(valueLabels).length > 0
      ? [register.label]
      : [row.getCell('label'), ...row.getRemarks()];
  const remark = texts.find((text) => mentionsBound(text, unit) && !isReported(row, text));
  if (remark) {
    row.addWarning('limits', `“${remark}” may give limits, which are not enforced`);
  }
}

/** Warns if the row's group or one of its cells names a slave, and the row has no slave ID cell. */
function checkUnreadSlaveId(row: RowReader, { group }: RegisterDef): void {
  const { cells } = row.source;
  const text = [group, ...cells].find((cell) => SLAVE_MENTION_PATTERN.test(cell));
  if (text && text !== row.getText('label') && !row.getCell('slaveId')) {
    row.addWarning('cell', `${quoteCell(text)} may give its slave ID, which is not applied`);
  }
}

/** Warns about a row that may only fill a gap. A detail such as "L2" continues the name above it, but a row number or a repeated detail does not. */
function checkName(row: RowReader): void {
  const label = row.getCell('label');
  const detail = row.getCell('labelDetail');
  const unusedText = [label, detail, row.getCell('description')].find((text) =>
    UNUSED_TEXT_PATTERN.test(text),
  );
  const continuesName =
    /\D/.test(detail) && detail !== row.view.getCell(row.index - 1, 'labelDetail');
  const lacksName = label ? PLACEHOLDER_LABEL_PATTERN.test(label) : !continuesName;
  if (RESERVED_MENTION_PATTERN.test(label)) {
    row.addWarning('reserved', 'Its name suggests that the device does not use it');
  } else if (unusedText) {
    row.addWarning('reserved', `${quoteCell(unusedText)} suggests that the device does not use it`);
  } else if (lacksName && row.view.hasColumn('label')) {
    row.addWarning('reserved', 'It has no name of its own');
  }
}

/** Warns about an integer whose label names two bytes of a longer value. */
function checkByteIndices(row: RowReader, register: RegisterDef): void {
  if (BYTE_INDICES_PATTERN.test(row.getCell('label')) && isUnscaledInteger(register)) {
    row.addWarning('sign', 'It is read as a number, but its name suggests two bytes of a text');
  }
}

/** Warns about a bool in a register whose states are not only 0 and 1. */
function checkBoolStates(row: RowReader, { fc, dataType, valueLabels }: RegisterDef): void {
  const state = Object.keys(valueLabels).find((key) => key !== '0' && key !== '1');
  if (state && dataType === 'bool' && !isBitFunctionCode(fc)) {
    const stateText = quoteCell(`${state} = ${valueLabels[state]}`);
    row.addWarning('sign', `It is read as on or off, but the row says ${stateText}`);
  }
}

export function checkUnreadCells(row: RowReader, register: RegisterDef): void {
  const { cells } = row.source;
  const cell = cells.find((text) => isErrorCell(text) || isDittoCell(text));
  if (cell && !isReported(row, cell)) {
    row.addWarning('cell', `One of its cells holds ${quoteCell(cell)} instead of a value`);
  }
  checkName(row);
  checkByteIndices(row, register);
  checkBoolStates(row, register);
  checkSectionHeader(row);
  checkUnreadSlaveId(row, register);
  checkUnreadLimits(row, register);
  const remark = isUnscaledInteger(register) && findUnreadRemark(row, register.unit);
  if (remark && !row.warnings.some(({ cause }) => cause === 'arithmetic')) {
    row.addWarning('remark', `It is read without a scale. Does “${remark}” give one?`);
  }
}
