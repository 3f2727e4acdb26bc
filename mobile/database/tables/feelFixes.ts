import type { FeelFix } from '@ctc/telemetry'
import { sqliteTable } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { spareJsonColumn } from '../jsonColumn'
import { ownerCarId } from './cars'

const table = z.object({})
const FIX_OUTLINE = z.object({ complaint: z.string(), from: table, to: table, units: table, replaced: table })

/** What a car's complaints have moved, oldest first, so that the opposite complaint can move it back. */
export const feelFixes = sqliteTable('feelFixes', {
  carId: ownerCarId().primaryKey(),
  fixes: spareJsonColumn<FeelFix[]>(z.array(FIX_OUTLINE)),
})
