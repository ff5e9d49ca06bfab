import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { IsInDialogContext } from '../../context/IsInDialogContext';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  dismissLabel?: string;
  /** They follow the dismiss button. */
  actions?: ButtonAction[];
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
  children,
}: Props): ReactElement {
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.area}>
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <IsInDialogContext value>{children}</IsInDialogContext>
            </ScrollView>
            <View style={styles.actions}>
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
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 520,
    maxHeight: '94%',
    marginVertical: 0,
    marginHorizontal: 0,
    borderRadius: layout.cardRadius,
  },
  scroll: { marginTop: 0, flexGrow: 0 },
  content: { padding: 20, paddingBottom: 8, gap: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
});
