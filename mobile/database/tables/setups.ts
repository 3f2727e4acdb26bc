import type { BySlider, PageType, Range } from '@ctc/contract'
import type { PartAdvice, SetupState, TuneStyle, Units } from '@ctc/tuning'
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'

/** A version of a car's setup. Once a run refers to it, it never changes. */
export const setups = sqliteTable('setups', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  version: integer().notNull(),
  source: text({ enum: ['photo', 'generated', 'applied', 'lunchRun'] }).notNull(),
  style: text().$type<TuneStyle>().notNull(),
  stripM: real(),
  /** Versions with the same key have the same figures and parts, so they share a dyno curve. */
  buildKey: text().notNull(),
  /** The version as it was shot or proposed. `knobs` stand in where only a position is known. */
  values: text({ mode: 'json' }).$type<BySlider<number>>().notNull(),
  knobs: text({ mode: 'json' }).$type<BySlider<number>>().notNull(),
  units: text({ mode: 'json' }).$type<Units>().notNull(),
  ranges: text({ mode: 'json' }).$type<BySlider<Range>>().notNull(),
  /** What was really in the game while this version was current, which lags `values` until every tab is set. */
  state: text({ mode: 'json' }).$type<SetupState>().notNull(),
  /** When it first became current. Null while it is only proposed. */
  setAt: integer({ mode: 'timestamp_ms' }),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
}, (table) => [uniqueIndex('setupsByCar').on(table.carId, table.version)])

export type Setup = typeof setups.$inferSelect

/** The column that ties a row to a setup, and takes the row along when the setup is deleted. */
export const ownerSetupId = () => text().notNull().references(() => setups.id, { onDelete: 'cascade' })

/** The parts that a version needs or would gain from. */
export const partRecs = sqliteTable('partRecs', {
  id: integer().primaryKey(),
  setupId: ownerSetupId(),
  part: text().$type<PartAdvice['part']>().notNull(),
  kind: text().$type<PartAdvice['kind']>().notNull(),
  state: text().$type<PartAdvice['state']>().notNull(),
  name: text().$type<PartAdvice['name']>().notNull(),
  benefit: text().$type<PartAdvice['benefit']>().notNull(),
  pages: text({ mode: 'json' }).$type<PageType[]>().notNull(),
}, (table) => [index('partRecsBySetup').on(table.setupId)])
