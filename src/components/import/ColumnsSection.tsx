import { useMemo, type ReactElement } from 'react';

import type { ImportPreview } from '../../hooks/useImportPreview';
import { FIELD_NAMES, type Field } from '../../import/columns/columnNames';
import {
  formatColumnName,
  formatSampleCells,
  listUnusedColumns,
  type UnusedColumn,
} from '../../import/columns/unusedColumns';
import type { Table } from '../../import/layout/parseTable';
import { assignColumn, dismissColumn } from '../../import/questions/fileQuestions';
import { MoreOptions } from '../form/MoreOptions';
import type { Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { PagedRowGroup } from './PagedRowGroup';

const ORDERED_FIELDS = Object.keys(FIELD_NAMES) as Field[];
const MAIN_FIELDS: Field[] = ['address', 'label', 'fc', 'dataType', 'scale', 'unit'];
const FIELD_OPTIONS: Option<Field | 'none'>[] = [
  { value: 'none', label: 'Not needed' },
  ...ORDERED_FIELDS.map((value) => ({ value, label: FIELD_NAMES[value] })),
];

interface Props {
  table: Table;
  preview: ImportPreview;
}

export function UnusedColumnsSection({ table, preview }: Props): ReactElement | null {
  const { userChoices, converter, updateChoices } = preview;
  const unusedColumns = useMemo(
    () => listUnusedColumns(table, converter.choices.columns ?? {}, userChoices),
    [table, converter, userChoices],
  );

  function renderColumn({ index, candidateFields }: UnusedColumn): ReactElement {
    return (
      <SelectRow
        key={index}
        label={formatColumnName(table, index)}
        hint={formatSampleCells(table, index)}
        value={candidateFields.length > 0 ? null : 'none'}
        options={FIELD_OPTIONS}
        onChange={(field) =>
          updateChoices((choices) =>
            field === 'none' ? dismissColumn(choices, index) : assignColumn(choices, field, index),
          )
        }
      />
    );
  }

  return unusedColumns.length === 0 ? null : (
    <Section icon="table-column-remove" title="Unused columns">
      <PagedRowGroup items={unusedColumns} renderItem={renderColumn} />
    </Section>
  );
}

export function ColumnsSection({ table, preview }: Props): ReactElement {
  const { columns = {} } = preview.converter.choices;
  const options: Option<number | null>[] = [
    { value: null, label: 'None' },
    ...table.samples.map(({ index }) => ({ value: index, label: formatColumnName(table, index) })),
  ];

  function renderField(field: Field): ReactElement {
    const columnIndex = columns[field] ?? null;
    return (
      <SelectRow
        key={field}
        label={`${FIELD_NAMES[field]} column`}
        value={columnIndex}
        options={options}
        hint={columnIndex === null ? undefined : formatSampleCells(table, columnIndex)}
        error={field === 'address' && columnIndex === null ? 'Choose a column' : null}
        onChange={(index) =>
          preview.updateChoices((choices) => assignColumn(choices, field, index))
        }
      />
    );
  }

  const isShown = (field: Field): boolean =>
    MAIN_FIELDS.includes(field) || columns[field] !== undefined;
  return (
    <Section icon="table-column" title="Columns">
      <RowGroup>{ORDERED_FIELDS.filter(isShown).map(renderField)}</RowGroup>
      <MoreOptions>
        <RowGroup>{ORDERED_FIELDS.filter((field) => !isShown(field)).map(renderField)}</RowGroup>
      </MoreOptions>
    </Section>
  );
}
