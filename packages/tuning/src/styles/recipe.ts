import type { Drivetrain, Range, SliderKey, Tires } from '@ctc/contract'
import type { BiasKey } from '../model/bias'
import type { SpringKind } from '../model/build'
import type { PartKey } from '../model/shop'

/** A value for the middling car, and how far it moves on the heaviest, the most powerful and the most nose-heavy. */
export interface Dial {
  base: number
  heavy?: number
  power?: number
  nose?: number
  /** It never goes under this. */
  least?: number
}

/** The same for every drivetrain, or one for each that has the slider. */
export type Setting = number | Dial | Partial<Record<Drivetrain, number | Dial>>

/** The sliders whose value is a setting as it stands. Pressures are in psi; ride height and aero are knob positions. */
type DialKey = Exclude<SliderKey, 'finalDrive' | `${'gear' | 'antiroll' | 'spring' | 'bump'}${string}`>

export type Surface = 'tarmac' | 'loose'

export interface Recipe {
  /** Chooses the wording of the reasons. */
  family: 'grip' | 'speed' | 'drag' | 'drift' | 'dirt'
  surface: Surface
  /** The driver's preferences that it has a use for. */
  biasKeys: BiasKey[]
  /** The compound that the pressures are for, and that is assumed while the car's own is unknown. */
  usualTires: Tires
  /** A slider that is left out stays as it is. */
  dials: Partial<Record<DialKey, Setting>>
  springs: { kind: SpringKind, frontHz: number, rearHz: number, downforceStiffening?: number }
  /** Both bars together, and by how many points the front bar's share is under the front weight. */
  bars: { total: Setting, rearwardPct: Setting }
  /** What FH6's panel should read, and the softest and stiffest bars that players run to get there. */
  mechBalance?: { target: number, bars: Record<Drivetrain, Range> }
  /** Bump as a share of the same axle's rebound. */
  bumpShare: { front: Setting, rear: Setting }
  gearing: {
    /** Below 1 for a style that never reaches the car's top speed. */
    topSpeedShare: number
    /** The wheel speed that a slide needs. */
    slideKmh?: number
  }
  required: PartKey[]
  upgrades: PartKey[]
}

/** Top speed and drag go straight, where power always pays and downforce never does. */
export const hasCorners = ({ family }: Recipe): boolean => family !== 'speed' && family !== 'drag'
