import fs from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { advance, START_LINE, timeOver } from '@ctc/tuning'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import {
  analyseRecording,
  createDash,
  createRecorder,
  decodeRecording,
  judgeRun,
  openDynoRoom,
  parseDatagram,
} from '../src'
import { drivenAs } from '../src/double/drivers'
import { mergeEngineBins } from '../src/double/dyno'
import { measureModel } from '../src/double/model'
import { createSampler } from '../src/live/sampler'
import { readRecording } from '../src/analysis'
import { timeAt, toPass } from '../src/run/passes'
import { doubleOf, expectWithin, historyOf, nonFinite, QUARTER_M, runOf, setupOf } from './drives'
import { everythingFrom } from './everything'

/** The packets never say what a car weighs, and the fit absorbs the error. */
const WEIGHT_KG = 1400

describeWithReference('real recordings', () => {
  const index = JSON.parse(fs.readFileSync(referencePath('captures/index.json'), 'utf8'))
  const entries: [string, any][] = index.map((entry: any) => [entry.file.replace('.fdo.gz', ''), entry])
  const load = (name: string, folder = 'captures') =>
    decodeRecording(gunzipSync(fs.readFileSync(referencePath(folder, `${name}.fdo.gz`))))
  const summaryOf = (name: string) => readRecording(load(name)).summary!
  const packetsOf = (name: string) =>
    load(name)
      .map(({ bytes }) => parseDatagram(bytes))
      .flatMap((datagram) => (datagram.kind === 'DRIVING' ? datagram.packet : []))
  const setup = setupOf({}, {}, { weightKg: WEIGHT_KG, drivetrain: 'AWD' })

  test.each(entries)('%s goes through with every packet counted and every number finite', (name, entry) => {
    const { packets, dropped, summary } = readRecording(load(name))
    expect([packets, dropped]).toEqual(entry.packetLength === 232 ? [0, entry.packets] : [entry.packets, 0])
    const dash = load(name).map(({ bytes }) => parseDatagram(bytes)).map(createDash())
    expect(nonFinite([dash, analyseRecording(load(name), WEIGHT_KG), summary && everythingFrom(summary)])).toEqual([])
  }, 30_000)

  // The others have no full throttle, or traction control holding the engine back.
  const withoutCleanPull = /partial-race|menus-car-change|fwd-pull|three-raw|sled/
  test.each(entries.filter(([name]) => !withoutCleanPull.test(name)))(
    '%s peaks within 2%% of its packets\' power',
    (name) => {
      const peakOf = (points: { powerKw: number }[]) => Math.max(...points.map(({ powerKw }) => powerKw))
      expectWithin(
        0.02,
        peakOf(analyseRecording(load(name), WEIGHT_KG).dyno),
        peakOf(packetsOf(name).map(({ motion }) => motion)),
      )
    },
  )

  test.each([
    ['fh5-rolling-pass-ps5', 1.4, 22.3, QUARTER_M],
    ['fh5-rolling-pass-ps5', 1.4, 22.3, QUARTER_M * 2],
    ['fh5-dyno-sweeps', 52.5, 64, QUARTER_M],
    ['fh5-highway-pulls-spin', 5.8, 20.3, 750],
    ['fh4-rwd-drift-topspeed', 24.4, 38.2, 750],
    ['fh4-pull-crashes', 0.2, 8.9, QUARTER_M],
    ['fh6-pull-168hz', 0.3, 7.2, 380],
    ['fh6-race-start-pause', 0, 6, 250],
  ])('uncalibrated, the simulator is within 3%% of %s from %p s to %p s over %i m', (name, fromS, toS, distanceM) => {
    const summary = summaryOf(name)
    const bins = mergeEngineBins([summary])
    const samples = packetsOf(name)
      .flatMap(createSampler())
      .filter(({ tMs }) => tMs >= fromS * 1000 && tMs <= toS * 1000)
    const pass = { ...toPass(samples, summary.car.drivetrain, bins), launchRpm: 0 }
    const ratios = Array.from({ length: summary.topGear }, (_, gear) => summary.readings.ratios[gear + 1] ?? NaN)
    const entry = drivenAs({ ...measureModel(bins, [summary], WEIGHT_KG), buildUpS: 0 }, ratios, pass)
    const { speedMs, gear } = pass.trace[0]
    expectWithin(0.03, advance(entry, { ...START_LINE, speedMs, gear }, distanceM).tS, timeAt(pass, distanceM))
  })

  test.each([
    ['fh5-drag-launch-control', 'fh5-drag-three-launches'],
    ['fh5-drag-three-launches', 'fh5-drag-launch-control'],
  ])('calibrated on %s alone, it is within 2%% of %s', (known, other) => {
    const { model } = doubleOf(historyOf([summaryOf(known)], setup))
    const { passes: [pass], readings } = summaryOf(other)
    for (const distanceM of [QUARTER_M / 2, QUARTER_M]) {
      expectWithin(
        0.02,
        timeOver(drivenAs(model, Object.values(readings.ratios) as number[], pass), distanceM),
        timeAt(pass, distanceM),
      )
    }
  })

  test('the double is no slower than the player whom it copies', () => {
    const { race } = openDynoRoom(historyOf([summaryOf('fh5-drag-launch-control')], setup))
    expect(race!.current.timeS).toBeLessThanOrEqual(race!.real!.timeS)
  })

  test.each(['fh5-drag-launch-control', 'fh5-drag-three-launches'])(
    'the crew chief starts from no slower than %s, and its top change leaves nothing',
    (name) => {
      const history = historyOf([summaryOf(name)], setupOf({}, {}, { powerKw: 401, weightKg: 1400, drivetrain: 'AWD' }))
      const { race, crewChief: [top] } = openDynoRoom(history)
      expect(race!.current.timeS).toBeLessThanOrEqual(race!.real!.timeS)
      expect(openDynoRoom({ ...history, setup: { ...history.setup, values: top.values } }).crewChief).toEqual([])
    },
  )

  test('a pass with slow manual shifts loses most of its time in them', () => {
    const { type, result, loss, tips } = judgeRun(
      runOf(summaryOf('fh5-drag-launch-control'), setup),
      historyOf([], setup),
    )
    expect(type).toBe('drag')
    expectWithin(0.01, result!.timeMs, 10_880)
    expect(loss!.shiftsS).toBeGreaterThan(loss!.launchS + loss!.topEndS)
    expect(tips).toContainEqual({ key: 'SLOW_SHIFTS', seconds: expect.closeTo(0.6, 0) })
  })

  test.each([
    ['fh5-drag-three-launches', 'drag'],
    ['fh5-awd-drift', 'drift'],
    ['fm7-lap-laguna-seca', 'lap'],
    ['fh5-partial-race', 'lap'],
    ['fh6-race-start-pause', 'lap'],
    ['fh5-dyno-sweeps', 'free'],
    ['fh5-rolling-pass-ps5', 'free'],
  ])('%s is a %s run', (name, type) => {
    expect(summaryOf(name).detectedType).toBe(type)
  })

  test.each([
    ['fh5-awd-drift', 31],
    ['fh6-wheelspin-slides-menus', 38],
    ['fh5-partial-race', 33],
  ])('%s slides to %i°', (name, angleDeg) => {
    expect(summaryOf(name).maxDriftDeg).toBeCloseTo(angleDeg, 0)
  })

  test('stale first rows, pauses and trimmed holes add no time', () => {
    expect(
      ['fh4-rwd-drift-topspeed', 'fh6-race-start-pause', 'fh6-third-gear-pull'].map((name) =>
        Math.round(summaryOf(name).durationMs / 1000),
      ),
    ).toEqual([54, 34, 2])
  })

  test('a limiter is found where one was met, and not in an automatic\'s shifts', () => {
    for (const name of ['fh5-dyno-sweeps', 'fh5-drag-three-launches', 'fh6-pull-168hz', 'fh5-rwd-launch-wheelspin']) {
      const { readings, car } = summaryOf(name)
      expectWithin(0.05, readings.limiterRpm, car.maxRpm * 0.935)
    }
    expect(summaryOf('fh5-rolling-pass-ps5').readings.limiterRpm).toBeUndefined()
  })

  test.each([['soft-limiter', 8100], ['jump-cut', 7600], ['jump-pinned', 7600]])(
    '%s has its limiter at %i rpm, and no curve past it',
    (name, rpm) => {
      const { limiterRpm, dyno } = analyseRecording(load(name, 'cases'), WEIGHT_KG)
      expectWithin(0.005, limiterRpm, rpm)
      expect(dyno.at(-1)!.rpm).toBeLessThan(rpm)
    },
  )

  test('a sprint takes the time that comes after its finish', () => {
    expect(analyseRecording(load('sprint-late-time', 'cases'), WEIGHT_KG).lapsMs).toEqual([40_200])
  })

  test('a pull made while the turbo spools does not read low', () => {
    const inSecond = load('fh5-dyno-sweeps').filter(({ atMs }) => [18, 78].some((s) => Math.abs(atMs / 1000 - s) < 3))
    for (const [recording, flatNm] of [[load('turbo-spool', 'cases'), 471], [inSecond, 749]] as const) {
      expectWithin(0.02, analyseRecording([...recording], WEIGHT_KG).dyno[0].torqueNm, flatNm)
    }
  })

  test('a live run keeps to the car that it began with', () => {
    const recorder = createRecorder()
    const samples = load('fh5-menus-car-change').flatMap(({ bytes }) => recorder.push(parseDatagram(bytes), 0))
    expect([samples.length, recorder.stopReason(0)]).toEqual([98, 'CAR_CHANGED'])
  })
})
