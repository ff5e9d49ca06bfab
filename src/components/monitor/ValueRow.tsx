import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useReading } from '../../hooks/useReading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay, type ValueDisplay } from './readingDisplay';

export interface ReadingProps {
  profile: Profile;
  register: RegisterDef;
  name: string;
  onOpen: (register: RegisterDef) => void;
}

interface ValueRowProps {
  name: string;
  display: ValueDisplay;
  onPress: () => void;
}

/** The value of a row or a table cell. It wraps, and is never cut off. */
export function CompactValue({
  text,
  unit,
  color,
}: Pick<ValueDisplay, 'text' | 'unit' | 'color'>): ReactElement {
  return (
    <AppText color={color} style={[styles.value, color === 'textSecondary' && styles.regular]}>
      {text}
      {unit ? (
        <AppText variant="detail" color="textSecondary" style={styles.regular}>
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}

/** A name and a value on one line, wherever the value comes from. */
export function ValueRow({ name, display, onPress }: ValueRowProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={`${name}, ${display.description}`}
      onPress={onPress}
      style={compactRowStyles.surface}
    >
      <View style={[compactRowStyles.content, styles.content]}>
        <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </AppText>
        {display.notableStatus && <StatusLabel {...display.notableStatus} />}
        <View style={styles.valueBox}>
          <CompactValue {...display} />
        </View>
      </View>
    </TouchableRipple>
  );
}

export const ReadingRow = memo(function ReadingRow({
  profile,
  register,
  name,
  onOpen,
}: ReadingProps): ReactElement {
  const display = getReadingDisplay(register, useReading(profile, register.id));
  return <ValueRow name={name} display={display} onPress={() => onOpen(register)} />;
});

export const compactRowStyles = StyleSheet.create({
  surface: {
    minHeight: layout.compactRowHeight,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    backgroundColor: colors.surface,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.gutter,
  },
});

const styles = StyleSheet.create({
  content: { gap: 8 },
  name: { flex: 1, minWidth: '25%' },
  valueBox: { flexShrink: 1, maxWidth: '62%' },
  value: {
    maxWidth: '100%',
    fontSize: 16,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  regular: { fontWeight: '400' },
});
