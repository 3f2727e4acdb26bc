import { type BySlider, fromSi, GEAR_KEYS, slidersOn, toSi, type Unit } from '@ctc/contract'
import { difference, intersection, pick } from 'es-toolkit'
import { planSuspension } from '../formulas/balance'
import { type ChassisInput, dialTargets } from '../formulas/chassis'
import { reasonsOf } from '../formulas/reasons'
import { finalDriveInstruction, gearingNotes, graphShareOf } from '../gearing/notes'
import { type GearingInput, type GearingPlan, planGearing } from '../gearing/plan'
import { withRoomForGears } from '../gearing/room'
import { topSpeedOf, WINGS, type WingSetting } from '../gearing/topSpeed'
import { parseStyle } from '../input/car'
import { mapRange } from '../model/numbers'
import { gearCountOf, resolveUnits, slidersOf } from '../model/sliders'
import type { Change, FixedValue, Note, SetupState } from '../model/types'
import { adviseParts, carToTune, withDragTransmission } from '../parts/advice'
import { tracksOf } from '../ranges/track'
import { RECIPES } from '../styles'
import { stripLengthM } from '../styles/names'
import { hasCorners } from '../styles/recipe'
import { settleTargets, type Target } from '../targets/changes'
import { fixedValues, isWorkedAround, valueIn } from '../targets/fixedValues'
import { chassisNotes, partNotes, unitNotes } from './notes'
import type { Tune, TuneOptions } from './types'

/** The wings as the tune leaves them. One that is closed, or left alone at an unknown value, changes nothing. */
const wingSettings = ({ setup, units }: ChassisInput, targets: BySlider<Target>, own: BySlider<FixedValue>) => {
  // Ends that rest on today's value would go when the tab is set, and move the gearing.
  const lastingTracks = tracksOf({ ...setup, values: {} }, units)
  const inN = (printed: number) => toSi(printed, units.downforce)
  return WINGS.flatMap((wing): WingSetting[] => {
    const fixed = own[wing.field]
    const { position } = fixed ?? targets[wing.field] ?? {}
    const value = fixed && position === undefined ? valueIn(fixed, units.downforce) : undefined
    const { range } = lastingTracks(wing.field)
    return setup.locked.includes(wing.field) || (value ?? position) === undefined
      ? []
      : [{ wing, range: range && mapRange(range, inN), downforceN: value && inN(value), position: position ?? 0 }]
  })
}

/** A wing that no shot has shown may be there all the same, and on a straight it only costs speed. */
const unseenWingsToLower = (current: SetupState, { setup, recipe }: ChassisInput) =>
  hasCorners(recipe) ? [] : difference(intersection(slidersOn('aero'), setup.locked), current.locked)

const keptGearing = ({ setup, units }: ChassisInput, own: BySlider<FixedValue>): GearingInput['kept'] => {
  const values = fixedValues(own, setup, units)
  const sliders = slidersOn('gearing').slice(0, 1 + gearCountOf(setup))
  return new Map(sliders.filter((field) => isWorkedAround(own[field])).map((field) => [field, values[field]]))
}

const gearingTargets = (input: GearingInput, plan: GearingPlan, speedUnit: Unit): BySlider<Target> => {
  const { finalDrive, gears } = plan
  const unsure = plan.endMs === undefined
  return {
    finalDrive: finalDrive ? { value: finalDrive } : { instruction: finalDriveInstruction(input, plan, speedUnit) },
    ...Object.fromEntries(gears.flatMap((value, gear) => (value ? [[GEAR_KEYS[gear], { value, unsure }]] : []))),
  }
}

/**
 * A typed setup has no knobs and no graph, so nothing tells where its ride height, aero and final drive stand. When all
 * its other values are this tune's, the car has the tune, and those sliders get a reminder in place of a change.
 */
const isTypedCopy = (setup: SetupState, changes: Change[]): boolean =>
  Object.keys(setup.knobs).length === 0
  && Object.keys(setup.values).length > 0
  && changes.every(({ byKnob, instruction }) => byKnob || instruction)

const reminder = ({ field, page, position, instruction }: Change): Note =>
  instruction?.note ?? { key: 'NOTE_CHECK_KNOB', topic: page, slider: { field, position } }

/** The tune of a style for a car, and what must change to get there from its current setup. */
export const generateTune = (current: SetupState, options: TuneOptions): Tune => {
  const { engine = {}, unitSystem } = options
  const { style, stripM } = parseStyle(options.style, options.style === 'dragCustom' ? options.stripM : undefined)
  const recipe = RECIPES[style]
  const parts = adviseParts(current, recipe)
  const setup = carToTune(current, parts)
  const units = resolveUnits(setup.units, unitSystem)
  const bias = pick(options.bias ?? {}, recipe.biasKeys)
  const { own, notes: roomNotes } = withRoomForGears(options.own ?? {}, current)
  const car: ChassisInput = { setup, recipe, bias, units, tracks: tracksOf(setup, units, recipe.springs.kind) }

  const chassis = dialTargets(car)
  const suspension = planSuspension(car, own, options.isNewBalance)
  const topSpeed = topSpeedOf(setup, wingSettings(car, chassis, own))
  const gearingInput = {
    setup,
    recipe,
    stripM: stripLengthM(style, stripM),
    engine,
    topSpeed,
    kept: keptGearing(car, own),
  }
  const gearing = planGearing(gearingInput)

  const unseenWings = unseenWingsToLower(current, car)
  const { values, ranges, settings, changes } = settleTargets({
    current,
    sliders: slidersOf(setup.car.drivetrain, gearing.gears.length),
    closed: [...difference(setup.locked, unseenWings), ...gearing.setsGears ? [] : GEAR_KEYS],
    tracks: car.tracks,
    targets: { ...chassis, ...suspension.targets, ...gearingTargets(gearingInput, gearing, units.speed) },
    own,
    reasonOf: reasonsOf(recipe, setup.car, gearing.used, suspension.isTrimmed),
  })
  const notes = [
    ...partNotes(current, parts),
    ...unitNotes(setup, unitSystem),
    ...roomNotes,
    ...gearingNotes(gearingInput, gearing, units.speed),
    ...suspension.notes,
    ...chassisNotes(setup, recipe, unseenWings),
  ]
  return {
    values,
    settings,
    units,
    ranges,
    ...isTypedCopy(setup, changes) ? { changes: [], notes: [...changes.map(reminder), ...notes] } : { changes, notes },
    parts: recipe.family === 'drag'
      ? withDragTransmission(current, parts, gearing.aim.spread.used, gearing.aim.gearsWorthBuying)
      : parts,
    gearing: {
      topSpeedKmh: Math.round(fromSi(topSpeed.speedMs, 'km/h')),
      gearsUsed: gearing.used,
      isEstimate: topSpeed.isEstimate,
      graphShare: own.finalDrive ? undefined : graphShareOf(gearingInput, gearing),
    },
    mechBalance: suspension.mechBalance,
  }
}
