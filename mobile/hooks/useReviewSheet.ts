import { useState } from 'react'
import type { FieldKey, Unit, UnitSystem } from '@ctc/contract'
import { usePreferences } from '@/context/PreferencesContext'
import type { Entries, Entry } from '@/database/tables/drafts'
import * as DraftService from '@/services/DraftService'
import { quantityOf } from '@/utils/fieldText'
import { buildSheet, type SheetRow } from '@/utils/reviewSheet'
import { trySaving } from '@/utils/toasts'
import type { OpenDraft } from './useDraft'

export interface SheetEditing {
  type: (row: SheetRow, text: string) => void
  /** The digits stay, since they are what the game prints. Front and rear change together. */
  setUnit: (row: SheetRow, unit: Unit) => void
  /** Power or weight that was read is converted, and typed digits stay. */
  setUnitSystem: (row: SheetRow, unitSystem: UnitSystem) => void
}

const entryOf = ({ text, unit, unitSystem }: SheetRow, changed: Partial<Entry>): Entry => ({ text, unit, unitSystem, atMs: Date.now(), ...changed })

/** A capture's fields, and the ways to correct them. Each keystroke is stored, and shows without waiting for that. */
export const useReviewSheet = (draft: OpenDraft) => {
  const { unitSystem } = usePreferences()
  const [entries, setEntries] = useState(draft.entries)
  const [systems, setSystems] = useState<Partial<Record<FieldKey, UnitSystem>>>({})
  const sheet = buildSheet(draft, entries, (field) => systems[field] ?? unitSystem)

  const enter = (rows: SheetRow[], changed: Partial<Entry>) => {
    const next: Entries = { ...entries, ...Object.fromEntries(rows.map((row) => [row.field, entryOf(row, changed)])) }
    setEntries(next)
    void trySaving(() => DraftService.updateDraft(draft.owned?.car.id, { entries: next }))
  }

  const editing: SheetEditing = {
    type: (row, text) => enter([row], { text }),
    setUnit: ({ field }, unit) => enter([...sheet.toCheck, ...sheet.others].filter((row) => quantityOf(row.field) === quantityOf(field)), { unit }),
    setUnitSystem: (row, system) => {
      setSystems({ ...systems, [row.field]: system })
      if (row.state === 'entered' || row.state === 'blank') {
        enter([row], { unitSystem: system })
      }
    },
  }

  return { sheet, editing }
}
