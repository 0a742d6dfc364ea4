const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'marked',
  'github-slugger',
  '@jsamr',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/client'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/unit/setup.ts'],
    moduleNameMapper: {
      // Metro follows the package's `react-native` field. The worklets of its `main` build are broken.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@contracts/(.*)$': '<rootDir>/contracts/$1',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(createProject),
};
