const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOL_FILES = [
  '__tests__/**',
  'dev/**',
  'e2e/**',
  'scripts/**',
  '*.config.js',
  '.prettierrc.js',
];

// Each layer may import only from the layers after it.
const LAYERS = ['pages', 'components', 'data', 'styles', 'logic'];
const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: ['services', ...LAYERS.slice(0, index)].map((name) => `./${name}`),
}));

const PHONE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'axios',
  'expo-*',
  'react-native-localize',
  'react-native-track-player',
  'react-native-webview',
];

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
].map((restriction) => ({...restriction, message: 'Hermes lacks it.'}));

function restrictImports(patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', '.expo/']},
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    ignores: TOOL_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {target: '.', from: ['./dev', './e2e', './scripts', './__tests__']},
          ],
        },
      ],
    },
  },
  {
    files: ['{pages,components,data,styles}/**', 'App*.js'],
    rules: restrictImports(PHONE_ONLY_PACKAGES),
  },
  {
    files: ['logic/**'],
    rules: restrictImports([...PHONE_ONLY_PACKAGES, 'react', 'react-native']),
  },
  {
    files: TOOL_FILES,
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {files: ['__tests__/**', 'e2e/**'], languageOptions: {globals: globals.jest}},
];
