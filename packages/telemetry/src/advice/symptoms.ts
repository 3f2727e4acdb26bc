import type { SetupState } from '@ctc/tuning'
import type { Nudges } from './nudges'

const times = (factor: number) => (value: number) => value * factor
const plus = (amount: number) => (value: number) => value + amount

/** A cure and its opposite share one rule, which is given 1 for the first and -1 for the second. */
type Sign = 1 | -1

const turnIn = (sign: Sign) => ({ car }: SetupState): Nudges => ({
  [car.drivetrain === 'FWD' ? 'diffFrontDecel' : 'diffRearDecel']: plus(-5 * sign),
  reboundRear: plus(0.5 * sign),
})

const gripToFront = (sign: Sign) => (): Nudges =>
  ({ antirollFront: times(1 - 0.12 * sign), antirollRear: times(1 + 0.12 * sign) })

/** A tighter front differential stops the inside wheel spinning; a looser rear one stops the tail stepping out. */
const turnOnPower = (sign: Sign) => ({ car }: SetupState): Nudges => ({
  FWD: { diffFrontAccel: plus(-10 * sign) },
  RWD: { diffRearAccel: plus(10 * sign) },
  AWD: { diffRearAccel: plus(10 * sign), diffCenterBalance: plus(5 * sign) },
})[car.drivetrain]

/** First gear stays at least this much shorter than second. */
const MIN_FIRST_STEP = 1.1

const launchGrip = (sign: Sign) => ({ car, values: { gear2 = 0 } }: SetupState): Nudges => ({
  [car.drivetrain === 'FWD' ? 'tirePressureFront' : 'tirePressureRear']: times(1 - 0.07 * sign),
  gear1: (ratio) => Math.max(ratio * (1 - 0.05 * sign), Math.min(ratio, gear2 * MIN_FIRST_STEP)),
})

const looserRear = (sign: Sign) => (): Nudges =>
  ({ tirePressureRear: times(1 + 0.07 * sign), antirollRear: times(1 + 0.15 * sign) })

/** FH5's balance slider is reported to be labelled backwards, so it is left alone. */
const brakesForward = (sign: Sign) => ({ car }: SetupState): Nudges =>
  car.game === 'fh5' ? {} : { brakeBalance: plus(2 * sign) }

const FIRMER = times(1.1)

/** What is done about each fault, whether a run showed it or the player felt it. */
const CURES = {
  ENTRY_PUSH: turnIn(1),
  ENTRY_LOOSE: turnIn(-1),
  UNDERSTEER: gripToFront(1),
  OVERSTEER: gripToFront(-1),
  EXIT_PUSH: turnOnPower(1),
  EXIT_SPIN: turnOnPower(-1),
  LAUNCH_SPIN: launchGrip(1),
  LAUNCH_BOG: launchGrip(-1),
  FRONT_LOCKS: brakesForward(-1),
  REAR_LOCKS: brakesForward(1),
  BOTH_LOCK: () => ({ brakePressure: times(0.9) }),
  BOTTOMS: () => ({ springFront: FIRMER, springRear: FIRMER, bumpFront: FIRMER, bumpRear: FIRMER }),
  FRONT_BOTTOMS: () => ({ springFront: FIRMER, bumpFront: FIRMER }),
  REAR_BOTTOMS: () => ({ springRear: FIRMER, bumpRear: FIRMER }),
  NERVOUS: () => ({ toeRear: plus(-0.1), caster: plus(0.5) }),
  OUT_OF_GEARS: () => ({ finalDrive: times(0.95) }),
  SPINS: looserRear(-1),
  SHALLOW_SLIDES: looserRear(1),
  SHORT_SLIDES: ({ car }) =>
    ({ diffRearAccel: plus(15), ...car.drivetrain === 'AWD' && { diffCenterBalance: plus(5) } }),
  LIMITER_IN_SLIDES: () => ({ finalDrive: times(0.93) }),
} satisfies Record<string, (setup: SetupState) => Nudges>

export type SymptomKey = keyof typeof CURES

const OPPOSITES: SymptomKey[][] = [
  ['ENTRY_PUSH', 'ENTRY_LOOSE'],
  ['UNDERSTEER', 'OVERSTEER'],
  ['EXIT_PUSH', 'EXIT_SPIN'],
  ['LAUNCH_SPIN', 'LAUNCH_BOG'],
  ['SPINS', 'SHALLOW_SLIDES'],
]

/** Tells a symptom from the other things that a verdict can name. */
export const isSymptom = (key: string): key is SymptomKey => key in CURES

/** How a symptom is cured on a car. */
export const cureFor = (key: SymptomKey, setup: SetupState): Nudges => CURES[key](setup)

/** The symptom that is felt when a cure has gone too far, if there is one. */
export const oppositeOf = (key: SymptomKey): SymptomKey | undefined =>
  OPPOSITES.find((pair) => pair.includes(key))?.find((other) => other !== key)
