import { fromSi, toSi, type Unit } from '@ctc/contract'
import { EPSILON, isNear } from '../numbers'
import type { Instruction, Note } from '../setup/types'
import { READING_ERROR } from './aim'
import { torqueStepOf } from './drag'
import type { GearingInput, GearingPlan } from './plan'

/** Power that peaks under this share of the limiter has faded by the time top gear meets its target. */
const EARLY_PEAK_SHARE = 0.9

const speedText = (speedMs: number, unit: Unit) => `${Math.round(fromSi(speedMs, unit))} ${unit}`

const note = (key: Note['key'], params?: Note['params']): Note => ({ key, topic: 'gearing', params })

/** Names the lowest gear that spins the tires fast enough for a slide, or else top gear. */
const slideNote = ({ aim, gears, setsGears, endMs = aim.spread.lastMs }: GearingPlan, slideKmh: number, unit: Unit) => {
  const slideMs = Math.min(toSi(slideKmh, 'km/h'), endMs)
  if (!setsGears) {
    return note('NOTE_SLIDE_SPEED', { speed: speedText(slideMs, unit) })
  }
  const speeds = gears.map((ratio = NaN) => endMs * (gears[gears.length - 1] ?? NaN) / ratio)
  const tooShort = speeds.slice(0, -1).filter((speedMs) => speedMs < slideMs).length
  return note('NOTE_SLIDE_GEAR', { gear: tooShort + 1, speed: speedText(speeds[tooShort], unit) })
}

/** What to do with the final drive while speed per ratio is unknown. The game's own graph does the sum. */
export const finalDriveInstruction = ({ aim, gears, used }: GearingPlan, unit: Unit): Instruction => {
  const speedMs = aim.spread.lastMs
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
  const wanted = speedText(spread.lastMs, unit)
  const notes: Note[] = []
  if (endMs === undefined) {
    const offer = setsGears ? 'NOTE_GEARS_FIRST' : 'NOTE_SHOOT_GEARING'
    notes.push(
      kept.has('finalDrive') ? { ...note('NOTE_KEPT_FINAL_DRIVE', { wanted }), pages: ['gearing'] } : note(offer),
    )
  } else if (!isNear(endMs, Math.min(Math.max(endMs, allowedMs.min), allowedMs.max), READING_ERROR + EPSILON)) {
    notes.push(note('NOTE_GEARING_FALLS_SHORT', { gear: used, speed: speedText(endMs, unit), wanted }))
  }
  if (slideKmh !== undefined) {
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
