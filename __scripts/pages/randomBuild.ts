import { convertUnit, DRIVETRAINS, GAMES } from '@ctc/contract'
import { roundTo } from '@ctc/tuning'
import type { Random } from 'random-js'
import { type Build, gearRatiosOf, KG_PER_WEIGHT_UNIT, KW_PER_POWER_UNIT } from './build'
import { listedCars } from './listedCars'
import { randomSettings } from './randomSettings'

/** For the few figures that the lists leave blank. */
const USUAL_FIGURES = { powerKw: 250, weightKg: 1400, frontWeightPct: 52, piValue: 600 }
/** Engine swaps stop about here, though a few cars start higher. */
const MOST_UPGRADED_KW = 1300
const NO_TOP_SPEED_CHANCE = 0.12
const TALL_GEARING_CHANCE = 0.3
/** With no ratios printed, top gear's line must start in view, or nobody could tell its speed. A share of the axis. */
const LATEST_LOCKED_SHIFT = 0.9

type Speeds = Pick<Build, 'speedUnit' | 'topSpeed' | 'topGearSpeed' | 'axisEndSpeed'>

/** The graph's axis follows the car and not its gearing, so tall gears run off it. */
const randomSpeeds = (random: Random, settings: Build['settings']): Speeds => {
  const [topRatio, belowTopRatio = Infinity] = gearRatiosOf({ settings }).reverse()
  const tallest = settings.gear1?.locked ? LATEST_LOCKED_SHIFT * belowTopRatio / topRatio : Infinity
  const axisShare = Math.min(tallest, random.bool(TALL_GEARING_CHANCE) ? random.real(1, 1.35) : random.real(0.6, 1))
  const speedUnit = random.pick(['mph', 'km/h'] as const)
  const axisEndSpeed = Math.round(convertUnit(random.real(130, 500), 'km/h', speedUnit))
  const topGearSpeed = roundTo(axisEndSpeed * axisShare, 1)
  const reached = roundTo(Math.min(topGearSpeed, axisEndSpeed * random.real(0.85, 0.93)), 1)
  const topSpeed = random.bool(NO_TOP_SPEED_CHANCE) ? random.pick(['SIMULATING...', 'FAILED!'] as const) : reached
  return { speedUnit, topSpeed, topGearSpeed, axisEndSpeed }
}

/** Any listed car of either game, upgraded away from its stock figures. */
export const randomBuild = (random: Random): Build => {
  const game = random.pick(GAMES)
  const { year, make, model, stock } = random.pick(listedCars(game))
  const figure = (name: keyof typeof USUAL_FIGURES) => stock[name] ?? USUAL_FIGURES[name]
  const drivetrain = random.pick(DRIVETRAINS)
  const powerKw = Math.min(figure('powerKw') * random.real(1, 2.6), Math.max(figure('powerKw'), MOST_UPGRADED_KW))
  const weightKg = figure('weightKg') * random.real(0.75, 1.05)
  const powerUnit = random.pick(['hp', 'hp', 'kW', 'PS'] as const)
  const weightUnit = random.pick(['lb', 'kg'] as const)
  const settings = randomSettings(random, drivetrain, weightKg)
  return {
    car: { year, make, model },
    game,
    piValue: random.integer(figure('piValue'), 999),
    drivetrain,
    power: { value: Math.round(powerKw / KW_PER_POWER_UNIT[powerUnit]), unit: powerUnit },
    weight: { value: Math.round(weightKg / KG_PER_WEIGHT_UNIT[weightUnit]), unit: weightUnit },
    frontWeightPct: figure('frontWeightPct') + random.integer(-3, 3),
    settings,
    ...randomSpeeds(random, settings),
    limiterRpm: random.integer(45, 120) * 100,
  }
}
