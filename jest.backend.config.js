const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'backend',
  testMatch: ['**/*.backend.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globalSetup: '<rootDir>/dev/backend/check-for-supabase.ts',
  testTimeout,
  // There is one local Supabase, and each suite restarts it with settings of its own.
  maxWorkers: 1,
};
