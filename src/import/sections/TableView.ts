import { getAddressNumbers, type AddressCell } from '../cells/addressCell';
import { isBlankCell, shortenCell } from '../cells/cellText';
import { parseTableName } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import { parseUnitCell } from '../cells/unitCell';
import {
  hasMetadataHeader,
  hasValueHeader,
  isExponentColumn,
  type ColumnSample,
} from '../columns/columnContent';
import type { Columns, Field } from '../columns/columnNames';
import { complementsScaleColumn, correlatesWithAddresses } from '../columns/columnRelations';
import type { Table } from '../layout/parseTable';
import { memoize } from '../memoize';
import { completeRows, fillBitRows } from './completeRows';
import { createLabels, detectLabelDetail } from './createLabels';
import { findNotes, type Notes } from './notes';
import { overlapsSection, splitSections, type Section, type SectionRow } from './splitSections';

/** The end of a name such as "W_SF" or "Power scale factor". */
const EXPONENT_NAME_PATTERN = /[ _](sf|scale ?factor)$/i;
/** Such as 40000, which Modicon numbering does not have. */
const ZERO_REFERENCE_PATTERN = /^[0134]0{4,5}$/;
/** "0" and "0000". */
const ZERO_ADDRESS_PATTERN = /^0{1,4}$/;
/** An integer that a spreadsheet saved with a decimal, such as "3.0". */
const FORMATTED_INTEGER_PATTERN = /^\d+\.0$/;
/** Bounds the comparison of each section with the others. */
const MAX_COMPARED_SECTION_COUNT = 100;

function isZeroReference(address: AddressCell | null): boolean {
  return (
    address !== null &&
    (address.fc ? Number(address.digits) === 0 : ZERO_REFERENCE_PATTERN.test(address.digits))
  );
}

/** A table's data rows, whose cells are looked up by field. A field without a column has empty cells. */
export class TableView {
  readonly rows: SectionRow[];
  readonly sections: Section[];
  /** By row index. */
  readonly labels: string[];
  /** The indices of the columns that belong to no field and may hold remarks. */
  readonly remarkIndices: number[];
  /** The indices of the columns that hold values of the register, such as its limits and default. */
  readonly valueIndices: number[];
  /** The indices of the unused scale columns that do not fill the same rows as the chosen one. */
  readonly otherScaleIndices: number[];
  readonly notes: Notes;
  /** The app's own CSV states every field, so its text is taken verbatim and its rows need no check. */
  readonly isSharedCsv: boolean;
  /** Some address ends in a bit other than .0, so 100.0 is bit 0 and not a formatted number. */
  readonly hasBitAddresses: boolean;
  /** The file has a place for scales, in a column or in its units, so a row without one is unscaled. */
  readonly statesScales: boolean;
  readonly hasFloats: boolean;
  /** The file has a type for 32-bit integers, so it has no need to list their halves. */
  readonly hasLongIntegers: boolean;
  /** The scale column may hold exponents or decimal counts. */
  readonly mayHaveExponents: boolean;
  /** The indices of the rows whose type or label says that they hold a power of ten. */
  readonly exponentIndices: ReadonlySet<number>;
  /** The first address cell such as 40000, or an empty string. */
  readonly zeroReference: string;
  /** The file has the plain address 0. */
  readonly hasZeroAddress: boolean;
  /** The digit count of the file's longest address. */
  readonly maxDigitCount: number;
  // These columns have few distinct cells, and each row reads them several times.
  readonly parseType = memoize(parseTypeCell);
  readonly parseTableName = memoize(parseTableName);
  readonly parseUnit = memoize(parseUnitCell);
  /** Returns the other sections that cannot be in section's table, because they have its addresses. */
  readonly findOverlappingSections = memoize((section: Section) =>
    this.sections
      .slice(0, MAX_COMPARED_SECTION_COUNT)
      .filter((other) => other !== section && overlapsSection(section, other, this.columns)),
  );
  private readonly addressSteps: { hex?: number[]; decimal?: number[] } = {};
  private rowIndicesByName?: Map<string, number[]>;
  private readonly filledRowIndices: Partial<Record<Field, number[]>> = {};

  constructor(
    readonly table: Table,
    readonly columns: Columns,
    dismissedColumns: readonly number[],
  ) {
    this.isSharedCsv = this.hasColumn('alarmLow') || this.hasColumn('sentinelLabels');
    const rows = completeRows(table, columns, this.isSharedCsv);
    this.rows = fillBitRows(splitSections({ ...table, rows }, columns), columns);
    const addressRows = this.rows.filter(({ address }) => address);
    this.sections = [...new Set(addressRows.map(({ section }) => section))];
    const excludedIndices = [...Object.values(columns), ...dismissedColumns];
    const isSecondAddress = (column: ColumnSample): boolean =>
      column.headerMatch?.field === 'address' ||
      correlatesWithAddresses(column, this.getSample('address') ?? column);
    this.remarkIndices = table.samples
      .filter(({ index }) => !excludedIndices.includes(index))
      .filter((column) => !hasMetadataHeader(column) && !isSecondAddress(column))
      .map(({ index }) => index);
    this.valueIndices = table.samples
      .filter(
        (column) =>
          [columns.minValue, columns.maxValue].includes(column.index) ||
          (!excludedIndices.includes(column.index) && hasValueHeader(column)),
      )
      .map(({ index }) => index);
    this.notes = findNotes(table, this.rows, columns);
    this.hasBitAddresses = addressRows.some(({ address }) => address?.bit);
    this.statesScales =
      this.getValues('scale').length + this.getValues('rawRange').length > 0 ||
      this.getValues('unit').some((cell) => this.parseUnit(cell)?.scaleText);
    const dataTypes = this.getValues('dataType').map((cell) => this.parseType(cell)?.dataType);
    this.hasFloats = dataTypes.includes('float32');
    this.hasLongIntegers = dataTypes.includes('uint32');
    const scaleColumn = this.getSample('scale');
    this.otherScaleIndices = this.remarkIndices.filter(
      (index) => scaleColumn && complementsScaleColumn(table.samples[index], scaleColumn),
    );
    this.mayHaveExponents =
      !this.isSharedCsv && scaleColumn !== undefined && isExponentColumn(scaleColumn);
    this.zeroReference = this.getText(
      this.rows.findIndex(({ address }) => isZeroReference(address)),
      'address',
    );
    const addressDigits = addressRows.map(({ address }) => address?.digits ?? '');
    this.hasZeroAddress = addressDigits.some((digits) => ZERO_ADDRESS_PATTERN.test(digits));
    this.maxDigitCount = addressDigits.reduce((count, { length }) => Math.max(count, length), 0);
    this.columns = { ...detectLabelDetail(this, dismissedColumns), ...columns };
    this.labels = createLabels(this);
    this.exponentIndices = new Set(
      [...this.labels.keys()].filter(
        (index) =>
          EXPONENT_NAME_PATTERN.test(this.labels[index]) ||
          this.getText(index, 'dataType').toLowerCase() === 'sunssf',
      ),
    );
  }

  hasColumn(field: Field): boolean {
    return typeof this.columns[field] === 'number';
  }

  getSample(field: Field): ColumnSample | undefined {
    return this.table.samples[this.columns[field] ?? -1];
  }

  getHeaderKeyword(field: Field): string {
    return this.getSample(field)?.headerKeyword ?? '';
  }

  getText(rowIndex: number, field: Field): string {
    const columnIndex = this.columns[field];
    return typeof columnIndex === 'number' ? (this.rows[rowIndex]?.cells[columnIndex] ?? '') : '';
  }

  /** Like getText, but shortened; "-" and "N/A" are empty, and 3.0 is 3. In an address, .0 may be a bit. */
  getCell(rowIndex: number, field: Field): string {
    const text = this.getText(rowIndex, field);
    if (text === '' || isBlankCell(text)) {
      return '';
    }
    return text.endsWith('.0') && field !== 'address' && FORMATTED_INTEGER_PATTERN.test(text)
      ? text.slice(0, -2)
      : shortenCell(text);
  }

  /** Returns the cells of field that are not blank, from the rows that have an address. */
  getValues(field: Field): string[] {
    return this.hasColumn(field)
      ? this.rows
          .map(({ address }, index) => (address ? this.getCell(index, field) : ''))
          .filter(Boolean)
      : [];
  }

  /** Returns the address distance to the next row. */
  getAddressStep(rowIndex: number, isHex: boolean): number {
    const steps = (this.addressSteps[isHex ? 'hex' : 'decimal'] ??= this.rows.map((_, index) =>
      this.getAddressDistance(index, index + 1, isHex),
    ));
    return steps[rowIndex] ?? NaN;
  }

  /** Returns the address at nextIndex minus that at rowIndex, or NaN if they may be in different tables or slaves. */
  getAddressDistance(rowIndex: number, nextIndex: number, isHex: boolean): number {
    const [row, nextRow] = [this.rows[rowIndex], this.rows[nextIndex]];
    if (!row?.address || !nextRow?.address) {
      return NaN;
    }
    const isSameTable =
      row.section === nextRow.section &&
      row.address.fc === nextRow.address.fc &&
      this.getText(rowIndex, 'fc') === this.getText(nextIndex, 'fc') &&
      this.getText(rowIndex, 'slaveId') === this.getText(nextIndex, 'slaveId') &&
      this.getTypeTable(rowIndex) === this.getTypeTable(nextIndex);
    return isSameTable
      ? getAddressNumbers(nextRow.address, isHex).first -
          getAddressNumbers(row.address, isHex).first
      : NaN;
  }

  /** Returns the table that the row's type cell names, as "Coil" does. */
  getTypeTable(rowIndex: number): ReturnType<typeof parseTableName> {
    return this.parseTableName(this.getText(rowIndex, 'dataType'));
  }

  /** Returns the index of the nearest row, at or above rowIndex, whose cell of field is not blank, or -1. */
  findFilledRowIndex(rowIndex: number, field: Field): number {
    let lastIndex = -1;
    this.filledRowIndices[field] ??= this.rows.map(({ address }, index) => {
      lastIndex = address && this.getCell(index, field) ? index : lastIndex;
      return lastIndex;
    });
    return this.filledRowIndices[field][rowIndex];
  }

  /** Returns the indices of the rows whose label, address or an unused cell, such as a symbol, equals name. */
  findRowsByName(name: string): number[] {
    this.rowIndicesByName ??= this.indexRowsByName();
    return this.rowIndicesByName.get(name.toLowerCase()) ?? [];
  }

  private indexRowsByName(): Map<string, number[]> {
    const indicesByName = new Map<string, number[]>();
    const columnIndices = [
      this.columns.label ?? -1,
      this.columns.address ?? -1,
      ...this.remarkIndices,
    ];
    this.rows.forEach(({ cells, address }, rowIndex) => {
      const names = address ? columnIndices.flatMap((index) => cells[index] || []) : [];
      for (const name of new Set(names.map((text) => text.toLowerCase()))) {
        const rowIndices = indicesByName.get(name) ?? [];
        rowIndices.push(rowIndex);
        indicesByName.set(name, rowIndices);
      }
    });
    return indicesByName;
  }
}
