const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@exodus/bytes',
  'nanoevents',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo/android',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/interop/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // With a cold cache, the first render of a test includes the Babel transforms.
  testTimeout: 120_000,
  // V8 collects the context of a finished test file late, so a worker's heap grows with each file.
  // A worker that has grown to several GB cannot exit within the 500 ms that Jest allows.
  workerIdleMemoryLimit: '1GB',
};
