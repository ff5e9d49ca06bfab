import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ConnectionStatusBar } from '../connection/ConnectionStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';

/** The frame of every screen: header, connection status, and children clear of the system bars and the keyboard. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // In landscape the keyboard leaves room only for the focused field and the main button.
  const isLandscape = useIsLandscape();
  const isCompact = useIsKeyboardVisible() && isLandscape;
  const isHeaderHidden = isCompact && typeof headerProps.search?.query !== 'string';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, !hasTabBar && { marginBottom: bottom }]}
    >
      {isHeaderHidden && <View style={{ height: top }} />}
      {/* The bars stay mounted while hidden, because the keyboard can belong to a dialog of theirs. */}
      <View style={isHeaderHidden && styles.hidden}>
        <ScreenHeader {...headerProps} />
      </View>
      <View style={isCompact && styles.hidden}>
        <ConnectionStatusBar />
        <StorageBanner />
      </View>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
