import { gearRatios, type SetupState } from '@ctc/tuning'
import { sum } from 'es-toolkit'
import { meanSlideDeg, slidingS } from '../run/slides'
import type { RunSummary, RunType } from '../run/summary'
import type { SymptomKey } from './symptoms'

/** How a symptom shows in a run of some types. */
interface Evidence {
  key: SymptomKey
  types: RunType[]
  /** How far past its threshold the run is: from 1 up it is reported, the highest first. */
  severity: (summary: RunSummary, setup: SetupState) => number
}

const ROAD: RunType[] = ['lap', 'free']
const DRIFT: RunType[] = ['drift']

/** A state that lasted less than this in all is chance. */
const MIN_EVIDENCE_S = 0.5
/** The shares of cornering, braking, driving and sliding time from which a fault is worth a change. */
const CORNER_SHARE = 0.15
const BRAKING_SHARE = 0.15
const BOTTOMING_SHARE = 0.02
const TOP_GEAR_SHARE = 0.02
const SLIDE_LIMITER_SHARE = 0.25
const SPIN_SHARE = 0.25
/** A drift worth the name holds this angle for this long. */
export const GOOD_ANGLE_DEG = 20
export const GOOD_SLIDE_S = 2

const severityOf = (partS: number, wholeS: number, share: number) => partS < MIN_EVIDENCE_S ? 0 : partS / wholeS / share

const spinSeverity = ({ slides }: RunSummary) =>
  slides.filter(({ spun }) => spun).length / Math.max(1, slides.length) / SPIN_SHARE

/** A car that spins is not loosened further, whatever its other slides looked like. */
const mayLoosen = (summary: RunSummary) => summary.slides.length > 0 && spinSeverity(summary) < 1

const EVIDENCE = [
  {
    key: 'UNDERSTEER',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.understeer - handling.oversteer, handling.cornering, CORNER_SHARE),
  },
  {
    key: 'OVERSTEER',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.oversteer - handling.understeer, handling.cornering, CORNER_SHARE),
  },
  {
    key: 'EXIT_SPIN',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.exitSpin, handling.cornering, CORNER_SHARE),
  },
  {
    key: 'FRONT_LOCKS',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.frontLocked - handling.rearLocked, handling.braking, BRAKING_SHARE),
  },
  {
    key: 'REAR_LOCKS',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.rearLocked - handling.frontLocked, handling.braking, BRAKING_SHARE),
  },
  {
    key: 'BOTH_LOCK',
    types: ROAD,
    severity: ({ handling }) =>
      severityOf(Math.min(handling.frontLocked, handling.rearLocked), handling.braking, BRAKING_SHARE),
  },
  {
    key: 'FRONT_BOTTOMS',
    types: [...ROAD, ...DRIFT],
    severity: ({ handling }) => severityOf(handling.frontBottomed, handling.moving, BOTTOMING_SHARE),
  },
  {
    key: 'REAR_BOTTOMS',
    types: [...ROAD, ...DRIFT],
    severity: ({ handling }) => severityOf(handling.rearBottomed, handling.moving, BOTTOMING_SHARE),
  },
  {
    key: 'OUT_OF_GEARS',
    types: ROAD,
    severity: ({ handling, topGear }, setup) =>
      topGear === (setup.gearCount ?? gearRatios(setup.values).length)
        ? severityOf(handling.limitedOnTop, handling.moving, TOP_GEAR_SHARE)
        : 0,
  },
  {
    key: 'SPINS',
    types: DRIFT,
    severity: spinSeverity,
  },
  {
    key: 'SHALLOW_SLIDES',
    types: DRIFT,
    severity: (summary) => mayLoosen(summary) ? GOOD_ANGLE_DEG / meanSlideDeg(summary.slides) : 0,
  },
  {
    key: 'SHORT_SLIDES',
    types: DRIFT,
    severity: (summary) => mayLoosen(summary) ? GOOD_SLIDE_S * summary.slides.length / slidingS(summary.slides) : 0,
  },
  {
    key: 'LIMITER_IN_SLIDES',
    types: DRIFT,
    severity: ({ slides }) =>
      severityOf(sum(slides.map(({ limitedS }) => limitedS)), slidingS(slides), SLIDE_LIMITER_SHARE),
  },
] as const satisfies Evidence[]

export type MeasuredSymptom = typeof EVIDENCE[number]['key']

/** The symptoms that a run shows, the worst first. */
export const diagnose = (type: RunType, summary: RunSummary, setup: SetupState): MeasuredSymptom[] => EVIDENCE
  .filter(({ types }) => types.includes(type))
  .map(({ key, severity }) => ({ key, severity: severity(summary, setup) }))
  .filter(({ severity }) => severity >= 1)
  .sort((a, b) => b.severity - a.severity)
  .map(({ key }) => key)
