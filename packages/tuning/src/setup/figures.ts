import { type Candidate, type Fields, piClassOf, type Game, type Stock } from '@ctc/contract'
import { omit } from 'es-toolkit'
import { parseOrThrow } from '../input/error'
import { FIGURE_SCHEMAS } from '../input/fields'
import type { ROUNDING } from '../model/build'
import type { CarFigures } from '../model/types'

/** The games draw their classes differently, so a car's class always follows from its game and PI. */
export const withClass = (car: CarFigures): CarFigures =>
  car.piValue === undefined ? car : { ...car, piClass: piClassOf(car.game, car.piValue) }

/** The car's figures from the fields, over those that it had. Throws for one that is missing or impossible. */
export const figuresOf = (fields: Fields, old?: CarFigures): CarFigures => {
  const figure = (field: keyof typeof ROUNDING) =>
    parseOrThrow(FIGURE_SCHEMAS[field], fields[field]?.value ?? old?.[field], field)
  const { piClass, piValue } = fields
  return {
    powerKw: figure('powerKw'),
    weightKg: figure('weightKg'),
    frontWeightPct: figure('frontWeightPct'),
    drivetrain: parseOrThrow(FIGURE_SCHEMAS.drivetrain, fields.drivetrain?.value ?? old?.drivetrain, 'drivetrain'),
    game: fields.game?.value ?? old?.game ?? 'fh6',
    ...piClass && { piClass: piClass.value },
    ...piValue && { piValue: piValue.value },
  }
}

/** A listed car as a game sells it. FH6 keeps gaining FH5's cars, which differ there only in PI and ordinal. */
export const stockIn = (listed: Candidate | undefined, game: Game): Stock | undefined => {
  const [other] = Object.values(listed?.stock ?? {})
  return listed?.stock?.[game] ?? (other && omit(other, ['piValue', 'ordinal']))
}
