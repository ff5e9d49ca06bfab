import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ConnectionStatusBar } from '../connection/ConnectionStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';

/** The frame of every screen: header, connection status, and children clear of the system bars and the keyboard. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenHeader {...headerProps} />
      <ConnectionStatusBar />
      <StorageBanner />
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
