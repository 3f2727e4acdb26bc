import { DRIVETRAINS, type Drivetrain } from '@ctc/contract'
import { clamp } from 'es-toolkit'
import { DEG_PER_RAD, MS_PER_S, W_PER_KW } from '../maths'
import type { Motion, Wheels } from './sample'

/** The car as the packets describe it. */
export interface TelemetryCar {
  ordinal: number
  piValue: number
  drivetrain: Drivetrain
  /** The end of the dial, which lies past the limiter. */
  maxRpm: number
}

export interface Packet {
  /** The sender's uptime. It moves in coarse steps, repeats, and wraps at 2³². */
  timestampMs: number
  /** The race clock, which is the one to time by. It also runs in free roam. */
  raceTimeMs: number
  lapsDone: number
  car: TelemetryCar
  motion: Motion
}

/** SLED is Motorsport's short format, which has no gear, throttle or power: the player must choose Dash instead. */
export type Datagram = { kind: 'DRIVING', packet: Packet } | { kind: 'MENU' | 'SLED' | 'MALFORMED' }

/** Byte offsets in the block that every format starts with. */
export const COMMON = {
  isRaceOn: 0, timestamp: 4, maxRpm: 8, rpm: 16, acceleration: 20, velocity: 32, pitch: 60, travel: 68,
  slipRatio: 84, wheelSpeed: 100, slipAngle: 164, ordinal: 212, piValue: 220, drivetrain: 224,
}

/** Byte offsets within the dash block. */
export const DASH = {
  position: 0,
  speed: 12,
  power: 16,
  torque: 20,
  boost: 40,
  lastLap: 56,
  raceTime: 64,
  lapsDone: 68,
  throttle: 71,
  brake: 72,
  clutch: 73,
  handbrake: 74,
  gear: 75,
}

/**
 * Where the dash block starts, by packet length: Motorsport 7, Horizon, Motorsport (2023). Length is the only sign of
 * the format.
 */
export const DASH_OFFSETS: Partial<Record<number, number>> = { 311: 232, 324: 244, 331: 232 }

export const REVERSE = 0
export const NEUTRAL = 11

const SLED_LENGTH = 232
/** Below this speed the direction of travel is noise. */
const DRIFT_MIN_SPEED_MS = 5
/**
 * No field of a real packet comes near this, and anything under it is safe to square and to store as a 32-bit float.
 */
const MAX_MAGNITUDE = 1e9
/** Several times what any car in the games reaches. */
const MAX_RPM = 100_000
const MAX_SPEED_MS = 1000

/** Whether a gear drives the car forward. */
export const isForward = (gear: number): boolean => gear > REVERSE && gear < NEUTRAL

/** Whether two packets come from one build of one car. */
export const isSameCar = (a: TelemetryCar, b: TelemetryCar): boolean =>
  a.ordinal === b.ordinal && a.piValue === b.piValue && a.drivetrain === b.drivetrain && a.maxRpm === b.maxRpm

const readDriving = (view: DataView, dash: number): Datagram => {
  let sane = true
  const float = (offset: number, limit = MAX_MAGNITUDE) => {
    const value = view.getFloat32(offset, true)
    sane &&= Math.abs(value) < limit
    return value
  }
  const wheels = (offset: number): Wheels => [float(offset), float(offset + 4), float(offset + 8), float(offset + 12)]
  const byte = (offset: number) => view.getUint8(dash + offset)
  // The packet with a race's last time has a garbage position, and must not be dropped for it.
  const place = (offset: number) =>
    clamp(view.getFloat32(dash + DASH.position + offset, true) || 0, -MAX_MAGNITUDE, MAX_MAGNITUDE)

  const rightMs = float(COMMON.velocity)
  const upMs = float(COMMON.velocity + 4)
  const forwardMs = float(COMMON.velocity + 8)
  const pitchRad = float(COMMON.pitch)
  const speedMs = float(dash + DASH.speed, MAX_SPEED_MS)
  const gear = byte(DASH.gear)
  const headsForward = speedMs > DRIFT_MIN_SPEED_MS && forwardMs > 0 && gear !== REVERSE

  const motion: Motion = {
    speedMs: forwardMs < 0 ? -speedMs : speedMs,
    rpm: float(COMMON.rpm, MAX_RPM),
    gear,
    throttle: byte(DASH.throttle),
    brake: byte(DASH.brake),
    clutch: byte(DASH.clutch),
    handbrake: byte(DASH.handbrake),
    powerKw: float(dash + DASH.power) / W_PER_KW,
    torqueNm: float(dash + DASH.torque),
    boostPsi: float(dash + DASH.boost),
    accelMs2: float(COMMON.acceleration + 8),
    lateralMs2: float(COMMON.acceleration),
    // The game's pitch is positive nose down.
    pitchRad: headsForward ? Math.atan2(upMs, forwardMs) - pitchRad : 0,
    driftDeg: headsForward ? Math.atan2(rightMs, forwardMs) * DEG_PER_RAD : 0,
    mapXM: place(0),
    mapZM: place(8),
    lastLapS: float(dash + DASH.lastLap),
    slipRatio: wheels(COMMON.slipRatio),
    slipAngle: wheels(COMMON.slipAngle),
    wheelRadS: wheels(COMMON.wheelSpeed),
    travel: wheels(COMMON.travel),
  }
  const car = {
    ordinal: view.getInt32(COMMON.ordinal, true),
    piValue: view.getInt32(COMMON.piValue, true),
    drivetrain: DRIVETRAINS[view.getInt32(COMMON.drivetrain, true)],
    maxRpm: Math.round(float(COMMON.maxRpm, MAX_RPM)),
  }
  const packet = {
    timestampMs: view.getUint32(COMMON.timestamp, true),
    raceTimeMs: float(dash + DASH.raceTime) * MS_PER_S,
    lapsDone: view.getUint16(dash + DASH.lapsDone, true),
    car,
    motion,
  }
  return sane && car.drivetrain && gear <= NEUTRAL ? { kind: 'DRIVING', packet } : { kind: 'MALFORMED' }
}

/** Whether the drift angle means anything: above 5 m/s and not going backwards. */
export const hasDriftAngle = (motion: Motion): boolean => motion.speedMs > DRIFT_MIN_SPEED_MS && motion.gear !== REVERSE

/** Reads one "Data Out" datagram. It never throws, and every number that it gives is finite. */
export const parseDatagram = (bytes: Uint8Array): Datagram => {
  const dash = DASH_OFFSETS[bytes.length]
  if (dash === undefined) {
    return { kind: bytes.length === SLED_LENGTH ? 'SLED' : 'MALFORMED' }
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const isRaceOn = view.getInt32(COMMON.isRaceOn, true)
  if (isRaceOn === 1) {
    return readDriving(view, dash)
  }
  return { kind: isRaceOn === 0 ? 'MENU' : 'MALFORMED' }
}
