import {
  convertUnit,
  DEFAULT_UNITS,
  type NumberField,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  toSi,
  type Unit,
} from '@ctc/contract'
import { roundTo } from '../model/numbers'
import { filterSliders, unitOf } from '../model/sliders'
import type { CarReading, KnobReading, SetupState, Units } from '../model/types'
import { holdsValue } from '../ranges/ends'
import { addKnobReading } from '../ranges/sightings'
import { missesKnob } from './pins'

const reprint = (field: SliderKey, value: number, from?: Unit, to?: Unit): number =>
  from && to && from !== to ? roundTo(convertUnit(value, from, to), scaleOf(field, to).decimals) : value

/** The setup as the game prints it after a change of its unit settings. */
export const inUnits = (setup: SetupState, changed: Units): SetupState => {
  const units = { ...setup.units, ...changed }
  const values = { ...setup.values }
  for (const field of SLIDER_KEYS) {
    const value = values[field]
    if (value !== undefined) {
      values[field] = reprint(field, value, unitOf(setup.units, field), unitOf(units, field))
    }
  }
  return { ...setup, units, values }
}

/** The units that the fields show. A value with none is in the unit seen before, or else in the imperial one. */
export const unitsShown = ({ fields }: CarReading, before: Units): Units => {
  const speed = fields.topSpeed?.unit ?? fields.topGearSpeed?.unit
  const shown: Units = speed ? { speed } : {}
  const assumed: Units = {}
  for (const field of SLIDER_KEYS) {
    const [{ quantity }, reading] = [SLIDERS[field], fields[field]]
    if (quantity && reading?.unit) {
      shown[quantity] ??= reading.unit
    } else if (quantity && reading) {
      assumed[quantity] = before[quantity] ?? DEFAULT_UNITS.imperial[quantity]
    }
  }
  return { ...assumed, ...shown }
}

/** A reading as evidence of its slider's ends, where those differ from car to car and its knob was found. */
export const knobReadingOf = (
  field: SliderKey,
  reading: NumberField | undefined,
  units: Units,
): KnobReading | undefined => {
  const unit = reading?.unit ?? unitOf(units, field)
  return unit && reading?.position !== undefined && reading.value > 0 && !scaleOf(field, unit).range
    ? { si: toSi(reading.value, unit), knob: reading.position }
    : undefined
}

/** Takes the values and knobs of these sliders from the readout. The setup is already in the readout's units. */
export const withReadings = (setup: SetupState, merged: CarReading, sliders: SliderKey[]): SetupState => {
  const [values, knobs, sightings] = [{ ...setup.values }, { ...setup.knobs }, { ...setup.measured.sightings }]
  for (const field of sliders) {
    const reading = merged.fields[field]
    if (!reading) {
      continue
    }
    const unit = unitOf(setup.units, field)
    const value = reprint(field, reading.value, reading.unit, unit)
    if (reading.position !== undefined) {
      knobs[field] = reading.position
    } else if (values[field] !== undefined && values[field] !== value) {
      delete knobs[field]
    }
    values[field] = value
    const seen = [...(merged.earlier[field] ?? []), reading].flatMap(
      (each) => knobReadingOf(field, each, setup.units) ?? [],
    )
    if (unit && seen.length > 0) {
      const stepSi = toSi(scaleOf(field, unit).step, unit)
      sightings[field] = seen.reduce((kept, sighting) => addKnobReading(kept, sighting, stepSi), sightings[field] ?? [])
    }
  }
  const read = sliders.filter((field) => merged.fields[field])
  // The first shot after an instruction shows where it led, and does not ask for it again.
  const showsInstruction = (field: SliderKey) =>
    setup.unconfirmed[field]?.speedMs !== undefined && (setup.values[field] ?? values[field]) === values[field]
  const isPinPlausible = (field: SliderKey) => {
    const [ends, value, unit] = [setup.measured.pinned[field], values[field], unitOf(setup.units, field)]
    const seen = knobReadingOf(field, merged.fields[field], setup.units)
    return !ends || !unit || value === undefined || !read.includes(field)
      || (holdsValue(ends, field, value, unit) && !(seen && missesKnob(ends, seen)))
  }
  return {
    ...setup,
    values,
    knobs,
    sources: { ...setup.sources, ...Object.fromEntries(read.map((field) => [field, 'read'])) },
    unconfirmed: filterSliders(setup.unconfirmed, (field) => !read.includes(field) || showsInstruction(field)),
    measured: { ...setup.measured, sightings, pinned: filterSliders(setup.measured.pinned, isPinPlausible) },
  }
}
