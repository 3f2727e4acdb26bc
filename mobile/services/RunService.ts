import type { Dyno, RunSummary, RunType, Verdict } from '@ctc/telemetry'
import { and, desc, eq, lte } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { challenges } from '@/database/tables/challenges'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as SetupService from './SetupService'
import * as VerdictService from './VerdictService'
import type { DrivenRun } from './VerdictService'

export { type CarRecord, recordsByCar } from './HistoryService'

export interface RunReport extends DrivenRun {
  summary: RunSummary
  /** Null until the player has said that the run is this car's. */
  verdict: Verdict | null
  /** The setup that is in the game now. */
  current: SetupService.CarSetup
  doubt?: VerdictService.Doubt
  /** As it stood after this run. */
  record?: HistoryService.CarRecord
  /** Of the build that it was driven on. */
  dyno?: Dyno
  provesLunchRun: boolean
}

export type JudgedReport = RunReport & { verdict: Verdict }

export type ListedRun = Awaited<ReturnType<typeof list>>[number]

/** Whether a run has been saved to its car. */
export const isJudged = (report: RunReport): report is JudgedReport => report.verdict !== null

const change = (runId: string, work: (db: Database, driven: DrivenRun) => Promise<unknown>) => write(async (db) => {
  const driven = await VerdictService.findRun(db, runId)
  if (driven) {
    await work(db, driven)
  }
})

const isRecording = eq(runs.status, 'recording')

/** Works out the result of a run that has stopped, if that is not yet done. */
export const finish = async (runId: string): Promise<void> => {
  const open = await read((db) => db.$count(runs, and(eq(runs.id, runId), isRecording)))
  if (open > 0) {
    // Another call may have got there in between.
    await change(runId, async (db, driven) => driven.run.status === 'recording' && VerdictService.close(db, driven))
  }
}

/** Finishes the runs that were being recorded when the app was last killed. */
export const finishInterrupted = async (): Promise<void> => {
  for (const { id } of await read((db) =>
    db.select({ id: runs.id }).from(runs).where(isRecording).orderBy(runs.startedAt),
  )) {
    await finish(id)
  }
}

/** Saves a run to its car, judged as a type. It answers the question of whose run it is, and corrects a wrong type. */
export const keepAs = (runId: string, type: RunType): Promise<void> =>
  change(runId, async (db, driven) => driven.run.summary && VerdictService.judge(db, driven, driven.run.summary, type))

/** Deletes a run with its samples, and takes it out of the dyno curve. */
export const remove = (runId: string): Promise<void> => change(runId, async (db, { setup }) => {
  await db.delete(runs).where(eq(runs.id, runId))
  await DynoService.remeasure(db, setup, await HistoryService.historyOf(db, setup))
})

const reportOn = async (db: Database, runId: string): Promise<RunReport | null> => {
  const driven = await VerdictService.findRun(db, runId)
  if (!driven?.run.summary) {
    return null
  }
  const { carId, startedAt, resultTimeMs } = driven.run
  const records = await HistoryService.recordsByCar(db, and(eq(runs.carId, carId), lte(runs.startedAt, startedAt)))
  return {
    ...driven,
    summary: driven.run.summary,
    verdict: driven.run.verdict,
    current: await SetupService.currentOf(db, carId),
    doubt: VerdictService.doubtAbout(driven),
    record: resultTimeMs ? records.get(carId) : undefined,
    dyno: await DynoService.dynoOf(db, driven.setup),
    provesLunchRun: await db.$count(challenges, eq(challenges.provenRunId, runId)) > 0,
  }
}

/** All that a verdict shows, or null for a run that is gone. */
export const load = async (runId: string): Promise<RunReport | null> => {
  await finish(runId)
  return read((db) => reportOn(db, runId))
}

const list = (db: Database, carId: string, limit: number) => {
  const { id, status, demo, type, startedAt, resultTimeMs, course } = runs
  return db
    .select({ id, status, demo, type, startedAt, resultTimeMs, course, version: setups.version })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.carId, carId))
    .orderBy(desc(startedAt))
    .limit(limit)
}

/** A car's latest verdict, and its other runs from the newest back. */
export const review = (carId: string, limit: number) => read(async (db) => {
  const listed = await list(db, carId, limit)
  const latestId = listed.find(({ status }) => status === 'saved')?.id
  const latest = latestId ? await reportOn(db, latestId) : null
  return {
    latest: latest && isJudged(latest) ? latest : undefined,
    others: listed.filter(({ id }) => id !== latestId),
    hasMore: await db.$count(runs, eq(runs.carId, carId)) > limit,
  }
})
