const DEVELOPMENT_DIRECTORIES = ['**/dev/**', '**/test/**', '**/bench/**'];
const NATIVE_WRAPPERS = '**/native/**';

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [...DEVELOPMENT_DIRECTORIES, ...patterns, '!@react-navigation/native'] },
  ],
});

const MISSING_IN_HERMES = 'Hermes does not implement this.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'TextDecoder', 'crypto', 'document', 'localStorage', 'window'].map(name => ({
      name,
      message: MISSING_IN_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'AbortSignal', property: 'timeout' },
      { property: 'toSorted' },
    ].map(restriction => ({ ...restriction, message: MISSING_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest' },
  globals: { performance: 'readonly' },
  ignorePatterns: ['/android/', '/ios/', '/screenshots/', '/test-results/'],
  rules: {
    curly: ['error', 'all'],
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['functions/**', 'dev/**', 'test/**', 'bench/**', '*.cjs', '*.config.js'],
      env: { node: true },
    },
    { files: ['dev/**', 'test/acceptance/**', 'bench/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
    { files: ['index.js', 'functions/**', 'src/native/**'], rules: restrictImports() },
    { files: ['src/**', 'functions/shared/**'], rules: hermesRules },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        ...restrictImports(NATIVE_WRAPPERS),
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/views/**', 'src/navigation/**'],
      rules: restrictImports(NATIVE_WRAPPERS, '**/firebase/**'),
    },
    { files: ['src/redux/**'], rules: restrictImports(NATIVE_WRAPPERS, '**/views/**') },
    {
      files: ['src/firebase/**'],
      rules: restrictImports(NATIVE_WRAPPERS, '**/views/**', '**/redux/**'),
    },
  ],
};
