import { quoteCell, shortenCell } from '../cells/cellText';
import type { ImportChoices } from '../choices';
import type { Table } from '../layout/parseTable';
import { findCandidateFields } from './candidateFields';
import type { Columns, Field } from './columnNames';

/** A column that has cells but no field. */
export interface UnusedColumn {
  index: number;
  /** The fields that it could hold. If there are any, the user must assign or dismiss it. */
  candidateFields: Field[];
}

const SAMPLE_CELL_COUNT = 3;

export function formatColumnName({ header }: Table, index: number): string {
  const name = shortenCell(header[index] ?? '').replace(/\s+/g, ' ');
  const isUnique = header.indexOf(header[index]) === header.lastIndexOf(header[index]);
  return name && isUnique ? name : `Column ${index + 1} ${name}`.trim();
}

/** Returns the first distinct cells of a column, quoted. */
export function formatSampleCells({ samples }: Table, index: number): string {
  return [...new Set(samples[index]?.values)].slice(0, SAMPLE_CELL_COUNT).map(quoteCell).join(', ');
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
      const fields = isDismissed ? [] : findCandidateFields(column, table.samples, columns);
      return { index: column.index, candidateFields: fields.filter(isOpen) };
    })
    .filter(
      ({ index, candidateFields }) => index !== columns.labelDetail || candidateFields.length > 0,
    );
}
