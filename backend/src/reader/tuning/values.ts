import {
  type Fields,
  GEAR_KEYS,
  type NumberField,
  scaleOf,
  SLIDERS,
  TRUSTED_CONFIDENCE,
  type Unit,
} from '@ctc/contract'
import { groupBy, maxBy, range, sumBy } from 'es-toolkit'
import { type Box, centreX, grow, heightOf } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { DOUBTFUL_CONFIDENCE, readValue, SUPPORT } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { findMarks, opensWithDash } from '@/reader/tuning/marks'
import { decodeUnit, decodeValue, type Format, formatOf, supportFrom, unitsFor } from '@/reader/tuning/printed'
import { lengthOf } from '@/reader/tuning/profile'
import { sampleLine, type SliderRow } from '@/reader/tuning/sliderRows'
import { px } from '@/reader/tuning/strip'
import { fitLabels } from '@/reader/tuning/textLine'

/** The usual error in a knob's place, as a share of the track. A value three times as far off is contradicted. */
const KNOB_ERROR = 0.015
/** In text heights. */
const MAX_UNIT_LENGTH = 4.5
/** A heading holds two end words and the unit. */
const MAX_HEADING_MARKS = 3
const MAX_DECIMALS = 3

/** A slider, and a first reading of the place where its value is printed. */
export interface PrintedRow extends SliderRow {
  first: Reading
}

/** How one row may print: in each unit that is still possible, or without one. */
type Formats = (Format & { unit?: Unit })[]

/** The formats of a slider whose unit is this one, or is unknown. */
export const formatsOf = ({ row: { key } }: SliderRow, unit?: Unit): Formats => {
  const units = unit ? [unit] : unitsFor(key)
  return units.length ? units.map((each) => ({ ...formatOf(key, each), unit: each })) : [formatOf(key)]
}

/** The short words on a heading's bar, starting with the one above the values. */
const wordsBeside = (screen: Screen, { row: { heading }, grid, first }: PrintedRow): Box[] => {
  if (!heading) {
    return []
  }
  const { strip, labelEnd, labelInk } = sampleLine(screen, fitLabels(screen, [heading.box])[0], grid)
  const distanceOf = (box: Box) => Math.abs(centreX(box) - centreX(first.box))
  return findMarks(strip, { start: labelEnd, end: strip.width }, labelInk)
    .filter((mark) => lengthOf(mark) <= px(MAX_UNIT_LENGTH))
    .map((mark) => strip.toBox(mark.start, mark.end))
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .slice(0, MAX_HEADING_MARKS)
}

/**
 * A section's unit, which may follow its values, follow its heading or stand alone on the heading's bar. A slider's
 * units look nothing alike, so one clear reading is enough.
 */
const readUnit = async (screen: Screen, rows: PrintedRow[]): Promise<Decoded<Unit> | undefined> => {
  const { row: { key, heading }, grid } = rows[0]
  const decode = (reading: Reading) => decodeUnit(reading, unitsFor(key))
  const found = [...rows.map(({ first }) => first), ...heading ? [heading] : []].flatMap(decode)
  const best = () => maxBy(found, ({ probability }) => probability)
  const isSure = () => (best()?.probability ?? 0) >= TRUSTED_CONFIDENCE
  const afterValues = rows.map(({ first: { box } }) => ({
    ...box,
    right: box.right + MAX_UNIT_LENGTH * grid.textHeight,
  }))
  const places = isSure()
    ? []
    : [...wordsBeside(screen, rows[0]), ...rows.map(({ first }) => first.box), ...afterValues]
  for (const look of ['plain', 'second', 'wide'] as const) {
    for (const box of places) {
      found.push(...isSure() ? [] : decode((await screen.read([box], look))[0]))
    }
  }
  const unit = best()
  const rival = Math.max(0, ...found.map(({ value, probability }) => value === unit?.value ? 0 : probability))
  return unit && unit.probability > 1 - TRUSTED_CONFIDENCE
    ? { ...unit, probability: unit.probability * (1 - rival) }
    : undefined
}

/** What a row's knob and the shape of its sign say of a value. From 1 up the knob tells the sign as well. */
const supportFromRow = ({ row, position, strip, first }: PrintedRow, format: Formats[number], value: number) => {
  const ends = scaleOf(row.key, format.unit).range
  const hasDash = () => opensWithDash(strip, strip.toColumn(first.box.left))
  if (!isWithin(value, format.range)) {
    return 0
  }
  if (
    ends
    && ends.min < 0
    && value !== 0
    && (Math.abs(value) < 1 || position === undefined)
    && hasDash() !== (value < 0)
  ) {
    return SUPPORT.contradicted
  }
  if (!ends || position === undefined) {
    return SUPPORT.neutral
  }
  const errors = ((value - ends.min) / (ends.max - ends.min) - position) / KNOB_ERROR
  return SUPPORT.contradicted + SUPPORT.borneOut * Math.exp(-(errors ** 2) / 2)
}

const supportIn = (row: PrintedRow, format: Formats[number], value: number) =>
  supportFromRow(row, format, value) * supportFrom(format, value)

const supportOf = (row: PrintedRow, formats: Formats, value: number) =>
  Math.max(...formats.map((format) => supportIn(row, format, value)))

/** The formats with the decimals that these rows print. It takes more than one row to overrule the expected ones. */
const withPrintedDecimals = (rows: PrintedRow[], unit?: Unit): ((row: PrintedRow) => Formats) => {
  const expected = formatsOf(rows[0], unit)[0].decimals
  const formatsWith = (decimals: number) => (row: PrintedRow) =>
    formatsOf(row, unit).map((format) =>
      decimals === expected ? format : { ...format, decimals, step: 10 ** -decimals },
    )
  const fitOf = (decimals: number) =>
    Number(decimals === expected)
    + sumBy(rows, (row) => {
      const formats = formatsWith(decimals)(row)
      const best = decodeValue(row.first, formats).at(0)
      return best ? best.probability * Math.min(1, supportOf(row, formats, best.value)) : 0
    })
  return formatsWith(fitOf(expected) >= rows.length ? expected : (maxBy(range(MAX_DECIMALS + 1), fitOf) ?? expected))
}

const readField = async (
  screen: Screen,
  row: PrintedRow,
  formats: Formats,
  unit?: Decoded<Unit>,
): Promise<NumberField | undefined> => {
  const { box } = row.first
  const best = await readValue(screen, box, {
    decode: (reading) => decodeValue(reading, formats),
    support: (value) => supportOf(row, formats, value),
  })
  if (!best) {
    return undefined
  }
  const { value, probability } = best
  const possible = formats.filter((format) => isWithin(value, format.range))
  const likeliest = maxBy(possible, (format) => supportIn(row, format, value))?.unit
  // The size of a pressure tells psi from bar, but that of a spring rate or a height tells nothing.
  const isUnitImplied = possible.length === 1 && !!scaleOf(row.row.key, likeliest).range
  const isWhole = screen.shows(grow(box, heightOf(box) / 4, 0))
  return {
    value,
    confidence: Math.min(
      probability,
      isUnitImplied ? 1 : unit?.probability ?? DOUBTFUL_CONFIDENCE,
      isWhole ? 1 : DOUBTFUL_CONFIDENCE,
    ),
    unit: likeliest,
    position: row.position,
    box: screen.placeInPhoto(box),
  }
}

/** Each gear is taller than the one before. Where one is not, either may be misread. */
export const doubtRisingGears = (fields: Fields): Fields => {
  const checked = { ...fields }
  GEAR_KEYS.slice(1).forEach((key, index) => {
    const [lower, higher] = [checked[GEAR_KEYS[index]], checked[key]]
    if (lower && higher && higher.value > lower.value) {
      checked[GEAR_KEYS[index]] = { ...lower, confidence: Math.min(lower.confidence, DOUBTFUL_CONFIDENCE) }
      checked[key] = { ...higher, confidence: Math.min(higher.confidence, DOUBTFUL_CONFIDENCE) }
    }
  })
  return checked
}

/** Reads each row's value against its unit, its knob, its sign and its neighbours. An illegible one is left out. */
export const readValues = async (screen: Screen, rows: PrintedRow[]): Promise<Fields> => {
  const fields: Fields = {}
  const alike = Object.values(groupBy(rows, ({ row }) => SLIDERS[row.key].quantity ?? 'none'))
  const read = await Promise.all(alike.map(async (group) => {
    const unit = SLIDERS[group[0].row.key].quantity && await readUnit(screen, group)
    const formatsFor = withPrintedDecimals(group, unit?.value)
    return Promise.all(group.map(async (row) => ({
      key: row.row.key,
      field: await readField(screen, row, formatsFor(row), unit),
    })))
  }))
  for (const { key, field } of read.flat()) {
    Object.assign(fields, field && { [key]: field })
  }
  return doubtRisingGears(fields)
}
