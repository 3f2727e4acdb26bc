import { type Dyno, type DynoRoom, offerAdvice, type Offers, openDynoRoom, runsLike, shownRuns } from '@ctc/telemetry'
import { read } from '@/database/connection'
import { yieldToScreen } from '@/utils/longMaths'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'

export interface OpenRoom extends DynoRoom {
  dyno?: Dyno
  /** The crew chief's changes, with where each stands. */
  advice: Offers
  demo: boolean
  /** Whether the runs have measured what a tune needs for exact gearing. */
  gearsTunes: boolean
}

/** All six tabs, for the build that is in the game now. */
export const open = async (carId: string): Promise<OpenRoom> => {
  const { setup, plan, context } = await PlanService.openExisting(carId)
  const runs = shownRuns(await HistoryService.allRunsOf(carId))
  const history = await HistoryService.historyOf(setup, runsLike(setup.state, runs))
  await yieldToScreen()
  const room = openDynoRoom(history, runs)
  const standing = runs.at(0)?.standing ?? 'own'
  return {
    ...room,
    dyno: await read((db) => DynoService.dynoOf(db, setup)),
    advice: offerAdvice({ changes: room.crewChief, tips: [], stripM: room.stripM, standing }, setup.state, plan),
    demo: standing === 'demo',
    gearsTunes: context.engine?.speedPerRatioMs !== undefined,
  }
}
