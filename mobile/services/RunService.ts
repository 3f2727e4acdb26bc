import {
  asSet, type Dyno, isOtherBuild, offerAdvice, type Offers, type RunSummary, type Standing, stripOf, type Verdict,
} from '@ctc/telemetry'
import { desc, eq } from 'drizzle-orm'
import { takeWhile } from 'es-toolkit'
import { type Database, read } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { DAMAGED } from '@/database/jsonColumn'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import * as ChallengeService from './ChallengeService'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'
import * as PlanStoreService from './PlanStoreService'
import * as VerdictService from './VerdictService'
import type { DrivenRun } from './VerdictService'

/** A run that waits for the player to say that it is this car's. */
export interface UnclaimedReport extends DrivenRun {
  summary: RunSummary
  verdict: null
  doubt?: VerdictService.Doubt
}

export interface JudgedReport extends DrivenRun {
  summary: RunSummary
  verdict: Verdict
  standing: Standing
  isOtherBuild: boolean
  /** The verdict's changes, as they stand today. They are lost with the values of the run's version. */
  advice?: Offers
  /** As it stood after this run. */
  record?: HistoryService.CarRecord
  /** Of the build that it was driven on. */
  dyno?: Dyno
  lunchRun?: ChallengeService.ProofNews
}

export type ListedRun = Awaited<ReturnType<typeof list>>[number]

const reportOn = async (runId: string): Promise<UnclaimedReport | JudgedReport | null> => {
  const driven = await read((db) => VerdictService.findRun(db, runId))
  const { summary, verdict } = driven?.run ?? {}
  if (!driven || !summary) {
    return null
  }
  if (!verdict) {
    return { ...driven, summary, verdict: null, doubt: await VerdictService.doubtAbout(driven) }
  }
  const { run: { id, carId, startedAt, style, stripM }, setup } = driven
  const { plan, setup: now } = await PlanService.openExisting(carId)
  const entries = await read((db) => HistoryService.entriesOf(db, carId))
  const standing = entries.find((entry) => entry.id === id)?.standing ?? 'own'
  const upToIt = entries.filter((entry) => entry.standing === standing && entry.startedAt <= startedAt)
  const state = setup.state === DAMAGED ? undefined : setup.state
  const advised = { ...verdict, standing, stripM: stripOf({ style, stripM: stripM ?? undefined }) }
  const asDriven = { id, standing, startedAt, summary, type: verdict.type, values: state ? asSet(state).values : {} }
  return {
    ...driven,
    summary,
    verdict,
    standing,
    isOtherBuild: isOtherBuild({ setup: state }, now.state),
    advice: state && offerAdvice(advised, state, plan),
    record: verdict.result && HistoryService.recordOf(upToIt),
    dyno: standing === 'otherCar' ? undefined : state && await read((db) => DynoService.dynoOf(db, { carId, state })),
    lunchRun: state && await ChallengeService.newsOf({ carId, state }, asDriven),
  }
}

/** All that a verdict shows, or null for a run that is gone. */
export const load = async (runId: string): Promise<UnclaimedReport | JudgedReport | null> => {
  await VerdictService.finish(runId)
  return reportOn(runId)
}

const list = async (db: Database, carId: string, limit: number) => {
  const { id, status, type, startedAt, resultTimeMs, course } = runs
  const entries = await HistoryService.entriesOf(db, carId)
  const now = await PlanStoreService.findCar(db, carId)
  const rows = await db
    .select({ id, status, type, startedAt, resultTimeMs, course, setup: setups })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.carId, carId))
    .orderBy(desc(startedAt))
    .limit(limit)
  return rows.map((row) => ({
    ...row,
    standing: entries.find((entry) => entry.id === row.id)?.standing,
    isOtherBuild: row.setup.state !== DAMAGED && isOtherBuild({ setup: row.setup.state }, now?.setup.state),
  }))
}

/** A damaged run is listed with the others, and opening it offers to delete it. */
const unlessDamaged = (error: unknown) => {
  if (error instanceof DamagedError && error.thing.kind === 'run') {
    return null
  }
  throw error
}

/** A car's latest verdict, any newer runs that have none yet, and its other runs from the newest back. */
export const review = async (carId: string, limit: number) => {
  const listed = await read((db) => list(db, carId, limit + 1))
  const latestId = listed.find(({ status, standing }) => status === 'saved' && standing !== 'otherCar')?.id
  const report = latestId ? await reportOn(latestId).catch(unlessDamaged) : null
  const latest = report?.verdict ? report : undefined
  const waiting = takeWhile(listed.slice(0, limit), ({ status }) => status !== 'saved')
  return {
    waiting,
    latest,
    others: listed.slice(waiting.length, limit).filter(({ id }) => id !== latest?.run.id),
    hasMore: listed.length > limit,
  }
}
