import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { BannerActions, SEVERITY_APPEARANCES } from './Banner';

interface Props {
  severity: keyof typeof SEVERITY_APPEARANCES;
  /** Replaces the icon of severity. */
  icon?: IconName;
  title: string;
  /** Stays on the line, so it must be safe to press without reading message. */
  mainAction?: ButtonAction;
  /** message and actions appear after a tap. Without either, a tap runs mainAction. */
  message?: string | null;
  actions?: ButtonAction[];
}

/** A Banner that takes one line until it is tapped. If it cannot expand, title wraps instead. */
export function NoticeLine({
  severity,
  icon = SEVERITY_APPEARANCES[severity].icon,
  title,
  mainAction,
  message,
  actions = [],
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { color } = SEVERITY_APPEARANCES[severity];
  const isExpandable = Boolean(message) || actions.length > 0;
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.line}>
        <TouchableRipple
          role="button"
          aria-label={title}
          aria-expanded={isExpandable ? isExpanded : undefined}
          onPress={() => (isExpandable ? setIsExpanded(!isExpanded) : mainAction?.onPress())}
          style={styles.fill}
        >
          <View style={[styles.line, styles.heading]}>
            <AppIcon name={icon} color={color} size={18} />
            <AppText
              variant="hint"
              color={color}
              numberOfLines={isExpandable && !isExpanded ? 1 : undefined}
              style={styles.title}
            >
              {title}
            </AppText>
            {isExpandable && (
              <AppIcon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                color="textSecondary"
                size={18}
              />
            )}
          </View>
        </TouchableRipple>
        {mainAction && <AppButton variant="text" {...mainAction} style={styles.mainAction} />}
      </View>
      {isExpanded && message ? (
        <AppText variant="hint" color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {isExpanded && <BannerActions actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.background,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  heading: { gap: 6, minHeight: layout.compactRowHeight, paddingLeft: layout.gutter },
  // With this margin, two lines still fit compactRowHeight.
  title: { flexShrink: 1, marginVertical: 2 },
  mainAction: { minHeight: layout.compactRowHeight, maxWidth: '60%', marginRight: 6 },
  message: { paddingHorizontal: layout.gutter, paddingBottom: 12 },
});
