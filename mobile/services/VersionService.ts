import {
  askedFor,
  findVersion,
  inGame,
  needsRefit,
  refitItems,
  requestedSetup,
  type Snapshot,
  type Version,
} from '@ctc/tuning'
import { eq, sql } from 'drizzle-orm'
import { read, write } from '@/database/connection'
import { DamagedError } from '@/database/errors'
import { photos } from '@/database/tables/photos'
import { plans } from '@/database/tables/plans'
import { setups } from '@/database/tables/setups'
import * as PlanService from './PlanService'

/** Stands for the id of what is in the game, while no version holds that. */
const IN_GAME = 'inGame'

/** A version, or a setup that has not become one yet. */
export interface ListedSetup extends Snapshot, Partial<Pick<Version, 'id' | 'version' | 'name' | 'createdAt'>> {
  standing?: 'inGame' | 'toSet'
  /** It came through Review with no photo. */
  isTyped?: boolean
}

/** Where the plan leads: to a version that was asked for, or else to the style's whole tune. */
const stillToSet = ({ plan, context, view: { setup, refit, tune } }: PlanService.CarPlan): Snapshot | undefined => {
  const requested = refit?.version ?? findVersion(plan, requestedSetup(plan, context).state)
  if (requested && requested !== findVersion(plan, setup)) {
    return requested
  }
  return tune.changes.length > 0 ? askedFor(plan, tune.changes) : undefined
}

/** A car's setups, newest first: the target that is still to set, what is in the game, and every version. */
export const list = async (carId: string) => {
  const loaded = await PlanService.load(carId)
  if (!loaded) {
    return undefined
  }
  const { car, plan, context, view, damaged } = loaded
  const target = stillToSet(loaded)
  const live: ListedSetup[] = [
    ...target ? [{ ...target, standing: 'toSet' as const }] : [],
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
  return { car, current: view.setup, setups: listed, damaged }
}

/** One of them, with the parts that it needs and the photos that it was read from. Null once it is deleted. */
export const load = async (carId: string, setupId: string) => {
  const listed = await list(carId)
  if (listed?.damaged.some(({ id }) => id === setupId)) {
    throw new DamagedError({ kind: 'version', id: setupId })
  }
  const setup = listed?.setups.find(({ id, standing }) => id === setupId || standing === setupId)
  if (!listed || !setup) {
    return null
  }
  const { car, current } = listed
  return {
    car,
    setup,
    current,
    refit: needsRefit(current, setup.state) ? refitItems(current, setup.state) : undefined,
    photos: await read((db) => db.select().from(photos).where(eq(photos.setupId, setupId)).orderBy(sql`rowid`)),
  }
}

/** Gives a version the player's own name, or with a blank one its usual name. What is in the game becomes one. */
export const rename = async (carId: string, setupId: string, name: string): Promise<void> => {
  const id = setupId === IN_GAME ? (await PlanService.dispatch(carId, { type: 'runStarted' })).version?.id : setupId
  await write((db) => db.update(setups).set({ name: name.trim() || null }).where(eq(setups.id, id ?? setupId)))
}

/** Deletes a version, even a damaged one, and its photos. Its runs stay, and a plan that waits for its parts stops. */
export const remove = (setupId: string): Promise<void> => write(async (db) => {
  await db.update(setups).set({ isDeleted: true }).where(eq(setups.id, setupId))
  await db.delete(photos).where(eq(photos.setupId, setupId))
  await db.update(plans).set({ refitTo: null, requested: {} }).where(eq(plans.refitTo, setupId))
})
