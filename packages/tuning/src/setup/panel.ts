import {
  type BySlider,
  DEFAULT_UNITS,
  type Fields,
  GEAR_KEYS,
  isTrusted,
  type NumberField,
  type Range,
  type SliderKey,
  SLIDERS,
  slidersOn,
  toSi,
} from '@ctc/contract'
import { BALANCE_SLIDERS } from '../formulas/balanceModel'
import { topSpeedOf } from '../gearing/topSpeed'
import { isNear, mapRange } from '../model/numbers'
import { isGearboxPartlySeen, isSeen, resolveUnits, topGearOf } from '../model/sliders'
import type { PanelEvidence, PanelReading, SetupState } from '../model/types'
import { tracksOf } from '../ranges/track'

/** Two readings of one graph agree this well. A newer one further off means that the older no longer holds. */
const GRAPH_AGREEMENT = 0.05
/** A panel figure above a speed on the graph by more than a reading's error means that the graph was misread. */
const GRAPH_SHORTFALL = 0.95

/** A doubtful figure is left out, since it would be kept for the whole build. */
const trusted = (field?: NumberField) => isTrusted(field) ? field : undefined
const areTrusted = (fields: Fields, sliders: SliderKey[]) =>
  sliders.every((slider) => !fields[slider] || isTrusted(fields[slider]))

const standingOf = (setup: SetupState, fields: SliderKey[]): Omit<PanelReading, 'value'> => {
  const tracks = tracksOf(setup, resolveUnits(setup.units, 'imperial'))
  const [sliders, ends]: [BySlider<number>, BySlider<Range>] = [{}, {}]
  for (const field of fields) {
    const [value, { unit, range }] = [setup.values[field], tracks(field)]
    if (value !== undefined) {
      sliders[field] = unit ? toSi(value, unit) : value
    }
    if (unit && range && SLIDERS[field].page === 'aero') {
      ends[field] = mapRange(range, (end) => toSi(end, unit))
    }
  }
  return { sliders, ends }
}

const steadier = (old: number | undefined, found: number | undefined) =>
  found === undefined || (old !== undefined && isNear(found, old, GRAPH_AGREEMENT)) ? old : found

const speedsOf = (setup: SetupState, fields: Fields) => {
  const [panelMs, topGearMs, axisMs] = [fields.topSpeed, fields.topGearSpeed, fields.graphEndSpeed]
    .map(trusted)
    .map((field) => field && toSi(field.value, field.unit ?? setup.units.speed ?? DEFAULT_UNITS.imperial.speed))
  const believed = (graphMs?: number) => graphMs && graphMs >= GRAPH_SHORTFALL * (panelMs ?? 0) ? graphMs : undefined
  return { panelMs, topGearMs: believed(topGearMs), axisMs: believed(axisMs) }
}

/** Speed per ratio needs top gear's ratio. Where that gear is hidden, speed per final drive does its work. */
const gearingEvidence = (setup: SetupState, fields: Fields, panel: PanelEvidence, topGearMs?: number) => {
  const { values } = setup
  const topGear = topGearOf(setup)
  if (!topGearMs || values.finalDrive === undefined || !areTrusted(fields, ['finalDrive', topGear])) {
    return {}
  }
  const [perFinalDrive, topRatio] = [topGearMs * values.finalDrive, values[topGear]]
  if (isGearboxPartlySeen(setup) || !GEAR_KEYS.some((gear) => isSeen(setup, gear))) {
    return { speedPerFinalDriveMs: steadier(panel.speedPerFinalDriveMs, perFinalDrive) }
  }
  return topRatio ? { speedPerRatioMs: steadier(panel.speedPerRatioMs, perFinalDrive * topRatio) } : {}
}

/**
 * Takes what the Performance panel and the gear graph show, once the setup has the same shots' sliders. The top speed
 * stays as first found unless a new shot contradicts it, since a tune's own gearing and aero move the panel's figure.
 * After new parts, every figure that is shown is taken.
 */
export const withPanel = (before: SetupState, setup: SetupState, fields: Fields, hasNewParts: boolean): SetupState => {
  const { panelMs, topGearMs, axisMs } = speedsOf(setup, fields)
  const balance = areTrusted(fields, BALANCE_SLIDERS) ? trusted(fields.mechBalance)?.value : undefined
  // A slider that is seen for the first time, and was never set, stood the same when the older figures were read.
  const isFirstSeen = (field: SliderKey) => !isSeen(before, field) && !before.unconfirmed[field]
  const completed = <T extends PanelReading>(reading: T | undefined, keys: SliderKey[]) => {
    const { sliders, ends } = standingOf(setup, keys.filter(isFirstSeen))
    return reading && { ...reading, sliders: { ...sliders, ...reading.sliders }, ends: { ...ends, ...reading.ends } }
  }

  const old = setup.measured.panel
  const steady = hasNewParts ? {} : old
  const wings = slidersOn('aero')
  const aero = standingOf(setup, wings)
  const isFaster = (speedMs: number) => speedMs > topSpeedOf(setup, []).speedMs * (1 + GRAPH_AGREEMENT)
  const panel: PanelEvidence = {
    ...old,
    ...gearingEvidence(setup, fields, steady, topGearMs),
    axisMs: axisMs && steadier(steady.axisMs?.value, axisMs) !== steady.axisMs?.value
      ? { value: axisMs, ...aero }
      : completed(old.axisMs, wings),
    topSpeedMs: panelMs && (!steady.topSpeedMs || isFaster(panelMs))
      ? { value: panelMs, ...aero, topGearMs }
      : completed(old.topSpeedMs, wings),
    mechBalance: balance
      ? { value: balance, ...standingOf(setup, BALANCE_SLIDERS) }
      : completed(old.mechBalance, BALANCE_SLIDERS),
  }
  return { ...setup, measured: { ...setup.measured, panel } }
}
