import { useState, type ReactElement } from 'react';

import { createTextMatcher } from '../../models/text/textSearch';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldInput } from '../form/FieldInput';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';

/** With more choices than this, the dialog has a search field. */
const MAX_LISTED_COUNT = 20;

interface RegisterChoice {
  id: string;
  name: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

interface Props {
  title: string;
  hint: string;
  choices: RegisterChoice[];
  maxSelectedCount?: number;
  onDismiss: () => void;
}

/** A switch for each register. A change applies at once. */
export function RegisterChoiceDialog({
  title,
  hint,
  choices,
  maxSelectedCount = Infinity,
  onDismiss,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const isFull = choices.filter(({ isSelected }) => isSelected).length >= maxSelectedCount;
  const listedChoices = choices
    .filter(({ name, isSelected }) => isSelected || matchesQuery(name))
    .filter(({ isSelected }, index) => isSelected || index < MAX_LISTED_COUNT);
  return (
    <AppDialog title={title} dismissLabel="Done" onDismiss={onDismiss}>
      <AppText color="textSecondary">{hint}</AppText>
      {choices.length > MAX_LISTED_COUNT && (
        <FieldInput
          label="Search"
          placeholder={`Search all ${choices.length} registers`}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {listedChoices.map(({ id, name, isSelected, onChange }) => (
          <SwitchRow
            key={id}
            label={name}
            value={isSelected}
            disabled={!isSelected && isFull}
            onChange={onChange}
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}
