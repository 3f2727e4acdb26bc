import type { BySlider } from '@ctc/contract'
import { type Gearing, overallRatios } from '@ctc/tuning'
import { pick } from 'es-toolkit'
import { slidersIn } from '../advice/advice'
import { bestPassOf } from '../double/calibration'
import { agree, byGear } from '../double/gearbox'
import type { RunRecord } from '../history'
import { MS_PER_S } from '../maths'
import { lengthOf, timeAt } from '../run/passes'
import type { Challenge } from './challenge'

/** The gears of a finished attempt, kept until a real pass proves them. Plain JSON. */
export interface SavedPass {
  /** All that was played, and the part of it that is set on sliders. */
  gearing: Gearing
  values: BySlider<number>
  stripM: number
  virtualMs: number
  /** Only a run from then on can prove it. */
  savedAtMs: number
}

/** Measuring is good to 0.2%, and a hidden gear is known to two decimals. */
const PROOF_TOLERANCE = 0.01

/** What is kept of an attempt. */
export const passToSave = (
  { stripM, gearbox }: Challenge,
  gearing: Gearing,
  virtualMs: number,
  savedAtMs: number,
): SavedPass => ({ gearing, values: pick(gearing, gearbox.open), stripM, virtualMs, savedAtMs })

/**
 * The real time with which a run proves saved gears, if it does: they were what the app knew to be in the game, the
 * packets bear that out, and a standing pass covered the whole strip.
 */
export const provenTimeMs = (
  { gearing, values, stripM }: SavedPass,
  { summary: { passes, readings }, values: inGame }: Pick<RunRecord, 'summary' | 'values'>,
): number | undefined => {
  const best = bestPassOf(passes.filter((pass) => lengthOf(pass) >= stripM).map((pass) => ({ pass })), stripM)
  const wasDriven = slidersIn(values).every((key) => inGame[key] === values[key])
    && Object.keys(readings.ratios).length > 0
    && agree(readings.ratios, byGear(overallRatios(gearing)), PROOF_TOLERANCE)
  return best && wasDriven ? Math.round(timeAt(best.pass, stripM) * MS_PER_S) : undefined
}
