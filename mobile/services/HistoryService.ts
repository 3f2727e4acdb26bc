import { asSet, type CarHistory, type Progress, progressOf, type RunRecord } from '@ctc/telemetry'
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit'
import { type Database, read } from '@/database/connection'
import { DAMAGED, isWhole } from '@/database/jsonColumn'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import * as PreferencesService from './PreferencesService'
import type { CarSetup } from './SetupService'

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

/** The demo drive stands in only until the player has driven. */
export const ownOrElseDemo = <Run extends { demo: boolean }>(all: Run[]): Run[] =>
  all.some(({ demo }) => !demo) ? all.filter(({ demo }) => !demo) : all

/** Every saved run of a build that can be read, oldest first. */
export const runsOf = async ({ carId, buildId }: Pick<CarSetup, 'carId' | 'buildId'>): Promise<BuildRun[]> => {
  const { id, demo, startedAt, drivenCar, summary, verdict } = runs
  const rows = await read((db) =>
    db
      .select({ id, demo, startedAt, drivenCar, summary, verdict, state: setups.state })
      .from(runs)
      .innerJoin(setups, eq(setups.id, runs.setupId))
      .where(and(eq(runs.carId, carId), eq(runs.status, 'saved'), eq(setups.buildId, buildId)))
      .orderBy(startedAt),
  )

  return rows
    // A run on a damaged version still measured the car, though on sliders that nobody knows.
    .map(({ state, ...run }) => ({ ...run, values: state === DAMAGED ? {} : asSet(state).values }))
    .filter(isWhole)
    .flatMap(({ id, demo, startedAt, summary, verdict, values }) =>
      summary && verdict
        ? {
            id,
            demo,
            startedAt,
            summary,
            type: verdict.type,
            values,
            advised: verdict.changes.map(({ values }) => values),
          }
        : [],
    )
}

/** A setup and some runs of its build, as the maths takes them. */
export const historyOf = async ({ state, style, stripM }: CarSetup, buildRuns: BuildRun[]): Promise<BuildHistory> => ({
  setup: asSet(state),
  style,
  stripM: stripM ?? undefined,
  unitSystem: (await PreferencesService.load()).unitSystem,
  runs: ownOrElseDemo(buildRuns),
})

/** Each car's best time and what its last change did, from the timed runs that meet a condition. */
export const recordsByCar = async (db: Database, condition?: SQL): Promise<Map<string, CarRecord>> => {
  const { carId, demo, resultTimeMs: timeMs, course } = runs
  const setupId = sql<string>`coalesce(${setups.sameTuneAs}, ${setups.id})`
  const rows = await db
    .select({ carId, setupId, demo, timeMs, course })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .where(and(isNotNull(timeMs), condition))
    .orderBy(runs.startedAt)

  return new Map(
    Object.entries(groupBy(rows, (row) => row.carId)).flatMap(([id, all]) => {
      const timed = ownOrElseDemo(all)
      const progress = progressOf(
        timed.map(({ setupId, timeMs, course }) => ({
          setupId,
          result: timeMs && course ? { ...course, timeMs } : undefined,
        })),
      )
      return progress ? [[id, { ...progress, demo: timed[0].demo }] as const] : []
    }),
  )
}
