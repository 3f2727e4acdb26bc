import type { GameRecord, PlanState, PlanTarget, TuneStyle } from '@ctc/tuning'
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { jsonColumn } from '../jsonColumn'
import { ownerCarId } from './cars'
import { biasColumn, SETUP_OUTLINE } from './setups'

export const PLAN_STEPS = ['style', 'parts', 'setup', 'drive', 'review'] as const
export type PlanStep = typeof PLAN_STEPS[number]

const GAME_OUTLINE = z.object({ base: SETUP_OUTLINE, steps: z.array(z.object({ type: z.string() })) })
const SETTINGS_OUTLINE = z.record(z.string(), z.object({ value: z.number().optional() }))

/** A car's plan state, but for its versions, and the step at which the plan reopens. */
export const plans = sqliteTable('plans', {
  carId: ownerCarId().primaryKey(),
  step: text({ enum: PLAN_STEPS }).notNull(),
  game: jsonColumn<GameRecord>(GAME_OUTLINE).notNull(),
  style: text().$type<TuneStyle>().notNull(),
  customStripM: real().notNull(),
  bias: biasColumn(),
  refitTo: text(),
  requested: jsonColumn<PlanTarget['requested']>(SETTINGS_OUTLINE).notNull(),
  own: jsonColumn<PlanState['own']>(SETTINGS_OUTLINE).notNull(),
})
