import {
  asSet,
  carMismatch,
  judgeRun,
  type Mismatch,
  type RunSummary,
  type RunType,
  type Sample,
  summariseInSteps,
  unpackSamples,
} from '@ctc/telemetry'
import { and, desc, eq, gte, ne, type SQL } from 'drizzle-orm'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { isWhole, requireWhole } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { runs, sampleChunks, type StoredRun } from '@/database/tables/runs'
import { type Setup, setups } from '@/database/tables/setups'
import { runInSteps, yieldToScreen } from '@/utils/longMaths'
import * as ChallengeService from './ChallengeService'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'

/** About ten seconds of driving, which unpacks within a frame or two. */
const CHUNKS_AT_ONCE = 10

export interface DrivenRun {
  run: StoredRun
  car: GarageCar
  /** The version that it was driven on, whose values may be damaged. */
  setup: typeof setups.$inferSelect
}

/** Why a run may not be the garage car's own. */
export type Doubt = Mismatch | 'DEMO'

/** The database is free during the maths, so changes to runs take turns by themselves. */
const inTurn = pLimit(1)

const isRecording = eq(runs.status, 'recording')

/** A run with its car and version. Throws a `DamagedError` if it cannot be read. */
export const findRun = async (db: Database, runId: string): Promise<DrivenRun | undefined> => {
  const [found] = await db
    .select({ run: runs, car: cars, setup: setups })
    .from(runs)
    .innerJoin(cars, eq(cars.id, runs.carId))
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.id, runId))
  return found && { ...found, run: requireWhole(found.run, { kind: 'run', id: runId }) }
}

/** A verdict can be read without its version's values, but none can be worked out. */
const versionToJudge = ({ run, setup }: DrivenRun): Setup => requireWhole(setup, { kind: 'run', id: run.id })

/** What to ask the player about before a run counts. */
export const doubtAbout = async (db: Database, driven: DrivenRun): Promise<Doubt | undefined> => {
  const [run, setup] = [driven.run, versionToJudge(driven)]
  const lastDriven = async (condition?: SQL) => {
    const [last] = await db
      .select({ car: runs.drivenCar })
      .from(runs)
      .innerJoin(setups, eq(setups.id, runs.setupId))
      .where(
        and(eq(runs.carId, run.carId), eq(runs.status, 'saved'), eq(runs.demo, false), ne(runs.id, run.id), condition),
      )
      .orderBy(desc(runs.startedAt))
      .limit(1)
    return last && isWhole(last) ? last.car : undefined
  }
  const { car, stock } = setup.state
  return run.demo
    ? 'DEMO'
    : carMismatch(run.drivenCar, {
        garage: { ordinal: stock?.ordinal, piValue: car.piValue, drivetrain: car.drivetrain },
        lastDriven: await lastDriven(),
        lastOnBuild: await lastDriven(eq(setups.buildId, setup.buildId)),
      })
}

const samplesOf = async (runId: string) => {
  const samples: Sample[] = []
  for (let first = 0; ; first += CHUNKS_AT_ONCE) {
    const chunks = await read((db) => db.select().from(sampleChunks)
      .where(and(eq(sampleChunks.runId, runId), gte(sampleChunks.position, first)))
      .orderBy(sampleChunks.position)
      .limit(CHUNKS_AT_ONCE))
    if (chunks.length === 0) {
      return samples
    }
    samples.push(...chunks.flatMap((chunk) => unpackSamples(chunk.samples)))
  }
}

const summaryColumns = (summary: RunSummary) =>
  ({ summary, type: summary.detectedType, durationMs: summary.durationMs, maxDriftDeg: summary.maxDriftDeg })

/** Gives a run its verdict as a type, and lets it count towards its build's dyno and Lunch Run. */
const judge = async (driven: DrivenRun, summary: RunSummary, type: RunType) => {
  const setup = versionToJudge(driven)
  const { id, demo, startedAt, style, stripM } = driven.run
  const judged = { id, demo, startedAt, type, summary, values: asSet(setup.state).values }
  const others = (await HistoryService.runsOf(setup)).filter((other) => other.id !== id)
  const earlier = others.filter((other) => other.startedAt <= startedAt)
  const history = await HistoryService.historyOf(
    { ...setup, style, stripM },
    earlier.filter((other) => other.demo === demo),
  )

  await yieldToScreen()
  const verdict = judgeRun(judged, history)
  await yieldToScreen()
  const all = [...earlier, judged, ...others.slice(earlier.length)]
  const measured = DynoService.measure(setup.state, all)
  const storeProofs = await ChallengeService.findProofs(setup, all)

  const { result } = verdict
  const course = result ? { distanceM: result.distanceM, lineM: result.lineM } : null
  await write(async (db) => {
    const updated = await db
      .update(runs)
      .set({ ...summaryColumns(summary), status: 'saved', type, verdict, resultTimeMs: result?.timeMs ?? null, course })
      .where(eq(runs.id, id))
      .returning({ id: runs.id })
    // The car may have been deleted during the maths.
    if (updated.length > 0) {
      await DynoService.store(db, setup, measured)
      await storeProofs(db)
    }
  })
}

/** Sums up a run that has stopped, if that is not yet done, and judges it unless the player must say whose it is. */
export const finish = (runId: string): Promise<unknown> => inTurn(async () => {
  const isRun = eq(runs.id, runId)
  const driven = await read(async (db) => await db.$count(runs, and(isRun, isRecording)) > 0 && findRun(db, runId))
  if (!driven) {
    return
  }
  const samples = await samplesOf(runId)
  if (samples.length === 0) {
    return write((db) => db.delete(runs).where(isRun))
  }
  const summary = await runInSteps(summariseInSteps(samples, driven.run.drivenCar))
  return await read((db) => doubtAbout(db, driven))
    ? write((db) => db.update(runs).set({ ...summaryColumns(summary), status: 'unclaimed' }).where(isRun))
    : judge(driven, summary, summary.detectedType)
})

/** Finishes the runs that were being recorded when the app was last killed. A damaged one waits to be deleted. */
export const finishInterrupted = async (): Promise<void> => {
  const open = await read((db) => db.select({ id: runs.id }).from(runs).where(isRecording).orderBy(runs.startedAt))
  for (const { id } of open) {
    await finish(id).catch((error: unknown) => {
      if (!(error instanceof DamagedError)) {
        throw error
      }
    })
  }
}

/** Saves a run to its car, judged as a type. It answers the question of whose run it is, and corrects a wrong type. */
export const keepAs = (runId: string, type: RunType): Promise<void> => inTurn(async () => {
  const driven = await read((db) => findRun(db, runId))
  if (driven?.run.summary) {
    await judge(driven, driven.run.summary, type)
  }
})

/** Deletes a run with its samples, even a damaged one, and takes it out of the dyno curve and of Lunch Run's proofs. */
export const remove = (runId: string): Promise<void> => inTurn(async () => {
  const [setup] = await read((db) => db
    .select({ carId: setups.carId, buildId: setups.buildId, state: setups.state })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.id, runId)))
  if (!setup) {
    return
  }
  const others = (await HistoryService.runsOf(setup)).filter(({ id }) => id !== runId)
  const measured = isWhole(setup) && DynoService.measure(setup.state, others)
  const storeProofs = await ChallengeService.findProofs(setup, others)
  await write(async (db) => {
    await db.delete(runs).where(eq(runs.id, runId))
    if (measured) {
      await DynoService.store(db, setup, measured)
    }
    await storeProofs(db)
  })
})
