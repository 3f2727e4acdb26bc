// Damages each stored JSON column in turn, in a garage that has one of everything.
import './capture/device'
import { addDrivenCar, openApp, press } from './drive/support'
import fs from 'node:fs'
import path from 'node:path'
import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native'
import { getTableColumns, getTableName, is, Table } from 'drizzle-orm'
import { DamagedError } from '@/database/errors'
import { billing } from '@/services/BillingService'
import * as ChallengeService from '@/services/ChallengeService'
import * as DraftService from '@/services/DraftService'
import * as DynoRoomService from '@/services/DynoRoomService'
import * as FeelService from '@/services/FeelService'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as RunService from '@/services/RunService'
import * as StorageService from '@/services/StorageService'
import * as VerdictService from '@/services/VerdictService'
import * as VersionService from '@/services/VersionService'
import { firstColumn, restoreDump, upgrade } from './support/dumps'
import { rawDatabase, rowCount } from './support/sqliteEngine'

const CAR = '2002 Nissan Silvia Spec-R'

/** As SQL, of a column that is called `@`. */
const DAMAGES = {
  cut: 'coalesce(substr(@, 1, length(@) - 4), \'{"cut\')',
  'another object': '\'{"odd":1}\'',
  'another list': '\'[7]\'',
}

const TABLES_DIR = path.join(__dirname, '../database/tables')

const CURRENT_JSON = Object.fromEntries(
  fs.readdirSync(TABLES_DIR)
    .flatMap((file) => Object.values(jest.requireActual(path.join(TABLES_DIR, file))))
    .filter((value) => is(value, Table))
    .map((table) => [
      getTableName(table),
      Object.values(getTableColumns(table))
        .filter(({ dataType }) => dataType === 'json' || dataType === 'custom')
        .map(({ name }) => name),
    ]),
)

const FORMAT_1_JSON = {
  setups: ['values', 'knobs', 'units', 'ranges', 'state'],
  plans: ['wanted', 'base', 'changes', 'notes', 'setPages'],
  partRecs: ['pages'],
  drafts: ['entries', 'choice'],
  shots: ['readout'],
  runs: ['drivenCar', 'course', 'verdict', 'summary'],
  sampleChunks: ['samples'],
  dynoCurves: ['engineFacts', 'dyno'],
  challenges: ['terms', 'bestGearing', 'savedGearing'],
}

/** What damage in a table may cost. In any other table it must mend itself, or be done without. */
const AT_STAKE = { setups: ['version'], plans: ['plan'], drafts: ['capture'], runs: ['run'] }

const damage = (table: string, column: string, value = DAMAGES.cut) => {
  rawDatabase().exec(`
    UPDATE "${table}" SET "${column}" = ${value.replaceAll('@', `"${column}"`)}
    WHERE rowid = (SELECT min(rowid) FROM "${table}")`)
  expect(rawDatabase().getRowsModified()).toBe(1)
}

/** What each screen loads. */
const screenLoads = () => {
  const [[carId, date]] = rawDatabase().exec('SELECT carId, date FROM challenges')[0].values
  return [
    VerdictService.finishInterrupted,
    () => DraftService.loadDraft(undefined),
    () => PlanService.load(carId),
    () => RunService.review(carId, 20),
    ...firstColumn('SELECT id FROM runs').map((id) => () => RunService.load(id)),
    () => VersionService.list(carId),
    ...firstColumn('SELECT id FROM setups').map((id) => () => VersionService.load(carId, id)),
    () => FeelService.list(carId),
    () => DynoRoomService.open(carId),
    () => ChallengeService.open({ carId, date }),
  ]
}

/** Every screen must load, at once or after deleting the one thing that it names. */
const expectOnlyItselfLost = async (table: string) => {
  expect(await GarageService.listEntries()).toHaveLength(1)
  await DraftService.listUnfinished()
  expect(rowCount('photos')).toBe(10)
  for (const load of screenLoads()) {
    await load().catch(async (error) => {
      if (!(error instanceof DamagedError)) {
        throw error
      }
      expect(AT_STAKE[table] ?? []).toContain(error.thing.kind)
      await StorageService.remove(error.thing)
      await load()
    })
  }

  // The photos are the first version's, and go only if the player deletes that.
  const [isDeleted] = firstColumn('SELECT isDeleted FROM setups ORDER BY rowid')
  expect(['cars', 'photos'].map(rowCount)).toEqual([1, isDeleted ? 0 : 10])
  if (table !== 'runs') {
    expect(firstColumn('SELECT status FROM runs')).toEqual(['saved'])
  }
  if (table !== 'drafts') {
    expect(rowCount('shots')).toBe(1)
  }
}

const listed = (columns: Record<string, string[]>) =>
  Object.entries(columns).flatMap(([table, names]) => names.map((column) => [table, column]))

const restoreUpgraded = async () => {
  restoreDump(1)
  await upgrade()
  rawDatabase().exec('INSERT INTO feelFixes SELECT id, \'[]\' FROM cars')
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

describe.each(Object.entries(DAMAGES))('as %s', (_, value) => {
  test.each(listed(CURRENT_JSON))('%s.%s costs only its own row', async (table, column) => {
    await restoreUpgraded()
    damage(table, column, value)
    await expectOnlyItselfLost(table)
  })

  test.each(listed(FORMAT_1_JSON))('%s.%s of format 1 costs only its own row', async (table, column) => {
    restoreDump(1)
    damage(table, column, value)
    await upgrade()
    await expectOnlyItselfLost(table)
  })
})

describe('on screen', () => {
  const openDamaged = async (table: string, column: string, value?: string) => {
    await restoreUpgraded()
    await billing.purchaseUnlock()
    damage(table, column, value)
    await openApp()
  }

  test('a damaged capture is deleted from Capture, which then opens', async () => {
    await openDamaged('drafts', 'edits')
    await press('Capture')
    await screen.findByText('Your unfinished capture is damaged')
    await press('Delete this capture')
    await press('Delete')

    expect(await screen.findByLabelText('Pick from photos')).toBeOnTheScreen()
  })

  test('a damaged plan starts again with no slider known, and the car keeps its run', async () => {
    await openDamaged('plans', 'game')
    await press(CAR)
    await press('Start the plan again')
    await press('Start again')
    await press(/: Review$/, 'tab')

    expect(await screen.findByLabelText('Open verdict')).toBeOnTheScreen()
    expect((await GarageService.loadCar(firstColumn('SELECT id FROM cars')[0])).setup.state.values).toEqual({})
  })

  test('a damaged run is listed, and is deleted from its verdict', async () => {
    await openDamaged('runs', 'verdict')
    await press(CAR)
    await press(/: Review$/, 'tab')
    await press(/11\.72 s/)
    await press('Delete this run')
    await press('Delete')

    await screen.findByText(/^No runs/)
    expect(rowCount('runs')).toBe(0)
  })

  test('a damaged version is deleted from the list, and the others stay, as does the run on it', async () => {
    await restoreUpgraded()
    rawDatabase().exec('UPDATE runs SET setupId = (SELECT id FROM setups WHERE version = 1)')
    damage('setups', 'state')
    await billing.purchaseUnlock()
    await openApp()
    await press(CAR)
    await press('Setup versions')
    await press('Delete this version')
    await press('Delete')
    await waitForElementToBeRemoved(() => screen.queryByLabelText('Deleting'))
    await screen.findByRole('button', { name: 'Version 2' })
    await waitFor(() => expect(screen.queryByText(/Version 1/)).toBeNull())

    await press('Back')
    await press(/: Review$/, 'tab')
    await press('Open verdict')
    await screen.findByText(/driven on is damaged/)
    expect(screen.getByRole('heading', { name: 'Splits' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
  })

  test('a screen that throws while it draws can be left, or its subject deleted', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const carId = await addDrivenCar()
    const whole = await PlanService.load(carId)
    const load = jest.spyOn(PlanService, 'load').mockResolvedValue({ ...whole, view: null })
    await openApp()
    await press(whole.car.gameCarName)
    await screen.findByText('This could not be shown')
    expect(screen.getByLabelText('Start the plan again')).toBeOnTheScreen()
    expect(screen.getByLabelText('Back')).toBeOnTheScreen()

    load.mockRestore()
    await press('Try again')
    await screen.findByLabelText('Next')
    jest.mocked(console.error).mockRestore()
  })
})
