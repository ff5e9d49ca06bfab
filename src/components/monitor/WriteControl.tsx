import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { AppButton, type ButtonAction } from '../common/AppButton';

interface Props {
  /** The register's name. */
  name: string;
  /** null unless the register is a single bit whose value is known. */
  isOn: boolean | null;
  onPress: () => void;
}

function getAppearance(isOn: boolean | null): Pick<ButtonAction, 'label' | 'icon'> {
  if (isOn === null) {
    return { label: 'Write', icon: 'pencil-outline' };
  }
  return { label: 'Switch', icon: isOn ? 'toggle-switch' : 'toggle-switch-off-outline' };
}

/** The action row of a writable card. It opens the write dialog, and sends nothing itself. */
export function WriteControl({ name, isOn, onPress }: Props): ReactElement {
  const { label, icon } = getAppearance(isOn);
  return (
    <View style={styles.row}>
      <AppButton
        variant="text"
        icon={icon}
        label={label}
        accessibilityLabel={`${label} ${name}`}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
});
