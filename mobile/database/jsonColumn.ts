import { customType } from 'drizzle-orm/sqlite-core'
import { attempt } from 'es-toolkit'
import type { ZodType } from 'zod'
import { DamagedError, type StoredThing } from './errors'

/** Stands in a row for JSON that is cut or has the wrong shape, so that the query's other rows still arrive. */
export const DAMAGED = Symbol('damaged')

export type Whole<Stored> = { [Column in keyof Stored]: Exclude<Stored[Column], typeof DAMAGED> }

const checkedJson = <Value, Fallback>(outline: ZodType, fallback: Fallback) =>
  customType<{ data: Value | Fallback, driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => {
      // A save that could not be read back fails now, while the player still has what went into it.
      outline.parse(value)
      return JSON.stringify(value)
    },
    fromDriver: (text) => {
      const [cut, value] = attempt(() => JSON.parse(text) as Value)
      return cut || !outline.safeParse(value).success ? fallback : value as Value
    },
  })()

/** JSON that its row cannot do without. `outline` only judges the value: keys that it does not list are kept. */
export const jsonColumn = <Value>(outline: ZodType) => checkedJson<Value, typeof DAMAGED>(outline, DAMAGED)

/** JSON that can be worked out again, or done without. Damaged, it reads as null. */
export const spareJsonColumn = <Value>(outline: ZodType) => checkedJson<Value, null>(outline, null)

/** Whether every column of a row could be read. */
export const isWhole = <Stored extends object>(row: Stored): row is Stored & Whole<Stored> =>
  !Object.values(row).includes(DAMAGED)

/** The row, for a screen that cannot do without it. If it is damaged, that screen offers to delete `thing`. */
export const requireWhole = <Stored extends object>(row: Stored, thing: StoredThing): Whole<Stored> => {
  if (!isWhole(row)) {
    throw new DamagedError(thing)
  }
  return row
}
