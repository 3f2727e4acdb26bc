import {
  type BySlider,
  type Candidate,
  type FieldKey,
  type Fields,
  gamesWithPi,
  isTrusted,
  isTrustedMatch,
  type NumberField,
  PAGE_TYPES,
  type Readout,
  SLIDER_KEYS,
  type Unit,
} from '@ctc/contract'
import { last, partition, pick, takeRightWhile } from 'es-toolkit'
import type { MergedReadout } from './types'
import { mergeSheets, overlay } from './sheets'

/** The PI that a shot surely shows. */
export const piOf = ({ fields: { piValue } }: Readout): number | undefined =>
  isTrusted(piValue) ? piValue?.value : undefined

/** The two games' classes rarely hold the same PI, so a badge mostly tells them apart. */
const withGame = (fields: Fields): Fields => {
  const { piClass, piValue } = fields
  const games = piClass && piValue ? gamesWithPi(piClass.value, piValue.value) : []
  return piClass && piValue && games.length === 1
    ? overlay({ game: { value: games[0], confidence: Math.min(piClass.confidence, piValue.confidence) } }, fields)
    : fields
}

const surest = (shots: Readout[], keys: FieldKey[]): Fields =>
  shots.reduce<Fields>((fields, shot) => overlay(fields, pick(shot.fields, keys)), {})

/** Trusted readings but for those that won. Shots at an older PI are of another build, whose sliders had other ends. */
const earlierReadings = (shots: Readout[], fields: Fields): BySlider<NumberField[]> => {
  const latestPi = last(shots.flatMap((shot) => piOf(shot) ?? []))
  const ofBuild = shots.filter((shot) => (piOf(shot) ?? latestPi) === latestPi)
  const earlier: BySlider<NumberField[]> = {}
  for (const field of SLIDER_KEYS) {
    const readings = ofBuild
      .flatMap((shot) => shot.fields[field] ?? [])
      .filter((reading) => reading !== fields[field] && isTrusted(reading))
    if (readings.length > 0) {
      earlier[field] = readings
    }
  }
  return earlier
}

/** The candidates of the shot that matched best. */
const bestCandidates = (shots: Readout[]): Candidate[] =>
  shots.reduce<Candidate[]>(
    (best, { candidates }) => ((candidates[0]?.score ?? 0) >= (best[0]?.score ?? 0) ? candidates : best),
    [],
  )

/** Merges shots of one car, oldest first, into one readout. `reviewCapture` settles which shots those are. */
export const mergeReadouts = (shots: Readout[]): MergedReadout => {
  const [stats, tuning] = partition(shots, ({ pageType }) => pageType === 'stats')
  const { fields: facts, locked } = mergeSheets(shots)
  // A header can settle a stats page's doubtful badge, unless it is older, and so perhaps of an older build.
  const laterHeaders = surest(takeRightWhile(shots, ({ pageType }) => pageType !== 'stats'), ['piValue', 'piClass'])
  const badged = overlay(laterHeaders, { ...surest(tuning, ['piValue', 'piClass']), ...facts })
  const fields = withGame({ ...surest([...tuning, ...stats], ['name', 'game']), ...badged })
  const candidates = bestCandidates(stats.some((shot) => shot.candidates.length > 0) ? stats : tuning)
  return {
    pages: PAGE_TYPES.filter((page) => shots.some(({ pageType }) => pageType === page)),
    fields,
    locked,
    unread: [],
    candidates,
    listed: candidates.find(isTrustedMatch),
    earlier: earlierReadings(tuning, fields),
  }
}

/** The readout with some of one field's reading changed. */
export const withReading = (readout: MergedReadout, field: FieldKey, changed: Partial<NumberField>): MergedReadout =>
  ({ ...readout, fields: { ...readout.fields, [field]: { ...readout.fields[field], ...changed } } })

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
