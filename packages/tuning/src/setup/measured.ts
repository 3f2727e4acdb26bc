import type { SliderKey } from '@ctc/contract'
import { partition, pick } from 'es-toolkit'
import { BALANCE_SLIDERS } from '../formulas/balanceModel'
import { type Build, isTrueOf, type Trait } from '../model/build'
import { isSpring } from '../model/sliders'
import type { Measured, Measurement, PanelEvidence, PanelReading } from '../model/types'
import { partOf, RESTS_ON } from './restsOn'

/** Several builds' worth. */
const RETIRED_KEPT = 40

const GROUPS = ['pinned', 'sightings', 'panel'] as const

const WEIGHT: Trait[] = ['weightKg', 'weightReduction', 'drivetrain']
/** A wing that goes on only slows the car, and gears that are a little tall cost nothing. */
const TOP_SPEED: Trait[] = [...RESTS_ON.curve, 'stockWing']

const PANEL_RESTS_ON: Record<keyof PanelEvidence, Trait[]> = {
  speedPerRatioMs: RESTS_ON.curve,
  speedPerFinalDriveMs: RESTS_ON.topGear,
  axisMs: TOP_SPEED,
  topSpeedMs: TOP_SPEED,
  mechBalance: [],
}

const restsOn = ({ group, key, value }: Omit<Measurement, 'on'>): Trait[] => {
  if (group !== 'panel') {
    return [...partOf(key as SliderKey), ...isSpring(key as SliderKey) ? WEIGHT : []]
  }
  // The balance allows for the sliders that it was read with, so it rests only on the parts of any others.
  const unseen = key === 'mechBalance'
    ? BALANCE_SLIDERS.filter((field) => !(field in (value as PanelReading).sliders))
    : []
  return [...PANEL_RESTS_ON[key as keyof PanelEvidence], ...unseen.flatMap(partOf)]
}

/** A build on which a slider was never seen may have any part behind it. */
const holdsOn = ({ group, key, on }: Measurement, build: Build): boolean =>
  isTrueOf(on, build) && (group === 'panel' || !on[key as SliderKey] || build[key as SliderKey] === true)

/** The measurements after a change of build. Those that it retires are kept, and return with what they rest on. */
export const carryMeasured = (measured: Measured, from: Build, to: Build): Measured => {
  const current = GROUPS
    .flatMap((group) => Object.entries<unknown>({ ...measured[group] }).map(([key, value]) => ({ group, key, value })))
    .filter(({ value }) => value !== undefined)
    .map((each) => ({ ...each, on: pick(from, restsOn(each)) }))
  const [holding, retired] = partition([...measured.retired, ...current], (each) => holdsOn(each, to))
  const groupOf = (name: Measurement['group']) =>
    Object.fromEntries(holding.filter(({ group }) => group === name).map(({ key, value }) => [key, value]))
  const [pinned, sightings, panel] = GROUPS.map(groupOf)
  return { pinned, sightings, panel, retired: retired.slice(-RETIRED_KEPT) }
}
