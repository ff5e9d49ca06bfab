import { format, TextDecoder } from 'node:util';

import { NativeModules } from 'react-native';

// These libraries read their native modules once, at import; the fixtures in test/native fill them in.
NativeModules.BlePlx = {};
NativeModules.RNBackgroundActions = { addListener() {}, removeListeners() {} };

// Where Node's Buffer exists, @exodus/bytes expects Node's TextDecoder, not the one that jest-expo
// installs. The phone has no Buffer, so there the library uses its own decoders.
Object.assign(globalThis, { TextDecoder });

// The test renderer has no layout; with zero-height rows FlashList would render every item.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 40 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const warnings: string[] = [];
console.warn = console.error = (...details) => warnings.push(format(...details));

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
