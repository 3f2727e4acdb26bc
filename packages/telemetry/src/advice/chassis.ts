import type { CarHistory, RunRecord } from '../history'
import { caughtSlides, meanSlideDeg } from '../run/slides'
import type { RunSummary } from '../run/summary'
import { undoesAdvice } from './advice'
import { diagnose, GOOD_ANGLE_DEG, GOOD_SLIDE_S, type MeasuredSymptom } from './diagnosis'
import { when, type Findings } from './findings'
import { nudged } from './nudges'
import { cureFor } from './symptoms'

/** Praise needs this much cornering, braking or driving behind it. */
const MIN_CORNERING_S = 3
const MIN_BRAKING_S = 1
const MIN_MOVING_S = 5

type IsFreeOf = (...keys: MeasuredSymptom[]) => boolean

const praiseRoad = ({ handling, pulls }: RunSummary, isFreeOf: IsFreeOf) => [
  ...when(handling.cornering >= MIN_CORNERING_S && isFreeOf('UNDERSTEER', 'OVERSTEER'), { key: 'BALANCED' }),
  ...when(handling.cornering >= MIN_CORNERING_S && isFreeOf('EXIT_SPIN'), { key: 'CLEAN_EXITS' }),
  ...when(handling.braking >= MIN_BRAKING_S && isFreeOf('FRONT_LOCKS', 'REAR_LOCKS', 'BOTH_LOCK'), {
    key: 'STEADY_BRAKING',
  }),
  ...when(handling.moving >= MIN_MOVING_S && isFreeOf('FRONT_BOTTOMS', 'REAR_BOTTOMS'), { key: 'NO_BOTTOMING' }),
  ...when(pulls.engine.length > 0, { key: 'FED_DYNO' }),
]

const praiseDrift = ({ slides }: RunSummary) => {
  const caught = caughtSlides(slides)
  if (caught.length === 0) {
    return []
  }
  const angleDeg = meanSlideDeg(caught)
  const seconds = Math.max(...caught.map(({ durationS }) => durationS))
  return [
    ...when(angleDeg > GOOD_ANGLE_DEG, { key: 'GOOD_ANGLE', angleDeg }),
    ...when(seconds > GOOD_SLIDE_S, { key: 'LONG_SLIDE', seconds }),
    ...when(caught.length === slides.length, { key: 'NO_SPINS' }),
  ]
}

/** Judges a lap, drift or free run by its slip, angle and suspension travel. It claims no time gain. */
export const judgeChassis = ({ type, summary }: RunRecord, history: CarHistory): Findings => {
  const { setup } = history
  const alike = history.runs.filter((run) => run.type === type)
  const found = diagnose(type, summary, setup).map((key) => ({ key, values: nudged(history, cureFor(key, setup)) }))
  const curable = found.filter(
    ({ values }) => Object.keys(values).length > 0 && !undoesAdvice(values, setup.values, alike),
  )
  const isFreeOf: IsFreeOf = (...keys) => !found.some(({ key }) => keys.includes(key))

  return {
    worked: type === 'drift' ? praiseDrift(summary) : praiseRoad(summary, isFreeOf),
    tips: [
      ...found.filter((symptom) => !curable.includes(symptom)).map(({ key }) => ({ key })),
      ...when(type === 'drift' && summary.slides.length === 0, { key: 'NO_SLIDE' }),
      ...when(type === 'lap' && summary.laps.length === 0, { key: 'NO_FULL_LAP' }),
    ],
    changes: curable,
  }
}
