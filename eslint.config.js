const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/__tests__/**'];
const SHIPPED = ['index.tsx', 'app/**', 'src/**', 'viewer/**', 'backend/**', 'tools/**'];

const zone = (target, from, except) => ({ target, from, except });
const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);

// Imports run one way: routes → features → navigation, providers → design, core.
const LAYERS = [
  zone(['./index.tsx', './app', './src', './viewer', './backend', './tools'], ['./dev', './e2e', './bench']),
  zone(
    ['./app', './viewer/app', ...inSrc('core', 'design', 'features', 'navigation', 'providers')],
    './src/platform',
  ),
  zone(['./app', './src', './viewer'], './backend'),
  zone('./src', ['./app', './viewer']),
  zone('./src/core', './src', ['./core']),
  zone('./src/design', './src', ['./design']),
  zone(inSrc('providers', 'navigation', 'platform'), './src/features'),
  zone('./backend', './src', ['./core/wire', './core/ledger', './core/limits.ts']),
];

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
    settings: { 'import/resolver': { typescript: true } },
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
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@/|node:)',
              message: 'The core runs as it is on phones, in browsers and in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,viewer,src/features,src/navigation}/**/*.{ts,tsx}'],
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
