import { integer, sqliteTable } from 'drizzle-orm/sqlite-core'

/** One row. "Delete all data" leaves it, so the trial does not restart and the purchase is not lost. */
export const entitlement = sqliteTable('entitlement', {
  trialStart: integer({ mode: 'timestamp_ms' }).notNull(),
  unlocked: integer({ mode: 'boolean' }).notNull(),
  restoredAt: integer({ mode: 'timestamp_ms' }),
})

export type Entitlement = typeof entitlement.$inferSelect
