import { groupByKey } from '../../models/lists/itemLists';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import { isBlankCell } from '../cells/cellText';
import { splitLabelCell } from '../cells/valueLabelsCell';
import {
  countDistinctValues,
  hasIrrelevantHeader,
  isScaleColumn,
  matchesMajority,
} from '../columns/columnContent';
import type { Columns } from '../columns/columnNames';
import type { TableView } from './TableView';

/** Up to three words, such as "L1" or "Heat pump 2". A long number is an address or a limit. */
const DETAIL_PATTERN = /^(?=.{1,32}$)(?!-?\d{3}|0x)[^\s=]+( [^\s=]+){0,2}$/;
/** A column of longer cells gives groups, because a card has no room for it beside the label. */
const MAX_DETAIL_LENGTH = 20;

function getDetail(cell = ''): string {
  return DETAIL_PATTERN.test(cell) && !isBlankCell(cell) ? cell : '';
}

/** Returns the labels that occur more than once, by row index. An empty label continues the one above, as in a merged cell. */
function findRepeatedLabels(view: TableView): Map<number, string> {
  const counts = new Map<string, number>();
  let label = '';
  const entries = view.rows.flatMap(({ address, defect }, index) => {
    if (!address && !defect) {
      return [];
    }
    label = defect ? '' : view.getText(index, 'label') || label;
    counts.set(label, (counts.get(label) ?? 0) + 1);
    return [[index, label] as const];
  });
  return new Map(entries.filter(([, text]) => text !== '' && counts.get(text) !== 1));
}

/** Finds the column, neither used nor dismissed, that tells the most repeated labels apart. */
export function detectLabelDetail(view: TableView, dismissedColumns: readonly number[]): Columns {
  const { rows, table, columns, isSharedCsv } = view;
  const repeatedLabels = isSharedCsv ? [] : [...findRepeatedLabels(view)];
  const countLabels = (columnIndex: number): number =>
    new Set(
      repeatedLabels.map(
        ([index, label]) => `${label} ${getDetail(rows[index].cells[columnIndex])}`,
      ),
    ).size;
  const excludedIndices = [
    ...Object.values({ ...columns, description: null }),
    ...dismissedColumns,
  ];
  const [best] = table.samples
    .filter(
      (column) =>
        !excludedIndices.includes(column.index) &&
        column.headerMatch?.field !== 'address' &&
        !hasIrrelevantHeader(column) &&
        !isScaleColumn(column) &&
        countDistinctValues(column) > 1 &&
        matchesMajority(column, getDetail),
    )
    .map((column) => ({ column, labelCount: countLabels(column.index) }))
    .sort((first, second) => second.labelCount - first.labelCount);
  if (!best || best.labelCount === countLabels(-1)) {
    return {};
  }
  const { column } = best;
  if (!matchesMajority(column, (cell) => cell.length > MAX_DETAIL_LENGTH)) {
    return { labelDetail: column.index };
  }
  return column.index === columns.description ? {} : { group: column.index };
}

/** Returns those of the repeated labels whose rows have different details. */
function findDetailedLabels(view: TableView): Map<number, string> {
  const entriesByLabel = groupByKey([...findRepeatedLabels(view)], ([, label]) => label);
  return new Map(
    [...entriesByLabel.values()].flatMap((entries) => {
      const details = entries.flatMap(
        ([index]) => getDetail(view.getText(index, 'labelDetail')) || [],
      );
      return new Set(details).size > 1 ? entries : [];
    }),
  );
}

/** Returns each row's label. One that repeats takes its detail, as in "Voltage L1". */
export function createLabels(view: TableView): string[] {
  const { label: labelIndex, labelDetail: detailIndex } = view.columns;
  const repeatedLabels = view.hasColumn('labelDetail') ? findDetailedLabels(view) : undefined;
  const isDetailFirst = Number(detailIndex) < Number(labelIndex);
  return view.rows.map(({ address, cells }, index) => {
    const repeatedLabel = repeatedLabels?.get(index);
    const detail = repeatedLabel && getDetail(view.getText(index, 'labelDetail'));
    if (detail && detail !== repeatedLabel) {
      return isDetailFirst ? `${detail} ${repeatedLabel}` : `${repeatedLabel} ${detail}`;
    }
    const cell = view.getText(index, 'label');
    return unescapeSpreadsheetText(
      (view.isSharedCsv ? cell : splitLabelCell(cell).name) ||
        (address ? `Register ${view.getCell(index, 'address')}` : cells[0]),
    );
  });
}
