import { GEAR_KEYS } from '@ctc/contract'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { read } from '@/database/connection'
import { challenges } from '@/database/tables/challenges'
import * as ChallengeService from '@/services/ChallengeService'
import * as PlanService from '@/services/PlanService'
import * as RunService from '@/services/RunService'
import { addDrivenCar, addRun, openLink, passDatagrams, press, type } from './support'

const DATE = '2030-05-17'

let skippedMs = 0
jest.spyOn(performance, 'now').mockImplementation(() => Date.now() + skippedMs)

const storedChallenges = () => read((db) => db.select().from(challenges))

const speakAction = (element, actionName: string) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })

const hold = (until: number) =>
  void act(() =>
    fireGestureHandler(getByGestureTestId('stage'), [
      { state: State.BEGAN },
      ...(until === State.END ? [{ state: State.ACTIVE }] : []),
      { state: until },
    ]),
  )

/** Puts the clock forward until the pass is over. */
const skipToResult = async () => {
  await screen.findByRole('button', { name: 'Back to the line' })
  await waitFor(() => {
    skippedMs += 5000
    screen.getByRole('button', { name: 'Run again' })
  })
}

const openLunchRun = async (car = {}) => {
  const carId = await addDrivenCar(car)
  await addRun(carId)
  await openLink('Lunch Run')
  await screen.findByText('Target')
  return carId
}

test('acceptance 9: without a dyno curve, Lunch Run asks the player to drive first', async () => {
  await addDrivenCar()
  await openLink('Lunch Run')
  await screen.findByRole('heading', { name: 'Drive first' })
  expect(await storedChallenges()).toEqual([])

  await press('Open Live Dash')
  await screen.findByRole('button', { name: 'Start run' })
})

test('a pass is staged, driven, kept as the day\'s best, and its gears are saved', async () => {
  const carId = await openLunchRun()
  await type('Final drive', '3,9')
  await press('Go to the strip')
  await hold(State.END)
  await skipToResult()
  expect(screen.getByText(/^Target missed by/)).toBeOnTheScreen()
  await waitFor(async () =>
    expect(await storedChallenges()).toMatchObject([{ bestMs: expect.any(Number), bestGearing: { finalDrive: 3.9 } }]),
  )

  await press('Save setup')
  await screen.findByRole('button', { name: 'Set in game' })
  await press('Gearing', 'tab')
  await screen.findByTestId('change-finalDrive')
  const { plan, view } = await PlanService.load(carId)
  expect(view.tune.changes).toContainEqual(expect.objectContaining({ field: 'finalDrive', from: 3.42, to: 3.9 }))
  expect(await storedChallenges()).toMatchObject([{ savedSetupId: plan.versions.at(-1).id, provenRunId: null }])
})

test('letting go before the car is staged launches nothing', async () => {
  await openLunchRun()
  await press('Go to the strip')
  await hold(State.FAILED)
  await press('Hold to stage')

  expect(screen.getByText('Hold longer to stage')).toBeOnTheScreen()
})

test('a screen reader can set the throttle and launch', async () => {
  await openLunchRun()
  await press('Go to the strip')
  speakAction(screen.getByRole('slider', { name: 'Throttle' }), 'increment')
  await press('More throttle')
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 70 })

  speakAction(screen.getByRole('button', { name: 'Hold to stage' }), 'activate')
  await skipToResult()
  expect(screen.getByText('Your time')).toBeOnTheScreen()
})

test('a ratio outside its slider is refused beside its field', async () => {
  await openLunchRun()
  await type('2nd gear', '9')
  await press('Go to the strip')

  expect(screen.getByText(/0\.48.*6/)).toBeOnTheScreen()
  expect(screen.queryByRole('slider')).toBeNull()
})

test('locked gears cannot be edited', async () => {
  await openLunchRun({ locked: GEAR_KEYS.slice(0, 6) })

  expect(screen.getByLabelText('Final drive')).toBeOnTheScreen()
  expect(screen.queryByLabelText('1st gear')).toBeNull()
})

describe('a day\'s challenge', () => {
  const openDay = async () => {
    const carId = await addDrivenCar()
    await addRun(carId)
    const day = { carId, date: DATE }
    return { day, challenge: (await ChallengeService.open(day) as ChallengeService.LunchDay).challenge }
  }

  test('holds all day, keeps only the best time, and is another tomorrow', async () => {
    const { day, challenge } = await openDay()
    await addRun(day.carId, passDatagrams({ gripG: 1.3 }))
    for (const timeMs of [15_000, 14_000, 14_500]) {
      await ChallengeService.recordAttempt(day, timeMs, { finalDrive: timeMs / 4000 })
    }

    expect(await ChallengeService.open(day)).toMatchObject({
      challenge: { terms: challenge.terms, bestMs: 14_000, bestGearing: { finalDrive: 3.5 } },
    })
    const { challenge: tomorrow } = (await ChallengeService.open({
      ...day,
      date: '2030-05-18',
    })) as ChallengeService.LunchDay
    expect(tomorrow.terms.targetMs).not.toBe(challenge.terms.targetMs)
  })

  test('is proven only by a later real pass on the saved gears', async () => {
    const { day, challenge } = await openDay()
    const gearing = { ...challenge.terms.gearbox.gearing, finalDrive: 3.9 }
    const regeared = passDatagrams(
      { ratios: GEAR_KEYS.slice(0, 6).map((key) => gearing[key] * 3.9) },
      { distanceM: 850 },
    )
    await ChallengeService.saveSetup(challenge, gearing, 'imperial')

    await addRun(day.carId, passDatagrams({}, { distanceM: 850 }))
    await RunService.keepAs(await addRun(day.carId, regeared, true), 'drag')
    expect(await storedChallenges()).toMatchObject([{ provenRunId: null }])

    const runId = await addRun(day.carId, regeared)
    expect((await RunService.load(runId)).provesLunchRun).toBe(true)
    await openLink('Lunch Run')
    expect(await screen.findByText('Proven')).toBeOnTheScreen()
  })
})
