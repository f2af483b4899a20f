module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.e2e.js'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/e2e/support/startServer.js',
  globalTeardown: '<rootDir>/e2e/support/stopServer.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
