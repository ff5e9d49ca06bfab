const { transformIgnorePatterns } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/interop'],
  testEnvironment: 'node',
  transformIgnorePatterns,
  testTimeout: 60_000,
};
