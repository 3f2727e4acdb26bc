import { type FieldKey, type Fields, isSliderKey } from '@ctc/contract'
import { type FieldReview, fieldLabel, formatValue, type MergedReadout } from '@ctc/tuning'
import type { PhotoBatch } from '@/terminal/readPhotos'

const MISMATCHES = {
  car: 'shows another car than the other photos, and was left out.',
  pi: 'shows another PI than the other photos. If parts changed in between, photograph the pages again.',
}

/** Units that the field's key implies. */
const FIGURE_SUFFIXES: Partial<Record<FieldKey, string>> = { powerKw: 'kW', weightKg: 'kg', frontWeightPct: '%' }

const readingText = (field: FieldKey, fields: Fields): string => {
  const slider = isSliderKey(field) && fields[field]
  if (slider) {
    return formatValue(field, slider.value, slider.unit)
  }
  const reading = fields[field]
  const unit = reading && 'unit' in reading ? reading.unit : FIGURE_SUFFIXES[field]
  return [reading?.value, unit].join(' ').trim()
}

/** A line for each photo that was left out, or that does not fit the others. */
export const photoWarnings = ({ read, refused }: PhotoBatch, { mismatches }: MergedReadout): string[] => [
  ...refused.map(({ file, refusal }) => `${file} was not read. ${refusal}`),
  ...mismatches.map(({ index, kind }) => `${read[index].file} ${MISMATCHES[kind]}`),
]

/** For a car with no confident match. */
export const nameWarnings = ({ candidates }: MergedReadout): string[] =>
  candidates.length === 0
    ? []
    : [
        `The car is not certain. The nearest in the lists: ${candidates.map(({ label }) => label).join('; ')}. `
        + 'The tune does not depend on it.',
      ]

/** A line for each field that is doubtful or was not found, with its key for a `--car` file. */
export const fieldWarnings = (reviews: FieldReview[], { fields }: MergedReadout): string[] =>
  reviews
    .filter(({ field, status }) => status !== 'trusted' && field !== 'name')
    .map(({ field, status }) => {
      if (status === 'doubtful') {
        return `${fieldLabel(field)} is doubtful: read as ${readingText(field, fields)}. `
          + `If that is wrong, retake the photo or give ${field} in a --car file.`
      }
      return field === 'game'
        ? 'The photos do not show which game this is, so the tune is for Forza Horizon 6. '
        + 'Otherwise, give "game": "fh5" in a --car file.'
        : `${fieldLabel(field)} (${field}) was not found in its photo.`
    })
