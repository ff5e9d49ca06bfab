import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useReading } from '../../hooks/useReading';
import { getLastGoodReading } from '../../models/reading';
import { describeFailureCause, READING_STATUS_NAMES } from '../../models/readingProblems';
import type { Profile } from '../../models/profile';
import type { RegisterDef } from '../../models/register';
import { getRegisterName, getValueDisplay } from '../../models/registerDisplay';
import { formatTime } from '../../models/text';
import type { ReadingEntry } from '../../services/monitor/ReadingStore';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { ReadingValue } from './ReadingValue';
import { WriteControl } from './WriteControl';

interface Props {
  profile: Profile;
  register: RegisterDef;
  onWrite: (register: RegisterDef) => void;
}

function getStatusAppearance({ reading, isLive }: ReadingEntry): StatusLabelProps {
  if (reading === null) {
    return { icon: 'minus-circle-outline', text: 'not read yet' };
  }
  const text = READING_STATUS_NAMES[reading.status];
  if (reading.status === 'ok') {
    return isLive
      ? { icon: 'check-circle', color: 'success', text }
      : { icon: 'pause-circle-outline', text: 'not live' };
  }
  return reading.status === 'timeout'
    ? { icon: 'clock-alert-outline', color: 'warning', text }
    : { icon: 'alert-circle', color: 'error', text };
}

export const ReadingCard = memo(function ReadingCard({
  profile,
  register,
  onWrite,
}: Props): ReactElement {
  const entry = useReading(profile, register.id);
  const name = getRegisterName(register, useSettings().addressNotation);
  const { reading, isLive } = entry;
  const goodReading = getLastGoodReading(reading);
  const { text, unit } = goodReading
    ? getValueDisplay(register, goodReading.raw)
    : { text: '--', unit: register.unit };
  const status = getStatusAppearance(entry);
  const timedReading = goodReading ?? reading;
  const time = timedReading && formatTime(timedReading.ts);
  const cause = reading && reading.status !== 'ok' ? describeFailureCause(reading) : null;
  const spokenParts = [name, goodReading && `${text} ${unit}`.trim(), status.text, cause, time];
  return (
    <View style={styles.card}>
      <View accessible aria-label={spokenParts.filter(Boolean).join(', ')} style={styles.body}>
        <AppText variant="hint" numberOfLines={3}>
          {name}
        </AppText>
        <ReadingValue text={text} unit={unit} isDimmed={!isLive || cause !== null} />
        <View style={styles.footer}>
          <StatusLabel {...status} />
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        {cause && (
          <AppText variant="caption" color="textSecondary">
            {cause}
          </AppText>
        )}
      </View>
      {register.isWritable && (
        <WriteControl
          name={name}
          isOn={register.dataType === 'bool' && goodReading ? goodReading.value === 1 : null}
          onPress={() => onWrite(register)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: layout.groupRadius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { flexGrow: 1, gap: 2, paddingHorizontal: 12, paddingVertical: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 'auto',
  },
});
