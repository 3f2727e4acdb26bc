const { transform } = require('jest-expo/jest-preset')

// Published as ES modules or with JSX, so Babel has to see them.
const UNCOMPILED = [
  'react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@shopify/flash-list',
  'nanoid', 'p-limit', 'yocto-queue', 'd3-', 'internmap',
]

module.exports = {
  displayName: 'mobile',
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['./__tests__/support/nativeModules.ts'],
  setupFilesAfterEnv: ['./__tests__/support/freshInstall.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The browser build that Jest would pick resolves requests without sending them.
    '^axios$': require.resolve('axios'),
    // The compiled copy trips a false worklet error.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}
