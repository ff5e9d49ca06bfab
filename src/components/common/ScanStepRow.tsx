import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { colors } from '../../constants/colors';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail: string;
  /** From 0 to 1. */
  progress: number;
}

export function ScanStepRow({ title, detail, progress }: Props): ReactElement {
  const percentText = `${Math.floor(100 * progress)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${title}, ${detail}, ${percentText}`}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Circle
        size={46}
        thickness={3}
        borderWidth={0}
        animated={false}
        progress={progress}
        color={colors.accent}
        unfilledColor={colors.divider}
        showsText
        allowFontScaling={false}
        formatText={() => percentText}
        textStyle={styles.percent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
  percent: { fontSize: 12, fontWeight: '500' },
});
