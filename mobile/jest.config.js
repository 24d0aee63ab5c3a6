/** These ship as ES modules only. */
const UNTRANSPILED = ['@shopify/flash-list', '@gorhom', 'uuid'].join('|');

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    moduleNameMapper: { '^@/(.*)': '<rootDir>/src/$1', ...preset.moduleNameMapper },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`),
    ),
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/native-modules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/each-test.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/src/testing/start-server.mjs',
  globalTeardown: '<rootDir>/src/testing/stop-server.mjs',
  // The first test of a file also compiles the app.
  testTimeout: 180_000,
};
