import { GEAR_KEYS, TUNING_PAGES } from '@ctc/contract'
import { mergeReadouts } from '@ctc/tuning'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { omit } from 'es-toolkit'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as RunService from '@/services/RunService'
import * as VersionService from '@/services/VersionService'
import { addDrivenCar, addRun, openApp, passDatagrams, press } from './drive/support'
import { addCar, CAR_NAME, VALUES } from './support/cars'
import { firstColumn } from './support/dumps'
import { currentValues, isAt, numberIn, openPlan } from './support/plan'
import { rawDatabase } from './support/sqliteEngine'

const setTabs = async (carId: string, pages = TUNING_PAGES) => {
  for (const page of pages) {
    await PlanService.dispatch(carId, { type: 'tabSet', page })
  }
}

test('an earlier version opens in Setup as current → its values, and is in the game once they are set', async () => {
  const carId = await openPlan()
  await setTabs(carId)
  const tuned = await currentValues(carId)
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'In the game now' }))
    .toHaveTextContent(/^Balanced · B 554.*The whole tune/s)
  await press('Version 1')
  await press('Put this version back')

  await isAt('Setup')
  await screen.findByText(/^Earlier version/)
  expect(['from', 'to'].map((side) => numberIn('tirePressureFront', side))).toEqual([tuned.tirePressureFront, 36])
  await setTabs(carId)
  expect(await currentValues(carId)).toEqual(VALUES)
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'Version 1' })).toHaveTextContent(/In the game now/)
  expect(screen.getByRole('button', { name: 'Version 2' })).toHaveTextContent(/^Balanced · B 554/)
})

/** Version 2 is a road tune, and the car has since been swapped and tuned for dirt. */
const openRoadVersion = async () => {
  const carId = await openPlan()
  for (const event of [
    { type: 'styleChosen', style: 'handling' }, { type: 'allSet' }, { type: 'styleChosen', style: 'rally' },
    { type: 'partsTicked', parts: ['awdSwap', 'rallyTires'] }, { type: 'allSet' },
  ]) {
    await PlanService.dispatch(carId, event)
  }
  await press('Setup versions')
  await press('Version 2')
  return carId
}

test('a version of another build lists its parts, and then its sliders', async () => {
  const carId = await openRoadVersion()
  await press('Put this version back')
  await isAt('Setup')
  expect(await screen.findByTestId('refit')).toHaveTextContent(/Swap back to RWD.*Take off Rally Tire.*B 554/)
  expect(screen.queryByRole('button', { name: 'Set in game' })).toBeNull()

  await press('They are fitted')
  await press('Gearing', 'tab')
  const { car, plan } = await PlanService.load(carId)
  await screen.findByTestId('change-gear6')
  expect([car.drivetrain, numberIn('gear6', 'to')]).toEqual(['RWD', plan.versions[1].state.values.gear6])
})

test('"I loaded it in the game" is one tap, with undo', async () => {
  const carId = await openRoadVersion()
  const dirt = await currentValues(carId)
  await press('I loaded it in the game')
  await screen.findByText('The car is now as it was in that version.')
  const { plan, view } = await PlanService.load(carId)
  expect([view.setup.values, view.tune.changes]).toEqual([plan.versions[1].state.values, []])

  await press('Undo going back to the version')
  await waitFor(async () => expect(await currentValues(carId)).toEqual(dirt))
})

test('a version can be renamed and deleted, and its runs and their curve stay', async () => {
  const carId = await addDrivenCar()
  await addRun(carId, passDatagrams())
  await setTabs(carId, ['tires'])
  await openApp()
  await press(CAR_NAME)
  await press('Setup versions')
  await press('Version 1')
  await press('Rename this version')
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Ed\'s "wet" tune ')
  await press('Save name')
  await screen.findAllByText('Ed\'s "wet" tune')

  await press('Delete this version')
  await press('Delete')
  await screen.findByRole('button', { name: 'In the game now' })
  expect(screen.queryByRole('button', { name: 'Version 1' })).toBeNull()
  expect((await RunService.review(carId, 5)).latest.dyno).toBeDefined()
})

test('a mistyped figure that is corrected loses no curve, and a front bar loses none at all', async () => {
  const carId = await addDrivenCar()
  await addRun(carId, passDatagrams())
  const factsNow = async () => (await PlanService.load(carId)).context.engine
  const facts = await factsNow()
  await addCar({ carId, figures: { powerKw: 30 } })
  expect([facts.limiterRpm > 0, await factsNow()]).toEqual([true, undefined])

  await addDrivenCar({ carId })
  await PlanService.dispatch(carId, { type: 'partsTicked', parts: ['frontBar', 'widerRears'] })
  expect(await factsNow()).toEqual(facts)
})

test('putting a version back names the tabs where the player\'s own values stand in its way', async () => {
  const carId = await openPlan()
  const values = { antirollFront: { value: 7 }, caster: { value: VALUES.caster } }
  await PlanService.dispatch(carId, { type: 'kept', values })
  await setTabs(carId)
  await press('Setup versions')
  await press('Version 1')
  await press('Put this version back')
  await screen.findByText(/^Your own values on the Antiroll Bars tab differ/)

  await press('Antiroll Bars', 'tab')
  await press(/^Front antiroll bar:/)
  await press('Release')
  await screen.findByTestId('change-antirollFront')
  expect(screen.getByRole('tab', { name: 'Antiroll Bars' })).toBeSelected()
  expect(screen.queryByText(/^Your own values on/)).toBeNull()
})

test('"In the game now" shows what is on the car, and nothing that is only planned', async () => {
  const carId = await openPlan({ locked: GEAR_KEYS })
  await setTabs(carId, ['tires', 'springs'])
  await press('Setup versions')
  await press('In the game now')

  expect(await screen.findByTestId('setting-gear1')).toHaveTextContent(/gearLocked$/)
  expect(screen.getByTestId('setting-antirollFront')).toHaveTextContent(/50\.00$/)
  expect(screen.getByTestId('setting-rideHeightFront')).not.toHaveTextContent(/\d/)
  expect(screen.queryByRole('button', { name: 'Put this version back' })).toBeNull()
})

test('a version from Apply is in the game once its change is set, whatever else is waiting', async () => {
  const carId = await openPlan()
  await PlanService.propose(carId, { source: 'lunchRun', build: {}, values: { finalDrive: 3.9 }, units: {} })
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'Version 2' })).toHaveTextContent(/Not set yet.*Lunch Run/s)

  await setTabs(carId, ['gearing'])
  await waitFor(() => expect(screen.getByRole('button', { name: 'Version 2' })).toHaveTextContent(/In the game now/))
  await press('Version 2')
  expect(await screen.findByTestId('setting-antirollFront')).toHaveTextContent(/50\.00$/)
})

test('a version shows the photos that it was read from and no others, and they go with it', async () => {
  const carId = await addCar()
  const fields = { caster: { value: 6, confidence: 1 } }
  await GarageService.saveReadout({
    carId,
    identity: { name: CAR_NAME },
    readout: mergeReadouts([{ pageType: 'alignment', fields, locked: [], ranges: {}, candidates: [] }]),
    photos: [{ id: 'shot', pageType: 'alignment', localUri: 'shot.jpg', readAt: new Date() }],
  })
  await openApp()
  await press(CAR_NAME)
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'Version 2' })).toHaveTextContent(/From photos/)
  expect(screen.getByRole('button', { name: 'Version 1' })).toHaveTextContent(/^Before tuning.*Typed in/s)
  await press('Version 2')
  await screen.findByRole('button', { name: /Alignment/ })

  await press('Back')
  await press('Version 1')
  await screen.findByRole('button', { name: 'Put this version back' })
  expect(screen.queryByText('Read from')).toBeNull()

  await press('Back')
  await press('Version 2')
  await press('Delete this version')
  await press('Delete')
  await waitFor(() => expect(firstColumn('SELECT id FROM photos')).toEqual([]))
})

test('no event rewrites the version that a run was driven on', async () => {
  const carId = await addCar()
  await setTabs(carId, ['tires'])
  const { version } = await PlanService.dispatch(carId, { type: 'runStarted' })
  expect(version.state.values).toEqual(await currentValues(carId))
  const stored = () => rawDatabase().exec(`SELECT * FROM setups WHERE id = '${version.id}'`)
  const before = stored()

  await setTabs(carId)
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'slicks' })
  await addCar({ carId, figures: { powerKw: 400 } })
  expect(stored()).toEqual(before)
  expect(before[0].values).toHaveLength(1)
})

test('a damaged version costs only itself, and what was on the car is recorded again', async () => {
  const carId = await addCar()
  rawDatabase().exec('UPDATE setups SET state = \'{"car":\'')
  await addCar({ carId, values: { ...VALUES, caster: 6 } })
  await openApp()
  await press(CAR_NAME)
  await press('Setup versions')

  await screen.findByText(/Version 1\s+This version is damaged/)
  await waitFor(() => expect(firstColumn('SELECT version FROM setups')).toEqual([1, 2, 3]))
})

test('shots that only show more of a car are no change for the Garage to report', async () => {
  const carId = await addDrivenCar({ values: { ...omit(VALUES, ['aeroFront', 'aeroRear']), finalDrive: 3.42 } })
  const deltaAfterRun = async (gripG: number) => {
    await addRun(carId, passDatagrams({ gripG }))
    const { change } = (await GarageService.listEntries())[0].record
    return change && change.afterMs - change.beforeMs
  }
  await deltaAfterRun(1)
  await addDrivenCar({ carId })
  expect(await deltaAfterRun(1.1)).toBeUndefined()

  await setTabs(carId, ['tires'])
  expect(await deltaAfterRun(1.2)).toBeLessThan(0)
})

test('deleting the version that is on the car is no change either', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await VersionService.remove(firstColumn('SELECT id FROM setups')[0])
  await addRun(carId, passDatagrams({ gripG: 1.1 }))

  expect((await GarageService.listEntries())[0].record).toMatchObject({ best: {}, change: undefined })
})
