import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { rowStyles } from './RowGroup';

const ICONS = {
  radio: { true: 'radiobox-marked', false: 'radiobox-blank', mixed: 'radiobox-blank' },
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' },
} as const;

interface Props extends PropsWithChildren {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  isChecked: boolean | 'mixed';
  isHeading?: boolean;
  /** A control at the right, outside the row's touch target. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** children follow the detail. */
export function ChoiceRow(props: Props): ReactElement {
  const { role, label, detail, isChecked, isHeading, trailing, onPress, children } = props;
  return (
    <View style={styles.row}>
      <TouchableRipple
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={detail}
        onPress={onPress}
        style={styles.fill}
      >
        <View style={[rowStyles.content, trailing ? styles.beforeTrailing : null]}>
          <AppIcon
            name={ICONS[role][`${isChecked}`]}
            color={isChecked ? 'accent' : 'textSecondary'}
          />
          <View style={styles.fill}>
            <AppText variant={isHeading ? 'strong' : 'label'} numberOfLines={2}>
              {label}
            </AppText>
            {detail ? (
              <AppText variant="detail" color="textSecondary" numberOfLines={3}>
                {detail}
              </AppText>
            ) : null}
            {children}
          </View>
        </View>
      </TouchableRipple>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  beforeTrailing: { paddingRight: 0 },
});
