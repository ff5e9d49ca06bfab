const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['src/**', 'App.tsx', 'index.ts'];
const REACT_DIRECTORIES = 'components|constants|context|hooks|navigation|reducers|screens';

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on the phone.' };
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\..*/native(/|$)|^\\./native(/|$)',
  message: 'Only entry points import platform/native.',
};
const REACT_IMPORTS = {
  regex: '^(react$|react-native(?!-uuid$)|@react-|@?expo)',
  message: 'This layer must not import React or a native package.',
};

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${directories})(/|$)`,
    message:
      'Imports point one way: React directories, services, platform, devices, import, models, modbus.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
            { name: 'date-fns', message: 'Import one function by its path, as date-fns/format.' },
            { name: 'react-native', importNames: ['Alert'], message: 'Use a Paper dialog.' },
            {
              name: 'react',
              importNames: ['useSyncExternalStore'],
              message: 'Use useStore or useSnapshot, which render nothing on a hidden screen.',
            },
            {
              name: 'react',
              importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
              message:
                'FlashList crashes after a render that React discards. Use useNextFrameValue.',
            },
          ],
          patterns: [DEVELOPMENT_IMPORTS, NODE_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

function restrictLayer(directory, upperDirectories) {
  return restrictImports(
    [`src/${directory}/**`],
    [forbidDirectories(upperDirectories), REACT_IMPORTS, NATIVE_ADAPTER_IMPORTS],
  );
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const CLOCK_MESSAGE = 'Use the Clock interface.';

module.exports = defineConfig([
  globalIgnores(['android', 'dist', 'coverage', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'src/platform/systemClock.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs to the entry point in dev/.' },
        ...['Buffer', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['setTimeout', 'setInterval', 'performance'].map((name) => ({
          name,
          message: CLOCK_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: CLOCK_MESSAGE },
        { object: 'Platform', property: 'OS', message: 'The app is Android only.' },
        ...['toSorted', 'groupBy', 'toHex', 'toBase64', 'withResolvers', 'throwIfAborted'].map(
          (property) => ({ property, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['src/**', 'App.tsx'], [NATIVE_ADAPTER_IMPORTS]),
  restrictLayer('services', REACT_DIRECTORIES),
  restrictLayer('platform', `${REACT_DIRECTORIES}|services`),
  restrictLayer('devices', `${REACT_DIRECTORIES}|services|platform`),
  restrictLayer('import', `${REACT_DIRECTORIES}|services|platform|devices`),
  restrictLayer('models', `${REACT_DIRECTORIES}|services|platform|devices|import`),
  restrictLayer('modbus', `${REACT_DIRECTORIES}|services|platform|devices|import|models`),
  restrictImports(['src/platform/native/**'], [forbidDirectories(`${REACT_DIRECTORIES}|services`)]),
]);
