import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  /** Values by label. A null value has no line. */
  properties: Record<string, string | number | null>;
}

/** Read-only lines, each with a label on the left and its value on the right. */
export function PropertyList({ properties }: Props): ReactElement {
  const entries = Object.entries(properties).filter(([, value]) => value !== null);
  return (
    <View>
      {entries.map(([label, value]) => (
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
