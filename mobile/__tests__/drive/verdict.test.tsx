import { DEMO_CAR } from '@ctc/telemetry'
import { screen } from '@testing-library/react-native'
import { subHours } from 'date-fns'
import { read, write } from '@/database/connection'
import { entitlement } from '@/database/tables/entitlement'
import * as DynoService from '@/services/DynoService'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as RunService from '@/services/RunService'
import { CAR_NAME, VALUES } from '../support/cars'
import { rowCount } from '../support/sqliteEngine'
import { addDrivenCar, addRun, curvesOf, openApp, openLink, openStep, passDatagrams, press } from './support'

const factsOf = async (carId: string) => {
  const { setup } = await GarageService.loadCar(carId)
  return read((db) => DynoService.engineFactsOf(db, carId, setup.buildId))
}

const openVerdict = async () => {
  await openStep('Review')
  await press('Open verdict')
  await screen.findByRole('heading', { name: 'What to change' })
}

test('Apply makes a pending version and shows only its changed values', async () => {
  const carId = await addDrivenCar()
  const runId = await addRun(carId)
  const { verdict: { changes: [best] } } = await RunService.load(runId)
  await openVerdict()
  await press('Apply')

  await screen.findByRole('button', { name: /Set in game/ })
  const { plan, view } = await PlanService.load(carId)
  expect(plan.versions.map(({ source }) => source)).toEqual(['photo', 'applied'])
  expect(Object.fromEntries(view.tune.changes.map(({ field, to }) => [field, to]))).toMatchObject(best.values)
})

test('changes that are set in the game are not offered again', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await openVerdict()
  await press('Apply')
  await screen.findByRole('button', { name: /Set in game/ })
  await PlanService.dispatch(carId, { type: 'tabSet', page: 'tires' })
  await PlanService.dispatch(carId, { type: 'tabSet', page: 'gearing' })
  await openVerdict()

  expect(screen.getByText('These changes are already set in the game.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
})

test('the Garage shows the best time, and that the last change made the car faster', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await addDrivenCar({ carId, values: { ...VALUES, finalDrive: 3.42, tirePressureRear: 20 } })
  await addRun(carId, passDatagrams({ gripG: 1.2 }))
  await openApp()

  expect(await screen.findByText(/^0\.\d\d s faster$/)).toBeOnTheScreen()
  expect(screen.getByText(/^Best 1\/4 mile: 1[01]\.\d\d s$/)).toBeOnTheScreen()
})

test('correcting the type judges the run again and takes its time off the record', async () => {
  await addRun(await addDrivenCar())
  await openVerdict()
  await press('Change type')
  await press('Drift', 'radio')
  await press('Judge again')
  await screen.findByText(/The car never held a slide/)

  await openApp()
  expect(await screen.findByText('No timed run yet')).toBeOnTheScreen()
})

test('deleting a run takes its samples, its curve and its measurements along', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  expect((await factsOf(carId)).speedPerRatioMs).toBeGreaterThan(0)
  await openVerdict()
  await press('Delete run')
  await press('Delete')

  await screen.findByText('No runs yet')
  expect(rowCount('sampleChunks')).toBe(0)
  expect(await factsOf(carId)).toBeUndefined()
})

describe('another car\'s run', () => {
  const addForeignRun = async (car) => {
    const carId = await addDrivenCar({
      candidate: { carId: 'silvia', label: CAR_NAME, score: 1, ordinal: DEMO_CAR.car.ordinal },
    })
    await addRun(carId, passDatagrams({ car: { ...DEMO_CAR.car, ...car } }))
    await openStep('Review')
    await press(/^Not saved yet/)
    return carId
  }

  test.each([
    [{ ordinal: 7 }, /another model was driven/],
    [{ piValue: 700 }, /had PI 700/],
    [{ drivetrain: 'AWD' }, /was AWD/],
  ])('with %j is asked about, and counts for nothing when discarded', async (car, reason) => {
    const carId = await addForeignRun(car)
    await screen.findByText(reason)
    expect(await factsOf(carId)).toBeUndefined()

    await press('Discard run')
    await screen.findByText('No runs yet')
  })

  test('counts once the player says that it is this car\'s', async () => {
    const carId = await addForeignRun({ piValue: 700 })
    await press('Save to this car')

    await screen.findByRole('heading', { name: 'Splits' })
    expect(await factsOf(carId)).toBeDefined()
  })
})

test('a demo drive is asked about, stays marked, and never shapes a tune', async () => {
  const carId = await addDrivenCar()
  await addRun(carId, passDatagrams(), true)
  await openStep('Review')
  await press(/^Not saved yet/)
  await screen.findByText(/This was the demo drive/)
  await press('Save to this car')
  await screen.findByText('Demo')

  await press('Dyno Room')
  await screen.findByText(/come from the demo drive/)
  expect(await factsOf(carId)).toBeUndefined()
})

test('new figures retire the curve, and the old run keeps its own', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await addDrivenCar({ carId, figures: { powerKw: 420, piValue: 699 } })
  await openLink('Dyno Room')
  await screen.findByRole('heading', { name: 'Drive first' })

  await openVerdict()
  expect(await curvesOf('Chart of Power (hp) against Revs (rpm)')).toHaveLength(2)
  expect(screen.getByText(/its changes no longer apply/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
})

test('after the trial a verdict can be read, and Apply leads to the Paywall', async () => {
  await addRun(await addDrivenCar())
  await write((db) => db.insert(entitlement).values({ trialStart: subHours(new Date(), 73), unlocked: false }))
  await openVerdict()
  await press('Apply')

  expect(await screen.findByRole('button', { name: 'Buy unlock' })).toBeOnTheScreen()
})
