import { fromSi, PI_CAPS, piClassOf, type SliderKey, slidersOn, toSi, TUNING_PAGES, type Unit } from '@ctc/contract'
import type { GearingInput } from './gearing/aim'
import type { GearingPlan } from './gearing/plan'
import { EPSILON } from './numbers'
import { installedSpringKind } from './parts/evidence'
import { isSeen } from './sliders'
import type { Recipe } from './styles/recipe'
import type { CarFigures, SetupState } from './setup/types'
import type { Note, PartAdvice } from './types'

/** Power that peaks under this share of the limiter has faded by the time top gear meets its target. */
const EARLY_PEAK_SHARE = 0.9

const when = (condition: boolean, note: Note): Note[] => condition ? [note] : []

const piNote = ({ game, piValue }: CarFigures): Note => {
  const piClass = piValue === undefined ? undefined : piClassOf(game, piValue)
  const cap = piClass && PI_CAPS[game][piClass]
  if (!piClass || !cap || !piValue || piClass === 'X') {
    return { key: 'NOTE_PI_RISES', topic: 'parts' }
  }
  return {
    key: cap === piValue ? 'NOTE_PI_AT_CAP' : 'NOTE_PI_HEADROOM',
    topic: 'parts',
    params: { piClass, cap, points: cap - piValue },
  }
}

/** What parts cost, and which pages are out of date or were never seen. */
export const partNotes = (setup: SetupState, parts: PartAdvice[]): Note[] => {
  const isKnown = (field: SliderKey) => isSeen(setup, field) || setup.locked.includes(field)
  const unseen = TUNING_PAGES.filter((page) => !setup.reshoot.includes(page) && !slidersOn(page).some(isKnown))
  return [
    ...when(parts.some(({ state }) => state === 'open'), piNote(setup.car)),
    ...when(setup.reshoot.length > 0, { key: 'NOTE_RESHOOT', topic: 'parts', pages: setup.reshoot }),
    ...when(unseen.length > 0, { key: 'NOTE_NOT_SHOT', topic: 'parts', pages: unseen }),
  ]
}

/** What to know about the springs and the brakes, where they can be set. */
export const chassisNotes = (setup: SetupState, recipe: Recipe): Note[] => {
  const kind = installedSpringKind(setup)
  return [
    ...when(kind !== undefined && kind !== recipe.springs.kind, { key: 'NOTE_OTHER_SPRINGS', topic: 'springs' }),
    ...when(setup.car.game === 'fh5' && !setup.locked.includes('brakeBalance'), {
      key: recipe.family === 'drift' ? 'NOTE_FH5_DRIFT_BRAKES' : 'NOTE_FH5_BRAKES', topic: 'brakes',
    }),
  ]
}

const speedText = (speedMs: number, unit: Unit) => `${Math.round(fromSi(speedMs, unit))} ${unit}`

/** Names the lowest gear that spins the tires fast enough for a slide, or else top gear. */
const slideNotes = (
  { gears, aim, measured, hidden }: GearingPlan,
  slideKmh: number | undefined,
  unit: Unit,
): Note[] => {
  if (slideKmh === undefined || !measured || hidden) {
    return []
  }
  const speeds = gears.map((ratio) => aim.limiterSpeedMs * gears[gears.length - 1] / ratio)
  const tooShort = speeds.slice(0, -1).filter((speedMs) => speedMs < toSi(slideKmh, 'km/h')).length
  return [
    {
      key: 'NOTE_SLIDE_GEAR',
      topic: 'gearing',
      params: { gear: tooShort + 1, speed: speedText(speeds[tooShort], unit) },
    },
  ]
}

/** How to check and use the gearing, where it can be set. */
export const gearingNotes = (
  { setup, recipe, stripM, engine }: GearingInput,
  plan: GearingPlan,
  unit: Unit,
): Note[] => {
  if (setup.locked.includes('finalDrive')) {
    return []
  }
  const { gears, aim, measured, hidden } = plan
  const { limiterRpm = 0, peakPowerRpm = Infinity } = engine
  const isForTopSpeed = stripM === undefined && recipe.gearing.topSpeedShare === 1
  const peaksEarly = peakPowerRpm < EARLY_PEAK_SHARE * limiterRpm
  const check = isForTopSpeed ? 'NOTE_CHECK_TOP_SPEED' : 'NOTE_CHECK_GEARING'
  return [
    ...when(!measured, { key: check, topic: 'gearing', params: { speed: speedText(aim.limiterSpeedMs, unit) } }),
    ...slideNotes(plan, recipe.gearing.slideKmh, unit),
    ...when(!hidden && gears[0] / gears[1] > aim.widestStep + EPSILON, { key: 'NOTE_TORQUE_GAP', topic: 'gearing' }),
    ...when(isForTopSpeed && peaksEarly, {
      key: 'NOTE_EARLY_PEAK',
      topic: 'gearing',
      params: { rpm: Math.round(peakPowerRpm) },
    }),
  ]
}
