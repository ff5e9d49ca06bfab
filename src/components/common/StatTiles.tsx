import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { cardSurface } from './cardStyles';
import { OptionalButton } from './OptionalButton';

export interface Stat {
  label: string;
  value: string | number;
  color?: TextColor;
  /** Makes the tile a button with a chevron. */
  onPress?: () => void;
}

/** A tile of three on the narrowest phone fits this many characters at the full size. */
const FULL_SIZE_CHARACTER_COUNT = 8;
const FULL_FONT_SIZE = 18;
const MIN_FONT_SIZE = 12;

/** Returns one size for the row, at which its longest value stays on one line if it can. */
function selectFontSize(stats: Stat[], fontScale: number): number {
  const characterCount = Math.max(...stats.map(({ value }) => String(value).length));
  const maxFontSize = Math.floor((FULL_FONT_SIZE * FULL_SIZE_CHARACTER_COUNT) / characterCount);
  return Math.min(FULL_FONT_SIZE, Math.max(MIN_FONT_SIZE, maxFontSize) / fontScale);
}

function StatTile({
  label,
  value,
  color,
  onPress,
  fontSize,
  isCompact,
}: Stat & { fontSize: number; isCompact: boolean }): ReactElement {
  return (
    <OptionalButton
      isRounded
      label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText color={color} style={[styles.text, styles.value, { fontSize }]}>
        {value}
      </AppText>
      {onPress && (
        <View style={[styles.chevron, isCompact && styles.compactChevron]}>
          <AppIcon name="chevron-right" size={18} color="textSecondary" />
        </View>
      )}
    </OptionalButton>
  );
}

/** One row of tiles, usually three. */
export function StatTiles({
  stats,
  isCompact = false,
}: {
  stats: Stat[];
  isCompact?: boolean;
}): ReactElement {
  const fontSize = selectFontSize(stats, useWindowDimensions().fontScale);
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatTile key={stat.label} {...stat} fontSize={fontSize} isCompact={isCompact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    ...cardSurface,
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: 4,
  },
  compactTile: { minHeight: layout.compactRowHeight, gap: 0, paddingVertical: 2 },
  chevron: { position: 'absolute', top: 11, right: 4 },
  compactChevron: { top: 2, right: 2 },
  text: { textAlign: 'center' },
  value: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
