// Date tests rely on one time zone and its clock changes.
process.env.TZ = 'Europe/London';

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/modules'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['<rootDir>/tests/support/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // The first test of a file also loads the route tree, and compiles it when the cache is cold.
  testTimeout: 180_000,
};
