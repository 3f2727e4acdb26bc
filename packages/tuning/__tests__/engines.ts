import { GRAVITY_MS2 } from '@ctc/contract'
import { range } from 'es-toolkit'
import { BIN_RPM, type CarModel, RAD_S_PER_RPM } from '../src'

/** Power as a share of its peak, at each tenth of the limiter from zero up: shapes that the game's engines have. */
export const ENGINES = {
  peaky: [0, 0.07, 0.17, 0.29, 0.42, 0.55, 0.68, 0.8, 0.91, 0.98, 1],
  laggy: [0, 0.05, 0.13, 0.24, 0.35, 0.47, 0.67, 0.8, 0.92, 1, 0.93],
  broad: [0, 0.12, 0.26, 0.44, 0.6, 0.74, 0.88, 0.99, 1, 0.96, 0.88],
  restricted: [0, 0.18, 0.4, 0.65, 0.87, 0.99, 1, 0.98, 0.95, 0.9, 0.86],
}

/** A car with such an engine, whose tire and limiter are not the usual ones. */
export const modelOf = (shares: number[], { powerKw = 300, weightKg = 1400, gripG = 0.9 } = {}): CarModel => {
  const ceilingRpm = 8000
  const torqueNm = range(ceilingRpm / BIN_RPM + 2).map((bin) => {
    const rpm = Math.max(1, bin) * BIN_RPM
    const place = Math.min(9.999, 10 * rpm / ceilingRpm)
    const below = Math.floor(place)
    const share = shares[below] + (shares[below + 1] - shares[below]) * (place - below)
    return 1000 * powerKw * share / rpm / RAD_S_PER_RPM
  })
  return {
    tireRadiusM: 0.345,
    efficiency: 0.85,
    dragPerM: 0.46 / weightKg,
    weightKg,
    torqueNm,
    ceilingRpm,
    launchRpm: torqueNm.indexOf(Math.max(...torqueNm)) * BIN_RPM,
    gripMs2: gripG * GRAVITY_MS2,
    buildUpS: 0.2,
    pace: 1,
  }
}
