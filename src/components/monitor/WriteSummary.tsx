import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createWriteRequest, formatRawWords } from '../../models/monitor/registerWrite';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { describeAddress } from '../../models/text/address';
import { formatValueWithUnit } from '../../models/values/registerDisplay';
import { AppText } from '../common/AppText';

interface Props {
  profile: Profile;
  register: RegisterDef;
  oldValueText: string;
  /** undefined while there is no valid new value. */
  words: number[] | undefined;
}

/** What a write will send, and where. */
export function WriteSummary({ profile, register, oldValueText, words }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const rows = Object.entries({
    Slave: getSlaveId(profile, register),
    Address: describeAddress(register, addressNotation),
    'Old value': oldValueText,
    'New value': words ? formatValueWithUnit(register, words) : '--',
    'Raw words': words ? formatRawWords(createWriteRequest(profile, register, words)) : '--',
  });
  return (
    <View>
      {rows.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <AppText color="textSecondary">{label}</AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 2 },
  value: { flex: 1, textAlign: 'right' },
});
