import type { ColumnSample } from './columnContent';
import type { Columns, Field } from './columnNames';

/** Gives each field at most one column, and each column at most one field. */
export class ColumnAssignment {
  private readonly assigned = new Map<Field, ColumnSample>();

  constructor(private freeColumns: ColumnSample[]) {}

  getFreeColumns(): ColumnSample[] {
    return this.freeColumns;
  }

  /** Returns the free columns whose header names field, best first. */
  getNamedColumns(field: Field): ColumnSample[] {
    return this.freeColumns
      .filter(({ headerMatch }) => headerMatch?.field === field)
      .sort((first, second) => Number(first.headerMatch?.rank) - Number(second.headerMatch?.rank));
  }

  /** Returns the free columns whose header names no field. */
  getUnnamedColumns(): ColumnSample[] {
    return this.freeColumns.filter(({ headerMatch }) => headerMatch === null);
  }

  /** Returns the free columns whose header names one of fields, or no field. */
  getAmbiguousColumns(fields: Field[]): ColumnSample[] {
    return this.freeColumns.filter(
      ({ headerMatch }) => !headerMatch || fields.includes(headerMatch.field),
    );
  }

  /** Does nothing if column is undefined or field already has a column. */
  assignColumn(field: Field, column: ColumnSample | undefined): void {
    if (column && !this.assigned.has(field)) {
      this.assigned.set(field, column);
      this.freeColumns = this.freeColumns.filter((other) => other !== column);
    }
  }

  getIndices(): Columns {
    return Object.fromEntries([...this.assigned].map(([field, { index }]) => [field, index]));
  }
}
