import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';

/** A rounded group of rows. Each row draws its own divider with rowStyles.divided; the first is clipped. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});

const styles = StyleSheet.create({
  group: { borderRadius: layout.groupRadius, backgroundColor: colors.surface, overflow: 'hidden' },
  rows: { marginTop: -1 },
});
