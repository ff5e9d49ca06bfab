import { use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { IsInDialogContext } from '../../context/IsInDialogContext';
import { cardSurface } from '../common/cardStyles';

/** A rounded group of rows. Each row draws its own divider with rowStyles.divided; the first is clipped. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const isInDialog = use(IsInDialogContext);
  return (
    <View style={[styles.group, isInDialog && styles.flush]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  /** The inside of a row that is one touch target. */
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: 6,
  },
});

const styles = StyleSheet.create({
  group: { ...cardSurface, overflow: 'hidden' },
  // A dialog has the group's colour, so the rows line up with its title instead.
  flush: { marginHorizontal: -layout.rowPadding },
  rows: { marginTop: -1 },
});
