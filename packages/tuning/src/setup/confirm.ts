import { type Fields, GEAR_KEYS, isTrusted, type PageType, SLIDER_KEYS, type SliderKey, slidersOn } from '@ctc/contract'
import { pick } from 'es-toolkit'
import type { TypedCar } from '../input/car'
import { type PartKey, PARTS } from '../parts/catalog'
import { springKindOf } from '../ranges/springRule'
import { editField, mergeReadouts } from '../shots/merge'
import { GEARS_IN_VIEW, slidersShown } from '../shots/sheets'
import { FEWEST_ENGINE_GEARS, gearCountOf, highestGear, isSeen, isSpring, locksAfterSwap, slidersOf } from '../sliders'
import type { CarFigures, SetupState, SetupUpdate } from './types'
import type { MergedReadout } from '../shots/types'
import { blankSetup, buildIdOf, forgetSettings, forgetSliders, retireBuild } from './build'
import { conflict, figuresDiffer, figuresOf, stockIn } from './figures'
import { withPanel } from './panel'
import { inUnits, knobReadingOf, unitsShown, withReadings } from './readings'

const differsFrom = (setup: SetupState, fields: Fields, sliders: SliderKey[]): boolean =>
  sliders.some((field) => fields[field] && fields[field].value !== setup.values[field])

/** Every differential row is kept, since a tune can be for a swap that the figures do not show yet. */
const slidersKept = (gearCount?: number) => slidersOf('AWD', gearCount)

/** Another drivetrain has another differential. */
const withCar = (setup: SetupState, car: CarFigures): SetupState => car.drivetrain === setup.car.drivetrain
  ? { ...setup, car }
  : { ...forgetSliders(setup, slidersOn('diff')), car, locked: locksAfterSwap(setup.locked, car.drivetrain) }

/** Gears that start at first are the whole gearbox, unless they only repeat the top of a list that scrolls. */
const gearCountShown = (setup: SetupState, merged: MergedReadout): number | undefined => {
  const shown = slidersShown(merged)
  const highest = highestGear(shown)
  if (highest === 0) {
    return setup.gearCount
  }
  const mayGoOn = highest >= GEARS_IN_VIEW || !merged.pages.includes('gearing')
  const repeats = mayGoOn && merged.fields.gear1 !== undefined && !differsFrom(setup, merged.fields, GEAR_KEYS)
  return shown.includes('gear1') && !repeats ? highest : Math.max(highest, gearCountOf(setup))
}

/** The setup with what the readout shows of the car's parts: its padlocks, gears and kind of springs. */
const withHardware = (
  setup: SetupState,
  merged: MergedReadout,
  gearCount = gearCountShown(setup, merged),
): SetupState => {
  const sliders = slidersKept(gearCount)
  const locked = sliders.filter(
    (field) => merged.locked.includes(field) || (setup.locked.includes(field) && !merged.fields[field]),
  )
  const front = knobReadingOf('springFront', merged.fields.springFront, setup.units)
  const keptKind = locked.includes('springFront') ? undefined : setup.springKind
  const springKind = front ? springKindOf(front, setup.car.weightKg) : keptKind
  const tires = isTrusted(merged.fields.tires) ? merged.fields.tires?.value : setup.tires
  const isStillOn = (key: PartKey) => !PARTS[key].unlocks?.some((field) => merged.locked.includes(field))
    && !conflict(PARTS[key].springKind, springKind)
    && !conflict(PARTS[key].drivetrain, setup.car.drivetrain)
    && !conflict(PARTS[key].tires, tires)
    && !conflict(PARTS[key].gearCount, gearCount)
  const installed = setup.installed.filter(isStillOn)
  // A part that has come or gone has reset all its sliders, also those on tabs that were not shot.
  const replaced: PartKey[] = [
    ...setup.installed.filter((key) => !isStillOn(key)),
    ...conflict(setup.springKind, springKind) ? ['raceSprings' as const] : [],
  ]
  const gone = SLIDER_KEYS.filter((field) =>
    locked.includes(field) || !sliders.includes(field) || replaced.some((key) => PARTS[key].unlocks?.includes(field)))
  const displaced = pick(setup.displaced, installed)
  return { ...forgetSliders(setup, gone), gearCount, locked, springKind, tires, installed, displaced }
}

const partsDiffer = (old: SetupState, next: SetupState, { fields }: MergedReadout): boolean =>
  next.locked.some((field) => isSeen(old, field))
  || old.locked.some((field) => fields[field])
  || conflict(old.gearCount, next.gearCount)
  || conflict(old.springKind, next.springKind)
  || conflict(old.tires, next.tires)
  || old.installed.length !== next.installed.length

/**
 * Makes a setup from reviewed fields, or updates `previous` with them. Throws an `InputError` for a missing or
 * impossible figure.
 */
export const confirmSetup = (merged: MergedReadout, previous?: SetupState, gearCount?: number): SetupUpdate => {
  const figures = figuresOf(merged.fields, previous?.car)
  const old = { ...previous ?? blankSetup(figures), stock: stockIn(merged.listed, figures.game) ?? previous?.stock }
  const newFigures = figuresDiffer(old.car, figures)
  const { powerKw, weightKg, frontWeightPct } = newFigures ? figures : old.car
  const car = { ...figures, powerKw, weightKg, frontWeightPct }
  const fitted = withHardware(withCar(inUnits(old, unitsShown(merged, old.units)), car), merged, gearCount)
  const newParts = partsDiffer(old, fitted, merged)
  // New figures that were asked for come from the ticked parts, which have already retired the ends that they move.
  const keepsEnds = (field: SliderKey) => !newParts && old.reshoot.includes('stats') && !isSpring(field)
  // A header's new PI, or a new padlock, means a new weight too.
  const kept
    = newFigures || newParts ? { ...retireBuild(fitted, ['stats'], keepsEnds), revision: old.revision + 1 } : fitted
  const read = withPanel(
    kept,
    // The old value of a row that was not read on a changed page would pair with new ones.
    withReadings(forgetSettings(kept, merged.unread), merged, slidersKept(kept.gearCount)),
    merged.fields,
  )
  const isRenewed = (page: PageType) =>
    page === 'stats' ? merged.fields.weightKg !== undefined : merged.pages.includes(page)
  const reshoot = read.reshoot.filter((page) => !isRenewed(page))
  const setup = { ...read, reshoot }
  return { setup, buildChanged: buildIdOf(setup) !== buildIdOf(old) }
}

/** A few typed gears change some of those that the shots or the list know of. They are not the whole gearbox. */
const typedGearCount = ({ gearCount, measures }: TypedCar, setup: SetupState): number | undefined => {
  const highest = highestGear(Object.keys(measures))
  const known = setup.gearCount ?? (highest > 0 && highest < FEWEST_ENGINE_GEARS ? setup.stock?.gears : undefined)
  return gearCount ?? (known && Math.max(known, highest))
}

/**
 * The setup of a typed car, over any shots of it. Typed values are newer than the shots, and typed units are the ones
 * to print.
 */
export const setupFromTyped = (typed: TypedCar, merged = mergeReadouts([])): SetupState => {
  const { figures, measures, units, listed = merged.listed } = typed
  const figureKeys = Object.keys(figures) as (keyof typeof figures)[]
  const { setup } = confirmSetup(
    figureKeys.reduce<MergedReadout>((edited, field) => editField(edited, field, figures[field]), {
      ...merged,
      listed,
    }),
  )
  // A tune's values include its locked sliders, so typing one in does not take a photographed padlock away.
  const fields = Object.fromEntries(
    Object.entries(measures).filter(([field]) => !setup.locked.some((locked) => locked === field)),
  )
  return inUnits(confirmSetup({ ...mergeReadouts([]), fields }, setup, typedGearCount(typed, setup)).setup, units)
}
