import { GEAR_KEYS } from '@ctc/contract'
import {
  advance,
  bestDriven,
  bestFinalDrive,
  bestFirstGear,
  bestGearing,
  gearRatios,
  overallRatios,
  shiftRpmOf,
  START_LINE,
  timeGearing,
  timeOver,
} from '../src'
import { driveBest } from '../src/simulator/driver'
import { ENGINES, modelOf } from './engines'

const GEARING = { finalDrive: 3.4, gear1: 4.14, gear2: 2.67, gear3: 1.82, gear4: 1.33, gear5: 1, gear6: 0.8 }
const OPEN = ['finalDrive' as const, ...GEAR_KEYS.slice(0, 6)]
const RATIOS = overallRatios(GEARING)

describe('the simulated driver', () => {
  const model = modelOf(ENGINES.peaky)
  const course = (stripM: number) => ({ model, shiftS: 0.6, stripM })
  const eager = bestDriven(course(5000), RATIOS)
  let fourth = START_LINE
  while (fourth.gear < 4) {
    fourth = advance(eager, fourth, Infinity, fourth.tS + 0.01)
  }

  test('stays in gear when a shift just before the line would cost more than it gains', () => {
    const stripM = fourth.distanceM + 25
    const racer = bestDriven(course(stripM), RATIOS)
    expect(advance(racer, START_LINE, stripM).gear).toBe(3)
    expect(timeOver(racer, stripM)).toBeLessThan(timeOver(eager, stripM) - 0.005)
  })

  test('still shifts when the line is far enough for it to pay', () => {
    const stripM = fourth.distanceM + 200
    expect(advance(bestDriven(course(stripM), RATIOS), START_LINE, stripM).gear).toBe(4)
  })

  test('shifts early where power fades, but later when each shift is slow', () => {
    const fading = modelOf(ENGINES.restricted, { gripG: 1.4 })
    const [instant, slow] = [0, 0.6].map((shiftS) =>
      shiftRpmOf(bestDriven({ model: fading, shiftS, stripM: 800 }, RATIOS), 3))
    expect(instant).toBeLessThan(0.85 * fading.ceilingRpm)
    expect(slow).toBeGreaterThan(instant + 300)
  })

  test.each([100, 402, 1609, 5000])('takes the same time over %i m in rough steps, within 1%%', (stripM) => {
    const [fine, rough] = [false, true].map((isRough) => driveBest(course(stripM), RATIOS, isRough).finish.tS)
    expect(Math.abs(rough / fine - 1)).toBeLessThan(0.01)
  })
})

describe.each(Object.entries(ENGINES))('the best gearing for a %s engine', (_, engine) => {
  test.each([
    [201, 0.6],
    [402, 0.13],
    [1609, 0.03],
  ])('over %i m, with shifts of %p s, leaves no gain', (stripM, shiftS) => {
    const course = { model: modelOf(engine), shiftS, stripM }
    const best = bestGearing(course, { gearing: GEARING, open: OPEN })
    expect(best.timeS).toBeLessThan(timeGearing(course, GEARING).timeS)
    const gears = gearRatios(best.gearing)
    expect(gears.slice(1).every((ratio, index) => ratio < gears[index])).toBe(true)
    for (const find of [bestFinalDrive, bestFirstGear, bestGearing]) {
      expect(best.timeS - find(course, { gearing: best.gearing, open: OPEN })!.timeS).toBeLessThan(0.01)
    }
  })
})
