import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { countRegisters, type RowRegister } from '../../import/importSource';
import { describeRegister } from '../../models/profiles/describeRegister';
import { AppButton, type ButtonAction } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { ChoiceRow } from '../form/ChoiceRow';
import { RowGroup } from '../form/RowGroup';

interface Props extends PropsWithChildren {
  row: RowRegister;
  /** Buttons below the row. */
  actions?: ButtonAction[];
  isChecked: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

/** One row of the preview, with its tick and its Edit button. */
export function RowCard({
  row,
  actions,
  isChecked,
  onToggle,
  onEdit,
  children,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { register } = row;
  const registerCount = countRegisters([row]);
  const countSuffix = registerCount > 1 ? ` · ${registerCount}\u00A0values` : '';
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        label={register.label}
        detail={describeRegister(register, addressNotation) + countSuffix}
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
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
