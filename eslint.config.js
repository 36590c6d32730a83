const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'i18n',
  'theme',
  'application',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

const relativeLayerImport = {
  selector: `ImportDeclaration[source.value=/^(\\.\\..)+(${LAYERS.filter((layer) => !['components', 'hooks'].includes(layer)).join('|')})\\b/]`,
  message: 'Import another layer by its alias, such as #/application.',
};

const adFreeZone = {
  target: './src/screens/childView',
  from: [
    './src/components/layout/Screen.tsx',
    './src/components/layout/AdBanner.tsx',
    './src/services/ads',
  ],
  message: 'Child View never shows an ad.',
};

/** Node and Chromium have these, so no test would notice that a phone does not. */
const HERMES_LACKS = [
  ...['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((member) => ({ ...member, message: 'Hermes lacks this.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/internal-regex': '^#/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, adFreeZone] }],
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-syntax': ['error', relativeLayerImport],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/common/{Text,Icon,Field}.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert'],
          message: 'Use the shared part.',
        },
      ],
    },
  },
  {
    files: ['src/application/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@?react|@?expo|i18next)', message: 'Rules are plain TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
