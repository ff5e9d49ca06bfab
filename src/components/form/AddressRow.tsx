import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useNumberText } from '../../hooks/useNumberText';
import { ADDRESS_NOTATIONS } from '../../models/schema/settings';
import {
  ADDRESS_NOTATION_NAMES,
  formatAddress,
  getTableFunctionCode,
  parseAddress,
  parseModiconReference,
  TABLE_NAMES,
  type AddressNotation,
  type TableAddress,
} from '../../models/text/address';
import { AppButton } from '../common/AppButton';
import { NumberTextRow } from './NumberTextRow';

interface Props {
  label: string;
  /** Any function code that reads or writes the address. */
  fc: number;
  /** Zero-based; NaN while the text is invalid. */
  address: number;
  onChange: (address: number) => void;
  /** Called when the user accepts a reference to another table. Without it, none is offered. */
  onChangeTable?: (reference: TableAddress) => void;
  error?: string | null;
  disabled?: boolean;
}

function describeOtherNotations(fc: number, address: number, notation: AddressNotation): string {
  return ADDRESS_NOTATIONS.filter((other) => other !== notation)
    .map((other) => `${ADDRESS_NOTATION_NAMES[other]} ${formatAddress({ fc, address }, other)}`)
    .join(' · ');
}

/** An address in the user's notation. A Modicon reference is converted only when the user accepts it. */
export function AddressRow({
  fc,
  address,
  onChange,
  onChangeTable,
  ...rowProps
}: Props): ReactElement {
  const notation = useSettings().addressNotation;
  const field = useNumberText({
    value: address,
    onChange,
    parseText: (text) => parseAddress(text, fc, notation),
    formatValue: (value) => formatAddress({ fc, address: value }, notation),
  });

  function renderReferenceOffer(reference: TableAddress): ReactElement | null {
    const isSameTable = reference.fc === getTableFunctionCode(fc);
    if (isSameTable ? notation === 'modicon' : onChangeTable === undefined) {
      return null;
    }
    const tableName = TABLE_NAMES[reference.fc];
    const label =
      notation === 'modicon'
        ? `Switch to function 0${reference.fc}, ${tableName}s`
        : `Manual says ${field.text.trim()}? Use ${tableName} ${formatAddress(reference, notation)}`;
    return (
      <AppButton
        variant="text"
        label={label}
        onPress={() => (isSameTable ? onChange(reference.address) : onChangeTable?.(reference))}
        style={styles.offer}
      />
    );
  }

  const reference = parseModiconReference(field.text);
  return (
    <NumberTextRow
      {...rowProps}
      text={field.text}
      onChangeText={field.changeText}
      hasHexKeyboard={notation !== 'modicon'}
      error={field.error ?? rowProps.error}
      hint={field.error ? undefined : describeOtherNotations(fc, address, notation)}
      footer={reference && !rowProps.disabled && renderReferenceOffer(reference)}
    />
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start', marginLeft: -10 } });
