import { searchCars } from '@ctc/cars'
import { isTrustedMatch } from '@ctc/contract'
import type { TypedCar } from '@ctc/tuning'
import { isUndefined, omitBy, pick } from 'es-toolkit'
import type { PhotoBatch } from '@/terminal/readPhotos'

const MOST_SUGGESTIONS = 5
const FIGURES = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain'] as const

/** The typed car with the listed one that its name means, or else a warning. */
export const matchTypedName = (typed: TypedCar): { typed: TypedCar, warnings: string[] } => {
  const { name, game = 'fh6', ...figures } = typed.figures
  if (!name) {
    return { typed, warnings: [] }
  }
  const candidates = searchCars(name, { game, figures, limit: MOST_SUGGESTIONS })
  const listed = candidates.find(isTrustedMatch)
  if (listed) {
    return { typed: { ...typed, listed, figures: { ...typed.figures, name: listed.label } }, warnings: [] }
  }
  const nearest = candidates.length > 0 ? ` The nearest: ${candidates.map(({ label }) => label).join('; ')}.` : ''
  return { typed, warnings: [`The typed name fits no one car in the lists, so no stock facts come from it.${nearest}`] }
}

/** The listed car as it is sold, unless a typed figure or a photo could say that this one is otherwise. */
export const asStockCar = (typed: TypedCar, { read, refused }: PhotoBatch): TypedCar | undefined => {
  const { listed, figures } = typed
  const listedGame = listed?.games.find((each) => each === figures.game) ?? listed?.games.at(-1)
  const stock = listedGame && listed?.stock?.[listedGame]
  const { game = listedGame } = figures
  // Each game rates a car by its own rule.
  const piValue = game === listedGame ? stock?.piValue : undefined
  const isTyped = [...FIGURES, 'piClass', 'piValue'].some((figure) => figure in figures)
  const isShot = refused.length > 0 || read.some(({ readout: { pageType, fields } }) =>
    pageType === 'stats' || (fields.piValue && fields.piValue.value !== piValue))
  return stock && !isTyped && !isShot
    ? { ...typed, figures: { ...figures, ...omitBy({ ...pick(stock, FIGURES), game, piValue }, isUndefined) } }
    : undefined
}
