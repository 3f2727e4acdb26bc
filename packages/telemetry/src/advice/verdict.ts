import { maxBy } from 'es-toolkit'
import { bestPassOf } from '../double/calibration'
import { passesOf } from '../double/double'
import { stripOf, type CarHistory, type RunRecord } from '../history'
import { MS_PER_S } from '../maths'
import { lengthOf, timeAt } from '../run/passes'
import type { RunType } from '../run/summary'
import { judgeChassis } from './chassis'
import { judgeDrag, type DragFindings } from './drag'
import type { RunResult } from './progress'
import { lapSplits, passSplits, slideSplits, type Split } from './splits'

/** Plain JSON. `loss` and `gap` are for drag runs only. */
export interface Verdict extends DragFindings {
  type: RunType
  /** A drag run's time over the whole strip, or a lap run's best lap. */
  result?: RunResult
  splits: Split[]
}

const timeRun = (run: RunRecord, history: CarHistory): Pick<Verdict, 'result' | 'splits'> => {
  const { type, summary } = run
  if (type === 'lap') {
    return { result: maxBy(summary.laps, ({ timeMs }) => -timeMs), splits: lapSplits(summary) }
  }
  if (type === 'drift') {
    return { splits: slideSplits(summary) }
  }
  const stripM = stripOf(history)
  const pass = bestPassOf(passesOf([run]), stripM)?.pass
  if (!pass) {
    return { splits: [] }
  }
  const finished = type === 'drag' && lengthOf(pass) >= stripM
  return {
    result: finished ? { timeMs: Math.round(timeAt(pass, stripM) * MS_PER_S), distanceM: stripM } : undefined,
    splits: passSplits(pass, stripM),
  }
}

/**
 * The verdict on a run as its `type`. The history holds the setup that it was driven on, and the build's runs before
 * it.
 */
export const judgeRun = (run: RunRecord, earlier: CarHistory): Verdict => ({
  type: run.type,
  ...timeRun(run, earlier),
  ...run.type === 'drag' ? judgeDrag(run, earlier) : judgeChassis(run, earlier),
})
