import type { PropsWithChildren, ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { describeRegister } from '../../models/profiles/describeRegister';
import type { RegisterDef } from '../../models/schema/register';
import { AppIconButton } from '../common/AppIconButton';
import { ChoiceRow } from '../form/ChoiceRow';
import { RowGroup } from '../form/RowGroup';

interface Props extends PropsWithChildren {
  register: RegisterDef;
  isChecked: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

/** One register of the preview, with its tick and its Edit button. */
export function RowCard({ register, isChecked, onToggle, onEdit, children }: Props): ReactElement {
  const { addressNotation } = useSettings();
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        label={register.label}
        detail={describeRegister(register, addressNotation)}
        isChecked={isChecked}
        onPress={onToggle}
        trailing={
          <AppIconButton
            icon="pencil-outline"
            color="textSecondary"
            label={`Edit ${register.label}`}
            onPress={onEdit}
          />
        }
      >
        {children}
      </ChoiceRow>
    </RowGroup>
  );
}
