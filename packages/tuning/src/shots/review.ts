import {
  type FieldKey,
  isSliderKey,
  isTrusted,
  type PageType,
  type SliderKey,
  SLIDERS,
  slidersOn,
  TUNING_PAGES,
  type Unit,
} from '@ctc/contract'
import { highestGear, slidersOf } from '../sliders'
import type { SetupState } from '../setup/types'
import type { MergedReadout } from './types'
import { GEARING_SPEEDS, slidersShown } from './sheets'

export interface FieldReview {
  field: FieldKey
  page: PageType
  status: 'missing' | 'doubtful' | 'trusted'
  /** The car cannot be saved without it. */
  required: boolean
}

const REQUIRED: FieldKey[] = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain']
const STATS: FieldKey[] = ['name', ...REQUIRED, 'piClass', 'piValue', 'game']
const ORDER: FieldKey[] = [
  ...STATS,
  ...TUNING_PAGES.flatMap((page) => [...slidersOn(page), ...(page === 'gearing' ? GEARING_SPEEDS : [])]),
]
const STATUS_RANKS = { missing: 0, doubtful: 1, trusted: 2 }

const pageOf = (field: FieldKey): PageType => {
  if (isSliderKey(field)) {
    return SLIDERS[field].page
  }
  return STATS.includes(field) ? 'stats' : 'gearing'
}

/** The open sliders that the shot pages must have. While the drivetrain is unknown, that is no differential. */
const expectedSliders = (merged: MergedReadout, previous?: SetupState): SliderKey[] => {
  const drivetrain = merged.fields.drivetrain?.value ?? previous?.car.drivetrain
  return slidersOf(drivetrain ?? 'AWD', Math.max(1, highestGear(slidersShown(merged)))).filter(
    (field) =>
      merged.pages.includes(SLIDERS[field].page)
      && !merged.locked.includes(field)
      && (drivetrain || SLIDERS[field].page !== 'diff'),
  )
}

/**
 * Every field that was read or should have been: the missing first, then the doubtful. `previous` is the setup of a car
 * being updated.
 */
export const reviewFields = (merged: MergedReadout, previous?: SetupState): FieldReview[] => {
  const required = previous ? [] : REQUIRED
  const ofStats = previous && !merged.pages.includes('stats') ? [] : REQUIRED
  const expected: FieldKey[] = [
    ...ofStats,
    ...(previous ? [] : ['game' as const]),
    ...expectedSliders(merged, previous),
  ]
  const reviews = ORDER.filter((field) => merged.fields[field] ?? expected.includes(field)).map(
    (field): FieldReview => {
      const reading = merged.fields[field]
      const status = isTrusted(reading) ? 'trusted' : 'doubtful'
      return { field, page: pageOf(field), status: reading ? status : 'missing', required: required.includes(field) }
    },
  )
  return reviews.sort(
    (a, b) => STATUS_RANKS[a.status] - STATUS_RANKS[b.status] || ORDER.indexOf(a.field) - ORDER.indexOf(b.field),
  )
}

/** Corrects a field with a checked value, or clears it. The knob stays, since it is the digits that were misread. */
export const editField = (
  merged: MergedReadout,
  field: FieldKey,
  value: string | number | undefined,
  unit?: Unit,
): MergedReadout => {
  const { [field]: old, ...others } = merged.fields
  if (value === undefined) {
    return { ...merged, fields: others }
  }
  return {
    ...merged,
    fields: { ...others, [field]: { ...old, value, confidence: 1, ...(unit && { unit }) } },
    locked: merged.locked.filter((each) => each !== field),
  }
}
