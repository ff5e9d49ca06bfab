import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';
import type { FormRowProps } from './FormRow';
import { rowStyles } from './RowGroup';

interface Props extends Omit<FormRowProps, 'footer'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, error, value, onChange, disabled }: Props): ReactElement {
  const { doubleTapFilter } = useServices();
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        doubleTapFilter.allowSecondTap();
        onChange(!value);
      }}
      style={rowStyles.divided}
    >
      <View style={[rowStyles.content, styles.row]}>
        <View style={styles.text}>
          <AppText variant="label" color={disabled ? 'textSecondary' : 'textPrimary'}>
            {label}
          </AppText>
          {hint ? (
            <AppText variant="detail" color="textSecondary">
              {hint}
            </AppText>
          ) : null}
          <FieldError error={error} />
        </View>
        <View aria-hidden>
          <Switch value={value} disabled={disabled} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.rowHeight, paddingVertical: 10, pointerEvents: 'none' },
  text: { flex: 1, gap: 2 },
});
