import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { rowStyles } from '../form/RowGroup';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface Props {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, detail, isChecked, onPress }: Props): ReactElement {
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      onPress={onPress}
    >
      <View style={rowStyles.content}>
        <AppIcon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {label}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="textSecondary" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
