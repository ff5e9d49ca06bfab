import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';

const DURATION_MS = 10_000;

interface Props {
  text: string;
  onUndo: () => void;
  onTimeout: () => void;
}

/** Overlays the bottom of its parent. Paper's Snackbar calls the same onDismiss for its action and its timeout. */
export function UndoBar({ text, onUndo, onTimeout }: Props): ReactElement {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => clock.setTimer(() => handleTimeout(), DURATION_MS), [clock]);
  return (
    <View aria-live="polite" style={styles.bar}>
      <AppText variant="hint" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <AppButton variant="text" icon="undo" label="Undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.gutter,
    paddingRight: 4,
    borderRadius: layout.groupRadius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
});
