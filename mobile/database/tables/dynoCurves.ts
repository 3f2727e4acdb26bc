import type { Dyno } from '@ctc/telemetry'
import type { EngineFacts } from '@ctc/tuning'
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'

/** What all the runs of one build measured. New figures or parts make another build, which starts with nothing. */
export const dynoCurves = sqliteTable('dynoCurves', {
  carId: ownerCarId(),
  buildKey: text().notNull(),
  /** Null without a run of the player's own, since a demo drive must not shape a tune. */
  engineFacts: text({ mode: 'json' }).$type<EngineFacts>(),
  /** Null until there has been enough full throttle. */
  dyno: text({ mode: 'json' }).$type<Dyno>(),
}, (table) => [primaryKey({ columns: [table.carId, table.buildKey] })])
