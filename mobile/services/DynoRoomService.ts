import { type DynoRoom, offerAdvice, type Offers, openDynoRoom, shownRuns } from '@ctc/telemetry'
import { yieldToScreen } from '@/utils/longMaths'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'

export interface OpenRoom extends DynoRoom {
  /** The crew chief's changes, with where each stands. */
  advice: Offers
  demo: boolean
  /** Whether the runs have measured what a tune needs for exact gearing. */
  gearsTunes: boolean
}

/** All six tabs, for the build that is in the game now. */
export const open = async (carId: string): Promise<OpenRoom> => {
  const { setup, plan, context } = await PlanService.openExisting(carId)
  const history = await HistoryService.historyOf(setup, shownRuns(await HistoryService.runsOf(setup)))
  await yieldToScreen()
  const room = openDynoRoom(history)
  const standing = history.runs.at(0)?.standing ?? 'own'
  return {
    ...room,
    advice: offerAdvice({ changes: room.crewChief, tips: [], stripM: room.stripM, standing }, setup.state, plan),
    demo: standing === 'demo',
    gearsTunes: context.engine?.speedPerRatioMs !== undefined,
  }
}
