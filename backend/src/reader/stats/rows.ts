import { KG_PER_LB, KW_PER_HP, KW_PER_PS } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { foldWords } from '@/reader/ocr/decode'
import { likeness } from '@/reader/ocr/words'

export const MODES = ['specs', 'ratings'] as const
export type Mode = typeof MODES[number]

/** The rows of the panel's two modes, in order. */
export const PANEL_ROWS = {
  specs: ['power', 'torque', 'weight', 'front', 'displacement', 'pwr'],
  ratings: ['speed', 'handling', 'acceleration', 'launch', 'braking', 'offroad'],
} as const

export type Row = typeof PANEL_ROWS[Mode][number]

/** This many rows are always there, and in this order. Only the upgrade shop has PWR, before or after Displacement. */
export const FIXED_ROWS = 4
/** Neither mode has fewer, whether or not the fifth was read. */
export const FEWEST_ROWS = 5

/** A row's place in a mode from 0, or -1 if it is the other mode's. */
export const placeOf = (mode: Mode, row: Row): number => PANEL_ROWS[mode].findIndex((listed) => listed === row)

/** A panel has at least one of these. Its other words also stand on the tuning pages or the telemetry overlay. */
export const TELLING_ROWS: Row[] = ['weight', 'displacement', 'handling', 'launch', 'offroad']

const MIN_LIKENESS = 0.6

/** Each unit as OCR spells it, and its size in kW, N·m, kg or per cent. */
const UNITS = {
  power: [[/^b?hp$/, KW_PER_HP], [/^kw$/, 1], [/^(p[s5]|cv|ch)$/, KW_PER_PS]],
  torque: [[/^(f.{1,3}b|[l1i]?b.?ft)s?$/, 1.3558], [/^n.?m$/, 1], [/^kgf?.?m$/, 9.8067]],
  weight: [[/^k[g9]$/, 1], [/^[l1i|!]?bs?$/, KG_PER_LB]],
  front: [[/^%$/, 1]],
} satisfies Partial<Record<Row, [RegExp, number][]>>

type MeasuredRow = keyof typeof UNITS
const MEASURED_ROWS = Object.keys(UNITS) as MeasuredRow[]

/**
 * A whole number, with or without a mark between its thousands, and then a unit. The "l" of "lb" often reads as a 1,
 * which the unit takes before the number can, unless the mark shows that the number is a digit short.
 */
const AMOUNT = /^[^\da-z]?([1-9]\d?[.,']\d{3}|[1-9]\d{0,4}?(?=1bs?$)|[1-9]\d{0,4})[.,]?(.+?)[^\da-z%]?$/

const sizeOf = (row: MeasuredRow, unit = ''): number | undefined =>
  UNITS[row].find(([spelling]) => spelling.test(unit))?.[1]

/** The quantity that a row's text prints, in kW, N·m, kg or per cent. The text is in lower case and has no spaces. */
export const parseAmount = (row: MeasuredRow, text: string): number | undefined => {
  const [, digits, unit] = AMOUNT.exec(text.replace(/(?<=\d[.,]?)o+/g, (zeros) => '0'.repeat(zeros.length))) ?? []
  const size = sizeOf(row, unit)
  return size && Number(digits.replace(/\D/g, '')) * size
}

/** The PWR row's power to weight, in kW per kg. */
export const parsePwr = (text: string): number | undefined => {
  const [, ratio, powerUnit, weightUnit] = /^(\d[.,]\d{2,3})(.+)\/(.+)$/.exec(text) ?? []
  const [kw, kg] = [sizeOf('power', powerUnit), sizeOf('weight', weightUnit)]
  return kw && kg && Number(ratio.replace(',', '.')) * kw / kg
}

/** Where a label ends and its value starts, when the two were detected as one. */
export const VALUE_AFTER_LABEL = /(?<=^.{3,}?)\d[\d.,%].*/

/** The row that a text is the label of or, by its unit, the value of. Units are the same in many languages. */
export const rowOf = (text: string): { row: Row, isLabel: boolean } | undefined => {
  const label = text.replace(VALUE_AFTER_LABEL, '')
  const alike = [...PANEL_ROWS.specs, ...PANEL_ROWS.ratings].filter((row) => likeness(label, row) >= MIN_LIKENESS)
  const labelled = maxBy(alike, (row) => likeness(label, row))
  const value = [...text].map(foldWords).join('')
  const row = labelled ?? (parsePwr(value) ? 'pwr' : MEASURED_ROWS.find((measured) => parseAmount(measured, value)))
  return row && { row, isLabel: row === labelled }
}
