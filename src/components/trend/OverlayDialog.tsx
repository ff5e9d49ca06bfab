import { useState, type ReactElement } from 'react';

import { seriesColors } from '../../constants/colors';
import { useSettings } from '../../context/SettingsContext';
import type { RegisterDef } from '../../models/schema/register';
import { createTextMatcher } from '../../models/text/textSearch';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldInput } from '../form/FieldInput';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';

const MAX_OVERLAY_COUNT = seriesColors.length - 1;
/** With more candidates than this, the dialog has a search field. */
const MAX_LISTED_COUNT = 20;

interface Props {
  candidates: RegisterDef[];
  overlayIds: string[];
  onChange: (overlayIds: string[]) => void;
  onDismiss: () => void;
}

export function OverlayDialog({
  candidates,
  overlayIds,
  onChange,
  onDismiss,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const options = candidates
    .map((register) => ({
      id: register.id,
      name: getQualifiedName(register, addressNotation),
      isSelected: overlayIds.includes(register.id),
    }))
    .filter(({ name, isSelected }) => isSelected || matchesQuery(name))
    .filter(({ isSelected }, index) => isSelected || index < MAX_LISTED_COUNT);
  return (
    <AppDialog title="Compare" dismissLabel="Done" onDismiss={onDismiss}>
      <AppText color="textSecondary">
        {`Add up to ${MAX_OVERLAY_COUNT} registers with the same unit to the chart.`}
      </AppText>
      {candidates.length > MAX_LISTED_COUNT && (
        <FieldInput
          label="Search"
          placeholder={`Search all ${candidates.length} registers`}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {options.map(({ id, name, isSelected }) => (
          <SwitchRow
            key={id}
            label={name}
            value={isSelected}
            disabled={!isSelected && overlayIds.length >= MAX_OVERLAY_COUNT}
            onChange={(isOn) =>
              onChange(isOn ? [...overlayIds, id] : overlayIds.filter((otherId) => otherId !== id))
            }
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}
