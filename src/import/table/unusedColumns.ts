import { quoteCell, shortenCell } from '../cells/cellText';
import { parseTableTitle } from '../cells/tableCell';
import type { ImportChoices } from '../choices';
import {
  correlatesWithAddresses,
  countDistinctValues,
  hasIrrelevantHeader,
  isAccessColumn,
  isAddressColumn,
  isDecimalFormatColumn,
  isFunctionCodeColumn,
  isScaleColumn,
  isScaleExpressionColumn,
  isSmallNumberColumn,
  isTableNameColumn,
  isTypeColumn,
  isWordOrderColumn,
  type ColumnSample,
} from './columnContent';
import type { Columns, Field } from './columnNames';
import {
  findRelatedFields,
  hasSameAddresses,
  isLastAddressColumn,
  separatesRepeatedCells,
} from './columnRelations';
import { fitsHeader } from './detectColumns';
import type { Table } from './parseTable';

/** A column that has cells but no field. */
export interface UnusedColumn {
  index: number;
  /** The fields that it could hold. If there are any, the user must assign or dismiss it. */
  candidateFields: Field[];
}

const SAMPLE_CELL_COUNT = 3;
/** A second column for one of these fields cannot make a value wrong. */
const TEXT_FIELDS: Field[] = [
  'label',
  'labelDetail',
  'description',
  'group',
  'valueLabels',
  'range',
];

const CONTENT_TESTS: [Field[], (column: ColumnSample) => boolean][] = [
  [['dataType'], isTypeColumn],
  [['fc'], isTableNameColumn],
  [['fc'], ({ values }) => values.some(parseTableTitle)],
  [['access'], isAccessColumn],
  [['wordOrder'], isWordOrderColumn],
  [['length', 'scale'], isSmallNumberColumn],
  [['fc'], isFunctionCodeColumn],
  [['scale'], isScaleColumn],
  [['scale'], isScaleExpressionColumn],
  [['scale'], isDecimalFormatColumn],
];

export function formatColumnName({ header }: Table, index: number): string {
  const name = shortenCell(header[index] ?? '').replace(/\s+/g, ' ');
  const isUnique = header.indexOf(header[index]) === header.lastIndexOf(header[index]);
  return name && isUnique ? name : `Column ${index + 1} ${name}`.trim();
}

/** Returns the first distinct cells of a column, quoted. */
export function formatSampleCells({ samples }: Table, index: number): string {
  return [...new Set(samples[index]?.values)].slice(0, SAMPLE_CELL_COUNT).map(quoteCell).join(', ');
}

/** Returns the fields of a second column that is headed like an address. "Modbus address" has no rival. */
function findAddressFields(column: ColumnSample, addressColumn: ColumnSample): Field[] {
  if (isLastAddressColumn(column, addressColumn)) {
    return ['lastAddress'];
  }
  const isOutranked = addressColumn.headerMatch?.rank === 0 && column.headerMatch?.rank !== 0;
  if (isOutranked || !fitsHeader(column) || hasSameAddresses(column, addressColumn)) {
    return [];
  }
  return countDistinctValues(column) === 1 && column.values.length > 1 ? ['slaveId'] : ['address'];
}

function findCandidateFields(column: ColumnSample, table: Table, columns: Columns): Field[] {
  const addressColumn = table.samples[columns.address ?? -1];
  const namedField = column.headerMatch?.field;
  if (!addressColumn) {
    return isAddressColumn(column) ? ['address'] : [];
  }
  if (namedField === 'address') {
    return findAddressFields(column, addressColumn);
  }
  if (namedField === 'offset' && correlatesWithAddresses(column, addressColumn)) {
    return [];
  }
  // Vendors put all kinds of things under Type and Format, so their cells decide.
  if (namedField && namedField !== 'dataType' && fitsHeader(column)) {
    return TEXT_FIELDS.includes(namedField) ? [] : [namedField];
  }
  const labelColumn = table.samples[columns.label ?? -1];
  const isChannelNumber =
    column.index === columns.labelDetail &&
    column.values.every((cell) => /^\d+$/.test(cell)) &&
    countDistinctValues(labelColumn) <= labelColumn.values.length / 2 &&
    separatesRepeatedCells(column, labelColumn);
  if (hasIrrelevantHeader(column) || isChannelNumber) {
    return [];
  }
  const fields = CONTENT_TESTS.flatMap(([names, isMatch]) => (isMatch(column) ? names : []));
  return [...new Set([...fields, ...findRelatedFields(column, table.samples, columns)])];
}

/** A field is no candidate if the user has chosen its column, or if its column has the same cells. */
export function listUnusedColumns(
  table: Table,
  columns: Columns,
  userChoices: ImportChoices,
): UnusedColumn[] {
  // A column that was found to tell labels apart may still be a table or a length.
  const labelDetail = userChoices.columns?.labelDetail ?? table.detectedColumns.labelDetail;
  const usedIndices = Object.values({ ...columns, labelDetail });
  return table.samples
    .filter(({ index, values }) => values.length > 0 && !usedIndices.includes(index))
    .map((column) => {
      const isDismissed = userChoices.dismissedColumns?.includes(column.index);
      const isOpen = (field: Field): boolean =>
        userChoices.columns?.[field] === undefined &&
        table.samples[columns[field] ?? -1]?.cells.join() !== column.cells.join();
      const fields = isDismissed ? [] : findCandidateFields(column, table, columns);
      return { index: column.index, candidateFields: fields.filter(isOpen) };
    })
    .filter(
      ({ index, candidateFields }) => index !== columns.labelDetail || candidateFields.length > 0,
    );
}
