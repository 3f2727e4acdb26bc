import { type DynoRoom, offerAdvice, type Offers, openDynoRoom } from '@ctc/telemetry'
import { yieldToScreen } from '@/utils/longMaths'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'

export interface OpenRoom extends DynoRoom {
  /** The crew chief's changes, with where each stands. */
  advice: Offers
  /** When each pass's run was driven. */
  runDates: Record<string, Date>
  demo: boolean
  /** Whether the runs have measured what a tune needs for exact gearing. */
  gearsTunes: boolean
}

/** All six tabs, for the build that is in the game now. */
export const open = async (carId: string): Promise<OpenRoom> => {
  const { setup, plan, context } = await PlanService.openExisting(carId)
  const history = await HistoryService.historyOf(setup, await HistoryService.runsOf(setup))
  await yieldToScreen()
  const room = openDynoRoom(history)
  return {
    ...room,
    advice: offerAdvice({ changes: room.crewChief, tips: [] }, setup.state, plan),
    runDates: Object.fromEntries(history.runs.map(({ id, startedAt }) => [id, startedAt])),
    demo: history.runs.some(({ demo }) => demo),
    gearsTunes: context.engine?.speedPerRatioMs !== undefined,
  }
}
