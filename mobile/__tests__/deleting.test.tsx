import { keptScenes } from './capture/device'
import { addDrivenCar, addRun, openApp, press } from './drive/support'
import { screen } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { openDatabaseAsync } from 'expo-sqlite'
import * as StorageService from '@/services/StorageService'
import { firstColumn } from './support/dumps'
import { rawDatabase, rowCount } from './support/sqliteEngine'

const CHUNKS = 600

const fileBytes = () => firstColumn('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size')[0]

/** A car with ten minutes of driving and a photo. */
const addHeavyCar = async (name: string) => {
  const carId = await addDrivenCar({ name })
  const runId = await addRun(carId)
  rawDatabase().exec(`
    WITH RECURSIVE later(position) AS (SELECT 100 UNION SELECT position + 1 FROM later LIMIT ${CHUNKS})
    INSERT INTO sampleChunks (runId, position, samples) SELECT '${runId}', position, hex(randomblob(4000)) FROM later;
    INSERT INTO photos (id, carId, pageType, localUri) VALUES ('${name}', '${carId}', 'stats', '${name}.jpg')`)
  const photo = new File(Paths.document, 'photos', `${name}.jpg`)
  photo.create({ intermediates: true })
  photo.write(name)
  return { carId, runId }
}

/** Rolls back any transaction that deletes more sample rows than this, as a disk without room for its journal does. */
const leaveRoomFor = async (rows: number) => {
  const sqlite = await openDatabaseAsync('garage.db')
  const exec = sqlite.execAsync
  rawDatabase().exec(`
    CREATE TEMP TABLE journal (row);
    CREATE TEMP TRIGGER nearlyFull BEFORE DELETE ON sampleChunks BEGIN
      SELECT RAISE(ROLLBACK, 'database or disk is full') WHERE (SELECT count(*) FROM journal) >= ${rows};
      INSERT INTO journal VALUES (1);
    END`)
  jest.spyOn(Object.getPrototypeOf(sqlite), 'execAsync').mockImplementation(function (sql) {
    return exec.call(this, sql === 'BEGIN' ? 'DELETE FROM journal; BEGIN' : sql)
  })
}

afterEach(async () => {
  jest.spyOn(Object.getPrototypeOf(await openDatabaseAsync('garage.db')), 'execAsync').mockRestore()
  rawDatabase().exec('DROP TRIGGER IF EXISTS nearlyFull; DROP TABLE IF EXISTS journal')
})

test('a car is deleted on a nearly full disk, tells its progress, and gives back its space and no more', async () => {
  await addHeavyCar('Kept')
  const [bytesBefore, chunksBefore] = [fileBytes(), rowCount('sampleChunks')]
  const { carId } = await addHeavyCar('Deleted')
  expect(fileBytes()).toBeGreaterThan(bytesBefore * 1.8)
  await leaveRoomFor(5)
  const progress = []
  await StorageService.removeCar(carId, (share) => progress.push(share))

  expect(['cars', 'runs', 'sampleChunks'].map(rowCount)).toEqual([1, 1, chunksBefore])
  expect(keptScenes()).toEqual(['Kept'])
  expect(fileBytes()).toBeLessThan(bytesBefore * 1.05)
  expect(progress.length).toBeGreaterThan(CHUNKS / 5)
  expect(progress).toEqual(progress.toSorted((a, b) => a - b))
  expect(progress.at(-1)).toBe(1)
})

test('a long run is deleted on a nearly full disk', async () => {
  const { runId } = await addHeavyCar('Kept')
  await leaveRoomFor(5)
  await StorageService.remove({ kind: 'run', id: runId })

  expect(['cars', 'runs', 'sampleChunks'].map(rowCount)).toEqual([1, 0, 0])
})

test('a file from a release that never shrank it gives its space back too', async () => {
  rawDatabase().exec('PRAGMA auto_vacuum = NONE; VACUUM')
  await addHeavyCar('Deleted')
  const bytesBefore = fileBytes()
  await StorageService.removeEverything()

  expect(fileBytes()).toBeLessThan(bytesBefore / 10)
})

test('Delete all data shows a progress bar that cannot be cancelled, until all is gone', async () => {
  await addHeavyCar('Deleted')
  await openApp()
  await press('Settings')
  await press('Delete all data')
  await press('Delete all')
  expect(screen.getByRole('progressbar', { name: 'Deleting' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull()

  await screen.findByText('All data deleted')
  expect(screen.queryByRole('progressbar')).toBeNull()
  expect(keptScenes()).toEqual([])
})

test('with no room at all, deleting says that storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await addHeavyCar('Kept')
  await leaveRoomFor(0)
  await openApp()
  await press('Settings')
  await press('Delete all data')
  await press('Delete all')

  expect(await screen.findByText(/could not be deleted\. The phone's storage is full/)).toBeOnTheScreen()
})
