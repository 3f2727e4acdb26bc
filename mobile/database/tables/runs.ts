import type { RunResult, RunSummary, RunType, TelemetryCar, Verdict } from '@ctc/telemetry'
import type { TuneStyle } from '@ctc/tuning'
import { fromByteArray, toByteArray } from 'base64-js'
import { customType, index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { attempt } from 'es-toolkit'
import { z } from 'zod'
import { jsonColumn, spareJsonColumn, type Whole } from '../jsonColumn'
import { ownerCarId } from './cars'
import { ownerSetupId } from './setups'

/**
 * Base64 and not a blob, since in a browser expo-sqlite lets each row's blob overwrite those before it. Damaged, it
 * reads as empty, and the run loses that second.
 */
const bytes = customType<{ data: Uint8Array, driverData: string }>({
  dataType: () => 'text',
  toDriver: fromByteArray,
  fromDriver: (text) => attempt(() => toByteArray(text))[1] ?? new Uint8Array(),
})

const anything = z.array(z.unknown())
const keyed = z.array(z.object({ key: z.string() }))
const CAR_OUTLINE = z.object({ ordinal: z.number(), piValue: z.number(), drivetrain: z.string(), maxRpm: z.number() })
const VERDICT_OUTLINE = z.object({
  type: z.string(),
  splits: keyed,
  worked: keyed,
  tips: keyed,
  changes: z.array(z.object({ key: z.string(), values: z.object({}) })),
})
const SUMMARY_OUTLINE = z.object({
  car: CAR_OUTLINE,
  readings: z.object({ ratios: z.object({}) }),
  pulls: z.object({ engine: anything, wheels: anything }),
  passes: z.array(z.object({ trace: anything.min(1), shifts: anything, spool: anything.min(1) })),
  slides: anything,
  laps: anything,
  handling: z.object({}),
})

/** One recorded drive. It has a summary once it is no longer `recording`, and a verdict once it is `saved`. */
export const runs = sqliteTable('runs', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  /** The version that was in the game. */
  setupId: ownerSetupId(),
  /** What the plan was on, which says how far a pass is timed. The version may be from before that was chosen. */
  style: text().$type<TuneStyle>().notNull(),
  stripM: real(),
  /** A run that may be another car's is `unclaimed`, and counts for nothing until the player keeps it. */
  status: text({ enum: ['recording', 'unclaimed', 'saved'] }).notNull(),
  demo: integer({ mode: 'boolean' }).notNull(),
  drivenCar: jsonColumn<TelemetryCar>(CAR_OUTLINE).notNull(),
  startedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  type: text().$type<RunType>(),
  durationMs: integer(),
  resultTimeMs: integer(),
  /** What the time was set over, so that only like is compared with like. */
  course: spareJsonColumn<Omit<RunResult, 'timeMs'>>(z.object({ distanceM: z.number() })),
  maxDriftDeg: real(),
  verdict: jsonColumn<Verdict>(VERDICT_OUTLINE),
  summary: jsonColumn<RunSummary>(SUMMARY_OUTLINE),
}, (table) => [index('runsByCar').on(table.carId, table.startedAt), index('runsBySetup').on(table.setupId)])

export type StoredRun = Whole<typeof runs.$inferSelect>

/** A run's samples, packed about a second to a row. */
export const sampleChunks = sqliteTable('sampleChunks', {
  runId: text().notNull().references(() => runs.id, { onDelete: 'cascade' }),
  position: integer().notNull(),
  samples: bytes().notNull(),
}, (table) => [primaryKey({ columns: [table.runId, table.position] })])
