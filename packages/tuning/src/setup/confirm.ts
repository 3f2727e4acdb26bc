import { GEAR_KEYS } from '@ctc/contract'
import { mapValues, omit } from 'es-toolkit'
import type { TypedCar } from '../input/car'
import { blankSetup, forgetSettings, hasOldFigures } from '../model/setup'
import { FEWEST_ENGINE_GEARS, gearCountOf, highestGear, isGearboxPartlySeen, slidersOf } from '../model/sliders'
import type { CarReading, SetupState } from '../model/types'
import { figuresOf, stockIn, withClass } from './figures'
import { withPanel } from './panel'
import { inUnits, unitsShown, withReadings } from './readings'
import { refit } from './refit'
import { isSameBuild } from './restsOn'
import { buildSeen } from './traits'

const NOTHING_READ: CarReading = { fields: {}, locked: [], unread: [], earlier: {} }

/** Doubtful hardware is never stored, but more gears than the car had are another gearbox, whatever their count. */
const withBuildSeen = (setup: SetupState, reading: CarReading): SetupState => {
  const { seen, unsure } = buildSeen(reading, setup)
  const doubted = unsure.filter((trait) => trait === 'tires' || trait === 'gearCount')
  const { gearCount = 0 } = seen
  return doubted.includes('gearCount') && gearCount > (setup.gearCount ?? Infinity)
    ? { ...refit(setup, { ...omit(seen, doubted), gearCount }), gearCount: undefined }
    : refit(setup, omit(seen, doubted))
}

/**
 * Makes a setup from reviewed fields, or updates `previous` with them. Throws an `InputError` for a missing or
 * impossible figure.
 */
export const confirmSetup = (reading: CarReading, previous?: SetupState): SetupState => {
  const figures = figuresOf(reading.fields, previous?.car)
  const known = previous ?? blankSetup(figures)
  const old = {
    ...inUnits(known, unitsShown(reading, known.units)),
    car: withClass({ ...known.car, game: figures.game }),
    stock: stockIn(reading.listed, figures.game) ?? known.stock,
  }
  const fitted = withBuildSeen(old, reading)
  const sliders = slidersOf('AWD', fitted.gearCount ?? GEAR_KEYS.length)
  // The old value of a row that was not read on a changed page would pair with new ones.
  const read = withReadings(forgetSettings(fitted, reading.unread), reading, sliders)
  return withPanel(fitted, read, reading.fields, hasOldFigures(old) || !isSameBuild(old, read))
}

/** A few typed gears change some of those that the shots or the list know of. They are not the whole gearbox. */
const typedGearCount = ({ gearCount, measures }: TypedCar, setup: SetupState): number | undefined => {
  const highest = highestGear(Object.keys(measures))
  if (gearCount ?? (highest === 0 || isGearboxPartlySeen(setup))) {
    return gearCount ?? setup.gearCount
  }
  const isWholeBox = !setup.gearCount && measures.gear1 && (highest >= FEWEST_ENGINE_GEARS || !setup.stock?.gears)
  return isWholeBox ? highest : Math.max(gearCountOf(setup), highest)
}

/**
 * The setup of a typed car, over any shots of it. Typed values are newer than the shots, and typed units are the ones
 * to print.
 */
export const setupFromTyped = (typed: TypedCar, reading = NOTHING_READ): SetupState => {
  const { figures, measures, units, listed = reading.listed } = typed
  const typedFields = mapValues(figures, (value) => value && { value, confidence: 1 }) as CarReading['fields']
  const shot = confirmSetup({ ...reading, listed, fields: { ...reading.fields, ...typedFields } })
  // A tune's values include its locked sliders, so typing one in does not take a photographed padlock away.
  const fields = omit(measures, shot.locked)
  return inUnits(confirmSetup({ ...NOTHING_READ, fields }, { ...shot, gearCount: typedGearCount(typed, shot) }), units)
}
