import type { BySlider } from '@ctc/contract'
import { type Gearing, overallRatios } from '@ctc/tuning'
import { minBy, pick } from 'es-toolkit'
import { slidersIn } from '../advice/advice'
import { passesOf } from '../double/double'
import { agree, byGear, SET_TOLERANCE } from '../double/gearbox'
import type { RunRecord } from '../history'
import { MS_PER_S } from '../maths'
import { lengthOf, timeAt } from '../run/passes'
import { ownRuns } from '../standing'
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

/** The day starts on poor gears on purpose, so only a winning attempt's are worth setting in the game. */
export const isWorthSaving = ({ gearbox, targetMs }: Challenge, timeMs: number): boolean =>
  gearbox.open.length > 0 && timeMs <= targetMs

/** What is kept of an attempt. */
export const passToSave = (
  { stripM, gearbox }: Challenge,
  gearing: Gearing,
  virtualMs: number,
  savedAtMs: number,
): SavedPass => ({ gearing, values: pick(gearing, gearbox.open), stripM, virtualMs, savedAtMs })

/** The player's passes since the save in which its gears were known to be in the game, as the packets bear out. */
const passesOn = ({ gearing, values, savedAtMs }: SavedPass, runs: RunRecord[]) =>
  passesOf(ownRuns(runs).filter(({ startedAt, values: inGame, summary: { readings } }) =>
    startedAt.getTime() >= savedAtMs
    && slidersIn(values).every((key) => inGame[key] === values[key])
    && Object.keys(readings.ratios).length > 0
    && agree(readings.ratios, byGear(overallRatios(gearing)), SET_TOLERANCE)))

/** The quickest real pass that was driven on saved gears over their whole strip. */
export const proofOf = (saved: SavedPass, runs: RunRecord[]): { provenRunId: string, provenMs: number } | undefined => {
  const proofs = passesOn(saved, runs)
    .filter(({ pass }) => lengthOf(pass) >= saved.stripM)
    .map(({ run, pass }) => ({ provenRunId: run.id, provenMs: Math.round(timeAt(pass, saved.stripM) * MS_PER_S) }))
  return minBy(proofs, ({ provenMs }) => provenMs)
}

/** How far a run got, if only that keeps it from proving saved gears. */
export const shortOfProofM = (saved: SavedPass, run: RunRecord): number | undefined => {
  const longestM = Math.max(0, ...passesOn(saved, [run]).map(({ pass }) => lengthOf(pass)))
  return longestM > 0 && longestM < saved.stripM ? longestM : undefined
}
