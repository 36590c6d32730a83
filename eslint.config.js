const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const path = require('node:path');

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

const layerOf = (file) => path.relative(path.join(__dirname, 'src'), file).split(path.sep)[0];

/** A relative path stays within its layer. It is resolved, as screens have `hooks` folders too. */
const noRelativeImport = {
  create(context) {
    function check(source) {
      if (!source.value.startsWith('.')) return;
      const layer = layerOf(path.resolve(path.dirname(context.filename), source.value));
      if (LAYERS.includes(layer) && layer !== layerOf(context.filename)) {
        context.report({ node: source, message: `Import another layer by its alias: #/${layer}.` });
      }
    }
    return { 'Literal.source': check, 'CallExpression[callee.name="require"] > Literal': check };
  },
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
    plugins: { layers: { rules: { 'no-relative-import': noRelativeImport } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-mutable-exports': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, adFreeZone] }],
      'layers/no-relative-import': 'error',
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal',
          message: 'A phone refuses bare text, even a space.',
        },
      ],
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
