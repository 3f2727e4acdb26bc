import type { TelemetryCar } from './live/packet'
import { carMismatch, carOfPages, type CarPages } from './run/mismatch'

/** Whose run it is: the garage car's own, the demo drive's, or another model's that was saved to it all the same. */
export type Standing = 'own' | 'demo' | 'otherCar'

interface DrivenOn {
  demo: boolean
  car: TelemetryCar
  pages: CarPages
}

/** Against an ordinal that the list is sure of, the drivetrain alone is too little. */
const fitsPages = ({ car, pages }: DrivenOn): boolean => {
  const { ordinal, ...garage } = carOfPages(pages)
  return (!ordinal || garage.piValue !== undefined) && !carMismatch(car, { garage })
}

/**
 * A car's saved runs, oldest first, each with its standing. The car is the model that its list entry names, if that was
 * ever driven. Since a match or a list can be wrong, it is otherwise the first with its PI and drivetrain, or for an
 * unlisted car the first of all.
 */
export const withStandings = <Run extends DrivenOn>(
  runs: Run[],
  likelyOrdinal?: number | null,
): (Run & { standing: Standing })[] => {
  const driven = runs.filter(({ demo }) => !demo)
  const listed = ({ pages }: Run) => pages.stock?.ordinal ?? likelyOrdinal
  const first = driven.find((run) => run.car.ordinal === listed(run))
    ?? driven.find((run) => !listed(run) || fitsPages(run))
  const own = first?.car.ordinal
  return runs.map((run) => ({ ...run, standing: run.demo ? 'demo' : run.car.ordinal === own ? 'own' : 'otherCar' }))
}

/** The runs that may shape a tune or prove a setup. */
export const ownRuns = <Run extends { standing: Standing }>(runs: Run[]): Run[] =>
  runs.filter(({ standing }) => standing === 'own')

/** The runs that times and curves are shown from. The demo drive stands in only until the player has driven. */
export const shownRuns = <Run extends { standing: Standing }>(runs: Run[]): Run[] =>
  ownRuns(runs).length > 0 ? ownRuns(runs) : runs.filter(({ standing }) => standing === 'demo')
