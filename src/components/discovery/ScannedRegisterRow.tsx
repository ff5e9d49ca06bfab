import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useSettings } from '../../context/SettingsContext';
import { isBitFunctionCode, type ReadFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import {
  formatRowValue,
  getPreviousWords,
  getRowWords,
  type ScanRow,
} from '../../models/discovery/scanRows';
import type { MatchFormat } from '../../models/discovery/valueSearch';
import { formatAddress } from '../../models/text/address';
import { formatDataType, formatWordOrder } from '../../models/text/dataTypeText';
import { formatWords } from '../../models/text/hex';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { cardSurface } from '../common/cardStyles';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { rowStyles } from '../form/RowGroup';

interface Props {
  fc: ReadFunctionCode;
  row: ScanRow;
  isSelected: boolean;
  onToggle: () => void;
}

function describeFormat(format: MatchFormat): string {
  const orderText = getRegisterCount(format) > 1 ? ` ${formatWordOrder(format.wordOrder)}` : '';
  const scaleText = format.scale === 1 ? '' : ` × ${format.scale}`;
  return `${formatDataType(format.dataType)}${orderText}${scaleText}`;
}

function describeWords(row: ScanRow): string {
  const words = getRowWords(row);
  const signedValue = row.format ? 0 : Number(decodeValue(words, 'int16', 'AB_CD'));
  return `${signedValue < 0 ? `${signedValue} · ` : ''}0x${formatWords(words)}`;
}

function isRowStale({ registers }: ScanRow): boolean {
  return registers.some(({ isStale }) => isStale);
}

function listNotes(fc: ReadFunctionCode, row: ScanRow): StatusLabelProps[] {
  const notes: StatusLabelProps[] = [];
  const previousWords = getPreviousWords(row);
  if (row.format) {
    notes.push({ icon: 'numeric', text: describeFormat(row.format) });
  }
  if (previousWords) {
    const text = `Changed from ${formatRowValue(fc, row, previousWords)}`;
    notes.push({ icon: 'delta', color: 'warning', text });
  }
  if (isRowStale(row)) {
    notes.push({ icon: 'clock-outline', text: 'From an earlier read' });
  }
  return notes;
}

export function ScannedRegisterRow({ fc, row, isSelected, onToggle }: Props): ReactElement {
  const addressText = formatAddress({ fc, address: row.address }, useSettings().addressNotation);
  const valueText = formatRowValue(fc, row, getRowWords(row));
  const notes = listNotes(fc, row);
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
          <AppText variant="title" color={isRowStale(row) ? 'textSecondary' : 'accent'}>
            {valueText}
          </AppText>
          {!isBitFunctionCode(fc) && (
            <AppText variant="caption" color="textSecondary">
              {describeWords(row)}
            </AppText>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface },
  address: { flex: 1, alignItems: 'flex-start' },
  value: { alignItems: 'flex-end' },
});
