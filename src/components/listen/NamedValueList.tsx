import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import type { NamedValue } from '../../models/listen/observedValues';
import { AppText } from '../common/AppText';

export function NamedValueList({
  values,
  color,
}: {
  values: NamedValue[];
  color: TextColor;
}): ReactElement {
  return (
    <>
      {values.map(({ name, text }, index) => (
        <View key={index} style={styles.row}>
          <AppText variant="hint" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="strong" color={color} style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  name: { flex: 1 },
  value: { maxWidth: '60%', fontVariant: ['tabular-nums'], textAlign: 'right' },
});
