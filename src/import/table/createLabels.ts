import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { isBlankCell } from '../cells/cellText';
import { countDistinctValues, isAddressColumn, matchesMajority } from './columnContent';
import type { TableView } from './TableView';

/** Up to three words, such as "L1" or "Heat pump 2". */
const QUALIFIER_PATTERN = /^(?=.{1,32}$)[^\s=]+( [^\s=]+){0,2}$/;

const MAX_QUALIFIER_LENGTH = 20;

function getQualifier(cell = ''): string {
  return QUALIFIER_PATTERN.test(cell) && !isBlankCell(cell) ? cell : '';
}

/** Returns the indices of the rows whose name another row also has. */
function findRepeatedIndices(names: string[]): number[] {
  const counts = new Map<string, number>();
  names.forEach((name) => counts.set(name, (counts.get(name) ?? 0) + 1));
  return names.flatMap((name, index) => (name && counts.get(name) !== 1 ? index : []));
}

/** Returns the index of the unused column that tells the most of these rows apart, if any does. */
function findQualifierColumn(
  { rows, table, remarkIndices }: TableView,
  names: string[],
  rowIndices: number[],
): number | undefined {
  const countLabels = (columnIndex: number): number =>
    new Set(
      rowIndices.map((index) => `${names[index]} ${getQualifier(rows[index].cells[columnIndex])}`),
    ).size;
  const [best] = remarkIndices
    .map((index) => table.samples[index])
    .filter(
      (column) =>
        countDistinctValues(column) > 1 &&
        matchesMajority(column, getQualifier) &&
        !isAddressColumn(column),
    )
    .map(({ index }) => ({ index, labelCount: countLabels(index) }))
    .sort((first, second) => second.labelCount - first.labelCount);
  return best && best.labelCount > countLabels(-1) ? best.index : undefined;
}

/**
 * Returns each row's label. Labels that repeat take the column that distinguishes them, as in
 * "Voltage L1". If its cells are too long for a label, it gives the groups instead.
 */
export function createLabels(view: TableView): { labels: string[]; groupIndex?: number } {
  const labels = view.rows.map((_, index) => view.getText(index, 'label'));
  // An empty label continues the one above, as the lower part of a merged cell does.
  let previousName = '';
  const names = labels.map((label) => (previousName = label || previousName));
  const rowIndices = view.isSharedCsv ? [] : findRepeatedIndices(names);
  const columnIndex = findQualifierColumn(view, names, rowIndices) ?? -1;
  const isGroupColumn =
    columnIndex >= 0 &&
    view.columns.group === undefined &&
    matchesMajority(view.table.samples[columnIndex], (cell) => cell.length > MAX_QUALIFIER_LENGTH);
  for (const index of isGroupColumn ? [] : rowIndices) {
    const qualifier = getQualifier(view.rows[index].cells[columnIndex]);
    if (qualifier) {
      const isPrefix = columnIndex < (view.columns.label ?? 0);
      labels[index] = isPrefix ? `${qualifier} ${names[index]}` : `${names[index]} ${qualifier}`;
    }
  }
  const getFallbackLabel = (index: number): string =>
    view.rows[index].address
      ? `Register ${view.getCell(index, 'address')}`
      : view.rows[index].cells[0];
  return {
    labels: labels.map((label, index) => unescapeSpreadsheetText(label || getFallbackLabel(index))),
    groupIndex: isGroupColumn ? columnIndex : undefined,
  };
}
