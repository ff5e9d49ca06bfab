import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { isBitFunctionCode, type ReadFunctionCode } from '../../modbus/pdu/request';
import { decodeValue } from '../../modbus/values/values';
import {
  formatTableValue,
  hasChanged,
  type ScannedRegister,
} from '../../models/discovery/registerScan';
import type { ValueMatch } from '../../models/discovery/valueSearch';
import { formatAddress } from '../../models/text/address';
import { formatDataType, formatWordOrder } from '../../models/text/dataTypeText';
import { formatHexNumber } from '../../models/text/hex';
import { formatScaledValue } from '../../models/values/registerValue';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { rowStyles } from '../form/RowGroup';

interface Props {
  fc: ReadFunctionCode;
  register: ScannedRegister;
  match: ValueMatch | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

function describeMatch({ format, words }: ValueMatch): string {
  const orderText = words.length > 1 ? ` ${formatWordOrder(format.wordOrder)}` : '';
  const scaleText = format.scale === 1 ? '' : ` × ${format.scale}`;
  return `${formatScaledValue(format, words)} as ${formatDataType(format.dataType)}${orderText}${scaleText}`;
}

function describeWord(word: number): string {
  const signedValue = Number(decodeValue([word], 'int16', 'AB_CD'));
  return `${signedValue < 0 ? `${signedValue} · ` : ''}0x${formatHexNumber(word, 4)}`;
}

function listNotes({ fc, register, match }: Props): StatusLabelProps[] {
  const notes: StatusLabelProps[] = [];
  if (match) {
    notes.push({ icon: 'magnify', color: 'success', text: describeMatch(match) });
  }
  if (register.previousValue !== null && hasChanged(register)) {
    notes.push({
      icon: 'delta',
      color: 'warning',
      text: `Changed from ${formatTableValue(fc, register.previousValue)}`,
    });
  }
  if (register.isStale) {
    notes.push({ icon: 'clock-outline', text: 'From an earlier read' });
  }
  return notes;
}

export function ScannedRegisterRow(props: Props): ReactElement {
  const { fc, register, isSelected, onToggle } = props;
  const addressText = formatAddress(
    { fc, address: register.address },
    useSettings().addressNotation,
  );
  const valueText = formatTableValue(fc, register.value);
  const notes = listNotes(props);
  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-label={`Address ${addressText}: ${valueText}`}
      aria-checked={isSelected}
      accessibilityHint={notes.map(({ text }) => text).join(', ')}
      onPress={() => onToggle()}
      style={styles.card}
    >
      <View style={rowStyles.content}>
        <AppIcon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <View style={styles.address}>
          <AppText variant="label">{addressText}</AppText>
          {notes.map((note) => (
            <StatusLabel key={note.icon} {...note} />
          ))}
        </View>
        <View style={styles.value}>
          <AppText variant="title" color={register.isStale ? 'textSecondary' : 'accent'}>
            {valueText}
          </AppText>
          {!isBitFunctionCode(fc) && (
            <AppText variant="caption" color="textSecondary">
              {describeWord(register.value)}
            </AppText>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: layout.groupRadius, backgroundColor: colors.surface },
  address: { flex: 1, alignItems: 'flex-start' },
  value: { alignItems: 'flex-end' },
});
