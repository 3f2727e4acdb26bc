import { eq } from 'drizzle-orm'
import { write } from '@/database/connection'
import type { GarageCar } from '@/database/tables/cars'
import { drafts, type Shot } from '@/database/tables/drafts'
import { photos } from '@/database/tables/photos'
import { isPlaced, pageOf } from '@/utils/shotProblems'
import * as DraftService from './DraftService'
import * as GarageService from './GarageService'
import * as PhotoService from './PhotoService'

type Confirmed = Parameters<typeof GarageService.saveReadout>[1]

/** The garage's cars of the same model. */
export const findBuilds = async ({ name, candidate }: GarageService.Identity): Promise<GarageCar[]> =>
  (await GarageService.listCars()).filter(({ listId, gameCarName }) =>
    listId === candidate?.carId || gameCarName.toLowerCase() === name.toLowerCase())

/** Turns the capture of `draftCarId` into a car's setup and photos, all or nothing. Resolves to the car's id. */
export const saveCapture = async (
  draftCarId: string | undefined,
  confirmed: Confirmed,
  shots: Shot[],
): Promise<string> => {
  const savedId = await write(async (db) => {
    const carId = await GarageService.saveReadout(db, confirmed)
    for (const shot of shots.filter((each) => isPlaced(each) && !each.sourceUri)) {
      await db
        .insert(photos)
        .values({ id: shot.id, carId, pageType: pageOf(shot), localUri: shot.localUri, readAt: shot.readAt })
    }
    await db.delete(drafts).where(eq(drafts.id, DraftService.draftIdOf(draftCarId)))
    return carId
  })
  void PhotoService.removeOrphanFiles()
  return savedId
}
