import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Each folder under `parent` is used from outside only through its `doors`. */
const sealedFolders = (parent, doors, users) =>
  readdirSync(new URL(parent, import.meta.url)).map((name) => ({
    target: [`${parent}/!(${name})/**`, ...users],
    from: `${parent}/${name}`,
    except: doors,
    message: `Use ${name} through its ${doors.join(' or ')}.`,
  }));

const IMPORT_ZONES = [
  { target: 'core', from: ['backend', 'mobile-app'] },
  { target: 'backend', from: 'mobile-app' },
  { target: 'mobile-app', from: 'backend' },
  { target: ['core', 'backend', 'mobile-app'], from: ['dev', 'test', 'bench'] },
  { target: 'mobile-app/!(device)/**', from: 'mobile-app/device', message: 'It is handed in.' },
  { target: 'mobile-app/!(app|features)/**', from: ['mobile-app/app', 'mobile-app/features'] },
  ...sealedFolders(
    'backend/src/modules',
    ['index.js'],
    ['backend/src/*.js', 'backend/src/!(modules)/**'],
  ),
  ...sealedFolders('mobile-app/features', ['index.js', 'services/index.js'], ['mobile-app/app/**']),
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((use) => ({ ...use, message: "The phone's JavaScript engine lacks this." }));

export default [
  { ignores: ['build', '**/.expo', 'mobile-app/android', 'mobile-app/ios'] },
  js.configs.recommended,
  ...expo,
  {
    rules: {
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['*.js', '{backend,bench,dev,test}/**'],
    languageOptions: { ecmaVersion: 2024, globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['{core,backend,mobile-app}/**/*.{js,jsx}'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@kissmile/(?!core$)' }] }],
    },
  },
  {
    files: ['{core,mobile-app}/**/*.{js,jsx}'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES], 'no-console': 'error' },
  },
  {
    // Tests use the very copies of the libraries that the app does.
    files: ['test/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { packageDir: ['.', 'mobile-app'] }] },
  },
  {
    files: ['test/{components,device}/**'],
    languageOptions: { globals: globals.jest },
  },
];
