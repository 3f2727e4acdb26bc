import { GRAVITY_MS2 } from '@ctc/contract'
import { range } from 'es-toolkit'
import { BIN_RPM, type CarModel, RAD_S_PER_RPM, USUAL_CAR } from './carModel'

interface EngineKind {
  limiterRpm: number
  /** Where power peaks, as a share of the limiter. */
  peakShare: number
  /** Power as a share of its peak, at each tenth of the peak's revs from zero up. The last holds from there on. */
  power: number[]
}

/**
 * Like the recorded engines that are weakest at low revs. Gears for such an engine cost a stronger one a shift, while
 * gears for a stronger one leave it bogged at the line.
 */
const COMBUSTION: EngineKind = {
  limiterRpm: 7500,
  peakShare: 0.92,
  power: [0, 0.05, 0.12, 0.21, 0.31, 0.42, 0.56, 0.72, 0.85, 0.95, 1, 0.96, 0.94, 0.92, 0.9, 0.88, 0.86],
}

/** A motor has all its torque from rest, then holds its power and fades slowly. */
const ELECTRIC: EngineKind = {
  limiterRpm: 14_000,
  peakShare: 0.4,
  power: [...range(11).map((tenth) => tenth / 10), ...range(1, 16).map((tenth) => 1 - tenth / 100)],
}

/** A 0.33 m tire at 7,500 rpm. It can be a quarter out either way, and says nothing of an electric car. */
export const USUAL_SPEED_PER_RATIO_MS = COMBUSTION.limiterRpm * RAD_S_PER_RPM * USUAL_CAR.tireRadiusM
export const USUAL_SPEED_PER_RATIO_ERROR = 0.25

interface CarEstimate {
  powerKw: number
  weightKg: number
  isElectric: boolean
  gripG: number
  topSpeedMs: number
  limiterRpm?: number
  peakPowerRpm?: number
}

/** Air drag in N for each (m/s)², from the power that holds a car at its top speed. */
export const airDragKgM = (powerKw: number, topSpeedMs: number): number =>
  USUAL_CAR.efficiency * 1000 * powerKw / topSpeedMs ** 3

/** A model of a car whose power curve has not been measured. */
export const estimateModel = (car: CarEstimate): CarModel => {
  const { power, ...usual } = car.isElectric ? ELECTRIC : COMBUSTION
  const ceilingRpm = car.limiterRpm ?? usual.limiterRpm
  const peakRpm = (car.limiterRpm && car.peakPowerRpm) ?? ceilingRpm * usual.peakShare
  const torqueNm = range(Math.ceil(ceilingRpm / BIN_RPM) + 2).map((bin) => {
    const rpm = Math.max(1, bin) * BIN_RPM
    const place = Math.min(10 * rpm / peakRpm, power.length - 1)
    const [below, above] = [power[Math.floor(place)], power[Math.ceil(place)]]
    return 1000 * car.powerKw * (below + (above - below) * (place % 1)) / (rpm * RAD_S_PER_RPM)
  })
  return {
    ...USUAL_CAR,
    weightKg: car.weightKg,
    dragPerM: airDragKgM(car.powerKw, car.topSpeedMs) / car.weightKg,
    torqueNm,
    ceilingRpm,
    launchRpm: Math.min(ceilingRpm, torqueNm.indexOf(Math.max(...torqueNm)) * BIN_RPM),
    gripMs2: car.gripG * GRAVITY_MS2,
    pace: 1,
  }
}
