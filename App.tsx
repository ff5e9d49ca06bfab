import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DoubleTapGuard } from './src/components/common/DoubleTapGuard';
import { RecoveryScreen } from './src/components/common/RecoveryScreen';
import { colors } from './src/constants/colors';
import { paperTheme } from './src/constants/theme';
import { NoticeProvider } from './src/context/NoticeContext';
import { ProfilesProvider } from './src/context/ProfilesContext';
import { QuickMessagesProvider } from './src/context/QuickMessagesContext';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/createServices';

function AppContent(): ReactElement {
  const { profiles, quickMessages, settings } = useServices().savedData;
  return (
    <SettingsProvider store={settings}>
      <ProfilesProvider store={profiles}>
        <QuickMessagesProvider store={quickMessages}>
          <NoticeProvider>
            <AppNavigator />
          </NoticeProvider>
        </QuickMessagesProvider>
      </ProfilesProvider>
    </SettingsProvider>
  );
}

/**
 * services must outlive App, which mounts again when Android recreates the activity. The entry
 * point provides the safe area insets.
 */
export function App({ services }: { services: Services }): ReactElement {
  const isReady = useStartup(services);
  return (
    <View style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <DoubleTapGuard>
          <PaperProvider theme={paperTheme}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              // Restoring the screen that threw would throw again.
              onError={() => services.retainedScreens.setRouteTree(undefined)}
            >
              {isReady && <AppContent />}
            </ErrorBoundary>
          </PaperProvider>
        </DoubleTapGuard>
      </ServicesContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
