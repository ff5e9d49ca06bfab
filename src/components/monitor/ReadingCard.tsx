import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useReading } from '../../hooks/useReading';
import { getLastGoodReading } from '../../models/monitor/reading';
import type { RegisterDef } from '../../models/schema/register';
import { hasTrend } from '../../models/trend/trend';
import { getRawValue } from '../../models/values/registerValue';
import { isSingleBit } from '../../models/values/writeInput';
import { AppText } from '../common/AppText';
import { cardSurface } from '../common/cardStyles';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay } from './readingDisplay';
import { ReadingValue } from './ReadingValue';
import { Sparkline } from './Sparkline';
import type { ReadingProps } from './ValueRow';
import { WriteControl } from './WriteControl';

interface Props extends ReadingProps {
  onWrite?: (register: RegisterDef) => void;
}

export const ReadingCard = memo(function ReadingCard({
  profile,
  register,
  name,
  onOpen,
  onWrite,
}: Props): ReactElement {
  const entry = useReading(profile, register.id);
  const { text, unit, time, color, status, cause, description } = getReadingDisplay(
    register,
    entry,
  );
  const goodReading = getLastGoodReading(entry.reading);
  return (
    <View style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={`${name}, ${description}`}
        onPress={() => onOpen(register)}
        style={styles.main}
      >
        <View style={styles.body}>
          <AppText variant="hint" numberOfLines={3}>
            {name}
          </AppText>
          <ReadingValue key={register.id} text={text} unit={unit} color={color} />
          {hasTrend(register) && <Sparkline profile={profile} register={register} color={color} />}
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
      </TouchableRipple>
      {register.isWritable && onWrite && (
        <WriteControl
          name={name}
          isOn={
            isSingleBit(register) && goodReading
              ? Boolean(getRawValue(register, goodReading.raw))
              : null
          }
          onPress={() => onWrite(register)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexGrow: 1,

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
