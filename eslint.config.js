const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'coverage/',
    'playwright-report/',
    'server/',
    'services/apiTypes.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/jsx-key': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      // React Native renders text without an HTML parser.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    name: 'production code',
    ignores: ['dev/**', 'e2e/**', 'scripts/**', 'tests/**', '*.config.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\..*/dev(/|$)',
              message: 'Production code must not import from dev/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['dev/start.js', 'e2e/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**'],
    rules: {
      // Naming a fixture as a parameter is what sets it up.
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^(guest|shopper)$', ignoreRestSiblings: true },
      ],
      // Playwright names its fixture callback `use`, which is not a React hook.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
