import type { Drivetrain, SliderKey, Tires } from '@ctc/contract'
import type { PartKey } from './shop'

/** Drift springs have the range of race springs, so a photo shows them as race. */
export type SpringKind = 'race' | 'rally'

/** With whether each slider moves, and whether each part is on. */
interface Traits extends Record<SliderKey | PartKey, boolean> {
  powerKw: number
  weightKg: number
  frontWeightPct: number
  piValue: number
  drivetrain: Drivetrain
  gearCount: number
  springKind: SpringKind
  tires: Tires
}

export type Trait = keyof Traits

/** A car's figures and hardware, as far as they are known. It has no id: the same again is the same build. */
export type Build = Partial<Traits>

export interface Difference {
  trait: Trait
  was: Build[Trait]
  is: Build[Trait]
  isSure: boolean
}

/** The game rounds each figure in the unit that it prints, so the same build can read this differently. */
export const ROUNDING = { powerKw: 1, weightKg: 1, frontWeightPct: 0.5 }
const SLACK: Partial<Record<Trait, number>> = ROUNDING

/** Whether two facts are both known, and differ. */
export const conflict = <T>(a: T | undefined, b: T | undefined): boolean =>
  a !== undefined && b !== undefined && a !== b

const isAlike = (trait: Trait, was: Build[Trait], is: Build[Trait]): boolean =>
  typeof was === 'number' && typeof is === 'number' ? Math.abs(was - is) <= (SLACK[trait] ?? 0) : was === is

/**
 * What differs between a known build and what was seen. Learning a trait is no difference, unless it was seen badly:
 * those are the `unsure` ones, which the player has to settle.
 */
export const differences = (known: Build, seen: Build, unsure: Trait[] = []): Difference[] =>
  (Object.keys(seen) as Trait[])
    .filter((trait) => seen[trait] !== undefined && (known[trait] !== undefined || unsure.includes(trait)))
    .filter((trait) => !isAlike(trait, known[trait], seen[trait]))
    .map((trait) => ({ trait, was: known[trait], is: seen[trait], isSure: !unsure.includes(trait) }))

/** The traits in which two builds are known to differ. */
export const changedTraits = (a: Build, b: Build): Trait[] => differences(a, b).map(({ trait }) => trait)

/** Whether a build has these traits, for all that is known of it. */
export const isTrueOf = (traits: Build, build: Build): boolean => differences(build, traits).length === 0
