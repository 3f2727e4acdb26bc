import type { Readout } from '@ctc/contract'
import { hasText, nextTurn, type SetupState, snapshotOf } from '@ctc/tuning'
import { count, eq, sql } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { isWhole, requireWhole } from '@/database/jsonColumn'
import { type Draft, type DraftInput, drafts, shots, type StoredShot } from '@/database/tables/drafts'

/** An unfinished capture, as the Garage and a car's plan mention it. */
export interface DraftSummary {
  /** Undefined for a new car. */
  carId: string | undefined
  shotCount: number
  readCount: number
}

/** A capture is filed under its car, so shots of one car never turn up in another's. */
export const draftIdOf = (carId: string | undefined): string => carId ?? 'new'

/** Makes sure that the capture has its row. */
export const begin = (db: Database, carId: string | undefined): Promise<unknown> =>
  db.insert(drafts).values({ id: draftIdOf(carId), carId, edits: {} }).onConflictDoNothing()

/** It counts the shots of every capture, since a save can move an unread one to another. */
const takeTurn = async (db: Database, draftId: string): Promise<number> => {
  const row = await db.select().from(drafts).where(eq(drafts.id, draftId)).get()
  return nextTurn({
    edits: row && isWhole(row) ? row.edits : {},
    choice: row?.choice,
    answers: row?.answers ?? [],
    shots: await db.select({ takenTurn: shots.takenTurn, readTurn: shots.readTurn }).from(shots),
  })
}

type ShotRow = Omit<typeof shots.$inferInsert, 'draftId' | 'takenTurn' | 'readTurn' | 'takenAtMs' | 'readAtMs'>

/** Puts shots that were given at once after all else in their capture. */
export const fileShots = async (db: Database, carId: string | undefined, rows: ShotRow[]): Promise<void> => {
  await begin(db, carId)
  const draftId = draftIdOf(carId)
  const taken = { draftId, takenTurn: await takeTurn(db, draftId), takenAtMs: Date.now() }
  const readAlready = { readTurn: taken.takenTurn, readAtMs: taken.takenAtMs }
  await db.insert(shots).values(rows.map((row) => ({ ...row, ...taken, ...row.readout && readAlready })))
}

/** Stores what a shot shows, as news to all that was typed so far. */
export const fileReadout = async (db: Database, shot: Pick<StoredShot, 'id' | 'draftId'>, readout: Readout) => {
  const readTurn = await takeTurn(db, shot.draftId)
  await db.update(shots).set({ readout, readTurn, readAtMs: Date.now() }).where(eq(shots.id, shot.id))
}

/** A new car's shots may turn out to be of this one, so they are told how it was before it changes. */
export const rememberCar = async (db: Database, carId: string, before: SetupState): Promise<void> => {
  const unfiled = await db
    .select({ id: shots.id, garageWas: shots.garageWas })
    .from(shots)
    .where(eq(shots.draftId, draftIdOf(undefined)))
  for (const { id, garageWas } of unfiled.filter((shot) => !shot.garageWas?.[carId])) {
    await db.update(shots).set({ garageWas: { ...garageWas, [carId]: snapshotOf(before) } }).where(eq(shots.id, id))
  }
}

/** The capture in progress for a garage car, or with no id for a new car. It is blank if there is none. */
export const loadDraft = (carId: string | undefined): Promise<Draft> => read(async (db) => {
  const id = draftIdOf(carId)
  const row = await db.select().from(drafts).where(eq(drafts.id, id)).get()
  return {
    edits: row ? requireWhole(row, { kind: 'capture', id }).edits : {},
    choice: row?.choice ?? null,
    answers: row?.answers ?? [],
    shots: await db.select().from(shots).where(eq(shots.draftId, id)).orderBy(sql`rowid`),
  }
})

/** Stores what the player has typed, chosen or answered. */
export const updateDraft = (carId: string | undefined, changed: Partial<DraftInput>): Promise<void> =>
  write(async (db) => {
    await begin(db, carId)
    await db.update(drafts).set(changed).where(eq(drafts.id, draftIdOf(carId)))
  })

/** A name alone does not count: it is a few letters in a search. */
const holdsTyping = ({ edits }: Pick<DraftInput, 'edits'>): boolean => Object.values(edits).some(hasText)

/** Whether a capture holds anything that the player would miss. */
export const holdsWork = (draft: Draft): boolean => draft.shots.length > 0 || holdsTyping(draft)

/** The captures that hold work. A damaged one is among them, so that it can be opened and deleted. */
export const listUnfinished = (): Promise<DraftSummary[]> => read(async (db) => {
  const rows = await db
    .select({ draft: drafts, shotCount: count(shots.id), readCount: count(shots.readout) })
    .from(drafts)
    .leftJoin(shots, eq(shots.draftId, drafts.id))
    .groupBy(drafts.id)
  return rows
    .filter(({ draft, shotCount }) => shotCount > 0 || !isWhole(draft) || holdsTyping(draft))
    .map(({ draft, ...counts }) => ({ carId: draft.carId ?? undefined, ...counts }))
})
