import { BIN_RPM } from '@ctc/tuning'
import { groupBy, maxBy, median, minBy } from 'es-toolkit'
import { isForward, type TelemetryCar } from '../live/packet'
import { createAirWatch, drivenOf, drivenSlip, isFloored, type Sample } from '../live/sample'
import { interpolate, W_PER_KW } from '../maths'
import { IMPACT_MS2, isSameRatio, levelAccelMs2, ratioOf, ROLLING_MS, STRAIGHT_DEG, type Readings } from './readings'

/** The sample that stands for one bin of revs. */
export interface EngineBin {
  rpm: number
  powerKw: number
  count: number
}

/** The middle of one gear's samples in a bin, of those in which the tires gripped. */
export interface WheelBin {
  rpm: number
  count: number
  ratio: number
  speedMs: number
  /** As on a level road. */
  accelMs2: number
  /** The engine's torque through the gears, before losses. */
  axleNm: number
}

/** A run's clean full-throttle driving, boiled down. */
export interface Pulls {
  engine: EngineBin[]
  wheels: WheelBin[]
}

/** The engine, and the game's smoothed acceleration, take this long to recover from a lift, a shift or the limiter. */
const SETTLE_MS = 400
/** A turbo has spooled at this share of its full boost. */
const FULL_BOOST_SHARE = 0.96
/** It has by now from any revs, so boost that is still low is all that these revs give. */
const SPOOL_MS = 3000
const MIN_BOOST_PSI = 1
/** Boost that is full only from this share of the dial, and of the highest revs driven, is a supercharger's. */
const SUPERCHARGED = { dialShare: 0.75, revsShare: 0.9 }
/** A soft limiter starts to take power away just short of its revs. */
const FULL_POWER_SHARE = 0.99
/** Lag and traction control only ever take power away, so a bin's true power is in its upper part. */
const TRUE_POWER_RANK = 0.75

/** The centre of the bin that some revs fall in. */
export const binOf = ({ rpm }: { rpm: number }): number => Math.round(rpm / BIN_RPM) * BIN_RPM

/** Power at any revs. Past the measured ends it assumes no more torque below them and no more power above. */
export const powerAt = (bins: EngineBin[], rpm: number): number =>
  rpm < bins[0].rpm ? bins[0].powerKw * rpm / bins[0].rpm : interpolate(bins, 'rpm', rpm, 'powerKw')

/** From this share of the engine's power up, the car is pulling properly. */
export const PULLING_SHARE = 0.9

/** The share of the engine's full power that is driving the car. Without a curve, any power counts as full. */
export const driveShareOf = ({ powerKw, rpm, clutch, gear }: Sample, engine: EngineBin[]): number => {
  if (clutch > 0 || !isForward(gear) || powerKw <= 0) {
    return 0
  }
  return engine.length > 0 ? Math.min(1, powerKw / powerAt(engine, Math.max(1, rpm))) : 1
}

/** The boost that a pull must wait for. A centrifugal supercharger has none: it follows the revs, with no lag. */
const spooledPsiOf = (samples: Sample[], maxRpm: number) => {
  const floored = samples.filter((sample) => isFloored(sample) && sample.boostPsi > MIN_BOOST_PSI)
  const fullPsi = (maxBy(floored, ({ boostPsi }) => boostPsi)?.boostPsi ?? 0) * FULL_BOOST_SHARE
  const fullFromRpm = minBy(floored.filter(({ boostPsi }) => boostPsi >= fullPsi), ({ rpm }) => rpm)?.rpm ?? Infinity
  const topRpm = maxBy(floored, ({ rpm }) => rpm)?.rpm ?? 0
  return fullFromRpm < Math.max(maxRpm * SUPERCHARGED.dialShare, topRpm * SUPERCHARGED.revsShare) ? fullPsi : -Infinity
}

const cleanSamples = (samples: Sample[], { drivetrain, maxRpm }: TelemetryCar, readings: Readings) => {
  const { ratios, limiterRpm = Infinity } = readings
  const isInAir = createAirWatch(drivetrain)
  const spooledPsi = spooledPsiOf(samples, maxRpm)
  let upsetMs = 0
  let hasSpooled = false
  return samples.filter((sample, index) => {
    const before = samples[index - 1] as Sample | undefined
    const pulls = !isInAir(sample) && isFloored(sample) && sample.powerKw > 0
    hasSpooled ||= sample.boostPsi >= spooledPsi
    if (!pulls || sample.gear !== before?.gear || sample.stint !== before.stint) {
      upsetMs = sample.tMs
      hasSpooled = false
    }
    const ratio = ratios[sample.gear]
    return (
      sample.tMs - upsetMs >= (hasSpooled ? SETTLE_MS : SPOOL_MS)
      && sample.speedMs > ROLLING_MS
      && sample.rpm < limiterRpm * FULL_POWER_SHARE
      && ratio !== undefined
      && isSameRatio(ratioOf(sample, drivetrain), ratio)
    )
  })
}

const middle = (samples: Sample[], read: (sample: Sample) => number) => median(samples.map(read))

const toEngineBin = (bin: Sample[]): EngineBin => {
  const { rpm, powerKw } = [...bin].sort((a, b) => a.powerKw - b.powerKw)[Math.floor(bin.length * TRUE_POWER_RANK)]
  return { rpm, powerKw, count: bin.length }
}

/** Bins a run's full-throttle samples by revs, leaving out shifts, jumps, turbo lag, the limiter and clutch slip. */
export const findPulls = (samples: Sample[], car: TelemetryCar, readings: Readings): Pulls => {
  const { drivetrain } = car
  const bins = Object.values(groupBy(cleanSamples(samples, car, readings), binOf))
  const grips = (sample: Sample) =>
    drivenSlip(sample, drivetrain) < 1
    && Math.abs(sample.driftDeg) < STRAIGHT_DEG
    && Math.abs(sample.accelMs2) < IMPACT_MS2

  const wheels = bins.flatMap((bin) => Object.values(groupBy(bin.filter(grips), ({ gear }) => gear))).map((bin) => ({
    rpm: middle(bin, ({ rpm }) => rpm),
    count: bin.length,
    ratio: ratioOf(bin[0], drivetrain),
    speedMs: middle(bin, ({ speedMs }) => speedMs),
    accelMs2: middle(bin, levelAccelMs2),
    axleNm: middle(bin, ({ powerKw, wheelRadS }) => powerKw * W_PER_KW / drivenOf(wheelRadS, drivetrain)),
  }))
  return { engine: bins.map(toEngineBin).sort((a, b) => a.rpm - b.rpm), wheels }
}
