const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];

const nodeProject = {
  testEnvironment: 'node',
  // saxen is an ES module.
  transform: { '\\.tsx?$|/node_modules/saxen/': babelTransform },
  transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
  moduleNameMapper,
};

module.exports = {
  // The first screen test transforms React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      // A global lookup crosses Jest's VM boundary, which dominates drizzle's query building.
      sandboxInjectedGlobals: ['Object', 'Array', 'Math'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/emulator/'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      // Notifee's Jest mock, saxen and the d3 packages are ES modules.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@notifee|d3-|internmap|saxen|'),
      ),
      transform: { '\\.mjs$': babelTransform },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      moduleNameMapper,
    },
    { ...nodeProject, displayName: 'emulator', testMatch: ['<rootDir>/test/emulator/**/*.test.ts'] },
  ],
};
