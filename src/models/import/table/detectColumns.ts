import { parseAddressCell } from '../cells/addressCell';
import { isBlankCell, normalizeKeyword } from '../cells/cellText';
import { parseFunctionCodes, parseTableName } from '../cells/tableCell';
import {
  holdsTypes,
  countDistinctValues,
  followsAddresses,
  hasMostly,
  holdsAccess,
  holdsAddresses,
  holdsScales,
  holdsUnits,
  isMostlyFilled,
  type ColumnSample,
} from './columnContent';
import { FIELDS, matchHeader, type Columns, type Field } from './columnNames';
import type { TableRow } from './parseTable';
import { getSampleIndices } from './sampleIndices';

/** What a column must hold for its header to count. "Function" and "Quantity" also head labels. */
const CONTENT_CHECKS: Partial<Record<Field, (column: ColumnSample) => boolean>> = {
  address: (column) => hasMostly(column, parseAddressCell),
  label: isMostlyFilled,
  fc: (column) =>
    column.headerKeyword !== 'function' ||
    hasMostly(column, (cell) => /^(fc ?)?\d/i.test(cell) && parseFunctionCodes(cell).length > 0),
  length: (column) => hasMostly(column, (cell) => /^\d/.test(cell)),
};

function sampleColumns(header: string[], rows: TableRow[], columnCount: number): ColumnSample[] {
  const sampledRows = getSampleIndices(rows.length)
    .map((index) => rows[index])
    .filter(({ cells, defect }) => !defect && cells.some(parseAddressCell));
  return Array.from({ length: columnCount }, (_, index) => {
    const cells = sampledRows.map((row) => row.cells[index] ?? '');
    return {
      index,
      headerKeyword: normalizeKeyword(header[index] ?? ''),
      headerMatch: matchHeader(header[index] ?? ''),
      cells,
      values: cells.filter((cell) => !isBlankCell(cell)),
    };
  });
}

/** Gives each field at most one column, and each column at most one field. */
export function detectColumns(header: string[], rows: TableRow[], columnCount: number): Columns {
  const samples = sampleColumns(header, rows, columnCount);
  const assigned = new Map<Field, ColumnSample>();

  function getFreeColumns(): ColumnSample[] {
    return samples.filter((column) => ![...assigned.values()].includes(column));
  }

  function getNamedColumns(field: Field): ColumnSample[] {
    return getFreeColumns()
      .filter(({ headerMatch }) => headerMatch?.field === field)
      .sort((first, second) => Number(first.headerMatch?.rank) - Number(second.headerMatch?.rank));
  }

  function getUnnamedColumns(): ColumnSample[] {
    return getFreeColumns().filter(({ headerMatch }) => headerMatch === null);
  }

  function assignColumn(field: Field, column: ColumnSample | undefined): void {
    if (column && !assigned.has(field)) {
      assigned.set(field, column);
    }
  }

  function assignByContent(field: Field, holdsField: (column: ColumnSample) => boolean): void {
    const others = getFreeColumns().filter(({ headerMatch }) => headerMatch?.field !== 'label');
    assignColumn(field, [...getNamedColumns(field), ...others].find(holdsField));
  }

  // These words are unmistakable, whereas a header such as "Type" is used for all three.
  assignByContent('dataType', holdsTypes);
  assignColumn(
    'fc',
    getNamedColumns('fc').find(({ headerKeyword }) => /^fc|code/.test(headerKeyword)),
  );
  assignByContent('fc', (column) => hasMostly(column, parseTableName));
  assignColumn('access', getNamedColumns('access')[0]);
  assignByContent('access', holdsAccess);

  for (const field of FIELDS) {
    assignColumn(field, getNamedColumns(field).find(CONTENT_CHECKS[field] ?? Boolean));
  }
  // With both a multiplier and a divisor, the rows that use the second one are listed as skipped.
  assignColumn(
    'formula',
    getNamedColumns('scale').find(({ headerMatch }) => headerMatch?.rank === 0),
  );

  const offsetColumn = assigned.get('offset');
  const addressColumn = assigned.get('address');
  if (
    offsetColumn?.headerKeyword === 'offset' &&
    (addressColumn ? followsAddresses(offsetColumn, addressColumn) : holdsAddresses(offsetColumn))
  ) {
    assigned.delete('offset');
    assignColumn('address', offsetColumn);
  }

  // If several columns could be the address, the user chooses.
  const candidates = getUnnamedColumns().filter(holdsAddresses);
  const addresses =
    candidates.length > 1 ? candidates.filter((column) => !holdsScales(column)) : candidates;
  assignColumn('address', addresses.length === 1 ? addresses[0] : undefined);
  assignColumn('scale', getUnnamedColumns().find(holdsScales));
  assignColumn(
    'wordOrder',
    getUnnamedColumns().find((column) =>
      hasMostly(column, (cell) => /^(AB.?CD|CD.?AB|BA.?DC|DC.?BA)$/i.test(cell)),
    ),
  );
  assignColumn('unit', getUnnamedColumns().find(holdsUnits));
  const textColumns = getFreeColumns()
    .filter((column) => isMostlyFilled(column) && !hasMostly(column, parseAddressCell))
    .sort((first, second) => countDistinctValues(second) - countDistinctValues(first));
  assignColumn('label', textColumns[0]);

  return Object.fromEntries([...assigned].map(([field, { index }]) => [field, index]));
}
