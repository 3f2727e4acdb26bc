import { type FieldKey, TRUSTED_CONFIDENCE } from '@ctc/contract'
import {
  type FieldReview,
  fieldLabel,
  type MergedReadout,
  mergeReadouts,
  reviewFields,
  setupFromTyped,
  type SetupState,
  type TypedCar,
} from '@ctc/tuning'
import type { PhotoBatch } from '@/terminal/readPhotos'
import { fieldWarnings, nameWarnings, photoWarnings } from '@/terminal/warnings'
import { UsageError } from '@/utils/UsageError'

/** The car as the command's photos and file describe it. */
export interface GatheredCar {
  label: string
  setup: SetupState
  /** Fields that were read with too little confidence, and not typed. */
  doubtful: FieldKey[]
  warnings: string[]
}

const confidentLabel = ({ candidates: [best] }: MergedReadout) =>
  best && best.score >= TRUSTED_CONFIDENCE ? best.label : undefined

const untypedFields = (merged: MergedReadout, { figures, measures }: TypedCar): FieldReview[] =>
  reviewFields(merged).filter(({ field }) => !(field in figures) && !(field in measures))

const statsAdvice = ({ pages, ratingsOnly }: MergedReadout): string => {
  if (ratingsOnly) {
    return 'The stats panel shows ratings. Switch it to the view with power and weight, and photograph it again'
  }
  return pages.includes('stats')
    ? 'Photograph the stats panel again, closer and without glare'
    : 'No photo shows the stats page. Add one'
}

/** What makes a tune from these photos impossible, or a guess. */
const obstacleOf = (
  { read, refused }: PhotoBatch,
  merged: MergedReadout,
  reviews: FieldReview[],
): string | undefined => {
  if (read.length === 0) {
    return refused.length > 0 ? 'No photo could be read.' : undefined
  }
  if (merged.mismatches.some(({ kind, pageType }) => kind === 'car' && pageType === 'stats')) {
    const files = read.filter(({ readout }) => readout.pageType === 'stats').map(({ file }) => file)
    return `The stats pages show different cars: ${files.join(', ')}. Give the photos of one car.`
  }
  const missing = reviews.filter(({ required, status }) => required && status === 'missing').map(({ field }) => field)
  if (missing.length === 0) {
    return undefined
  }
  const labels = missing.map((field) => fieldLabel(field).toLowerCase())
  return `A tune needs the car's ${labels.join(', ')}. ${statsAdvice(merged)}, or give ${missing.join(', ')} in a `
    + '--car file.'
}

/** Makes one car of the photos and the typed values, which win over them. */
export const gatherCar = (batch: PhotoBatch, typed: TypedCar): GatheredCar => {
  const merged = mergeReadouts(batch.read.map(({ readout }) => readout))
  const reviews = batch.read.length > 0 ? untypedFields(merged, typed) : []
  const obstacle = obstacleOf(batch, merged, reviews)
  if (obstacle) {
    throw new UsageError([...photoWarnings(batch, merged), obstacle].join('\n'))
  }

  const sureLabel = typed.figures.name ?? confidentLabel(merged)
  return {
    label: sureLabel ?? merged.fields.name?.value ?? 'Your car',
    setup: setupFromTyped(typed, merged),
    doubtful: reviews.filter(({ status }) => status === 'doubtful').map(({ field }) => field),
    warnings: [
      ...photoWarnings(batch, merged),
      ...(sureLabel ? [] : nameWarnings(merged)),
      ...fieldWarnings(reviews, merged),
    ],
  }
}
