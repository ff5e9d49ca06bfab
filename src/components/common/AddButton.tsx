import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { layout } from '../../constants/layout';

/** The round button at the bottom right of a list. label is for a screen reader only. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <FAB icon="plus" accessibilityLabel={label} onPress={() => onPress()} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: layout.gutter, bottom: layout.gutter, borderRadius: 28 },
});
