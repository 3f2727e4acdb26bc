import { type PageType, type Readout, readoutSchema } from '@ctc/contract'
import type { CarChoice, CarSnapshot, FieldEdits, ShotAnswer } from '@ctc/tuning'
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import { jsonColumn, spareJsonColumn } from '../jsonColumn'
import { cars } from './cars'

const stamp = z.object({ turn: z.number(), carName: z.object({ text: z.string() }).optional() })
const snapshot = z.record(z.string(), z.string())

/** A capture in progress. Each garage car can have one, and there is one more for a new car. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  carId: text().references(() => cars.id, { onDelete: 'cascade' }),
  edits: jsonColumn<FieldEdits>(z.record(z.string(), stamp)).notNull(),
  choice: spareJsonColumn<CarChoice>(
    stamp.extend({ typedName: z.string(), listed: readoutSchema.shape.candidates.element.optional() }),
  ),
  answers: spareJsonColumn<ShotAnswer[]>(z.array(stamp.extend({ kind: z.string(), shotId: z.string() }))),
})

export const shots = sqliteTable('shots', {
  id: text().primaryKey(),
  draftId: text().notNull().references(() => drafts.id, { onDelete: 'cascade' }),
  /** The page that the reader tries first. */
  hint: text().$type<PageType>().notNull(),
  /** Null for one of several photos picked at once, whose hint is only a guess. */
  askedPage: text().$type<PageType>(),
  /** What the picker calls it. */
  fileName: text(),
  /** Relative to the app's photo folder, which iOS moves at every update. */
  localUri: text().notNull(),
  /** Until then the file is the original, which may be large and hold a location. */
  isEncoded: integer({ mode: 'boolean' }).notNull(),
  /** How far the original's middle is to be enlarged. */
  zoom: real().notNull().default(1),
  /** Set while the original is decoded. Still set at a start, it tells that the app died of it. */
  isOpening: integer({ mode: 'boolean' }).notNull().default(false),
  readout: spareJsonColumn<Readout>(readoutSchema),
  carWas: spareJsonColumn<CarSnapshot>(snapshot),
  /** For a shot that is filed under no car: by id, the garage cars whose plans have moved on since it was taken. */
  garageWas: spareJsonColumn<Record<string, CarSnapshot>>(z.record(z.string(), snapshot)),
  takenTurn: integer().notNull(),
  readTurn: integer(),
  /** The times are only ever shown. The turns give the order. */
  takenAtMs: integer().notNull(),
  readAtMs: integer(),
})

export type StoredShot = typeof shots.$inferSelect

/** What the player has typed, chosen and answered in a capture. */
export interface DraftInput {
  edits: FieldEdits
  choice: CarChoice | null
  answers: ShotAnswer[]
}

/** Its shots are oldest first. */
export type Draft = DraftInput & { shots: StoredShot[] }
