const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'arktype',
  'arkregex',
  '@ark',
  'immer',
  '@legendapp',
  '@exodus',
  'lucide-react-native',
];

const commonOptions = {
  // The sandbox makes each look-up of a global slow, and the audio and spectrum loops call Math for every sample.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dev/dist', '<rootDir>/e2e/device'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }],
      },
    },
    {
      ...commonOptions,
      displayName: 'components',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.mjs$': 'babel-jest' },
    },
  ],
};
