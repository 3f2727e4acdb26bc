import { type Candidate, type Fields, piClassOf, type Game, type Stock } from '@ctc/contract'
import { omit } from 'es-toolkit'
import { parseOrThrow } from '../input/error'
import { FIGURE_SCHEMAS } from '../input/fields'
import { conflict, ROUNDING } from '../model/build'
import type { CarFigures } from './types'

export { conflict, ROUNDING }

/** The car's figures from the fields, over those that it had. Throws for one that is missing or impossible. */
export const figuresOf = (fields: Fields, old?: CarFigures): CarFigures => {
  const figure = (field: keyof typeof ROUNDING) =>
    parseOrThrow(FIGURE_SCHEMAS[field], fields[field]?.value ?? old?.[field], field)
  const game = fields.game?.value ?? old?.game ?? 'fh6'
  const piValue = fields.piValue?.value ?? old?.piValue
  // The games draw their classes differently, so a class that was read does not outlive a change of game.
  const piClass = piValue === undefined ? fields.piClass?.value ?? old?.piClass : piClassOf(game, piValue)
  return {
    powerKw: figure('powerKw'),
    weightKg: figure('weightKg'),
    frontWeightPct: figure('frontWeightPct'),
    drivetrain: parseOrThrow(FIGURE_SCHEMAS.drivetrain, fields.drivetrain?.value ?? old?.drivetrain, 'drivetrain'),
    game,
    ...(piClass && { piClass }),
    ...(piValue !== undefined && { piValue }),
  }
}

/** Whether two sets of figures are of different builds. */
export const figuresDiffer = (a: CarFigures, b: CarFigures): boolean =>
  Math.abs(a.powerKw - b.powerKw) > ROUNDING.powerKw
  || Math.abs(a.weightKg - b.weightKg) > ROUNDING.weightKg
  || Math.abs(a.frontWeightPct - b.frontWeightPct) > ROUNDING.frontWeightPct
  || a.drivetrain !== b.drivetrain
  || conflict(a.piValue, b.piValue)

/** A listed car as a game sells it. FH6 keeps gaining FH5's cars, which differ there only in PI and ordinal. */
export const stockIn = (listed: Candidate | undefined, game: Game): Stock | undefined => {
  const [other] = Object.values(listed?.stock ?? {})
  return listed?.stock?.[game] ?? (other && omit(other, ['piValue', 'ordinal']))
}
