import {
  isBitFunctionCode,
  READ_FUNCTION_CODES,
  WRITE_FUNCTION_CODES,
  type ReadFunctionCode,
} from '../../modbus/pdu/request';
import { getTableFunctionCode, TABLE_NAMES } from '../../models/text/address';
import { isWritableCell } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { findMentionedTable, listCitedTables, parseFunctionCodes } from '../cells/tableCell';
import type { Section } from '../sections/splitSections';
import { RowReader } from './RowReader';

/** Under these headers, 4 could be FC04 or the 4x of holding registers. */
const TABLE_HEADER_PATTERN = /typ|table|area|bank/;

function readFunctionCodes(row: RowReader): number[] {
  const cell = row.getCell('fc');
  return cell === '' || TABLE_HEADER_PATTERN.test(row.view.getHeaderKeyword('fc'))
    ? []
    : parseFunctionCodes(cell);
}

/** Returns the write function codes that the row lists. */
export function readWriteCodes(row: RowReader): number[] {
  return [...readFunctionCodes(row), ...parseFunctionCodes(row.getCell('writeFc'))].filter((code) =>
    WRITE_FUNCTION_CODES.some((fc) => fc === code),
  );
}

/** Returns the table that the row's own cells state. */
export function readStatedTable(row: RowReader): ReadFunctionCode | undefined {
  const cell = row.getCell('fc');
  if (cell === '') {
    return row.source.address?.fc ?? row.view.getTypeTable(row.index);
  }
  const namedFc = row.view.parseTableName(cell);
  if (namedFc) {
    // Beside a bool, "Input" alone may as well mean a discrete input.
    return /^input$/i.test(cell) && hasBoolType(row)
      ? row.requireChoiceForCell('namedTables', cell)
      : namedFc;
  }
  const codes = readFunctionCodes(row);
  return (
    READ_FUNCTION_CODES.find((code) => codes.includes(code)) ??
    findMentionedTable(cell) ??
    readWriteCodes(row).map(getTableFunctionCode).at(0) ??
    row.requireChoiceForCell('namedTables', cell)
  );
}

export function hasBoolType(row: RowReader): boolean {
  const cell = row.getCell('dataType');
  const type = row.view.parseType(cell) ?? row.choices.typeDefinitions?.get(cell.toLowerCase());
  return type?.dataType === 'bool';
}

/** Returns the table that the user or a title gives this very section. */
function getOwnTable({ choices }: RowReader, section: Section): ReadFunctionCode | undefined {
  return choices.sectionTables?.get(String(section.line)) ?? section.statedFc;
}

function requireSectionTable(row: RowReader, section: Section): ReadFunctionCode {
  const { view, choices } = row;
  const dependency = { cell: section.name, suggestedValue: section.suggestedFc };
  const ownFc = getOwnTable(row, section);
  if (view.sections.length === 1 && !ownFc) {
    return row.addDependency({ ...dependency, name: 'fc', value: choices.fc });
  }
  const fc = row.addDependency({
    ...dependency,
    name: 'sectionTables',
    key: String(section.line),
    value: ownFc ?? choices.fc,
  });
  const overlappingSection = view
    .findOverlappingSections(section)
    .find((other) => (getOwnTable(row, other) ?? choices.fc) === fc);
  if (overlappingSection) {
    const advice = ownFc ? 'One may be another device’s' : 'Give each its table in Setup';
    row.addWarning(
      'section',
      `Its section, ${quoteCell(section.name)}, has the same addresses as ${quoteCell(overlappingSection.name)}. ${advice}`,
    );
  }
  return fc;
}

/** Warns if the row's access or a remark contradicts the table that it takes from its section. */
function checkSectionTable(row: RowReader, fc: ReadFunctionCode): void {
  const access = row.getCell('access');
  const isReadOnlyTable = fc === 2 || fc === 4;
  const cell =
    isReadOnlyTable && isWritableCell(access, row.view.getHeaderKeyword('access'))
      ? access
      : [row.getCell('group'), ...row.getRemarks()].find((remark) => {
          const codes = listCitedTables(remark);
          return codes.length > 0 && !codes.includes(fc);
        });
  if (cell) {
    row.addWarning(
      'section',
      `It is read from the ${TABLE_NAMES[fc]}s, but the row says ${quoteCell(cell)}`,
    );
  }
}

/** A merged cell that was saved as CSV states the table only in the first of its rows. */
function checkMergedTable(row: RowReader, fc: ReadFunctionCode): void {
  const { view, index, choices } = row;
  const firstIndex = view.findFilledRowIndex(index, view.hasColumn('fc') ? 'fc' : 'dataType');
  if (firstIndex === index || view.rows[firstIndex]?.section !== view.rows[index].section) {
    return;
  }
  const firstRow = row.getOtherRow(firstIndex);
  const firstFc =
    readStatedTable(firstRow) ??
    choices.boolTables?.get(firstRow.getCell('dataType').toLowerCase());
  if (typeof firstFc === 'number' && firstFc !== fc) {
    row.addWarning(
      'section',
      `It is read from the ${TABLE_NAMES[fc]}s, but ${quoteCell(view.labels[firstIndex])} above it is among the ${TABLE_NAMES[firstFc]}s`,
    );
  }
}

export function addDuplicateWarning(row: RowReader): void {
  row.addWarning('overlap', `An earlier row also has ${quoteCell(row.getCell('address'))}`);
}

/** Returns the table of a row that states none. An answer for the numbers around it does not settle a bool. */
export function readSectionTable(row: RowReader, hasBit: boolean): ReadFunctionCode {
  const { section, isDuplicate } = row.source;
  const fc = requireSectionTable(row, section);
  const isUnderTitle = section.statedFc && !section.hasIncompleteRow;
  const isSettled = isBitFunctionCode(fc) || isUnderTitle || hasBit || !hasBoolType(row);
  const boolTable = isSettled
    ? 'register'
    : row.requireChoiceForCell('boolTables', row.getCell('dataType'));
  if (boolTable !== 'register') {
    return boolTable;
  }
  checkSectionTable(row, fc);
  checkMergedTable(row, fc);
  if (isDuplicate) {
    addDuplicateWarning(row);
  }
  return fc;
}
