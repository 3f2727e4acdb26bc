import { eq } from 'drizzle-orm'
import { type Database, write } from '@/database/connection'
import { entitlement, type Entitlement } from '@/database/tables/entitlement'

/**
 * Where a store's billing would plug in. A refused or cancelled purchase resolves with `unlocked` false, or rejects.
 */
export interface Billing {
  getEntitlement: () => Promise<Entitlement>
  purchaseUnlock: () => Promise<Entitlement>
  restore: () => Promise<Entitlement>
}

const storedOrStarted = async (db: Database): Promise<Entitlement> =>
  (await db.select().from(entitlement).get())
  ?? db.insert(entitlement).values({ trialStart: new Date(), unlocked: false }).returning().get()

/** Billing on this phone alone: it takes no money. The trial starts at the first call. */
export const billing: Billing = {
  getEntitlement: () => write(storedOrStarted),

  purchaseUnlock: () => write(async (db) => {
    await storedOrStarted(db)
    return db.update(entitlement).set({ unlocked: true }).returning().get()
  }),

  restore: () => write(async (db) => {
    await db.update(entitlement).set({ restoredAt: new Date() }).where(eq(entitlement.unlocked, true))
    return storedOrStarted(db)
  }),
}
