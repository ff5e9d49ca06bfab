import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
