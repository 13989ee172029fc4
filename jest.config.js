const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@bam.tech',
  '@?firebase',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'emoji-regex',
  'linkifyjs',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{app,native,release}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUpJest.js'],
  fakeTimers: { now: Date.parse('2027-03-10T12:00:00Z') },
  transform: {
    '\\.m?js$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

export default {
  testTimeout: 120000,
  projects: [
    appProject,
    {
      ...appProject,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
      testMatch: ['<rootDir>/test/release/**/*.test.js'],
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{adapters,functions,rules,shared}/**/*.test.js'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: ['node_modules/(?!emoji-regex/)'],
    },
  ],
};
