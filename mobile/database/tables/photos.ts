import type { PageType } from '@ctc/contract'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'
import { setups } from './setups'

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  /** The version that was read from it. */
  setupId: text().references(() => setups.id, { onDelete: 'set null' }),
  pageType: text().$type<PageType>().notNull(),
  /** Relative to the app's photo folder, which iOS moves at every update. */
  localUri: text().notNull(),
  /** Null if the reader never read it. */
  readAt: integer({ mode: 'timestamp_ms' }),
}, (table) => [index('photosByCar').on(table.carId), index('photosBySetup').on(table.setupId)])

export type Photo = typeof photos.$inferSelect
