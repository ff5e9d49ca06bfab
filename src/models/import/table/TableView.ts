import { getAddressNumbers, parseAddressCell, type AddressCell } from '../cells/addressCell';
import { isBlankCell, normalizeKeyword } from '../cells/cellText';
import type { Columns, Field } from './columnNames';
import type { Table } from './parseTable';

/** A table whose cells are looked up by field. A field without a column has empty cells. */
export class TableView {
  /** By row index. */
  readonly addresses: (AddressCell | null)[];
  private readonly headerKeywords: string[];

  constructor(
    readonly table: Table,
    readonly columns: Columns,
  ) {
    this.headerKeywords = table.header.map(normalizeKeyword);
    this.addresses = table.rows.map(({ defect }, index) =>
      defect ? null : parseAddressCell(this.getText(index, 'address')),
    );
  }

  getHeaderKeyword(field: Field): string {
    return this.headerKeywords[this.columns[field] ?? -1] ?? '';
  }

  getText(rowIndex: number, field: Field): string {
    const columnIndex = this.columns[field];
    return typeof columnIndex === 'number'
      ? (this.table.rows[rowIndex]?.cells[columnIndex] ?? '')
      : '';
  }

  /** Like getText, but "-" and "N/A" are empty, and 3.0 is 3. In an address, .0 may be a bit. */
  getCell(rowIndex: number, field: Field): string {
    const text = this.getText(rowIndex, field);
    if (field !== 'address' && /^\d+\.0$/.test(text)) {
      return text.slice(0, -2);
    }
    return isBlankCell(text) ? '' : text;
  }

  /** Returns the cells of field that are not blank. */
  getValues(field: Field): string[] {
    return typeof this.columns[field] === 'number'
      ? this.table.rows.map((_, index) => this.getCell(index, field)).filter(Boolean)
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
