import type { BySlider, TuningPage } from '@ctc/contract'
import type { Change, Note, SetupState, TuneStyle, Units } from '@ctc/tuning'
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'
import { ownerSetupId } from './setups'

export const PLAN_STEPS = ['style', 'parts', 'setup', 'drive', 'review'] as const
export type PlanStep = typeof PLAN_STEPS[number]

/** Values that a verdict or Lunch Run asks for. */
export interface Wanted {
  source: 'applied' | 'lunchRun'
  values: BySlider<number>
  units?: Units
}

/** Where a car's plan stands. It is stored whole, so it reopens as it was left and stays viewable after the trial. */
export const plans = sqliteTable('plans', {
  carId: ownerCarId().primaryKey(),
  step: text({ enum: PLAN_STEPS }).notNull(),
  style: text().$type<TuneStyle>().notNull(),
  stripM: real(),
  /** Null means the style's own tune. */
  wanted: text({ mode: 'json' }).$type<Wanted>(),
  /** The version that the changes lead to. */
  setupId: ownerSetupId(),
  /**
   * The setup that the changes start from. The current one is this with `setPages` applied, which is how undo works.
   */
  base: text({ mode: 'json' }).$type<SetupState>().notNull(),
  changes: text({ mode: 'json' }).$type<Change[]>().notNull(),
  notes: text({ mode: 'json' }).$type<Note[]>().notNull(),
  setPages: text({ mode: 'json' }).$type<TuningPage[]>().notNull(),
}, (table) => [index('plansBySetup').on(table.setupId)])

export type Plan = typeof plans.$inferSelect
