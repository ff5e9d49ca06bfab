import { getAddressNumbers, parseAddressCell, type AddressCell } from '../cells/addressCell';
import { isBlankCell, normalizeKeyword } from '../cells/cellText';
import type { Columns, Field } from './columnNames';
import type { Table, TableRow } from './parseTable';

/** The fields that a bit row without an address shares with the register above it, as merged cells do. */
const INHERITED_FIELDS: Field[] = [
  'address',
  'fc',
  'slaveId',
  'dataType',
  'length',
  'wordOrder',
  'byteOrder',
];

function fillBitRows(rows: TableRow[], columns: Columns): TableRow[] {
  const { address, bit } = columns;
  if (typeof address !== 'number' || typeof bit !== 'number') {
    return rows;
  }
  let registerCells: string[] = [];
  return rows.map((row) => {
    if (row.cells[address] || !row.cells[bit]) {
      registerCells = row.defect ? [] : row.cells;
      return row;
    }
    const cells = [...row.cells];
    for (const index of INHERITED_FIELDS.flatMap((field) => columns[field] ?? [])) {
      cells[index] = registerCells[index] || (cells[index] ?? '');
    }
    return { ...row, cells };
  });
}

/** A table whose cells are looked up by field. A field without a column has empty cells. */
export class TableView {
  /** By row index. */
  readonly addresses: (AddressCell | null)[];
  private readonly headerKeywords: string[];
  private readonly rows: TableRow[];
  private readonly remarkIndices: number[];

  constructor(
    readonly table: Table,
    readonly columns: Columns,
  ) {
    this.headerKeywords = table.header.map(normalizeKeyword);
    this.rows = fillBitRows(table.rows, columns);
    const fieldIndices = Object.values(columns).filter((index) => index !== columns.label);
    this.remarkIndices = Array.from({ length: table.columnCount }, (_, index) => index).filter(
      (index) => !fieldIndices.includes(index),
    );
    this.addresses = table.rows.map(({ defect }, index) =>
      defect ? null : parseAddressCell(this.getText(index, 'address')),
    );
  }

  hasColumn(field: Field): boolean {
    return typeof this.columns[field] === 'number';
  }

  getHeaderText(field: Field): string {
    return this.table.header[this.columns[field] ?? -1] ?? '';
  }

  getHeaderKeyword(field: Field): string {
    return this.headerKeywords[this.columns[field] ?? -1] ?? '';
  }

  getText(rowIndex: number, field: Field): string {
    const columnIndex = this.columns[field];
    return typeof columnIndex === 'number' ? (this.rows[rowIndex]?.cells[columnIndex] ?? '') : '';
  }

  /** Like getText, but "-" and "N/A" are empty, and 3.0 is 3. In an address, .0 may be a bit. */
  getCell(rowIndex: number, field: Field): string {
    const text = this.getText(rowIndex, field);
    if (field !== 'address' && /^\d+\.0$/.test(text)) {
      return text.slice(0, -2);
    }
    return isBlankCell(text) ? '' : text;
  }

  /** Returns the label and the cells that belong to no field. */
  getRemarks(rowIndex: number): string[] {
    return this.remarkIndices.map((index) => this.rows[rowIndex].cells[index] ?? '');
  }

  /** Returns the cells of field that are not blank, from the rows that have an address. */
  getValues(field: Field): string[] {
    return this.hasColumn(field)
      ? this.addresses
          .map((address, index) => (address ? this.getCell(index, field) : ''))
          .filter(Boolean)
      : [];
  }

  /** Returns the next row's address minus this row's, or NaN. */
  getAddressStep(rowIndex: number, isHex: boolean): number {
    const [address, nextAddress] = [this.addresses[rowIndex], this.addresses[rowIndex + 1]];
    return address && nextAddress
      ? getAddressNumbers(nextAddress, isHex).first - getAddressNumbers(address, isHex).first
      : NaN;
  }
}
