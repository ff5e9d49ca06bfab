import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export const SEVERITY_APPEARANCES = {
  info: { icon: 'information-outline', color: 'action' },
  success: { icon: 'check-circle-outline', color: 'success' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<string, { icon: IconName; color: TextColor }>;

interface Props {
  severity: keyof typeof SEVERITY_APPEARANCES;
  title?: string;
  message?: string | null;
  actions?: ButtonAction[];
}

/** The buttons overlap the bottom padding of the text above them. */
export function BannerActions({ actions }: { actions: ButtonAction[] }): ReactElement | null {
  return actions.length === 0 ? null : (
    <View style={styles.actions}>
      {actions.map((action) => (
        <AppButton key={action.label} variant="text" {...action} />
      ))}
    </View>
  );
}

/** A message that stays on the screen, with what to do about it. */
export function Banner({ severity, title, message, actions = [] }: Props): ReactElement {
  const { icon, color } = SEVERITY_APPEARANCES[severity];
  return (
    <View aria-live="polite" style={styles.banner}>
      <View style={styles.message}>
        <AppIcon name={icon} color={color} size={20} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="hint" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      <BannerActions actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.surface,
    borderRadius: layout.groupRadius,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  message: { flexDirection: 'row', gap: 10, padding: 12 },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -12,
    paddingHorizontal: 4,
  },
});
