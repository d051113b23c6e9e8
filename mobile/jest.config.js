// Expected clock times are literals, so every run uses one time zone.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@formatjs',
  '@shopify/flash-list',
  'nativewind',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['./test/setUpTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
