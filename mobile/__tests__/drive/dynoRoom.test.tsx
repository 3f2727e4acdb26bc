import { DEMO_CAR } from '@ctc/telemetry'
import { screen, within } from '@testing-library/react-native'
import * as DynoRoomService from '@/services/DynoRoomService'
import * as PlanService from '@/services/PlanService'
import { rowCount } from '../support/sqliteEngine'
import {
  addDrivenCar, addRun, addTypedCar, curvesOf, DYNO_TABS, forTheQuarter, openApp, openLink, openStep, passDatagrams,
  press,
} from './support'

test('acceptance 11: deleting a car takes its runs out of the Dyno Room, and no other car\'s', async () => {
  const kept = await addDrivenCar()
  const keptRunId = await addRun(kept)
  const doomed = await addDrivenCar({ name: '1999 Doomed' })
  await addRun(doomed)
  await addRun(doomed)
  expect((await DynoRoomService.open(doomed)).passes).toHaveLength(2)

  await openApp()
  await press('Delete 1999 Doomed')
  await press('Delete')
  await openLink('Dyno Room')
  await press('Passes', 'tab')

  await screen.findByText(/· 1 of 1$/)
  expect((await DynoRoomService.open(kept)).passes).toMatchObject([{ runId: keptRunId }])
  expect(['runs', 'sampleChunks', 'dynoCurves'].map(rowCount)).toEqual([1, 1, 1])
})

test('with no runs every tab says what to drive', async () => {
  await addDrivenCar()
  await openLink('Dyno Room')
  for (const tab of DYNO_TABS) {
    await press(tab, 'tab')
    expect(await screen.findByText(/full throttle/)).toBeOnTheScreen()
  }

  await press('Open Live Dash')
  await screen.findByRole('button', { name: 'Start run' })
})

test('a curve that lacks revs is plotted, and the crew chief names the missing ones', async () => {
  await addRun(await addDrivenCar(), passDatagrams({ gripG: 2 }, { shiftRpm: 5200 }))
  await openLink('Dyno Room')
  expect(await curvesOf('Chart of Power (hp) against Revs (rpm)')).not.toHaveLength(0)
  expect(screen.getByText(/Hold one gear until the limiter/)).toBeOnTheScreen()

  await press('Crew chief', 'tab')
  expect(await screen.findByText(/through \d+–\d+ rpm/)).toBeOnTheScreen()
})

test.each([
  ['Power', 'Power (kW) against Revs (rpm)', 2],
  ['Power', 'Torque (N·m) against Revs (rpm)', 2],
  ['Passes', 'Speed (km/h) against Time (s)', 1],
  ['Passes', 'Revs (rpm) against Time (s)', 1],
  ['Launch', 'Throttle (%) against Time (s)', 2],
  ['Race', 'Lead over current gears (s) against Distance (m)', 3],
  ['Gearing', 'Revs (rpm) against Speed (km/h)', 2],
])('%s draws %s', async (tab, axes, lines) => {
  await addRun(await addDrivenCar())
  await openLink('Dyno Room', { unitSystem: 'metric' })
  await press(tab, 'tab')
  const curves = await curvesOf(`Chart of ${axes}`)

  expect(curves).toEqual(Array(lines).fill(expect.stringMatching(/^M[\d.]+,[\d.]+(L[\d.]+,[\d.]+){5,}$/)))
})

test('passes are stepped through from the latest, each with its time loss', async () => {
  const carId = await addDrivenCar()
  await addRun(carId, passDatagrams({}, { distanceM: 150 }))
  await addRun(carId)
  await openLink('Dyno Room')
  await press('Passes', 'tab')
  await screen.findByText(/^1\/4 mile in /)
  expect(screen.getByRole('heading', { name: 'Where the time went' })).toBeOnTheScreen()

  await press('Older pass')
  expect(screen.getByText(/^\d+ ft in /)).toBeOnTheScreen()
})

test('the crew chief ranks by gain, and a button sets up that change alone', async () => {
  const carId = await forTheQuarter(addDrivenCar())
  await addRun(carId)
  await openLink('Dyno Room')
  await press('Crew chief', 'tab')
  const gains = (await screen.findAllByTestId('advice')).map((card) =>
    Number.parseFloat(
      within(card)
        .getByText(/quicker/)
        .props.children.slice('About '.length),
    ),
  )
  expect(gains.length).toBeGreaterThan(1)
  expect(gains).toEqual([...gains].sort((a, b) => b - a))
  expect(Math.min(...gains)).toBeGreaterThanOrEqual(0.01)

  await press('Set it up: Let the driven tires down')
  await screen.findByTestId('change-tirePressureRear')
  expect((await PlanService.load(carId)).view.tune.changes)
    .toContainEqual(expect.objectContaining({ field: 'tirePressureRear', from: 24, to: 20 }))
})

test('gears that were only driven show as speeds, down to the last that the advice sets', async () => {
  await addRun(await forTheQuarter(addTypedCar()))
  await openLink('Dyno Room')
  await press('Gearing', 'tab')

  await screen.findByText('6th gear')
  expect(screen.getAllByText(/^to \d+ mph$|^Not driven$/)).toHaveLength(12)
  expect(screen.queryByText(/^\d\.\d\d$/)).toBeNull()
})

test('after new tires the curve stays, and passes and runs are marked', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'dragTires' })
  await openStep('Review')
  await screen.findByText('Other parts')
  await press('Dyno Room')
  await screen.findByText(/^41\d hp$/)

  await press('Passes', 'tab')
  await screen.findByText('1/4 mile in 11.72 s')
  expect(screen.getByText('Other parts')).toBeOnTheScreen()
})

test('a small part that moves the PI is not asked about, and costs nothing that was measured', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'trackWidth' })
  await addRun(carId, passDatagrams({ car: { ...DEMO_CAR.car, piValue: 686 } }, { distanceM: 60 }))

  const { passes, race } = await DynoRoomService.open(carId)
  expect(passes.map(({ isOtherBuild }) => isOtherBuild)).toEqual([false, true])
  expect(race.real.timeS).toBeCloseTo(11.72)
})
