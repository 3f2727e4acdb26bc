import { asSet, type Dyno, measureDyno, measureEngine, type RunRecord, shownRuns } from '@ctc/telemetry'
import type { EngineFacts, SetupState } from '@ctc/tuning'
import { and, eq } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { dynoCurves } from '@/database/tables/dynoCurves'

type Build = Pick<typeof dynoCurves.$inferSelect, 'carId' | 'buildId'>
type Measured = Pick<typeof dynoCurves.$inferSelect, 'engineFacts' | 'dyno'>

const isBuild = (carId: string, buildId: string) => and(eq(dynoCurves.carId, carId), eq(dynoCurves.buildId, buildId))

/** What the player's own runs measured on a build, for its tune. */
export const engineFactsOf = async (db: Database, carId: string, buildId: string): Promise<EngineFacts | undefined> => {
  const [stored] = await db.select({ facts: dynoCurves.engineFacts }).from(dynoCurves).where(isBuild(carId, buildId))
  return stored?.facts ?? undefined
}

/** The curves of a build. */
export const dynoOf = async (db: Database, { carId, buildId }: Build): Promise<Dyno | undefined> => {
  const [stored] = await db.select({ dyno: dynoCurves.dyno }).from(dynoCurves).where(isBuild(carId, buildId))
  return stored?.dyno ?? undefined
}

/** Measures a build afresh from its runs, after one was added or deleted. */
export const measure = (state: SetupState, runs: RunRecord[]): Measured => ({
  engineFacts: measureEngine({ setup: asSet(state), runs }) ?? null,
  dyno: measureDyno(shownRuns(runs).map(({ summary }) => summary), state.car.weightKg) ?? null,
})

/** Replaces what is stored for a build. */
export const store = (db: Database, { carId, buildId }: Build, measured: Measured) => db
  .insert(dynoCurves)
  .values({ carId, buildId, ...measured })
  .onConflictDoUpdate({ target: [dynoCurves.carId, dynoCurves.buildId], set: measured })
