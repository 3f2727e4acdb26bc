import { GEAR_KEYS } from '@ctc/contract'
import { bestGearing, type Gearing } from '@ctc/tuning'
import {
  createChallenge,
  DEMO_CAR,
  passToSave,
  proofOf,
  shortOfProofM,
  startLunchRun,
  type Challenge,
  type LunchRunState,
} from '../src'
import { timeAt } from '../src/run/passes'
import { DEMO_GEARING, doubleOf, geared, historyOf, passOf, runOf, setupOf, TALL_GEARING, withTorque } from './drives'

const demo = doubleOf(historyOf([passOf()]))
const DATES = Array.from({ length: 8 }, (_, day) => `2027-02-${10 + day}`)
const REACTION_MS = 300

const isOver = ({ status }: LunchRunState) => status !== 'RUNNING' && status !== 'STAGED'

const feather = (throttle: number, { slip }: LunchRunState) =>
  Math.min(1, throttle + (slip > 1.2 ? -0.05 : slip > 0.9 ? 0 : 0.1))

/** Holds the launch throttle, and floors it from some gear on. */
const floorFrom = (gear: number) => (throttle: number, seen: LunchRunState) => seen.gear >= gear ? 1 : throttle

/** Plays to the end. The thumb moves once a reaction time, going by what the screen showed a reaction time before. */
const play = (challenge: Challenge, gearing: Gearing, start: number, react = feather, frameMs = 16) => {
  const step = startLunchRun(challenge, gearing)
  let throttle = start
  let seen = step(0, throttle)
  for (let nowMs = 0; !isOver(seen); nowMs += REACTION_MS) {
    for (let frame = nowMs + frameMs; frame < nowMs + REACTION_MS; frame += frameMs) {
      step(frame, throttle)
    }
    throttle = nowMs === 0 ? throttle : react(throttle, seen)
    seen = step(nowMs + REACTION_MS, throttle)
  }
  return seen
}

/** The best of a lunch break's attempts, each staged at another throttle. */
const bestAttempt = (challenge: Challenge, gearing: Gearing) => [0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9]
  .flatMap((start) => [feather, floorFrom(2)].map((react) => play(challenge, gearing, start, react, REACTION_MS)))
  .sort((a, b) => a.timeMs - b.timeMs)[0]

describe('the challenge', () => {
  test('the date decides the strip and the grip, and it survives being stored', () => {
    const challenges = DATES.map((date) => createChallenge(demo, date))
    expect(JSON.parse(JSON.stringify(challenges[0]))).toEqual(createChallenge(demo, DATES[0]))
    expect(new Set(challenges.map(({ stripM }) => stripM)).size).toBe(4)
    expect(new Set(challenges.map(({ gripShare }) => gripShare)).size).toBe(DATES.length)
  })

  test('the target is the optimum plus 3%', () => {
    const challenge = createChallenge(demo, DATES[0])
    expect(challenge.targetMs).toBe(Math.round(bestGearing(challenge, challenge.gearbox).timeS * 1030))
  })

  test('a locked gearbox sets a target that needs no gearing, and saves none', () => {
    const locked = setupOf({}, { locked: ['finalDrive', ...GEAR_KEYS.slice(0, 6)] })
    const challenge = createChallenge(doubleOf(historyOf([passOf(geared(TALL_GEARING))], locked)), DATES[0])
    expect(bestAttempt(challenge, challenge.gearbox.gearing).status).toBe('BEATEN')
    expect(passToSave(challenge, challenge.gearbox.gearing, 0, 0).values).toEqual({})
  })
})

describe('playing', () => {
  const cars = {
    'the demo car': DEMO_CAR,
    'twice the power': withTorque(2),
    'half the power, front-driven': {
      ...withTorque(0.5),
      gripG: 0.6,
      car: { ...DEMO_CAR.car, drivetrain: 'FWD' as const },
    },
  }

  test.each(Object.entries(cars))(
    'with %s, good gears and a human thumb beat every day\'s target, and poor gears miss it',
    (_, rig) => {
      const double = doubleOf(historyOf([passOf(rig)]))
      for (const date of DATES) {
        const challenge = createChallenge(double, date)
        expect([date, bestAttempt(challenge, bestGearing(challenge, challenge.gearbox).gearing).status]).toEqual([
          date,
          'BEATEN',
        ])
        expect(bestAttempt(challenge, { ...TALL_GEARING, finalDrive: 2.2, gear1: 1.5, gear2: 1.4 }).status).toBe(
          'MISSED',
        )
      }
    },
  )

  const GEARBOXES = {
    open: setupOf(),
    unread: setupOf({}),
    'final drive only': setupOf({ finalDrive: 3.42 }, { locked: GEAR_KEYS.slice(0, 6) }),
    locked: setupOf({}, { locked: ['finalDrive', ...GEAR_KEYS.slice(0, 6)] }),
  }

  test.each(Object.entries(cars))('with %s, flooring it with no edits loses, and the day can be won', (name, rig) => {
    const summary = passOf(rig)
    for (const [gearbox, setup] of Object.entries(GEARBOXES)) {
      const double = doubleOf(historyOf([summary], setup))
      for (const date of DATES.slice(0, 4)) {
        const challenge = createChallenge(double, date)
        const floored = play(challenge, challenge.gearbox.gearing, 1, () => 1, REACTION_MS)
        const best = bestAttempt(challenge, bestGearing(challenge, challenge.gearbox).gearing)
        expect([gearbox, date, floored.status]).toEqual([gearbox, date, 'MISSED'])
        // With its own short first gear, the strongest car needs a finer thumb than this one.
        expect(best.timeMs / challenge.targetMs).toBeLessThan(name === 'twice the power' ? 1.015 : 1)
      }
    }
  })

  test('too much throttle spins the tires and costs time', () => {
    const challenge = createChallenge(doubleOf(historyOf([passOf(withTorque(2))])), DATES[0])
    const step = startLunchRun(challenge, DEMO_GEARING)
    step(0, 1)
    expect(step(800, 1).slip).toBe(2)
    expect(play(challenge, DEMO_GEARING, 1, () => 1).timeMs).toBeGreaterThan(
      bestAttempt(challenge, DEMO_GEARING).timeMs + 50,
    )
  })

  test('the frame rate makes no difference', () => {
    const challenge = createChallenge(demo, DATES[1])
    const [first, ...others] = [1000 / 120, 1000 / 60, 37, 299].map((frameMs) =>
      play(challenge, DEMO_GEARING, 0.6, feather, frameMs),
    )
    expect(others).toEqual([first, first, first])
  })

  test('the clock waits for the throttle, and a car that stops short is called off', () => {
    const step = startLunchRun(createChallenge(demo, DATES[0]), DEMO_GEARING)
    expect([step(0, 0), step(5000, 0)]).toMatchObject([
      { status: 'STAGED' },
      { status: 'STAGED', timeMs: 0, speedMs: 0 },
    ])
    step(6000, 0.2)
    expect(step(6100, 0)).toMatchObject({ status: 'RUNNING', timeMs: 100 })
    expect(step(1e7, 0).status).toBe('TIMED_OUT')
  })
})

describe('a saved setup', () => {
  const challenge = createChallenge(demo, DATES[0])
  const gearing = { ...DEMO_GEARING, finalDrive: 3.76 }
  const saved = passToSave(challenge, gearing, 9000, 0)
  const nearly = { ...gearing, finalDrive: 3.7 }
  const runOn = (values: Gearing, driven: Gearing, share = 1.05) =>
    ({ ...runOf(passOf(geared(driven), { distanceM: challenge.stripM * share })), values })
  const proof = (...drive: Parameters<typeof runOn>) => proofOf(saved, [runOn(...drive)])?.provenMs

  test('is proven by a whole pass on its gears, with that pass\'s time', () => {
    const [pass] = passOf(geared(gearing), { distanceM: challenge.stripM * 1.05 }).passes
    expect(proof(gearing, gearing)).toBe(Math.round(timeAt(pass, challenge.stripM) * 1000))
  })

  test('is not proven by a short pass, by gears that were never set, or by gears that were only said to be', () => {
    expect([proof(gearing, gearing, 0.8), proof(nearly, nearly), proof(nearly, gearing), proof(gearing, nearly)])
      .toEqual([undefined, undefined, undefined, undefined])
  })

  test('is not proven by a run from before the save, by the demo drive or by another car', () => {
    const run = runOn(gearing, gearing)
    expect(proofOf({ ...saved, savedAtMs: 1 }, [run])).toBeUndefined()
    expect(proofOf(saved, [{ ...run, standing: 'demo' }, { ...run, standing: 'otherCar' }])).toBeUndefined()
  })

  test('a pass is called too short only where that is all it lacks', () => {
    expect(shortOfProofM(saved, runOn(gearing, gearing, 0.8))).toBeCloseTo(challenge.stripM * 0.8, -1)
    expect([runOn(gearing, gearing), runOn(nearly, nearly, 0.8)].map((run) => shortOfProofM(saved, run)))
      .toEqual([undefined, undefined])
  })
})
