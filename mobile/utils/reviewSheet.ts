import { DEFAULT_UNITS, type FieldKey, type NumberField, PAGE_TYPES, type PageType, slidersOn, type Unit, type UnitSystem } from '@ctc/contract'
import { editField, fieldLabel, type FieldReview, isTrusted, type MergedReadout, quantityOf, reviewFields, type SetupState } from '@ctc/tuning'
import type { Entries, Shot } from '@/database/tables/drafts'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { applyEntries, type FieldErrors, standingEntries } from './entries'
import { type FieldUnits, textOf } from './fieldText'
import { isPlaced, pageOf } from './shotProblems'

/** One field, as Review shows it. */
export interface SheetRow extends FieldUnits {
  field: FieldKey
  page: PageType
  text: string
  state: 'blank' | 'locked' | 'doubtful' | 'trusted' | 'entered'
  /** The reader's, if it read the field. */
  confidence?: number
  /** Why it cannot be saved as it is. */
  error?: string
  /** The photo to check it against. */
  shot?: Shot
}

export interface ReviewSheet {
  /** What a save would store. */
  readout: MergedReadout
  /** Missing, then doubtful. They stay here once answered, so that nothing moves under the thumb. */
  toCheck: SheetRow[]
  /** All other rows, in the game's order. */
  others: SheetRow[]
}

interface Sources {
  draft: OpenDraft
  entries: Entries
  readout: MergedReadout
  errors: FieldErrors
  required: FieldKey[]
  unitSystem: UnitSystem
}

/** The name is left out, since choosing the car settles it. */
const STATS_FIELDS: FieldKey[] = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain', 'game', 'piValue', 'piClass']

/** Worked out from other fields or from a graph, so shown when read but never asked for. */
const NOT_TYPED: FieldKey[] = ['piClass', 'topGearSpeed']

const fieldsOn = (page: PageType): FieldKey[] => {
  if (page === 'stats') {
    return STATS_FIELDS
  }
  return page === 'gearing' ? [...slidersOn(page), 'topSpeed', 'topGearSpeed'] : slidersOn(page)
}

const unitOf = (field: FieldKey, page: PageType, { draft: { merged, owned }, entries, unitSystem }: Sources): Unit | undefined => {
  const quantity = quantityOf(field)
  if (!quantity) {
    return undefined
  }
  const alike = [field, ...fieldsOn(page).filter((other) => quantityOf(other) === quantity)]
  const [seen] = alike.flatMap((each) => entries[each]?.unit ?? (merged.fields[each] as NumberField | undefined)?.unit ?? [])
  // A reading that has no unit is saved as imperial.
  return seen ?? owned?.setup.state.units[quantity] ?? DEFAULT_UNITS[merged.fields[field] ? 'imperial' : unitSystem][quantity]
}

/** The shot that a field's reading came from, or else the latest of its page. */
const shotOf = (field: FieldKey, page: PageType, { usable, merged }: OpenDraft): Shot | undefined =>
  usable.findLast(({ readout }) => merged.fields[field] && readout?.fields[field] === merged.fields[field])
  ?? usable.findLast((shot) => isPlaced(shot) && pageOf(shot) === page)

const stateOf = (field: FieldKey, { draft, entries, readout }: Sources): SheetRow['state'] => {
  const reading = readout.fields[field]
  if (entries[field]?.text?.trim() || (reading && reading.confidence !== draft.merged.fields[field]?.confidence)) {
    return 'entered'
  }
  if (!reading) {
    return readout.locked.some((locked) => locked === field) ? 'locked' : 'blank'
  }
  return isTrusted(reading) ? 'trusted' : 'doubtful'
}

const rowOf = (field: FieldKey, page: PageType, sources: Sources): SheetRow => {
  const { draft, entries, readout, errors, required } = sources
  const reading = readout.fields[field]
  const units = { unit: unitOf(field, page, sources), unitSystem: entries[field]?.unitSystem ?? sources.unitSystem }
  return {
    field,
    page,
    ...units,
    text: entries[field]?.text ?? (reading ? textOf(field, reading.value, units) : ''),
    state: stateOf(field, sources),
    confidence: draft.merged.fields[field]?.confidence,
    error: errors[field] ?? (!reading && required.includes(field) ? t('FIELD_NEEDED', { field: fieldLabel(field, t) }) : undefined),
    shot: shotOf(field, page, draft),
  }
}

/** The fields of these pages as they were read, but with the differential of the drivetrain that the player chose. */
const reviewAsRead = (merged: MergedReadout, pages: readonly PageType[], edited: MergedReadout, previous?: SetupState): FieldReview[] => {
  const asRead = { ...merged, pages: [...pages] }
  const swapped = editField(asRead, 'drivetrain', edited.fields.drivetrain?.value)
  return [
    ...reviewFields(asRead, previous).filter(({ field, page }) => page !== 'diff' && field !== 'name'),
    ...reviewFields(swapped, previous).filter(({ page }) => page === 'diff'),
  ]
}

/** Lays out a capture's fields with what the player has typed over them. */
export const buildSheet = (draft: OpenDraft, typed: Entries, unitSystem: UnitSystem): ReviewSheet => {
  const { merged, usable, problems, owned } = draft
  const previous = owned?.setup.state
  const entries = standingEntries(typed, usable)
  const { readout, errors } = applyEntries(merged, entries)

  const failedPages = problems.filter(({ kind, shot }) => kind === 'failed' && isPlaced(shot)).map(({ shot }) => pageOf(shot))
  const reviews = reviewAsRead(merged, [...merged.pages, ...failedPages], readout, previous)
  const required = reviews.filter((review) => review.required || (review.field === 'game' && !previous)).map(({ field }) => field)
  const sources = { draft, entries, readout, errors, required, unitSystem }
  const toCheck = ['missing', 'doubtful'].flatMap((status) => reviews.filter((review) => review.status === status))

  const possible = reviewAsRead(merged, PAGE_TYPES, readout, previous).map(({ field }) => field)
  const canBeTyped = ({ field, page }: SheetRow) => page === 'diff' ? possible.includes(field) : !NOT_TYPED.includes(field)
  const rows = PAGE_TYPES.flatMap((page) => fieldsOn(page).map((field) => rowOf(field, page, sources)))
  const pages = PAGE_TYPES.filter((page) => merged.pages.includes(page) || rows.some((row) => row.page === page && row.state === 'entered'))

  return {
    readout: { ...readout, pages },
    toCheck: toCheck.flatMap(({ field }) => rows.filter((row) => row.field === field)),
    others: rows.filter((row) => !toCheck.some(({ field }) => field === row.field) && (row.state !== 'blank' || row.confidence !== undefined || canBeTyped(row))),
  }
}

/** Whether a row of `toCheck` still waits for the player. */
export const isUnanswered = ({ state, error }: SheetRow): boolean => state === 'blank' || state === 'doubtful' || error !== undefined
