import { isTrusted, SLIDER_KEYS } from '@ctc/contract'
import { pick } from 'es-toolkit'
import { type Build, type Difference, differences, type Trait } from '../model/build'
import type { PartKey } from '../model/shop'
import type { CarReading, SetupState } from '../model/types'
import { PARTS } from '../parts/catalog'
import { evidentlyHas, installedSpringKind, isOpen } from '../parts/evidence'
import { springKindOf } from '../ranges/springRule'
import { knobReadingOf } from './readings'

type Shown = Pick<CarReading, 'fields' | 'locked'>

export const PART_KEYS = Object.keys(PARTS) as PartKey[]
export const FIGURES = ['powerKw', 'weightKg', 'frontWeightPct', 'piValue'] as const
/** What a part can set, besides padlocks. */
export const KINDS = ['drivetrain', 'gearCount', 'springKind', 'tires'] as const
const PRINTED = [...FIGURES, 'drivetrain', 'gearCount', 'tires'] as const

/** A part that is not ticked may still be on a car that shows its effect. */
const hasPart = (setup: SetupState, key: PartKey): boolean | undefined => {
  const { slot, tires } = PARTS[key]
  if (setup.installed.some((other) => other === key || (slot && PARTS[other].slot === slot))) {
    return setup.installed.includes(key)
  }
  return (tires ? tires === setup.tires : evidentlyHas(setup, key)) ? undefined : false
}

const builds = new WeakMap<SetupState, Build>()

/** The build that a setup is on. */
export const buildOf = (setup: SetupState): Build => {
  // One list of entries: spreading an object this wide takes three times as long.
  const build = builds.get(setup) ?? Object.fromEntries([
    ...Object.entries({ ...pick(setup.car, [...FIGURES, 'drivetrain']), ...pick(setup, ['gearCount', 'tires']) }),
    ['springKind', installedSpringKind(setup)] as const,
    ...SLIDER_KEYS.filter((field) => isOpen(setup, field)).map((field) => [field, true] as const),
    ...setup.locked.map((field) => [field, false] as const),
    ...PART_KEYS.map((key) => [key, hasPart(setup, key)] as const),
  ]) as Build
  builds.set(setup, build)
  return build
}

/** What a readout shows of a build, and which of those traits it shows only doubtfully. */
export const buildSeen = ({ fields, locked }: Shown, known?: SetupState) => {
  const front = knobReadingOf('springFront', fields.springFront, known?.units ?? {})
  const weightKg = fields.weightKg?.value ?? known?.car.weightKg
  const printed = PRINTED.filter((trait) => fields[trait])
  const springKind = front && weightKg !== undefined ? springKindOf(front, weightKg) : undefined
  const seen: Build = {
    ...Object.fromEntries(printed.map((trait) => [trait, fields[trait]?.value])),
    ...springKind && { springKind },
    ...Object.fromEntries(SLIDER_KEYS.filter((field) => fields[field]).map((field) => [field, true])),
    ...Object.fromEntries(locked.map((field) => [field, false])),
  }
  const unsure: Trait[] = printed.filter((trait) => !isTrusted(fields[trait]))
  return { seen, unsure }
}

/** How a readout differs from a garage car. For a new car that leaves only what it shows doubtfully. */
export const differencesSeen = (readout: Shown, known?: SetupState): Difference[] => {
  const { seen, unsure } = buildSeen(readout, known)
  return differences(known ? buildOf(known) : {}, seen, unsure)
}
