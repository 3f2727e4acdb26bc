import {
  type BySlider,
  type Candidate,
  type Fields,
  gamesWithPi,
  isTrusted,
  type NumberField,
  PAGE_TYPES,
  type Readout,
  SLIDER_KEYS,
  TRUSTED_CONFIDENCE,
} from '@ctc/contract'
import { union } from '../sliders'
import type { MergedReadout } from './types'
import { type Identity, identityOf, mismatchOf } from './identity'
import { mergeSheets, overlay } from './sheets'

interface KnownCar {
  carId?: string
  piValue?: number
}

/** The two games' classes rarely hold the same PI, so a badge mostly tells them apart. */
const withGame = (fields: Fields): Fields => {
  const { piClass, piValue } = fields
  const games = piClass && piValue ? gamesWithPi(piClass.value, piValue.value) : []
  return piClass && piValue && games.length === 1
    ? overlay({ game: { value: games[0], confidence: Math.min(piClass.confidence, piValue.confidence) } }, fields)
    : fields
}

const last = <T>(items: T[]): T | undefined => items[items.length - 1]

/** Trusted readings but for those that won. Shots at an older PI are of another build, whose sliders had other ends. */
const earlierReadings = (shots: Readout[], fields: Fields): BySlider<NumberField[]> => {
  const latestPi = last(shots.flatMap((shot) => identityOf(shot).piValue ?? []))
  const ofBuild = shots.filter((shot) => (identityOf(shot).piValue ?? latestPi) === latestPi)
  const earlier: BySlider<NumberField[]> = {}
  for (const field of SLIDER_KEYS) {
    const readings = ofBuild
      .flatMap((shot) => shot.fields[field] ?? [])
      .filter((reading) => reading !== fields[field] && isTrusted(reading))
    if (readings.length > 0) {
      earlier[field] = readings
    }
  }
  return earlier
}

/** The candidates of the shot that matched best. */
const bestCandidates = (shots: Readout[]): Candidate[] =>
  shots.reduce<Candidate[]>(
    (best, { candidates }) => ((candidates[0]?.score ?? 0) >= (best[0]?.score ?? 0) ? candidates : best),
    [],
  )

/**
 * Which car the shots should show: the newest stats page's if it can be the garage's, else the garage's, else the first
 * header's.
 */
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
  const candidates = bestCandidates(stats.some((shot) => shot.candidates.length > 0) ? stats : tuning)
  return {
    pages: PAGE_TYPES.filter((page) => shots.some(({ pageType }) => pageType === page)),
    fields,
    locked,
    unread: [],
    candidates,
    listed: candidates.find(({ score }) => score >= TRUSTED_CONFIDENCE),
    ratingsOnly: stats.length > 0 && stats.every(({ panel }) => panel === 'ratings'),
    earlier: earlierReadings(tuning, fields),
    mismatches: kinds.flatMap((kind, index) => kind ? { index, pageType: readouts[index].pageType, kind } : []),
  }
}
