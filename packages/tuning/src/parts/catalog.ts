import { type Drivetrain, GEAR_KEYS, type SliderKey, slidersOn, type Tires } from '@ctc/contract'
import { isSeen } from '../sliders'
import type { SetupState, SpringKind } from '../setup/types'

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
  /** Whether it is worth naming for this car. */
  suits?: (setup: SetupState) => boolean
}

/** Power for weight, in kW/kg, from which each tire pays for its PI, and from which two driven wheels mostly spin. */
const SEMI_SLICK_FROM = 0.15
const SLICK_FROM = 0.32
const WHEELSPIN_FROM = 0.2
/** 400 hp, the least that holds a long slide. */
const DRIFT_POWER_KW = 300
/** About the most that engine upgrades reach. */
const FULLY_BUILT_KW = 1100
/** A car this light has little left to remove. */
const STRIPPED_KG = 900

const kwPerKg = ({ car }: SetupState) => car.powerKw / car.weightKg
const hasGears = ({ gearCount }: SetupState) => gearCount !== 1

const SUSPENSION = {
  slot: 'springs',
  unlocks: [...slidersOn('alignment'), ...slidersOn('springs'), ...slidersOn('damping')],
} satisfies Part
const DIFFERENTIAL = { slot: 'diff', unlocks: slidersOn('diff') } satisfies Part
const SWAP = { slot: 'drivetrain', resets: [...slidersOn('gearing'), ...slidersOn('diff')] } satisfies Part
const TIRES = { slot: 'tires', resets: slidersOn('tires') } satisfies Part

const TABLE = {
  raceSprings: { ...SUSPENSION, springKind: 'race' },
  rallySprings: { ...SUSPENSION, springKind: 'rally' },
  // A photo cannot tell them from race springs.
  driftSprings: { ...SUSPENSION, springKind: 'race', shownBy: [] },
  frontBar: { unlocks: ['antirollFront'] },
  rearBar: { unlocks: ['antirollRear'] },
  sportTransmission: { slot: 'transmission', unlocks: ['finalDrive'] },
  raceTransmission: {
    slot: 'transmission',
    unlocks: slidersOn('gearing'),
    shownBy: GEAR_KEYS,
    suits: (setup) => hasGears(setup) || !isSeen(setup, 'finalDrive'),
  },
  raceDiff: DIFFERENTIAL,
  driftDiff: DIFFERENTIAL,
  rallyDiff: DIFFERENTIAL,
  offroadDiff: DIFFERENTIAL,
  raceBrakes: { unlocks: slidersOn('brakes') },
  frontAero: { unlocks: ['aeroFront'] },
  rearAero: { slot: 'wing', unlocks: ['aeroRear'] },
  stockWing: { slot: 'wing', locks: ['aeroRear'], suits: (setup) => isSeen(setup, 'aeroRear') },
  rwdSwap: { ...SWAP, drivetrain: 'RWD', suits: ({ car }) => car.drivetrain === 'FWD' },
  awdSwap: {
    ...SWAP,
    drivetrain: 'AWD',
    suits: (setup) => hasGears(setup) && (kwPerKg(setup) >= WHEELSPIN_FROM || setup.car.drivetrain === 'FWD'),
  },
  sportTires: { ...TIRES, tires: 'sport', suits: (setup) => kwPerKg(setup) < SEMI_SLICK_FROM },
  semiSlicks: {
    ...TIRES,
    tires: 'semiSlick',
    suits: (setup) => kwPerKg(setup) >= SEMI_SLICK_FROM && kwPerKg(setup) < SLICK_FROM,
  },
  slicks: { ...TIRES, tires: 'slick', suits: (setup) => kwPerKg(setup) >= SLICK_FROM },
  dragTires: { ...TIRES, tires: 'drag' },
  driftTires: { ...TIRES, tires: 'drift' },
  rallyTires: { ...TIRES, tires: 'rally' },
  offroadTires: { ...TIRES, tires: 'offroad' },
  widerRears: { suits: ({ car }) => car.drivetrain !== 'FWD' },
  widerFronts: { suits: ({ car }) => car.drivetrain !== 'RWD' },
  trackWidth: {},
  weightReduction: { suits: ({ car }) => car.weightKg > STRIPPED_KG },
  enginePower: { suits: (setup) => hasGears(setup) && setup.car.powerKw < FULLY_BUILT_KW },
  driftPower: { suits: (setup) => hasGears(setup) && setup.car.powerKw < DRIFT_POWER_KW },
  raceDriveline: { suits: hasGears },
} satisfies Record<string, Part>

export type PartKey = keyof typeof TABLE

export const PARTS: Record<PartKey, Part> = TABLE
