// These packages publish only ES modules, so Babel must transform them.
const ESM_PACKAGES = 'd3-|internmap|@shopify/flash-list|fast-check|pure-rand|react-error-boundary';

function createProject({displayName, platform, testMatch, ignorePatterns = [], ...overrides}) {
  const {transform, transformIgnorePatterns} = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = transform['\\.[jt]sx?$'];
  return {
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...ignorePatterns],
    // A global is slow to look up inside Jest's sandbox, and the rules call Math constantly.
    sandboxInjectedGlobals: ['Math'],
    // On Node 20, passing a fake handle to the real clearImmediate blocks the next immediate, and `act` with it.
    fakeTimers: {doNotFake: ['setImmediate', 'clearImmediate']},
    modulePaths: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/(ios|android)/'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/console.ts'],
    transform: {'\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform},
    transformIgnorePatterns: transformIgnorePatterns.map(pattern => pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`)),
    ...overrides,
  };
}

/** Runs `*.test.tsx` files, which may import React Native, under the preset of `platform`. */
function createPlatformProject(platform) {
  return createProject({
    displayName: platform,
    platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/tests/setup/nativeModules.ts',
      '<rootDir>/tests/setup/timers.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/console.ts', '<rootDir>/tests/setup/appState.ts'],
  });
}

/** Runs files that import no React Native, in plain Node. */
function createNodeProject(displayName, pattern, ignorePatterns) {
  return createProject({displayName, platform: 'ios', testMatch: [`<rootDir>/${pattern}`], ignorePatterns});
}

module.exports = {
  testTimeout: 120_000,
  // Rendering the whole app fills a worker's heap, which slows its later tests and its exit.
  workerIdleMemoryLimit: '1GB',
  workerGracefulExitTimeout: 5000,
  projects: [
    createNodeProject('unit', '**/*.test.ts', ['<rootDir>/tests/(recordings|native)/']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('recordings', 'tests/recordings/**/*.test.ts'),
    createNodeProject('native', 'tests/native/**/*.test.ts'),
  ],
};
