import { useLayoutEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../constants/layout';
import { IsInDialogContext } from '../../context/IsInDialogContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';

const MAX_WIDTH = 520;

interface Props extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  dismissLabel?: string;
  /** They follow the dismiss button. */
  actions?: ButtonAction[];
  /** What the action will do. It follows children, or stands beside them in landscape. */
  summary?: ReactNode;
}

/**
 * Visible while it is mounted. A portal renders its children outside the navigator and one render
 * late, so they cannot call useNavigation, and a text input must keep its text inside the dialog.
 */
export function AppDialog({
  title,
  onDismiss,
  dismissLabel = 'Cancel',
  actions = [],
  summary,
  children,
}: Props): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const width = useWindowDimensions().width - 2 * Math.max(left, right, layout.gutter);
  const isLandscape = useIsLandscape();
  // A landscape keyboard leaves about 130 dp, so the title goes and the buttons move to the side.
  const isCompact = useIsKeyboardVisible() && isLandscape;
  const hasSummaryColumn = isLandscape && Boolean(summary);
  const maxWidth = isCompact || hasSummaryColumn ? layout.maxContentWidth : MAX_WIDTH;
  const contentStyle = [styles.content, isCompact && styles.compactContent];

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The notification can open another screen, and an action must not start on the hidden one.
  useScreenBlur(onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        // Dialog clears the navigation bar even when the keyboard covers it.
        keyboardVerticalOffset={-bottom}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.fill}>
          <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width, maxWidth }]}>
            <View style={[styles.body, isCompact && styles.row]}>
              <View style={[styles.body, styles.row, isCompact && styles.fill]}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  persistentScrollbar
                  style={styles.fill}
                  contentContainerStyle={contentStyle}
                >
                  {!isCompact && (
                    <AppText variant="heading" role="heading">
                      {title}
                    </AppText>
                  )}
                  <IsInDialogContext value>{children}</IsInDialogContext>
                  {!hasSummaryColumn && summary}
                </ScrollView>
                {hasSummaryColumn && (
                  <ScrollView
                    persistentScrollbar
                    style={styles.fill}
                    contentContainerStyle={contentStyle}
                  >
                    {summary}
                  </ScrollView>
                )}
              </View>
              <View style={isCompact ? styles.sideActions : styles.actions}>
                <AppButton
                  variant="text"
                  color="textSecondary"
                  label={dismissLabel}
                  onPress={onDismiss}
                />
                {actions.map((action) => (
                  <AppButton key={action.label} variant="text" {...action} />
                ))}
              </View>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  dialog: {
    alignSelf: 'center',
    maxHeight: '96%',
    marginVertical: 0,
    marginHorizontal: 0,
    borderRadius: layout.cardRadius,
  },
  body: { marginTop: 0, flexShrink: 1 },
  content: { padding: 20, paddingBottom: 8, gap: 12 },
  compactContent: { paddingTop: 4, paddingBottom: 4, gap: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
  sideActions: { justifyContent: 'center', maxWidth: '30%', paddingRight: 12 },
});
