import type { Challenge } from '@ctc/telemetry'
import type { Gearing } from '@ctc/tuning'
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'
import { runs } from './runs'
import { setups } from './setups'

/** A car's Lunch Run on one day. */
export const challenges = sqliteTable('challenges', {
  carId: ownerCarId(),
  /** The phone's own day, as yyyy-MM-dd. */
  date: text().notNull(),
  buildKey: text().notNull(),
  /** The strip, the car and the target, kept whole so that more driving does not move them during the day. */
  terms: text({ mode: 'json' }).$type<Challenge>().notNull(),
  bestMs: integer(),
  bestGearing: text({ mode: 'json' }).$type<Gearing>(),
  savedGearing: text({ mode: 'json' }).$type<Gearing>(),
  savedSetupId: text().references(() => setups.id, { onDelete: 'set null' }),
  /** The real pass that was driven on the saved setup. */
  provenRunId: text().references(() => runs.id, { onDelete: 'set null' }),
}, (table) => [
  primaryKey({ columns: [table.carId, table.date] }),
  index('challengesBySetup').on(table.savedSetupId),
  index('challengesByRun').on(table.provenRunId),
])

export type StoredChallenge = typeof challenges.$inferSelect
