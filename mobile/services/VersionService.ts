import { askedFor, findVersion, inGame, type Snapshot, type Version } from '@ctc/tuning'
import { eq, sql } from 'drizzle-orm'
import { read, write } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { challenges } from '@/database/tables/challenges'
import { photos } from '@/database/tables/photos'
import { DELETED_STATE, setups } from '@/database/tables/setups'
import * as PlanService from './PlanService'

/** Stands for the id of what is in the game, while no version holds that. */
export const IN_GAME = 'inGame'

/** A version, or a setup that has not become one yet. */
export interface ListedSetup extends Snapshot, Partial<Pick<Version, 'id' | 'version' | 'createdAt'>> {
  standing?: 'inGame' | 'toSet'
  /** It came through Review with no photo. */
  isTyped?: boolean
}

/** A car's setups, newest first: the target that is still to set, what is in the game, and every version. */
export const list = async (carId: string) => {
  const loaded = await PlanService.load(carId)
  if (!loaded) {
    return undefined
  }
  const { plan, context, view, damaged } = loaded
  const live: ListedSetup[] = [
    ...view.tune.changes.length > 0 ? [{ ...askedFor(plan, context), standing: 'toSet' as const }] : [],
    { ...inGame(plan, context), id: IN_GAME, standing: 'inGame' },
  ]
  const standings = new Map(live.map(({ state, standing }) => [findVersion(plan, state), standing]))
  const shot = await read((db) => db.selectDistinct({ id: photos.setupId }).from(photos).where(eq(photos.carId, carId)))
  const isTyped = ({ id, source }: Version) => source === 'photo' && !shot.some((each) => each.id === id)
  const listed: ListedSetup[] = [
    ...live.filter(({ state }) => !findVersion(plan, state)),
    ...plan.versions
      .map((version) => ({ ...version, standing: standings.get(version), isTyped: isTyped(version) }))
      .reverse(),
  ]
  return { setups: listed, damaged }
}

/** One of them, with the photos that it was read from. */
export const load = async (carId: string, setupId: string) => {
  const listed = await list(carId)
  if (listed?.damaged.some(({ id }) => id === setupId)) {
    throw new DamagedError({ kind: 'version', id: setupId })
  }
  const setup = listed?.setups.find(({ id, standing }) => id === setupId || standing === setupId)
  return setup && {
    setup,
    photos: await read((db) => db.select().from(photos).where(eq(photos.setupId, setupId)).orderBy(sql`rowid`)),
  }
}

/** Deletes a damaged version's values. Its row stays, since the runs that were driven on it hang from it. */
export const remove = (setupId: string): Promise<void> => write(async (db) => {
  await db.update(setups).set({ state: DELETED_STATE }).where(eq(setups.id, setupId))
  await db.update(challenges).set({ savedSetupId: null }).where(eq(challenges.savedSetupId, setupId))
})
