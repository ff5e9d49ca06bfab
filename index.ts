import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
