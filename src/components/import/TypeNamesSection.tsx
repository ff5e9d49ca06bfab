import { Fragment, type ReactElement } from 'react';

import type { ImportPreview } from '../../hooks/useImportPreview';
import { quoteCell } from '../../import/cells/cellText';
import { setChoice, type TypeDefinition } from '../../import/choices';
import type { ChoiceUsage } from '../../import/questions/rowQuestions';
import { formatCount } from '../../models/text/countText';
import { NumberRow } from '../form/NumberRow';
import { DATA_TYPE_OPTIONS, type Option } from '../form/options';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { PagedRowGroup } from './PagedRowGroup';

const DEFAULT_DEFINITION: TypeDefinition = { dataType: 'skip', scale: 1 };
const TYPE_OPTIONS: Option<TypeDefinition['dataType']>[] = [
  { value: 'skip', label: 'Leave out' },
  ...DATA_TYPE_OPTIONS,
];

export function TypeNamesSection({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { typeUsages, converter, updateChoices } = preview;

  function renderType(usage: ChoiceUsage): ReactElement {
    const { key = '', cell, rowCount } = usage;
    const definition = converter.choices.typeDefinitions?.get(key) ?? DEFAULT_DEFINITION;
    const changeDefinition = (changes: Partial<TypeDefinition>): void =>
      updateChoices((choices) => setChoice(choices, usage, { ...definition, ...changes }));
    return (
      <Fragment key={key}>
        <SelectRow
          label={`Type ${quoteCell(cell)}`}
          hint={formatCount(rowCount, 'row')}
          value={definition.dataType}
          options={TYPE_OPTIONS}
          onChange={(dataType) => changeDefinition({ dataType })}
        />
        {definition.dataType !== 'skip' && (
          <NumberRow
            label={`Scale of ${quoteCell(cell)}`}
            value={definition.scale}
            onChange={(scale) => changeDefinition({ scale })}
          />
        )}
      </Fragment>
    );
  }

  return typeUsages.length === 0 ? null : (
    <Section
      icon="help-circle-outline"
      title="The maker’s types"
      description="Rows of a type that is left out are skipped."
    >
      <PagedRowGroup items={typeUsages} renderItem={renderType} />
    </Section>
  );
}
