import type { Origin, SetupState, TuneStyle } from '@ctc/tuning'
import { sql } from 'drizzle-orm'
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { jsonColumn, type Whole } from '../jsonColumn'
import { ownerCarId } from './cars'

const bySlider = <Value extends z.ZodType>(value: Value) => z.record(z.string(), value.optional())
const keys = z.array(z.string())

/** Enough of a setup's shape to tell a damaged one. */
export const SETUP_OUTLINE = z.object({
  car: z.object({ powerKw: z.number(), weightKg: z.number(), frontWeightPct: z.number(), drivetrain: z.string() }),
  values: bySlider(z.number()),
  knobs: bySlider(z.number()),
  sources: bySlider(z.string()),
  unconfirmed: bySlider(z.object({})),
  units: z.object({}),
  locked: keys,
  setByKnob: keys,
  installed: keys,
  displaced: z.object({}),
  skipped: keys,
  reshoot: keys,
  revision: z.number(),
  build: z.object({ pinned: z.object({}), sightings: z.object({}) }),
})

/** The state of a damaged version that the player has deleted. */
export const DELETED_STATE = sql`'deleted'`

/** A car's versions. A row is written once, and changes only to be deleted. */
export const setups = sqliteTable('setups', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  version: integer().notNull(),
  source: text().$type<Origin['source']>().notNull(),
  style: text().$type<TuneStyle>().notNull(),
  stripM: real(),
  isPartial: integer({ mode: 'boolean' }).notNull().default(false),
  sameTuneAs: text(),
  buildId: text().notNull(),
  state: jsonColumn<SetupState>(SETUP_OUTLINE).notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
}, (table) => [uniqueIndex('setupsByCar').on(table.carId, table.version)])

export type Setup = Whole<typeof setups.$inferSelect>

/** The column that ties a row to a setup, and takes the row along when the setup is deleted. */
export const ownerSetupId = () => text().notNull().references(() => setups.id, { onDelete: 'cascade' })
