import {
  DOUBTED_CONFIDENCE,
  type FieldKey,
  type Fields,
  isTrusted,
  type NumberField,
  type Readout,
  SLIDER_KEYS,
} from '@ctc/contract'
import { difference, last, median, sortBy, uniq } from 'es-toolkit'
import { highestGear } from '../model/sliders'
import { carNameOf, namesDiffer } from '../shots/carName'
import { gearCountIn, knobMoved, type Reading, readingsDiffer, slidersShown } from '../shots/sheets'
import { isComplete } from './completeness'

/** Top gear's speed is measured on a graph, so no two pictures give quite the same. */
const GRAPH_TOLERANCE = 0.03

const fieldsOf = (readouts: Readout[]) =>
  uniq(readouts.flatMap(({ fields }) => (Object.keys(fields) as FieldKey[]).filter((field) => fields[field])))

const differ = (field: FieldKey, a: Reading, b: Reading): boolean => field === 'topGearSpeed'
  ? Math.abs(Number(a.value) / Number(b.value) - 1) > GRAPH_TOLERANCE
  // A long name scrolls.
  : field !== 'name' && readingsDiffer(field, a, b)

const denies = ({ fields, locked }: Readout, field: FieldKey, reading: Reading): boolean => fields[field]
  ? isTrusted(fields[field]) && differ(field, fields[field], reading)
  : locked.some((key) => key === field)

/** Whether two readouts of a page cannot both be true: it has changed in between, or one of them is wrong. */
export const contradict = (a: Readout, b: Readout): boolean => {
  const [nameA, nameB] = [a, b].map(carNameOf)
  const deniesSure = (one: Readout, { fields }: Readout, field: FieldKey) =>
    fields[field] && isTrusted(fields[field]) && denies(one, field, fields[field])
  return Boolean(nameA && nameB && namesDiffer(nameA, nameB))
    || fieldsOf([a, b]).some((field) => knobMoved(a, b, field) || deniesSure(a, b, field) || deniesSure(b, a, field))
}

const tallyField = (field: FieldKey, readouts: Readout[], witnesses: number): Reading => {
  const readings = sortBy(readouts.flatMap<Reading>(({ fields }) => fields[field] ?? []), ['confidence']).reverse()
  const [surest] = readings
  const agreeing = readings.filter((reading) => !differ(field, surest, reading))
  const weakest = readouts.some((readout) => denies(readout, field, surest)) ? undefined : agreeing.at(witnesses - 1)
  const knobs = agreeing.flatMap((reading) => (reading as NumberField).position ?? [])
  return {
    ...surest,
    confidence: weakest?.confidence ?? Math.min(surest.confidence, DOUBTED_CONFIDENCE),
    cause: (weakest ?? surest).cause,
    box: last(readouts)?.fields[field]?.box,
    ...knobs.length > 0 && { position: median(knobs) },
  }
}

/** A band across one picture can pass for the end of the list, so the count of gears needs witnesses too. */
const tallyGearList = (longest: Readout, readouts: Readout[], witnesses: number): Readout['gearList'] => {
  const count = gearCountIn(longest)
  const agreeing = readouts.map(gearCountIn).filter((other) => isTrusted(other) && other?.value === count?.value)
  return isTrusted(count) && agreeing.length < witnesses ? { endSeen: false } : longest.gearList
}

/**
 * Makes one readout of several of the same page, with its boxes in the last one's photo. A value is trusted only if
 * that many `witnesses` trust it and none denies it. Doubts never add up, since a still phone repeats its mistakes.
 */
export const tally = (readouts: Readout[], witnesses: number): Readout => {
  const bestBy = (...merits: ((readout: Readout) => number)[]) => sortBy(readouts, merits)[readouts.length - 1]
  const fields: Fields = Object.fromEntries(
    fieldsOf(readouts).map((field) => [field, tallyField(field, readouts, witnesses)]),
  )
  const locked = SLIDER_KEYS.filter((field) =>
    !fields[field] && readouts.filter((readout) => readout.locked.includes(field)).length >= witnesses)
  const seen = uniq(readouts.flatMap((readout) => [...readout.unread ?? [], ...readout.locked]))
  const longest = bestBy((each) => highestGear(slidersShown(each)), (each) => gearCountIn(each)?.confidence ?? 0)
  const tallied = {
    ...longest,
    gearList: tallyGearList(longest, readouts, witnesses),
    fields,
    locked,
    unread: difference(seen, slidersShown({ fields, locked })),
    candidates: bestBy(({ candidates }) => candidates[0]?.score ?? 0).candidates,
    cause: undefined,
  }
  const causes = readouts.flatMap(({ cause }) => cause ?? [])
  // A fault that spoils every picture may hide the same rows in all of them.
  return isComplete(tallied) && causes.length < readouts.length ? tallied : { ...tallied, cause: last(causes) }
}
