import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useReading } from '../../hooks/useReading';
import { getLastGoodReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import { isNumericRegister, type RegisterDef } from '../../models/schema/register';
import { getRegisterName } from '../../models/values/registerDisplay';
import { isSingleBit } from '../../models/values/writeInput';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay } from './readingDisplay';
import { ReadingValue } from './ReadingValue';
import { Sparkline } from './Sparkline';
import { WriteControl } from './WriteControl';

interface Props {
  profile: Profile;
  register: RegisterDef;
  onWrite: (register: RegisterDef) => void;
}

export const ReadingCard = memo(function ReadingCard({
  profile,
  register,
  onWrite,
}: Props): ReactElement {
  const navigation = useNavigation();
  const entry = useReading(profile, register.id);
  const name = getRegisterName(register, useSettings().addressNotation);
  const { text, unit, time, color, status, cause, description } = getReadingDisplay(
    register,
    entry,
  );
  const goodReading = getLastGoodReading(entry.reading);
  const hasTrend = isNumericRegister(register) && register.readMode !== 'never';
  const label = `${name}, ${description}`;
  const body = (
    <View style={styles.body}>
      <AppText variant="hint" numberOfLines={3}>
        {name}
      </AppText>
      <ReadingValue key={register.id} text={text} unit={unit} color={color} />
      {hasTrend && <Sparkline profile={profile} register={register} color={color} />}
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
  );
  return (
    <View style={styles.card}>
      {hasTrend ? (
        <TouchableRipple
          role="button"
          aria-label={label}
          accessibilityHint="Opens its trend"
          onPress={() =>
            navigation.navigate('Trend', { profileId: profile.id, registerId: register.id })
          }
          style={styles.main}
        >
          {body}
        </TouchableRipple>
      ) : (
        <View accessible aria-label={label} style={styles.main}>
          {body}
        </View>
      )}
      {register.isWritable && (
        <WriteControl
          name={name}
          isOn={isSingleBit(register) && goodReading ? goodReading.value === 1 : null}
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
  main: { flexGrow: 1 },
  body: { flexGrow: 1, gap: 2, paddingHorizontal: 12, paddingVertical: 8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 'auto',
  },
});
