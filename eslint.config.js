const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**'];

const EVERYWHERE = [
  {
    group: ['**/dev/**', '@test/**', '**/test/**'],
    message: 'Stand-ins never ship. An entry point in dev/, or a test, hands them in.',
  },
  {
    regex: '^@expo/vector-icons$',
    message: 'This ships every icon font. Use Icon from @/components/ui.',
  },
  { regex: '^react-native-(reanimated|worklets|gesture-handler)', message: 'Not part of the app.' },
];

const layer = (folder, forbidden, message) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...EVERYWHERE,
          { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
          { regex: forbidden, message },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...EVERYWHERE,
            { regex: '^@/', message: 'The relay deploys without the app.' },
          ],
        },
      ],
    },
  },
  layer('app', '^@/(?!features/)', 'A route only names a feature’s screen.'),
  layer(
    'src/core',
    '^(@/(?!core/)|react|expo|@expo|@react-native|zustand)',
    'core is pure TypeScript. Declare what it needs in core/interfaces.',
  ),
  layer(
    'src/infrastructure',
    '^@/(?!core/|infrastructure/)',
    'infrastructure implements core/interfaces and knows nothing above core.',
  ),
  layer(
    'src/store',
    '^@/(features|components|infrastructure|builds)',
    'A store takes its services as an argument and knows no screen.',
  ),
  layer(
    'src/components',
    '^@/(features|infrastructure|builds)',
    'Shared components know no feature and no real service.',
  ),
  layer(
    'src/components/ui',
    '^@/(features|infrastructure|builds|store|components)',
    'The kit takes everything through props.',
  ),
  layer(
    'src/features',
    '^@/(infrastructure|builds)',
    'Take services from useDevice or useKeeperServices, so that tests can hand in others.',
  ),
  {
    files: ['src/**', 'app/**'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name=/[sS]tyle$/] ObjectExpression',
          message: 'Use the kit, or themedStyles from @/theme.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours live in @/theme.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
          'indexedDB',
          'crypto',
          'Buffer',
        ].map((name) => ({ name, message: 'Phones lack this. Browser code goes in a .web file.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
            (property) => ({ object: 'Intl', property }),
          ),
          ...['formatToParts', 'formatRange', 'toSorted', 'groupBy'].map((property) => ({
            property,
          })),
        ].map((rule) => ({ ...rule, message: 'Hermes, the phones’ engine, lacks this.' })),
      ],
    },
  },
  // Playwright reads a fixture's needs from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  prettier,
]);
