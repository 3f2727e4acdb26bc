import { clamp } from 'es-toolkit'
import { createLimiterWatch } from './limiter'
import {
  hasDriftAngle,
  isForward,
  isSameCar,
  NEUTRAL,
  REVERSE,
  type Datagram,
  type Packet,
  type TelemetryCar,
} from './packet'
import type { Wheels } from './sample'

export interface DashValues {
  speedMs: number
  /** "R", "N" or the gear's number. */
  gear: string
  rpm: number
  /** The revs as a share of the limiter, 0 to 1. */
  rpmShare: number
  shiftLight: boolean
  /** Each wheel's spin or lock, from 0 to `MAX_DASH_SLIP`. Past 1 the tire has let go. */
  slip: Wheels
  /** Null at 5 m/s and below, and going backwards. */
  driftDeg: number | null
}

/** Wheelspin reads up to 60, which would leave a gauge no room for the part that matters. */
export const MAX_DASH_SLIP = 2

/** What the dash shows in menus and without packets. */
export const DASH_AT_REST: DashValues = {
  speedMs: 0,
  gear: 'N',
  rpm: 0,
  rpmShare: 0,
  shiftLight: false,
  slip: [0, 0, 0, 0],
  driftDeg: null,
}

/** Until the limiter is met it is taken at the low end of where limiters lie, so that the light does come on. */
const ASSUMED_LIMITER_SHARE = 0.89
/** The light leads the limiter by about a reaction time. */
const SHIFT_LIGHT_SHARE = 0.96

const GEAR_LETTERS: Partial<Record<number, string>> = { [REVERSE]: 'R', [NEUTRAL]: 'N' }

const gaugeSlip = (slip: number) => Math.min(Math.abs(slip), MAX_DASH_SLIP)

const createGauges = (car: TelemetryCar) => {
  const watchLimiter = createLimiterWatch(car)
  const assumedRpm = Math.max(1, car.maxRpm * ASSUMED_LIMITER_SHARE)

  const read = ({ motion, timestampMs }: Packet): DashValues => {
    const { limiterRpm, highestRpm } = watchLimiter(motion, timestampMs)
    const rpmShare = clamp(motion.rpm / (limiterRpm || Math.max(assumedRpm, highestRpm)), 0, 1)
    const { slipRatio } = motion
    return {
      speedMs: Math.abs(motion.speedMs),
      gear: GEAR_LETTERS[motion.gear] ?? String(motion.gear),
      rpm: motion.rpm,
      rpmShare,
      shiftLight: isForward(motion.gear) && motion.throttle > 0 && rpmShare >= SHIFT_LIGHT_SHARE,
      slip: [gaugeSlip(slipRatio[0]), gaugeSlip(slipRatio[1]), gaugeSlip(slipRatio[2]), gaugeSlip(slipRatio[3])],
      driftDeg: hasDriftAngle(motion) ? motion.driftDeg : null,
    }
  }
  return { car, read }
}

/**
 * Turns each datagram into what the dash shows. It learns each car's limiter, and a dropped datagram changes nothing.
 */
export const createDash = (): (datagram: Datagram) => DashValues => {
  let gauges: ReturnType<typeof createGauges> | undefined
  let values = DASH_AT_REST

  return (datagram) => {
    if (datagram.kind === 'MENU') {
      values = DASH_AT_REST
    } else if (datagram.kind === 'DRIVING') {
      if (!gauges || !isSameCar(gauges.car, datagram.packet.car)) {
        gauges = createGauges(datagram.packet.car)
      }
      values = gauges.read(datagram.packet)
    }
    return values
  }
}
