import {
  DEFAULT_FIGURE_UNITS,
  DEFAULT_UNITS,
  type FieldKey,
  isConvertedFigure,
  isSliderKey,
  isTrusted,
  type NumberField,
  PAGE_TYPES,
  type PageType,
  type SliderKey,
  SLIDERS,
} from '@ctc/contract'
import { last, partition, sortBy } from 'es-toolkit'
import { quantityOf } from '../input/fields'
import { slidersOf } from '../model/sliders'
import { type FieldErrors, hasText } from './edits'
import { fieldsOn, NEEDED_FIGURES } from './fieldList'
import { textOf } from './printing'
import type { Capture, CapturedShot, FieldEdits, MergedReadout, ReadShot, ReviewRow } from './types'

export interface RowSources<Shot extends CapturedShot> {
  capture: Capture<Shot>
  used: ReadShot<Shot>[]
  /** As it was read. */
  merged: MergedReadout
  /** With the edits and any stock figures. */
  edited: MergedReadout
  edits: FieldEdits
  errors: FieldErrors
}

/** Worked out from other fields or from a graph, so shown when read but never asked for. */
const NOT_TYPED: FieldKey[] = ['piClass', 'topGearSpeed', 'graphEndSpeed']

const drivetrainOf = ({ edited, capture }: RowSources<CapturedShot>) =>
  edited.fields.drivetrain?.value ?? capture.owned?.setup.car.drivetrain

/** The sliders that these pages must have open. While the drivetrain is unknown, that is no differential. */
export const expectedSliders = (pages: PageType[], sources: RowSources<CapturedShot>): SliderKey[] => {
  const { merged, edited, capture: { owned } } = sources
  const drivetrain = drivetrainOf(sources)
  const gearCount = edited.fields.gearCount?.value ?? owned?.setup.gearCount ?? 1
  return slidersOf(drivetrain ?? 'AWD', gearCount).filter((field) => pages.includes(SLIDERS[field].page)
    && !merged.locked.includes(field)
    && (drivetrain || SLIDERS[field].page !== 'diff'))
}

/** A garage car has its figures already, unless its stats page shows another build. */
const expectedFigures = (
  { capture: { owned }, used, edited }: RowSources<CapturedShot>,
  pages: PageType[],
): FieldKey[] => {
  if (!owned) {
    return [...NEEDED_FIGURES, 'game']
  }
  const isKnown = used.some(({ readout }) => readout.pageType === 'stats')
    && used.every(({ readout }) => readout.pageType !== 'stats' || readout.panel === 'ratings')
    && edited.fields.piValue?.value === owned.setup.car.piValue
  return pages.includes('stats') && !isKnown ? NEEDED_FIGURES : []
}

/** The fields that should have been read. All of a page whose photo failed are among them. */
const expectedFields = (sources: RowSources<CapturedShot>): FieldKey[] => {
  const { capture, merged } = sources
  const failedPages = capture.shots.flatMap(
    ({ readout, failure, askedPage }) => (!readout && failure && askedPage) || [],
  )
  const pages = [...merged.pages, ...failedPages]
  const gearbox: FieldKey[] = pages.includes('gearing') ? ['gearCount'] : []
  return [...expectedFigures(sources, pages), ...expectedSliders(pages, sources), ...gearbox]
}

/** The unit that the player chose, or the photo's, or the garage car's, or that of Settings. */
const unitOf = (field: FieldKey, page: PageType, sources: RowSources<CapturedShot>): ReviewRow['unit'] => {
  const { merged, edits, capture: { owned, unitSystem } } = sources
  if (isConvertedFigure(field)) {
    return edits[field]?.unit ?? merged.fields[field]?.printed?.unit ?? DEFAULT_FIGURE_UNITS[unitSystem][field]
  }
  const quantity = quantityOf(field)
  if (!quantity) {
    return undefined
  }
  const alike = [field, ...fieldsOn(page).filter((other) => quantityOf(other) === quantity)]
  const [seen] = alike.flatMap(
    (each) => edits[each]?.unit ?? (merged.fields[each] as NumberField | undefined)?.unit ?? [],
  )
  // A reading that has no unit is saved as imperial.
  return seen ?? owned?.setup.units[quantity] ?? DEFAULT_UNITS[merged.fields[field] ? 'imperial' : unitSystem][quantity]
}

const stateOf = (field: FieldKey, { merged, edited, edits }: RowSources<CapturedShot>): ReviewRow['state'] => {
  const [read, reading] = [merged.fields[field], edited.fields[field]]
  if (reading && !isTrusted(reading)) {
    return 'doubtful'
  }
  if (hasText(edits[field]) || (field === 'piClass' && reading && reading !== read)) {
    return 'entered'
  }
  if (reading) {
    return read ? 'trusted' : 'stock'
  }
  return isSliderKey(field) && edited.locked.includes(field) ? 'locked' : 'blank'
}

const rowOf = <Shot extends CapturedShot>(
  field: FieldKey,
  page: PageType,
  sources: RowSources<Shot>,
): ReviewRow<Shot> => {
  const { capture, used, merged, edited, edits, errors } = sources
  const [read, reading] = [merged.fields[field], edited.fields[field]]
  const unit = unitOf(field, page, sources)
  // Merging copies some readings, but never their boxes.
  const source = read?.box && used.find(({ readout }) => readout.fields[field]?.box === read.box)
  const state = stateOf(field, sources)
  const isContradicted = state === 'doubtful' && hasText(edits[field])
  const readUnit = isContradicted ? unitOf(field, page, { ...sources, edits: {} }) : undefined
  return {
    field,
    page,
    unit,
    photoShows: isContradicted && read ? { text: textOf(field, read.value, readUnit), unit: readUnit } : undefined,
    text: String(edits[field]?.text ?? (reading ? textOf(field, reading.value, unit) : '')),
    state,
    isTyped: hasText(edits[field]),
    confidence: read?.confidence,
    required: !capture.owned && (NEEDED_FIGURES.includes(field) || field === 'game'),
    error: errors[field],
    box: read?.box,
    shot: source
      ?? last(used.filter(({ readout }) => readout.pageType === page))
      ?? last(capture.shots.filter(({ readout, askedPage }) => !readout && askedPage === page)),
  }
}

/** A row for every field that the car can have: those to check, and the others. */
export const rowsOf = <Shot extends CapturedShot>(
  sources: RowSources<Shot>,
): { toCheck: ReviewRow<Shot>[], others: ReviewRow<Shot>[] } => {
  const { capture, merged, edited, edits } = sources
  const expected = expectedFields(sources)
  const drivetrain = drivetrainOf(sources)
  const sliders = slidersOf(drivetrain ?? 'AWD', edited.fields.gearCount?.value ?? capture.owned?.setup.gearCount)
  const canBeTyped = ({ field, page }: ReviewRow) =>
    isSliderKey(field) ? sliders.includes(field) && (!!drivetrain || page !== 'diff') : !NOT_TYPED.includes(field)
  const isListed = (row: ReviewRow) => row.state !== 'blank' || row.confidence !== undefined || canBeTyped(row)
  const isToCheck = ({ field, state }: ReviewRow) =>
    (merged.fields[field] ? !isTrusted(merged.fields[field]) : expected.includes(field))
    || state === 'doubtful'
    || state === 'stock'
    || edits[field]?.wasAsked === true

  const rows = PAGE_TYPES.flatMap((page) => fieldsOn(page).map((field) => rowOf(field, page, sources))).filter(isListed)
  const [toCheck, others] = partition(rows, isToCheck)
  return { toCheck: sortBy(toCheck, [({ confidence }) => confidence === undefined ? 0 : 1]), others }
}

/** Whether a row keeps the car from being saved. */
export const blocksSave = ({ state, required, error }: ReviewRow<unknown>): boolean =>
  error !== undefined || (required && state === 'blank')

/** Whether a row to check still waits for the player. */
export const isUnanswered = ({ state, error }: ReviewRow<unknown>): boolean =>
  state === 'blank' || state === 'doubtful' || error !== undefined
