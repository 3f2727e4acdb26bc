import type { Bias, Origin, SetupState, TuneStyle } from '@ctc/tuning'
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { jsonColumn, spareJsonColumn, type Whole } from '../jsonColumn'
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
  measured: z.object({ pinned: z.object({}), sightings: z.object({}), retired: z.array(z.object({})) }),
})

/** The driver's taste. Null is the middle of each preference. */
export const biasColumn = () => spareJsonColumn<Bias>(z.record(z.string(), z.number().min(-2).max(2)))

/** A car's versions. Their sliders never change. */
export const setups = sqliteTable('setups', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  version: integer().notNull(),
  source: text().$type<Origin['source']>().notNull(),
  name: text(),
  style: text().$type<TuneStyle>(),
  stripM: real(),
  bias: biasColumn(),
  isPartial: integer({ mode: 'boolean' }).notNull().default(false),
  sameTuneAs: text(),
  /** The row stays, since it tells its runs' build and sliders. */
  isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
  state: jsonColumn<SetupState>(SETUP_OUTLINE).notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
}, (table) => [uniqueIndex('setupsByCar').on(table.carId, table.version)])

export type Setup = Whole<typeof setups.$inferSelect>

/** The column that ties a row to a setup, and takes the row along when the setup is deleted. */
export const ownerSetupId = () => text().notNull().references(() => setups.id, { onDelete: 'cascade' })
