import { format } from 'node:util'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import { read } from '@/database/connection'
import { closeApp } from './closeApp'
import { rawDatabase } from './sqliteEngine'

// The first render compiles the whole app.
jest.setTimeout(240_000)
configure({ asyncUtilTimeout: 20_000 })

const actWarnings: string[] = []
const printError = console.error

console.error = (message, ...details) => {
  if (/\bact\(/.test(String(message))) {
    actWarnings.push(format(message, ...details))
  } else {
    printError(message, ...details)
  }
}

afterEach(async () => {
  await closeApp()
  expect(actWarnings.splice(0)).toEqual([])
})

beforeEach(async () => {
  // The database answers in its own time, as on a phone, and tests wait for what that puts on the screen.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  await AsyncStorage.clear()
  await read(async () => {
    const [tables] = rawDatabase().exec('SELECT name FROM sqlite_master WHERE type = \'table\'')
    tables.values.forEach(([name]) => rawDatabase().exec(`DELETE FROM "${name}"`))
  })
})
