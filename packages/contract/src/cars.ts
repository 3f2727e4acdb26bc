import type { Range } from './sliders'

export const GAMES = ['fh5', 'fh6'] as const
export type Game = typeof GAMES[number]

export const DRIVETRAINS = ['FWD', 'RWD', 'AWD'] as const
export type Drivetrain = typeof DRIVETRAINS[number]

/** The compounds that the Ratings view names. It shows none for stock and street tires. */
export const SHOWN_TIRES = [
  'vintage', 'sport', 'semiSlick', 'slick', 'drift', 'rally', 'offroad', 'snow', 'drag',
] as const
export const TIRES = ['street', ...SHOWN_TIRES] as const
export type Tires = typeof TIRES[number]

export const PI_CLASSES = ['D', 'C', 'B', 'A', 'S1', 'S2', 'R', 'X'] as const
export type PiClass = typeof PI_CLASSES[number]

/** What a car can be. Wider than the stock extremes (3–2081 kW, 141–7000 kg, 33–67%), since builds go further. */
export const FIGURE_RANGES = {
  powerKw: { min: 1, max: 3000 },
  weightKg: { min: 100, max: 10_000 },
  frontWeightPct: { min: 20, max: 80 },
  piValue: { min: 100, max: 999 },
} satisfies Record<string, Range>

/** The highest PI of each class. FH6 moved the bands down and added R. */
export const PI_CAPS: Record<Game, Partial<Record<PiClass, number>>> = {
  fh5: { D: 500, C: 600, B: 700, A: 800, S1: 900, S2: 998, X: 999 },
  fh6: { D: 400, C: 500, B: 600, A: 700, S1: 800, S2: 900, R: 998, X: 999 },
}

/** The class that a PI falls in. */
export const piClassOf = (game: Game, piValue: number): PiClass | undefined =>
  PI_CLASSES.find((piClass) => piValue <= (PI_CAPS[game][piClass] ?? 0))

/** The games in which this class and PI go together. None means that one of them is wrong. */
export const gamesWithPi = (piClass: PiClass, piValue: number): Game[] =>
  GAMES.filter((game) => piClassOf(game, piValue) === piClass)
