import { DEFAULT_FIGURE_UNITS, type FieldKey, isConvertedFigure, isTrusted, piClassOf, type Unit } from '@ctc/contract'
import { editField, errorText, type InputError, type MergedReadout, parseField } from '@ctc/tuning'
import type { Entries, Entry, Shot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'

export type FieldErrors = Partial<Record<FieldKey, string>>

const listOf = (entries: Entries) => Object.entries(entries) as [FieldKey, Entry][]

/**
 * Typed text yields to a sure reading from a later shot. An emptied field or a changed unit yields to any reading that
 * the player had not seen.
 */
const isReplaced = (field: FieldKey, { text, atMs }: Entry, { readout, takenAt, readAt }: Shot): boolean => !text
  ? readout?.fields[field] !== undefined && Number(readAt) > atMs
  : isTrusted(readout?.fields[field]) && Number(takenAt) > atMs

/** The entries that no shot has replaced. */
export const standingEntries = (entries: Entries, shots: Shot[]): Entries =>
  Object.fromEntries(listOf(entries).filter(([field, entry]) => !shots.some((shot) => isReplaced(field, entry, shot))))

/** A corrected PI can fall in another class than the one that was read beside it. */
const withClassOfPi = (readout: MergedReadout): MergedReadout => {
  const { game, piValue } = readout.fields
  return game && piValue ? editField(readout, 'piClass', piClassOf(game.value, piValue.value)) : readout
}

type Applied = { readout: MergedReadout, error?: InputError }

/** Digits that were read stay as sure as they were, but must be possible in their new unit. */
const withUnit = (readout: MergedReadout, field: FieldKey, unit: Unit | undefined): Applied => {
  const reading = readout.fields[field]
  if (!reading || !unit) {
    return { readout }
  }
  const parsed = parseField(field, reading.value, { unit })
  return {
    readout: { ...readout, fields: { ...readout.fields, [field]: { ...reading, unit } } },
    ...('error' in parsed && parsed),
  }
}

const withEntry = (readout: MergedReadout, field: FieldKey, { text, unit, unitSystem }: Entry): Applied => {
  if (text === undefined) {
    return withUnit(readout, field, unit)
  }
  const typedIn = isConvertedFigure(field) ? DEFAULT_FIGURE_UNITS[unitSystem][field] : unit
  const parsed = text.trim() === '' ? { value: undefined } : parseField(field, text, { unit: typedIn })
  return 'error' in parsed
    ? { readout: editField(readout, field, undefined), ...parsed }
    : { readout: editField(readout, field, parsed.value, unit) }
}

/** The readout as the player has corrected it. A field whose text is empty or impossible is left without a value. */
export const applyEntries = (
  merged: MergedReadout,
  entries: Entries,
): { readout: MergedReadout, errors: FieldErrors } => {
  const errors: FieldErrors = {}
  let readout = merged
  for (const [field, entry] of listOf(entries)) {
    const applied = withEntry(readout, field, entry)
    readout = applied.readout
    errors[field] = applied.error && errorText(applied.error, t)
  }
  return { readout: entries.piValue && !entries.piClass ? withClassOfPi(readout) : readout, errors }
}
