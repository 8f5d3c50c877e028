const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    globalSetup: '<rootDir>/test/support/start-server.mjs',
    globalTeardown: '<rootDir>/test/support/stop-server.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.js'],
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace(
        '(?!(',
        '(?!(@rnmapbox|@gorhom|lucide-|supercluster|kdbush|d3-|@sentry|',
      ),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
