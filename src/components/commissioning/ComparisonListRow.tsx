import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { listGroupSelection, type ComparisonRow } from '../../models/commissioning/comparisonRows';
import { getRegisterName } from '../../models/values/registerDisplay';
import { AppIconButton } from '../common/AppIconButton';
import { CountedHeading } from '../common/CountedHeading';
import { StatusLabel } from '../common/StatusLabel';
import { ChoiceRow } from '../form/ChoiceRow';
import { RowGroup } from '../form/RowGroup';
import { ResultRow } from './ResultRow';

interface Props {
  row: ComparisonRow;
  selectedIds: ReadonlySet<string>;
  onToggleSelection: (registerIds: string[]) => void;
  onToggleGroup: (key: string) => void;
}

export function ComparisonListRow({
  row,
  selectedIds,
  onToggleSelection,
  onToggleGroup,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  switch (row.kind) {
    case 'group': {
      const { name, differences, isOpen } = row;
      const groupIds = listGroupSelection(differences);
      const selectedCount = differences.filter(({ register }) =>
        selectedIds.has(register.id),
      ).length;
      return (
        <ChoiceRow
          role="checkbox"
          isHeading
          label={`${name} (${differences.length})`}
          isChecked={selectedCount > 0 && (selectedCount === differences.length || 'mixed')}
          onPress={() =>
            groupIds.length > 0 || isOpen ? onToggleSelection(groupIds) : onToggleGroup(row.key)
          }
          trailing={
            <AppIconButton
              icon={isOpen ? 'chevron-up' : 'chevron-down'}
              label={`${isOpen ? 'Hide' : 'Show'} ${name}`}
              onPress={() => onToggleGroup(row.key)}
            />
          }
        />
      );
    }
    case 'difference': {
      const { register, savedText, deviceText, linkValue, needsExplicitSelection } = row.difference;
      return (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            label={getRegisterName(register, addressNotation)}
            detail={`Saved ${savedText} · Device ${deviceText}`}
            isChecked={selectedIds.has(register.id)}
            onPress={() => onToggleSelection([register.id])}
          >
            {needsExplicitSelection && (
              <StatusLabel
                icon="alert-outline"
                color="warning"
                text={`${linkValue ? 'Written last' : 'May start an action'}. Tick it by itself.`}
              />
            )}
          </ChoiceRow>
        </RowGroup>
      );
    }
    case 'skippedHeading':
      return <CountedHeading title="Cannot be loaded" count={row.count} />;
    case 'skipped':
      return (
        <ResultRow
          icon="alert-outline"
          color="warning"
          title={getRegisterName(row.register, addressNotation)}
          detail={row.reason}
        />
      );
  }
}
