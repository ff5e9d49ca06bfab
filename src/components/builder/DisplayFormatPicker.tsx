import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayFormat } from '../../models/builder/displayFormat';
import { formatWordOrder } from '../../models/text/dataTypeText';
import { ActionMenu } from '../common/ActionMenu';
import { AppButton } from '../common/AppButton';
import { DATA_TYPE_OPTIONS, WORD_ORDER_OPTIONS } from '../form/options';
import { Select } from '../form/Select';
import { isWordOrderShown } from './requestOptions';

const DISPLAY_TYPE_OPTIONS = DATA_TYPE_OPTIONS.filter(({ value }) => value !== 'bool');

interface Props {
  format: DisplayFormat;
  onChange: (format: DisplayFormat) => void;
}

/** The order is a text button, as two dropdowns would not fit beside the result's title. */
export function DisplayFormatPicker({ format, onChange }: Props): ReactElement {
  const orderName = formatWordOrder(format.wordOrder);
  return (
    <View style={styles.picker}>
      <Select
        label="Show as"
        value={format.dataType}
        options={DISPLAY_TYPE_OPTIONS}
        onChange={(dataType) => onChange({ ...format, dataType })}
      />
      {isWordOrderShown(format) && (
        <ActionMenu
          actions={WORD_ORDER_OPTIONS.map(({ value: wordOrder, label }) => ({
            label,
            isChecked: wordOrder === format.wordOrder,
            onPress: () => onChange({ ...format, wordOrder }),
          }))}
          renderAnchor={(openMenu) => (
            <AppButton
              variant="text"
              label={orderName}
              accessibilityLabel={`Show in order: ${orderName}`}
              onPress={openMenu}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flexDirection: 'row', maxWidth: '100%' } });
