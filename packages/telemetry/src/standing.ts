import type { TelemetryCar } from './live/packet'

/** Whose run it is: the garage car's own, the demo drive's, or another model's that was saved to it all the same. */
export type Standing = 'own' | 'demo' | 'otherCar'

/**
 * A car's saved runs, oldest first, each with its standing. The car is the model that its list entry names, if that was
 * ever driven. Otherwise it is the first that the player saved to it, since a match or a list can be wrong.
 */
export const withStandings = <Run extends { demo: boolean, car: TelemetryCar }>(
  runs: Run[],
  listedOrdinal?: number | null,
): (Run & { standing: Standing })[] => {
  const driven = runs.filter(({ demo }) => !demo).map(({ car }) => car.ordinal)
  const own = driven.find((ordinal) => ordinal === listedOrdinal) ?? driven[0]
  return runs.map((run) => ({ ...run, standing: run.demo ? 'demo' : run.car.ordinal === own ? 'own' : 'otherCar' }))
}

/** The runs that may shape a tune or prove a setup. */
export const ownRuns = <Run extends { standing: Standing }>(runs: Run[]): Run[] =>
  runs.filter(({ standing }) => standing === 'own')

/** The runs that times and curves are shown from. The demo drive stands in only until the player has driven. */
export const shownRuns = <Run extends { standing: Standing }>(runs: Run[]): Run[] =>
  ownRuns(runs).length > 0 ? ownRuns(runs) : runs.filter(({ standing }) => standing === 'demo')
