import { fromSi, type Range, scaleOf, type SliderKey, SLIDERS, toSi, type Unit } from '@ctc/contract'
import type { SpringKind } from '../model/build'
import { mapRange, roundTo } from '../model/numbers'
import { unitOf } from '../model/sliders'
import type { SetupState, Units } from '../model/types'
import { type Ends, scaledThrough } from './ends'
import { solveEnds } from './sightings'
import { springEnds } from './springEnds'

/** Recorded ride height sliders span 1.2 to 4 in. */
const USUAL_HEIGHT_SPAN_M = toSi(2, 'in')
/** No ride height starts under half of a value seen on it. */
const LOWEST_HEIGHT_SHARE = 0.5
/** The minimum is 60% of the maximum on most recorded aero sliders. */
const USUAL_AERO: Range = { min: 0.6, max: 1 }

/** A slider on one car, in the unit that its game prints. */
export interface Track extends Ends {
  unit?: Unit
  step: number
  decimals: number
}

export type Tracks = (field: SliderKey) => Track

const placedEnds = (setup: SetupState, field: SliderKey, unit: Unit): Ends => {
  const [value, knob] = [setup.values[field], setup.knobs[field]]
  const sighting
    = value !== undefined && knob !== undefined ? { si: toSi(value, unit), knob } : setup.measured.sightings[field]?.[0]
  if (!sighting || sighting.si <= 0) {
    return { source: 'unknown' }
  }
  if (SLIDERS[field].quantity === 'downforce') {
    return scaledThrough(USUAL_AERO, sighting)
  }
  const span = Math.min(USUAL_HEIGHT_SPAN_M, (sighting.si * LOWEST_HEIGHT_SHARE) / sighting.knob)
  return {
    source: 'placed',
    range: { min: sighting.si - sighting.knob * span, max: sighting.si + (1 - sighting.knob) * span },
  }
}

/** In SI units, from the best evidence that there is. */
const endsOf = (setup: SetupState, field: SliderKey, unit: Unit, wanted: SpringKind): Ends => {
  const pinned = setup.measured.pinned[field]
  if (pinned) {
    return { source: 'certain', range: pinned }
  }
  const usual
    = SLIDERS[field].quantity === 'springRate' ? springEnds(setup, field, unit, wanted) : placedEnds(setup, field, unit)
  const solved
    = usual.source === 'certain'
      ? undefined
      : solveEnds(setup.measured.sightings[field] ?? [], toSi(scaleOf(field, unit).step, unit))
  return solved ? { source: 'certain', ...solved } : usual
}

/** The sliders of one car. `wanted` is the kind of springs to assume while the car's own is unknown. */
export const tracksOf
  = (setup: SetupState, units: Required<Units>, wanted: SpringKind = 'race'): Tracks =>
    (field) => {
      const unit = unitOf(units, field)
      const { step, decimals, range: fixed } = scaleOf(field, unit)
      if (fixed || !unit) {
        return { step, decimals, unit, source: 'certain', range: fixed }
      }
      const { source, range, safe, sureFrom } = endsOf(setup, field, unit, wanted)
      const printed = (si: number) => roundTo(fromSi(si, unit), decimals)
      const printedEnds = (ends?: Range) => ends && mapRange(ends, printed)
      return {
        step,
        decimals,
        unit,
        source,
        range: printedEnds(range),
        safe: printedEnds(safe),
        sureFrom: sureFrom && printed(sureFrom),
      }
    }
