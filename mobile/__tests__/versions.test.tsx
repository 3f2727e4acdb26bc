import { GEAR_KEYS, TUNING_PAGES } from '@ctc/contract'
import { mergeReadouts } from '@ctc/tuning'
import { screen, waitFor } from '@testing-library/react-native'
import { omit } from 'es-toolkit'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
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
  expect(await screen.findByRole('button', { name: 'In the game now' })).toHaveTextContent(/^Balanced tune[^,]/)
  await press('Version 1')
  await press('Put this version back')

  await isAt('Setup')
  await screen.findByText(/^Earlier version/)
  expect(['from', 'to'].map((side) => numberIn('tirePressureFront', side))).toEqual([tuned.tirePressureFront, 36])
  await setTabs(carId)
  expect(await currentValues(carId)).toEqual(VALUES)
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'Version 1' })).toHaveTextContent(/In the game now/)
  expect(screen.getByRole('button', { name: 'Version 2' })).toHaveTextContent(/^Balanced tune/)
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

test('a version shows the photos that it was read from, and no others', async () => {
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
  expect(await screen.findByRole('button', { name: 'Version 2' })).toHaveTextContent(/^From photos/)
  expect(screen.getByRole('button', { name: 'Version 1' })).toHaveTextContent(/^Typed in/)
  await press('Version 2')
  await screen.findByRole('button', { name: /Alignment/ })

  await press('Back')
  await press('Version 1')
  await screen.findByRole('button', { name: 'Put this version back' })
  expect(screen.queryByText('Read from')).toBeNull()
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

test('a damaged version costs only itself, and the next takes a new number', async () => {
  const carId = await addCar()
  rawDatabase().exec('UPDATE setups SET state = \'{"car":\'')
  await addCar({ carId, values: { ...VALUES, caster: 6 } })
  await openApp()
  await press(CAR_NAME)
  await press('Setup versions')

  await screen.findByText(/Version 1\s+This version is damaged/)
  await waitFor(() => expect(firstColumn('SELECT version FROM setups')).toEqual([1, 2]))
})

test('shots that only show more of a car are no change for the Garage to report', async () => {
  const carId = await addDrivenCar({ values: { ...omit(VALUES, ['aeroFront', 'aeroRear']), finalDrive: 3.42 } })
  const deltaAfterRun = async (gripG: number) => {
    await addRun(carId, passDatagrams({ gripG }))
    return (await GarageService.listEntries())[0].record.deltaMs
  }
  await deltaAfterRun(1)
  await addDrivenCar({ carId })
  expect(await deltaAfterRun(1.1)).toBeUndefined()

  await setTabs(carId, ['tires'])
  expect(await deltaAfterRun(1.2)).toBeLessThan(0)
})
