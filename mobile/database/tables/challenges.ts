import type { Challenge, SavedPass } from '@ctc/telemetry'
import type { Gearing } from '@ctc/tuning'
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { spareJsonColumn } from '../jsonColumn'
import { ownerCarId } from './cars'
import { MODEL_OUTLINE } from './dynoCurves'
import { runs } from './runs'
import { setups } from './setups'

const GEARING_OUTLINE = z.object({ finalDrive: z.number(), gear1: z.number() }).catchall(z.number())
const TERMS_OUTLINE = z.object({
  model: MODEL_OUTLINE,
  stripM: z.number(),
  targetMs: z.number(),
  gearbox: z.object({ gearing: GEARING_OUTLINE, open: z.array(z.string()) }),
})
const SAVED_OUTLINE = z.object({ gearing: GEARING_OUTLINE, values: z.object({}), stripM: z.number() })

/** A car's Lunch Run on one day. A damaged day is set again. */
export const challenges = sqliteTable('challenges', {
  carId: ownerCarId(),
  /** The phone's own day, as yyyy-MM-dd. */
  date: text().notNull(),
  /** The strip, the car and the target, kept whole so that more driving does not move them during the day. */
  terms: spareJsonColumn<Challenge>(TERMS_OUTLINE),
  /** The runs that the virtual car was built from. */
  runIds: spareJsonColumn<string[]>(z.array(z.string()).min(1)),
  bestMs: integer(),
  bestGearing: spareJsonColumn<Gearing>(GEARING_OUTLINE),
  saved: spareJsonColumn<SavedPass>(SAVED_OUTLINE),
  savedSetupId: text().references(() => setups.id, { onDelete: 'set null' }),
  /** The quickest real pass that was driven on the saved gears, and its time. */
  provenRunId: text().references(() => runs.id, { onDelete: 'set null' }),
  provenMs: integer(),
}, (table) => [
  primaryKey({ columns: [table.carId, table.date] }),
  index('challengesBySetup').on(table.savedSetupId),
  index('challengesByRun').on(table.provenRunId),
])

export type StoredChallenge = typeof challenges.$inferSelect
