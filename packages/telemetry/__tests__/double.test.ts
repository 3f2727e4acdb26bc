import { GEAR_KEYS, scaleOf, type BySlider, type SliderKey } from '@ctc/contract'
import { gearRatios, overallRatios, timeGearing, timeOver } from '@ctc/tuning'
import { combineAdvice, DEMO_CAR, judgeRun, openDynoRoom, type CarHistory } from '../src'
import { keepUpWith } from '../src/double/calibration'
import { drivenAs } from '../src/double/drivers'
import { asSliders } from '../src/double/gearbox'
import { timeAt } from '../src/run/passes'
import {
  DEMO_GEARING, doubleOf, expectWithin, geared, historyOf, passOf, QUARTER_M, runOf, setupOf, TALL_GEARING, withTorque,
} from './drives'

const demo = passOf()
const tall = passOf(geared(TALL_GEARING))
const realS = (gearing: BySlider<number>) => timeAt(passOf(geared(gearing)).passes[0], QUARTER_M)

describe('the simulator', () => {
  test.each([
    ['taller gears', geared(TALL_GEARING), {}],
    ['a shorter final drive', geared({ ...DEMO_GEARING, finalDrive: 4.1 }), {}],
    ['slow, early shifts', DEMO_CAR, { shiftS: 0.6, shiftRpm: 6200 }],
    ['a timid launch', DEMO_CAR, { throttleAt: (tS: number) => tS < 2 ? 0.5 : 1 }],
  ])('calibrated on one pass, it is within 2%% of another with %s', (_, rig, plan) => {
    const [pass] = passOf(rig, plan).passes
    expectWithin(
      0.02,
      timeOver(drivenAs(doubleOf(historyOf([demo])).model, rig.ratios, pass), QUARTER_M),
      timeAt(pass, QUARTER_M),
    )
  })

  test('it is never slower than the player\'s best pass, however slow their other shifts', () => {
    const slow = passOf(DEMO_CAR, { shiftS: 0.7 })
    const { real, current } = openDynoRoom(historyOf([slow, slow, passOf(DEMO_CAR, { shiftS: 0.1 })])).race!
    expect(current.timeS).toBeLessThanOrEqual(real!.timeS)
  })

  test('a model that would lose to a real pass on the same gears is made just quick enough', () => {
    const { model, shiftS } = doubleOf(historyOf([demo]))
    const course = { model: { ...model, pace: 0.85 }, shiftS, stripM: QUARTER_M }
    const { timeS } = timeGearing(
      { ...course, model: keepUpWith(course, DEMO_CAR.ratios, demo.passes[0]) },
      DEMO_GEARING,
    )
    expect(timeGearing(course, DEMO_GEARING).timeS).toBeGreaterThan(realS(DEMO_GEARING) + 0.1)
    expect(realS(DEMO_GEARING) - timeS).toBeGreaterThanOrEqual(0)
    expect(realS(DEMO_GEARING) - timeS).toBeLessThan(0.02)
  })

  test('a wrong weight is absorbed', () => {
    const timeWith = (weightKg: number) =>
      openDynoRoom(historyOf([demo], setupOf(DEMO_GEARING, {}, { weightKg }))).race!.current.timeS
    expectWithin(0.005, timeWith(1400), timeWith(DEMO_CAR.weightKg))
  })

  test('it is calibrated to the best pass, not the last', () => {
    const slow = passOf(withTorque(0.8))
    expectWithin(
      0.01,
      openDynoRoom(historyOf([demo, slow])).race!.current.timeS,
      openDynoRoom(historyOf([demo])).race!.current.timeS,
    )
  })

  test('it takes the gears driven over an outdated setup, and the setup\'s once that has changed', () => {
    const stale = historyOf([tall])
    expectWithin(0.005, doubleOf(stale).gearbox.ratios[0], 2.4 * 2.6)
    const changed = { ...DEMO_GEARING, finalDrive: 3.9 }
    expect(doubleOf({ ...stale, setup: setupOf(changed) }).gearbox)
      .toMatchObject({ ratios: overallRatios(changed), measured: false })
  })

  test('measured gears do not stand for others that were set since', () => {
    const history = historyOf([demo], setupOf({}))
    const regeared = { ...history.setup, values: { gear1: 3, gear2: 2 } }
    expect(openDynoRoom({ ...history, setup: regeared }).gap).toEqual({ key: 'MISSING_GEAR', gear: 1 })
  })

  test('a run that never used a changed gear does not bring the old one back', () => {
    const changed = setupOf({ ...DEMO_GEARING, gear1: 3.5 })
    const rolling = { ...demo, passes: [], readings: { ratios: { 3: demo.readings.ratios[3] } } }
    const runs = [runOf(demo), runOf(rolling, changed)]
    expect(doubleOf({ ...historyOf([], changed), runs }).gearbox).toMatchObject({
      ratios: overallRatios(changed.values),
      measured: false,
    })
  })
})

describe('the crew chief', () => {
  const tallHistory = (rest = {}, values: BySlider<number> = TALL_GEARING) => historyOf([tall], setupOf(values, rest))
  const adviceFor = (history: CarHistory) => openDynoRoom(history).crewChief

  test('it ranks by gain, and every gearing gain turns up when the change is driven', () => {
    const advice = adviceFor(tallHistory())
    const gains = advice.map(({ gainS }) => gainS!)
    expect(advice.map(({ key }) => key).sort()).toEqual(expect.arrayContaining(['FINAL_DRIVE', 'FIRST_GEAR']))
    expect(gains).toEqual([...gains].sort((a, b) => b - a))
    for (const { values, gainS } of advice) {
      expectWithin(0.35, realS(TALL_GEARING) - realS({ ...TALL_GEARING, ...values }), gainS!)
    }
  })

  test.each([50, 402, 1609, 5000])('over %i m every value is on its slider, with the gears in order', (stripM) => {
    const advice = adviceFor({ ...tallHistory(), style: 'dragCustom', stripM })
    expect(advice.length).toBeGreaterThan(0)
    for (const { values, gainS } of advice) {
      expect(gainS).toBeGreaterThanOrEqual(0.01)
      for (const [key, value] of Object.entries(values)) {
        const { min, max } = scaleOf(key as SliderKey).range!
        expect(value).toBe(Math.min(max, Math.max(min, Number(value.toFixed(2)))))
      }
      const gears = gearRatios({ ...TALL_GEARING, ...values })
      expect(gears.slice(1).every((gear, index) => gear < gears[index])).toBe(true)
    }
  })

  test('an electric car with one gear gets a final drive, and the gain is real', () => {
    const electric = {
      ...DEMO_CAR,
      car: { ...DEMO_CAR.car, drivetrain: 'AWD' as const, maxRpm: 17_000 },
      torque: [
        [0, 450],
        [6000, 450],
        [8000, 340],
        [12_000, 220],
        [17_000, 130],
      ].map(([rpm, torqueNm]) => ({ rpm, torqueNm })),
      limiterRpm: 16_000,
    }
    const gearing = { finalDrive: 5, gear1: 2.4 }
    const timeOn = (values: BySlider<number>) =>
      timeAt(passOf(geared({ ...gearing, ...values }, electric)).passes[0], QUARTER_M)
    const advice = adviceFor(historyOf([passOf(geared(gearing, electric))], setupOf(gearing)))
    expect(advice.map(({ key }) => key)).toEqual(['FINAL_DRIVE'])
    expect(timeOn({}) - timeOn(advice[0].values)).toBeGreaterThan(advice[0].gainS! / 2)
  })

  test('it leaves locked sliders alone', () => {
    const sport = adviceFor(tallHistory({ locked: GEAR_KEYS.slice(0, 6) }, { finalDrive: 2.4 }))
    expect(sport.map(({ values }) => Object.keys(values))).toEqual([['finalDrive']])
    expect(adviceFor(tallHistory({ locked: ['finalDrive', ...GEAR_KEYS.slice(0, 6)] }, {}))).toEqual([])
  })

  test('with no shot of the gearing page, only the whole set has numbers, and its gain is real', () => {
    const [{ values, gainS }, ...others] = adviceFor(tallHistory({ gearCount: 6 }, {}))
    expect(Object.keys(values)).toEqual(Object.keys(TALL_GEARING))
    expect(realS(TALL_GEARING) - realS(values)).toBeGreaterThan(gainS! / 2)
    expect(others.map(({ values, scaled }) => [values, scaled!.field]).sort())
      .toEqual([[{}, 'finalDrive'], [{}, 'gear1']])
    const { factor } = others.find(({ key }) => key === 'FINAL_DRIVE')!.scaled!
    expect(realS({ ...TALL_GEARING, finalDrive: 2.4 * factor })).toBeLessThan(realS(TALL_GEARING) - 0.1)
  })

  test('with measured gears and a known final drive, a card lists only what it changes', () => {
    const advice = adviceFor(tallHistory({ gearCount: 10 }, { finalDrive: 2.4 }))
    const valuesOf = (key: string) => advice.find((each) => each.key === key)!.values
    expect([valuesOf('FINAL_DRIVE'), valuesOf('FIRST_GEAR')].map(Object.keys)).toEqual([['finalDrive'], ['gear1']])
    const { gearing } = asSliders(doubleOf(tallHistory({}, { finalDrive: 2.4 })).gearbox)
    const gears = gearRatios({ ...gearing, ...advice[0].values })
    expect(gears).toHaveLength(10)
    expect(gears.slice(1).every((gear, index) => gear < gears[index])).toBe(true)
  })

  test('when the game has other gears than the setup, it says so, and only a whole new set has numbers', () => {
    const numbered = (history: CarHistory) =>
      adviceFor(history).map(({ values }) => values).filter((values) => Object.keys(values).length > 0)
    const [set, ...others] = numbered(historyOf([tall]))
    expect([Object.keys(set), others]).toEqual([Object.keys(TALL_GEARING), []])
    expect(numbered(historyOf([tall], setupOf({ ...DEMO_GEARING, gear6: set.gear6 })))).toEqual([])
    expect(judgeRun(runOf(tall), historyOf([])).tips).toContainEqual({ key: 'OTHER_GEARS' })
  })

  test.each([
    ['read', { ...TALL_GEARING, tirePressureRear: 30 }],
    ['measured', { tirePressureRear: 30 }],
  ])('once its top change to %s gears is set, no gearing is left to advise', (_, values) => {
    const history = tallHistory({}, values)
    const [top] = adviceFor(history)
    const left = adviceFor({ ...history, setup: setupOf({ ...values, ...top.values }) })
    expect(left.filter(({ key }) => key !== 'LAUNCH_PRESSURE')).toEqual([])
  })

  test('a step down in pressure must be driven before the next is advised', () => {
    const history = historyOf([passOf(withTorque(1.6))], setupOf({ ...DEMO_GEARING, tirePressureRear: 32 }))
    const keysAt = (tirePressureRear: number) =>
      adviceFor({ ...history, setup: setupOf({ ...DEMO_GEARING, tirePressureRear }) }).map(({ key }) => key)
    expect(keysAt(32)).toContain('LAUNCH_PRESSURE')
    expect(keysAt(28)).not.toContain('LAUNCH_PRESSURE')
  })

  test('it lowers the driven tires\' pressure only for a car short of grip, in the game\'s unit', () => {
    const setup = setupOf(
      { ...DEMO_GEARING, tirePressureFront: 2.2, tirePressureRear: 2.2 },
      {},
      { units: { tirePressureFront: 'bar', tirePressureRear: 'bar' } },
    )
    const pressureFor = (factor: number) =>
      adviceFor(historyOf([passOf(withTorque(factor))], setup)).find(({ key }) => key === 'LAUNCH_PRESSURE')
    expect(pressureFor(1.6)!.values).toEqual({ tirePressureRear: 1.9 })
    expect(pressureFor(0.5)).toBeUndefined()
  })

  test.each([2.4, 3.42, 5])('from a final drive of %p, taking its advice settles and never goes back', (finalDrive) => {
    let gearing: BySlider<number> = { ...DEMO_GEARING, finalDrive }
    const history = historyOf([])
    const seen = new Set<string>()
    for (let round = 0; round < 6; round++) {
      seen.add(JSON.stringify(gearing))
      history.setup = setupOf(gearing)
      const run = runOf(passOf(geared(gearing)), history.setup)
      const { changes } = judgeRun(run, history)
      if (changes.length === 0) {
        return
      }
      history.runs.push({ ...run, advised: changes.map(({ values }) => values) })
      gearing = { ...gearing, ...combineAdvice(changes) }
      expect(seen).not.toContain(JSON.stringify(gearing))
    }
    throw new Error('The advice never settled')
  })
})

describe('the Dyno Room', () => {
  test('every lane ends on the line, and the proposed gears win by the gain promised', () => {
    const { race, crewChief, passes } = openDynoRoom(historyOf([tall], setupOf(TALL_GEARING)))
    const { real, current, proposed } = race!
    for (const { trace, timeS } of [real!, current, proposed!, passes[0].chart()]) {
      expect(trace.at(-1)).toMatchObject({ distanceM: QUARTER_M, tS: timeS })
      expect(trace.length).toBeLessThanOrEqual(150)
    }
    expect(current.timeS - proposed!.timeS).toBeCloseTo(crewChief[0].gainS!, 2)
    expect(current.timeS).toBeLessThan(real!.timeS)
  })

  test('the launch coach shows the throttle over the limit while the tires spin, and under it when held back', () => {
    const coach = (throttle: number) =>
      openDynoRoom(historyOf([demo, passOf(DEMO_CAR, { throttleAt: (tS) => (tS < 2.5 ? throttle : 1) })])).passes[0]
        .chart().launch!
    const floored = coach(1)
    expect(floored.points.find(({ tS }) => tS > 1)!.limit).toBeLessThan(0.9)
    expect(floored).toMatchObject({ heldBackS: 0 })
    expect(floored.spinningS).toBeGreaterThan(0.5)
    expect(coach(0.5).heldBackS).toBeGreaterThan(2)
  })

  test('it has every pass, however many', () => {
    expect(openDynoRoom(historyOf(Array(15).fill(demo))).passes).toHaveLength(15)
  })

  test('without a dyno it still draws the passes, and says what to drive', () => {
    const room = openDynoRoom(historyOf([{ ...demo, pulls: { engine: [], wheels: [] } }]))
    expect(room).toMatchObject({ gap: { key: 'NO_DYNO' }, crewChief: [] })
    expect(room.passes[0].chart().shifts.map(({ toGear }) => toGear)).toEqual([2, 3, 4, 5])
  })
})
