// Usage: node checkBundle.js EXPORT_DIRECTORY, the output of expo export --source-maps.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const NATIVE_PLATFORM_SOURCE = '/src/platform/native/createNativePlatform.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;
const UNUSED_LOCALE_PATTERN = /\/zod\/v4\/locales\/(?!en\.)/;

const bundleDirectory = path.join(process.argv[2], '_expo/static/js/android');
const sources = fs
  .readdirSync(bundleDirectory)
  .filter((fileName) => fileName.endsWith('.map'))
  .flatMap(
    (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
  );

// This also proves that source paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
assert.ok(sources.includes(NATIVE_PLATFORM_SOURCE), `the bundle lacks ${NATIVE_PLATFORM_SOURCE}`);
assert.deepEqual(
  sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
  [],
);
assert.deepEqual(
  sources.filter((source) => UNUSED_LOCALE_PATTERN.test(source)),
  [],
);
console.log(`The bundle has ${sources.length} sources, none from dev/ or test/.`);
