import { fromSi, GEAR_KEYS, type Unit } from '@ctc/contract'
import { clampTo, EPSILON, isNear, roundTo } from '../model/numbers'
import { isGearboxPartlySeen, isGearCountAssumed } from '../model/sliders'
import type { Instruction, Note } from '../model/types'
import { READING_ERROR, SLIDE_GEARS, slideSpeedMs } from './aim'
import { torqueStepOf } from './drag'
import type { GearingInput, GearingPlan } from './plan'
import { AXIS_OVER_TOP_SPEED } from './topSpeed'

/** Power that peaks under this share of the limiter has faded by the time top gear meets its target. */
const EARLY_PEAK_SHARE = 0.9
/** An estimated top speed can be a fifth too high, which puts a speed this far across past the real one. */
const NEAR_GRAPH_END = 0.75

const speedText = (speedMs: number, unit: Unit) => `${Math.round(fromSi(speedMs, unit))} ${unit}`

const note = (key: Note['key'], params?: Note['params']): Note => ({ key, topic: 'gearing', params })

/** Names the lowest gear that spins the tires fast enough for a slide. */
const slideNote = ({ aim, gears, setsGears, endMs = aim.spread.lastMs }: GearingPlan, slideKmh: number, unit: Unit) => {
  const slideMs = slideSpeedMs(slideKmh, endMs)
  if (!setsGears) {
    return note('NOTE_SLIDE_SPEED', { speed: speedText(slideMs, unit) })
  }
  const tooShort = gears.filter((ratio = NaN) => endMs * (gears[gears.length - 1] ?? NaN) / ratio < slideMs).length
  return note('NOTE_SLIDE_GEAR', { gear: clampTo(tooShort + 1, SLIDE_GEARS) })
}

const shareOfGraph = ({ topSpeed }: GearingInput, { aim }: GearingPlan): number =>
  roundTo(aim.spread.lastMs / (AXIS_OVER_TOP_SPEED * topSpeed.speedMs), 2)

/**
 * How far across the game's graph top gear should end, where the final drive moves and has no number. The graph's
 * axis follows the true top speed, so an error in our estimate cancels. A trap speed is better known than its share.
 */
export const graphShareOf = (input: GearingInput, plan: GearingPlan): number | undefined => {
  const moves = !input.kept.has('finalDrive') && !input.setup.locked.includes('finalDrive')
  return moves && !plan.finalDrive && input.stripM === undefined ? shareOfGraph(input, plan) : undefined
}

/** What to do with the final drive while speed per ratio is unknown. The game's own graph does the sum. */
export const finalDriveInstruction = (input: GearingInput, plan: GearingPlan, unit: Unit): Instruction => {
  const { aim: { spread: { lastMs: speedMs } }, gears, used } = plan
  const share = graphShareOf(input, plan)
  if (share) {
    return { speedMs, note: note('NOTE_MOVE_ACROSS_GRAPH', { percent: Math.round(100 * share) }) }
  }
  const key = used < gears.length ? 'NOTE_MOVE_TO_END_GEAR' : 'NOTE_MOVE_TO_END_TOP_GEAR'
  return { speedMs, note: note(key, { gear: used, speed: speedText(speedMs, unit) }) }
}

/** How to use the gearing, and where it falls short, if any of it can be set. */
export const gearingNotes = (input: GearingInput, plan: GearingPlan, unit: Unit): Note[] => {
  const { setup, recipe: { gearing: { slideKmh, topSpeedShare } }, stripM, engine, kept } = input
  if (setup.locked.includes('finalDrive')) {
    return []
  }
  const { aim: { spread, allowedMs }, gears, setsGears, used, endMs } = plan
  const { limiterRpm = 0, peakPowerRpm = Infinity } = engine
  const notes: Note[] = []
  const keptUnread = GEAR_KEYS.findIndex((key) => kept.has(key) && !kept.get(key) && !setup.locked.includes(key))
  if (keptUnread >= 0) {
    notes.push({ ...note('NOTE_KEPT_GEAR', { gear: keptUnread + 1 }), pages: ['gearing'] })
  } else if (isGearboxPartlySeen(setup)) {
    notes.push(note('NOTE_GEARS_UNCOUNTED'))
  } else if (setsGears && isGearCountAssumed(setup)) {
    notes.push(note('NOTE_GEARS_ASSUMED'))
  }
  if (endMs === undefined && kept.has('finalDrive')) {
    notes.push({ ...note('NOTE_KEPT_FINAL_DRIVE'), pages: ['gearing'] })
  } else if (endMs === undefined && stripM !== undefined && shareOfGraph(input, plan) > NEAR_GRAPH_END) {
    notes.push(note('NOTE_STAY_ON_GRAPH'))
  } else if (endMs !== undefined && !isNear(endMs, clampTo(endMs, allowedMs), READING_ERROR + EPSILON)) {
    const [speed, wanted] = [endMs, spread.lastMs].map((speedMs) => speedText(speedMs, unit))
    notes.push(note('NOTE_GEARING_FALLS_SHORT', { gear: used, speed, wanted }))
  }
  if (slideKmh !== undefined && gears.length > 1) {
    notes.push(slideNote(plan, slideKmh, unit))
  }
  if (used < gears.length) {
    notes.push(note('NOTE_SPARE_GEARS', { gear: used }))
  }
  if (stripM !== undefined && setsGears && (gears[0] ?? 0) / (gears[1] ?? Infinity) > torqueStepOf(engine) + EPSILON) {
    notes.push(note('NOTE_TORQUE_GAP'))
  }
  if (stripM === undefined && topSpeedShare === 1 && peakPowerRpm < EARLY_PEAK_SHARE * limiterRpm) {
    notes.push(note('NOTE_EARLY_PEAK', { rpm: Math.round(peakPowerRpm) }))
  }
  return notes
}
