import {
  asSet, type Dyno, measureDyno, measureEngine, type RunRecord, runsOfLatestCar, shownRuns,
} from '@ctc/telemetry'
import { type EngineFacts, engineFactsFor, type SetupState, stillHolds } from '@ctc/tuning'
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { isWhole } from '@/database/jsonColumn'
import { dynoCurves } from '@/database/tables/dynoCurves'
import { type Setup, setups } from '@/database/tables/setups'
import type { OnBuild } from './PlanStoreService'

type Measured = Pick<typeof dynoCurves.$inferSelect, 'engineFacts' | 'dyno'>

/** A car's curves, each with the setup that it was measured on, oldest first. */
const curvesOf = async (db: Database, carId: string) => {
  const rows = await db
    .select({ ...getTableColumns(dynoCurves), state: setups.state })
    .from(dynoCurves)
    .innerJoin(setups, eq(setups.id, dynoCurves.setupId))
    .where(eq(setups.carId, carId))
    .orderBy(sql`${dynoCurves}.rowid`)
  return rows.filter(isWhole)
}

/** What the player's own runs measured, as far as it holds for a build. */
export const engineFactsOf = async (db: Database, { carId, state }: OnBuild): Promise<EngineFacts | undefined> =>
  engineFactsFor(state, (await curvesOf(db, carId)).map((row) => ({ state: row.state, facts: row.engineFacts ?? {} })))

/** The latest curves of a build's engine. */
export const dynoOf = async (db: Database, { carId, state }: OnBuild): Promise<Dyno | undefined> =>
  (await curvesOf(db, carId)).flatMap((row) => stillHolds('curve', row.state, state) ? row.dyno ?? [] : []).at(-1)

/** Measures a build afresh from its runs, after one was added or deleted. */
export const measure = (state: SetupState, runs: RunRecord[]): Measured => ({
  engineFacts: measureEngine({ setup: asSet(state), runs }) ?? null,
  dyno: measureDyno(runsOfLatestCar(shownRuns(runs)).map(({ summary }) => summary), state.car.weightKg) ?? null,
})

/** Replaces what was stored from the same runs. */
export const store = async (db: Database, { id, carId, state }: OnBuild & Pick<Setup, 'id'>, measured: Measured) => {
  const replaced = (await curvesOf(db, carId)).filter((row) => stillHolds('pass', row.state, state))
  await db.delete(dynoCurves).where(inArray(dynoCurves.setupId, replaced.map(({ setupId }) => setupId)))
  await db.insert(dynoCurves).values({ carId, setupId: id, ...measured })
}
