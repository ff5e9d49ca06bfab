import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';

/** The shape and colour of every card and group. */
export const cardSurface = { borderRadius: layout.groupRadius, backgroundColor: colors.surface };

export const cardStyles = StyleSheet.create({
  /** The inside of a card that holds lines of text. */
  content: { gap: 4, paddingHorizontal: layout.rowPadding, paddingVertical: 10 },
  /** A line with text at both ends. */
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  /** The rounder card of a step or an event. */
  step: { ...cardSurface, borderRadius: 22 },
  stepContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: layout.gutter,
    paddingVertical: 8,
  },
  /** The text that a chart card shows in place of its chart. */
  message: { marginVertical: 'auto', padding: 24, textAlign: 'center' },
});
