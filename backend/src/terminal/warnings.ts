import { CAUSE_MESSAGES } from '@ctc/contract'
import {
  type CaptureReview,
  fieldLabel,
  type MergedReadout,
  printedValue,
  type ReviewRow,
  type ShotProblem,
} from '@ctc/tuning'

const inWords = new Intl.ListFormat('en-GB')

/** The other kinds need a garage car or earlier typing, but for ratings, which stop the tune. */
const photoWarning = (problem: ShotProblem): string | undefined => {
  const file = problem.shot.id
  switch (problem.kind) {
    case 'refused':
      return `${file} was not read. ${problem.message}`
    case 'otherCar':
      return `${file} shows another car than the other photos, the ${problem.carName.text}, and was left out.`
    case 'otherBuild':
      return `${file} shows another PI than the other photos, ${problem.piValue}, and was left out. `
        + 'If parts changed in between, photograph the pages again.'
    case 'otherDrivetrain':
      return `${file} shows the differential of another drivetrain, and was left out.`
    case 'unnamed':
      return `${file} names no car, is in other units than the other photos, and was left out. `
        + 'If it is this car, photograph the page again with the name at its top.'
    case 'disagrees':
      return `${file} and ${problem.rival.id} disagree, and the tune takes the second as the car is now. `
        + 'If that is wrong, leave it out.'
    case 'poorPhoto':
      return `${file}: ${CAUSE_MESSAGES[problem.cause]}`
    default:
      return undefined
  }
}

/** A line for each photo that was left out, that does not fit the others, or whose fault is known. */
export const photoWarnings = ({ problems }: CaptureReview): string[] =>
  problems.flatMap((problem) => photoWarning(problem) ?? [])

/** For a car with no confident match. */
export const nameWarnings = ({ candidates }: MergedReadout): string[] =>
  candidates.length === 0
    ? []
    : [`The car is not certain. The nearest in the lists: ${candidates.map(({ label }) => label).join('; ')}.`]

/** For figures that come from the car lists, and not from a photo. */
export const stockWarnings = (rows: ReviewRow[]): string[] => {
  const labels = rows.filter(({ state }) => state === 'stock').map(({ field }) => fieldLabel(field).toLowerCase())
  return labels.length === 0
    ? []
    : [
        `The car has its stock PI, so the tune takes its stock ${inWords.format(labels)} from the car list. `
        + 'If it has upgrades, photograph the stats view with power and weight.',
      ]
}

/** A line for each field that is doubtful or was not found, with its key for a `--car` file. */
export const fieldWarnings = (rows: ReviewRow[]): string[] => rows.flatMap((row) => {
  const { field, state } = row
  if (field === 'gearCount' && state !== 'entered') {
    return 'The photos do not show where the list of gears ends. '
      + 'Photograph the end of the list, or give "gears" in a --car file.'
  }
  if (state === 'doubtful') {
    return `${fieldLabel(field)} is doubtful: read as ${printedValue(row)}. `
      + `If that is wrong, retake the photo or give ${field} in a --car file.`
  }
  if (state !== 'blank') {
    return []
  }
  return field === 'game'
    ? 'The photos do not show which game this is, so the tune is for Forza Horizon 6. '
    + 'Otherwise, give "game": "fh5" in a --car file.'
    : `${fieldLabel(field)} (${field}) was not found in its photo.`
})
