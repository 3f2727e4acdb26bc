import { eq, sql } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { type Draft, drafts, type Shot, shots } from '@/database/tables/drafts'
import { newId } from '@/utils/newId'

export type NewShot = Pick<Shot, 'origin' | 'hint'> & { sourceUri: string }

const BLANK = { entries: {}, choice: null } satisfies Omit<Draft, 'shots'>

/** A capture is filed under its car, so shots of one car never turn up in another's. */
export const draftIdOf = (carId: string | undefined): string => carId ?? 'new'

const begin = (db: Database, carId: string | undefined) =>
  db.insert(drafts).values({ ...BLANK, id: draftIdOf(carId), carId }).onConflictDoNothing()

/** The capture in progress for a garage car, or with no id for a new car. It is blank if there is none. */
export const loadDraft = (carId: string | undefined): Promise<Draft> => read(async (db) => ({
  ...await db.select().from(drafts).where(eq(drafts.id, draftIdOf(carId))).get() ?? BLANK,
  shots: await db.select().from(shots).where(eq(shots.draftId, draftIdOf(carId))).orderBy(sql`rowid`),
}))

/** Stores what the player has typed or chosen. */
export const updateDraft = (carId: string | undefined, changed: Partial<Omit<Draft, 'shots'>>): Promise<void> =>
  write(async (db) => {
    await begin(db, carId)
    await db
      .update(drafts)
      .set(changed)
      .where(eq(drafts.id, draftIdOf(carId)))
  })

/** Lists new shots, still unread. This is quick, so the shutter is free again at once. */
export const addShots = (carId: string | undefined, added: NewShot[]): Promise<void> => write(async (db) => {
  await begin(db, carId)
  await db.insert(shots).values(added.map((shot) => {
    const id = newId()
    return { ...shot, id, draftId: draftIdOf(carId), localUri: `${id}.jpg`, takenAt: new Date() }
  }))
})
