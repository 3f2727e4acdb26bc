import { isTrustedMatch } from '@ctc/contract'
import type { TypedCar } from '@ctc/tuning'
import { maxBy } from 'es-toolkit'
import { matchCar, searchNames } from '@/cars'

const MOST_SUGGESTIONS = 5
/** A car that scores under this has little but a few letters in common with the name. */
const WORTH_SUGGESTING = 0.3

/** The typed car with the listed one that its name means, or else a warning. A name may be shortened. */
export const matchTypedName = (typed: TypedCar, name: string): { typed: TypedCar, warnings: string[] } => {
  const { game = 'fh6', ...figures } = typed.figures
  const candidatesFor = (title: string) => maxBy(
    (['header', 'card'] as const).map((place) => matchCar({ place, title, game, figures })),
    ([best]) => best?.score ?? 0,
  ) ?? []
  const candidates = candidatesFor(name)
  const labels = searchNames(name, game, figures)
  const listed = candidates.find(isTrustedMatch)
    ?? (labels.length === 1 ? candidatesFor(labels[0]).find(({ label }) => label === labels[0]) : undefined)
  if (listed) {
    return { typed: { ...typed, listed, figures: { ...typed.figures, name: listed.label } }, warnings: [] }
  }
  const suggested = labels.length > 0 && labels.length <= MOST_SUGGESTIONS
    ? labels
    : candidates.filter(({ score }) => score >= WORTH_SUGGESTING).map(({ label }) => label)
  const nearest = suggested.length > 0 ? ` The nearest: ${suggested.join('; ')}.` : ''
  return { typed, warnings: [`The typed name fits no one car in the lists, so no stock facts come from it.${nearest}`] }
}
