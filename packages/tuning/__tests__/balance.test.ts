import { type SliderKey, slidersOn } from '@ctc/contract'
import { BIAS_STEPS, confirmSetup, keptValue, mergeReadouts, parseCar, setInGame, setupFromTyped } from '../src'
import { changeOf, COUPE, expectWithin, follow, gameCar, notesOf, setupOf, shoot, trueMechBalance, tune } from './game'

/** One player's readings of FH6's panel (bston97/tune-goon): both bars, both springs in lb/in, and Mech. Balance. */
const REAL_PANELS = {
  GR86: {
    figures: { powerKw: 216, weightKg: 1101, frontWeightPct: 54, drivetrain: 'AWD' },
    rows: [
      [48.1, 22.8, 607.6, 596.9, 0.5],
      [31.3, 30.1, 468.1, 374.9, 0.51],
      [30, 30, 468.1, 374.9, 0.51],
      [40, 65, 468.1, 374.9, 0.55],
      [20, 40, 468.1, 374.9, 0.54],
      [32.5, 65, 468.1, 374.9, 0.56],
      [30, 30, 328.1, 374.9, 0.55],
      [30, 30, 608.1, 374.9, 0.48],
    ],
  },
  Civic: {
    figures: { powerKw: 239, weightKg: 1360, frontWeightPct: 57, drivetrain: 'AWD' },
    rows: [
      [30.9, 21.5, 703, 596.6, 0.47],
      [30, 30, 703, 596.6, 0.49],
      [20, 40, 703, 596.6, 0.51],
      [32.5, 65, 703, 596.6, 0.52],
      [30, 30, 492, 596.6, 0.52],
      [30, 30, 914, 596.6, 0.46],
      [30, 30, 310.7, 596.6, 0.57],
      [30, 30, 1553.7, 596.6, 0.41],
    ],
  },
}

const slidersIn = ([antirollFront, antirollRear, springFront, springRear]: number[]) =>
  ({ antirollFront, antirollRear, springFront, springRear })
const barsOf = ({ changes }: ReturnType<typeof tune>) => changes.filter(({ page }) => page === 'antiroll')

describe.each(Object.entries(REAL_PANELS))('from the real %s’s first reading', (_, { figures, rows }) => {
  const setup = setupFromTyped(parseCar({ ...figures, values: { ...slidersIn(rows[0]), mechBalance: rows[0][4] } }))

  test('every other reading is foretold to the panel’s last digit', () => {
    for (const row of rows) {
      const own = Object.fromEntries(Object.entries(slidersIn(row)).map(([field, value]) => [field, { value }]))
      expect(Math.abs(tune(setup, 'balanced', { own }).mechBalance! - row[4])).toBeLessThan(0.011)
    }
  })

  test.each([['balanced', 0.55], ['handling', 0.58]] as const)('%s meets %p, or says why not', (style, target) => {
    const result = tune(setup, style)
    expect(result.mechBalance).toBeGreaterThanOrEqual(0.54)
    expect(notesOf(result).includes(`short of ${target}`)).toBe(result.mechBalance !== target)
  })
})

describe('a car whose panel was read', () => {
  const car = gameCar({}, { rollBias: 1.1 })
  const setup = setupOf(car)

  test.each([
    ['balanced', 0.55],
    ['handling', 0.58],
  ] as const)('reads %s’s %p once set, and then stays', (style, target) => {
    const result = tune(setup, style)
    const tuned = follow(car, result.changes)
    expect(result.mechBalance).toBe(target)
    expect(Math.abs(trueMechBalance(tuned) - target)).toBeLessThan(0.008)
    for (const drift of [0.97, 1, 1.03]) {
      const reshot = { ...tuned, rollBias: car.rollBias! * drift }
      expect(barsOf(tune(setupOf(reshot), style))).toEqual([])
      expect(barsOf(tune(setupOf(reshot, setInGame(setup, result.changes)), style))).toEqual([])
    }
  })

  test('is trimmed again if the panel then reads far from what was expected', () => {
    const tuned = follow(car, tune(setup, 'balanced').changes)
    const [front] = barsOf(tune(setupOf({ ...tuned, rollBias: 0.98 }), 'balanced'))
    expect(front.to).toBeLessThan(front.from!)
  })

  test('shares the trim between bars and springs, and the dampers follow the springs', () => {
    const [trimmed, base] = [setup, setupOf(gameCar())].map((each) => tune(each, 'handling').values)
    const moved = (field: SliderKey) => trimmed[field]! / base[field]!
    expect(Math.max(moved('antirollFront'), moved('springFront'))).toBeLessThan(0.95)
    expect(Math.min(moved('antirollRear'), moved('springRear'))).toBeGreaterThan(1.05)
    expectWithin(moved('reboundFront'), Math.sqrt(moved('springFront')), 0.01)
    expectWithin(moved('bumpRear'), Math.sqrt(moved('springRear')), 0.015)
  })

  test.each(['antiroll', 'springs'])('and read again with only its %s set, keeps the same tune', (tab) => {
    const first = tune(setup, 'handling')
    const halfway = follow(car, first.changes.filter(({ page }) => page === tab))
    expect(tune(setupOf({ ...halfway, rollBias: 1.13 }), 'handling').values).toMatchObject(first.values)
  })

  test.each([
    ['out of reach', gameCar({}, { rollBias: 0.85 }), /0\.5[0-3]\. It stops short of 0\.55, which would take/],
    ['behind a padlock', gameCar({}, { rollBias: 1, locked: slidersOn('antiroll') }), /locked or kept slider/],
    ['not for a rear engine', gameCar({ frontWeightPct: 39 }, { rollBias: 0.75 }), /the car is tail-heavy/],
  ])('is told when its target is %s', (_, shot, note) => {
    expect(notesOf(tune(setupOf(shot), 'balanced'))).toMatch(note)
  })

  test('is told when a kept slider takes it the wrong way', () => {
    const result = tune(setup, 'balanced', { own: { springFront: { value: 1500 } } })
    expect(result.mechBalance).toBeLessThan(trueMechBalance(car))
    expect(notesOf(result)).toContain('A locked or kept slider puts 0.55 out of reach')
  })

  test('gets half the trim at 45% front, and none at 40%', () => {
    const trimAt = (frontWeightPct: number) => {
      const [read, unread] = [0.6, undefined].map((rollBias) => setupOf(gameCar({ frontWeightPct }, { rollBias })))
      return tune(read, 'balanced').values.springRear! / tune(unread, 'balanced').values.springRear!
    }
    expect([50, 45, 40].map((pct) => trimAt(pct).toFixed(3))).toEqual(['1.150', '1.075', '1.000'])
  })

  test('aims 0.02 further for each step of the driver’s balance, from as far as it can reach', () => {
    const stepsOf = (rollBias: number) =>
      BIAS_STEPS.map((balance) => tune(setupOf(gameCar({}, { rollBias })), 'balanced', { bias: { balance } }))
    expect(stepsOf(1.22).map(({ mechBalance }) => mechBalance)).toEqual([0.51, 0.53, 0.55, 0.57, 0.59])
    const [, steady, middle] = stepsOf(0.8)
    expect(middle.mechBalance! - steady.mechBalance!).toBeCloseTo(0.02)
    expect(notesOf(steady)).not.toContain('short of')
  })

  test('in another style keeps that style’s bars, and still knows what the panel will read', () => {
    const [read, unread] = [tune(setup, 'drift'), tune(setupOf(gameCar()), 'drift')]
    expect([barsOf(read), unread.mechBalance]).toEqual([barsOf(unread), undefined])
    expect(Math.abs(read.mechBalance! - trueMechBalance(follow(car, read.changes)))).toBeLessThan(0.012)
  })

  test.each<SliderKey>(['antirollFront', 'antirollRear', 'springFront'])(
    'reaches its target around a kept %s',
    (field) => {
      const { changes } = tune(setup, 'balanced', { own: { [field]: keptValue(setup, field) } })
      expect(changeOf(changes, field)).toBeUndefined()
      expect(Math.abs(trueMechBalance(follow(car, changes)) - 0.55)).toBeLessThan(0.008)
    },
  )

  test('does not cancel a cure on one bar with the other', () => {
    const tuned = setInGame(setup, tune(setup, 'balanced').changes)
    const own = { antirollFront: { value: tuned.values.antirollFront! - 10, reason: 'REASON_DRIVEN' as const } }
    const result = tune(tuned, 'balanced', { own })
    expect([barsOf(result).map(({ field }) => field), result.mechBalance]).toEqual([['antirollFront'], 0.57])
  })

  test('with padlocked springs is trimmed all the same', () => {
    const stock = gameCar({}, { rollBias: 1.1, locked: slidersOn('springs'), settings: { springRear: 110_000 } })
    const { changes, mechBalance } = tune(setupOf(stock), 'balanced')
    expect(Math.abs(trueMechBalance(follow(stock, changes)) - mechBalance!)).toBeLessThan(0.012)
  })

  test('before its springs were shot is asked for them, unless they were set in between', () => {
    const barsOnly = confirmSetup(mergeReadouts([shoot(car, 'stats'), shoot(car, 'antiroll')]))
    const first = tune(barsOnly, 'balanced')
    expect([first.mechBalance, notesOf(first)]).toEqual([undefined, expect.stringContaining('To trim to Mech')])

    const withSprings = (shown: typeof car, before: typeof setup) =>
      tune(confirmSetup(mergeReadouts([shoot(shown, 'springs')]), before), 'balanced')
    expect(barsOf(withSprings(car, barsOnly))).toEqual(barsOf(tune(setup, 'balanced')))
    const springs = first.changes.filter(({ page }) => page === 'springs')
    expect(withSprings(follow(car, springs), setInGame(barsOnly, springs)).mechBalance).toBeUndefined()
  })
})

test('a doubtful reading trims nothing', () => {
  const shots = (['stats', 'antiroll', 'springs'] as const).map((page) => shoot(gameCar(COUPE, { rollBias: 1 }), page))
  shots[1].fields.mechBalance!.confidence = 0.5
  expect(tune(confirmSetup(mergeReadouts(shots)), 'balanced').mechBalance).toBeUndefined()
})
