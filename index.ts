import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

registerRootComponent(() => createElement(App, { services }));
