import { DEFAULT_UNITS, type Fields, isTrusted, type NumberField, toSi } from '@ctc/contract'
import { USUAL_SPEED_PER_RATIO_MS } from '../gearing/plan'
import { uncappedTopSpeedMs } from '../gearing/speeds'
import { isNear } from '../numbers'
import { topGearOf } from '../sliders'
import type { Build, SetupState } from './types'

/** Two readings of one graph agree this well. A newer one further off means that the older was wrong. */
const GRAPH_AGREEMENT = 0.05
/** A panel figure above top gear's speed by more than a reading's error means that the graph was misread. */
const GRAPH_SHORTFALL = 0.95
/** Stock top gears mostly reach the limiter a little beyond the top speed. */
const USUAL_OVERDRIVE = 1.1

type SpeedFacts = Pick<Build, 'speedPerRatioMs' | 'speedPerFinalDriveMs' | 'speedSource'>

/** A doubtful speed is left out, since it would be kept for the whole build. */
const speedMs = (setup: SetupState, field?: NumberField) =>
  field && isTrusted(field)
    ? toSi(field.value, field.unit ?? setup.units.speed ?? DEFAULT_UNITS.imperial.speed)
    : undefined

const speedFacts = (setup: SetupState, panelMs?: number, graphMs?: number): SpeedFacts | undefined => {
  const { values, gearCount, locked } = setup
  const speedSource = graphMs ? 'graph' : 'assumed'
  const topGearMs = graphMs ?? panelMs
  const topRatio = values[topGearOf(setup)]
  if (values.finalDrive === undefined || !topGearMs) {
    return undefined
  }
  if (topRatio === undefined) {
    const isHidden = locked.includes('gear1') || (graphMs !== undefined && gearCount === undefined)
    return isHidden
      ? { speedSource, speedPerFinalDriveMs: topGearMs * values.finalDrive * (graphMs ? 1 : USUAL_OVERDRIVE) }
      : undefined
  }
  // Without the graph, the panel gives only a lower bound, which is tight for a single gear: electric cars top out on
  // the limiter.
  const speedPerRatioMs = topGearMs * values.finalDrive * topRatio
  return {
    speedSource,
    speedPerRatioMs: graphMs || gearCount === 1 ? speedPerRatioMs : Math.max(speedPerRatioMs, USUAL_SPEED_PER_RATIO_MS),
  }
}

const improvesOn = (facts: SpeedFacts, kept: SpeedFacts): boolean => {
  const key = facts.speedPerRatioMs === undefined ? 'speedPerFinalDriveMs' : 'speedPerRatioMs'
  const [found, old] = [facts[key] ?? 0, kept[key]]
  return (
    old === undefined
    || (facts.speedSource === 'graph' && (kept.speedSource !== 'graph' || !isNear(found, old, GRAPH_AGREEMENT)))
  )
}

/**
 * Takes the panel's and the graph's speeds, for the gears that the setup now has. Speed per ratio and the top speed
 * stay as first found for the build, since a tune's own gearing and aero move the panel's figure.
 */
export const withSpeeds = (setup: SetupState, fields: Fields): SetupState => {
  const panelMs = speedMs(setup, fields.topSpeed)
  const readMs = speedMs(setup, fields.topGearSpeed)
  const areRatiosSure = [fields.finalDrive, fields[topGearOf(setup)]].every((ratio) => !ratio || isTrusted(ratio))
  const graphMs = readMs && areRatiosSure && readMs >= GRAPH_SHORTFALL * (panelMs ?? 0) ? readMs : undefined
  const facts = speedFacts(setup, panelMs, graphMs)
  const { speedPerRatioMs, speedPerFinalDriveMs, speedSource }
    = facts && improvesOn(facts, setup.build) ? facts : setup.build
  const topSpeedMs = setup.build.topSpeedMs ?? (panelMs && uncappedTopSpeedMs(setup.car, panelMs, graphMs))
  return { ...setup, build: { ...setup.build, speedPerRatioMs, speedPerFinalDriveMs, speedSource, topSpeedMs } }
}
