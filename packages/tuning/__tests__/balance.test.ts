import { type SliderKey, slidersOn, toSi } from '@ctc/contract'
import { confirmSetup, keptValue, mergeReadouts, parseCar, setInGame, setupFromTyped } from '../src'
import { changeOf, COUPE, follow, gameCar, notesOf, setupOf, shoot, trueMechBalance, tune } from './game'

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

  test.each([['balanced', 0.55], ['handling', 0.58]] as const)('%s meets %p, or stops at 6 and 60', (style, target) => {
    const { values, mechBalance } = tune(setup, style)
    const bars = [values.antirollFront!, values.antirollRear!]
    expect(mechBalance === target ? bars.map((bar) => bar >= 6 && bar <= 60) : bars)
      .toEqual(mechBalance === target ? [true, true] : [6, 60])
    expect(mechBalance).toBeGreaterThanOrEqual(0.54)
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

  test('is told what the panel reads after the bars, and again after the springs', () => {
    const soft = gameCar({}, { rollBias: 1.1, settings: { springFront: toSi(400, 'lb/in') } })
    const result = tune(setupOf(soft), 'balanced')
    const [, now, later] = /should read (0\.\d\d)\. The new springs then take it to (0\.\d\d)/.exec(notesOf(result))!
    expect(Math.abs(Number(now) - trueMechBalance(follow(soft, barsOf(result))))).toBeLessThan(0.012)
    expect([Number(now) > 0.58, later]).toEqual([true, '0.55'])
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
    expect([barsOf(result).map(({ field }) => field), result.mechBalance]).toEqual([['antirollFront'], 0.56])
  })

  test('with padlocked springs is trimmed all the same', () => {
    const stock = gameCar({}, { rollBias: 1.1, locked: slidersOn('springs'), settings: { springRear: 110_000 } })
    const { changes, mechBalance } = tune(setupOf(stock), 'balanced')
    expect(Math.abs(trueMechBalance(follow(stock, changes)) - mechBalance!)).toBeLessThan(0.012)
  })

  test('before its springs were shot is asked for them, unless they were set in between', () => {
    const { setup: barsOnly } = confirmSetup(mergeReadouts([shoot(car, 'stats'), shoot(car, 'antiroll')]))
    const first = tune(barsOnly, 'balanced')
    expect([first.mechBalance, notesOf(first)]).toEqual([undefined, expect.stringContaining('To trim the bars')])

    const withSprings = (shown: typeof car, before: typeof setup) =>
      tune(confirmSetup(mergeReadouts([shoot(shown, 'springs')]), before).setup, 'balanced')
    expect(barsOf(withSprings(car, barsOnly))).toEqual(barsOf(tune(setup, 'balanced')))
    const springs = first.changes.filter(({ page }) => page === 'springs')
    expect(withSprings(follow(car, springs), setInGame(barsOnly, springs)).mechBalance).toBeUndefined()
  })
})

test('a doubtful reading trims nothing', () => {
  const shots = (['stats', 'antiroll', 'springs'] as const).map((page) => shoot(gameCar(COUPE, { rollBias: 1 }), page))
  shots[1].fields.mechBalance!.confidence = 0.5
  expect(tune(confirmSetup(mergeReadouts(shots)).setup, 'balanced').mechBalance).toBeUndefined()
})
