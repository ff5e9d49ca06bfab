import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { AppText } from '../common/AppText';

/** A value loses this many characters with its sign or its trailing zeros, as from -12.25 to 12. */
const LENGTH_HYSTERESIS = 4;

interface Props {
  text: string;
  unit: string;
  /** textSecondary, the colour of a value that is not live, also has a lighter weight. */
  color: TextColor;
  /** The card is as wide as the screen. */
  isWide?: boolean;
}

/** Returns the largest size that fits the narrowest card. At the smaller sizes, unit can take a second line. */
function selectSizeStyle(characterCount: number, unit: string, isWide: boolean): TextStyle | null {
  if (isWide) {
    return characterCount <= 10 ? styles.large : styles.medium;
  }
  if (characterCount + unit.length / 2 <= 7) {
    return null;
  }
  return characterCount <= 11 ? styles.medium : styles.small;
}

/** A value in full: a long one gets smaller type and then wraps, but is never cut off. */
export function ReadingValue({ text, unit, color, isWide = false }: Props): ReactElement {
  const [reservedLength, setReservedLength] = useState(text.length);
  if (text.length > reservedLength || text.length < reservedLength - LENGTH_HYSTERESIS) {
    setReservedLength(text.length);
  }
  return (
    <View style={styles.box}>
      <AppText
        variant="value"
        color={color}
        style={[
          selectSizeStyle(reservedLength, unit, isWide),
          color === 'textSecondary' && styles.dimmed,
        ]}
      >
        {text}
      </AppText>
      {unit ? (
        <AppText variant="hint" color="textSecondary">
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: 4,
    minHeight: 46,
  },
  large: { fontSize: 46, lineHeight: 56 },
  medium: { fontSize: 21, lineHeight: 26, maxWidth: '100%' },
  small: { fontSize: 14, maxWidth: '100%' },
  dimmed: { fontWeight: '400' },
});
