import {
  DOUBTED_CONFIDENCE,
  type Fields,
  isTrusted,
  type NumberField,
  type Range,
  scaleOf,
  SLIDERS,
  type Unit,
} from '@ctc/contract'
import { groupBy, maxBy, memoize, minBy, range, sum } from 'es-toolkit'
import type { Room } from '@/reader/clearance'
import { ifClear, inDoubt, toField } from '@/reader/field'
import { type Box, centreX, grow, heightOf } from '@/reader/image/box'
import { isWithin, lengthOf } from '@/reader/numbers'
import { type Evidence, guessValue, lookAhead, readValue, SUPPORT } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import { DECIMALS, decodeValue, type Format, supportFrom } from '@/reader/ocr/printed'
import type { Reading } from '@/reader/ocr/reading'
import { readUnit } from '@/reader/ocr/units'
import type { Screen } from '@/reader/screen'
import { formatOf, formatsOf, unitsFor } from '@/reader/tuning/formats'
import { findMarks, opensWithDash, spanOf } from '@/reader/tuning/marks'
import type { Slider } from '@/reader/tuning/sliders'
import { BLUR, isOneGround, px } from '@/reader/tuning/strip'

/** The usual error in a knob's place, as a share of the track. A value some times as far off is contradicted. */
const KNOB_ERROR = 0.015
const MOST_ERRORS = 3
/** What is left of a value's odds when the pixels show the other sign, and there is a plain knob to settle it. */
const SIGN_AMISS = 0.25
/** The expected decimals have one row's vote. More of them, on a row with no neighbour to agree, have this much. */
const LONE_ROW = 0.5
/** A row fits more decimals up to this many times as well when its ° or % is only read as a digit. */
const DISSENT = 3
/** Where the text is illegible, a value less likely than this is no better than none. */
const MIN_PROBABILITY = 0.12
/** In text heights. */
const MAX_UNIT_LENGTH = 4.5
/** A heading holds two end words and the unit. */
const MAX_HEADING_MARKS = 3

/** A slider, and a first reading of the place where its value is printed. */
export interface PrintedRow extends Slider {
  first: Reading
}

/** The short words on a heading's bar, starting with the one above the values. */
const wordsBeside = ({ heading, first }: PrintedRow): Box[] => {
  if (!heading) {
    return []
  }
  const { strip, labelEnd, labelInk } = heading
  const distanceOf = (box: Box) => Math.abs(centreX(box) - centreX(first.box))
  const words = findMarks(strip, { start: labelEnd, end: strip.width }, labelInk)
    .filter((mark) => lengthOf(mark) <= px(MAX_UNIT_LENGTH))
    .map((mark) => strip.toBox(mark.start, mark.end))
    .sort((a, b) => distanceOf(a) - distanceOf(b))
  // Glare can break the unit up, so the whole of the values' column is tried too.
  const column = { ...strip.toBox(0, 0), left: first.box.left, right: first.box.right + heightOf(first.box) / 2 }
  return words.slice(0, MAX_HEADING_MARKS).toSpliced(1, 0, column)
}

/** A section's unit, which may follow its values, follow its heading or stand alone on the heading's bar. */
const readUnitOf = (screen: Screen, rows: PrintedRow[]): Promise<Decoded<Unit> | undefined> => {
  const { key, heading } = rows[0]
  const boxes = rows.map(({ first }) => first.box)
  const isUsual = ({ first }: PrintedRow, format: Format) =>
    decodeValue(first, [format]).slice(0, 1).some(({ value }) => isWithin(value, format.usual ?? format.range))
  return readUnit(screen, unitsFor(key), {
    readings: [...rows.map(({ first }) => first), ...heading ? [heading.label] : []],
    boxes: () => [
      ...wordsBeside(rows[0]),
      ...boxes,
      ...boxes.map((box) => ({ ...box, right: box.right + MAX_UNIT_LENGTH * heightOf(box) })),
    ],
    suits: memoize((unit: Unit) => rows.every((row) => isUsual(row, formatOf(key, unit)))),
  })
}

/** Of the places where a row seems to be set, the nearest to a value's own, and how many usual errors off it is. */
const nearestPlace = ({ position, rivals = [] }: PrintedRow, ends: Range, value: number) => minBy(
  // A sign rests on the likeliest place alone, since the other end would bear out a lost minus.
  (position === undefined ? [] : [position, ...ends.min < 0 ? [] : rivals])
    .map((place) => ({ place, errors: Math.abs((value - ends.min) / (ends.max - ends.min) - place) / KNOB_ERROR })),
  ({ errors }) => errors,
)

/** What a row's format, its knob and the shape of its sign say of a value. */
const supportIn = (row: PrintedRow, format: Format, value: number): number => {
  const ends = scaleOf(row.key, format.unit).range
  const support = isWithin(value, format.range) ? supportFrom(format, value) : 0
  if (!ends) {
    return support
  }
  const isSignAmiss = ends.min < 0 && value !== 0 && opensWithDash(row, row.first.box) !== (value < 0)
  const nearest = nearestPlace(row, ends, value)
  if (!nearest) {
    // Glare that hides a knob can as well erase a minus.
    return isSignAmiss || (ends.min < 0 && value > 0) ? SUPPORT.contradicted : support
  }
  const fromKnob = SUPPORT.contradicted + SUPPORT.borneOut * Math.exp(-(nearest.errors ** 2) / 2)
  const restsOnKnob = isSignAmiss || (value < 0 && !row.first.text.includes('-'))
  const isKnobSure = row.isPlain && !row.hasRivalKnob
  return restsOnKnob && !isKnobSure ? SUPPORT.contradicted : support * fromKnob * (isSignAmiss ? SIGN_AMISS : 1)
}

const supportOf = (row: PrintedRow, formats: Format[], value: number) =>
  Math.max(...formats.map((format) => supportIn(row, format, value)))

/** A row, and what it can print. */
interface FormattedRow extends PrintedRow {
  formats: Format[]
}

/**
 * The rows with the decimals that they print. It takes more than one row to overrule the expected ones, unless it
 * stands alone and plainly prints more: blur loses a point or a digit, and seldom adds both.
 */
const withPrintedDecimals = (rows: PrintedRow[], unit?: Unit): FormattedRow[] => {
  const expected = formatsOf(rows[0].key, unit)[0].decimals
  const formatsWith = (row: PrintedRow, decimals: number) => formatsOf(row.key, unit)
    .map((format) => decimals === expected ? format : { ...format, decimals, step: 10 ** -decimals })
  const fitsOf = memoize((decimals: number) => rows.map((row) => {
    const formats = formatsWith(row, decimals)
    const best = decodeValue(row.first, formats).at(0)
    return best ? best.probability * Math.min(1, supportOf(row, formats, best.value)) : 0
  }))
  const votesFor = (decimals: number) => sum(fitsOf(decimals))
    + (decimals === expected ? 1 : Number(decimals > expected && rows.length === 1) * LONE_ROW)
  const hasPoint = rows.some(({ first }) => /\d[.,:]/.test(first.text))
  const others = hasPoint ? DECIMALS : [0, expected]
  const rivals = fitsOf(expected).every((fit) => fit > DOUBTED_CONFIDENCE) ? [] : others
  const printed = maxBy(rivals, votesFor) ?? expected
  // If an outvoted row prints more all the same, the others may have lost their last digit.
  const isDisputed = rivals.filter((decimals) => decimals > printed).some((decimals) =>
    fitsOf(decimals).some((fit, index) => fit > MIN_PROBABILITY + DISSENT * fitsOf(printed)[index]))
  const mayBeWhole = !hasPoint && printed > 0 && fitsOf(0).every((fit) => fit > DOUBTED_CONFIDENCE)
  const isSettled = !isDisputed && !mayBeWhole
  return rows.map((row) => ({ ...row, formats: formatsWith(row, printed), isSure: row.isSure && isSettled }))
}

/** A value has its side of the track to itself. The recogniser often drops a minus or a °, whose ink is no cover. */
const roomOf = ({ key, strip, track, knob, first: { box, text } }: PrintedRow, value: number): Room => {
  const taken = track && spanOf(track, knob)
  const { left, right } = taken ? strip.toBox(taken.start - BLUR, taken.end + BLUR) : { left: NaN, right: NaN }
  return {
    ...right < box.left + heightOf(box) / 2 && { left: right },
    ...left > box.right - heightOf(box) / 2 && { right: left },
    ...value < 0 && !text.includes('-') && { left: centreX(box) },
    ...SLIDERS[key].symbol === '°' && { right: centreX(box) },
  }
}

/** A number on a notice stands clear too, but on another ground than the label. Glare changes that only by degrees. */
const isOnOwnBar = ({ strip, labelEnd, first }: PrintedRow): boolean => {
  const column = strip.toColumn(first.box.left) - BLUR
  return isOneGround(strip, [column, labelEnd]) || isOneGround(strip, [...range(column, labelEnd, -px(1)), labelEnd])
}

const readField = async (screen: Screen, row: FormattedRow, unit?: Decoded<Unit>): Promise<NumberField | undefined> => {
  const { first: { box }, formats } = row
  const evidence: Evidence<number> = {
    decode: (reading) => decodeValue(reading, formats),
    support: (value) => supportOf(row, formats, value),
  }
  const read = await readValue(screen, box, evidence)
  const isLegible = read && (read.probability >= MIN_PROBABILITY || row.first.confidence >= DOUBTED_CONFIDENCE)
  const guess = read && read.probability >= DOUBTED_CONFIDENCE ? undefined : await guessValue(screen, box, evidence)
  const best = guess ?? (isLegible ? read : undefined)
  if (!best) {
    return undefined
  }
  const { value } = best
  const possible = formats.filter((format) => isWithin(value, format.range))
  const likeliest = maxBy(possible, (format) => supportIn(row, format, value))?.unit
  const ends = scaleOf(row.key, likeliest).range
  // The size of a pressure tells psi from bar, but that of a spring rate or a height tells nothing.
  const isUnitImplied = possible.length === 1 && !!ends
  const isInView = screen.shows(grow(box, heightOf(box) / 4, 0))
  const probability = Math.min(
    best.probability,
    isUnitImplied ? 1 : unit?.probability ?? DOUBTED_CONFIDENCE,
    isInView && row.isSure ? 1 : DOUBTED_CONFIDENCE,
  )
  const printed: NumberField = toField(screen, { value, probability, box })
  const field = isOnOwnBar(row) ? ifClear(screen, printed, row.first, roomOf(row, value)) : inDoubt(printed, 'covered')
  // Where the ends are fixed, a trusted value shows that its knob is one. Elsewhere the row must be beyond doubt.
  const nearest = ends && nearestPlace(row, ends, value)
  const isKnob = nearest ? isTrusted(field) && nearest.errors < MOST_ERRORS : row.isPlain && !field.cause
  return { ...field, unit: likeliest, position: isKnob ? nearest?.place ?? row.position : undefined }
}

/** Reads each row's value against its unit, its knob, its sign and its neighbours. An illegible one is left out. */
export const readValues = async (screen: Screen, rows: PrintedRow[]): Promise<Fields> => {
  const fields: Fields = {}
  // Where the ends differ from car to car, no knob can spare a value its second look.
  lookAhead(screen, rows.filter(({ key }) => !scaleOf(key, unitsFor(key)[0]).range).map(({ first }) => first.box))
  const alike = Object.values(groupBy(rows, ({ key }) => SLIDERS[key].quantity ?? 'none'))
  const read = await Promise.all(alike.map(async (group) => {
    const unit = SLIDERS[group[0].key].quantity && await readUnitOf(screen, group)
    return Promise.all(withPrintedDecimals(group, unit?.value)
      .map(async (row) => ({ key: row.key, field: await readField(screen, row, unit) })))
  }))
  for (const { key, field } of read.flat()) {
    Object.assign(fields, field && { [key]: field })
  }
  return fields
}
