import { type Cause, type Fields, isTrusted, type Readout, slidersOn } from '@ctc/contract'
import { findKey, isEqual, mapValues } from 'es-toolkit'
import { aspectOf, type Box, centreX, enclose, grow, heightOf } from '@/reader/image/box'
import { CHANNELS, greyOf } from '@/reader/image/raster'
import { evenSample, median, quantile, quantiles } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { hasFixedRows } from '@/reader/tuning/wording'

/**
 * Beyond `severe`, a fault explains a refusal. Beyond `mild` it explains only a doubt, as most such photos are read.
 * The share of the frame and the sizes of a line are the least that they may be, and the rest are the most.
 */
const LIMITS = {
  severe: {
    fill: 0.33, linePx: 13, sparseLinePx: 17,
    obliquityDeg: 45, burn: 1, softness: 4.6, edgeSpread: 0.22, bands: 0.4,
  },
  mild: {
    fill: 0.45, linePx: 19, sparseLinePx: 26,
    obliquityDeg: 24, burn: 0.9, softness: 3.8, edgeSpread: 0.17, bands: 0.15,
  },
}
type Limits = typeof LIMITS.severe

/** A line of text is measured at this height for this many heights, and a screen on this many of its lines. */
const LINE_PX = 32
const LENGTH_MEASURED = 3
const LINES_MEASURED = 40
/** It takes this many lines to show that a fault is the photo's. */
const FEWEST_LINES = 3
/** The share of a line's darkest and lightest pixels that may be noise. */
const OUTLIERS = 0.02
const CLIPPED_LEVEL = 250
/** In a burnt-out photo, dark print on a clipped ground keeps less contrast, and pale print clips more of its box. */
const BURNT = { contrast: 120, clippedShare: 0.05 }
/** No lens is as sharp as this, so it is a screenshot, whose white is meant to be full. */
const SCREENSHOT_SOFTNESS = 2.5
/** A screen whose text spans this share of the photo can come no closer, however few pixels it has. */
const FULL_FRAME = 0.75
/** A value is smudged if it is there at all, and this many times as soft as the rest of the print. */
const SMUDGE = { contrast: 30, softer: 1.4 }
/** In lines. A value or a page this near the photo's edge may go on beyond it. A panel's card lies further off. */
const CUT_MARGIN = { value: 0.5, page: 2.5, card: 8 }

/** The state of a whole photo. */
interface Faults {
  severe?: Cause
  mild?: Cause
  leastSoftness: number
}

/** How one line of text came out. */
interface Print {
  isDarkOnLight: boolean
  contrast: number
  clippedShare: number
  /** The pixels that its steepest edges take to climb, in the worse of the two directions. */
  softness: number
  /** The same in the better one. The edge of a cover is sharp in one direction, and a smudge in neither. */
  leastSoftness: number
}

const measurePrint = (screen: Screen, box: Box): Print => {
  const patch = screen.patch(box, LINE_PX * aspectOf(box), LINE_PX)
  const grey = greyOf(patch)
  const [darkest, ground, lightest] = quantiles(grey, [OUTLIERS, 0.5, 1 - OUTLIERS])
  const steepest = (stride: number) =>
    quantile(grey.subarray(2 * stride).map((level, at) => Math.abs(level - grey[at]) / 2), 1 - OUTLIERS)
  const climbs = [1, patch.width].map((stride) => (lightest - darkest) / steepest(stride))
  const isClipped = (at: number) => Math.max(patch.data[at], patch.data[at + 1], patch.data[at + 2]) >= CLIPPED_LEVEL
  return {
    isDarkOnLight: ground - darkest > lightest - ground,
    contrast: lightest - darkest,
    clippedShare: grey.filter((_, at) => isClipped(at * CHANNELS)).length / grey.length,
    softness: Math.max(...climbs),
    leastSoftness: Math.min(...climbs),
  }
}

/** How burnt out some lines are, where 1 is too much. Blur alone fades dark print, so both signs must agree. */
const burnOf = (prints: Print[]): number => {
  const dark = prints.filter(({ isDarkOnLight, clippedShare }) => isDarkOnLight && clippedShare > 0.5)
  const pale = prints.filter(({ isDarkOnLight }) => !isDarkOnLight)
  const signs = [
    dark.length >= FEWEST_LINES && BURNT.contrast / quantile(dark.map(({ contrast }) => contrast), 0.75),
    pale.length >= FEWEST_LINES && median(pale.map(({ clippedShare }) => clippedShare)) / BURNT.clippedShare,
  ].filter((sign) => sign !== false)
  const isPhoto = median(prints.map(({ softness }) => softness)) > SCREENSHOT_SOFTNESS
  return signs.length > (isPhoto ? 0 : 1) ? Math.min(...signs) : 0
}

/** What is wrong with the whole photo, and how soft its print is. A far screen is soft too, so blur comes last. */
const faultsOf = (screen: Screen): Faults => {
  const { boxes, view: { fill, obliquityDeg, edgeSpread } } = screen
  const lines = evenSample(boxes, LINES_MEASURED)
  const prints = lines.map((box) =>
    measurePrint(screen, { ...box, right: Math.min(box.right, box.left + LENGTH_MEASURED * heightOf(box)) }))
  const [burn, softness] = [burnOf(prints), median(prints.map((print) => print.softness))]
  const linePx = lines.length < FEWEST_LINES ? NaN : median(lines.map(heightOf))
  const [left, top, right, bottom] = screen.placeInPhoto(enclose(boxes))
  const fillsFrame = Math.max(right - left, bottom - top) > FULL_FRAME
  // Small print is enlarged to be measured, which softens it. A blurred backdrop has soft edges, too.
  const isSharp = softness * Math.min(1, linePx / LINE_PX) < SCREENSHOT_SOFTNESS
  // Large print in a small part of the frame is a sparse screen, and not a far one.
  const isSmall = (limits: Limits) => fill > 0 && fill < limits.fill
    ? (lines.length ? !(linePx > limits.sparseLinePx) : edgeSpread < limits.edgeSpread)
    : linePx < limits.linePx && edgeSpread < limits.edgeSpread
  const faultBy = (limits: Limits) => findKey({
    tooOblique: obliquityDeg > limits.obliquityDeg,
    banded: screen.bandDepth > limits.bands,
    tooFar: !fillsFrame && isSmall(limits),
    tooBright: burn > limits.burn,
    blurred: !isSharp && (edgeSpread > limits.edgeSpread || softness > limits.softness),
  }, Boolean)
  const leastSoftness = median(prints.map((print) => print.leastSoftness))
  return { severe: faultBy(LIMITS.severe), mild: faultBy(LIMITS.mild), leastSoftness }
}

const lineHeightOf = ({ boxes }: Screen) => median(boxes.map(heightOf))

/** What is wrong with a photo in which no page was found, if its pixels show anything. */
export const causeOfRefusal = (screen: Screen): Cause | undefined => faultsOf(screen).severe

/** Whether the photo's edge runs through the screen's text. */
export const isTextCut = (screen: Screen): boolean =>
  screen.boxes.filter((box) => !screen.shows(grow(box, heightOf(box) / 8))).length >= FEWEST_LINES

const hasOpenEnd = ({ pageType, gearList }: Readout) =>
  pageType !== 'stats' && !hasFixedRows(pageType) && !gearList?.endSeen

/** Whether rows that a page must have, or that were found on it, have neither a value nor a padlock. */
export const lacksRows = (screen: Screen, { pageType, fields, locked }: Readout): boolean => {
  const expected = pageType !== 'stats' && hasFixedRows(pageType) ? slidersOn(pageType) : []
  return screen.findings.some(({ kind }) => kind === 'unread')
    || expected.some((key) => !fields[key] && !locked.includes(key))
}

/** Why one number is doubtful. A smudge can blur one value of a sharp photo. */
const causeAt = (screen: Screen, box: Box, photo: Faults): Cause | undefined => {
  if (!screen.shows(grow(box, CUT_MARGIN.value * lineHeightOf(screen)))) {
    return 'cutOff'
  }
  // A unit after the digits may be sharp.
  const digits = { ...grow(box, 0, -heightOf(box) / 8), right: centreX(box) }
  const { contrast, leastSoftness } = measurePrint(screen, digits)
  const isSmudged = contrast > SMUDGE.contrast && leastSoftness > SMUDGE.softer * photo.leastSoftness
  return photo.severe ?? photo.mild ?? (isSmudged ? 'blurred' : undefined)
}

/** The readout with the cause of each doubt, and of whatever is missing, where the pixels show one. */
export const withCauses = (screen: Screen, readout: Readout): Readout => {
  const { findings, boxes } = screen
  const lacksName = readout.pageType === 'stats' && !readout.fields.name
  const isShort = lacksName || lacksRows(screen, readout)
  const parts = findings.filter(({ kind }) => kind !== 'value').map(({ box }) => box)
  const [page, line] = [enclose(parts.length ? parts : boxes), lineHeightOf(screen)]
  // A page is found by its labels, so nothing is missing on its left.
  const whole = grow(page, CUT_MARGIN[lacksName ? 'card' : 'page'] * line, CUT_MARGIN.page * line)
  const isCut = (isShort || hasOpenEnd(readout)) && !screen.shows({ ...whole, left: page.left })
  if (!isShort && !isCut && Object.values(readout.fields).every(isTrusted)) {
    const isBurnt = hasOpenEnd(readout) && faultsOf(screen).severe === 'tooBright'
    return isBurnt ? { ...readout, cause: 'tooBright' } : readout
  }

  const faults = faultsOf(screen)
  const fault = faults.severe ?? faults.mild
  // Print that has swollen or smeared breaks its own ground.
  const spoiler = faults.severe ?? (screen.isShaken ? fault : undefined)
  const unlessSpoiled = (found?: Cause) => found === 'covered' ? spoiler ?? found : found
  const fields = mapValues(readout.fields, (field) => {
    if (!field || isTrusted(field)) {
      return field
    }
    const finding = findings.find(({ box }) => isEqual(screen.placeInPhoto(box), field.box))
    const cause = unlessSpoiled(field.cause)
      ?? (finding && typeof field.value === 'number' ? causeAt(screen, finding.box, faults) : fault)
    return cause ? { ...field, cause } : field
  }) as Fields
  // A row's value is at one of its ends.
  const unread = findings
    .filter(({ kind, box }) => kind === 'unread' && aspectOf(box) > 2)
    .flatMap(({ box }) => [
      { ...box, right: box.left + 2 * heightOf(box) },
      { ...box, left: box.right - 2 * heightOf(box) },
    ])
  const causes = [
    ...Object.values(fields).map(({ cause }) => cause),
    ...unread.map((box) => causeAt(screen, box, faults)),
  ]
  const cause = isCut && readout.cause !== 'language'
    ? 'cutOff'
    : unlessSpoiled(readout.cause) ?? causes.find((one) => one === 'covered') ?? causes.find(Boolean) ?? fault
  return { ...readout, fields, ...(cause && { cause }) }
}
