import { slidersOn } from '@ctc/contract'
import { hasOldFigures, isSameBuild } from '@ctc/tuning'
import * as ChallengeService from '@/services/ChallengeService'
import * as FeelService from '@/services/FeelService'
import * as HistoryService from '@/services/HistoryService'
import * as PlanService from '@/services/PlanService'
import * as VersionService from '@/services/VersionService'
import { firstColumn, restoreDump, runDump, upgrade } from './support/dumps'
import { rawDatabase } from './support/sqliteEngine'

const SILVIA = '2002 Nissan Silvia Spec-R'

const idOf = (name: string) => firstColumn(`SELECT id FROM cars WHERE gameCarName = '${name}'`)[0]

const upgraded = async (name: string, damage = '') => {
  restoreDump(1)
  runDump('1-plans')
  rawDatabase().exec(damage)
  await upgrade()
  return PlanService.load(idOf(name))
}

const tabsSet = ({ view }) => view.tabs.filter(({ status }) => status === 'set').map(({ page }) => page)
const after = async ({ car }, event) => {
  await PlanService.dispatch(car.id, event)
  return PlanService.load(car.id)
}

test('a half-set plan keeps its step, its tick and its Undo, and its photos go with their version', async () => {
  const silvia = await upgraded(SILVIA)
  expect([silvia.step, silvia.setup.style, tabsSet(silvia)]).toEqual(['setup', 'handling', ['tires']])
  expect(silvia.setup.state.values).toMatchObject({ tirePressureRear: 29.5, gear1: 4.14 })
  expect((await after(silvia, { type: 'tabUndone', page: 'tires' })).setup.state.values.tirePressureRear).toBe(31.5)

  const [shot, partlySet] = silvia.plan.versions
  expect(partlySet).toMatchObject({ isPartial: true, state: { values: { tirePressureRear: 29.5, gear1: 4.14 } } })
  expect((await VersionService.load(silvia.car.id, shot.id)).photos).toHaveLength(10)
})

test('gears that were set on a tab that was never shot are no longer current, and prove no part', async () => {
  const car = await upgraded('One photo')
  expect(Object.keys(car.setup.state.values)).toEqual(slidersOn('tires'))
  expect(car.setup).toMatchObject({ style: 'dragCustom', stripM: 800 })
  expect(car.view.tune.parts.find(({ part }) => /transmission/i.test(part)).state).toBe('open')
  expect(car.plan.versions.map(({ source }) => source)).toEqual(['photo', 'generated'])
})

test('a ticked swap keeps its pin and its tab, and can be unticked', async () => {
  const car = await upgraded('Swapped')
  expect(car.setup.state).toMatchObject({ car: { drivetrain: 'RWD' }, measured: { pinned: { aeroFront: {} } } })
  expect(tabsSet(car)).toEqual(['diff'])

  await after(car, { type: 'tabUndone', page: 'diff' })
  const unticked = await after(car, { type: 'partUnticked', part: 'rwdSwap' })
  expect([unticked.car.drivetrain, unticked.setup.state.values.diffFrontAccel]).toEqual(['FWD', 30])
  expect(car.plan.versions[0].state.car.drivetrain).toBe('FWD')
})

test('half-set advice is still to set, and each build keeps what was measured on it', async () => {
  const car = await upgraded('Advised')
  expect(car.view.tune.changes.filter(({ page }) => page === 'gearing')).toMatchObject([{ field: 'gear1', to: 3.8 }])
  expect(car.view.tune.values.tirePressureRear).toBe(27.5)
  expect(car.setup.state.values.tirePressureRear).toBe(27.5)
  expect(car.context.engine.limiterRpm).toBe(8200)
  expect(car.plan.versions.map(({ state }) => isSameBuild(state, car.setup.state))).toEqual([false, true, true])
})

test('a plan whose changes are damaged falls back to what was in the game', async () => {
  const car = await upgraded(SILVIA, 'UPDATE plans SET changes = substr(changes, 1, 30)')
  expect([car.setup.state.values.tirePressureRear, tabsSet(car)]).toEqual([29.5, []])
})

test('a damaged version costs neither its car nor its other versions', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const car = await upgraded('Advised', 'UPDATE setups SET state = \'{"car\', "values" = \'\' WHERE version = 1')
  expect([car.damaged, car.plan.versions].map((some) => some.map(({ version }) => version))).toEqual([[1], [2, 3]])
  expect(car.setup.state.values.caster).toBe(4)
})

describe('format 2', () => {
  const upgradedM3 = async (change = '') => {
    restoreDump(2)
    rawDatabase().exec(change)
    await upgrade()
    return PlanService.load(idOf('2005 BMW M3'))
  }

  test('keeps each run, curve and saved Lunch Run on its build', async () => {
    const car = await upgradedM3()
    const runsOn = async ({ setup }) => (await HistoryService.runsOf(setup)).map(({ id }) => id)
    expect(await runsOn(car)).toEqual(firstColumn(`SELECT id FROM runs WHERE carId = '${car.car.id}'`))
    expect([car.context.engine.launchGripG.toFixed(2), hasOldFigures(car.plan.versions[1].state)])
      .toEqual(['1.10', true])
    expect((await ChallengeService.open({ carId: car.car.id, date: '2030-05-17' })).saved).toHaveLength(1)
    expect((await after(car, { type: 'runStarted' })).plan.versions.map(({ style }) => style))
      .toEqual([null, 'dragCustom', 'dragCustom'])

    const unticked = await after(car, { type: 'partUnticked', part: 'dragTires' })
    expect([await runsOn(unticked), unticked.context.engine.launchGripG]).toEqual([[], undefined])
    expect([car, unticked].map(({ view }) => view.tune.values.finalDrive === 3.9)).toEqual([true, false])
  })

  test('makes requests of fixes by feel, which their opposite still takes back', async () => {
    const { car, plan, view } = await upgradedM3()
    expect(plan.own).toEqual({ antirollFront: { value: 5 } })
    expect(view.tune.values).toMatchObject({ tirePressureRear: 17, gear1: 3.93 })
    expect((await FeelService.list(car.id)).slice(0, 2).map(({ kind }) => kind)).toEqual(['waiting', 'cancels'])
  })

  test('gives a car that was moved to FH5 its class there', async () => {
    const { car, setup, plan } = await upgradedM3(`
      UPDATE cars SET game = 'fh5';
      UPDATE setups SET state = json_set(state, '$.car.game', 'fh5');
      UPDATE plans SET game = json_set(game, '$.base.car.game', 'fh5')`)
    expect([car, setup.state.car, plan.versions[0].state.car])
      .toMatchObject(Array(3).fill({ piClass: 'B', piValue: 684 }))
  })

  test('keeps a deleted version deleted, and a forgotten slider unknown', async () => {
    const { plan, damaged, setup } = await upgradedM3(`
      UPDATE setups SET state = 'deleted' WHERE version = 1;
      UPDATE plans
      SET game = json_insert(game, '$.steps[#]', json('{"type":"forget","fields":["caster","springRear"]}'))`)
    expect([plan.versions.map(({ version }) => version), damaged]).toEqual([[2, 3], []])
    expect(Object.keys({ ...setup.state.values, ...setup.state.unconfirmed }).join()).not.toMatch(/caster|springRear/)
  })
})
