import { slidersOn } from '@ctc/contract'
import { DEMO_CAR, encodePacket } from '@ctc/telemetry'
import { mergeReadouts, overallRatios } from '@ctc/tuning'
import { screen, within } from '@testing-library/react-native'
import { subHours } from 'date-fns'
import { pick } from 'es-toolkit'
import { read, write } from '@/database/connection'
import { entitlement } from '@/database/tables/entitlement'
import { t } from '@/lang/i18n'
import * as DynoRoomService from '@/services/DynoRoomService'
import * as DynoService from '@/services/DynoService'
import * as GarageService from '@/services/GarageService'
import * as PlanService from '@/services/PlanService'
import * as RunService from '@/services/RunService'
import { CAR_NAME, VALUES } from '../support/cars'
import { rowCount } from '../support/sqliteEngine'
import {
  addDrivenCar,
  addRun,
  addTypedCar,
  curvesOf,
  forTheQuarter,
  openApp,
  openLink,
  openStep,
  passDatagrams,
  passPackets,
  press,
  setTabs,
  toSet,
} from './support'

const factsOf = async (carId: string) => {
  const { setup } = await GarageService.loadCar(carId)
  return read((db) => DynoService.engineFactsOf(db, setup))
}

const openVerdict = async () => {
  await openStep('Review')
  await press('Open verdict')
  await screen.findByRole('heading', { name: 'What to change' })
}

test('Apply makes a pending version and shows only its changed values', async () => {
  const carId = await forTheQuarter(addDrivenCar())
  const runId = await addRun(carId)
  const { verdict: { changes: [best] } } = await RunService.load(runId)
  await openVerdict()
  await press('Apply')

  await screen.findByRole('button', { name: /Set in game/ })
  const { plan, view } = await PlanService.load(carId)
  expect(plan.versions.map(({ source }) => source)).toEqual(['photo', 'applied'])
  expect(Object.fromEntries(view.tune.changes.map(({ field, to }) => [field, to]))).toMatchObject(best.values)
})

test('a pass in a Top speed car is timed, and offers no quarter-mile gears', async () => {
  const carId = await addDrivenCar()
  await PlanService.dispatch(carId, { type: 'styleChosen', style: 'topSpeed' })
  await addRun(carId)
  await openVerdict()

  expect(screen.getByText(/are for drag racing over 1\/4 mile/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Apply|Set it up)/ })).toBeNull()
})

describe('advice', () => {
  const PRESSURE = 'Let the driven tires down'
  const cardOf = (title: string) =>
    within(screen.getAllByTestId('advice').find((card) => within(card).queryByText(new RegExp(`^\\d. ${title}`))))
  const takeCard = async (title: string) => {
    await openVerdict()
    await press(`Set it up: ${title}`)
    await screen.findByRole('button', { name: 'Set in game' })
  }

  test('says card by card what is set, and Review moves on', async () => {
    const carId = await forTheQuarter(addDrivenCar())
    const { verdict: { changes: [{ key }] } } = await RunService.load(await addRun(carId))
    const best = t(`ADVICE_${key}`)
    await takeCard(best)
    await setTabs(carId, 'gearing')
    await openStep('Review')
    await screen.findByText(`Change next: ${PRESSURE}`)

    await openVerdict()
    expect(cardOf(best).getByText('Set in the game')).toBeOnTheScreen()
    expect(cardOf(PRESSURE).queryByText('Set in the game')).toBeNull()
    await press('Apply')
    await screen.findByRole('button', { name: 'Set in game' })
    await setTabs(carId, 'tires')
    await openStep('Review')
    await screen.findByText(/Drive again to see/)
    await openVerdict()
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
  })

  test('adds up over two cards, and to the tabs still to set', async () => {
    const carId = await forTheQuarter(addDrivenCar())
    const { verdict: { changes } } = await RunService.load(await addRun(carId))
    const { antirollFront } = await toSet(carId)
    await takeCard(t(`ADVICE_${changes[0].key}`))
    await takeCard(PRESSURE)

    expect(await toSet(carId)).toMatchObject({ ...changes[0].values, tirePressureRear: 20, antirollFront })
  })

  test('is out of date once the style\'s own values are set', async () => {
    const carId = await forTheQuarter(addDrivenCar())
    await addRun(carId)
    await setTabs(carId, 'gearing', 'tires')
    await openVerdict()

    expect(screen.getAllByText('Out of date')).toHaveLength(screen.getAllByTestId('advice').length)
    expect(screen.queryByRole('button', { name: /^(Apply|Set it up)/ })).toBeNull()
  })

  test('keeps its units when the game has since been switched to others', async () => {
    const carId = await forTheQuarter(addDrivenCar({ values: { ...VALUES, finalDrive: 3.42, tirePressureRear: 29 } }))
    await addRun(carId)
    const inBar = (value: number) => ({ value, unit: 'bar', confidence: 1 } as const)
    const fields = { tirePressureFront: inBar(2.5), tirePressureRear: inBar(2) }
    const readout = mergeReadouts([{ pageType: 'tires', fields, locked: [], ranges: {}, candidates: [] }])
    await GarageService.saveReadout({ carId, identity: { name: CAR_NAME }, readout })
    await takeCard(PRESSURE)

    expect((await PlanService.load(carId)).view.tune.changes)
      .toContainEqual(expect.objectContaining({ field: 'tirePressureRear', from: 2, to: 1.7, unit: 'bar' }))
  })

  test('for measured gears reaches Setup, and once set leaves no gearing to advise', async () => {
    const carId = await forTheQuarter(addTypedCar())
    await addRun(carId, passDatagrams({ ratios: DEMO_CAR.ratios.map((ratio) => ratio * 0.55) }))
    await openVerdict()
    expect(cardOf('Move the final drive').getByText(/^× \d\.\d\d$/)).toBeOnTheScreen()
    expect(cardOf('Move the final drive').queryByText('1st gear')).toBeNull()
    await takeCard('Respace the gears')
    await setTabs(carId, 'gearing')

    expect((await DynoRoomService.open(carId)).crewChief).toEqual([])
  })

  test('asks for the pages that a symptom needs', async () => {
    const cornering = passPackets().map((packet) => encodePacket({
      ...packet,
      motion: { ...packet.motion, speedMs: 30, throttle: 50, brake: 0, lateralMs2: 9, slipAngle: [1.6, 1.6, 0.6, 0.6] },
    }))
    await addRun(await addTypedCar(), cornering)
    await openVerdict()

    expect(screen.getByText(/Shoot the Anti-?roll bars tab/i)).toBeOnTheScreen()
    expect(screen.queryByText(/no slider worth moving/)).toBeNull()
    await press('Shoot the tab')
    await screen.findByRole('heading', { name: /^(Capture|New shots)/ })
  })
})

test('a baseline is timed over the plan\'s strip, and compared with the tune', async () => {
  const carId = await addDrivenCar()
  await PlanService.dispatch(carId, { type: 'styleChosen', style: 'dragHalf' })
  await addRun(carId, passDatagrams({}, { distanceM: 850 }))
  await setTabs(carId, 'tires')
  await addRun(carId, passDatagrams({ gripG: 1.2 }, { distanceM: 850 }))
  await openApp()

  expect(await screen.findByText(/^Best 1\/2 mile: /)).toBeOnTheScreen()
  expect(screen.getByText(/^0\.\d\d s faster$/)).toBeOnTheScreen()
})

test('what a run measured gears the tune, until the engine changes', async () => {
  const carId = await addTypedCar()
  await PlanService.dispatch(carId, { type: 'styleChosen', style: 'dragQuarter' })
  const gearing = async () => pick(await toSet(carId), slidersOn('gearing'))
  const guessed = await gearing()
  await addRun(carId)
  expect(await gearing()).not.toEqual(guessed)
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'trackWidth' })
  expect(await gearing()).not.toEqual(guessed)
  await PlanService.dispatch(carId, { type: 'partTicked', part: 'enginePower' })
  expect(await gearing()).toEqual(guessed)
})

test('the Garage shows the best time, and that the last change made the car faster', async () => {
  const carId = await addDrivenCar()
  await addRun(carId)
  await addDrivenCar({ carId, values: { ...VALUES, finalDrive: 3.42, tirePressureRear: 20 } })
  await addRun(carId, passDatagrams({ gripG: 1.2 }))
  await openApp()

  expect(await screen.findByText(/^0\.\d\d s faster$/)).toBeOnTheScreen()
  expect(screen.getByText(/^Best 1\/4 mile: 1[01]\.\d\d s$/)).toBeOnTheScreen()

  await addRun(carId, passDatagrams({}, { shiftS: 1 }))
  await openVerdict()
  expect(screen.getByText(/^Best on this setup 11\.\d\d s, on the one before 11\.72 s/)).toBeOnTheScreen()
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
      candidate: { carId: 'silvia', label: CAR_NAME, score: 1, stock: { fh6: { ordinal: DEMO_CAR.car.ordinal } } },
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

  test('is asked about on a car with no ordinal, and once saved is still not its best time', async () => {
    const carId = await addTypedCar()
    await addRun(carId)
    const { dyno } = await DynoRoomService.open(carId)
    await setTabs(carId, 'tires')
    const quicker = { car: { ...DEMO_CAR.car, ordinal: 7 }, weightKg: 800, gripG: 1.5 }
    const runId = await addRun(carId, passDatagrams(quicker))

    expect(await RunService.load(runId)).toMatchObject({ verdict: null, doubt: 'OTHER_CAR' })
    await openStep('Review')
    await press(/^Not saved yet/)
    await press('Save to this car')
    await screen.findByText('Another car')
    expect(screen.getByText(/says nothing about yours/)).toBeOnTheScreen()

    await openApp()
    await screen.findByText('Best 1/4 mile: 11.72 s')
    expect(screen.queryByText(/faster$/)).toBeNull()
    expect((await DynoRoomService.open(carId)).dyno).toEqual(dyno)
    expect((await RunService.load(await addRun(carId))).verdict).not.toBeNull()
  })

  test('is not the car\'s best time even as its only run', async () => {
    const carId = await addForeignRun({ ordinal: 7, piValue: 800 })
    await press('Save to this car')

    await screen.findByText('Another car')
    expect([(await GarageService.listEntries())[0].record, await factsOf(carId)]).toEqual([undefined, undefined])
  })

  test('is not suspected on an ordinal that the list only guesses', async () => {
    const carId = await addDrivenCar({ candidate: { carId: 'silvia', label: CAR_NAME, score: 1, ordinal: 7 } })
    expect((await RunService.load(await addRun(carId))).verdict).not.toBeNull()
  })

  test('counts once the player says that it is this car\'s', async () => {
    const carId = await addForeignRun({ piValue: 700 })
    await press('Save to this car')

    await screen.findByRole('heading', { name: 'Splits' })
    expect(await factsOf(carId)).toBeDefined()
  })
})

test('a demo drive is asked about, stays marked, and never shapes a tune', async () => {
  const carId = await forTheQuarter(addDrivenCar())
  await addRun(carId, passDatagrams(), true)
  await openStep('Review')
  await press(/^Not saved yet/)
  await screen.findByText(/This was the demo drive/)
  await press('Save to this car')
  await screen.findByText('Demo')
  expect(screen.getByText(/^These changes suit the demo/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Apply' })).toHaveTextContent(/From the demo drive/)

  await press('Dyno Room')
  await screen.findByText(/come from the demo drive/)
  expect(await factsOf(carId)).toBeUndefined()

  await press('Back')
  await press('Apply')
  await screen.findByText(/^From the demo drive: the advice on/)
})

test.each([
  ['Yes, the gears', true],
  ['Yes, and every other tab', false],
])('a run on gears that were never marked as set asks, and "%s" files it under them', async (answer, leavesTabs) => {
  const carId = await forTheQuarter(addDrivenCar())
  const { advice: { together } } = await RunService.load(await addRun(carId))
  await PlanService.propose(carId, together)
  await addRun(carId, passDatagrams({ ratios: overallRatios(together.values) }))
  await openStep('Review')
  await press(/^Not saved yet/)
  await screen.findByText('Had you set the new gears?')
  await press(answer)

  await screen.findByText(/^Best on this setup 11\.\d\d s, on the one before 11\.72 s/)
  const left = await toSet(carId)
  expect([pick(left, slidersOn('gearing')), 'tirePressureRear' in left]).toEqual([{}, leavesTabs])
})

test('a new run that waits for an answer comes first in Review, and an older one last', async () => {
  const carId = await addDrivenCar()
  for (const demo of [true, false, true]) {
    await addRun(carId, passDatagrams(), demo)
  }
  await openStep('Review')
  await screen.findByText('How did it feel?')

  const unsaved = expect.stringMatching(/^Not saved yet/)
  expect(screen.getAllByText(/^Not saved yet|^Latest run|^How did it feel/).map(({ props }) => props.children))
    .toEqual([unsaved, 'Latest run', 'How did it feel?', unsaved])
})

test('new figures retire the curve, and the old run keeps its own', async () => {
  const carId = await forTheQuarter(addDrivenCar())
  await addRun(carId)
  await addDrivenCar({ carId, figures: { powerKw: 420, piValue: 699 } })
  await openLink('Dyno Room')
  await screen.findByRole('heading', { name: 'Drive first' })

  await openVerdict()
  expect(await curvesOf('Chart of Power (hp) against Revs (rpm)')).toHaveLength(2)
  expect(screen.getAllByText('Out of date')).toHaveLength(screen.getAllByTestId('advice').length)
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull()
})

test('after the trial a verdict can be read, and Apply leads to the Paywall', async () => {
  await addRun(await forTheQuarter(addDrivenCar()))
  await write((db) => db.insert(entitlement).values({ trialStart: subHours(new Date(), 73), unlocked: false }))
  await openVerdict()
  await press('Apply')

  expect(await screen.findByRole('button', { name: 'Buy unlock' })).toBeOnTheScreen()
})
