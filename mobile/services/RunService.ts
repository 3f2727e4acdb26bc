import { type Dyno, offerAdvice, type Offers, type RunSummary, type Verdict } from '@ctc/telemetry'
import { and, desc, eq, lte } from 'drizzle-orm'
import { takeWhile } from 'es-toolkit'
import { type Database, read } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { DAMAGED } from '@/database/jsonColumn'
import { challenges } from '@/database/tables/challenges'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'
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
  /** The verdict's changes, as they stand today. They are lost with the values of the run's version. */
  advice?: Offers
  /** As it stood after this run. */
  record?: HistoryService.CarRecord
  /** Of the build that it was driven on. */
  dyno?: Dyno
  /** The virtual time of the Lunch Run setup that it proves, and its own over that strip. */
  proves?: { virtualMs: number, provenMs: number }
}

export type ListedRun = Awaited<ReturnType<typeof list>>[number]

const resultsOf = async (db: Database, { run: { id, carId, demo, startedAt, resultTimeMs }, setup }: DrivenRun) => {
  const alike = and(eq(runs.carId, carId), eq(runs.demo, demo), lte(runs.startedAt, startedAt))
  const [{ saved, provenMs } = {}] = await db
    .select({ saved: challenges.saved, provenMs: challenges.provenMs })
    .from(challenges)
    .where(eq(challenges.provenRunId, id))
  return {
    record: resultTimeMs ? (await HistoryService.recordsByCar(db, alike)).get(carId) : undefined,
    dyno: await DynoService.dynoOf(db, setup),
    proves: saved && provenMs ? { virtualMs: saved.virtualMs, provenMs } : undefined,
  }
}

const reportOn = async (runId: string): Promise<UnclaimedReport | JudgedReport | null> => {
  const driven = await read((db) => VerdictService.findRun(db, runId))
  const { summary, verdict } = driven?.run ?? {}
  if (!driven || !summary) {
    return null
  }
  if (!verdict) {
    return { ...driven, summary, verdict: null, doubt: await read((db) => VerdictService.doubtAbout(db, driven)) }
  }
  const { plan } = await PlanService.openExisting(driven.run.carId)
  const { state } = driven.setup
  const advice = state === DAMAGED ? undefined : offerAdvice(verdict, state, plan)
  return { ...driven, summary, verdict, advice, ...await read((db) => resultsOf(db, driven)) }
}

/** All that a verdict shows, or null for a run that is gone. */
export const load = async (runId: string): Promise<UnclaimedReport | JudgedReport | null> => {
  await VerdictService.finish(runId)
  return reportOn(runId)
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
  const latestId = listed.find(({ status }) => status === 'saved')?.id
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
