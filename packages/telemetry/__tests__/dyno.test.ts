import { generateTune } from '@ctc/tuning'
import {
  buildDouble, DEMO_CAR, DEMO_PLAN, drivePass, interpolate, measureDyno, measureEngine, runsOfLatestCar,
} from '../src'
import type { Packet } from '../src/live/packet'
import {
  DEMO_GEARING,
  expectWithin,
  geared,
  historyOf,
  passOf,
  runOf,
  setupOf,
  summaryOf,
  TALL_GEARING,
  withTorque,
} from './drives'

const packets = drivePass(DEMO_CAR, DEMO_PLAN)
const dynoOf = (...runs: Packet[][]) => measureDyno(runs.map(summaryOf), DEMO_CAR.weightKg)
const inThird = (from: number, to: number) =>
  packets.filter(({ motion }) => motion.gear === 3 && motion.rpm >= from && motion.rpm < to)
const tallPackets = drivePass(geared(TALL_GEARING), DEMO_PLAN)

describe('the curves', () => {
  test.each([30, 60, 168])(
    'at %i packets a second the engine curve is the engine\'s, in spite of shifts, wheelspin and the limiter',
    (packetsPerS) => {
      const { engine } = dynoOf(drivePass(DEMO_CAR, { ...DEMO_PLAN, packetsPerS }))!
      expect(engine.length).toBeGreaterThan(10)
      for (const { rpm, torqueNm, powerKw } of engine) {
        expect(rpm % 250).toBe(0)
        expectWithin(0.03, torqueNm, interpolate(DEMO_CAR.torque, 'rpm', rpm, 'torqueNm'))
        expectWithin(0.002, powerKw, (torqueNm * rpm) / 9549.3)
      }
    },
  )

  test('with drag added back, the wheel curve is the engine\'s less its losses', () => {
    const { engine, wheels } = dynoOf(tallPackets)!
    expect(wheels.length).toBeGreaterThan(10)
    for (const { rpm, powerKw } of wheels) {
      expectWithin(0.08, powerKw / interpolate(engine, 'rpm', rpm, 'powerKw'), 0.8)
    }
  })

  test('a slope is added back too', () => {
    const pitchRad = 0.08
    const uphill = tallPackets.map((packet) => ({
      ...packet,
      motion: { ...packet.motion, pitchRad, accelMs2: packet.motion.accelMs2 - 9.81 * Math.sin(pitchRad) },
    }))
    dynoOf(uphill)!.wheels.forEach(({ powerKw }, index) =>
      expectWithin(0.005, powerKw, dynoOf(tallPackets)!.wheels[index].powerKw),
    )
  })

  test('it needs full throttle, 30 samples and 3 bins', () => {
    expect(dynoOf(drivePass(DEMO_CAR, { ...DEMO_PLAN, throttleAt: () => 249 / 255 }))).toBeUndefined()
    expect(dynoOf(inThird(5000, 8000).filter((_, index) => index % 6 === 0))).toBeUndefined()
    expect(
      dynoOf(tallPackets.filter(({ motion }) => motion.gear === 2 && motion.rpm > 5900 && motion.rpm < 6350)),
    ).toBeUndefined()
    expect(dynoOf(inThird(5000, 8000))).toBeDefined()
  })

  test('runs fill in each other\'s revs, and a weak one does not pull the curve down', () => {
    const low = tallPackets.filter(({ motion }) => motion.gear === 1 && motion.rpm < 6000)
    const weak = low.map((packet) => ({
      ...packet,
      motion: { ...packet.motion, powerKw: packet.motion.powerKw * 0.7 },
    }))
    const { engine, peakTorque } = dynoOf(weak, low, inThird(5000, 8000))!
    expect([engine[0].rpm, engine.at(-1)!.rpm]).toEqual([3250, 7500])
    expectWithin(0.01, peakTorque.torqueNm, 470)
  })

  test('a run at another PI is blended in only if a known change of parts explains that', () => {
    const other = drivePass({ ...withTorque(2), car: { ...DEMO_CAR.car, piValue: 800 } }, DEMO_PLAN)
    const latest = { ...runOf(summaryOf(packets)), setup: setupOf() }
    const countWith = (setup) => runsOfLatestCar([{ ...runOf(summaryOf(other)), setup }, latest]).length
    expect([setupOf(), setupOf(DEMO_GEARING, {}, { weightKg: 1170 })].map(countWith)).toEqual([1, 2])
  })
})

describe('boost', () => {
  const pull = tallPackets.filter(({ motion }) => motion.gear === 2)
  /** Half the power comes from boost, which is given as a share of the full. */
  const boosted = (shareAt: (tS: number, rpm: number) => number) => pull.map((packet) => {
    const { rpm, powerKw } = packet.motion
    const share = shareAt((packet.raceTimeMs - pull[0].raceTimeMs) / 1000, rpm)
    return { ...packet, motion: { ...packet.motion, boostPsi: 16 * share, powerKw: powerKw * (1 + share) / 2 } }
  })
  const { engine: full } = dynoOf(pull)!

  test.each([0.25, 0.5])('a turbo with a lag of %p s gives no point until it has spooled', (lagS) => {
    const { engine } = dynoOf(boosted((tS) => 1 - Math.exp(-tS / lagS)))!
    expect(engine.length).toBeGreaterThan(3)
    engine.forEach(({ rpm, powerKw }) => expectWithin(0.025, powerKw, interpolate(full, 'rpm', rpm, 'powerKw')))
  })

  test('a supercharger whose boost rises with the revs keeps its whole curve', () => {
    expect(dynoOf(boosted((_, rpm) => rpm / 7600))!.engine).toHaveLength(full.length)
  })
})

describe('what is missing', () => {
  const gapOf = (some: Packet[], setup = setupOf()) => buildDouble(historyOf([summaryOf(some)], setup)).gap

  test('any dyno', () => {
    expect(buildDouble(historyOf([])).gap).toEqual({ key: 'NO_DYNO' })
  })

  test('low or high revs', () => {
    expect(gapOf(inThird(6200, 8000))).toEqual({ key: 'MISSING_REVS', revs: [{ min: expect.any(Number), max: 6750 }] })
    expect(gapOf(tallPackets.filter(({ motion }) => motion.gear === 1 && motion.rpm < 5100)))
      .toEqual({ key: 'MISSING_REVS', revs: [{ min: 5000, max: 8000 }] })
  })

  test('a gear, if the gearing page was never shot', () => {
    expect(
      gapOf(
        packets.filter(({ motion }) => motion.gear > 1),
        setupOf({}),
      ),
    ).toEqual({ key: 'MISSING_GEAR', gear: 1 })
    expect(
      gapOf(
        packets.filter(({ motion }) => motion.gear <= 3),
        setupOf({}),
      ),
    ).toEqual({ key: 'MISSING_GEAR', gear: 4 })
    expect(gapOf(packets.filter(({ motion }) => motion.gear > 1))).toBeUndefined()
  })
})

describe('facts for the tune', () => {
  test('the limiter, the peaks, the speed per ratio and the grip are the car\'s', () => {
    const facts = measureEngine(historyOf([passOf()]))
    expectWithin(0.01, facts.limiterRpm, DEMO_CAR.limiterRpm)
    expectWithin(0.015, facts.speedPerRatioMs, DEMO_CAR.limiterRpm * Math.PI / 30 * DEMO_CAR.tireRadiusM)
    expectWithin(0.03, facts.launchGripG, DEMO_CAR.gripG)
    expectWithin(0.06, facts.peakTorqueRpm, 4750)
    expect(facts.peakPowerRpm).toBe(6750)
    expectWithin(0.02, Math.max(...facts.model!.torqueNm), 470)
  })

  test('wheelspin that overshoots the limiter does not raise it', () => {
    expectWithin(0.02, passOf(withTorque(2.5), { packetsPerS: 30 }).readings.limiterRpm, DEMO_CAR.limiterRpm)
  })

  test.each(['demo', 'otherCar'] as const)('a run that stands as %s gives none', (standing) => {
    expect(measureEngine({ setup: setupOf(), runs: [{ ...runOf(passOf()), standing }] })).toBeUndefined()
  })

  test('what a run did not reach is not reported', () => {
    expect(measureEngine(historyOf([summaryOf(inThird(5000, 6600))]))).toEqual({})
  })

  test('with the gears hidden, top gear gives the speed per final drive', () => {
    const facts = measureEngine(
      historyOf([passOf(DEMO_CAR, { distanceM: 2500 })], setupOf({ finalDrive: 3.42 }, { gearCount: 6 })),
    )
    expectWithin(0.01, facts.speedPerFinalDriveMs, facts.speedPerRatioMs! / DEMO_GEARING.gear6)
  })

  test('they lift the flag on the tune\'s gearing', () => {
    const gearFlags = (engine = {}) => generateTune(setupOf(), { style: 'dragQuarter', unitSystem: 'imperial', engine })
      .changes.filter(({ page }) => page === 'gearing').map(({ flagged }) => flagged)
    expect(new Set(gearFlags())).toEqual(new Set([true]))
    expect(new Set(gearFlags(measureEngine(historyOf([passOf()]))))).toEqual(new Set([false]))
  })
})
