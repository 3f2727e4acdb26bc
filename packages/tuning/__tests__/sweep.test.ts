import { isTrusted } from '@ctc/contract'
import { mapValues, omit } from 'es-toolkit'
import fc from 'fast-check'
import { isComplete, mergeReadouts, NEW_SWEEP, seeFrame, tally, wantsDetail } from '../src'

const doubt = (value: number) => ({ value, confidence: 0.6 })
const page = (pageType, values, rest = {}): any => ({
  pageType,
  fields: mapValues(values, (value) => typeof value === 'object' ? value : { value, confidence: 0.95 }),
  locked: [],
  ranges: {},
  candidates: [],
  ...pageType === 'gearing' && { gearList: { endSeen: true } },
  ...rest,
})

const bars = (antirollFront, antirollRear = 30, rest = {}) => page('antiroll', { antirollFront, antirollRear }, rest)
const BRAKES = page('brakes', { brakeBalance: 50, brakePressure: 100 })
const SPEEDS = { topSpeed: 170, topGearSpeed: 180, graphEndSpeed: 190 }
const GEARS = { finalDrive: 3.7, gear1: 3, gear2: 2, gear3: 1.5, gear4: 1.2, ...SPEEDS }
const SPECS = { powerKw: 200, weightKg: 1200, frontWeightPct: 50 }
const stats = (carId: string, panel = 'specs') => page(
  'stats',
  { name: carId, drivetrain: 'RWD', piValue: 600, ...panel === 'specs' && SPECS },
  { panel, candidates: [{ carId, label: carId, score: 0.95 }] },
)
const OTHER_SCREEN = {}

/** Plays readouts and refusals, and gives what followed each. */
const play = (...frames) => {
  let sweep = NEW_SWEEP
  return frames.map((frame) => {
    const step = seeFrame(sweep, frame.pageType ? { readout: frame } : frame)
    sweep = step.sweep
    return step
  })
}
const caughtAt = (...frames) => play(...frames).flatMap(({ caught }, index) => caught ? index : [])
const lastCatch = (...frames) => play(...frames).findLast(({ caught }) => caught).caught

describe('a sweep', () => {
  test.each([
    ['one frame is not enough', [bars(20), BRAKES], []],
    ['two that agree count once, however long the page stays', Array(30).fill(bars(20)), [1]],
    ['a fade between them does no harm', [bars(20), OTHER_SCREEN, bars(20)], [2]],
    ['a misread frame agrees with none', [bars(28), bars(20), bars(20), bars(28), bars(20), bars(20)], [2]],
    ['going back to a page brings nothing new', [bars(20), bars(20), BRAKES, BRAKES, bars(20), bars(20)], [1, 3]],
    ['two cars with the same figures do not agree', [stats('gr86'), stats('brz')], []],
    ['Ratings and Specs each count', [...Array(2).fill(stats('m3', 'ratings')), stats('m3'), stats('m3')], [1, 3]],
    ['the graph may differ a little', [page('gearing', GEARS), page('gearing', { ...GEARS, topGearSpeed: 182 })], [1]],
    ['but not by much', [page('gearing', GEARS), page('gearing', { ...GEARS, topGearSpeed: 150 })], []],
    ['doubts alone never count', Array(8).fill(bars(doubt(20), doubt(30) as any)), []],
  ])('%s', (_, frames, expected) => expect(caughtAt(...frames)).toEqual(expected))

  test('two good frames settle what one left in doubt', () => {
    const { readout } = lastCatch(bars(doubt(28), 30, { cause: 'banded' }), bars(20), bars(20))
    expect(readout).toMatchObject({ fields: { antirollFront: { value: 20, confidence: 0.95 } }, cause: undefined })
  })

  test('a doubt that lasts is kept as a doubt, and later good frames replace it without a second tick', () => {
    const steps = play(...Array(4).fill(bars(doubt(28), 30, { cause: 'blurred' })), bars(20), bars(20))
    expect(steps[3].caught).toMatchObject({ isNews: true, readout: bars(doubt(28), 30, { cause: 'blurred' }) })
    expect(steps[5].caught).toMatchObject({ isNews: false, readout: bars(20) })
  })

  test('a slider that is moved is news', () => {
    expect(lastCatch(bars(20), bars(20), bars(25), bars(25))).toMatchObject({ isNews: true, readout: bars(25) })
  })

  test('it waits for the top speed, and for a gear that only one frame showed', () => {
    const [whole, early, short] = [[], ['topSpeed'], ['gear4']].map((keys: any) => page('gearing', omit(GEARS, keys)))
    expect(caughtAt(early, early, whole, whole)).toEqual([3])
    expect(caughtAt(whole, short, short, whole)).toEqual([3])
  })

  test('a list of gears that scrolls is put together', () => {
    const top = page('gearing', GEARS, { gearList: { endSeen: false } })
    const end = page('gearing', { gear3: 1.5, gear4: 1.2, gear5: 1, ...SPEEDS }, { gearList: { endSeen: true } })
    expect(lastCatch(top, top, top, top, end, end).readout)
      .toMatchObject(page('gearing', { ...GEARS, gear5: 1 }, { gearList: { endSeen: true } }))
  })

  test('the end of the list needs two frames like any value, and the graph can stand for it', () => {
    const [open, ended, drawn] = [{ endSeen: false }, { endSeen: true }, { endSeen: false, graphLines: 4 }]
      .map((gearList) => page('gearing', GEARS, { gearList }))
    expect(lastCatch(open, ended, open, open).readout.gearList).toEqual({ endSeen: false })
    expect([caughtAt(open, ended, ended), caughtAt(drawn, drawn)]).toEqual([[2], [1]])
  })

  test('springs that are moved leave two shots at most, and retire the Mech. Balance that was read before', () => {
    const { candidates } = stats('m3')
    const locked = ['rideHeightFront', 'rideHeightRear', 'springRear']
    const springs = (value: number) =>
      page('springs', { springFront: { value, position: value / 1000, confidence: 1 } }, { candidates, locked })
    const balanced = page('antiroll', { antirollFront: 20, antirollRear: 30, mechBalance: 0.5 })
    const steps = play(...[balanced, springs(500), springs(600), springs(700)].flatMap((frame) => [frame, frame]))
    const shots = [...new Map(steps.flatMap(({ caught }) => caught ? [[caught.slot, caught.readout]] : [])).values()]
    const { springFront, mechBalance } = mergeReadouts(shots).fields
    expect([shots.length, springFront.value, mechBalance]).toEqual([3, 700, undefined])
  })

  test('a spoiled picture is tried large before its cause is told, and other screens pass in silence', () => {
    const sweeps = play(...Array(4).fill({ cause: 'tooFar' }), ...Array(5).fill(OTHER_SCREEN)).map(({ sweep }) => sweep)
    expect(sweeps.flatMap((sweep, index) => wantsDetail(sweep) ? index : [])).toEqual([1, 2])
    expect(sweeps.flatMap(({ trouble }, index) => trouble ? [index, trouble] : [])).toEqual([3, 'tooFar'])
  })

  test('the blurred menus between Stats and Tune are no trouble, though a camera that never focused is', () => {
    const blur = Array(4).fill({ cause: 'blurred' })
    expect([play(stats('m3'), ...blur), play(...blur)].map((steps) => steps.at(-1).sweep.trouble))
      .toEqual([undefined, 'blurred'])
  })

  test('whatever single frames misread or miss, all that is trusted is true, and two good frames end it', () => {
    const anyReading = fc.constantFrom('right', 'doubted', 'missing', 'misread', 'alwaysMisread')
    fc.assert(fc.property(fc.array(fc.tuple(anyReading, anyReading), { maxLength: 30 }), (kinds) => {
      const frames = kinds.map((pair, index) => page('antiroll', Object.fromEntries(pair.flatMap((kind, side) => {
        const reading = { right: 20, doubted: doubt(20), misread: 21 + index, alwaysMisread: doubt(19) }[kind]
        return reading ? [[side ? 'antirollRear' : 'antirollFront', reading]] : []
      }))))
      const catches = play(...frames, bars(20, 20), bars(20, 20)).flatMap(({ caught }) => caught ?? [])
      const trusted = catches.flatMap(({ readout }) => Object.values(readout.fields).filter(isTrusted))
      expect(trusted.filter(({ value }) => value !== 20)).toEqual([])
      expect(catches.at(-1).readout).toMatchObject(bars(20, 20))
      expect(catches.filter(({ isNews }) => isNews)).toHaveLength(1)
    }), { seed: 24, numRuns: 200 })
  })
})

describe('a small and a large copy of one photo', () => {
  test('each makes up for the other, with boxes only from the last', () => {
    const box = [0.1, 0.1, 0.2, 0.2]
    const { fields } = tally([bars({ value: 20, confidence: 0.9, box }, doubt(38) as any), bars(doubt(28))], 1)
    expect(fields).toEqual(bars({ value: 20, confidence: 0.9 }).fields)
  })

  test.each([
    ['another value', bars(28)],
    ['a padlock', page('antiroll', {}, { locked: ['antirollFront'] })],
  ])('a value is in doubt where the other is sure of %s', (_, other) => {
    expect(tally([bars(20), other], 1).fields.antirollFront.confidence).toBe(0.5)
  })

  test.each([
    [true, 'every row', bars(20)],
    [true, 'padlocks', page('aero', {}, { locked: ['aeroFront', 'aeroRear'] })],
    [true, 'one driven axle', page('diff', { diffRearAccel: 50, diffRearDecel: 20 })],
    [true, 'the Ratings view', stats('m3', 'ratings')],
    [false, 'a doubt', bars(doubt(20))],
    [false, 'a missing row', page('antiroll', { antirollFront: 20 })],
    [false, 'no knobs where they place the range', page('aero', { aeroFront: 100, aeroRear: 200 })],
    [false, 'half an axle', page('diff', { diffRearAccel: 50 })],
    [false, 'part of an AWD page', page('diff', { diffRearAccel: 50, diffRearDecel: 20, diffCenterBalance: 60 })],
    [false, 'no graph', page('gearing', omit(GEARS, ['topGearSpeed']))],
    [false, 'an unread gear', page('gearing', GEARS, { unread: ['gear5'] })],
    [false, 'more lines than gears', page('gearing', GEARS, { gearList: { endSeen: true, graphLines: 5 } })],
    [false, 'a fault in the photo', page('gearing', GEARS, { cause: 'cutOff' })],
    [false, 'no sure car', { ...stats('m3'), candidates: [] }],
  ])('the small one is enough (%s) with %s', (expected, _, readout) => expect(isComplete(readout)).toBe(expected))
})
