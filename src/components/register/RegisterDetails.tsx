import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useIsListening } from '../../hooks/useIsListening';
import { describeAlarmLimits } from '../../models/monitor/alarm';
import type { ReadingEntry, UnreadCause } from '../../models/monitor/liveness';
import { getDisplayedReading } from '../../models/monitor/reading';
import { describeEncoding } from '../../models/profiles/describeRegister';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { describeAddress } from '../../models/text/address';
import { formatWords } from '../../models/text/hex';
import { describeWriteLimits } from '../../models/values/writeInput';
import { AppText } from '../common/AppText';
import { cardSurface } from '../common/cardStyles';
import { PropertyList } from '../common/PropertyList';

const UNREAD_EXPLANATIONS: Record<UnreadCause, string> = {
  notRequested:
    'The master has not asked for this register since listening began, so it has no value here.',
  partlyRequested:
    'The master does not read all of this value and its scale factor together. Parts from different moments could give a wrong value, so none is shown.',
};

interface Props {
  profile: Profile;
  register: RegisterDef;
  entry: ReadingEntry;
}

/** Lists the register's definition, its address and the raw words of the displayed value. */
export function RegisterDetails({ profile, register, entry }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { description, group, isWritable, readMode } = register;
  const isListening = useIsListening(profile.id);
  const reading = getDisplayedReading(entry.reading);
  return (
    <View style={styles.card}>
      {entry.unreadCause && (
        <AppText color="warning">{UNREAD_EXPLANATIONS[entry.unreadCause]}</AppText>
      )}
      {description ? <AppText>{description}</AppText> : null}
      <PropertyList
        properties={{
          Slave: getSlaveId(profile, register),
          Address: describeAddress(register, addressNotation),
          Type: describeEncoding(register, addressNotation),
          'Raw words': reading ? `${formatWords(reading.raw)} (hex)` : '--',
          Group: group || null,
          'Alarm limits': describeAlarmLimits(register),
          'Write limits': isWritable ? describeWriteLimits(register) : null,
          Read:
            readMode === 'once' && !isListening
              ? 'Once. Pull Monitor down to read it again.'
              : null,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: 8, paddingHorizontal: layout.rowPadding, paddingVertical: 10 },
});
