// A zone with daylight saving time and a negative offset exposes date errors that UTC hides.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@legendapp/list',
  'standard-navigation',
  'make-plural',
];
const transformIgnorePatterns = [
  `node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/__tests__/{acceptance,pages,services}/**/*.test.js',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
      transformIgnorePatterns,
    },
    {
      // Under jest-expo, axios cannot reach a loopback server.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/__tests__/{data,http,logic,scripts,styles}/**/*.test.js',
      ],
      transform: {'\\.m?js$': 'babel-jest'},
      transformIgnorePatterns,
    },
  ],
};
