import type { PageType } from '@ctc/contract'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { ownerCarId } from './cars'

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  carId: ownerCarId(),
  pageType: text().$type<PageType>().notNull(),
  /** Relative to the app's photo folder, which iOS moves at every update. */
  localUri: text().notNull(),
  /** Null if the reader never read it. */
  readAt: integer({ mode: 'timestamp_ms' }),
}, (table) => [index('photosByCar').on(table.carId)])
