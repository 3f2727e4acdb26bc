import { isTrustedMatch } from '@ctc/contract'
import type { TypedCar } from '@ctc/tuning'
import { maxBy } from 'es-toolkit'
import { matchCar } from '@/cars'

/** The typed car with the listed one that its name means, or else a warning. A name may leave out year and make. */
export const matchTypedName = (typed: TypedCar, name: string): { typed: TypedCar, warnings: string[] } => {
  const { game = 'fh6', ...figures } = typed.figures
  const matches = (['header', 'card'] as const).map((place) => matchCar({ place, title: name, game, figures }))
  const candidates = maxBy(matches, ([best]) => best?.score ?? 0) ?? []
  const [listed] = candidates
  if (isTrustedMatch(listed)) {
    return { typed: { ...typed, listed, figures: { ...typed.figures, name: listed.label } }, warnings: [] }
  }
  const nearest = listed ? ` The nearest: ${candidates.map(({ label }) => label).join('; ')}.` : ''
  return { typed, warnings: [`The typed name fits no one car in the lists, so no stock facts come from it.${nearest}`] }
}
