import { GEAR_KEYS, slidersOn, toSi } from '@ctc/contract'
import {
  confirmSetup,
  editField,
  gearRatios,
  mergeReadouts,
  noteText,
  parseCar,
  setInGame,
  setupFromTyped,
  type TuneOptions,
  TUNE_STYLES,
  type TuneStyle,
} from '../src'
import {
  changeOf,
  COUPE,
  follow,
  gameCar,
  type GameCar,
  GEAR_COUNTS,
  gearSpeedsKmh,
  readout,
  setupOf,
  shootAll,
  tune,
} from './game'

/** Each gear's real speed at the limiter once the tune is set. */
const speedsAfter = (car: GameCar, style: TuneStyle, more: Partial<TuneOptions> = {}) =>
  gearSpeedsKmh(follow(car, tune(setupOf(car), style, more).changes))
const topAfter = (...args: Parameters<typeof speedsAfter>) => speedsAfter(...args).at(-1)!
const gearingOf = (result: ReturnType<typeof tune>) => result.changes.filter(({ page }) => page === 'gearing')
const notesOf = (result: ReturnType<typeof tune>) => result.notes.map((note) => noteText(note)).join('\n')

const expectWithin = (value: number, expected: number, share: number) =>
  expect(Math.abs(value / expected - 1)).toBeLessThanOrEqual(share)

describe('top gear', () => {
  test.each(GEAR_COUNTS)('of %d meets the panel’s top speed at 98%% of the limiter', (gears) => {
    const car = gameCar({}, { gears, topSpeedKmh: 255 })
    expectWithin(0.98 * topAfter(car, 'topSpeed'), 255, 0.004)
    expect(gearingOf(tune(setupOf(car), 'topSpeed')).some(({ flagged }) => flagged)).toBe(false)
  })

  test('aims past a top speed that short gears had capped', () => {
    const car = gameCar({}, { settings: { finalDrive: 5.8 } })
    expect(shootAll(car).fields.topSpeed).toMatchObject({ value: 140.6, unit: 'mph' })
    expectWithin(0.98 * topAfter(car, 'balanced'), 43 * Math.cbrt(300), 0.004)
  })

  test('is reached by the final drive alone when the gears are locked', () => {
    const car = gameCar({}, { locked: GEAR_KEYS, topSpeedKmh: 270 })
    expect(gearingOf(tune(setupOf(car), 'balanced'))).toMatchObject([
      { field: 'finalDrive', from: 3.4, to: 4.76, flagged: false },
    ])
    expectWithin(0.98 * topAfter(car, 'balanced'), 270, 0.004)
  })

  test('is lower for dirt and drift', () => {
    const [road, ...loose] = (['balanced', 'rally', 'crossCountry', 'compDrift', 'drift'] as const).map((style) =>
      topAfter(gameCar(), style),
    )
    expect(loose.map((speed) => Math.round((20 * speed) / road) / 20)).toEqual([0.85, 0.8, 0.85, 0.75])
  })

  test('needs only the final drive and top gear to have been read', () => {
    for (const hasGraph of [true, false]) {
      const car = gameCar({}, { hasGraph })
      const whole = tune(setupOf(car), 'balanced').values
      const { values } = tune(
        confirmSetup(editField(editField(shootAll(car), 'gear1', undefined), 'gear3', undefined)).setup,
        'balanced',
      )
      expectWithin(values.finalDrive! * values.gear6!, whole.finalDrive! * whole.gear6!, 0.004)
    }
  })

  test('follows telemetry over the graph', () => {
    const car = gameCar({}, { topSpeedKmh: 270 })
    const { values } = tune(setupOf(car), 'balanced', { engine: { speedPerRatioMs: toSi(900, 'km/h') } })
    expectWithin(0.98 * 900 / values.finalDrive! / values.gear6!, 270, 0.004)
  })
})

describe('without the graph', () => {
  const car = gameCar({}, { hasGraph: false })

  test.each(['balanced', 'drift', 'rally'] as const)(
    '%s keeps the overall top ratio, flagged, and says how to check it',
    (style) => {
      const result = tune(setupOf(car), style)
      expect(result.values).toMatchObject({ finalDrive: 3.4, gear6: 0.8 })
      expect(gearingOf(result).map(({ flagged, byKnob }) => [flagged, byKnob])).toContainEqual([true, false])
      expect(notesOf(result)).toContain('Move the final drive until')
    },
  )

  test('going back from drag restores the player’s own top ratio', () => {
    const { changes } = tune(setupOf(car), 'dragQuarter')
    const reshot = setupOf(follow(car, changes), setInGame(setupOf(car), changes))
    expect(tune(reshot, 'balanced').values).toMatchObject({ finalDrive: 3.4, gear6: 0.8 })
  })

  test('a final drive that the player corrected as told is left alone', () => {
    const { changes } = tune(setupOf(car), 'dragQuarter')
    const corrected = follow(car, changes)
    corrected.settings.finalDrive = 4.2
    const reshot = setupOf(corrected, setInGame(setupOf(car), changes))
    expect(gearingOf(tune(reshot, 'dragQuarter'))).toEqual([])
    expect(gearingOf(tune(reshot, 'dragMile')).length).toBeGreaterThan(4)
  })

  test.each([{ value: 240, confidence: 0.5 }, { value: 120 }])(
    'a doubtful graph, or one under the top speed, counts as none: %j',
    (graph) => {
      const shot = readout('gearing', {
        finalDrive: 3.4,
        gear1: 3,
        gear2: 1.6,
        gear3: 1,
        topSpeed: { value: 170, unit: 'mph' },
        topGearSpeed: { ...graph, unit: 'mph' },
      })
      expect(confirmSetup(mergeReadouts([readout('stats', { ...COUPE }), shot])).setup.build.speedSource).toBe(
        'assumed',
      )
    },
  )
})

describe('drag', () => {
  test.each<[TuneStyle, number]>([
    ['dragQuarter', 310],
    ['dragHalf', 370],
    ['dragMile', 430],
    ['dragCustom', 370],
  ])('%s tops out near its trap speed', (style, perRootKwPerKg) => {
    for (const figures of [
      { powerKw: 110, weightKg: 1100 },
      { powerKw: 300, weightKg: 1400 },
      { powerKw: 700, weightKg: 1600, drivetrain: 'AWD' as const },
    ]) {
      expectWithin(
        0.98 * topAfter(gameCar(figures), style),
        perRootKwPerKg * Math.cbrt(figures.powerKw / figures.weightKg),
        0.06,
      )
    }
  })

  test('longer strips get taller gears, up to the top speed', () => {
    const speeds = [50, 100, 200, 400, 800, 1600, 3000, 5000].map((stripM) =>
      topAfter(gameCar({}, { topSpeedKmh: 280 }), 'dragCustom', { stripM }),
    )
    expect(speeds).toEqual([...new Set(speeds)].sort((a, b) => a - b))
    expectWithin(speeds[0], 97, 0.02)
    expectWithin(0.98 * speeds.at(-1)!, 280, 0.01)
  })

  test('first gear neither bogs on a hypercar nor is over at once on a hatchback', () => {
    expectWithin(speedsAfter(gameCar({ powerKw: 1100, weightKg: 1100 }), 'dragMile')[0], 115, 0.01)
    expectWithin(
      speedsAfter(gameCar({ powerKw: 90, weightKg: 1100, drivetrain: 'FWD', frontWeightPct: 62 }), 'dragQuarter')[0],
      49,
      0.03,
    )
  })

  test('more grip at the launch shortens first gear', () => {
    const firstWith = (launchGripG: number) => speedsAfter(gameCar(), 'dragQuarter', { engine: { launchGripG } })[0]
    expect(firstWith(1.4)).toBeLessThan(0.8 * firstWith(0.7))
  })

  test.each([4000, 5600, 6100, 6400, 6700])(
    'every shift lands at or above a torque peak of %d rpm',
    (peakTorqueRpm) => {
      const result = tune(setupOf(gameCar()), 'dragQuarter', { engine: { limiterRpm: 7600, peakTorqueRpm } })
      const gears = gearRatios(result.values)
      expect(Math.min(...gears.slice(1).map((ratio, gear) => (7600 * ratio) / gears[gear]))).toBeGreaterThanOrEqual(
        peakTorqueRpm - 1e-6,
      )
      expect(notesOf(result)).not.toContain('peak torque')
    },
  )

  test('too few gears for that put the gap in the first shift, and say so', () => {
    const result = tune(setupOf(gameCar({}, { gears: 4 })), 'dragMile', {
      engine: { limiterRpm: 7600, peakTorqueRpm: 6500 },
    })
    const { gear2, gear3, gear4 } = result.values
    expect(Math.min(gear3! / gear2!, gear4! / gear3!) * 7600).toBeGreaterThanOrEqual(6500)
    expect(notesOf(result)).toContain('The first shift drops below peak torque')
  })
})

test('an electric car’s single gear is tuned along with its final drive', () => {
  const car = gameCar(
    { powerKw: 750, weightKg: 2160, drivetrain: 'AWD' },
    { gears: 1, speedPerRatioKmh: 1900, topSpeedKmh: 350, settings: { finalDrive: 3, gear1: 1.6 } },
  )
  const { values, changes } = tune(setupOf(car), 'dragQuarter')
  expect(gearRatios(values)).toHaveLength(1)
  expect(changeOf(changes, 'gear1')).toMatchObject({ from: 1.6, flagged: false })
  expectWithin(0.98 * topAfter(car, 'dragQuarter'), 310 * Math.cbrt(750 / 2160), 0.05)
})

test.each([4, 6, 10] as const)(
  'a drift tune with %d gears names one that spins past 130 km/h before the limiter',
  (gears) => {
    const car = gameCar({}, { gears })
    const [, gear, mph] = /Slide in gear (\d+).* (\d+) mph/.exec(notesOf(tune(setupOf(car), 'drift')))!
    const speed = speedsAfter(car, 'drift')[Number(gear) - 1]
    expect(speed).toBeGreaterThan(130)
    expect(speed).toBeLessThan(175)
    expectWithin(Number(mph) * 1.609, speed, 0.01)
  },
)

test('an engine that peaks early gets a hint to gear taller', () => {
  expect(notesOf(tune(setupOf(gameCar()), 'topSpeed', { engine: { limiterRpm: 8000, peakPowerRpm: 6344 } }))).toContain(
    'Power peaks at 6344 rpm',
  )
})

describe.each(TUNE_STYLES)('%s, with nothing remembered,', (style) => {
  const car = gameCar({}, { gears: 7 })
  const first = tune(setupOf(car), style)

  test('changes nothing on shots of its own tune', () => {
    expect(tune(setupOf(follow(car, first.changes)), style).changes).toEqual([])
  })

  test('changes nothing when its values are typed in', () => {
    expect(tune(setupFromTyped(parseCar({ ...COUPE, values: first.values })), style).changes).toEqual([])
  })
})

test('typed gears that rise are put in order around the same top ratio', () => {
  const { values } = tune(
    setupFromTyped(parseCar({ ...COUPE, values: { finalDrive: 4, gear1: 0.7, gear2: 2, gear3: 1 } })),
    'balanced',
  )
  expect(gearRatios(values)).toEqual([...gearRatios(values)].sort((a, b) => b - a))
  expectWithin(values.finalDrive! * values.gear3!, 4, 0.005)
})

test('a locked gearbox gets no change and no advice', () => {
  const result = tune(setupOf(gameCar({}, { locked: slidersOn('gearing'), hasGraph: false })), 'drift')
  expect([...gearingOf(result), ...result.notes.filter(({ topic }) => topic === 'gearing')]).toEqual([])
})
