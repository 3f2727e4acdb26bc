import { type FieldKey, PAGE_TYPES, type PageType, type UnitSystem } from '@ctc/contract'
import { editField, type FieldReview, type MergedReadout, reviewFields, type SetupState } from '@ctc/tuning'
import type { Entries } from '@/database/tables/drafts'
import type { OpenDraft } from '@/hooks/useDraft'
import { applyEntries, standingEntries } from './entries'
import { allRows, type SheetRow } from './sheetRows'
import { isPlaced, pageOf } from './shotProblems'
import { gearsToAskFor } from './typedGears'

export interface ReviewSheet {
  /** What a save would store. */
  readout: MergedReadout
  /** Missing, then doubtful. They stay here once answered, so that nothing moves under the thumb. */
  toCheck: SheetRow[]
  /** All other rows, in the game's order. */
  others: SheetRow[]
}

/** Worked out from other fields or from a graph, so shown when read but never asked for. */
const NOT_TYPED: FieldKey[] = ['piClass', 'topGearSpeed']

/** The fields of these pages as they were read, but with the differential of the drivetrain that the player chose. */
const reviewAsRead = (
  merged: MergedReadout,
  pages: readonly PageType[],
  edited: MergedReadout,
  previous?: SetupState,
): FieldReview[] => {
  const asRead = { ...merged, pages: [...pages] }
  const swapped = editField(asRead, 'drivetrain', edited.fields.drivetrain?.value)
  return [
    ...reviewFields(asRead, previous).filter(({ field, page }) => page !== 'diff' && field !== 'name'),
    ...reviewFields(swapped, previous).filter(({ page }) => page === 'diff'),
  ]
}

/** The missing fields, then the doubtful. All of a page whose photo failed are missing. */
const fieldsToCheck = ({ merged, problems, owned }: OpenDraft, edited: MergedReadout): FieldKey[] => {
  const failedPages = problems
    .filter(({ kind, shot }) => kind === 'failed' && isPlaced(shot))
    .map(({ shot }) => pageOf(shot))
  const reviews = reviewAsRead(merged, [...merged.pages, ...failedPages], edited, owned?.setup.state)
  return ['missing', 'doubtful']
    .flatMap((status) => reviews.filter((review) => review.status === status))
    .flatMap(({ field }) => field === 'gear1' && !merged.pages.includes('gearing') ? gearsToAskFor(edited) : field)
}

/** Lays out a capture's fields with what the player has typed over them. */
export const buildSheet = (draft: OpenDraft, typed: Entries, unitSystem: UnitSystem): ReviewSheet => {
  const { merged, usable, owned } = draft
  const entries = standingEntries(typed, usable)
  const { readout, errors } = applyEntries(merged, entries)
  const possible = reviewAsRead(merged, PAGE_TYPES, readout, owned?.setup.state)
  const required = possible
    .filter((review) => review.required || (review.field === 'game' && !owned))
    .map(({ field }) => field)
  const rows = allRows({ draft, entries, readout, errors, required, unitSystem })

  const toCheck = fieldsToCheck(draft, readout)
  const canBeTyped = ({ field, page }: SheetRow) =>
    page === 'diff' ? possible.some((review) => review.field === field) : !NOT_TYPED.includes(field)
  const isListed = (row: SheetRow) => row.state !== 'blank' || row.confidence !== undefined || canBeTyped(row)
  const isTypedOn = (page: PageType) => rows.some((row) => row.page === page && row.state === 'entered')

  return {
    readout: { ...readout, pages: PAGE_TYPES.filter((page) => merged.pages.includes(page) || isTypedOn(page)) },
    toCheck: toCheck.flatMap((field) => rows.filter((row) => row.field === field)),
    others: rows.filter((row) => !toCheck.includes(row.field) && isListed(row)),
  }
}
