import { type Dyno, type DynoRoom, measureDyno, measureEngine, openDynoRoom } from '@ctc/telemetry'
import type { EngineFacts } from '@ctc/tuning'
import { and, eq } from 'drizzle-orm'
import { type Database, read } from '@/database/connection'
import { dynoCurves } from '@/database/tables/dynoCurves'
import { breathe } from '@/utils/breathe'
import * as HistoryService from './HistoryService'
import type { BuildHistory } from './HistoryService'
import * as SetupService from './SetupService'

export interface OpenRoom extends DynoRoom {
  setup: SetupService.CarSetup
  /** When each pass's run was driven. */
  runDates: Record<string, Date>
  demo: boolean
  /** Whether the runs have measured what a tune needs for exact gearing. */
  gearsTunes: boolean
}

const isBuild = (carId: string, buildKey: string) => and(eq(dynoCurves.carId, carId), eq(dynoCurves.buildKey, buildKey))

/** What the player's own runs measured on a build, for its tune. */
export const engineFactsOf = async (
  db: Database,
  carId: string,
  buildKey: string,
): Promise<EngineFacts | undefined> => {
  const [stored] = await db
    .select({ engineFacts: dynoCurves.engineFacts })
    .from(dynoCurves)
    .where(isBuild(carId, buildKey))
  return stored?.engineFacts ?? undefined
}

/** The curves of a setup's build. */
export const dynoOf = async (
  db: Database,
  { carId, buildId: buildKey }: SetupService.CarSetup,
): Promise<Dyno | undefined> => {
  const [stored] = await db.select({ dyno: dynoCurves.dyno }).from(dynoCurves).where(isBuild(carId, buildKey))
  return stored?.dyno ?? undefined
}

/** Measures a build afresh from its runs, after one was added or deleted. */
export const remeasure = async (
  db: Database,
  { carId, buildId: buildKey }: SetupService.CarSetup,
  { setup, runs }: BuildHistory,
): Promise<void> => {
  const own = runs.filter(({ demo }) => !demo)
  const measured = {
    engineFacts: own.length > 0 ? measureEngine({ setup, runs: own }) : null,
    dyno: measureDyno(runs.map(({ summary }) => summary), setup.car.weightKg) ?? null,
  }
  await db
    .insert(dynoCurves)
    .values({ carId, buildKey, ...measured })
    .onConflictDoUpdate({ target: [dynoCurves.carId, dynoCurves.buildKey], set: measured })
}

/** All six tabs, for the build that is in the game now. */
export const openRoom = (carId: string): Promise<OpenRoom> => read(async (db) => {
  const setup = await SetupService.currentOf(db, carId)
  const history = await HistoryService.historyOf(db, setup)
  await breathe()
  return {
    ...openDynoRoom(history),
    setup,
    runDates: Object.fromEntries(history.runs.map(({ id, startedAt }) => [id, startedAt])),
    demo: history.runs.some(({ demo }) => demo),
    gearsTunes: (await engineFactsOf(db, carId, setup.buildId))?.speedPerRatioMs !== undefined,
  }
})
