import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { shortenText } from '../../models/text/shortenText';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { StatusLabel, type StatusLabelProps } from './StatusLabel';

/** Android can cut several lines only at their end, which would hide the "(2)" of a copy. */
const MAX_TITLE_LENGTH = 44;

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** false and null elements are skipped. */
  metadata: (StatusLabelProps | false | null)[];
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  /** A control to the right of the title, outside the card's own touch target. */
  trailing?: ReactNode;
  /** The divided row at the bottom. children go above it. */
  actions?: ButtonAction[];
}

export function ListCard({
  icon,
  title,
  metadata,
  accessibilityLabel,
  onPress,
  onLongPress,
  trailing,
  actions,
  children,
}: Props): ReactElement {
  const summary = (
    <View style={styles.summary}>
      <View style={styles.iconCircle}>
        <AppIcon name={icon} />
      </View>
      <View style={styles.text}>
        <AppText variant="title">{shortenText(title, MAX_TITLE_LENGTH)}</AppText>
        <View style={styles.metadata}>
          {metadata.map((item, index) => item && <StatusLabel key={index} {...item} />)}
        </View>
      </View>
    </View>
  );
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        {onPress || onLongPress ? (
          <TouchableRipple
            role="button"
            aria-label={accessibilityLabel}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.main}
          >
            {summary}
          </TouchableRipple>
        ) : (
          <View style={styles.main}>{summary}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
      {actions && (
        <View style={styles.footer}>
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton
                key={action.label}
                variant="text"
                accessibilityLabel={`${action.label} ${title}`}
                {...action}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: layout.cardRadius, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, pointerEvents: 'box-only' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 15,
    paddingLeft: 20,
    paddingRight: 8,
  },
  iconCircle: {
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, gap: 4 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  trailing: { paddingRight: 8 },
  details: { paddingHorizontal: 20, paddingBottom: 15, gap: 8 },
  footer: { marginHorizontal: 12, borderTopWidth: 1, borderTopColor: colors.divider },
  // In landscape, maxWidth keeps the last action from under the AddButton.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: 400,
  },
});
