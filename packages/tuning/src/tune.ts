import { type BySlider, GEAR_KEYS } from '@ctc/contract'
import { settleTargets, type Target } from './changes'
import { chassisTargets } from './formulas/chassis'
import { reasonFor } from './formulas/reasons'
import { type GearingPlan, planGearing } from './gearing/plan'
import { parseStyle } from './input/car'
import { chassisNotes, gearingNotes, partNotes } from './notes'
import { adviseParts, carToTune } from './parts/advice'
import { tracksOf } from './ranges/track'
import { resolveUnits, slidersOf, topGearOf } from './sliders'
import { RECIPES } from './styles'
import { stripLengthM } from './styles/names'
import type { Change, SetupState } from './setup/types'
import type { Note, Tune, TuneOptions } from './types'

const gearingTargets = ({ finalDrive, gears, measured }: GearingPlan): BySlider<Target> => ({
  finalDrive: { value: finalDrive, unsure: !measured },
  ...Object.fromEntries(gears.map((value, gear) => [GEAR_KEYS[gear], { value, unsure: !measured }])),
})

/**
 * A typed setup has no knobs, so nothing tells where its ride height and aero stand. When all its other
 * values are this tune's, the car has the tune, and those sliders get a reminder in place of a change.
 */
const isTypedCopy = (setup: SetupState, changes: Change[]): boolean =>
  Object.keys(setup.knobs).length === 0
  && Object.keys(setup.values).length > 0
  && changes.every(({ byKnob }) => byKnob)

const knobReminder = ({ field, page, position }: Change): Note => ({
  key: 'NOTE_CHECK_KNOB',
  topic: page,
  slider: { field, position },
})

/** The tune of a style for a car, and what must change to get there from its current setup. */
export const generateTune = (current: SetupState, options: TuneOptions): Tune => {
  const { style, stripM: customM } = parseStyle(
    options.style,
    options.style === 'dragCustom' ? options.stripM : undefined,
  )
  const recipe = RECIPES[style]
  const parts = adviseParts(current, recipe)
  const setup = carToTune(current, parts)
  const units = resolveUnits(setup.units, options.unitSystem)
  const tracks = tracksOf(setup, units, recipe.springs.kind)
  const gearingInput = { setup, recipe, stripM: stripLengthM(style, customM), engine: options.engine ?? {} }
  const gearing = planGearing(gearingInput)
  const targets = { ...chassisTargets({ setup, recipe, units, tracks }), ...gearingTargets(gearing) }

  const { values, ranges, changes } = settleTargets({
    current,
    sliders: slidersOf(setup.car.drivetrain, gearing.gears.length),
    closed: gearing.hidden ? [...setup.locked, ...GEAR_KEYS] : setup.locked,
    tracks,
    targets,
    own: options.own,
    reasonOf: (field) => reasonFor(field, recipe.family, setup.car.game, topGearOf(setup)),
  })

  const notes = [
    ...partNotes(current, parts),
    ...gearingNotes(gearingInput, gearing, units.speed),
    ...chassisNotes(setup, recipe),
  ]
  return isTypedCopy(setup, changes)
    ? { values, units, ranges, changes: [], parts, notes: [...notes, ...changes.map(knobReminder)] }
    : { values, units, ranges, changes, parts, notes }
}
