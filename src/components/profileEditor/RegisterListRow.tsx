import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { describeRegister } from '../../models/profiles/describeRegister';
import type { RegisterDef } from '../../models/schema/register';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';

interface Props {
  register: RegisterDef;
  onEdit: () => void;
  onDelete: () => void;
}

export function RegisterListRow({ register, onEdit, onDelete }: Props): ReactElement {
  const description = describeRegister(register, useSettings().addressNotation);
  return (
    <View style={styles.row}>
      <TouchableRipple
        role="button"
        aria-label={`Edit ${register.label}`}
        accessibilityHint={description}
        onPress={onEdit}
        style={styles.fill}
      >
        <View style={styles.summary}>
          <View style={styles.fill}>
            <AppText variant="strong" numberOfLines={2}>
              {register.label}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {description}
            </AppText>
          </View>
          <AppIcon name="pencil" size={20} color="action" />
        </View>
      </TouchableRipple>
      <AppIconButton
        icon="delete-outline"
        color="error"
        label={`Delete ${register.label}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: layout.groupRadius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: layout.rowPadding,
    paddingRight: 8,
  },
});
