import type { Drivetrain, Game, PiClass } from '@ctc/contract'
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** One car that the player owns. Its figures mirror those of its current setup. */
export const cars = sqliteTable('cars', {
  id: text().primaryKey(),
  gameCarName: text().notNull(),
  /** The player's own name for it, which tells two builds of one model apart. */
  nickname: text(),
  /** The entry in the reader's car list. It and the next four are null for a typed name. */
  listId: text(),
  ordinal: integer(),
  make: text(),
  model: text(),
  year: integer(),
  game: text().$type<Game>().notNull(),
  drivetrain: text().$type<Drivetrain>().notNull(),
  powerKw: real().notNull(),
  weightKg: real().notNull(),
  frontWeightPct: real().notNull(),
  piClass: text().$type<PiClass>(),
  piValue: integer(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  /** When its plan was last changed, or a run of it began. */
  workedAt: integer({ mode: 'timestamp_ms' }),
})

export type GarageCar = typeof cars.$inferSelect

/** The column that ties a row to its car, and takes the row along when the car is deleted. */
export const ownerCarId = () => text().notNull().references(() => cars.id, { onDelete: 'cascade' })
