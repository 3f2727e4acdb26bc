import { type BySlider, GEAR_KEYS, type SliderKey } from '@ctc/contract'
import { launchGripG } from '../formulas/tires'
import { isNear } from '../model/numbers'
import { snapRatio } from '../model/ratios'
import { gearCountOf, isElectric, isGearboxPartlySeen } from '../model/sliders'
import type { SetupState } from '../model/types'
import type { EngineFacts } from '../simulator/carModel'
import { estimateModel, USUAL_SPEED_PER_RATIO_ERROR, USUAL_SPEED_PER_RATIO_MS } from '../simulator/usualEngine'
import type { Recipe } from '../styles/recipe'
import { falls } from '../targets/fixedValues'
import { type Aim, areNear, READING_ERROR, roadAim } from './aim'
import { type DragAim, dragAim, SHIFT_S } from './drag'
import { isRoomy, layGears } from './layout'
import type { TopSpeed } from './topSpeed'

export interface GearingInput {
  /** The car that the tune is for, with a padlock on every slider that the plan leaves closed. */
  setup: SetupState
  recipe: Recipe
  stripM?: number
  engine: EngineFacts
  topSpeed: TopSpeed
  /** The sliders that the player keeps, each with its value where that is known. */
  kept: Map<SliderKey, number | undefined>
}

export interface GearingPlan {
  aim: DragAim
  /** One for each gear. Where they cannot be set, these are what an open gearbox would get. */
  gears: (number | undefined)[]
  setsGears: boolean
  /** How many gears the style uses, and so the one that `finalDrive` is chosen for. */
  used: number
  /** Absent while speed per ratio is unknown. */
  finalDrive?: number
  /** Where the last gear in use will really end, if that is known. */
  endMs?: number
}

/** Gears for too much grip cost a shift, while gears for too little bog at the launch and run out before the line. */
const GRIP_MARGIN = 1.25

const aimOf = ({ setup, recipe, stripM, engine, topSpeed }: GearingInput, count: number): DragAim => {
  const { car, tires } = setup
  const estimatedG = launchGripG(car, recipe, tires)
  if (stripM === undefined) {
    return roadAim(car, recipe, topSpeed, estimatedG, count)
  }
  const gripG = engine.launchGripG ?? estimatedG * GRIP_MARGIN
  const model = engine.model
    ?? estimateModel({ ...car, ...engine, isElectric: isElectric(setup), gripG, topSpeedMs: topSpeed.speedMs })
  return dragAim({ model, shiftS: SHIFT_S[car.game], stripM }, engine, count, !isElectric(setup))
}

const endsWell = ({ allowedMs }: Aim, endMs: number) =>
  endMs >= allowedMs.min * (1 - READING_ERROR) && endMs <= allowedMs.max * (1 + READING_ERROR)

const areKnown = (gears: (number | undefined)[]): gears is number[] => gears.every((ratio) => ratio !== undefined)

/** Without speed per ratio: whether the player may already have moved the final drive as this aim asks. */
const mayBeSet = ({ setup: { values, unconfirmed }, topSpeed }: GearingInput, { spread }: Aim, lastRatio: number) =>
  isNear(unconfirmed.finalDrive?.speedMs ?? NaN, spread.lastMs, READING_ERROR)
  || [spread.lastMs, topSpeed.maybeLimiterMs ?? NaN].some((endMs) =>
    isNear(values.finalDrive ?? NaN, USUAL_SPEED_PER_RATIO_MS / endMs / lastRatio, USUAL_SPEED_PER_RATIO_ERROR))

/** Today's gears if they are as good as any, or else new ones. */
const chooseGears = (input: GearingInput, aim: Aim, keys: SliderKey[], perRatioMs?: number) => {
  const { setup: { values }, kept } = input
  const { spread } = aim
  const keptFinalDrive = kept.get('finalDrive')
  const current = keys.map((key) => kept.get(key) ?? values[key])
  const overall = keptFinalDrive && !perRatioMs
    ? keptFinalDrive * (current[spread.used - 1] ?? NaN)
    : (perRatioMs ?? USUAL_SPEED_PER_RATIO_MS) / spread.lastMs
  const keptGears = keys.map((key) => kept.get(key))
  const laid = layGears({ spread, overall, isGuess: !perRatioMs, kept: keptGears, current, keptFinalDrive })
  if (!areKnown(current)) {
    return { gears: laid, used: spread.used }
  }
  const looksSet = (last: number) => perRatioMs
    ? endsWell(aim, perRatioMs / (keptFinalDrive ?? values.finalDrive ?? NaN) / last)
    : keptFinalDrive !== undefined || mayBeSet(input, aim, last)
  // Gears that only just passed, and then got their final drive, must pass again on the next reading.
  const tolerance = READING_ERROR * (looksSet(current[current.length - 1]) ? 2 : 1)
  // A kept gear can sit anywhere, so the steps around it say nothing of which gears are in use.
  const used = keys.some((key) => kept.has(key)) ? undefined : aim.usedOf(current, tolerance)
  const canEndWell = (last: number) =>
    looksSet(last) || (!keptFinalDrive && isRoomy(overall / last, perRatioMs ? 'known' : 'guessedToday'))
  if (used && canEndWell(current[used - 1])) {
    return { gears: current, used }
  }
  return { gears: falls(current) && areNear(current, laid) ? current : laid, used: spread.used }
}

/** The final drive that ends the last gear in use at its aim, given that gear's speed at a final drive of 1. */
const chooseFinalDrive = ({ setup, kept }: GearingInput, aim: Aim, perFinalDriveMs: number, gearsStay: boolean) => {
  const today = setup.values.finalDrive
  const stays = kept.has('finalDrive') || (gearsStay && today !== undefined && endsWell(aim, perFinalDriveMs / today))
  const finalDrive = stays
    ? (kept.get('finalDrive') ?? today)
    : snapRatio('finalDrive', perFinalDriveMs / aim.spread.lastMs)
  return { finalDrive, endMs: finalDrive && perFinalDriveMs / finalDrive }
}

/**
 * Whether the gears can be given numbers. A final drive that may not move, or an electric motor, leaves nothing to go
 * by but speed per ratio or, for spacing alone, today's top gear. A gear that was not seen could end up out of order.
 */
const canSpace = ({ setup, stripM, kept }: GearingInput, keys: SliderKey[], perRatioMs?: number): boolean => {
  if ([...kept.values()].includes(undefined) || isGearboxPartlySeen(setup)) {
    return false
  }
  const topGear = keys[keys.length - 1]
  const hasTopGear = (kept.get(topGear) ?? setup.values[topGear]) !== undefined
  return perRatioMs !== undefined
    || (keys.length > 1 && !isElectric(setup) && (!kept.has('finalDrive') || (hasTopGear && stripM === undefined)))
}

/** The final drive and every gear for a style. */
export const planGearing = (input: GearingInput): GearingPlan => {
  const { setup, engine, kept } = input
  const { values, locked, measured: { panel } } = setup
  const keys = GEAR_KEYS.slice(0, gearCountOf(setup))
  const aim = aimOf(input, keys.length)
  const perRatioMs = engine.speedPerRatioMs ?? panel.speedPerRatioMs
  const current: BySlider<number> = { ...values, ...Object.fromEntries(kept) }
  const chosen = canSpace(input, keys, perRatioMs) ? chooseGears(input, aim, keys, perRatioMs) : undefined

  if (chosen && !keys.some((key) => locked.includes(key))) {
    const { gears, used } = chosen
    const gearsStay = keys.every((key, gear) => gears[gear] === values[key])
    const finalDrive = perRatioMs && chooseFinalDrive(input, aim, perRatioMs / gears[used - 1], gearsStay)
    return { aim, gears, setsGears: true, used, ...finalDrive }
  }
  const topRatio = current[keys[keys.length - 1]]
  const perFinalDriveMs = perRatioMs && topRatio && !isGearboxPartlySeen(setup)
    ? perRatioMs / topRatio
    : engine.speedPerFinalDriveMs ?? panel.speedPerFinalDriveMs
  return {
    aim,
    gears: keys.map((key, gear) => current[key] ?? chosen?.gears[gear]),
    setsGears: false,
    used: keys.length,
    ...perFinalDriveMs && chooseFinalDrive(input, aim, perFinalDriveMs, true),
  }
}
