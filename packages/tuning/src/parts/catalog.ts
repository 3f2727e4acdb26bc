import { type Drivetrain, GEAR_KEYS, type SliderKey, slidersOn, type Tires } from '@ctc/contract'
import type { SpringKind } from '../model/build'
import type { PartKey } from '../model/shop'
import { gearCountOf, isElectric, isSeen } from '../model/sliders'
import type { SetupState } from '../model/types'

interface Part {
  /** Parts of one slot replace each other. */
  slot?: 'springs' | 'transmission' | 'diff' | 'drivetrain' | 'tires' | 'wing'
  /** The sliders that it opens, at the game's starting values. */
  unlocks?: SliderKey[]
  /** Other sliders that go back to their starting values. */
  resets?: SliderKey[]
  /** The sliders that it takes away. */
  locks?: SliderKey[]
  /** Those whose being open shows that the car has it, where that is not all that it unlocks. */
  shownBy?: SliderKey[]
  springKind?: SpringKind
  drivetrain?: Drivetrain
  tires?: Tires
  gearCount?: number
  /** It moves PI by a point at most, or lowers it. */
  keepsPi?: boolean
  /** Whether it is worth naming for this car. */
  suits?: (setup: SetupState, hasCorners: boolean) => boolean
  /** Whether this car cannot do without it, in a style that lists it only as an upgrade. */
  isNeeded?: (setup: SetupState) => boolean
}

/** Power for weight, in kW/kg, from which each tire pays for its PI, and from which two driven wheels mostly spin. */
const SEMI_SLICK_FROM = 0.15
const SLICK_FROM = 0.32
const WHEELSPIN_FROM = 0.2
/** Under the first, about a stock GR86's, no slide lasts. The second is the guides' 400 hp on a car of 1,400 kg. */
const SLIDE_FROM = 0.12
export const LONG_SLIDE_FROM = 0.21
/** Between corners, tires put down no more than this. */
const CORNERING_UP_TO = 0.6
/** About the most that engine upgrades reach. */
const FULLY_BUILT_KW = 1100
/** A car this light has little left to remove. */
const STRIPPED_KG = 900

const kwPerKg = ({ car }: SetupState) => car.powerKw / car.weightKg
const hasEngine = (setup: SetupState) => !isElectric(setup)

/** From the least grip on tarmac to the most. */
const ROAD_TIRES: (Tires | undefined)[] = ['sport', 'semiSlick', 'slick']

/** Tires that suit a car which has neither them nor, among road tires, better ones. */
const tiresOf = (tires: Tires, fromKwPerKg = 0, toKwPerKg = Infinity): Part => ({
  slot: 'tires',
  resets: slidersOn('tires'),
  tires,
  suits: (setup) => setup.tires !== tires
    && !(ROAD_TIRES.includes(tires) && ROAD_TIRES.indexOf(setup.tires) > ROAD_TIRES.indexOf(tires))
    && kwPerKg(setup) >= fromKwPerKg
    && kwPerKg(setup) < toKwPerKg,
})

const SUSPENSION = {
  slot: 'springs',
  unlocks: [...slidersOn('alignment'), ...slidersOn('springs'), ...slidersOn('damping')],
} satisfies Part
const DIFFERENTIAL = { slot: 'diff', unlocks: slidersOn('diff'), keepsPi: true } satisfies Part
const SWAP = { slot: 'drivetrain', resets: [...slidersOn('gearing'), ...slidersOn('diff')] } satisfies Part
const RACE_GEARS = { slot: 'transmission', unlocks: slidersOn('gearing'), shownBy: GEAR_KEYS } satisfies Part

export const PARTS: Record<PartKey, Part> = {
  raceSprings: { ...SUSPENSION, springKind: 'race' },
  rallySprings: { ...SUSPENSION, springKind: 'rally' },
  // A photo cannot tell them from race springs.
  driftSprings: { ...SUSPENSION, springKind: 'race', shownBy: [] },
  frontBar: { unlocks: ['antirollFront'], keepsPi: true },
  rearBar: { unlocks: ['antirollRear'], keepsPi: true },
  sportTransmission: { slot: 'transmission', unlocks: ['finalDrive'] },
  raceTransmission: RACE_GEARS,
  sixSpeed: { ...RACE_GEARS, gearCount: 6 },
  sevenSpeed: { ...RACE_GEARS, gearCount: 7 },
  eightSpeed: { ...RACE_GEARS, gearCount: 8 },
  nineSpeed: { ...RACE_GEARS, gearCount: 9 },
  tenSpeed: { ...RACE_GEARS, gearCount: 10 },
  raceDiff: DIFFERENTIAL,
  driftDiff: DIFFERENTIAL,
  rallyDiff: DIFFERENTIAL,
  offroadDiff: DIFFERENTIAL,
  raceBrakes: { unlocks: slidersOn('brakes') },
  frontAero: { unlocks: ['aeroFront'], keepsPi: true },
  rearAero: { slot: 'wing', unlocks: ['aeroRear'], keepsPi: true },
  stockWing: { slot: 'wing', locks: ['aeroRear'], keepsPi: true, suits: (setup) => isSeen(setup, 'aeroRear') },
  rwdSwap: { ...SWAP, drivetrain: 'RWD', suits: ({ car }) => car.drivetrain === 'FWD' },
  awdSwap: {
    ...SWAP,
    drivetrain: 'AWD',
    suits: (setup) => hasEngine(setup) && (kwPerKg(setup) >= WHEELSPIN_FROM || setup.car.drivetrain === 'FWD'),
  },
  sportTires: tiresOf('sport', 0, SEMI_SLICK_FROM),
  semiSlicks: tiresOf('semiSlick', SEMI_SLICK_FROM, SLICK_FROM),
  slicks: tiresOf('slick', SLICK_FROM),
  dragTires: tiresOf('drag'),
  driftTires: tiresOf('drift'),
  rallyTires: tiresOf('rally'),
  offroadTires: tiresOf('offroad'),
  widerRears: { suits: ({ car }) => car.drivetrain !== 'FWD' },
  widerFronts: { suits: ({ car }) => car.drivetrain !== 'RWD' },
  trackWidth: { keepsPi: true },
  weightReduction: { suits: ({ car }) => car.weightKg > STRIPPED_KG },
  enginePower: {
    suits: (setup, hasCorners) =>
      hasEngine(setup) && setup.car.powerKw < FULLY_BUILT_KW && (!hasCorners || kwPerKg(setup) < CORNERING_UP_TO),
  },
  driftPower: {
    suits: (setup) => hasEngine(setup) && kwPerKg(setup) < LONG_SLIDE_FROM,
    isNeeded: (setup) => kwPerKg(setup) < SLIDE_FROM,
  },
  raceDriveline: { suits: (setup) => hasEngine(setup) && gearCountOf(setup) > 1 },
}

/** The race transmissions that have a gear count of their own, from the fewest gears up. */
export const GEAR_SETS = (Object.keys(PARTS) as PartKey[]).filter((key) => PARTS[key].gearCount)
