import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createDevPlatform } from './createDevPlatform';
import { filterBrowserClicks } from './filterBrowserClicks';
import { createPanelSections } from './panelControls';
import { SimulatorPanel } from './SimulatorPanel';

const platform = createDevPlatform();
const services = createServices(platform);
const panelSections = createPanelSections(platform, platform.lifecycle);
if (Platform.OS === 'web') {
  filterBrowserClicks(services.doubleTapFilter);
}

export function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App services={services} />
      </View>
      <SimulatorPanel sections={panelSections} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
