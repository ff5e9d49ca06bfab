import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';

const BIT_INDICES = Array.from({ length: 16 }, (_, index) => 15 - index);

/** The 16 bits of a register, each over its number, most significant first. */
export function RegisterBits({ word }: { word: number }): ReactElement {
  const setIndices = BIT_INDICES.filter((index) => (word >>> index) & 1);
  return (
    <View
      accessible
      aria-label={`Bits set: ${setIndices.join(', ') || 'none'}`}
      style={styles.grid}
    >
      {BIT_INDICES.map((index) => {
        const isSet = setIndices.includes(index);
        return (
          <View key={index} style={[styles.bit, isSet && styles.setBit]}>
            <AppText variant="strong" color={isSet ? 'accent' : 'textSecondary'}>
              {Number(isSet)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {index}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  bit: {
    width: '12%',
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: colors.background,
  },
  setBit: { backgroundColor: colors.accentContainer },
});
