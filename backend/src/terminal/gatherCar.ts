import type { FieldKey } from '@ctc/contract'
import {
  type CaptureReview,
  fieldLabel,
  reviewCapture,
  type ReviewRow,
  setupFromTyped,
  type SetupState,
  type TypedCar,
  withBuildAccepted,
} from '@ctc/tuning'
import { mapValues, pick } from 'es-toolkit'
import type { PhotoBatch } from '@/terminal/readPhotos'
import { fieldWarnings, nameWarnings, photoWarnings, stockWarnings } from '@/terminal/warnings'
import { UsageError } from '@/utils/UsageError'

/** The car as the command's photos and file describe it. */
export interface GatheredCar {
  label: string
  setup: SetupState
  /** Fields that were read with too little confidence, and not typed. */
  doubtful: FieldKey[]
  warnings: string[]
}

/** The typed figures that bear on which photos are of the car, and on whether it is stock. */
const REVIEWED_FIGURES = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain', 'game', 'piValue'] as const

/** The files' order says nothing, so they all count as taken at once, and the car file as typed after them. */
const reviewPhotos = ({ read, refused }: PhotoBatch, { figures, gearCount }: TypedCar) => reviewCapture({
  shots: [
    ...refused.map(({ file, refusal }) => ({ id: file, readout: null, failure: { message: refusal, isFinal: true } })),
    ...read.map(({ file, readout }) => ({ id: file, readout })),
  ].map((shot) => ({ ...shot, takenTurn: 0, readTurn: 0 })),
  edits: mapValues(
    { ...pick(figures, REVIEWED_FIGURES), ...gearCount && { gearCount } },
    (text) => ({ text, turn: 1 }),
  ),
  answers: [],
  unitSystem: 'metric',
})

const statsAdvice = ({ readout, problems }: CaptureReview): string => {
  if (problems.some(({ kind }) => kind === 'ratings')) {
    return 'The stats panel shows ratings, which are enough only for a stock car. '
      + 'Switch it to the view with power and weight, and photograph it again'
  }
  return readout.pages.includes('stats')
    ? 'Photograph the stats panel again, closer and without glare'
    : 'No photo shows the stats page. Add one'
}

/** What makes a tune from these photos impossible, or a guess. */
const obstacleOf = ({ read, refused }: PhotoBatch, review: CaptureReview, open: ReviewRow[]): string | undefined => {
  if (read.length === 0) {
    return refused.length > 0 ? 'No photo could be read.' : undefined
  }
  if (review.problems.some(({ kind, shot }) => kind === 'otherCar' && shot.readout?.pageType === 'stats')) {
    const files = read.filter(({ readout }) => readout.pageType === 'stats').map(({ file }) => file)
    return `The stats pages show different cars: ${files.join(', ')}. Give the photos of one car.`
  }
  const missing = open
    .filter(({ field, required, state }) => required && state === 'blank' && field !== 'game')
    .map(({ field }) => field)
  if (missing.length === 0) {
    return undefined
  }
  const labels = missing.map((field) => fieldLabel(field).toLowerCase())
  return `A tune needs the car's ${labels.join(', ')}. ${statsAdvice(review)}, or give ${missing.join(', ')} in a `
    + '--car file.'
}

/** Makes one car of the photos and the typed values, which win over them. */
export const gatherCar = (batch: PhotoBatch, typed: TypedCar): GatheredCar => {
  const review = reviewPhotos(batch, typed)
  const { readout } = review
  const isTyped = ({ field }: ReviewRow) => field in typed.figures || field in typed.measures
  const open = batch.read.length > 0 ? review.toCheck.filter((row) => !isTyped(row)) : []
  const obstacle = obstacleOf(batch, review, open)
  if (obstacle) {
    throw new UsageError([...photoWarnings(review), obstacle].join('\n'))
  }

  // Nobody can be asked here, and a wrong count of gears would put them out of order, so that doubt stays.
  const fields = { ...withBuildAccepted(readout).fields, ...pick(readout.fields, ['gearCount']) }
  const sureLabel = typed.figures.name ?? readout.listed?.label
  return {
    label: sureLabel ?? readout.fields.name?.value ?? 'Your car',
    setup: setupFromTyped(typed, { ...readout, fields }),
    doubtful: open.filter(({ state }) => state === 'doubtful').map(({ field }) => field),
    warnings: [
      ...photoWarnings(review),
      ...(sureLabel ? [] : nameWarnings(readout)),
      ...stockWarnings(open),
      ...fieldWarnings(open),
    ],
  }
}
