import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import type { Interpretation } from '../../models/builder/interpretations';
import { AppText } from '../common/AppText';

interface Props {
  interpretations: Interpretation[];
  color: TextColor;
  onSelect: (interpretation: Interpretation) => void;
}

export function InterpretationGrid({ interpretations, color, onSelect }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {interpretations.map((interpretation) => (
        <TouchableRipple
          key={interpretation.formatName}
          role="button"
          aria-label={`${interpretation.formatName}: ${interpretation.text}`}
          onPress={() => onSelect(interpretation)}
          borderless
          style={styles.cell}
        >
          <View>
            <AppText variant="strong" color={color}>
              {interpretation.text}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {interpretation.formatName}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  cell: {
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.surfaceVariant,
  },
});
