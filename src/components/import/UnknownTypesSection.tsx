import { Fragment, useState, type ReactElement } from 'react';

import type { ImportPreview } from '../../hooks/useImportPreview';
import { quoteCell } from '../../import/cells/cellText';
import type { TypeMeaning } from '../../import/choices';
import type { UnknownType } from '../../import/preview';
import { formatCount } from '../../models/text/countText';
import { AppButton } from '../common/AppButton';
import { NumberRow } from '../form/NumberRow';
import { DATA_TYPE_OPTIONS, type Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';

const PAGE_SIZE = 4;
const NO_MEANING: TypeMeaning = { dataType: 'skip', scale: 1 };
const TYPE_OPTIONS: Option<TypeMeaning['dataType']>[] = [
  { value: 'skip', label: 'Leave out' },
  ...DATA_TYPE_OPTIONS,
];

export function UnknownTypesSection({ preview }: { preview: ImportPreview }): ReactElement {
  const { unknownTypes, converter, changeChoices } = preview;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  function renderType({ key, name, rowCount }: UnknownType): ReactElement {
    const { typeMeanings } = converter.choices;
    const meaning = typeMeanings?.get(key) ?? NO_MEANING;
    const changeMeaning = (changes: Partial<TypeMeaning>): void =>
      changeChoices({ typeMeanings: new Map(typeMeanings).set(key, { ...meaning, ...changes }) });
    return (
      <Fragment key={key}>
        <SelectRow
          label={`Type ${quoteCell(name)}`}
          hint={formatCount(rowCount, 'row')}
          value={meaning.dataType}
          options={TYPE_OPTIONS}
          onChange={(dataType) => changeMeaning({ dataType })}
        />
        {meaning.dataType !== 'skip' && (
          <NumberRow
            label={`Scale of ${quoteCell(name)}`}
            value={meaning.scale}
            onChange={(scale) => changeMeaning({ scale })}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Section
      icon="help-circle-outline"
      title="Unknown types"
      description="Their rows are skipped unless you say what they mean."
    >
      <RowGroup>{unknownTypes.slice(0, shownCount).map(renderType)}</RowGroup>
      {unknownTypes.length > shownCount && (
        <AppButton
          variant="text"
          label={`More types (${unknownTypes.length - shownCount})`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
