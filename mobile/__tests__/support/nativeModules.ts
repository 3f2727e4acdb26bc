import 'react-native-gesture-handler/jestSetup'

// By path, because the package's "exports" hides its build folder.
jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./sqliteEngine'))
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient')
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }))
jest.mock('react-native-udp', () => jest.requireActual('./udpSockets').library)
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }))
