import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { filterBrowserClicks, mapEscapeToBack } from './browserInput';
import { createDevPlatform } from './createDevPlatform';
import { createPanelSections } from './panelControls';
import { SimulatorPanel } from './SimulatorPanel';

const platform = createDevPlatform();
const services = createServices(platform);
const panelSections = createPanelSections(platform, services.savedData.profiles);
if (Platform.OS === 'web') {
  filterBrowserClicks(services.doubleTapFilter);
  mapEscapeToBack();
}

/** The simulator panel clears the navigation bar, so the app has no bottom inset. */
function AppAbovePanel(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View style={styles.app}>
        <App services={services} />
      </View>
    </SafeAreaInsetsContext>
  );
}

export function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <AppAbovePanel />
      <SimulatorPanel sections={panelSections} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
