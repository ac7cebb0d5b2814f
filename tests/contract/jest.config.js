const path = require('node:path');

function createProject(target) {
  return {
    displayName: target,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/tests/contract'],
    testEnvironment: 'node',
    testMatch: ['**/*.test.ts'],
    globals: { contractTarget: target },
  };
}

module.exports = {
  projects: [
    createProject('fake'),
    {
      ...createProject('real'),
      testPathIgnorePatterns: ['fakeServerOptions'],
      globalSetup: '<rootDir>/tests/contract/support/globalSetup.ts',
      globalTeardown: '<rootDir>/tests/contract/support/globalTeardown.ts',
    },
  ],
  maxWorkers: 2,
  testTimeout: 60_000,
};
