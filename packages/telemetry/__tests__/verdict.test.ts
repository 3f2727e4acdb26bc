import type { BySlider } from '@ctc/contract'
import { parseEnds, pinRange } from '@ctc/tuning'
import {
  combineAdvice,
  DEMO_CAR,
  DEMO_PLAN,
  drivePass,
  interpolate,
  judgeRun,
  progressOf,
  type CarHistory,
  type RunSummary,
  type RunType,
} from '../src'
import type { Motion } from '../src/live/sample'
import { DEMO_GEARING, historyOf, passOf, QUARTER_M, runOf, setupOf, stretches, summaryOf } from './drives'

const VALUES = {
  ...DEMO_GEARING,
  antirollFront: 30,
  antirollRear: 30,
  brakeBalance: 50,
  brakePressure: 100,
  bumpRear: 7,
  diffRearAccel: 60,
  tirePressureRear: 30,
}

/** Just inside the demo car's grip through first gear. */
const FEATHERING = [[0.3, 0.93], [0.8, 0.77], [1.4, 0.77], [1.9, 1]].map(([tS, throttle]) => ({ tS, throttle }))

const judge = (summary: RunSummary, rest: Partial<CarHistory> = {}, type: RunType = summary.detectedType) => {
  const history = { ...historyOf([], setupOf(VALUES)), ...rest }
  return judgeRun({ ...runOf(summary, history.setup), type }, history)
}
const keys = (findings: { key: string }[]) => findings.map(({ key }) => key)

describe('a drag run', () => {
  const demo = passOf()
  const tidy = { shiftS: 0.1, throttleAt: (tS: number) => interpolate(FEATHERING, 'tS', tS, 'throttle') }

  test('its clock runs from first movement to the strip\'s end', () => {
    const packets = drivePass(DEMO_CAR, { ...DEMO_PLAN, packetsPerS: 500 })
    const moving = packets.find(({ motion }) => motion.speedMs >= 0.5)!
    const finish = packets.find(({ motion }) => motion.mapZM - moving.motion.mapZM >= QUARTER_M)!
    const { type, result, splits } = judge(summaryOf(packets))
    expect(type).toBe('drag')
    expect(Math.abs(result!.timeMs - (finish.raceTimeMs - moving.raceTimeMs))).toBeLessThan(5)
    expect(keys(splits)).toEqual([
      'SIXTY_FEET',
      'TO_60_MPH',
      'TO_100_KMH',
      'EIGHTH_MILE',
      'TO_100_MPH',
      'THOUSAND_FEET',
      'QUARTER_MILE',
    ])
    expect(splits.at(-1)!.timeMs).toBe(result!.timeMs)
  })

  test('a custom strip ends at its own line, and a pass that falls short has no time', () => {
    expect(keys(judge(demo, { style: 'dragCustom', stripM: 150 }).splits)).toEqual([
      'SIXTY_FEET',
      'TO_60_MPH',
      'TO_100_KMH',
      'FINISH',
    ])
    const short = judge(demo, { style: 'dragHalf' })
    expect(short.result).toBeUndefined()
    expect(short.tips[0]).toEqual({ key: 'SHORT_PASS', distanceM: expect.closeTo(441, -1) })
  })

  test('the three losses add up to the gap to the optimum', () => {
    const { loss, result } = judge(demo)
    expect(loss!.optimumS + loss!.launchS + loss!.shiftsS + loss!.topEndS).toBeCloseTo(result!.timeMs / 1000, 2)
  })

  test.each([
    ['launchS', 'HELD_BACK', { throttleAt: (tS: number) => tS < 1.9 ? 0.45 : 1 }],
    ['shiftsS', 'SLOW_SHIFTS', { shiftS: 0.7 }],
    ['shiftsS', 'SHIFT_LATER', { shiftRpm: 5200 }],
  ] as const)('a pass that loses most in %s is told %s', (phase, tip, plan) => {
    const { loss, tips } = judge(passOf(DEMO_CAR, { ...tidy, ...plan }), { runs: [runOf(demo)] })
    expect(loss![phase]).toBeGreaterThan((loss!.launchS + loss!.shiftsS + loss!.topEndS) / 2)
    expect(keys(tips)).toContain(tip)
  })

  test('a lift near the line is lost in the top end', () => {
    const { loss } = judge(
      passOf(DEMO_CAR, { ...tidy, throttleAt: (tS) => (tS > 9 && tS < 10.3 ? 0.05 : tidy.throttleAt(tS)) }),
    )
    const flatOut = judge(passOf(DEMO_CAR, tidy)).loss!
    expect(loss!.topEndS - flatOut.topEndS).toBeGreaterThan(0.1)
    expect(loss!.launchS).toBeCloseTo(flatOut.launchS, 1)
  })

  test('wheelspin is named, and a tidy pass is praised', () => {
    expect(keys(judge(demo).tips)).toContain('WHEELSPIN')
    const { worked, tips } = judge(passOf(DEMO_CAR, tidy), { runs: [runOf(demo)] })
    expect(keys(worked)).toEqual(expect.arrayContaining(['NO_WHEELSPIN', 'CLEAN_SHIFTS', 'STRONG_TOP_END']))
    expect(tips).toEqual([])
  })

  test('corrected to another type, it is judged as that', () => {
    expect(judge(demo, {}, 'drift')).toMatchObject({ type: 'drift', tips: [{ key: 'NO_SLIDE' }], changes: [] })
    expect(judge(summaryOf(stretches([5, {}])), {}, 'drag').tips).toEqual([{ key: 'NO_PASS' }])
  })
})

describe('a lap', () => {
  const corner = (front: number, rear: number): Partial<Motion> => ({
    lateralMs2: 9,
    slipAngle: [front, front, rear, rear],
  })
  const braking = (front: number, rear: number): Partial<Motion> => ({
    throttle: 0,
    brake: 255,
    slipRatio: [front, front, rear, rear],
  })
  const lapWith = (fault: Partial<Motion>) =>
    summaryOf(stretches([8, corner(0.7, 0.6)], [2, braking(-1.2, -0.8)], [3, fault]))

  test('it is timed by the game, and only when it was seen whole', () => {
    const verdict = judge(
      summaryOf(stretches([4, {}], [20, { lastLapS: 21.5 }], [19, { lastLapS: 20 }], [1, { lastLapS: 19 }])),
    )
    expect(verdict).toMatchObject({
      type: 'lap',
      result: { timeMs: 19_000 },
      splits: [{ timeMs: 20_000 }, { timeMs: 19_000 }],
    })
  })

  test('a clean one is praised and changes nothing', () => {
    const { type, worked, changes } = judge(lapWith({}))
    expect([type, keys(worked), changes]).toEqual([
      'lap',
      ['BALANCED', 'CLEAN_EXITS', 'STEADY_BRAKING', 'NO_BOTTOMING'],
      [],
    ])
  })

  test.each<[string, Partial<Motion>, BySlider<number>]>([
    ['UNDERSTEER', corner(1.6, 0.6), { antirollFront: 26.4, antirollRear: 33.6 }],
    ['OVERSTEER', corner(0.6, 1.6), { antirollFront: 33.6, antirollRear: 26.4 }],
    ['EXIT_SPIN', { ...corner(0.6, 1.6), slipRatio: [0, 0, 3, 3] }, { diffRearAccel: 50 }],
    ['FRONT_LOCKS', braking(-6, -1), { brakeBalance: 48 }],
    ['REAR_LOCKS', braking(-1, -6), { brakeBalance: 52 }],
    ['BOTH_LOCK', braking(-6, -6), { brakePressure: 90 }],
    ['REAR_BOTTOMS', { travel: [0.5, 0.5, 1, 0.8] }, { bumpRear: 7.7 }],
  ])('%s gets its change, with no time claimed', (key, fault, values) => {
    expect(judge(lapWith(fault)).changes).toEqual([{ key, values }])
  })

  test.each([
    ['locked', setupOf(VALUES, { locked: ['antirollFront', 'antirollRear'] })],
    ['at their ends', setupOf({ antirollFront: 1, antirollRear: 65 })],
    ['unread', setupOf({})],
  ])('with its sliders %s, a symptom is only named', (_, setup) => {
    const { changes, tips } = judge(lapWith(corner(1.6, 0.6)), { setup })
    expect([changes, tips[0]]).toEqual([[], { key: 'UNDERSTEER' }])
  })

  test('a spring is stiffened only once its range is known, since a guessed end may not exist', () => {
    const cure = (setup: CarHistory['setup']) => judge(lapWith({ travel: [0.5, 0.5, 1, 0.8] }), { setup }).changes
    const guessed = setupOf({ ...VALUES, springRear: 700 })
    const pinned = pinRange(guessed, 'springRear', parseEnds(guessed, 'springRear', { min: 300, max: 1400 }, 'lb/in'))
    expect(cure(guessed)).toEqual([{ key: 'REAR_BOTTOMS', values: { bumpRear: 7.7 } }])
    expect(cure(pinned)).toEqual([{ key: 'REAR_BOTTOMS', values: { springRear: 770, bumpRear: 7.7 } }])
  })

  test('advice that was taken is not undone by the next run', () => {
    const first = runOf(lapWith(braking(-6, -1)), setupOf(VALUES))
    const { changes } = judge(first.summary)
    const runs = [{ ...first, advised: changes.map(({ values }) => values) }]
    const next = lapWith(braking(-1, -6))
    expect(judge(next, { runs, setup: setupOf({ ...VALUES, ...combineAdvice(changes) }) }).changes).toEqual([])
    expect(keys(judge(next, { runs }).changes)).toEqual(['REAR_LOCKS'])
  })

  test('FH5\'s brake balance is left alone', () => {
    expect(judge(lapWith(braking(-6, -1)), { setup: setupOf(VALUES, {}, { game: 'fh5' }) }).changes).toEqual([])
  })

  test('the limiter asks for a taller final drive in top gear only', () => {
    const bouncing = (gear: number) =>
      summaryOf(
        stretches(
          ...Array(20)
            .fill([
              [7500, 300],
              [7560, 300],
              [7600, -200],
            ])
            .flat()
            .map(([rpm, torqueNm]): [number, Partial<Motion>] => [0.02, { gear, rpm, torqueNm, throttle: 255 }]),
        ),
      )
    expect(judge(bouncing(6))).toMatchObject({
      type: 'free',
      changes: [{ key: 'OUT_OF_GEARS', values: { finalDrive: 3.25 } }],
    })
    expect(judge(bouncing(4)).changes).toEqual([])
  })
})

describe('a drift run', () => {
  test('a held slide, linked through a transition, is praised', () => {
    const verdict = judge(summaryOf(stretches([2, {}], [2, { driftDeg: 30 }], [0.3, {}], [2, { driftDeg: -30 }])))
    expect(verdict).toMatchObject({
      type: 'drift',
      changes: [],
      splits: [{ key: 'SLIDE', angleDeg: expect.closeTo(30) }],
    })
    expect(keys(verdict.worked)).toEqual(['GOOD_ANGLE', 'LONG_SLIDE', 'NO_SPINS'])
  })

  test('shallow slides loosen the rear, and spins settle it', () => {
    expect(judge(summaryOf(stretches([4, { driftDeg: 13 }]))).changes).toEqual([
      { key: 'SHALLOW_SLIDES', values: { tirePressureRear: 32, antirollRear: 34.5 } },
    ])
    expect(judge(summaryOf(stretches([4, { driftDeg: 13 }], [0.2, { driftDeg: 85 }]))).changes).toEqual([
      { key: 'SPINS', values: { tirePressureRear: 28, antirollRear: 25.5 } },
    ])
  })

  test('a slide that ended in a spin is neither timed nor the longest', () => {
    const { splits, worked } = judge(
      summaryOf(stretches([2.5, { driftDeg: 30 }], [1, {}], [3, { driftDeg: 30 }], [0.2, { driftDeg: 85 }])),
    )
    expect(splits.map(({ timeMs }) => timeMs)).toEqual([2480])
    expect(worked).toContainEqual({ key: 'LONG_SLIDE', seconds: expect.closeTo(2.48) })
  })

  test('reversing is no drift', () => {
    expect(summaryOf(stretches([5, { gear: 0, driftDeg: 175 }]))).toMatchObject({
      detectedType: 'free',
      maxDriftDeg: 0,
    })
  })
})

test('applied together, changes keep one gearing and the first claim on each slider', () => {
  expect(combineAdvice([
    { key: 'FINAL_DRIVE', values: { finalDrive: 4 } },
    { key: 'LAUNCH_PRESSURE', values: { tirePressureRear: 26 } },
    { key: 'FIRST_GEAR', values: { gear1: 5 } },
    { key: 'SPINS', values: { tirePressureRear: 28, antirollRear: 20 } },
  ])).toEqual({ finalDrive: 4, tirePressureRear: 26, antirollRear: 20 })
})

describe('progress', () => {
  const drag = (setupId: string, timeMs: number, distanceM = 400) => ({ setupId, result: { timeMs, distanceM } })
  const lap = (setupId: string, timeMs: number, distanceM: number, x: number) => ({
    setupId,
    result: { timeMs, distanceM, lineM: [x, 0] as [number, number] },
  })

  test('it compares the best of the last two setups', () => {
    expect(
      progressOf([
        drag('a', 10_900),
        drag('b', 11_500),
        drag('b', 11_900),
        drag('c', 11_200),
        drag('c', 11_400),
        { setupId: 'd' },
      ]),
    ).toEqual({ best: { timeMs: 10_900, distanceM: 400 }, change: { afterMs: 11_200, beforeMs: 11_500 } })
    expect(progressOf([{ setupId: 'a' }])).toBeUndefined()
  })

  test('another strip or another track is not compared', () => {
    expect(progressOf([drag('a', 7000, 200), lap('a', 9000, 400, 0), drag('b', 11_000)])).toEqual({
      best: { timeMs: 11_000, distanceM: 400 },
    })
    expect(
      progressOf([
        lap('a', 81_000, 3600, 5),
        lap('a', 70_000, 3600, 900),
        lap('a', 60_000, 2500, 0),
        lap('b', 82_000, 3580, 0),
      ])!.change,
    ).toEqual({ afterMs: 82_000, beforeMs: 81_000 })
  })
})
