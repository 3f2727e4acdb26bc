import { type Game, GEAR_KEYS, toSi } from '@ctc/contract'
import {
  bestGearing,
  english,
  gearRatios,
  installPart,
  parseCar,
  removePart,
  setupFromTyped,
  speedPerRatioOf,
  stripLengthM,
  timeGearing,
  type TuneStyle,
} from '../src'
import { ENGINES, modelOf } from './engines'
import {
  COUPE,
  expectWithin,
  follow,
  gameCar,
  gearingOf,
  gearSpeedsKmh,
  instructedKmh,
  notesOf,
  setupOf,
  speedsAfter,
  tune,
} from './game'

/** The speed at which the last gear of the pass meets the limiter. */
const finishKmh = (...[car, style, more]: Parameters<typeof speedsAfter>) =>
  speedsAfter(car, style, more)[tune(setupOf(car), style, more).gearing.gearsUsed - 1]

test.each<[TuneStyle, number]>([
  ['dragQuarter', 310],
  ['dragHalf', 370],
  ['dragMile', 430],
  ['dragCustom', 370],
])('%s ends its last gear near the trap speed that stock cars’ times give, erring tall', (style, perRootKwPerKg) => {
  for (const figures of [
    { powerKw: 110, weightKg: 1100 },
    { powerKw: 300, weightKg: 1400 },
    { powerKw: 700, weightKg: 1600, drivetrain: 'AWD' as const },
  ]) {
    const usualKmh = perRootKwPerKg * Math.cbrt(figures.powerKw / figures.weightKg)
    expectWithin(0.98 * finishKmh(gameCar(figures), style), 1.04 * usualKmh, 0.05)
  }
})

test('longer strips get taller gears, up to the top speed', () => {
  const car = gameCar()
  const speeds = [50, 100, 200, 400, 800, 1600, 3000, 5000].map((stripM) => finishKmh(car, 'dragCustom', { stripM }))
  expect(speeds).toEqual([...new Set(speeds)].sort((a, b) => a - b))
  expectWithin(0.98 * speeds.at(-1)!, tune(setupOf(car), 'dragMile').gearing.topSpeedKmh, 0.015)
})

describe('a ten-speed over a quarter mile', () => {
  const passIn = (game: Game, hasGraph = true) => {
    const car = gameCar({ game }, { gears: 10, hasGraph })
    const result = tune(setupOf(car), 'dragQuarter')
    return { result, used: result.gearing.gearsUsed, speeds: gearSpeedsKmh(follow(car, result.changes)) }
  }

  test('uses only the gears that pay for the game’s shifts', () => {
    expect([passIn('fh5').used, passIn('fh6').used]).toEqual([5, 7])
  })

  test('has the rest in order just beyond the trap speed, and says so', () => {
    const { result, used, speeds } = passIn('fh5')
    expect(speeds).toEqual([...new Set(speeds)].sort((a, b) => a - b))
    expect(speeds[9] / speeds[used - 1]).toBeLessThan(1.14)
    expect(notesOf(result)).toContain('pass in gear 5')
    expect(english(result.changes.find(({ field }) => field === 'gear6')!.reason)).toMatch(/^A spare/)
  })

  test('with no graph, names the gear to line up', () => {
    const { result, used, speeds } = passIn('fh5', false)
    expect(gearingOf(result)[0].instruction!.note.params).toMatchObject({ gear: used })
    expectWithin(speeds[used - 1], instructedKmh(result), 0.005)
  })
})

describe.each([['fh5', 0.135], ['fh6', 0.025]] as const)('in %s, against the best gearbox', (game, shiftS) => {
  const lossS = (shares: number[], style: TuneStyle, isMeasured: boolean, { powerKw = 300, gripG = 0.9 } = {}) => {
    const model = modelOf(shares, { powerKw, gripG })
    const speeds = { speedPerRatioKmh: 3.6 * speedPerRatioOf(model), topSpeedKmh: 290 * Math.cbrt(powerKw / 300) }
    const car = gameCar({ game, powerKw }, { gears: 10, ...speeds })
    const { values: gearing } = tune(setupOf(car), style, isMeasured ? { engine: { model } } : {})
    const course = { model, shiftS, stripM: stripLengthM(style)! }
    return (
      timeGearing(course, gearing).timeS - bestGearing(course, { gearing, open: ['finalDrive', ...GEAR_KEYS] }).timeS
    )
  }

  test.each(Object.entries(ENGINES))('a quarter mile on a measured %s engine loses under 0.1 s', (_, shares) => {
    expect(lossS(shares, 'dragQuarter', true)).toBeLessThan(0.1)
  })

  test.each(['dragQuarter', 'dragHalf', 'dragMile'] as const)('%s from photos alone loses under 0.1 s', (style) => {
    expect(lossS(ENGINES.peaky, style, false)).toBeLessThan(0.1)
  })

  test('from photos alone, a strong car whose turbo comes in late does not bog at the line', () => {
    expect(lossS(ENGINES.laggy, 'dragQuarter', false, { powerKw: 700, gripG: 1.05 })).toBeLessThan(0.1)
  })
})

test('more grip at the launch shortens first gear', () => {
  const firstWith = (launchGripG: number) => speedsAfter(gameCar(), 'dragQuarter', { engine: { launchGripG } })[0]
  expect(firstWith(1.4)).toBeLessThan(0.8 * firstWith(0.7))
})

test.each([4000, 5600, 6100, 6400, 6700])('every shift lands at or above a torque peak of %d rpm', (peakTorqueRpm) => {
  const result = tune(setupOf(gameCar({}, { gears: 10 })), 'dragQuarter', {
    engine: { limiterRpm: 7600, peakTorqueRpm },
  })
  const gears = gearRatios(result.values)
  expect(Math.min(...gears.slice(1).map((ratio, gear) => 7600 * ratio / gears[gear]))).toBeGreaterThan(peakTorqueRpm)
  expect(notesOf(result)).not.toContain('peak torque')
})

test('too few gears to stay above peak torque do not bog, and the tune says so', () => {
  const car = gameCar({}, { gears: 4 })
  const result = tune(setupOf(car), 'dragMile', { engine: { limiterRpm: 7600, peakTorqueRpm: 6500 } })
  expect(gearSpeedsKmh(follow(car, result.changes))[0]).toBeLessThan(100)
  expect(notesOf(result)).toContain('below peak torque')
})

describe('the transmission to buy', () => {
  const setupWith = (gears: number) => ({ ...setupFromTyped(parseCar(COUPE)), stock: { gears } })
  const transmissions = (...args: Parameters<typeof tune>) =>
    tune(...args)
      .parts.filter(({ name }) => english(name).includes('Transmission'))
      .map(
        ({ kind, state, name, benefit, params }) =>
          `${kind}, ${state}: ${english(name, params)}. ${english(benefit, params)}`,
      )

  test('is the car’s own race one where that has gears enough', () => {
    expect(transmissions(setupWith(10), 'dragQuarter'))
      .toEqual(['required, open: Race Transmission. Opens every gear. The quickest pass uses 7 of them.'])
  })

  test('has more gears where those are quicker, and ticking it changes the tune’s gearbox until it is unticked', () => {
    const setup = setupWith(3)
    expect(transmissions(setup, 'dragHalf')[1]).toMatch(/^upgrade, open: Race Transmission: 8 Speed/)
    const ticked = installPart(setup, 'eightSpeed')
    expect(transmissions(ticked, 'dragHalf')).toEqual([expect.stringMatching(/^upgrade, installed/)])
    expect(
      [setup, ticked, removePart(ticked, 'eightSpeed')].map((each) => gearRatios(tune(each, 'dragHalf').values).length),
    ).toEqual([3, 8, 3])
  })
})

test('a measured car needs no graph', () => {
  const { values, gearing } = tune(setupFromTyped(parseCar(COUPE)), 'dragQuarter', {
    engine: { speedPerRatioMs: toSi(1200, 'km/h') },
  })
  expectWithin(1200 / values.finalDrive! / gearRatios(values)[gearing.gearsUsed - 1], 202, 0.02)
})
