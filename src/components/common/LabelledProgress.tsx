import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { colors } from '../../constants/colors';
import { AppText } from './AppText';

/** progress runs from 0 to 1. */
export function LabelledProgress({
  progress,
  label,
}: {
  progress: number;
  label: string;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={4}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.divider}
      />
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
