import type { RunResult, RunSummary, RunType, TelemetryCar, Verdict } from '@ctc/telemetry'
import { fromByteArray, toByteArray } from 'base64-js'
import { customType, index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'
import { ownerSetupId } from './setups'

/** Base64 and not a blob, since in a browser expo-sqlite lets each row's blob overwrite those before it. */
const bytes = customType<{ data: Uint8Array, driverData: string }>({
  dataType: () => 'text',
  toDriver: fromByteArray,
  fromDriver: toByteArray,
})

/** One recorded drive. It has a summary once it is no longer `recording`, and a verdict once it is `saved`. */
export const runs = sqliteTable('runs', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  /** The setup that was current. */
  setupId: ownerSetupId(),
  /** A run that may be another car's is `unclaimed`, and counts for nothing until the player keeps it. */
  status: text({ enum: ['recording', 'unclaimed', 'saved'] }).notNull(),
  demo: integer({ mode: 'boolean' }).notNull(),
  drivenCar: text({ mode: 'json' }).$type<TelemetryCar>().notNull(),
  startedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  type: text().$type<RunType>(),
  durationMs: integer(),
  resultTimeMs: integer(),
  /** What the time was set over, so that only like is compared with like. */
  course: text({ mode: 'json' }).$type<Omit<RunResult, 'timeMs'>>(),
  maxDriftDeg: real(),
  verdict: text({ mode: 'json' }).$type<Verdict>(),
  summary: text({ mode: 'json' }).$type<RunSummary>(),
}, (table) => [index('runsByCar').on(table.carId, table.startedAt), index('runsBySetup').on(table.setupId)])

export type Run = typeof runs.$inferSelect

/** A run's samples, packed about a second to a row. */
export const sampleChunks = sqliteTable('sampleChunks', {
  runId: text().notNull().references(() => runs.id, { onDelete: 'cascade' }),
  position: integer().notNull(),
  samples: bytes().notNull(),
}, (table) => [primaryKey({ columns: [table.runId, table.position] })])
