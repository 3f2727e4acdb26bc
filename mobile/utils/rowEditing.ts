import { FIGURE_UNITS, isConvertedFigure, unitsOf } from '@ctc/contract'
import { type FieldEdit, quantityOf, type ReviewRow } from '@ctc/tuning'
import type { OpenDraft } from '@/hooks/useDraft'

export interface RowEditing {
  type: (row: ReviewRow, text: string) => void
  /** Front and rear change together. Digits stay, as the game prints them, but for a power or weight that was read. */
  changeUnit: (row: ReviewRow) => void
}

/** The next of the units that the game can print a field in, going round. */
const nextUnit = ({ field, unit }: ReviewRow): ReviewRow['unit'] => {
  const quantity = quantityOf(field)
  const ofQuantity = quantity ? unitsOf(quantity) : []
  const units: readonly ReviewRow['unit'][] = isConvertedFigure(field) ? FIGURE_UNITS[field] : ofQuantity
  return units[(units.indexOf(unit) + 1) % units.length]
}

/** The ways to correct a capture's fields. */
export const editingOf = ({ review: { toCheck, others }, edits, stamp, change }: OpenDraft): RowEditing => {
  const enter = (rows: ReviewRow[], changed: Partial<FieldEdit>) => change({
    edits: {
      ...edits,
      ...Object.fromEntries(rows.map(({ field, text, state, isTyped, unit }) => [field, {
        text: isTyped || state === 'blank' ? text : undefined,
        unit,
        wasAsked: toCheck.some((row) => row.field === field),
        ...stamp(),
        ...changed,
      }])),
    },
  })

  return {
    type: (row, text) => enter([row], { text }),
    changeUnit: (row) => {
      const quantity = quantityOf(row.field)
      const alike = [...toCheck, ...others].filter(({ field }) => quantityOf(field) === quantity)
      enter(quantity ? alike : [row], { unit: nextUnit(row) })
    },
  }
}
