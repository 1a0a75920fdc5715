const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/__tests__/**'];
const SHIPPED = ['index.tsx', 'app/**', 'src/**', 'viewer/**', 'backend/**', 'tools/**'];

const zone = (target, from, except) => ({ target, from, except });
const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);

// Each folder imports only from those after it.
const CORE = ['account', 'output', 'sync', 'store', 'capture', 'rules', 'model', 'formats', 'ports'];
const FEATURES = ['shell', 'viewer', 'settings', 'business', 'recording', 'journal', 'account'];

const oneWay = (folders) => folders.slice(1).map((folder, at) => zone(folder, folders.slice(0, at + 1)));

// Imports run one way: routes → features → components, navigation, providers → design, core.
const LAYERS = [
  zone(['./index.tsx', './app', './src', './viewer', './backend', './tools'], ['./dev', './e2e', './bench']),
  zone(
    [
      './app',
      './viewer/app',
      ...inSrc('components', 'core', 'design', 'features', 'i18n', 'navigation', 'providers'),
    ],
    './src/platform',
  ),
  zone(['./app', './src', './viewer'], './backend'),
  zone('./src', ['./app', './viewer']),
  zone('./src/core', './src', ['./core']),
  zone('./src/design', './src', ['./design']),
  zone('./src/platform', './src/features'),
  ...oneWay(inSrc('features', 'components', 'navigation', 'providers', 'i18n')),
  ...oneWay(FEATURES.map((folder) => `./src/features/${folder}`)),
  ...oneWay(CORE.map((folder) => `./src/core/${folder}`)),
  // Printing and verifying read a JournalSource, whatever stands behind it.
  zone('./src/core/output', inSrc('core/sync', 'core/store')),
  zone(inSrc('features', 'components', 'navigation', 'providers'), './src/core/store'),
  zone('./backend', './src', ['./core/formats/wire', './core/formats/ledger', './core/limits.ts']),
];

const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@/|node:)',
  message: 'The core runs as it is on phones, in browsers and in Node.',
};
const TABLE_IMPORTS = { regex: '^drizzle-orm|/database/schema$', message: 'Only the store touches a table.' };

const RAW_CONTROLS = [
  'Alert',
  'Button',
  'Modal',
  'Pressable',
  'Switch',
  'Text',
  'TextInput',
  'TouchableOpacity',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 320],
    },
  },
  {
    files: SHIPPED.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYERS }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }] },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS, TABLE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        { selector: 'MemberExpression[object.name="tables"]', message: TABLE_IMPORTS.message },
      ],
    },
  },
  {
    files: ['src/core/store/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS] }],
      'no-restricted-syntax': 'off',
    },
  },
  {
    files: ['{app,viewer,src/components,src/features,src/navigation}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: RAW_CONTROLS, message: 'Use the components of @/design.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
        {
          selector: 'CallExpression[callee.name="goBack"]',
          message: 'Call useWhileHere(goBack), so that a late reply closes no other screen.',
        },
        { selector: 'Property[key.name="fontSize"]', message: 'Use a variant of Text.' },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone refuses a string outside a Text.',
        },
      ],
    },
  },
]);
