import {
  asSet, type CarHistory, type CarPages, type Progress, progressOf, type RunRecord, runsLike, shownRuns, withStandings,
} from '@ctc/telemetry'
import { and, eq, or, type SQL, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit'
import { type Database, read } from '@/database/connection'
import { DAMAGED, isWhole } from '@/database/jsonColumn'
import { cars } from '@/database/tables/cars'
import { runs } from '@/database/tables/runs'
import { setups } from '@/database/tables/setups'
import * as PreferencesService from './PreferencesService'
import type { CarSetup, OnBuild } from './PlanStoreService'

export interface CarRecord extends Progress {
  /** The times come from the demo drive. */
  demo: boolean
}

export type RunEntry = Awaited<ReturnType<typeof entriesByCar>>[number][number]

const isSaved = eq(runs.status, 'saved')

/** Picked out by SQLite, since reading each run's whole version would hold up the Garage. */
const pages = sql`(
  SELECT json_group_object(key, json(value)) FROM json_each(iif(json_valid(${setups.state}), ${setups.state}, '{}'))
  WHERE key IN ('car', 'stock', 'weighedAs') AND json_each.type = 'object'
)`.mapWith((json: string) => JSON.parse(json) as CarPages)

/** Runs without their bulky summaries, oldest first. */
const entriesByCar = async (db: Database, condition?: SQL) => {
  const { id, carId, demo, startedAt, drivenCar: car, resultTimeMs: timeMs, course } = runs
  const setupId = sql<string>`coalesce(${setups.sameTuneAs}, ${setups.id})`
  const rows = await db
    .select({ id, carId, setupId, demo, startedAt, car, timeMs, course, pages, listed: cars.ordinal })
    .from(runs)
    .innerJoin(setups, eq(setups.id, runs.setupId))
    .innerJoin(cars, eq(cars.id, runs.carId))
    .where(condition)
    .orderBy(startedAt)
  return Object.values(groupBy(rows.filter(isWhole), (row) => row.carId))
    .map((ofCar) => withStandings(ofCar, ofCar[0].listed))
}

/** A car's saved runs in short, and one more as it would stand if it were saved. */
export const entriesOf = async (db: Database, carId: string, withRunId = ''): Promise<RunEntry[]> =>
  (await entriesByCar(db, and(eq(runs.carId, carId), or(isSaved, eq(runs.id, withRunId))))).flat()

/** A car's saved runs that can be read, oldest first, with one more that is about to be saved. */
export const allRunsOf = async (carId: string, withRunId?: string): Promise<RunRecord[]> => {
  const { id, type, summary, verdict } = runs
  const [entries, rows] = await read(async (db) => [
    await entriesOf(db, carId, withRunId),
    await db
      .select({ id, type, summary, verdict, state: setups.state })
      .from(runs)
      .innerJoin(setups, eq(setups.id, runs.setupId))
      .where(eq(runs.carId, carId)),
  ] as const)
  const byId = new Map(rows
    // A run on a damaged version still measured the car, though on sliders that nobody knows.
    .map(({ state, ...run }) => ({ ...run, setup: state === DAMAGED ? undefined : state }))
    .filter(isWhole)
    .map((run) => [run.id, run]))

  return entries.flatMap(({ id, standing, startedAt }) => {
    const { type, summary, verdict, setup } = byId.get(id) ?? {}
    const advised = verdict?.changes.map((change) => change.values)
    const values = setup ? asSet(setup).values : {}
    return type && summary ? { id, standing, startedAt, type, summary, setup, values, advised } : []
  })
}

/** Those of them whose passes hold for a build. */
export const runsOf = async ({ carId, state }: OnBuild): Promise<RunRecord[]> =>
  runsLike(state, await allRunsOf(carId))

/** A setup and some runs of its build, as the maths takes them. */
export const historyOf = async (
  { state, style, stripM }: CarSetup,
  buildRuns: RunRecord[],
): Promise<CarHistory> => ({
  setup: asSet(state),
  style,
  stripM: stripM ?? undefined,
  unitSystem: (await PreferencesService.load()).unitSystem,
  runs: buildRuns,
})

/** The best time of some of a car's runs, and what the last change among them did. */
export const recordOf = (entries: RunEntry[]): CarRecord | undefined => {
  const timed = shownRuns(entries.flatMap(({ timeMs, course, ...entry }) =>
    timeMs && course ? { ...entry, result: { ...course, timeMs } } : []))
  const progress = progressOf(timed)
  return progress && { ...progress, demo: timed[0].demo }
}

/** Every car's record. */
export const recordsByCar = async (db: Database): Promise<Map<string, CarRecord | undefined>> =>
  new Map((await entriesByCar(db, isSaved)).map((entries) => [entries[0].carId, recordOf(entries)]))
