import type { Dyno } from '@ctc/telemetry'
import type { EngineFacts } from '@ctc/tuning'
import { sqliteTable } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { spareJsonColumn } from '../jsonColumn'
import { ownerCarId } from './cars'
import { ownerSetupId } from './setups'

const point = z.object({ rpm: z.number(), powerKw: z.number(), torqueNm: z.number() })
const DYNO_OUTLINE = z.object({ engine: z.array(point), wheels: z.array(point), peakPower: point, peakTorque: point })

export const MODEL_OUTLINE = z.object({
  torqueNm: z.array(z.number()).min(2),
  ceilingRpm: z.number(),
  gripMs2: z.number(),
})
const FACTS_OUTLINE = z.object({ model: MODEL_OUTLINE.optional() }).catchall(z.number().optional())

/** What the runs on one engine, drivetrain and compound measured, in the order of measuring. */
export const dynoCurves = sqliteTable('dynoCurves', {
  carId: ownerCarId(),
  /** A version with that build. */
  setupId: ownerSetupId().primaryKey(),
  /** Null without a run of the player's own, since a demo drive must not shape a tune. */
  engineFacts: spareJsonColumn<EngineFacts>(FACTS_OUTLINE),
  /** Null until there has been enough full throttle. */
  dyno: spareJsonColumn<Dyno>(DYNO_OUTLINE),
})
