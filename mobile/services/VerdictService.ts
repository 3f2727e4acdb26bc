import {
  carMismatch, carOfPages, droveWaitingGears, isOtherBuild, judgeRun, type Mismatch, ownRuns, type RunRecord, runsLike,
  type RunType, type Sample, summariseInSteps, unpackSamples,
} from '@ctc/telemetry'
import { viewPlan } from '@ctc/tuning'
import { and, eq, gte } from 'drizzle-orm'
import { partition } from 'es-toolkit'
import pLimit from 'p-limit'
import { type Database, read, write, writeQuietly } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { isWhole, requireWhole } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { runs, sampleChunks, type StoredRun } from '@/database/tables/runs'
import { type Setup, setups } from '@/database/tables/setups'
import { runInSteps, yieldToScreen } from '@/utils/longMaths'
import * as ChallengeService from './ChallengeService'
import * as DynoService from './DynoService'
import * as HistoryService from './HistoryService'
import * as PlanService from './PlanService'

/** About ten seconds of driving, which unpacks within a frame or two. */
const CHUNKS_AT_ONCE = 10

export interface DrivenRun {
  run: StoredRun
  car: GarageCar
  /** The version that it was driven on, whose values may be damaged. */
  setup: typeof setups.$inferSelect
}

/** Why a run may not be the garage car's own, or not its version's. With `WAITING_TUNE`, more than gears are to set. */
export type Doubt = Mismatch | 'DEMO' | 'WAITING_GEARS' | 'WAITING_TUNE'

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

const runsWith = ({ run }: DrivenRun) => HistoryService.allRunsOf(run.carId, run.id)

/** What to ask the player about before a run counts. */
export const doubtAbout = async (driven: DrivenRun, ofCar?: RunRecord[]): Promise<Doubt | undefined> => {
  const [{ id, carId, demo, drivenCar }, { state }] = [driven.run, versionToJudge(driven)]
  if (demo) {
    return 'DEMO'
  }
  const [[run], others] = partition(ofCar ?? await runsWith(driven), (each) => each.id === id)
  const own = ownRuns(others)
  const mismatch = carMismatch(drivenCar, {
    garage: carOfPages(state),
    lastDriven: own.at(-1)?.summary.car,
    lastOnBuild: own.filter((each) => !isOtherBuild(each, state)).at(-1)?.summary.car,
  })
  const { plan, context } = await PlanService.openExisting(carId)
  const view = viewPlan(plan, context)
  if (mismatch || !run || !droveWaitingGears(run, runsLike(state, own), view)) {
    return mismatch
  }
  return view.tune.changes.some(({ page }) => page !== 'gearing') ? 'WAITING_TUNE' : 'WAITING_GEARS'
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

/** Gives a run its verdict as a type, and lets it count towards its build's dyno and Lunch Run. */
const judge = async (driven: DrivenRun, type: RunType, ofCar?: RunRecord[]) => {
  const setup = versionToJudge(driven)
  const { id, style, stripM } = driven.run
  const all = runsLike(setup.state, ofCar ?? await runsWith(driven))
  const judged = all.find((run) => run.id === id)
  if (!judged) {
    return
  }
  const earlier = all.slice(0, all.indexOf(judged)).filter(({ standing }) => standing === judged.standing)
  const history = await HistoryService.historyOf({ ...setup, style, stripM }, earlier)

  await yieldToScreen()
  const verdict = judgeRun({ ...judged, type, advised: undefined }, history)
  await yieldToScreen()
  const measured = DynoService.measure(setup.state, all)
  const storeProofs = await ChallengeService.findProofs(setup, all)

  const { result } = verdict
  const course = result ? { distanceM: result.distanceM, lineM: result.lineM } : null
  await write(async (db) => {
    const updated = await db
      .update(runs)
      .set({ status: 'saved', type, verdict, resultTimeMs: result?.timeMs ?? null, course })
      .where(eq(runs.id, id))
      .returning({ id: runs.id })
    // The car may have been deleted during the maths.
    if (updated.length > 0) {
      await DynoService.store(db, setup, measured)
      await storeProofs(db)
    }
  })
}

/** Works through a run's samples, and stores what they show. A run that has none is deleted. */
const sumUp = async ({ id, drivenCar }: StoredRun) => {
  const samples = await samplesOf(id)
  if (samples.length === 0) {
    return void await write((db) => db.delete(runs).where(eq(runs.id, id)))
  }
  const summary = await runInSteps(summariseInSteps(samples, drivenCar))
  const { detectedType: type, durationMs, maxDriftDeg } = summary
  await writeQuietly((db) => db.update(runs).set({ summary, type, durationMs, maxDriftDeg }).where(eq(runs.id, id)))
  return summary
}

/** Sums up a run that has stopped, if that is not yet done, and judges it unless the player must say whose it is. */
export const finish = (runId: string): Promise<unknown> => inTurn(async () => {
  const isRun = eq(runs.id, runId)
  const driven = await read(async (db) => await db.$count(runs, and(isRun, isRecording)) > 0 && findRun(db, runId))
  const summary = driven && await sumUp(driven.run)
  if (!summary) {
    return
  }
  const ofCar = await runsWith(driven)
  return await doubtAbout(driven, ofCar)
    ? write((db) => db.update(runs).set({ status: 'unclaimed' }).where(isRun))
    : judge(driven, summary.detectedType, ofCar)
})

/** Takes in samples that came after a run had ended. A type that the player has corrected stays. */
export const sumUpAgain = (runId: string): Promise<void> => inTurn(async () => {
  const driven = await read((db) => findRun(db, runId))
  const summary = driven && await sumUp(driven.run)
  if (summary && driven.run.verdict) {
    const { type } = driven.run.verdict
    await judge(driven, type === driven.run.summary?.detectedType ? summary.detectedType : type)
  }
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
  if (driven) {
    await judge(driven, type)
  }
})

/** Marks the waiting gears, or every waiting tab, as set before a run, and saves the run to the version that makes. */
export const keepAsSet = async ({ id, carId }: StoredRun, type: RunType, what: 'gears' | 'all'): Promise<void> => {
  await PlanService.dispatch(carId, what === 'all' ? { type: 'allSet' } : { type: 'tabSet', page: 'gearing' })
  await PlanService.startRun(carId, (db, { id: setupId }) => db.update(runs).set({ setupId }).where(eq(runs.id, id)))
  await keepAs(id, type)
}

/** Deletes a run with its samples, even a damaged one, and takes it out of the dyno curve and of Lunch Run's proofs. */
export const remove = (runId: string): Promise<void> => inTurn(async () => {
  const [setup] = await read((db) => db
    .select({ id: setups.id, carId: setups.carId, state: setups.state })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(eq(runs.id, runId)))
  if (!setup || !isWhole(setup)) {
    return void await write((db) => db.delete(runs).where(eq(runs.id, runId)))
  }
  const others = (await HistoryService.runsOf(setup)).filter(({ id }) => id !== runId)
  const measured = DynoService.measure(setup.state, others)
  const storeProofs = await ChallengeService.findProofs(setup, others)
  await write(async (db) => {
    await db.delete(runs).where(eq(runs.id, runId))
    await DynoService.store(db, setup, measured)
    await storeProofs(db)
  })
})
