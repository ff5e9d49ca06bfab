import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppText } from './AppText';

interface Props {
  actions: AppButtonProps[];
  /** Says why the main button is disabled. */
  hint?: string | null;
}

/** A screen's main buttons, below its scrolling content and above the keyboard. */
export function DockedActions({ actions, hint }: Props): ReactElement {
  return (
    <View style={styles.dock}>
      {hint ? (
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        {actions.map((action, index) => (
          <AppButton key={index} {...action} style={styles.button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: layout.gutter,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  hint: { textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    width: '100%',
    maxWidth: layout.maxContentWidth - 2 * layout.gutter,
  },
  button: { flexGrow: 1 },
});
