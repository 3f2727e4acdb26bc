import {
  DEFAULT_UNITS,
  type FieldKey,
  isTrusted,
  type NumberField,
  PAGE_TYPES,
  type PageType,
  slidersOn,
  type Unit,
  type UnitSystem,
} from '@ctc/contract'
import { fieldLabel, type MergedReadout, quantityOf } from '@ctc/tuning'
import type { Entries, Shot } from '@/database/tables/drafts'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import type { FieldErrors } from './entries'
import { type FieldUnits, printedOf, textOf } from './fieldText'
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

interface Sources {
  draft: OpenDraft
  entries: Entries
  /** With the entries applied. */
  readout: MergedReadout
  errors: FieldErrors
  required: FieldKey[]
  unitSystem: UnitSystem
}

/** The name is left out, since choosing the car settles it. */
const STATS_FIELDS: FieldKey[] = ['powerKw', 'weightKg', 'frontWeightPct', 'drivetrain', 'game', 'piValue', 'piClass']

const fieldsOn = (page: PageType): FieldKey[] => {
  if (page === 'stats') {
    return STATS_FIELDS
  }
  return page === 'gearing' ? [...slidersOn(page), 'topSpeed', 'topGearSpeed'] : slidersOn(page)
}

const unitOf = (
  field: FieldKey,
  page: PageType,
  { draft: { merged, owned }, entries, unitSystem }: Sources,
): Unit | undefined => {
  const quantity = quantityOf(field)
  if (!quantity) {
    return undefined
  }
  const alike = [field, ...fieldsOn(page).filter((other) => quantityOf(other) === quantity)]
  const [seen] = alike.flatMap(
    (each) => entries[each]?.unit ?? (merged.fields[each] as NumberField | undefined)?.unit ?? [],
  )
  // A reading that has no unit is saved as imperial.
  return (
    seen
    ?? owned?.setup.state.units[quantity]
    ?? DEFAULT_UNITS[merged.fields[field] ? 'imperial' : unitSystem][quantity]
  )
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
    error:
      errors[field]
      ?? (!reading && required.includes(field) ? t('FIELD_NEEDED', { field: fieldLabel(field, t) }) : undefined),
    shot: shotOf(field, page, draft),
  }
}

/** A row for every field that a car can have, in the game's order. */
export const allRows = (sources: Sources): SheetRow[] =>
  PAGE_TYPES.flatMap((page) => fieldsOn(page).map((field) => rowOf(field, page, sources)))

/** Whether a row to check still waits for the player. */
export const isUnanswered = ({ state, error }: SheetRow): boolean =>
  state === 'blank' || state === 'doubtful' || error !== undefined

/** A row in one line, such as "Weight: 1549 kg". */
export const rowText = (row: SheetRow): string =>
  t('FIELD_IS', { field: fieldLabel(row.field, t), value: printedOf(row) })
