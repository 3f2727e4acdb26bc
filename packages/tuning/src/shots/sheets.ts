import {
  convertUnit,
  DOUBTED_CONFIDENCE,
  type FieldKey,
  type Fields,
  GEAR_KEYS,
  isConvertedFigure,
  isSliderKey,
  isTrusted,
  type NumberField,
  type PageType,
  type Readout,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  slidersOn,
} from '@ctc/contract'
import { pick } from 'es-toolkit'
import { ROUNDING } from '../model/build'
import { highestGear } from '../model/sliders'

/** What one shot of a page, or several laid together, show of the car. */
export type Sheet = Pick<Readout, 'fields' | 'locked'>
export type Reading = NonNullable<Fields[FieldKey]>

/** The figures that only the stats panel's Specs view shows. */
export const SPECS = ['powerKw', 'weightKg', 'frontWeightPct'] as const

/** What the game's panel or graph works out from the sliders of the moment, by the page that it is read on. */
export const PANEL_FIGURES: Partial<Record<PageType, FieldKey[]>> = {
  gearing: ['topSpeed', 'topGearSpeed', 'graphEndSpeed'],
  antiroll: ['mechBalance'],
}

/** Panel figures that the sliders of another page move as well. */
export const ALSO_MOVES: Partial<Record<PageType, FieldKey[]>> = { aero: ['topSpeed'], springs: ['mechBalance'] }

/** As shares of the track: a knob that has shifted less has not moved, and one that has shifted more surely has. */
const STILL_KNOB = 0.01
const MOVED_KNOB = 0.05

/** The fields of a page that are facts about the car. */
export const factsOn = (page: PageType): FieldKey[] =>
  page === 'stats' ? [...SPECS, 'drivetrain', 'piValue', 'piClass', 'tires'] : slidersOn(page)

const isLocked = ({ locked }: Sheet, field: FieldKey) => isSliderKey(field) && locked.includes(field)

/** The sliders that a shot shows, open or locked. */
export const slidersShown = (sheet: Sheet): SliderKey[] =>
  SLIDER_KEYS.filter((field) => sheet.fields[field] || isLocked(sheet, field))

/** Whether two readings of a field are different values, whatever their units. */
export const readingsDiffer = (field: FieldKey, a: Reading, b: Reading): boolean => {
  const [first, second] = [a, b] as NumberField[]
  if (isSliderKey(field) && first.unit && second.unit && first.unit !== second.unit) {
    const steps
      = scaleOf(field, first.unit).step + convertUnit(scaleOf(field, second.unit).step, second.unit, first.unit)
    return Math.abs(first.value - convertUnit(second.value, second.unit, first.unit)) > steps / 2
  }
  return isConvertedFigure(field) ? Math.abs(first.value - second.value) > ROUNDING[field] : a.value !== b.value
}

/** Whether two sheets surely differ in any of these fields. */
export const sheetsDiffer = (a: Sheet, b: Sheet, fields: FieldKey[]): boolean => fields.some((field) => {
  const [first, second] = [a.fields[field], b.fields[field]]
  return first && second
    ? isTrusted(first) && isTrusted(second) && readingsDiffer(field, first, second)
    : Boolean((first && isLocked(b, field)) ?? (second && isLocked(a, field)))
})

/** How far a knob has moved between two readings. NaN if either lacks it. */
const knobShift = (a?: Reading, b?: Reading): number =>
  Math.abs(((a as NumberField | undefined)?.position ?? NaN) - ((b as NumberField | undefined)?.position ?? NaN))

/** Whether a slider has plainly moved between two shots, which its knob shows even where its digits are blurred. */
export const knobMoved = (a: Sheet, b: Sheet, field: FieldKey): boolean =>
  knobShift(a.fields[field], b.fields[field]) > MOVED_KNOB

/** The Gearing rows that have scrolled off the top of a shot. */
const rowsScrolledAway = (shot: Sheet): SliderKey[] => {
  const rows = slidersOn('gearing')
  const first = rows.findIndex((field) => shot.fields[field] ?? isLocked(shot, field))
  return first > rows.indexOf('gear1') ? rows.slice(0, first) : []
}

/** How many gears a shot shows the car to have. Unless the list's end or the graph bears it out, there may be more. */
export const gearCountIn = (shot: Readout): NumberField | undefined => {
  const { endSeen, graphLines = 0 } = shot.gearList ?? {}
  const rows = highestGear([...slidersShown(shot), ...shot.unread ?? []])
  const isSure = rows === GEAR_KEYS.length || rows === graphLines || (endSeen && rows > graphLines)
  return rows > 0 ? { value: Math.max(rows, graphLines), confidence: isSure ? 1 : DOUBTED_CONFIDENCE } : undefined
}

/** What one shot says of a field. */
export const readingIn = (shot: Readout, field: FieldKey): Reading | undefined =>
  field === 'gearCount' ? gearCountIn(shot) : shot.fields[field]

const doubted = <T extends Reading>(reading: T): T =>
  ({ ...reading, confidence: Math.min(reading.confidence, DOUBTED_CONFIDENCE) })

/** A shot of part of the list leaves the count as it was, unless its gears are another gearbox's. */
const gearCountAfter = (older: Sheet, shot: Readout): NumberField | undefined => {
  const [before, after] = [older.fields.gearCount, gearCountIn(shot)]
  if (!before || isTrusted(after) || (after && after.value > before.value)) {
    return after
  }
  return sheetsDiffer(older, shot, GEAR_KEYS) ? doubted(before) : before
}

/** The newer reading wins, unless it is doubtful and the older is surer. */
export const overlay = (older: Fields, newer: Fields): Fields => ({
  ...older,
  ...pick(newer, (Object.keys(newer) as FieldKey[]).filter(
    (key) => newer[key] && (isTrusted(newer[key]) || newer[key].confidence >= (older[key]?.confidence ?? 0)),
  )),
})

/** One page, as its shots so far show it. */
interface PageSheet extends Sheet {
  /** How many gears fitted in the last shot from the top of the list. */
  gearsInView: number
}

/** What becomes of an older shot's row that a newer shot of the page lacks. */
const fateOf = (field: FieldKey, older: PageSheet, shot: Readout, hasChanged: boolean): 'keep' | 'doubt' | 'drop' => {
  if (shot.pageType === 'gearing') {
    const gearsChanged = sheetsDiffer(older, shot, GEAR_KEYS)
    const [scrolled, highest] = [rowsScrolledAway(shot), highestGear(slidersShown(shot))]
    if (isSliderKey(field) && scrolled.includes(field)) {
      return gearsChanged ? 'doubt' : 'keep'
    }
    if (highestGear([field]) > highest && highest >= older.gearsInView && highest > 0 && scrolled.length === 0) {
      return gearsChanged ? 'drop' : 'keep'
    }
  }
  if (hasChanged) {
    return 'drop'
  }
  const isOnOtherView = shot.panel === 'ratings' ? SPECS.some((spec) => spec === field) : field === 'tires'
  return isOnOtherView ? 'keep' : 'doubt'
}

/** A newer reading stands even when it is doubtful, since the player may have changed the value in between. */
const newerOf = (field: FieldKey, before: Reading | undefined, after: Reading, hasChanged: boolean): Reading => {
  if (isTrusted(after) || !before || !isTrusted(before)) {
    return after
  }
  if (!readingsDiffer(field, before, after)) {
    return before
  }
  const looksTheSame = !hasChanged && (!isSliderKey(field) || knobShift(before, after) <= STILL_KNOB)
  return looksTheSame ? { ...before, ...pick(after, ['confidence', 'box', 'cause']) } : after
}

const withShot = (older: PageSheet, shot: Readout): PageSheet => {
  const facts = factsOn(shot.pageType)
  const hasChanged = sheetsDiffer(older, shot, facts)
  const gearCount = shot.pageType === 'gearing' ? gearCountAfter(older, shot) : undefined
  const gone: FieldKey[] = isTrusted(gearCount) ? GEAR_KEYS.slice(gearCount?.value) : []
  const fields: Partial<Record<FieldKey, Reading>> = { ...gearCount && { gearCount } }
  const locked = [...shot.locked]
  for (const field of facts.filter((each) => !isLocked(shot, each) && !gone.includes(each))) {
    const [before, after] = [older.fields[field], shot.fields[field]]
    if (after) {
      fields[field] = newerOf(field, before, after, hasChanged)
      continue
    }
    const fate = before || isLocked(older, field) ? fateOf(field, older, shot, hasChanged) : 'drop'
    if (fate !== 'drop' && before) {
      fields[field] = fate === 'keep' ? before : doubted(before)
    } else if (fate !== 'drop') {
      locked.push(field as SliderKey)
    }
  }
  const gearsInView = rowsScrolledAway(shot).length > 0 ? older.gearsInView : highestGear(slidersShown(shot))
  return { fields: fields as Fields, locked, gearsInView }
}

/** Whether any value of the older sheet may be different in the newer. */
const mayHaveMoved = (older: Sheet, newer: Sheet): boolean =>
  slidersShown(older).some((field) => {
    const [before, after] = [older.fields[field], newer.fields[field]]
    return before && after
      ? readingsDiffer(field, before, after) || (isTrusted(before) && !isTrusted(after))
      : before !== after
  })

/** Lays shots of one build over one another, oldest first. What a header says is left to the caller. */
export const mergeSheets = (shots: Readout[]): Sheet => {
  const sheets = new Map<PageType, PageSheet>()
  const panel: Fields = {}
  for (const shot of shots) {
    const older = sheets.get(shot.pageType) ?? { fields: {}, locked: [], gearsInView: 0 }
    const newer = withShot(older, shot)
    const figures = PANEL_FIGURES[shot.pageType] ?? []
    if (mayHaveMoved(older, newer)) {
      [...figures, ...ALSO_MOVES[shot.pageType] ?? []].forEach((figure) => delete panel[figure])
    }
    Object.assign(panel, overlay(panel, pick(shot.fields, figures)))
    sheets.set(shot.pageType, newer)
  }
  const all = Array.from(sheets.values())
  return {
    fields: all.reduce((fields, sheet) => ({ ...fields, ...sheet.fields }), panel),
    locked: SLIDER_KEYS.filter((field) => all.some((sheet) => isLocked(sheet, field))),
  }
}
