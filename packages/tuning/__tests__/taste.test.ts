import { fromSi, PAGE_TYPES } from '@ctc/contract'
import { clamp, isEqual, omit, pick, uniqBy } from 'es-toolkit'
import fc from 'fast-check'
import {
  type Bias, BIAS_KEYS, BIAS_STEPS, biasKeysOf, confirmSetup, isBiasSpent, parseCar,
  type SetupState, type Tune, TUNE_STYLES, type TuneStyle,
} from '../src'
import { leaningOf } from '../src/formulas/suspension'
import { RECIPES } from '../src/styles'
import {
  ALL_BUT_TIRES, COUPE, follow, gameCar, type GameCar, LISTED, setupOf, shoot, trueMechBalance, tune,
} from './game'
import { after, changesOf, CONTEXT, planOf, read, set, view } from './planSteps'

/** The softest front bar and the stiffest rear one that players' tunes have. */
const BAR_LIMITS = {
  balanced: { RWD: [15, 40], AWD: [15, 45], FWD: [8, 40] },
  handling: { RWD: [15, 50], AWD: [8, 58], FWD: [6, 50] },
}

/** Which way a step up moves each slider. It moves no other. */
const WAYS = {
  balance: (field: string) => /^(antiroll|spring|rebound|bump)/.test(field) ? (field.endsWith('Rear') ? 1 : -1) : 0,
  stiffness: (field: string) => (/^(spring|rebound|bump)/.test(field) ? 1 : 0),
}

const reading = (car: GameCar, balance: number): GameCar => {
  const odds = (share: number) => share / (1 - share)
  return { ...car, rollBias: odds(balance) / odds(trueMechBalance({ ...car, rollBias: 1 })) }
}

/** What `setupOf` gives for a six-speed. One clean shot of each page needs no merging, which is half of its cost. */
const reshotSetup = (car: GameCar) => {
  const pages = PAGE_TYPES.map((page) => shoot(car, page).fields)
  const fields = Object.assign({ gearCount: { value: 6, confidence: 1 } }, ...pages)
  return confirmSetup({ fields, locked: [], unread: [], earlier: {} })
}

const limitFaults = (setup: SetupState, style: TuneStyle, bias: Bias, { values, ranges }: Tune) => {
  const [softest, stiffest] = BAR_LIMITS[style]?.[setup.car.drivetrain] ?? [1, 65]
  const byWeight = leaningOf({ setup, recipe: RECIPES[style], bias: pick(bias, biasKeysOf(style)) })(0)
  const base = (spring: string) => clamp(fromSi(byWeight[spring], 'lb/in'), ranges[spring].min, ranges[spring].max)
  return [
    ...['antirollFront', 'antirollRear'].filter((bar) => !(values[bar] >= softest && values[bar] <= stiffest)),
    // A spring within its slider's smallest change stays as it is.
    ...['springFront', 'springRear'].filter((spring) => !(Math.abs(values[spring] / base(spring) - 1) < 0.156)),
  ].map((field) => `${field} is past its limit`)
}

const stepFaults = (key: keyof Bias, style: TuneStyle, lower: Tune, higher: Tune) => {
  if (!biasKeysOf(style).includes(key)) {
    return isEqual(lower, higher) ? [] : [`${key} moves a style that has no use for it`]
  }
  const movedBy = (field: string) => Math.sign(higher.values[field] - lower.values[field])
  // Other springs take other bars to hold the same Mech. Balance.
  const isRetrimmed = (field: string) => key === 'stiffness' && style in BAR_LIMITS && field.startsWith('antiroll')
  return Object.keys(lower.values)
    .filter((field) => movedBy(field) !== 0 && movedBy(field) !== WAYS[key](field) && !isRetrimmed(field))
    .map((field) => `${key} moves ${field} the wrong way`)
}

test('every listed car and style, at any reading: within limits, one way by taste, and settled once set', () => {
  const cars = uniqBy(LISTED, (figures) => Object.values(omit(figures, ['game'])).join())
  expect(reshotSetup(reading(gameCar(), 0.5))).toEqual(setupOf(reading(gameCar(), 0.5)))
  const anyStep = fc.constantFrom(...BIAS_STEPS)
  const draws = fc.sample(fc.record({
    percent: fc.noBias(fc.integer({ min: 40, max: 65 })),
    bias: fc.record({ balance: anyStep, stiffness: anyStep }),
    key: fc.constantFrom(...BIAS_KEYS),
  }), { seed: 22, numRuns: cars.length })
  // The four strips share one chassis and their search is slow, so each car takes one of them.
  const stylesFor = (index: number) => TUNE_STYLES.filter((style, place) => !/^drag/.test(style) || place === index % 4)

  const faults = cars.flatMap((figures, index) => {
    const { percent, bias, key } = draws[index]
    const car = reading(gameCar(figures), percent / 100)
    const setup = setupOf(car)
    return stylesFor(index).flatMap((style) => {
      const result = tune(setup, style, { bias })
      const step = bias[key] > 0 ? -1 : 1
      const stepped = tune(setup, style, { bias: { ...bias, [key]: bias[key] + step } })
      const again = tune(reshotSetup(follow(car, result.changes)), style, { bias })
      return [
        ...limitFaults(setup, style, bias, result),
        ...step > 0 ? stepFaults(key, style, result, stepped) : stepFaults(key, style, stepped, result),
        ...again.changes.map(({ field }) => `${field} changes again`),
      ].map((fault) => `${JSON.stringify([figures, percent, bias])} ${style}: ${fault}`)
    })
  })
  expect([faults.length, faults.slice(0, 10)]).toEqual([0, []])
}, 300_000)

test.each(TUNE_STYLES)('each step of a preference that %s uses moves its springs, and the middle nothing', (style) => {
  const setup = setupOf(gameCar({}, { springs: /rally|cross/.test(style) ? 'rally' : 'race' }))
  for (const key of biasKeysOf(style)) {
    const rates = BIAS_STEPS.map((step) => tune(setup, style, { bias: { [key]: step } }).values.springFront)
    expect(new Set(rates).size).toBe(5)
  }
  expect(tune(setup, style, { bias: { balance: 0, stiffness: 0 } })).toEqual(tune(setup, style))
})

const lean = (balance: number) => ({ type: 'biasChosen', bias: { balance } }) as const

describe.each([[1, 0.56], [-1, 0.54]])('a step of %d, on a set tune whose panel then reads %d,', (step, balance) => {
  const car = gameCar({}, { rollBias: 1.2 })
  const tuned = reading(follow(car, changesOf(planOf(car))), balance)
  const reshot = after(planOf(car), { type: 'allSet' }, read(tuned))
  const stepped = after(reshot, lean(step))

  test('moves the car that way, and taking it back moves nothing', () => {
    const { from, to } = changesOf(stepped).find(({ field }) => field === 'antirollRear')
    expect([changesOf(reshot), Math.sign(to - from), changesOf(after(stepped, lean(0)))]).toEqual([[], step, []])
  })

  test.each(['antiroll', 'springs'])('holds once %s is set first, and after new shots', (page) => {
    const halfway = after(stepped, set(page))
    expect(view(halfway).tune.values).toEqual(view(stepped).tune.values)
    expect(changesOf(after(halfway, read(follow(tuned, changesOf(stepped)))))).toEqual([])
  })
})

test.each([
  ['with room', { rollBias: 1.22 }, []],
  ['at its limits', { rollBias: 0.8 }, [1, 2]],
  ['that awaits its parts', { rollBias: 0.8, locked: ALL_BUT_TIRES }, []],
])('a car %s knows which steps do no more', (_, more, spent) => {
  const plans = BIAS_STEPS.map((step) => after(planOf(gameCar({}, more)), lean(step)))
  expect(BIAS_STEPS.filter((_, at) => isBiasSpent(plans[at], view(plans[at]), CONTEXT, 'balance'))).toEqual(spent)
})

describe('a typed bias', () => {
  test('is read as people type it', () => {
    expect(parseCar({ ...COUPE, Bias: { Balance: '+2', stiffness: '−1' } }).bias).toEqual({ balance: 2, stiffness: -1 })
  })

  test.each([
    [{ bias: { balance: 3 } }, '"balance" must be from -2 to 2'],
    [{ bias: { stiffness: 0.5 } }, '"stiffness" must be a whole number'],
    [{ bias: { stifness: 1 } }, '"bias" holds balance and stiffness'],
    [{ balance: 1 }, '"bias" holds balance and stiffness'],
    [{ bias: 1 }, '"bias" must be a JSON object'],
  ])('%j is refused', (typed, message) => {
    expect(() => parseCar({ ...COUPE, ...typed })).toThrow(message)
  })
})
