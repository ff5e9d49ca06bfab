import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { MAX_ADDRESS } from '../../modbus/pdu/limits';
import { getRegisterCount, isUnsignedType } from '../../modbus/values/dataTypes';
import type { WriteFormat } from '../../models/builder/writeValues';
import { formatAddress } from '../../models/text/address';
import { formatWords } from '../../models/text/hex';
import { parseValueInput } from '../../models/values/valueInput';
import { AppIconButton } from '../common/AppIconButton';
import { FieldInput } from '../form/FieldInput';
import { FormRow } from '../form/FormRow';

const BASE_INPUT_WIDTH = 80;
const INPUT_WIDTH_PER_REGISTER = 32;

interface Props {
  label: string;
  /** NaN while the start address is invalid. */
  address: number;
  text: string;
  writeFormat: WriteFormat;
  onChangeText: (text: string) => void;
  onRemove?: () => void;
}

/** One typed value, over the words that it writes. */
export function RegisterValueRow({
  label,
  address,
  text,
  writeFormat,
  onChangeText,
  onRemove,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { fontScale } = useWindowDimensions();
  const { value: words, error } = parseValueInput(text, writeFormat);
  const addressSuffix =
    address <= MAX_ADDRESS ? ` at ${formatAddress({ fc: 3, address }, addressNotation)}` : '';
  const width =
    (BASE_INPUT_WIDTH + INPUT_WIDTH_PER_REGISTER * getRegisterCount(writeFormat)) * fontScale;
  return (
    <FormRow
      label={label}
      error={error}
      hint={words && `Writes hex ${formatWords(words)}${addressSuffix}`}
    >
      <FieldInput
        label={label}
        value={text}
        hasError={error !== undefined}
        keyboardType={isUnsignedType(writeFormat.dataType) ? 'visible-password' : 'numeric'}
        selectTextOnFocus
        onChangeText={onChangeText}
        style={[styles.input, { width }]}
      />
      {onRemove && (
        <AppIconButton
          icon="close"
          color="textSecondary"
          label={`Remove ${label}`}
          onPress={onRemove}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({ input: { flexShrink: 1 } });
