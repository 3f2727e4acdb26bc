import { createDash, DASH_AT_REST, DEMO_CAR, encodePacket, MAX_DASH_SLIP, parseDatagram } from '../src'
import type { Motion } from '../src/live/sample'
import { packetAt } from './drives'

const feed = (dash: ReturnType<typeof createDash>, motion: Partial<Motion>, car = DEMO_CAR.car) =>
  dash(parseDatagram(encodePacket(packetAt(0, motion, { car }))))

const show = (motion: Partial<Motion>) => feed(createDash(), motion)

const pull = (dash: ReturnType<typeof createDash>, ...steps: [rpm: number, torqueNm: number, gear?: number][]) =>
  steps.map(([rpm, torqueNm, gear = 3]) => feed(dash, { throttle: 255, rpm, torqueNm, gear })).pop()!

test('the drift angle shows only above 5 m/s and going forward', () => {
  expect(show({ driftDeg: -25 }).driftDeg).toBeCloseTo(-25)
  expect(show({ driftDeg: 25, speedMs: 5 }).driftDeg).toBeNull()
  expect(show({ driftDeg: 178, gear: 0 })).toMatchObject({ driftDeg: null, gear: 'R', speedMs: 30 })
  expect(show({ driftDeg: 140, gear: 1 }).driftDeg).toBeNull()
})

test('slip is clamped, and a locked wheel shows as a spinning one does', () => {
  expect(show({ slipRatio: [0.5, -1.5, 60, -9] }).slip).toEqual([0.5, 1.5, MAX_DASH_SLIP, MAX_DASH_SLIP])
})

test('gear 11 is neutral', () => {
  expect([11, 10].map((gear) => show({ gear }).gear)).toEqual(['N', '10'])
})

test('a menu releases the dash, and a dropped packet leaves it', () => {
  const dash = createDash()
  const driving = feed(dash, {})
  expect(dash({ kind: 'MALFORMED' })).toEqual(driving)
  expect(dash({ kind: 'MENU' })).toEqual(DASH_AT_REST)
})

describe('the shift light', () => {
  test('it comes on before the limiter has ever been met, well short of the dial\'s end', () => {
    expect([6000, 7000].map((rpm) => pull(createDash(), [rpm, 400]).shiftLight)).toEqual([false, true])
  })

  test('it learns a limiter at 81% of the dial, and forgets it in another car', () => {
    const dash = createDash()
    expect(pull(dash, [6300, 400]).shiftLight).toBe(false)
    pull(dash, [6400, 400], [6480, -200], [6380, 400])
    expect(pull(dash, [6300, 400]).shiftLight).toBe(true)
    expect(feed(dash, { throttle: 255, rpm: 6300 }, { ...DEMO_CAR.car, ordinal: 7 }).shiftLight).toBe(false)
  })

  test('an early shift is not taken for the limiter, whether the gear changes during the cut or before it', () => {
    const dash = createDash()
    pull(dash, [6300, 400], [6400, 400], [6400, -100], [5000, -100, 4], [5000, 400, 4])
    pull(dash, [6300, 400, 4], [6400, 400, 4], [6390, 300, 5], [6000, -100, 5], [5000, 400, 5])
    expect(pull(dash, [6400, 400, 5]).shiftLight).toBe(false)
  })

  test('a cut that the engine later pulls past was not the limiter', () => {
    const dash = createDash()
    pull(dash, [6000, 400], [6100, 400], [6150, -200], [6100, 400], [7500, 400])
    expect(pull(dash, [6150, 400]).shiftLight).toBe(false)
  })
})
