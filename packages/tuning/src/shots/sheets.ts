import {
  type FieldKey,
  type Fields,
  GEAR_KEYS,
  isTrusted,
  type Readout,
  SLIDER_KEYS,
  type SliderKey,
} from '@ctc/contract'
import { highestGear } from '../sliders'

/** What one shot, or several laid together, show. */
type Sheet = Pick<Readout, 'fields' | 'locked'>

/** Fields that a graph or a panel gives for the gears in the same shot. */
export const GEARING_SPEEDS: FieldKey[] = ['topSpeed', 'topGearSpeed']

/** The sliders that a shot shows, open or locked. */
export const slidersShown = ({ fields, locked }: Sheet): SliderKey[] =>
  SLIDER_KEYS.filter((field) => fields[field] || locked.includes(field))

const keysOf = (fields: Fields) => Object.keys(fields) as FieldKey[]

const without = (fields: Fields, dropped: FieldKey[]): Fields =>
  Object.fromEntries(keysOf(fields).filter((key) => !dropped.includes(key)).map((key) => [key, fields[key]]))

/** The newer reading wins, unless it is doubtful and the older is surer. */
export const overlay = (older: Fields, newer: Fields): Fields => {
  const outranked = keysOf(newer).filter(
    (key) => !isTrusted(newer[key]) && (older[key]?.confidence ?? 0) > (newer[key]?.confidence ?? 0),
  )
  return { ...older, ...without(newer, outranked) }
}

const ratiosDiffer = (older: Sheet, newer: Sheet, fields: SliderKey[]) => fields.some((field) => {
  const [before, after] = [older.fields[field], newer.fields[field]]
  return isTrusted(before) && isTrusted(after) && before?.value !== after?.value
})

/**
 * The gears that a newer shot shows to be gone. `unscrolledGears` is how many the last shot from the top of the list
 * had.
 */
const goneGears = (merged: Sheet, shot: Sheet, unscrolledGears: number): SliderKey[] => {
  const shown = slidersShown(shot)
  const isAnotherGearbox
    = shown.includes('gear1') && (highestGear(shown) < unscrolledGears || ratiosDiffer(merged, shot, GEAR_KEYS))
  return isAnotherGearbox ? GEAR_KEYS.slice(highestGear(shown)) : []
}

/** Lays shots over one another, oldest first. */
export const mergeSheets = (shots: Sheet[]): Sheet => {
  let merged: Sheet = { fields: {}, locked: [] }
  let unscrolledGears = 0
  for (const shot of shots) {
    const gone = goneGears(merged, shot, unscrolledGears)
    const staleSpeeds
      = gone.some((gear) => merged.fields[gear]) || ratiosDiffer(merged, shot, ['finalDrive', ...GEAR_KEYS])
        ? GEARING_SPEEDS
        : []
    const stillLocked = merged.locked.filter((field) => !shot.fields[field] && !gone.includes(field))
    merged = {
      fields: overlay(without(merged.fields, [...gone, ...staleSpeeds, ...shot.locked]), shot.fields),
      locked: SLIDER_KEYS.filter((field) => stillLocked.includes(field) || shot.locked.includes(field)),
    }
    unscrolledGears = slidersShown(shot).includes('gear1') ? highestGear(slidersShown(shot)) : unscrolledGears
  }
  return merged
}
