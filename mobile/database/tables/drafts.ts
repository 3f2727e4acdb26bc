import type { FieldKey, PageType, Readout, Unit, UnitSystem } from '@ctc/contract'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { cars } from './cars'

/** A field as the player typed it, which may not be a value yet. */
export interface Entry {
  /** Undefined if only the unit was changed, which vouches for no digits. */
  text?: string
  /** A slider's or a speed's unit. */
  unit?: Unit
  /** Decides the unit of power and weight. */
  unitSystem: UnitSystem
  /** When it was typed, since a later shot of the field replaces it. */
  atMs: number
}

export type Entries = Partial<Record<FieldKey, Entry>>

/** The candidate that the player chose, or with no `listId`, the name that they typed. */
export interface CarChoice {
  listId?: string
  typedName: string
}

/** A capture in progress. Each garage car can have one, and there is one more for a new car. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  carId: text().references(() => cars.id, { onDelete: 'cascade' }),
  entries: text({ mode: 'json' }).$type<Entries>().notNull(),
  choice: text({ mode: 'json' }).$type<CarChoice>(),
})

/** The row comes before the file, so no file is ever on its way in unlisted. */
export const shots = sqliteTable('shots', {
  id: text().primaryKey(),
  draftId: text().notNull().references(() => drafts.id, { onDelete: 'cascade' }),
  /** A `batch` is several photos picked at once, so its hints are only guesses. */
  origin: text({ enum: ['camera', 'pick', 'batch', 'sample'] }).notNull(),
  hint: text().$type<PageType>().notNull(),
  /** The original, until it has been re-encoded as `localUri`. */
  sourceUri: text(),
  localUri: text().notNull(),
  readout: text({ mode: 'json' }).$type<Readout>(),
  takenAt: integer({ mode: 'timestamp_ms' }).notNull(),
  readAt: integer({ mode: 'timestamp_ms' }),
})

export type Shot = typeof shots.$inferSelect

/** Its shots are oldest first. */
export type Draft = Pick<typeof drafts.$inferSelect, 'entries' | 'choice'> & { shots: Shot[] }
