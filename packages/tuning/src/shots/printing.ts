import {
  DEFAULT_FIGURE_UNITS,
  type FieldKey,
  FIGURE_UNIT_SIZES,
  type FigureUnit,
  isConvertedFigure,
  isSliderKey,
  type NumberField,
  type Readout,
  scaleOf,
  SLIDERS,
  type Unit,
} from '@ctc/contract'
import type { ReviewRow } from './types'
import { factsOn, knobMoved, sheetsDiffer } from './sheets'

export type PrintedValue = Pick<ReviewRow, 'field' | 'text' | 'unit'>

/** A value in the digits that the game prints. */
export const textOf = (field: FieldKey, value: string | number, unit: ReviewRow['unit']): string => {
  if (typeof value === 'string') {
    return value
  }
  if (isConvertedFigure(field)) {
    return (value / FIGURE_UNIT_SIZES[unit as FigureUnit]).toFixed(0)
  }
  const hasScale = isSliderKey(field) && (unit ?? SLIDERS[field].scale)
  const usual = hasScale ? value.toFixed(scaleOf(field, unit as Unit).decimals) : ''
  // Some screens print more decimals, and confirming such a value must not round it.
  return usual && Number(usual) === value ? usual : String(value)
}

/** The unit or symbol that follows a value's digits. */
export const suffixOf = ({ field, unit }: PrintedValue): string | undefined => {
  if (field === 'frontWeightPct') {
    return '%'
  }
  return unit ?? (isSliderKey(field) ? SLIDERS[field].symbol : undefined)
}

/** A value as the game prints it, such as "412 hp" or "-1.5°". */
export const printedValue = (value: PrintedValue): string => {
  const suffix = suffixOf(value) ?? ''
  return `${value.text}${/^\w/.test(suffix) ? ' ' : ''}${suffix}`
}

/** The first field in which two shots of a page differ, as each of them prints it. A padlock has no text. */
export const differencesOf = (a: Readout, b: Readout): PrintedValue[] => {
  const facts = factsOn(a.pageType)
  const field = facts.find((each) => sheetsDiffer(a, b, [each]) || knobMoved(a, b, each)) ?? facts[0]
  return [a, b].map(({ fields }) => {
    const unit = isConvertedFigure(field)
      ? fields[field]?.printed?.unit ?? DEFAULT_FIGURE_UNITS.metric[field]
      : (fields[field] as NumberField | undefined)?.unit
    return { field, unit, text: fields[field] ? textOf(field, fields[field].value, unit) : '' }
  })
}
