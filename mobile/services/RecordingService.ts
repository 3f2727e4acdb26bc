import { createRecorder, type Datagram, packSamples, type Sample, type StopReason } from '@ctc/telemetry'
import { eq } from 'drizzle-orm'
import pLimit from 'p-limit'
import { writeQuietly } from '@/database/connection'
import { runs, sampleChunks } from '@/database/tables/runs'
import { newId } from '@/utils/newId'
import * as PlanService from './PlanService'
import * as PlanStoreService from './PlanStoreService'

export interface Recording {
  /** Whether the datagram added to the run. */
  push: (datagram: Datagram, nowMs: number) => boolean
  /** After this only a race's last time is taken. */
  stop: () => void
  /** Why the run has ended by itself, if it has. */
  stopReason: (nowMs: number) => StopReason | undefined
  /** The driving time so far. Undefined until the car has been heard from. */
  drivenMs: () => number | undefined
  /**
   * Stores the samples that came since the last call. Resolves to the run's id once the car has been driven. After
   * a failure they wait for the next call.
   */
  flush: () => Promise<string | undefined>
}

/** Starts a run of a car, on the version that is in the game and for the plan's style. */
export const start = (carId: string, demo: boolean): Recording => {
  const recorder = createRecorder()
  const startedAt = new Date()
  const unsaved: Sample[] = []
  const inTurn = pLimit(1)
  let runId: string | undefined
  let position = 0
  let drivenMs: number | undefined

  const save = async () => {
    const drivenCar = recorder.car()
    const count = unsaved.length
    if (!drivenCar || count === 0) {
      return runId
    }
    if (!runId) {
      const run = { id: newId(), carId, status: 'recording', demo, drivenCar, startedAt } as const
      await PlanService.startRun(carId, async (db, version) => {
        const { style, stripM } = await PlanStoreService.currentOf(db, carId)
        await db.insert(runs).values({ ...run, setupId: version.id, style, stripM })
      })
      runId = run.id
    }
    const chunk = { runId, position, samples: packSamples(unsaved.slice(0, count)) }
    // The run may have been deleted before a late time came.
    await writeQuietly(async (db) =>
      await db.$count(runs, eq(runs.id, chunk.runId)) > 0 && db.insert(sampleChunks).values(chunk))
    unsaved.splice(0, count)
    position++
    return runId
  }

  return {
    push: (datagram, nowMs) => {
      const samples = recorder.push(datagram, nowMs)
      unsaved.push(...samples)
      drivenMs = samples.at(-1)?.tMs ?? drivenMs
      return samples.length > 0
    },
    stop: recorder.stop,
    stopReason: recorder.stopReason,
    drivenMs: () => drivenMs,
    flush: () => inTurn(save),
  }
}
