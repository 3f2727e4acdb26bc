import { askedFor, findVersion, inGame, type Snapshot, type Version } from '@ctc/tuning'
import { eq, sql } from 'drizzle-orm'
import { read } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { photos } from '@/database/tables/photos'
import * as PlanService from './PlanService'

/** Stands for the id of what is in the game, while no version holds that. */
export const IN_GAME = 'inGame'

/** A version, or a setup that has not become one yet. */
export interface ListedSetup extends Snapshot, Partial<Pick<Version, 'id' | 'version' | 'createdAt'>> {
  standing?: 'inGame' | 'toSet'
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
  const setups: ListedSetup[] = [
    ...live.filter(({ state }) => !findVersion(plan, state)),
    ...plan.versions.map((version) => ({ ...version, standing: standings.get(version) })).reverse(),
  ]
  return { setups, damaged }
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
