import { range } from 'es-toolkit'
import {
  AUTO_STOP_MS,
  carMismatch,
  createRecorder,
  DEMO_CAR,
  DEMO_PLAN,
  drivePass,
  encodePacket,
  MAX_RUN_MS,
  packSamples,
  parseDatagram,
  shownRuns,
  summariseRun,
  unpackSamples,
  withStandings,
} from '../src'
import type { Packet } from '../src/live/packet'
import { createSampler } from '../src/live/sampler'
import { timeAt } from '../src/run/passes'
import { packetAt, QUARTER_M, summaryOf } from './drives'

const driving = (packet: Packet) => ({ kind: 'DRIVING' as const, packet })

/** Each packet as [timestamp, race clock], and each sample as "stint:time". */
const timeLine = (...clocks: [number, number][]) =>
  clocks
    .map(([timestampMs, raceTimeMs]) => packetAt(0, {}, { timestampMs, raceTimeMs }))
    .flatMap(createSampler())
    .map(({ stint, tMs }) => `${stint}:${tMs}`)

describe('the time line', () => {
  test('repeated timestamps lose nothing', () => {
    expect(timeLine([0, 100], [0, 112], [16, 124], [16, 136])).toEqual(['0:0', '0:12', '0:24', '0:36'])
  })

  test('late and doubled packets are left out', () => {
    expect(timeLine([0, 100], [20, 120], [60, 160], [40, 140], [60, 160], [80, 180])).toEqual([
      '0:0',
      '0:20',
      '0:60',
      '0:80',
    ])
  })

  test('a pause that freezes the race clock leaves no mark', () => {
    expect(timeLine([0, 100], [20, 120], [1000, 120], [2000, 120], [4000, 140])).toEqual(['0:0', '0:20', '0:40'])
  })

  test('a menu in which the race clock runs on adds no time', () => {
    expect(timeLine([0, 100], [20, 120], [4000, 4100], [4020, 4120])).toEqual(['0:0', '0:20', '1:40', '1:60'])
  })

  test.each([300, 4000])('a rewind of %i ms starts a new stint, and time goes on', (backMs) => {
    expect(timeLine([0, 9000], [20, 9020], [2000, 9020 - backMs], [2020, 9040 - backMs])).toEqual([
      '0:0',
      '0:20',
      '1:40',
      '1:60',
    ])
  })

  test('a stale first packet and a stray one are shed', () => {
    expect(timeLine([0, 100], [5000, 5100], [5020, 5120], [5030, 90_000], [5040, 5140])).toEqual([
      '0:0',
      '0:20',
      '0:40',
    ])
  })

  test('with the race clock at zero the timestamp serves, across its wrap and until the clock starts', () => {
    expect(timeLine([2 ** 32 - 20, 0], [0, 0], [0, 0], [20, 0], [40, 20])).toEqual(['0:0', '0:20', '0:40', '0:60'])
  })
})

describe('a pass', () => {
  const packets = drivePass(DEMO_CAR, DEMO_PLAN)
  const quarterS = (some: Packet[]) => timeAt(summaryOf(some).passes[0], QUARTER_M)

  test('its time survives reordering, loss and a pause', () => {
    const rough = packets
      .map((_, index) => packets[index % 10 === 3 ? index + 1 : index % 10 === 4 ? index - 1 : index] ?? packets[index])
      .filter((_, index) => index % 7 > 0 && (index < 300 || index > 315))
      .map((packet, index) => index > 400 ? { ...packet, timestampMs: packet.timestampMs + 3000 } : packet)
    expect(quarterS(rough)).toBeCloseTo(quarterS(packets), 1)
  })

  test('a rewind ends it, so that no distance is counted twice', () => {
    const again = packets.slice(300).map((packet) => ({ ...packet, timestampMs: packet.timestampMs + 6000 }))
    const { passes } = summaryOf([...packets.slice(0, 450), ...again])
    expect(passes).toHaveLength(1)
    expect(passes[0].trace.at(-1)!.distanceM).toBeCloseTo(packets[449].motion.mapZM, -0.5)
  })

  test('saved in chunks and read back from unaligned bytes, it is the same pass', () => {
    const samples = packets.flatMap(createSampler()).map((sample) => ({ ...sample, boostPsi: 9 }))
    const chunks = [samples.slice(0, 100), samples.slice(100)].map((chunk) =>
      Buffer.concat([Buffer.alloc(1), packSamples(chunk)]).subarray(1),
    )
    const restored = chunks.flatMap(unpackSamples)
    expect(Object.keys(restored[0]).sort()).toEqual(Object.keys(samples[0]).sort())
    expect(restored.at(-1).boostPsi).toBe(9)
    expect(timeAt(summariseRun(restored, DEMO_CAR.car).passes[0], QUARTER_M)).toBeCloseTo(quarterS(packets), 2)
  })
})

describe('stopping', () => {
  const started = () => {
    const recorder = createRecorder()
    recorder.push(driving(packetAt(0)), 0)
    expect(recorder.push(driving(packetAt(20)), 20)).toHaveLength(2)
    return recorder
  }

  test('it waits for driving to begin', () => {
    const recorder = createRecorder()
    recorder.push({ kind: 'MENU' }, 0)
    expect(recorder.stopReason(60_000)).toBeUndefined()
  })

  test.each([
    ['silence', { kind: 'MALFORMED' as const }],
    ['a menu', { kind: 'MENU' as const }],
    ['a pause that still says it is racing', driving(packetAt(20))],
  ])('5 s of %s end the run for good', (_, datagram) => {
    const recorder = started()
    recorder.push(datagram, 4000)
    expect([AUTO_STOP_MS, AUTO_STOP_MS + 20].map(recorder.stopReason)).toEqual([undefined, 'NOT_RACING'])
    expect(recorder.push(driving(packetAt(40)), 6000)).toEqual([])
  })

  test('another car ends the run and adds nothing to it', () => {
    const recorder = started()
    const car = { ...DEMO_CAR.car, piValue: 700 }
    expect([40, 60, 80].flatMap((atMs) => recorder.push(driving(packetAt(atMs, {}, { car })), atMs))).toEqual([])
    expect(recorder.stopReason(80)).toBe('CAR_CHANGED')
    expect(recorder.car()).toEqual(DEMO_CAR.car)
  })

  test('it ends at its greatest length', () => {
    const recorder = started()
    let atMs = 0
    while (!recorder.stopReason(atMs) && atMs < MAX_RUN_MS * 2) {
      atMs += 500
      recorder.push(driving(packetAt(atMs)), atMs)
    }
    expect([atMs, recorder.stopReason(atMs)]).toEqual([MAX_RUN_MS, 'MAX_LENGTH'])
  })
})

describe('a race whose last time comes late', () => {
  const lapOf = (atMs: number) => Math.floor(atMs / 10_000)
  /** Laps of 10 s, of which nothing is sent from 0.2 s before the finish. */
  const race = (laps: number) => range(0, laps * 10_000 - 100, 100).map((atMs) =>
    packetAt(atMs, { lastLapS: lapOf(atMs) && 10, mapXM: 70 }, { lapsDone: lapOf(atMs) }))
  const timeAfter = (laps: number, lateMs: number, rest = {}) =>
    packetAt(laps * 10_000 + lateMs, { lastLapS: 9.9, speedMs: 0, mapXM: NaN }, { lapsDone: laps, ...rest })
  const feed = (recorder, packets: Packet[]) =>
    packets.flatMap((packet) => recorder.push(parseDatagram(encodePacket(packet)), packet.timestampMs - 500_000))
  const lapsOf = (samples) => summariseRun(samples, DEMO_CAR.car).laps

  test.each([[1, 3000], [1, 11_000], [2, 3000], [2, 11_000]])('of %i laps takes it %i ms on', (laps, lateMs) => {
    const recorder = createRecorder()
    const found = lapsOf(feed(recorder, [...race(laps), timeAfter(laps, lateMs)]))
    expect(found).toHaveLength(laps)
    expect(found.at(-1)).toEqual({ timeMs: 9900, distanceM: expect.closeTo(295, -1), lineM: [70, 0] })
    expect(recorder.stopReason(laps * 10_000 + AUTO_STOP_MS)).toBe('NOT_RACING')
  })

  test('takes it once from many packets, though the race clock stood still', () => {
    const late = [0, 20, 40].map((ms) => timeAfter(1, 3000 + ms, { raceTimeMs: 20_000 + ms }))
    expect(lapsOf(feed(createRecorder(), [...race(1), ...late]))).toMatchObject([{ timeMs: 9900, lineM: [70, 0] }])
  })

  test('takes it after Stop, unless the driving went on, it is too late or it is another car\'s', () => {
    const afterStop = (stopAt: number, late: Packet) => {
      const recorder = createRecorder()
      feed(recorder, race(1).slice(0, stopAt))
      recorder.stop()
      return feed(recorder, [...race(1).slice(stopAt), late]).length
    }
    const car = { ...DEMO_CAR.car, ordinal: 7 }
    expect([timeAfter(1, 4000), timeAfter(1, 20_000), timeAfter(1, 4000, { car })].map((late) => afterStop(99, late)))
      .toEqual([1, 0, 0])
    expect(afterStop(90, timeAfter(1, 4000))).toBe(0)
  })
})

test('a car that only stood still has no run', () => {
  const recorder = createRecorder()
  range(0, 200, 20).forEach((atMs) => recorder.push(driving(packetAt(atMs, { speedMs: 0.4 })), atMs))
  expect(recorder.car()).toBeUndefined()
})

test('a car is its listed model once that was driven, or else the first; the demo only stands in', () => {
  const shown = (ordinals: number[], listed?: number) => {
    const runs = ordinals.map((ordinal) => ({ demo: ordinal === 0, car: { ...DEMO_CAR.car, ordinal }, pages: {} }))
    return shownRuns(withStandings(runs, listed)).map(({ car }) => car.ordinal)
  }
  expect([shown([0]), shown([0, 1, 2, 2, 1]), shown([2, 1, 0], 1), shown([2], 1)]).toEqual([[0], [1, 1], [1], [2]])
})

test('another model stands for a listed car only if the car\'s pages bear that out', () => {
  const standing = (car: object, stock?: object, weighedAs?: object) => {
    const pages = { car: { piValue: 684, drivetrain: 'RWD', ...car }, stock, weighedAs }
    return withStandings([{ demo: false, car: DEMO_CAR.car, pages }], 9)[0].standing
  }
  const sure = { ordinal: 9 }
  expect([standing({}), standing({}, sure), standing({ piValue: 700 }, undefined, {})]).toEqual(Array(3).fill('own'))
  expect([standing({ piValue: 700 }), standing({ drivetrain: 'AWD' }, sure), standing({}, sure, {})])
    .toEqual(Array(3).fill('otherCar'))
  expect(standing({ piValue: 700 }, { ordinal: DEMO_CAR.car.ordinal })).toBe('own')
})

test('the driven car is checked against as much as the garage knows', () => {
  const check = (garage = {}) => carMismatch(DEMO_CAR.car, { garage: { drivetrain: 'RWD', ...garage } })
  expect([
    check(),
    check({ ordinal: 441, piValue: 684 }),
    check({ ordinal: 9, piValue: 700 }),
    check({ piValue: 700 }),
    check({ drivetrain: 'AWD' }),
  ]).toEqual([undefined, undefined, 'OTHER_CAR', 'OTHER_PI', 'OTHER_DRIVETRAIN'])
})

test('a car that the garage cannot name is checked against its earlier runs', () => {
  const garage = { drivetrain: 'RWD' as const }
  const check = (earlier: object, known = {}) => {
    const last = { ...DEMO_CAR.car, ...earlier }
    return carMismatch(DEMO_CAR.car, { garage: { ...garage, ...known }, lastDriven: last, lastOnBuild: last })
  }
  expect([check({}), check({ ordinal: 9 }), check({ piValue: 700 }), check({ maxRpm: 9000 })])
    .toEqual([undefined, 'OTHER_CAR', 'OTHER_PI', 'OTHER_ENGINE'])
  expect(check({}, { ordinal: 9, piValue: 700 })).toBeUndefined()
  expect(carMismatch(DEMO_CAR.car, { garage, lastDriven: { ...DEMO_CAR.car, piValue: 600 } })).toBeUndefined()
})
