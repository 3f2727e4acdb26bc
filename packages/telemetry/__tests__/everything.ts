import {
  buildDouble, createChallenge, judgeRun, measureEngine, openDynoRoom, RUN_TYPES, startLunchRun, type RunSummary,
} from '../src'
import { DEMO_GEARING, historyOf, setupOf } from './drives'

/** Every result that the app can ask of a run, with and without a photographed gearbox. */
export const everythingFrom = (summary: RunSummary) => [{}, { ...DEMO_GEARING, tirePressureRear: 30 }].map((values) => {
  const history = historyOf([summary], setupOf(values, {}, { drivetrain: summary.car.drivetrain }))
  const asDrag = { ...history, runs: [{ ...history.runs[0], type: 'drag' as const }] }
  const room = openDynoRoom(asDrag)
  const { double } = buildDouble(history)
  const challenge = double && createChallenge(double, '2027-03-01')
  const step = challenge && startLunchRun(challenge, challenge.gearbox.gearing)
  return {
    summary,
    verdicts: RUN_TYPES.map((type) => judgeRun({ ...history.runs[0], type }, { ...history, runs: [] })),
    room,
    charts: room.passes.map(({ chart }) => chart()),
    engine: measureEngine(history),
    challenge,
    lunch: step && [step(0, 1), step(1e6, 1)],
  }
})
