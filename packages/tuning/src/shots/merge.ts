import { type BySlider, type FieldKey, type Fields, gamesWithPi, GEAR_KEYS, type NumberField, PAGE_TYPES, type Readout, SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import { highestGear, union } from '../sliders'
import type { MergedReadout } from '../types'
import { type Identity, identityOf, isTrusted, mismatchOf } from './identity'

interface KnownCar {
  carId?: string
  piValue?: number
}

type Sheet = Pick<Readout, 'fields' | 'locked'>

/** Fields that a graph or a panel gives for the gears in the same shot. */
const GEARING_SPEEDS: FieldKey[] = ['topSpeed', 'topGearSpeed']

/** The sliders that a shot shows, open or locked. */
export const slidersShown = ({ fields, locked }: Sheet): SliderKey[] => SLIDER_KEYS.filter((field) => fields[field] || locked.includes(field))

const without = (fields: Fields, dropped: FieldKey[]): Fields => Object.fromEntries(Object.entries(fields).filter(([key]) => !dropped.some((each) => each === key)))

const keysOf = (fields: Fields) => Object.keys(fields) as FieldKey[]

/** The newer reading wins, unless it is doubtful and the older is surer. */
const overlay = (older: Fields, newer: Fields): Fields => {
  const outranked = keysOf(newer).filter((key) => !isTrusted(newer[key]) && (older[key]?.confidence ?? 0) > (newer[key]?.confidence ?? 0))
  return { ...older, ...without(newer, outranked) }
}

const ratiosDiffer = (older: Sheet, newer: Sheet, fields: SliderKey[]) =>
  fields.some((field) => isTrusted(older.fields[field]) && isTrusted(newer.fields[field]) && older.fields[field]?.value !== newer.fields[field]?.value)

/** The gears that a newer shot shows to be gone. `unscrolledGears` is how many the last shot from the top of the list had. */
const goneGears = (merged: Sheet, shot: Sheet, unscrolledGears: number): SliderKey[] => {
  const shown = slidersShown(shot)
  const isAnotherGearbox = shown.includes('gear1') && (highestGear(shown) < unscrolledGears || ratiosDiffer(merged, shot, GEAR_KEYS))
  return isAnotherGearbox ? GEAR_KEYS.slice(highestGear(shown)) : []
}

const mergeSheets = (shots: Sheet[]): Sheet => {
  let merged: Sheet = { fields: {}, locked: [] }
  let unscrolledGears = 0
  for (const shot of shots) {
    const gone = goneGears(merged, shot, unscrolledGears)
    const staleSpeeds = gone.some((gear) => merged.fields[gear]) || ratiosDiffer(merged, shot, ['finalDrive', ...GEAR_KEYS]) ? GEARING_SPEEDS : []
    const stillLocked = merged.locked.filter((field) => !shot.fields[field] && !gone.includes(field))
    merged = {
      fields: overlay(without(merged.fields, [...gone, ...staleSpeeds, ...shot.locked]), shot.fields),
      locked: SLIDER_KEYS.filter((field) => stillLocked.includes(field) || shot.locked.includes(field)),
    }
    unscrolledGears = slidersShown(shot).includes('gear1') ? highestGear(slidersShown(shot)) : unscrolledGears
  }
  return merged
}

/** The two games' classes rarely hold the same PI, so a badge mostly tells them apart. */
const withGame = (fields: Fields): Fields => {
  const { piClass, piValue } = fields
  const games = piClass && piValue ? gamesWithPi(piClass.value, piValue.value) : []
  return piClass && piValue && games.length === 1
    ? overlay({ game: { value: games[0], confidence: Math.min(piClass.confidence, piValue.confidence) } }, fields)
    : fields
}

/** Trusted readings of the same build but for the one that won. */
const earlierReadings = (shots: Readout[], fields: Fields): BySlider<NumberField[]> =>
  Object.fromEntries(SLIDER_KEYS
    .map((field) => [field, shots.flatMap(({ fields: { [field]: reading } }) => reading && reading !== fields[field] && isTrusted(reading) ? reading : [])] as const)
    .filter(([, readings]) => readings.length > 0))

const last = <T>(items: T[]): T | undefined => items[items.length - 1]

/** Which car the shots should show: the newest stats page's if it can be the garage's, else the garage's, else the first header's. */
const carInHand = (shots: Readout[], known?: KnownCar): Identity => {
  const carIds = known?.carId ? [known.carId] : []
  const garage: Identity = { carIds, resembles: carIds, piValue: known?.piValue }
  const named = shots
    .map((shot) => ({ ...identityOf(shot), isStats: shot.pageType === 'stats' }))
    .filter((shot) => (shot.carIds.length > 0 || shot.piValue !== undefined) && mismatchOf(shot, garage) !== 'car')
  const car = last(named.filter(({ isStats }) => isStats)) ?? (known ? garage : named[0] ?? garage)
  return { ...car, carIds: union(carIds, car.carIds) }
}

/** Merges shots of any pages, oldest first, into one readout. `known` is the garage car that they should be of. */
export const mergeReadouts = (readouts: Readout[], known?: KnownCar): MergedReadout => {
  const car = carInHand(readouts, known)
  const kinds = readouts.map((shot) => mismatchOf(identityOf(shot), car))
  const shots = readouts.filter((_, index) => kinds[index] !== 'car')
  const stats = shots.filter(({ pageType }) => pageType === 'stats')
  const tuning = shots.filter(({ pageType }) => pageType !== 'stats')
  const { fields: headersAndSliders, locked } = mergeSheets(tuning)
  const fields = withGame(overlay(headersAndSliders, mergeSheets(stats).fields))
  const namers = stats.some(({ candidates }) => candidates.length > 0) ? stats : tuning
  const best = namers.reduce<Readout['candidates']>((top, { candidates }) => (candidates[0]?.score ?? 0) >= (top[0]?.score ?? 0) ? candidates : top, [])
  const latestPi = last(tuning.flatMap((shot) => identityOf(shot).piValue ?? []))
  return {
    pages: PAGE_TYPES.filter((page) => shots.some(({ pageType }) => pageType === page)),
    fields,
    locked,
    candidates: best,
    ratingsOnly: stats.length > 0 && stats.every(({ panel }) => panel === 'ratings'),
    earlier: earlierReadings(tuning.filter((shot) => (identityOf(shot).piValue ?? latestPi) === latestPi), fields),
    mismatches: kinds.flatMap((kind, index) => kind ? { index, pageType: readouts[index].pageType, kind } : []),
  }
}
