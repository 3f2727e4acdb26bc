import {
  carMismatch,
  judgeRun,
  type Mismatch,
  provesSetup,
  type RunSummary,
  type RunType,
  type Sample,
  summariseInSteps,
  unpackSamples,
} from '@ctc/telemetry'
import { and, eq, gte, isNull } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { requireWhole } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { challenges } from '@/database/tables/challenges'
import { type Run, runs, sampleChunks } from '@/database/tables/runs'
import { type Setup, setups } from '@/database/tables/setups'
import { breathe, inBreaths } from '@/utils/breathe'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'

/** About ten seconds of driving, which unpacks within a frame or two. */
const CHUNKS_AT_ONCE = 10

export interface DrivenRun {
  run: Run
  car: GarageCar
  /** The one that it was driven on. */
  setup: Setup
}

/** Why a run may not be the garage car's own. */
export type Doubt = Mismatch | 'DEMO'

/** A run with its car and setup. */
export const findRun = async (db: Database, runId: string): Promise<DrivenRun | undefined> => {
  const [found] = await db
    .select({ run: runs, car: cars, setup: setups })
    .from(runs)
    .innerJoin(cars, eq(cars.id, runs.carId))
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.id, runId))
  return found && { ...found, setup: requireWhole(found.setup, { kind: 'version', id: found.setup.id }) }
}

/** What to ask the player about before a run counts. */
export const doubtAbout = ({ run, car, setup }: DrivenRun): Doubt | undefined =>
  run.demo ? 'DEMO' : carMismatch(run.drivenCar, { garage: { ...setup.state.car, ordinal: car.ordinal ?? undefined } })

const samplesOf = async (db: Database, runId: string) => {
  const samples: Sample[] = []
  for (let first = 0; ; first += CHUNKS_AT_ONCE) {
    const chunks = await db.select().from(sampleChunks)
      .where(and(eq(sampleChunks.runId, runId), gte(sampleChunks.position, first)))
      .orderBy(sampleChunks.position)
      .limit(CHUNKS_AT_ONCE)
    if (chunks.length === 0) {
      return samples
    }
    chunks.forEach((chunk) => unpackSamples(chunk.samples).forEach((sample) => samples.push(sample)))
  }
}

const proveChallenges = async (db: Database, { run, setup }: DrivenRun, summary: RunSummary) => {
  const ofCar = eq(challenges.carId, run.carId)
  const waiting = await db
    .select({
      date: challenges.date,
      terms: challenges.terms,
      savedGearing: challenges.savedGearing,
      savedAt: setups.createdAt,
    })
    .from(challenges)
    .innerJoin(setups, eq(setups.id, challenges.savedSetupId))
    .where(and(ofCar, eq(challenges.buildKey, setup.buildId), isNull(challenges.provenRunId)))
  for (const { date, terms, savedGearing, savedAt } of waiting) {
    if (savedGearing && savedAt <= run.startedAt && provesSetup(terms, savedGearing, summary)) {
      await db.update(challenges).set({ provenRunId: run.id }).where(and(ofCar, eq(challenges.date, date)))
    }
  }
}

/** Gives a run its verdict as a type, and lets it count towards its build's dyno and Lunch Run. */
export const judge = async (db: Database, driven: DrivenRun, summary: RunSummary, type: RunType): Promise<void> => {
  const { run: { id, demo, startedAt }, setup } = driven
  const history = await HistoryService.historyOf(db, setup)
  const others = history.runs.filter((other) => other.id !== id)
  const earlier = others.filter((other) => other.startedAt <= startedAt)
  const judged = { id, demo, startedAt, type, summary, values: setup.state.values }

  await breathe()
  const verdict = judgeRun(judged, { ...history, runs: earlier })
  const { result } = verdict
  const course = result ? { distanceM: result.distanceM, lineM: result.lineM } : null
  await db
    .update(runs)
    .set({ status: 'saved', type, verdict, resultTimeMs: result?.timeMs ?? null, course })
    .where(eq(runs.id, id))

  await DynoService.remeasure(db, setup, { ...history, runs: [...earlier, judged, ...others.slice(earlier.length)] })
  if (!demo) {
    await proveChallenges(db, driven, summary)
  }
}

/** Sums up a run that has ended, and judges it unless the player must first say whose it is. */
export const close = async (db: Database, driven: DrivenRun): Promise<void> => {
  const { id, drivenCar } = driven.run
  const samples = await samplesOf(db, id)
  if (samples.length === 0) {
    await db.delete(runs).where(eq(runs.id, id))
    return
  }
  const summary = await inBreaths(summariseInSteps(samples, drivenCar))
  const { detectedType: type, durationMs, maxDriftDeg } = summary
  await db.update(runs).set({ status: 'unclaimed', summary, type, durationMs, maxDriftDeg }).where(eq(runs.id, id))
  if (!doubtAbout(driven)) {
    await judge(db, driven, summary, type)
  }
}
