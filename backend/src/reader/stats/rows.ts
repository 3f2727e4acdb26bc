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

export type PanelRow = typeof PANEL_ROWS[Mode][number]

/** This many rows are always there, and in this order. Only the upgrade shop has PWR, before or after Displacement. */
export const FIXED_ROWS = 4
/** Neither mode has fewer, whether or not the fifth was read. */
export const FEWEST_ROWS = 5

/** A row's place in a mode from 0, or -1 if it is the other mode's. */
export const placeOf = (mode: Mode, row: PanelRow): number => PANEL_ROWS[mode].findIndex((listed) => listed === row)

/** These also stand on every tuning page. */
export const TUNING_WORDS: PanelRow[] = ['speed', 'acceleration', 'braking', 'front']
/** A panel has at least one of these, which neither those pages nor the telemetry overlay have. */
export const TELLING_ROWS: PanelRow[] = ['weight', 'displacement', 'handling', 'launch', 'offroad']

const MIN_LIKENESS = 0.6

/** The size of each unit in kW, N·m, kg or per cent. */
export const UNIT_SIZES = {
  hp: KW_PER_HP, kW: 1, PS: KW_PER_PS, ft·lb: 1.3558, N·m: 1, kgf·m: 9.8067, kg: 1, lb: KG_PER_LB, '%': 1,
}
type PanelUnit = keyof typeof UNIT_SIZES

/** Each row's units as OCR spells them. */
const SPELLINGS = {
  power: { hp: /^b?hp$/, kW: /^kw$/, PS: /^(p[s5]|cv|ch)$/ },
  torque: { ft·lb: /^(f.{1,3}b|[l1i]?b.?ft)s?$/, N·m: /^n.?m$/, kgf·m: /^kgf?.?m$/ },
  weight: { kg: /^k[g9]$/, lb: /^[l1i|!]?[bh]s?$/ },
  front: { '%': /^%$/ },
} satisfies Partial<Record<PanelRow, Partial<Record<PanelUnit, RegExp>>>>

export type MeasuredRow = keyof typeof SPELLINGS
const MEASURED_ROWS = Object.keys(SPELLINGS) as MeasuredRow[]

/** A row's number and unit, as printed. */
export interface Amount {
  value: number
  unit: PanelUnit
}

/**
 * A whole number, with or without a mark between its thousands, and then a unit. The "l" of "lb" often reads as a 1,
 * which the unit takes before the number can, unless the mark shows that the number is a digit short.
 */
const AMOUNT = /^[^\da-z]?([1-9]\d?[.,']\d{3}|[1-9]\d{0,4}?(?=1bs?$)|[1-9]\d{0,4})[.,]?(.+?)[^\da-z%]?$/

const unitOf = (row: MeasuredRow, text = ''): PanelUnit | undefined =>
  Object.entries(SPELLINGS[row]).find(([, spelling]) => spelling.test(text))?.[0] as PanelUnit | undefined

/** The amount that a row's text prints. The text is in lower case and has no spaces. */
export const parseAmount = (row: MeasuredRow, text: string): Amount | undefined => {
  const [, digits, rest] = AMOUNT.exec(text.replace(/(?<=\d[.,]?)o+/g, (zeros) => '0'.repeat(zeros.length))) ?? []
  const unit = unitOf(row, rest)
  return unit && { value: Number(digits.replace(/\D/g, '')), unit }
}

/** The unit that follows a row's number. A share can have no other, however its sign came out. */
export const parseUnit = (row: MeasuredRow, text: string): PanelUnit | undefined =>
  row === 'front' ? '%' : parseAmount(row, text)?.unit

/** The PWR row's power to weight, in kW per kg. */
export const parsePwr = (text: string): number | undefined => {
  const [, ratio, over, under] = /^(\d[.,]\d{2,3})(.+)\/(.+)$/.exec(text) ?? []
  const [power, weight] = [unitOf('power', over), unitOf('weight', under)]
  return power && weight && Number(ratio.replace(',', '.')) * UNIT_SIZES[power] / UNIT_SIZES[weight]
}

/** Where a label ends and its value starts, when the two were detected as one. */
export const VALUE_AFTER_LABEL = /(?<=^.{3,}?)\d[\d.,%].*/

/** The row that a text is the label of or, by its unit, the value of. Units are the same in many languages. */
export const rowOf = (text: string): { row: PanelRow, isLabel: boolean } | undefined => {
  const label = text.replace(VALUE_AFTER_LABEL, '')
  const alike = [...PANEL_ROWS.specs, ...PANEL_ROWS.ratings].filter((row) => likeness(label, row) >= MIN_LIKENESS)
  const labelled = maxBy(alike, (row) => likeness(label, row))
  const value = [...text].map(foldWords).join('')
  const row = labelled ?? (parsePwr(value) ? 'pwr' : MEASURED_ROWS.find((measured) => parseAmount(measured, value)))
  return row && { row, isLabel: row === labelled }
}
