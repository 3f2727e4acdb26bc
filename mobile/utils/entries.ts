import { type FieldKey, piClassOf, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { editField, errorText, type MergedReadout, parseField } from '@ctc/tuning'
import type { Entries, Entry, Shot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'

export type FieldErrors = Partial<Record<FieldKey, string>>

const listOf = (entries: Entries) => Object.entries(entries) as [FieldKey, Entry][]

/** Typed text yields to a sure reading from a later shot. An emptied field yields to any reading that the player had not seen. */
const isReplaced = (field: FieldKey, { text, atMs }: Entry, { readout, takenAt, readAt }: Shot): boolean => text === ''
  ? readout?.fields[field] !== undefined && Number(readAt) > atMs
  : (readout?.fields[field]?.confidence ?? 0) >= TRUSTED_CONFIDENCE && Number(takenAt) > atMs

/** The entries that no shot has replaced. */
export const standingEntries = (entries: Entries, shots: Shot[]): Entries =>
  Object.fromEntries(listOf(entries).filter(([field, entry]) => !shots.some((shot) => isReplaced(field, entry, shot))))

/** A corrected PI can fall in another class than the one that was read beside it. */
const withClassOfPi = (readout: MergedReadout): MergedReadout => {
  const { game, piValue } = readout.fields
  return game && piValue ? editField(readout, 'piClass', piClassOf(game.value, piValue.value)) : readout
}

/** The readout as the player has corrected it. A field whose text is empty or impossible is left without a value. */
export const applyEntries = (merged: MergedReadout, entries: Entries): { readout: MergedReadout, errors: FieldErrors } => {
  const errors: FieldErrors = {}
  let readout = merged
  for (const [field, { text, unit, unitSystem }] of listOf(entries)) {
    const parsed = text.trim() === '' ? { value: undefined } : parseField(field, text, { unit, unitSystem })
    if ('error' in parsed) {
      errors[field] = errorText(parsed.error, t)
    }
    readout = editField(readout, field, 'value' in parsed ? parsed.value : undefined, unit)
  }
  return { readout: entries.piValue && !entries.piClass ? withClassOfPi(readout) : readout, errors }
}
