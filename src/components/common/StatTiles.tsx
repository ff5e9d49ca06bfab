import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string | number;
  color?: TextColor;
}

/** One row of tiles, usually three. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {label}
          </AppText>
          <AppText color={color} style={[styles.text, styles.value]}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: layout.groupRadius,
    backgroundColor: colors.surface,
  },
  text: { textAlign: 'center' },
  value: { fontSize: 18, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
