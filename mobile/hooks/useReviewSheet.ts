import { useState } from 'react'
import { quantityOf } from '@ctc/tuning'
import { usePreferences } from '@/context/PreferencesContext'
import type { Entries, Entry } from '@/database/tables/drafts'
import * as DraftService from '@/services/DraftService'
import { nextUnits } from '@/utils/fieldText'
import { buildSheet } from '@/utils/reviewSheet'
import type { SheetRow } from '@/utils/sheetRows'
import { trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

export interface SheetEditing {
  type: (row: SheetRow, text: string) => void
  /** Front and rear change together. Digits stay, as the game prints them, but for a power or weight that was read. */
  changeUnit: (row: SheetRow) => void
}

const entryOf = ({ text, state, unit, unitSystem }: SheetRow, changed: Partial<Entry>): Entry => ({
  text: state === 'entered' || state === 'blank' ? text : undefined,
  unit,
  unitSystem,
  atMs: Date.now(),
  ...changed,
})

/** A capture's fields, and the ways to correct them. Each keystroke is stored, and shows without waiting for that. */
export const useReviewSheet = (draft: OpenDraft) => {
  const { unitSystem } = usePreferences()
  const [entries, setEntries] = useState(draft.entries)
  const sheet = buildSheet(draft, entries, unitSystem)

  const enter = (rows: SheetRow[], changed: Partial<Entry>) => {
    const next: Entries = { ...entries, ...Object.fromEntries(rows.map((row) => [row.field, entryOf(row, changed)])) }
    setEntries(next)
    void trySaving(() => DraftService.updateDraft(draft.owned?.car.id, { entries: next }))
  }

  const editing: SheetEditing = {
    type: (row, text) => enter([row], { text }),
    changeUnit: (row) => {
      const quantity = quantityOf(row.field)
      enter(
        quantity ? [...sheet.toCheck, ...sheet.others].filter(({ field }) => quantityOf(field) === quantity) : [row],
        nextUnits(row),
      )
    },
  }

  return { sheet, editing }
}
