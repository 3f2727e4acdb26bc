import { type CarHistory, type Progress, progressOf, type RunRecord } from '@ctc/telemetry'
import { and, eq, isNotNull, type SQL } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { DAMAGED } from '@/database/jsonColumn'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import type { CarSetup } from './SetupService'
import * as PreferencesService from './PreferencesService'

export interface BuildRun extends RunRecord {
  demo: boolean
  startedAt: Date
}

export interface BuildHistory extends CarHistory {
  runs: BuildRun[]
}

export interface CarRecord extends Progress {
  /** The times come from the demo drive. */
  demo: boolean
}

/** A setup with every saved run of its build, oldest first. */
export const historyOf = async (db: Database, setup: CarSetup): Promise<BuildHistory> => {
  const rows = await db
    .select({
      id: runs.id,
      demo: runs.demo,
      startedAt: runs.startedAt,
      summary: runs.summary,
      verdict: runs.verdict,
      state: setups.state,
    })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(and(eq(runs.carId, setup.carId), eq(runs.status, 'saved'), eq(setups.buildId, setup.buildId)))
    .orderBy(runs.startedAt)

  return {
    setup: setup.state,
    style: setup.style,
    stripM: setup.stripM ?? undefined,
    unitSystem: (await PreferencesService.load()).unitSystem,
    runs: rows.flatMap(({ summary, verdict, state, ...run }) =>
      summary && verdict && state !== DAMAGED
        ? {
            ...run,
            type: verdict.type,
            summary,
            values: state.values,
            advised: verdict.changes.map(({ values }) => values),
          }
        : [],
    ),
  }
}

/** Each car's best time and what its last change did, from the timed runs that meet a condition. */
export const recordsByCar = async (db: Database, condition?: SQL): Promise<Map<string, CarRecord>> => {
  const rows = await db
    .select({
      carId: runs.carId,
      setupId: runs.setupId,
      demo: runs.demo,
      timeMs: runs.resultTimeMs,
      course: runs.course,
    })
    .from(runs)
    .where(and(isNotNull(runs.resultTimeMs), condition))
    .orderBy(runs.startedAt)

  const byCar = new Map<string, typeof rows>(rows.map(({ carId }) => [carId, []]))
  rows.forEach((row) => byCar.get(row.carId)?.push(row))

  const records = new Map<string, CarRecord>()
  byCar.forEach((timed, carId) => {
    const progress = progressOf(
      timed.map(({ setupId, timeMs, course }) => ({
        setupId,
        result: timeMs && course ? { ...course, timeMs } : undefined,
      })),
    )
    if (progress) {
      records.set(carId, { ...progress, demo: timed.some(({ demo }) => demo) })
    }
  })
  return records
}
