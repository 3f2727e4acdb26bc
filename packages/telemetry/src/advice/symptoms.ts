import type { BySlider } from '@ctc/contract'
import { gearRatios, type SetupState } from '@ctc/tuning'
import { sum } from '../maths'
import { meanSlideDeg, slidingS } from '../run/slides'
import type { RunSummary, RunType } from '../run/summary'
import type { Nudge, SymptomKey } from './advice'

/** Something that a run can show, and what is done about it. */
interface Symptom {
  key: SymptomKey
  types: RunType[]
  /** How far past its threshold the run is: from 1 up it is reported, the highest first. */
  severity: (summary: RunSummary, setup: SetupState) => number
  cure: (setup: SetupState) => BySlider<Nudge>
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

const times = (factor: number): Nudge => (value) => value * factor
const plus = (amount: number): Nudge => (value) => value + amount

const severityOf = (partS: number, wholeS: number, share: number) => partS < MIN_EVIDENCE_S ? 0 : partS / wholeS / share

const spinSeverity = ({ slides }: RunSummary) =>
  slides.filter(({ spun }) => spun).length / Math.max(1, slides.length) / SPIN_SHARE

/** A car that spins is not loosened further, whatever its other slides looked like. */
const mayLoosen = (summary: RunSummary) => summary.slides.length > 0 && spinSeverity(summary) < 1

/** FH5's balance slider is reported to be labelled backwards, so it is left alone. */
const moveBrakes
  = (forwardPct: number) =>
    ({ car }: SetupState) =>
      car.game === 'fh5' ? {} : { brakeBalance: plus(forwardPct) }

/** Opposite symptoms move the same sliders, so that the second is seen to undo the first. */
export const SYMPTOMS: Symptom[] = [
  {
    key: 'UNDERSTEER',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.understeer - handling.oversteer, handling.cornering, CORNER_SHARE),
    cure: () => ({ antirollFront: times(0.88), antirollRear: times(1.12) }),
  },
  {
    key: 'OVERSTEER',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.oversteer - handling.understeer, handling.cornering, CORNER_SHARE),
    cure: () => ({ antirollFront: times(1.12), antirollRear: times(0.88) }),
  },
  {
    key: 'EXIT_SPIN',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.exitSpin, handling.cornering, CORNER_SHARE),
    // A tighter front differential stops the inside wheel spinning; a looser rear one stops the tail stepping out.
    cure: ({ car }) => car.drivetrain === 'FWD' ? { diffFrontAccel: plus(10) } : { diffRearAccel: plus(-10) },
  },
  {
    key: 'FRONT_LOCKS',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.frontLocked - handling.rearLocked, handling.braking, BRAKING_SHARE),
    cure: moveBrakes(-2),
  },
  {
    key: 'REAR_LOCKS',
    types: ROAD,
    severity: ({ handling }) => severityOf(handling.rearLocked - handling.frontLocked, handling.braking, BRAKING_SHARE),
    cure: moveBrakes(2),
  },
  {
    key: 'BOTH_LOCK',
    types: ROAD,
    severity: ({ handling }) =>
      severityOf(Math.min(handling.frontLocked, handling.rearLocked), handling.braking, BRAKING_SHARE),
    cure: () => ({ brakePressure: times(0.9) }),
  },
  {
    key: 'FRONT_BOTTOMS',
    types: [...ROAD, ...DRIFT],
    severity: ({ handling }) => severityOf(handling.frontBottomed, handling.moving, BOTTOMING_SHARE),
    cure: () => ({ springFront: times(1.1), bumpFront: times(1.1) }),
  },
  {
    key: 'REAR_BOTTOMS',
    types: [...ROAD, ...DRIFT],
    severity: ({ handling }) => severityOf(handling.rearBottomed, handling.moving, BOTTOMING_SHARE),
    cure: () => ({ springRear: times(1.1), bumpRear: times(1.1) }),
  },
  {
    key: 'OUT_OF_GEARS',
    types: ROAD,
    severity: ({ handling, topGear }, setup) =>
      topGear === (setup.gearCount ?? gearRatios(setup.values).length)
        ? severityOf(handling.limitedOnTop, handling.moving, TOP_GEAR_SHARE)
        : 0,
    cure: () => ({ finalDrive: times(0.95) }),
  },
  {
    key: 'SPINS',
    types: DRIFT,
    severity: spinSeverity,
    cure: () => ({ tirePressureRear: times(0.93), antirollRear: times(0.85) }),
  },
  {
    key: 'SHALLOW_SLIDES',
    types: DRIFT,
    severity: (summary) => mayLoosen(summary) ? GOOD_ANGLE_DEG / meanSlideDeg(summary.slides) : 0,
    cure: () => ({ tirePressureRear: times(1.07), antirollRear: times(1.15) }),
  },
  {
    key: 'SHORT_SLIDES',
    types: DRIFT,
    severity: (summary) => mayLoosen(summary) ? GOOD_SLIDE_S * summary.slides.length / slidingS(summary.slides) : 0,
    cure: () => ({ diffRearAccel: plus(15), diffCenterBalance: plus(5) }),
  },
  {
    key: 'LIMITER_IN_SLIDES',
    types: DRIFT,
    severity: ({ slides }) =>
      severityOf(sum(slides.map(({ limitedS }) => limitedS)), slidingS(slides), SLIDE_LIMITER_SHARE),
    cure: () => ({ finalDrive: times(0.93) }),
  },
]
