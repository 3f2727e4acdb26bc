import type { BySlider } from '@ctc/contract'
import { overallRatios, parseCar, setupFromTyped, type SetupState } from '@ctc/tuning'
import {
  buildDouble,
  DEMO_CAR,
  DEMO_PLAN,
  drivePass,
  toRecording,
  type CarHistory,
  type RecordedDatagram,
  type RunRecord,
  type RunSummary,
} from '../src'
import type { PassPlan } from '../src/demo/demoDrive'
import type { RigCar } from '../src/demo/rig'
import type { Packet } from '../src/live/packet'
import type { Motion } from '../src/live/sample'
import { readRecording } from '../src/analysis'

export const QUARTER_M = 402.336

export const CONTEXT = { unitSystem: 'imperial', versionId: 'version', now: new Date(0) } as const

export const DEMO_GEARING = {
  finalDrive: 3.42,
  gear1: 4.14,
  gear2: 2.67,
  gear3: 1.82,
  gear4: 1.33,
  gear5: 1,
  gear6: 0.8,
}
export const TALL_GEARING = { finalDrive: 2.4, gear1: 2.6, gear2: 1.7, gear3: 1.25, gear4: 1, gear5: 0.85, gear6: 0.7 }

export const geared = (gearing: BySlider<number>, rig = DEMO_CAR): RigCar => ({
  ...rig,
  ratios: overallRatios(gearing),
})

export const withTorque = (factor: number, rig = DEMO_CAR): RigCar =>
  ({ ...rig, torque: rig.torque.map(({ rpm, torqueNm }) => ({ rpm, torqueNm: torqueNm * factor })) })

const CRUISING: Motion = {
  speedMs: 30,
  rpm: 5000,
  gear: 3,
  throttle: 120,
  brake: 0,
  clutch: 0,
  handbrake: 0,
  powerKw: 60,
  torqueNm: 115,
  boostPsi: 0,
  accelMs2: 0,
  lateralMs2: 0,
  pitchRad: 0,
  driftDeg: 0,
  mapXM: 0,
  mapZM: 0,
  lastLapS: 0,
  slipRatio: [0, 0, 0, 0],
  slipAngle: [0, 0, 0, 0],
  wheelRadS: [95, 95, 95, 95],
  travel: [0.5, 0.5, 0.5, 0.5],
}

export const packetAt = (atMs: number, motion: Partial<Motion> = {}, rest: Partial<Packet> = {}): Packet => ({
  timestampMs: 500_000 + atMs,
  raceTimeMs: 10_000 + atMs,
  lapsDone: 0,
  car: DEMO_CAR.car,
  motion: { ...CRUISING, ...motion },
  ...rest,
})

/**
 * Stretches of steady driving one after another, each as its seconds and what differs from cruising, at 50 packets a
 * second.
 */
export const stretches = (...parts: [number, Partial<Motion>][]): Packet[] =>
  parts
    .flatMap(([seconds, motion]) => Array(Math.round(seconds * 50)).fill(motion))
    .map((motion, index) => packetAt(index * 20, motion))

/** A recording, before it is zipped. */
export const encodeRecording = (datagrams: RecordedDatagram[]) =>
  new Uint8Array(
    Buffer.concat(
      datagrams.flatMap(({ atMs, bytes }) => {
        const header = Buffer.alloc(6)
        header.writeUInt32LE(atMs)
        header.writeUInt16LE(bytes.length, 4)
        return [header, bytes]
      }),
    ),
  )

/** Through real bytes, as the app gets them. */
export const summaryOf = (packets: Packet[]): RunSummary => readRecording(toRecording(packets)).summary!

export const passOf = (rig = DEMO_CAR, plan: Partial<PassPlan> = {}) =>
  summaryOf(drivePass(rig, { ...DEMO_PLAN, ...plan }))

export const setupOf = (
  values: BySlider<number> = DEMO_GEARING,
  rest: Partial<SetupState> = {},
  car = {},
): SetupState => ({
  ...setupFromTyped(
    parseCar({ powerKw: 307, weightKg: DEMO_CAR.weightKg, frontWeightPct: 52, drivetrain: 'RWD', values, ...car }),
  ),
  ...rest,
})

export const runOf = (summary: RunSummary, setup = setupOf()): RunRecord => ({
  id: 'run',
  standing: 'own',
  startedAt: new Date(0),
  type: summary.detectedType,
  summary,
  values: setup.values,
})

export const historyOf = (summaries: RunSummary[], setup = setupOf()): CarHistory =>
  ({ setup, unitSystem: 'imperial', runs: summaries.map((summary) => runOf(summary, setup)) })

export const doubleOf = (history: CarHistory) => {
  const { double, gap } = buildDouble(history)
  expect(gap).toBeUndefined()
  return double!
}

export const expectWithin = (share: number, actual: number | undefined, expected: number) =>
  expect(Math.abs(actual! / expected - 1)).toBeLessThanOrEqual(share)

/** The paths of any NaN or infinity, which JSON would turn into null. */
export const nonFinite = (value: unknown, path = ''): string[] => {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [path]
  }
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => nonFinite(inner, `${path}.${key}`))
    : []
}
