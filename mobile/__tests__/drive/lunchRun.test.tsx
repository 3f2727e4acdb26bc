import { AppState } from 'react-native'
import { GEAR_KEYS } from '@ctc/contract'
import { fieldLabel, overallRatios } from '@ctc/tuning'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addDays, format } from 'date-fns'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { read } from '@/database/connection'
import { challenges } from '@/database/tables/challenges'
import * as ChallengeService from '@/services/ChallengeService'
import * as PlanService from '@/services/PlanService'
import * as VerdictService from '@/services/VerdictService'
import { formatTime } from '@/utils/times'
import { rawDatabase } from '../support/sqliteEngine'
import {
  addDrivenCar, addRun, openDash, openLink, passDatagrams, press, sendAll, setTabs, settle, type,
} from './support'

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

const OWN_GEARS = { finalDrive: 3.42, gear1: 4.14, gear2: 2.67, gear3: 1.82, gear4: 1.33, gear5: 1, gear6: 0.8 }

const typeGears = async (gearing) => {
  for (const key of Object.keys(gearing)) {
    await type(fieldLabel(key as any), String(gearing[key]))
  }
}

const EASY_TARGET_MS = 90_000

const playPass = async () => {
  await press('Go to the strip')
  await screen.findByRole('button', { name: 'Hold to stage' })
  hold(State.END)
  await skipToResult()
}

const openLunchRun = async (car = {}, targetMs?: number) => {
  const carId = await addDrivenCar(car)
  await addRun(carId)
  if (targetMs) {
    await ChallengeService.open({ carId, date: format(new Date(), 'yyyy-MM-dd') })
    rawDatabase().exec(`UPDATE challenges SET terms = json_set(terms, '$.targetMs', ${targetMs})`)
  }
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
  const carId = await openLunchRun({}, EASY_TARGET_MS)
  await typeGears(OWN_GEARS)
  await type('Final drive', '3,9')
  await press('Go to the strip')
  await hold(State.END)
  await skipToResult()
  expect(screen.getByText(/^Target beaten by/)).toBeOnTheScreen()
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

test('a pass that misses the target cannot be saved, even as the day\'s best', async () => {
  await openLunchRun()
  await typeGears({ ...OWN_GEARS, finalDrive: 3.9 })
  await playPass()
  expect(screen.getByText(/^Target missed by/)).toBeOnTheScreen()
  expect(screen.getByText(/^Beat the target to save/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull()

  await press('Gearing', 'tab')
  await screen.findByLabelText('Final drive')
  await waitFor(() => expect(screen.queryByText('No time yet')).toBeNull())
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull()
})

test('a win on another final drive than the kept one waits until that is released', async () => {
  const carId = await openLunchRun({}, EASY_TARGET_MS)
  await PlanService.dispatch(carId, { type: 'kept', values: { finalDrive: { value: 3.42 } } })
  await typeGears({ ...OWN_GEARS, finalDrive: 3.9, gear1: 3.5 })
  await playPass()
  await screen.findByText(/^You keep a ratio of your own/)
  expect(screen.queryByRole('button', { name: 'Save setup' })).toBeNull()

  await PlanService.dispatch(carId, { type: 'released', fields: ['finalDrive'] })
  await screen.findByRole('button', { name: 'Save setup' })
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
  expect(screen.getByText(/^Correct the marked ratio/)).toBeOnTheScreen()
  expect(screen.queryByRole('slider')).toBeNull()

  await typeGears(OWN_GEARS)
  expect(screen.queryByText(/^Correct the marked ratio/)).toBeNull()
})

test('a gear that is shorter than the one before is refused', async () => {
  await openLunchRun()
  await typeGears({ ...OWN_GEARS, gear2: 4.5 })
  await press('Go to the strip')

  expect(await screen.findByText(/2nd gear must be lower than the gear before it, which is 4.14/)).toBeOnTheScreen()
  expect(screen.queryByRole('slider')).toBeNull()
})

test('a result outlives a look at the gears, a saved setup opens, and another asks before replacing it', async () => {
  await openLunchRun({}, EASY_TARGET_MS)
  await typeGears({ ...OWN_GEARS, finalDrive: 3.9 })
  await playPass()
  await press('Gearing', 'tab')
  await screen.findByText('Win not saved yet')
  await press('Strip', 'tab')
  await press('Save setup')
  await screen.findByRole('button', { name: 'Set in game' })

  await openLink('Lunch Run')
  await type('Final drive', '3.5')
  await playPass()
  await press('Save setup')
  await screen.findByText('Replace the day\'s saved setup?')
  await press('Cancel')
  expect(await storedChallenges()).toMatchObject([{ saved: { values: { finalDrive: 3.9 } } }])

  await press('Gearing', 'tab')
  await press(/ · .* mile$| · \d+ ft$/)
  await screen.findByRole('heading', { name: /^Version 2/ })
})

test('left open past midnight, it keeps a result up, and then moves on with the win still to save', async () => {
  await openLunchRun({}, EASY_TARGET_MS)
  await playPass()
  const tomorrow = addDays(new Date(), 1)
  jest.useFakeTimers({ now: tomorrow, advanceTimers: true, doNotFake: ['performance', 'setTimeout', 'clearTimeout'] })
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))
  await settle()
  expect(screen.getByText(/^Target beaten by/)).toBeOnTheScreen()
  await press('Gearing', 'tab')

  await waitFor(async () => expect(await storedChallenges()).toHaveLength(2)).finally(jest.useRealTimers)
  const [, { date, terms }] = await storedChallenges()
  expect(date).toBe(format(tomorrow, 'yyyy-MM-dd'))
  await screen.findByText(formatTime(terms.targetMs))
  await press('Save setup')
  await screen.findByRole('button', { name: 'Set in game' })
  expect(await storedChallenges()).toMatchObject([{ saved: { stripM: expect.any(Number) } }, { saved: null }])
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
      await ChallengeService.recordAttempt(day, timeMs, { ...OWN_GEARS, finalDrive: timeMs / 4000 })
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

  const reopen = async (day) => (await ChallengeService.open(day) as ChallengeService.LunchDay).challenge
  const driveOn = (carId: string, finalDrive: number, demo = false) =>
    addRun(carId, passDatagrams({ ratios: overallRatios({ ...OWN_GEARS, finalDrive }) }, { distanceM: 850 }), demo)

  test('is proven only by a later real pass with its gears set, and keeps that when saved again', async () => {
    const { day, challenge } = await openDay()
    const gearing = { ...OWN_GEARS, finalDrive: 3.47 }
    await ChallengeService.saveSetup(challenge, gearing, 12_340)
    await driveOn(day.carId, 3.42)
    await driveOn(day.carId, 3.47)
    await setTabs(day.carId, 'gearing')
    await driveOn(day.carId, 3.42)
    await VerdictService.keepAs(await driveOn(day.carId, 3.47, true), 'drag')
    expect(await storedChallenges()).toMatchObject([{ provenRunId: null }])

    const driveLive = async (distanceM: number) => {
      await openDash()
      await press('Start run')
      await screen.findByText('Drive to begin')
      await sendAll(passDatagrams({ ratios: overallRatios(gearing) }, { distanceM, packetsPerS: 30 }))
      await press('Stop run')
    }
    await driveLive(180)
    await screen.findByText(/^This pass ended after \d+ ft\. To prove your Lunch Run setup/)
    await driveLive(850)
    await screen.findByText(/^This pass proves your Lunch Run setup: .* 12\.34 s virtual/)
    const [{ provenRunId: runId }] = await storedChallenges()
    await ChallengeService.saveSetup(await reopen(day), gearing, 12_900)
    await openLink('Lunch Run')
    expect(await screen.findByText(/^Proven: \d+\.\d\d s real, 12\.34 s virtual$/)).toBeOnTheScreen()

    await PlanService.dispatch(day.carId, { type: 'partTicked', part: 'enginePower' })
    await screen.findByText(/^Proven: .* · Other parts$/)

    await VerdictService.remove(runId)
    await screen.findByText(/Not proven/)
  })

  test('is built again, without its win, when a run that it came from is deleted', async () => {
    const { day, challenge } = await openDay()
    await ChallengeService.recordAttempt(day, 1000, OWN_GEARS)
    await addRun(day.carId, passDatagrams({ weightKg: 2400 }, { distanceM: 850 }))
    await VerdictService.remove(challenge.runIds[0])

    expect(await ChallengeService.open({ ...day, date: '2030-05-18' })).toMatchObject({ unsaved: [] })
    expect((await reopen(day)).terms.targetMs).toBeGreaterThan(challenge.terms.targetMs)
    expect((await reopen(day)).bestMs).toBeNull()
  })
})
