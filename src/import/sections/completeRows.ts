import { groupByKey } from '../../models/lists/itemLists';
import { parseAddressCell } from '../cells/addressCell';
import { isBlankCell, isDittoCell } from '../cells/cellText';
import { getFieldCell, type Columns, type Field } from '../columns/columnNames';
import { countFilledCells } from '../layout/header';
import type { MergedCell, Table, TableRow } from '../layout/parseTable';
import type { SectionRow } from './splitSections';

/** The fields that a bit row without an address shares with the register above it. */
const INHERITED_FIELDS: Field[] = [
  'address',
  'fc',
  'slaveId',
  'dataType',
  'length',
  'wordOrder',
  'byteOrder',
];
/** A quotation mark or a double prime. */
const INCH_MARK_PATTERN = /^["″]$/;

/** True for a row that only lists an unused address, a later word of the value above, or the start of a block. */
function isPlaceholderRow({ cells }: TableRow, { label, dataType, unit }: Columns): boolean {
  return (
    typeof label === 'number' &&
    typeof dataType === 'number' &&
    [label, dataType, unit].every((index) => isBlankCell(cells[index ?? -1] ?? ''))
  );
}

/** Joins a label that runs over both lines of a merged address. Its second line would otherwise be a title. */
function joinWrappedLabels({ rows, mergedCells = [] }: Table, columns: Columns): TableRow[] {
  const labelIndex = columns.label ?? -1;
  const secondLines = new Set(
    mergedCells
      .filter(
        ({ line, lastLine, columnIndex }) =>
          columnIndex === columns.address && lastLine === line + 1,
      )
      .map(({ lastLine }) => lastLine),
  );
  const getLabelEnd = (row?: TableRow): string | false | undefined =>
    row && secondLines.has(row.line) && countFilledCells(row) === 1 && row.cells[labelIndex];
  return rows.flatMap((row, index) => {
    const labelEnd = getLabelEnd(rows[index + 1]);
    if (!labelEnd) {
      return getLabelEnd(row) ? [] : row;
    }
    const cells = row.cells.map((cell, other) =>
      other === labelIndex ? `${cell} ${labelEnd}` : cell,
    );
    return { ...row, cells };
  });
}

/** Replaces each ditto mark with the cell on the line above, if that line has an address. As a unit, a quote may mean inches. */
function resolveDittoCells(rows: TableRow[], columns: Columns): TableRow[] {
  let previousRow: TableRow | undefined;
  return rows.map((row) => {
    const cellsAbove = previousRow?.line === row.line - 1 ? previousRow.cells : [];
    const resolveCell = (cell: string, index: number): string => {
      const mayBeInches = index === columns.unit && INCH_MARK_PATTERN.test(cell);
      return (isDittoCell(cell) && !mayBeInches && cellsAbove[index]) || cell;
    };
    const isResolvable =
      row.cells.some(isDittoCell) && parseAddressCell(cellsAbove[columns.address ?? -1] ?? '');
    previousRow = isResolvable ? { ...row, cells: row.cells.map(resolveCell) } : row;
    return previousRow;
  });
}

/** Marks the placeholder rows, and repeats each merged cell but the label in the other rows that have an address. */
export function completeRows(table: Table, columns: Columns, isSharedCsv: boolean): TableRow[] {
  const cellsByLine = groupByKey(table.mergedCells ?? [], ({ line }) => line);
  let activeCells: MergedCell[] = [];
  const rows = isSharedCsv
    ? table.rows
    : resolveDittoCells(joinWrappedLabels(table, columns), columns);
  return rows.map((row) => {
    const inheritedCells = activeCells.filter(({ lastLine }) => lastLine >= row.line);
    activeCells = inheritedCells.concat(cellsByLine.get(row.line) ?? []);
    const isPlaceholder = isPlaceholderRow(row, columns);
    const isComplete = !isPlaceholder && inheritedCells.length === 0;
    if (isComplete || row.defect || !parseAddressCell(getFieldCell(row, columns, 'address'))) {
      return row;
    }
    if (isPlaceholder) {
      return { ...row, defect: 'It has neither a name nor a type' };
    }
    const cells = [...row.cells];
    for (const { columnIndex, text } of inheritedCells) {
      const index = row.layout?.[columnIndex]?.columnIndex ?? columnIndex;
      cells[index] = index === columns.label ? '' : text;
    }
    return { ...row, cells: Array.from(cells, (cell) => cell ?? '') };
  });
}

/** Gives each bit row without an address that of the register above it. Below a title, the bits may describe any register. */
export function fillBitRows(rows: SectionRow[], columns: Columns): SectionRow[] {
  const { address, bit } = columns;
  if (typeof address !== 'number' || typeof bit !== 'number') {
    return rows;
  }
  let registerRow: SectionRow | undefined;
  return rows.map((row) => {
    const isBitRow = !row.cells[address] && row.cells[bit];
    if (!isBitRow || !registerRow?.address || registerRow.section !== row.section) {
      registerRow = row;
      return row;
    }
    const cells = [...row.cells];
    for (const index of INHERITED_FIELDS.flatMap((field) => columns[field] ?? [])) {
      cells[index] = registerRow.cells[index] || (cells[index] ?? '');
    }
    return { ...row, cells, address: registerRow.address };
  });
}
