import type { ReactElement } from 'react';

import { quoteCell } from '../../import/cells/cellText';
import type { Columns, Field } from '../../import/table/columnNames';
import type { Table } from '../../import/table/parseTable';
import { MoreOptions } from '../form/MoreOptions';
import type { Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';

const FIELD_NAMES: Record<Field, string> = {
  address: 'Address',
  label: 'Label',
  fc: 'Table',
  dataType: 'Type',
  scale: 'Scale',
  unit: 'Unit',
  offset: 'Value offset',
  wordOrder: 'Word order',
  byteOrder: 'Byte order',
  length: 'Length',
  sign: 'Signed',
  bit: 'Bit',
  bitCount: 'Bit count',
  valueLabels: 'Value labels',
  slaveId: 'Slave ID',
  access: 'Access',
  writeFc: 'Write function',
  minValue: 'Minimum',
  maxValue: 'Maximum',
  alarmLow: 'Low alarm',
  alarmHigh: 'High alarm',
  formula: 'Formula',
};
const MAIN_FIELDS: Field[] = ['address', 'label', 'fc', 'dataType', 'scale', 'unit'];
const EXAMPLE_ROW_COUNT = 50;
const EXAMPLE_CELL_COUNT = 2;

/** Returns the first distinct cells of a column, quoted. */
function listExampleCells({ rows }: Table, columnIndex: number): string[] {
  const cells = rows.slice(0, EXAMPLE_ROW_COUNT).map((row) => row.cells[columnIndex]);
  return [...new Set(cells.filter(Boolean))].slice(0, EXAMPLE_CELL_COUNT).map(quoteCell);
}

interface Props {
  table: Table;
  columns: Columns;
  onChange: (columns: Columns) => void;
}

export function ColumnsSection({ table, columns, onChange }: Props): ReactElement {
  const options: Option<number | null>[] = [
    { value: null, label: 'None' },
    ...Array.from({ length: table.columnCount }, (_, index) => ({
      value: index,
      label: table.header[index] || `${index + 1}: ${listExampleCells(table, index)[0] ?? 'empty'}`,
    })),
  ];

  function renderField(field: Field): ReactElement {
    const columnIndex = columns[field] ?? null;
    return (
      <SelectRow
        key={field}
        label={`${FIELD_NAMES[field]} column`}
        value={columnIndex}
        options={options}
        hint={columnIndex === null ? undefined : listExampleCells(table, columnIndex).join(', ')}
        error={field === 'address' && columnIndex === null ? 'Choose a column' : null}
        onChange={(index) => onChange({ ...columns, [field]: index })}
      />
    );
  }

  const fields = Object.keys(FIELD_NAMES) as Field[];
  const isShown = (field: Field): boolean =>
    MAIN_FIELDS.includes(field) || field in table.detectedColumns;
  return (
    <Section icon="table-column" title="Columns">
      <RowGroup>{fields.filter(isShown).map(renderField)}</RowGroup>
      <MoreOptions>
        <RowGroup>{fields.filter((field) => !isShown(field)).map(renderField)}</RowGroup>
      </MoreOptions>
    </Section>
  );
}
